/** Immutable operations on entity lists. Each returns `entities` itself when nothing changes. */

export interface Identified {
  id: string;
}

export function findById<Entity extends Identified>(
  entities: Entity[],
  id: string,
): Entity | undefined {
  return entities.find((entity) => entity.id === id);
}

export function updateById<Entity extends Identified>(
  entities: Entity[],
  id: string,
  updateEntity: (entity: Entity) => Entity,
): Entity[] {
  const index = entities.findIndex((entity) => entity.id === id);
  const entity = entities[index];
  if (!entity) return entities;
  const updatedEntity = updateEntity(entity);
  if (updatedEntity === entity) return entities;
  const result = entities.slice();
  result[index] = updatedEntity;
  return result;
}

export function appendIfAbsent<Entity extends Identified>(
  entities: Entity[],
  entity: Entity,
): Entity[] {
  return findById(entities, entity.id) ? entities : entities.concat([entity]);
}

/** Replaces the entity that has the same id, at its index, or appends `entity`. */
export function upsertById<Entity extends Identified>(
  entities: Entity[],
  entity: Entity,
): Entity[] {
  return updateById(appendIfAbsent(entities, entity), entity.id, () => entity);
}

export function removeById<Entity extends Identified>(entities: Entity[], id: string): Entity[] {
  return findById(entities, id) ? entities.filter((entity) => entity.id !== id) : entities;
}

export function indexById<Entity extends Identified>(entities: Entity[]): Map<string, Entity> {
  return new Map(entities.map((entity) => [entity.id, entity]));
}

/** Copies the defined fields of `changes`. JSON omits undefined ones, so the server never sees them. */
export function assignChanges<Entity extends object>(
  entity: Entity,
  changes: Partial<Entity>,
): Entity {
  const definedEntries = Object.entries(changes).filter(([, value]) => value !== undefined);
  return { ...entity, ...Object.fromEntries(definedEntries) };
}
