import { shallowEqual } from 'react-redux';

type JsonObject = Record<string, unknown>;

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function getId(value: unknown): unknown {
  return isJsonObject(value) ? value.id : undefined;
}

function shareArray(previous: unknown[], next: unknown[]): unknown[] {
  // Built only after an insertion, a removal or a move has shifted the indexes.
  let previousById: Map<unknown, unknown> | undefined;
  const result = next.map((element, index) => {
    if (element === previous[index]) return element;
    if (getId(element) === getId(previous[index])) return shareValue(previous[index], element);
    previousById ??= new Map(previous.map((candidate) => [getId(candidate), candidate]));
    return shareValue(previousById.get(getId(element)), element);
  });
  const isUnchanged =
    result.length === previous.length &&
    result.every((element, index) => element === previous[index]);
  return isUnchanged ? previous : result;
}

function shareObject(previous: JsonObject, next: JsonObject): JsonObject {
  const result: JsonObject = {};
  for (const key in next) result[key] = shareValue(previous[key], next[key]);
  return shallowEqual(previous, result) ? previous : result;
}

function shareValue(previous: unknown, next: unknown): unknown {
  if (previous === next) return previous;
  if (Array.isArray(previous) && Array.isArray(next)) return shareArray(previous, next);
  if (isJsonObject(previous) && isJsonObject(next)) return shareObject(previous, next);
  return next;
}

/**
 * Returns a value equal to `next` that reuses every unchanged object of `previous`. Array elements
 * are matched by id, so memoized rows do not render again after a reorder or a pull.
 */
export function shareStructure<Value>(previous: Value, next: Value): Value {
  return shareValue(previous, next) as Value;
}
