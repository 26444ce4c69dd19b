import { z } from 'zod';

/** The part of JSON Schema that the records use. */
export interface Shape {
  type: 'string' | 'integer' | 'number' | 'boolean' | 'array' | 'object';
  enum?: string[];
  pattern?: string;
  minLength?: number;
  maxLength?: number;
  minimum?: number;
  exclusiveMinimum?: number;
  maximum?: number;
  exclusiveMaximum?: number;
  items?: Shape;
  minItems?: number;
  maxItems?: number;
  properties?: Record<string, Shape>;
  required?: string[];
}

/** The most that a pattern may repeat anything in the rules' regular expressions. */
const LONGEST_REPEAT = 1_000;

export function shapeOf(schema: z.ZodType): Shape {
  return z.toJSONSchema(schema) as Shape;
}

export function quoted(text: string): string {
  return `'${text.replace(/['\\]/g, '\\$&')}'`;
}

export function listOf(texts: readonly string[]): string {
  return `[${texts.map(quoted).join(', ')}]`;
}

/** `matches` always takes in the whole text. */
function unanchored(pattern: string): string {
  return quoted(pattern.replace(/^\^|\$$/g, ''));
}

function all(...conditions: (string | false)[]): string {
  return conditions.filter(Boolean).join(' && ');
}

// A write may evaluate 1,000 expressions, and one pattern is the fewest that check a type and a length.
function textCheck(value: string, shape: Shape): string {
  const { pattern, minLength = 0, maxLength } = shape;
  if (shape.enum) return `${value}.matches(${quoted(shape.enum.join('|'))})`;
  if (pattern) return `${value}.matches(${unanchored(pattern)})`;
  if (maxLength === undefined) throw new Error(`Give ${value} a greatest length in its schema.`);
  if (maxLength <= LONGEST_REPEAT) return `${value}.matches('(?s).{${minLength},${maxLength}}')`;
  return `${value}.size() >= ${minLength} && length(${value}) <= ${maxLength}`;
}

function numberCheck(value: string, shape: Shape): string {
  return all(
    `${value} is ${shape.type === 'integer' ? 'int' : 'number'}`,
    shape.minimum !== undefined && `${value} >= ${shape.minimum}`,
    shape.exclusiveMinimum !== undefined && `${value} > ${shape.exclusiveMinimum}`,
    shape.maximum !== undefined && `${value} <= ${shape.maximum}`,
    shape.exclusiveMaximum !== undefined && `${value} < ${shape.exclusiveMaximum}`,
  );
}

/** With no loops, a list of anything but ids can be checked only at its ends. */
function listCheck(value: string, { items, minItems, maxItems }: Shape): string {
  if (!items || maxItems === undefined) throw new Error(`Give ${value} a greatest length in its schema.`);
  const ends = [`${value}[0]`, `${value}[${value}.size() - 1]`];
  return all(
    `${value} is list`,
    !!minItems && `${value}.size() >= ${minItems}`,
    `${value}.size() <= ${maxItems}`,
    items.pattern
      ? `allMatch(${value}, ${unanchored(items.pattern)})`
      : `(${value} == [] || ${all(...ends.map((end) => valueCheck(end, items)))})`,
  );
}

export function valueCheck(value: string, shape: Shape): string {
  switch (shape.type) {
    case 'string':
      return textCheck(value, shape);
    case 'integer':
    case 'number':
      return numberCheck(value, shape);
    case 'boolean':
      return `${value} is bool`;
    case 'array':
      return listCheck(value, shape);
    case 'object':
      return all(`${value}.keys().hasOnly(${listOf(fieldNames(shape))})`, ...fieldChecks(value, shape));
    default:
      throw new Error(`The rules have no check for the type of ${value}: ${JSON.stringify(shape)}`);
  }
}

export function fieldNames(shape: Shape): string[] {
  return Object.keys(shape.properties ?? {});
}

/** Reading a missing field is an error, which refuses the write: that is what makes a field required. */
export function fieldChecks(map: string, { properties = {}, required = [] }: Shape): string[] {
  return Object.entries(properties).map(([name, shape]) => {
    const check = valueCheck(`${map}.${name}`, shape);
    return required.includes(name) ? check : `('${name}' in ${map} ? ${check} : true)`;
  });
}
