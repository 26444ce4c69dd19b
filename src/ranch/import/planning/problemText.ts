import type { Problems } from '@/src/records/problems';

import { FIELDS, type Field } from '../parsing/fields';

/** Prefixes the first form problem with its field's label, or with that of `field` when given. */
export function formatFirstProblem(problems: Problems, field?: Field): string | undefined {
  const [firstProblem] = Object.entries(problems);
  if (!firstProblem) return undefined;
  const [name, message] = firstProblem;
  const label = FIELDS[field ?? (name as Field)]?.label;
  // "Duplicate tag: …" already names its field.
  return label && !message.startsWith('Duplicate') ? `${label}: ${message}` : message;
}
