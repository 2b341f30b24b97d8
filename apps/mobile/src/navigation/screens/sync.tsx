export const syncScreens = <></>;
