import type { z } from 'zod';

/** What is wrong, by field name. `form` holds what belongs to no one field. */
export type Problems = Record<string, string>;

function plainWords(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined) return issue.code === 'invalid_value' ? 'Choose one.' : 'Fill this in.';
  switch (issue.code) {
    case 'invalid_type':
      if (issue.expected === 'int') return 'Enter a whole number.';
      return issue.expected === 'number' ? 'Enter a number.' : 'Check this value.';
    case 'too_big':
      if (issue.origin === 'string') return `Use at most ${issue.maximum} characters.`;
      if (issue.origin === 'array') return `Choose at most ${issue.maximum}.`;
      return issue.maximum > 100_000
        ? 'That is too large. Check the digits.'
        : `Enter ${issue.maximum} or less.`;
    case 'too_small':
      if (issue.origin === 'string') return 'Fill this in.';
      if (issue.origin === 'array') return `Choose at least ${issue.minimum}.`;
      return issue.inclusive ? `Enter ${issue.minimum} or more.` : `Enter more than ${issue.minimum}.`;
    default:
      return 'Check this value.';
  }
}

export function problemsOf(schema: z.ZodType, value: unknown): Problems {
  const problems: Problems = {};
  for (const issue of schema.safeParse(value, { error: plainWords }).error?.issues ?? []) {
    problems[String(issue.path[0] ?? 'form')] ??= issue.message;
  }
  return problems;
}
