const LIMIT_KEYWORDS = [
  'minLength',
  'maxLength',
  'minItems',
  'maxItems',
  'minimum',
  'maximum',
] as const;

type Limits = Partial<Record<(typeof LIMIT_KEYWORDS)[number], number>> & { items?: Limits };

export interface JsonSchema extends Omit<Limits, 'items'> {
  $ref?: string;
  anyOf?: JsonSchema[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
}

type SchemasByName = Record<string, JsonSchema>;

function mapToNonEmpty<Value extends object>(
  schemas: SchemasByName,
  mapSchema: (schema: JsonSchema) => Value,
): Record<string, Value> {
  return Object.fromEntries(
    Object.entries(schemas)
      .map(([name, schema]) => [name, mapSchema(schema)] as const)
      .filter(([, value]) => Object.keys(value).length > 0),
  );
}

function getFieldLimits(field: JsonSchema, schemas: SchemasByName): Limits {
  const referenced = schemas[field.$ref?.split('/').at(-1) ?? ''];
  const alternatives = referenced ? [referenced] : (field.anyOf ?? []);
  const limits: Limits = {};
  for (const alternative of alternatives) {
    Object.assign(limits, getFieldLimits(alternative, schemas));
  }
  for (const keyword of LIMIT_KEYWORDS) {
    if (field[keyword] !== undefined) limits[keyword] = field[keyword];
  }
  const items = field.items ? getFieldLimits(field.items, schemas) : {};
  return Object.keys(items).length > 0 ? { ...limits, items } : limits;
}

/** Returns the length, count and range limits of `schemas`, by schema name and field name. */
export function extractLimits(schemas: SchemasByName): Record<string, Record<string, Limits>> {
  return mapToNonEmpty(schemas, (schema) =>
    mapToNonEmpty(schema.properties ?? {}, (field) => getFieldLimits(field, schemas)),
  );
}
