export const actionItemScreens = <></>;
