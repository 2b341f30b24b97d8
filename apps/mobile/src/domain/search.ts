import { normalizeLine } from './text';

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

interface SearchIndex<Entity> {
  /** Returns a test of whether an entity has every word of `query`, ignoring case and accents. */
  createMatcher: (query: string) => (entity: Entity) => boolean;
}

function foldText(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_ACCENTS, '').replace(/’/g, "'").toLowerCase();
}

/** Folds each entity's text once for all queries. An edit replaces its entity, so none is stale. */
export function createSearchIndex<Entity extends object>(
  getText: (entity: Entity) => string,
): SearchIndex<Entity> {
  const foldedTexts = new WeakMap<Entity, string>();

  function getFoldedText(entity: Entity): string {
    const foldedText = foldedTexts.get(entity) ?? foldText(getText(entity));
    foldedTexts.set(entity, foldedText);
    return foldedText;
  }

  return {
    createMatcher: (query) => {
      const terms = foldText(normalizeLine(query)).split(' ');
      return (entity) => terms.every((term) => getFoldedText(entity).includes(term));
    },
  };
}
