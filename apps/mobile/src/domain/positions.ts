interface Positioned {
  id: string;
  position: number;
}

/** The position of an entity that the server has not stored yet. */
export const UNASSIGNED_POSITION = Number.MAX_SAFE_INTEGER;

/** Returns a copy in the server's order: by position, then by id. */
export function sortByPosition<Entity extends Positioned>(entities: Entity[]): Entity[] {
  return [...entities].sort((a, b) => a.position - b.position || (a.id < b.id ? -1 : 1));
}

/** Moves the entity `id` in front of `beforeId`, or to the end if `beforeId` is null or unknown. */
export function moveBefore<Entity extends { id: string }>(
  entities: Entity[],
  id: string,
  beforeId: string | null,
): Entity[] {
  const movedEntity = entities.find((entity) => entity.id === id);
  if (!movedEntity) return entities;
  const result = entities.filter((entity) => entity !== movedEntity);
  const beforeIndex = result.findIndex((entity) => entity.id === beforeId);
  result.splice(beforeIndex === -1 ? result.length : beforeIndex, 0, movedEntity);
  return result;
}
