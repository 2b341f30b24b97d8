export interface PreviewSettings {
  apiUrl: string;
  /** The address of the inbox page and the PDF renderer. */
  standInUrl: string;
}

declare global {
  interface Window {
    /** Set by the end-to-end tests, whose workers share one build but each have their own API. */
    previewSettings?: PreviewSettings;
  }
}

export const previewSettings: PreviewSettings = window.previewSettings ?? {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  standInUrl: process.env.EXPO_PUBLIC_STAND_IN_URL ?? '',
};
