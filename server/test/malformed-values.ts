import fc from 'fast-check';

interface Schema {
  $ref?: string;
  allOf?: Schema[];
  type?: string;
  enum?: unknown[];
  items?: Schema;
  properties?: Record<string, Schema>;
  required?: string[];
}

const MALFORMED_VALUE = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom<unknown>(
    ...[null, '', ' ', -1, 0.5, 1e308, -1e308, 2 ** 53, [], [[]], [null], {}],
    ...['\0', '\ud800', '%', "' OR 1=1 --", 'constructor', 'x'.repeat(5000), '-180,-90,180,90'],
    ...['0000-00-00', '2027-02-30', '2027-W01', '9999-12-31T23:59:59Z', '0001-01-01T00:00:00Z'],
    ...[{ constructor: 1 }, { toString: 1 }, { length: 1e9 }],
  ),
);

/**
 * Generates values that mostly follow `schema`, so that one malformed part gets past the
 * validation of the others. `validValues` holds a valid value for each field name.
 */
export function createValueArbitrary(
  name: string,
  schema: Schema,
  context: { schemas: Record<string, Schema>; validValues: Record<string, unknown> },
): fc.Arbitrary<unknown> {
  const reference = schema.$ref ?? schema.allOf?.[0].$ref;
  if (reference)
    return createValueArbitrary(name, context.schemas[reference.split('/')[3]], context);

  const candidates: fc.Arbitrary<unknown>[] = [];
  if (name in context.validValues) candidates.push(fc.constant(context.validValues[name]));
  if (schema.enum) candidates.push(fc.constantFrom(...schema.enum));
  if (schema.items) {
    candidates.push(fc.array(createValueArbitrary('', schema.items, context), { maxLength: 3 }));
  }
  if (schema.properties) {
    const entries = Object.entries(schema.properties).map(
      ([key, property]) => [key, createValueArbitrary(key, property, context)] as const,
    );
    candidates.push(
      fc.record(Object.fromEntries(entries), { requiredKeys: schema.required ?? [] }),
    );
  }
  if (candidates.length === 0) candidates.push(createPrimitiveArbitrary(schema));

  return fc.oneof({ arbitrary: fc.oneof(...candidates), weight: 4 }, MALFORMED_VALUE);
}

function createPrimitiveArbitrary({ type }: Schema): fc.Arbitrary<unknown> {
  if (type === 'boolean') return fc.boolean();
  return type === 'number' ? fc.nat(20) : fc.string({ unit: 'binary' });
}
