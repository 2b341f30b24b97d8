export interface PaletteColor {
  name: string;
  hex: string;
}

/** The colors that the picker offers first. */
export const BASE_PALETTE: readonly PaletteColor[] = [
  { name: 'Red', hex: '#DC2626' },
  { name: 'Blue', hex: '#2563EB' },
  { name: 'Green', hex: '#15803D' },
  { name: 'Amber', hex: '#F59E0B' },
  { name: 'Purple', hex: '#7C3AED' },
  { name: 'Teal', hex: '#14B8A6' },
  { name: 'Pink', hex: '#F472B6' },
  { name: 'Orange', hex: '#F97316' },
  { name: 'Sky', hex: '#38BDF8' },
  { name: 'Lime', hex: '#A3E635' },
  { name: 'Brown', hex: '#92400E' },
  { name: 'Slate', hex: '#64748B' },
];

/** One color for each of the 30 participants that a report allows. */
export const FULL_PALETTE: readonly PaletteColor[] = [
  ...BASE_PALETTE,
  { name: 'Maroon', hex: '#7F1D1D' },
  { name: 'Navy', hex: '#1E3A8A' },
  { name: 'Forest', hex: '#14532D' },
  { name: 'Gold', hex: '#CA8A04' },
  { name: 'Plum', hex: '#701A75' },
  { name: 'Pine', hex: '#115E59' },
  { name: 'Magenta', hex: '#C026D3' },
  { name: 'Rust', hex: '#C2410C' },
  { name: 'Ocean', hex: '#0E7490' },
  { name: 'Olive', hex: '#4D7C0F' },
  { name: 'Tan', hex: '#D6B48A' },
  { name: 'Charcoal', hex: '#334155' },
  { name: 'Salmon', hex: '#FCA5A5' },
  { name: 'Periwinkle', hex: '#A5B4FC' },
  { name: 'Mint', hex: '#86EFAC' },
  { name: 'Yellow', hex: '#FDE047' },
  { name: 'Lavender', hex: '#D8B4FE' },
  { name: 'Raspberry', hex: '#BE185D' },
];

const LIGHT_TEXT_COLOR = '#FFFFFF';
const DARK_TEXT_COLOR = '#0A0A0A';

export function isSameColor(firstHex: string, secondHex: string): boolean {
  return firstHex.toUpperCase() === secondHex.toUpperCase();
}

export function getColorName(hex: string): string {
  return FULL_PALETTE.find((color) => isSameColor(color.hex, hex))?.name ?? 'Custom color';
}

function isColorUsed(hex: string, usedColors: readonly string[]): boolean {
  return usedColors.some((usedColor) => isSameColor(usedColor, hex));
}

/** Returns the base palette while it has a free color, and the full palette otherwise. */
export function getSelectablePalette(usedColors: readonly string[]): readonly PaletteColor[] {
  return BASE_PALETTE.every(({ hex }) => isColorUsed(hex, usedColors))
    ? FULL_PALETTE
    : BASE_PALETTE;
}

/** Returns `preferredColor` if it is free, else the first free palette color, else undefined. */
export function findFreeColor(
  usedColors: readonly string[],
  preferredColor?: string,
): string | undefined {
  if (preferredColor !== undefined && !isColorUsed(preferredColor, usedColors)) {
    return preferredColor;
  }
  return FULL_PALETTE.find(({ hex }) => !isColorUsed(hex, usedColors))?.hex;
}

function parseChannels(hex: string): [number, number, number] {
  const rgb = Number.parseInt(hex.slice(1), 16);
  return [(rgb >> 16) & 0xff, (rgb >> 8) & 0xff, rgb & 0xff];
}

function linearizeChannel(channel: number): number {
  const fraction = channel / 255;
  return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
}

function getRelativeLuminance(hex: string): number {
  const [red, green, blue] = parseChannels(hex);
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

/** Returns the WCAG 2 contrast ratio, from 1 to 21, of two `#RRGGBB` colors. */
export function getContrastRatio(firstHex: string, secondHex: string): number {
  const luminances = [getRelativeLuminance(firstHex), getRelativeLuminance(secondHex)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns white or near-black, whichever contrasts more with `backgroundHex`. */
export function getContrastColor(backgroundHex: string): string {
  return getContrastRatio(backgroundHex, LIGHT_TEXT_COLOR) >=
    getContrastRatio(backgroundHex, DARK_TEXT_COLOR)
    ? LIGHT_TEXT_COLOR
    : DARK_TEXT_COLOR;
}

function blendColors(foregroundHex: string, backgroundHex: string, opacity: number): string {
  const [red, green, blue] = parseChannels(foregroundHex);
  const [baseRed, baseGreen, baseBlue] = parseChannels(backgroundHex);
  const blendChannel = (foreground: number, background: number): string =>
    Math.round(foreground * opacity + background * (1 - opacity))
      .toString(16)
      .padStart(2, '0');
  return `#${blendChannel(red, baseRed)}${blendChannel(green, baseGreen)}${blendChannel(blue, baseBlue)}`.toUpperCase();
}

/** Returns the opaque fill and border of a card that is tinted with `hex` on `surfaceHex`. */
export function getTintColors(
  hex: string,
  surfaceHex: string,
): { backgroundColor: string; borderColor: string } {
  return {
    backgroundColor: blendColors(hex, surfaceHex, 0.08),
    borderColor: blendColors(hex, surfaceHex, 0.28),
  };
}
