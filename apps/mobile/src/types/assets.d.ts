/** Metro resolves an imported video to its asset id. */
declare module '*.mp4' {
  const assetId: number;
  export default assetId;
}
