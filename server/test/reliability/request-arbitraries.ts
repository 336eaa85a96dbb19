import fc from 'fast-check';
import { INPUT_LOCATIONS, type JsonSchema, type Operation } from './openapi.js';
import type { RequestInput } from './send-request.js';

/** Valid values for the fields whose path, such as `getOrder.path.id`, matches the pattern. */
export type FieldExamples = [fieldPathPattern: RegExp, values: unknown[]][];

const UNUSUAL_TEXTS = [
  ...['__proto__', 'constructor', 'toString', 'null', 'NaN', '-1', '1e999', '9'.repeat(20), '٠١٢'],
  ...['\ud800', 'a\udfffb', '\u202e', '\u200b', '\u064e', 'ـ', '👩‍👩‍👧', 'ﷺ', 'İ', 'a\r\nb'],
  ...['"', "'", '%', '_', '\\', '*', '(', 'a AND', '<b>', '{{a}}', '$&', '=SUM(A1)', '../a'],
];
const textArbitrary = fc.oneof(
  fc.constantFrom('M', 'size', 'Linen shirt', 'قميص كتان', 'Summer'),
  { weight: 3, arbitrary: fc.constantFrom(...UNUSUAL_TEXTS) },
  fc.string({ unit: 'binary', minLength: 1 }),
);

const invalidValueArbitrary = fc.oneof(
  textArbitrary,
  fc.constantFrom('', ' ', '\0', 'a\0b', 'a'.repeat(5000), '1_', '0', '0000-00-00'),
  fc.constantFrom(null, true, 0, -1, 0.5, 1e-9, 2 ** 53, 1e308, -1e308),
  fc.constantFrom([], ['1', '1'], [null], {}, JSON.parse('{"__proto__":"a","toString":"a"}')),
  fc.constant(JSON.parse(`${'['.repeat(500)}${']'.repeat(500)}`)),
);

function buildStringArbitrary({ pattern, minLength = 0, maxLength = 100 }: JsonSchema) {
  if (pattern !== undefined) {
    return fc.stringMatching(new RegExp(pattern));
  }
  return fc
    .tuple(textArbitrary, fc.constantFrom(minLength, minLength, minLength, maxLength))
    .map(([text, length]) => text.padEnd(length, text).slice(0, maxLength));
}

function buildObjectArbitrary(fieldPath: string, schema: JsonSchema, examples: FieldExamples) {
  if (schema.properties === undefined) {
    return fc.dictionary(textArbitrary, buildArbitrary('', schema.additionalProperties!, examples), {
      maxKeys: 2,
    });
  }
  const fields = Object.entries(schema.properties).map(([name, property]) => [
    name,
    buildArbitrary(`${fieldPath}.${name}`, property, examples),
  ]);
  return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
}

function buildArbitrary(
  fieldPath: string,
  schema: JsonSchema,
  examples: FieldExamples,
): fc.Arbitrary<unknown> {
  const [type, nullType] = [schema.type].flat();
  if (nullType !== undefined) {
    return fc.option(buildArbitrary(fieldPath, { ...schema, type }, examples));
  }
  if (type === 'object') {
    return buildObjectArbitrary(fieldPath, schema, examples);
  }
  if (type === 'array') {
    return fc.array(buildArbitrary(fieldPath, schema.items!, examples), {
      minLength: schema.minItems,
      maxLength: 2,
    });
  }
  const values = schema.enum ?? examples.find(([pattern]) => pattern.test(fieldPath))?.[1];
  if (values !== undefined) {
    return fc.constantFrom(...values);
  }
  if (type === 'integer' || type === 'number') {
    const { minimum = 1, maximum = Number.MAX_SAFE_INTEGER } = schema;
    return fc.oneof(fc.constantFrom(minimum, maximum), fc.integer({ min: Math.ceil(minimum), max: maximum }));
  }
  return type === 'boolean' ? fc.boolean() : buildStringArbitrary(schema);
}

export function buildValidInputArbitrary({ operationId, inputSchemas }: Operation, examples: FieldExamples) {
  const schema = { properties: inputSchemas, required: [...INPUT_LOCATIONS] };
  return buildObjectArbitrary(operationId, schema, examples) as fc.Arbitrary<RequestInput>;
}

/** Lists each field and array element at any depth, as its container and key. */
function listFields(container: Record<string, unknown>): [Record<string, unknown>, string][] {
  return Object.entries(container).flatMap(([key, value]) => {
    const isContainer = typeof value === 'object' && value !== null && !(value instanceof Uint8Array);
    return [[container, key], ...(isContainer ? listFields(value as Record<string, unknown>) : [])];
  });
}

/** Replaces one field of a valid input, so that the other fields pass validation. */
export function buildInvalidInputArbitrary(validInputArbitrary: fc.Arbitrary<RequestInput>) {
  return fc
    .tuple(validInputArbitrary, fc.nat(), invalidValueArbitrary)
    .map(([validInput, fieldIndex, invalidValue]) => {
      const input = structuredClone(validInput);
      const fields = INPUT_LOCATIONS.flatMap((location) => listFields(input[location] ?? {}));
      if (fields.length > 0) {
        const [container, key] = fields[fieldIndex % fields.length];
        container[key] = invalidValue;
      }
      return input;
    });
}
