export const lightColors = {
  background: '#F6F8FB',
  surface: '#FFFFFF',
  muted: '#EDF1F6',
  border: '#DCE2EA',
  text: '#0A0A0A',
  textSecondary: '#566378',
  primary: '#006BC7',
  onPrimary: '#FFFFFF',
  primaryTint: '#E5F1FC',
  success: '#137535',
  successTint: '#E4F6EA',
  warning: '#92500A',
  warningTint: '#FEF3DC',
  danger: '#C22222',
  dangerTint: '#FDE9E9',
  backdrop: 'rgba(10, 10, 10, 0.45)',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

export const darkColors: ThemeColors = {
  background: '#121212',
  surface: '#1E1E1E',
  muted: '#2A2A2A',
  border: '#383838',
  text: '#FFFFFF',
  textSecondary: '#9AA8BC',
  primary: '#4DA9F5',
  onPrimary: '#0A0A0A',
  primaryTint: '#12293D',
  success: '#4ADE80',
  successTint: '#14291C',
  warning: '#FBBF24',
  warningTint: '#33270F',
  danger: '#F87171',
  dangerTint: '#371A1A',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

/** Decoration only: its contrast is too low for text. */
export const ACCENT_COLOR = '#00E8C6';

export const statusColors = {
  todo: '#6B7280',
  in_progress: '#3B82F6',
  in_review: '#F59E0B',
  done: '#10B981',
};

/** Foreground and background pairs that reach a contrast of 4.5:1 in both themes. */
export const tones = {
  neutral: { foreground: 'textSecondary', background: 'muted' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
