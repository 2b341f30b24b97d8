import { normalizeLine } from './text';

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

function foldText(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_ACCENTS, '').replace(/’/g, "'").toLowerCase();
}

/** Returns a test of whether a text contains every word of `query`, ignoring case and accents. */
export function createSearchMatcher(query: string): (text: string) => boolean {
  const terms = foldText(normalizeLine(query)).split(' ');
  return (text) => {
    const foldedText = foldText(text);
    return terms.every((term) => foldedText.includes(term));
  };
}
