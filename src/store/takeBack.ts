import { DocumentMap } from '@/src/offline/documentMap';
import type { LocalCopy } from '@/src/offline/localCopy';
import type { Entry } from '@/src/offline/queue';
import type { Filed } from '@/src/offline/server';
import type { Save } from '@/src/offline/types';
import { fieldsOf, saySame, WITHDRAWN } from '@/src/offline/versions';
import type { Ranch } from '@/src/ranch/core';
import { releaseDependents } from '@/src/ranch/core/dependents';
import type { StoredDocument } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';
import type { Kind } from '@/src/records/kinds';
import type { TimeSlicer } from '@/src/scheduling/timeSlicer';

import type { AnyWrite } from './stamping';

interface Step extends Filed {
  before: StoredDocument | undefined;
  hasChanged: boolean;
}

async function stepsOf(save: Save, copy: LocalCopy, slicer: TimeSlicer): Promise<Step[]> {
  const replaced = new DocumentMap<StoredDocument>();
  const steps: Step[] = [];
  await slicer.forEach(save.replaced, (record) => replaced.set(record, record.document));
  await slicer.forEach(save.records, (record) => {
    const { kind, document } = record;
    const { original, correction } = copy.versions(kind, document.id);
    const isOriginal = document.corrects === undefined;
    const now = isOriginal ? original : correction;
    const isCorrectedSince = isOriginal && (correction?.corrects ?? WITHDRAWN) >= document.updatedAt;
    const hasChanged = isCorrectedSince || (now !== document && !(now && saySame(now, document)));
    steps.push({ kind, document, before: replaced.get(record), hasChanged });
  });
  return steps;
}

function reversal({ kind, document, before }: Step, copy: LocalCopy): AnyWrite {
  const { id } = document;
  const isFirstCorrection = document.corrects !== undefined && !before;
  const earlier = isFirstCorrection ? copy.versions(kind, id).original : before;
  const fields = earlier && !earlier.deleted ? fieldsOf(earlier) : null;
  return { kind, id, fields, corrects: isFirstCorrection ? WITHDRAWN : before?.corrects };
}

/** A record's own id counts. */
function pointsTo(ids: ReadonlySet<unknown>, { document, before }: Step): boolean {
  return (
    ids.size > 0 &&
    [document, before].some((each) =>
      Object.values(each ?? {})
        .flat()
        .some((value) => ids.has(value)),
    )
  );
}

/** A record that has changed since is left alone, and so is whatever in the save points to it. */
export async function undoWrites(save: Save, copy: LocalCopy, slicer: TimeSlicer): Promise<AnyWrite[]> {
  const steps = await stepsOf(save, copy, slicer);
  const changed = new Set(steps.filter((step) => step.hasChanged).map((step) => step.document.id));
  const writes: AnyWrite[] = [];
  await slicer.forEach(steps, (step) => pointsTo(changed, step) || writes.push(reversal(step, copy)));
  return writes;
}

/** What must be taken back along with a save's rejected records: a refused sale leaves no animal sold. */
export async function discardWrites(
  { save, rejected }: { save: Save; rejected: readonly Entry[] },
  copy: LocalCopy,
  ranch: Ranch,
  slicer: TimeSlicer,
): Promise<AnyWrite[]> {
  const discarded = new Set<Id>(rejected.map(({ document }) => document.id));
  const vanishing = rejected
    .filter((entry) => entry.document.corrects === undefined && !copy.synced(entry) && !hasUntried(entry))
    .map(({ kind, document }) => ({ kind: kind as Kind, id: document.id }));
  const siblings = (await stepsOf(save, copy, slicer))
    .filter((step) => !step.hasChanged && pointsTo(discarded, step))
    .filter((step) => step.before || vanishing.length < rejected.length)
    .map((step) => reversal(step, copy));
  return [...releaseDependents(ranch, vanishing), ...siblings].filter(({ id }) => !discarded.has(id));
}

function hasUntried({ earlier }: Entry): boolean {
  return !!earlier && (earlier.state === 'pending' || hasUntried(earlier));
}
