import fc from 'fast-check';

const EDGE_STRINGS = [
  '',
  ' ',
  'nul\0byte',
  'lone \uD800 surrogate',
  "100%_' \\",
  '__proto__',
  'ﷺ'.repeat(150),
  '\u0301'.repeat(5),
  'a b '.repeat(50),
  'x'.repeat(5000),
];

const EDGE_NUMBERS = [-1, 0, 0.5, 2 ** 31, -(2 ** 31), 2 ** 53, 1e308];

const EDGE_DATES = [
  '0000-01-01T00:00:00Z',
  '0000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59-23:59',
  '2100-01-01T00:00:00Z',
];

const edgeString = fc.oneof(fc.constantFrom(...EDGE_STRINGS), fc.string({ unit: 'binary' }));

/** Any JSON value, with a bias towards those that break parsers and SQL casts. */
export const hostileValue = fc.oneof(
  edgeString,
  fc.constantFrom(...EDGE_NUMBERS),
  fc.jsonValue({ maxDepth: 3 }),
);

/** One of `cursors` as it is, or with one of its decoded fields replaced. */
function createCursorArbitrary(cursors) {
  const alteredCursor = fc
    .tuple(fc.constantFrom(...cursors), fc.nat(), hostileValue)
    .map(([cursor, fieldIndex, value]) => {
      const fields = JSON.parse(Buffer.from(cursor, 'base64url'));
      const names = Object.keys(fields);
      fields[names[fieldIndex % names.length]] = value;
      return Buffer.from(JSON.stringify(fields)).toString('base64url');
    });
  return fc.oneof(fc.constantFrom(...cursors), alteredCursor);
}

function createConformingArbitrary(schema, knownValues) {
  const variants = schema.oneOf ?? schema.anyOf;
  if (variants) return fc.oneof(...variants.map(variant => createArbitrary(variant, knownValues)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format === 'uuid') return fc.uuid();
  if (schema.format === 'date-time') return fc.constantFrom(...EDGE_DATES);

  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties).map(([name, property]) => [
        name,
        createArbitrary(property, knownValues, name),
      ]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return fc.array(createArbitrary(schema.items, knownValues), { maxLength: 3 });
    case 'boolean':
      return fc.boolean();
    case 'string':
      return fc.oneof(fc.lorem(), fc.string({ unit: 'grapheme', minLength: 5 }), edgeString);
    default:
      return fc.integer({ min: 1, max: 3 });
  }
}

/**
 * Values that mostly conform to the JSON Schema `schema`, so that they get past validation.
 * `knownValues` lists stored values, such as ids, by the name of the field that takes them.
 */
export function createArbitrary(schema, knownValues, fieldName) {
  const values = knownValues[fieldName];
  const knownValue =
    values && (fieldName === 'cursor' ? createCursorArbitrary(values) : fc.constantFrom(...values));
  const conformingValue = createConformingArbitrary(schema, knownValues);
  return fc.oneof(
    { arbitrary: knownValue ?? conformingValue, weight: 8 },
    { arbitrary: conformingValue, weight: 1 },
    { arbitrary: hostileValue, weight: 1 },
  );
}
