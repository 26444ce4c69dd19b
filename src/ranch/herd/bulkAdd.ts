import type { Id } from '@/src/records/ids';
import { LIMITS } from '@/src/records/limits';
import type { Problems } from '@/src/records/problems';

import { checkWrite, create, propose, refuse, type Outcome, type Ranch, type Write } from '../core';
import { animalProblems, cleanAnimal, createAnimalDrafter, type AnimalFields } from './newAnimals';
import { readTags, type ListedTag, type TagSource } from './tagList';

export interface BulkInput {
  /** What the animals share. A birth date counts as estimated unless `isBirthExact`. */
  template: Omit<AnimalFields, 'tag' | 'name' | 'externalId'>;
  isBirthExact?: boolean;
  tags: TagSource;
}

/** A row with a problem has no writes. */
export interface BulkRow extends ListedTag {
  writes: Write[];
}

function sharedFields({ template, isBirthExact }: BulkInput): AnimalFields {
  return cleanAnimal({
    ...template,
    birthAccuracy: isBirthExact ? undefined : (template.birthAccuracy ?? 'estimated'),
  });
}

export function previewBulk(
  ranch: Ranch,
  input: BulkInput,
  batchId?: Id,
): { rows: BulkRow[]; problems: Problems } {
  const { tags, problems } = readTags(input.tags);
  const shared = { ...sharedFields(input), batchId };
  const draft = createAnimalDrafter(ranch);
  const rows = tags.map((row): BulkRow => {
    if (row.problem) return { ...row, writes: [] };
    if (row.tag && row.tag.length > LIMITS.tagLength) {
      const tag = `${row.tag.slice(0, LIMITS.tagLength - 1)}…`;
      return { tag, problem: `A tag has at most ${LIMITS.tagLength} characters.`, writes: [] };
    }
    const drafted = draft({ ...shared, ...row });
    const [problem] = Object.values(drafted.problems);
    return { ...row, problem, writes: problem ? [] : drafted.writes };
  });
  return { rows, problems };
}

/** A duplicate blocks only its own row. */
export function bulkAdd(ranch: Ranch, input: BulkInput): Outcome {
  const { rows, problems } = previewBulk(ranch, input, ranch.newId());
  const sample = { ...sharedFields(input), tag: '1' };
  Object.assign(
    problems,
    checkWrite(ranch, create('animals', ranch.newId(), sample)),
    animalProblems(sample),
  );
  if (Object.keys(problems).length > 0) return refuse(problems);
  const skipped = rows.filter((row) => row.problem).length;
  return propose(ranch, {
    label: `${rows.length - skipped} head added${skipped > 0 ? `, ${skipped} skipped` : ''}`,
    writes: rows.flatMap((row) => row.writes),
    problems: { form: skipped === rows.length && `None of these can be added. ${rows[0]?.problem}` },
  });
}
