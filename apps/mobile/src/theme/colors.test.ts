import { getContrastRatio } from '@/domain/colors';

import { darkColors, lightColors, tones, type ColorName } from './colors';

const TEXT_COLORS: ColorName[] = ['text', 'textSecondary', 'primary', 'success', 'danger'];
const BACKGROUND_COLORS: ColorName[] = ['background', 'surface', 'muted'];

const TEXT_PAIRS: { foreground: ColorName; background: ColorName }[] = [
  ...TEXT_COLORS.flatMap((foreground) =>
    BACKGROUND_COLORS.map((background) => ({ foreground, background })),
  ),
  ...Object.values(tones),
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'onPrimary', background: 'danger' },
];

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('gives every %s text pair a contrast of at least 4.5', (_, colors) => {
  const failingPairs = TEXT_PAIRS.filter(
    ({ foreground, background }) => getContrastRatio(colors[foreground], colors[background]) < 4.5,
  );
  expect(failingPairs).toEqual([]);
});
