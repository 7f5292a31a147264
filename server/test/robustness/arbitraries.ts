import fc, { type Arbitrary } from 'fast-check';
import {
  BOUNDARY_NUMBERS,
  boundaryTextArbitrary,
  malformedValueArbitrary,
  TEXTS_BY_FORMAT,
  TEXTS_BY_PROPERTY_NAME,
} from './boundaryValues';
import { resolveReference, type JsonSchema } from './openApiDocument';

/** Most values conform, so that an input gets past validation or fails it in a single field. */
const CONFORMING_VALUE_WEIGHT = 8;
const MAX_GENERATED_ARRAY_LENGTH = 3;

function createStringArbitrary(
  { format = '', pattern, maxLength }: JsonSchema,
  existingIds: string[],
): Arbitrary<string> {
  if (format === 'uuid') {
    const idArbitrary = fc.constantFrom(...existingIds);
    return fc.oneof(
      { arbitrary: idArbitrary, weight: CONFORMING_VALUE_WEIGHT },
      idArbitrary.map((id) => id.toUpperCase()),
      fc.uuid(),
    );
  }
  if (TEXTS_BY_FORMAT[format]) return fc.constantFrom(...TEXTS_BY_FORMAT[format]);
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  if (!maxLength) return boundaryTextArbitrary;
  const longTexts = [
    ''.padEnd(maxLength, 'a '),
    ''.padEnd(maxLength, '😀'),
    '😀'.repeat(maxLength),
    'a'.repeat(maxLength + 1),
  ];
  return fc.oneof(boundaryTextArbitrary, fc.constantFrom(...longTexts));
}

function createNumberArbitrary({ minimum, maximum }: JsonSchema): Arbitrary<number> {
  if (minimum === undefined || maximum === undefined) return fc.constantFrom(...BOUNDARY_NUMBERS);
  return fc.oneof(
    fc.integer({ min: Math.ceil(minimum), max: Math.floor(maximum) }),
    fc.constantFrom(minimum, maximum, minimum - 1, maximum + 1),
  );
}

function createObjectArbitrary(
  { properties = {}, required = [] }: JsonSchema,
  existingIds: string[],
): Arbitrary<Record<string, unknown>> {
  const propertyArbitraries = Object.entries(properties).map(
    ([name, schema]) =>
      [name, createInputArbitrary({ enum: TEXTS_BY_PROPERTY_NAME[name], ...schema }, existingIds)] as const,
  );
  return fc.record(Object.fromEntries(propertyArbitraries), {
    requiredKeys: required,
    noNullPrototype: true,
  });
}

function createConformingArbitrary(reference: JsonSchema, existingIds: string[]): Arbitrary<unknown> {
  const schema = resolveReference(reference);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const variants = Array.isArray(schema.type)
    ? schema.type.map((type) => ({ ...schema, type }))
    : (schema.anyOf ?? schema.oneOf);
  if (variants) {
    return fc.oneof(...variants.map((variant) => createConformingArbitrary(variant, existingIds)));
  }

  switch (schema.type) {
    case 'null':
      return fc.constant(null);
    case 'boolean':
      return fc.boolean();
    case 'integer':
    case 'number':
      return createNumberArbitrary(schema);
    case 'string':
      return createStringArbitrary(schema, existingIds);
    case 'array':
      return fc.array(createInputArbitrary(schema.items ?? {}, existingIds), {
        maxLength: MAX_GENERATED_ARRAY_LENGTH,
      });
    case 'object':
      return createObjectArbitrary(schema, existingIds);
    default:
      throw new Error(`No arbitrary is defined for the schema ${JSON.stringify(schema)}`);
  }
}

/** Generates boundary values of `schema`, with occasional malformed ones at any depth. UUIDs come mostly from `existingIds`. */
export function createInputArbitrary(schema: JsonSchema, existingIds: string[]): Arbitrary<unknown> {
  return fc.oneof(
    { arbitrary: createConformingArbitrary(schema, existingIds), weight: CONFORMING_VALUE_WEIGHT },
    malformedValueArbitrary,
  );
}

/** Generates the name and text pairs of a path, a query string or a multipart form. */
export function createTextFieldsArbitrary(
  schema: JsonSchema,
  existingIds: string[],
): Arbitrary<[string, string][]> {
  return createObjectArbitrary(resolveReference(schema), existingIds).map((fields) =>
    Object.entries(fields)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, typeof value === 'string' ? value : JSON.stringify(value)]),
  );
}
