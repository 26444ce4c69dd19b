import type { Day } from '@/src/records/days';
import { contentOf, type Saved } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';
import type { Fields } from '@/src/records/kinds';
import { dotted } from '@/src/records/text';

import {
  compareDated,
  create,
  groupBy,
  mayEdit,
  memoOn,
  propose,
  refuse,
  remove,
  tidy,
  type Outcome,
  type Ranch,
} from '../core';
import { isExpired } from '../health/doses';
import { EVENT_KINDS } from '../health/eventTypes';
import { groupName } from '../herd/groups';

export type Setup = Omit<Fields<'workings'>, 'date' | 'amends' | 'revision'>;
export type Task = Setup['tasks'][number];

/** A working as last amended, under the id and date of its start. */
export interface Working extends Setup {
  id: Id;
  date: Day;
  revision: number;
  /** Its start, then each amendment. */
  records: readonly Saved<'workings'>[];
}

const current = memoOn((all: readonly Saved<'workings'>[]): Working[] =>
  [...groupBy([...all].sort(compareDated), (record) => record.amends ?? record.id)]
    .flatMap(([id, records]) => {
      records.sort((a, b) => (a.revision ?? 0) - (b.revision ?? 0) || compareDated(a, b));
      const start = records.find((record) => record.id === id);
      const latest = records.at(-1);
      if (!start || !latest) return [];
      const { amends, revision = 0, ...setup } = contentOf(latest);
      return { ...setup, id, date: start.date, revision, records };
    })
    .reverse(),
);

/** Newest first. */
export function workingsOf(ranch: Ranch): readonly Working[] {
  return current(ranch.all('workings'));
}

export function workingOf(ranch: Ranch, id: Id | undefined): Working | undefined {
  return workingsOf(ranch).find((working) => working.id === id);
}

export function unfinishedWorkings(ranch: Ranch): Working[] {
  return workingsOf(ranch).filter((working) => !working.finished);
}

export function setupOf({ id, date, revision, records, ...setup }: Working): Setup {
  return setup;
}

export function taskName({ type, subject }: Task): string {
  return (type === 'other' && subject) || EVENT_KINDS[type].name;
}

/** "Spring calves · Weigh · 7-way · Branding". */
export function describeSetup(ranch: Ranch, setup: Setup): string {
  return dotted(
    groupName(ranch, setup.groupId) ?? 'Whole herd',
    setup.weigh && 'Weigh',
    setup.pregCheck && 'Preg check',
    ...setup.products.map(({ productId }) => ranch.get('products', productId)?.name),
    ...setup.tasks.map(taskName),
  );
}

/** What a working is called when it is given no name. */
export function usualName(ranch: Ranch, groupId: Id | undefined): string {
  return groupName(ranch, groupId) ?? 'Whole herd';
}

export const WORKING_GONE = 'This working has been deleted.';

function draftSetup(
  ranch: Ranch,
  setup: Setup,
  before: Working | undefined,
): ReturnType<typeof create<'workings'>> {
  return create('workings', ranch.newId(), {
    ...setup,
    name: setup.name.trim() || usualName(ranch, setup.groupId),
    date: ranch.today,
    products: setup.products.map(tidy),
    tasks: setup.tasks.map(tidy),
    amends: before?.id,
    revision: before && before.revision + 1,
  });
}

/** Starts a working, whose id is that of the plan's first write. With `id`, changes it from now on. */
export function saveWorking(ranch: Ranch, { id, ...setup }: Setup & { id?: Id }): Outcome {
  const before = workingOf(ranch, id);
  if (id && !before) return refuse({ form: WORKING_GONE });
  const write = draftSetup(ranch, setup, before);
  const expired = setup.products
    .filter((bottle) => isExpired(bottle, ranch.today))
    .map(({ productId }) => ranch.get('products', productId)?.name);
  return propose(ranch, {
    label: `${write.fields.name} ${before ? 'changed' : 'started'}`,
    writes: [write],
    problems: {
      tasks:
        write.fields.tasks.some(({ type, subject }) => type === 'other' && !subject) && 'Name what is done.',
    },
    questions: [
      expired.length > 0 && {
        title: 'Use an expired lot?',
        message: `The expiry date has passed for ${expired.join(' and ')}.`,
        confirm: 'Use it anyway',
      },
    ],
  });
}

/** Finishes a working, or takes it up again. */
export function finishWorking(
  ranch: Ranch,
  { id, finished = true }: { id: Id; finished?: boolean },
): Outcome {
  const working = workingOf(ranch, id);
  if (!working) return refuse({ form: WORKING_GONE });
  return propose(ranch, {
    label: `${working.name} ${finished ? 'finished' : 'reopened'}`,
    writes: [draftSetup(ranch, { ...setupOf(working), finished }, working)],
  });
}

/** Only one that nothing was worked in, so that a slip of the thumb can't lift a day's withdrawal holds. */
export function canDeleteWorking(ranch: Ranch, { id, records: [start] }: Working): boolean {
  return !!start && mayEdit(ranch, start) && ranch.dependents('workings', id).length === 0;
}

export function deleteWorking(ranch: Ranch, { id }: { id: Id }): Outcome {
  const working = workingOf(ranch, id);
  if (!working) return refuse({ form: WORKING_GONE });
  return propose(ranch, {
    label: `${working.name} deleted`,
    writes: working.records
      .filter((record) => record.id === id || mayEdit(ranch, record))
      .map((record) => remove('workings', record)),
    problems: {
      form:
        ranch.dependents('workings', id).length > 0 && 'Animals have been worked in it. Finish it instead.',
    },
  });
}
