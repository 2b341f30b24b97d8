export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radii = { control: 10, card: 12, dialog: 16, sheet: 20, pill: 999 } as const;

export const SCREEN_PADDING = spacing.lg;
export const CONTROL_HEIGHT = 48;
export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 58;
export const MAX_CONTENT_WIDTH = 720;

export const shadows = {
  card: '0px 1px 2px rgba(10, 10, 10, 0.06)',
  floating: '0px 6px 16px rgba(10, 10, 10, 0.22)',
} as const;

/** Centers a column of content on a tablet and fills the width of a phone. */
export const contentColumn = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;
