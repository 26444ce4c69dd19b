import fc from 'fast-check';

import { shapeOf, type Shape } from '@/dev/rules/checks';
import { SCHEMAS, type Kind } from '@/src/records/kinds';

export type Content = Record<string, unknown>;

const character = fc.oneof(
  fc.constantFrom('a', ' ', '\n', "'", 'ñ', '牛', '🐄'),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
);

function arbitrary(shape: Shape): fc.Arbitrary<unknown> {
  const { minLength, maxLength, minimum, exclusiveMinimum, maximum } = shape;
  switch (shape.type) {
    case 'string':
      if (shape.enum) return fc.constantFrom(...shape.enum);
      if (shape.pattern) return fc.stringMatching(new RegExp(shape.pattern));
      return fc.string({ unit: character, minLength, maxLength });
    case 'integer':
      return fc.integer({ min: minimum, max: maximum });
    case 'number':
      return fc.double({
        min: minimum ?? exclusiveMinimum,
        minExcluded: minimum === undefined,
        max: maximum,
        noNaN: true,
      });
    case 'boolean':
      return fc.boolean();
    case 'array':
      return fc.array(arbitrary(shape.items!), { minLength: shape.minItems, maxLength: shape.maxItems });
    case 'object':
      return fc.record(mapFields(shape, arbitrary), { requiredKeys: shape.required, noNullPrototype: true });
  }
}

function mapFields<Value>(shape: Shape, make: (field: Shape) => Value) {
  return Object.fromEntries(Object.entries(shape.properties!).map(([name, field]) => [name, make(field)]));
}

function largest(shape: Shape): unknown {
  if (shape.type === 'object') return mapFields(shape, largest);
  if (shape.type === 'array') return Array(shape.maxItems).fill(largest(shape.items!));
  if (shape.maxLength) return '🐄'.repeat(shape.maxLength);
  return shape.enum?.at(-1) ?? shape.maximum ?? fc.sample(arbitrary(shape), { seed: 1, numRuns: 1 })[0];
}

/** Just past each limit, and of the wrong type. */
function misfits(shape: Shape): unknown[] {
  switch (shape.type) {
    case 'string':
      return [7, '', shape.maxLength ? 'x'.repeat(shape.maxLength + 1) : `${largest(shape)}!`];
    case 'integer':
      return ['1', shape.minimum! + 0.5, shape.minimum! - 1, shape.maximum! + 1];
    case 'number':
      return ['1', NaN, shape.exclusiveMinimum ?? shape.minimum! - 0.01, shape.maximum! + 0.01];
    case 'boolean':
      return ['true'];
    case 'array':
      return [
        'one',
        Array(shape.maxItems! + 1).fill(largest(shape.items!)),
        Array(shape.minItems ?? 1).fill(misfits(shape.items!).at(-1)),
        ...(shape.minItems ? [Array(shape.minItems - 1).fill(largest(shape.items!))] : []),
      ];
    case 'object':
      return [mapFields(shape, (field) => misfits(field).at(-1))];
  }
}

export function generatedRecords(kind: Kind, count: number) {
  return fc.sample(arbitrary(shapeOf(SCHEMAS[kind])), { seed: 2027, numRuns: count }) as Content[];
}

/** Every field set, each at its upper limit. */
export function fullestRecord(kind: Kind) {
  return largest(shapeOf(SCHEMAS[kind])) as Content;
}

/** Only what is required. */
export function plainRecord(kind: Kind): Content {
  const [record] = generatedRecords(kind, 1);
  return Object.fromEntries(shapeOf(SCHEMAS[kind]).required!.map((name) => [name, record![name]]));
}

/** Records with exactly one thing wrong. */
export function brokenRecords(kind: Kind) {
  const shape = shapeOf(SCHEMAS[kind]);
  const plain = plainRecord(kind);
  return [
    ...Object.entries(shape.properties!).flatMap(([name, field]) =>
      misfits(field).map((value) => ({
        fault: `${name}: ${String(value).slice(0, 20)}`,
        content: { ...plain, [name]: value },
      })),
    ),
    ...shape.required!.map((name) => {
      const { [name]: omitted, ...content } = plain;
      return { fault: `no ${name}`, content };
    }),
  ];
}
