import { normalizeLine, normalizeText } from './text';

const NAME_SEPARATOR_PATTERN = /[,;\t、，；]/;
// A dash or number is a marker only before whitespace, so "-5 °C" and "1.5 mm" stay whole.
const LIST_MARKER_PATTERN =
  /^(?:[•◦▪●‣·☐]\s*|(?:[-–—*+]|\(?\d{1,3}[.)])(?:\s+|$))(?:\[[ x]?\]\s*)?/i;

/** Returns the non-blank lines of `text`, without their bullet or number. */
export function parseListItems(text: string): string[] {
  return normalizeText(text)
    .split('\n')
    .map((line) => line.trim().replace(LIST_MARKER_PATTERN, ''))
    .filter((item) => item !== '');
}

/** Returns the names in `text`, which may be a pasted list or a mail program's recipient line. */
export function parseNames(text: string): string[] {
  return parseListItems(text.replace(/<[^<>\s]+@[^<>\s]+>/g, ''))
    .flatMap((line) => line.split(NAME_SEPARATOR_PATTERN))
    .map(normalizeLine)
    .filter((name) => name !== '');
}
