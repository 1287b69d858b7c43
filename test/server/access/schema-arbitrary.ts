import fc from 'fast-check';
import { z } from 'zod';

const HOSTILE_TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud83d',
  '😀🇧🇷',
  "'; DROP TABLE tender; --",
  '%_\\',
  '{"a"}',
  '<script>',
  '../../etc',
  '-"',
  'a & !b | (c:*',
  '__proto__',
  'constructor',
  '0000-01-01',
  '9999-12-31',
  '9999-12-31T23:59:59Z',
  '9'.repeat(24),
  '0.0000000001',
  '0',
  'ﷺ'.repeat(60),
  'a'.repeat(3000),
];

const HOSTILE_NUMBERS = [
  0,
  -1,
  0.5,
  2 ** 15,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  1e308,
];

const hostileText = fc.oneof(
  fc.constantFrom(...HOSTILE_TEXTS),
  fc.string({ unit: 'binary' }),
);
const hostileValue = fc.oneof(
  hostileText,
  fc.constantFrom(...HOSTILE_NUMBERS),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Values for properties that must name something that exists. */
export type KnownValues = Record<string, unknown>;

function generateString({ format, pattern }) {
  if (format === 'uuid') return fc.uuid({ version: 4 });
  if (format === 'email')
    return fc.nat().map((index) => `conta${index}@exemplo.test`);
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  return fc.oneof(fc.constant('detergente neutro 500 ml'), hostileText);
}

function generateMatchingValue(
  schema,
  knownValues: KnownValues,
): fc.Arbitrary<unknown> {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives)
    return fc.oneof(
      ...alternatives.map((alternative) =>
        generateMatchingValue(alternative, knownValues),
      ),
    );
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if ('const' in schema) return fc.constant(schema.const);

  switch (schema.type) {
    case 'string':
      return generateString(schema);
    case 'integer':
    case 'number':
      return fc.constantFrom(1, schema.minimum ?? 0, schema.maximum ?? 2 ** 31);
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    case 'array':
      return fc.array(generateValue(schema.items ?? {}, knownValues), {
        minLength: 1,
        maxLength: 3,
      });
    case 'object': {
      const properties = Object.entries(schema.properties ?? {}).map(
        ([name, property]) => [
          name,
          name in knownValues
            ? fc.constant(knownValues[name])
            : generateValue(property, knownValues),
        ],
      );
      return fc.record(Object.fromEntries(properties), {
        requiredKeys: schema.required ?? [],
      });
    }
    default:
      return hostileValue;
  }
}

function generateValue(schema, knownValues: KnownValues) {
  return fc.oneof(
    { arbitrary: generateMatchingValue(schema, knownValues), weight: 15 },
    { arbitrary: hostileValue, weight: 1 },
  );
}

/** Mostly values at the edges of what `schema` accepts, and some of the wrong type. */
export function createSchemaArbitrary(
  schema: z.ZodType | undefined,
  knownValues: KnownValues,
) {
  if (!schema) return fc.constant(undefined);
  return generateMatchingValue(
    z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }),
    knownValues,
  );
}
