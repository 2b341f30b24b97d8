import {
  BASE_PALETTE,
  findFreeColor,
  FULL_PALETTE,
  getContrastColor,
  getContrastRatio,
  getSelectablePalette,
  getTintColors,
} from './colors';

const baseColors = BASE_PALETTE.map(({ hex }) => hex);
const allColors = FULL_PALETTE.map(({ hex }) => hex);

describe('palette', () => {
  it('has 30 distinct colors', () => {
    expect(new Set(allColors).size).toBe(30);
  });

  it('offers 12 colors while one of them is free', () => {
    expect(getSelectablePalette(baseColors.slice(1))).toHaveLength(12);
  });

  it('offers 30 colors once the first 12 are used', () => {
    expect(getSelectablePalette(baseColors)).toHaveLength(30);
  });

  it('gives initials a contrast of at least 4.5 on every color', () => {
    const ratios = allColors.map((hex) => getContrastRatio(hex, getContrastColor(hex)));
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });

  it.each([
    ['#FFFFFF', '#566378'],
    ['#1E1E1E', '#9AA8BC'],
  ])('keeps secondary text readable on every tint of surface %s', (surfaceHex, textHex) => {
    const ratios = allColors.map((hex) =>
      getContrastRatio(getTintColors(hex, surfaceHex).backgroundColor, textHex),
    );
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });
});

describe('findFreeColor', () => {
  it('skips used colors in any letter case', () => {
    expect(findFreeColor(['#dc2626', '#2563EB'])).toBe('#15803D');
  });

  it('returns preferredColor when it is free', () => {
    expect(findFreeColor(['#DC2626'], '#7C3AED')).toBe('#7C3AED');
  });

  it('ignores preferredColor when it is used', () => {
    expect(findFreeColor(['#DC2626'], '#DC2626')).toBe('#2563EB');
  });

  it('returns undefined when every color is used', () => {
    expect(findFreeColor(allColors)).toBeUndefined();
  });
});
