import { contentOf, type Saved } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';
import type { Kind } from '@/src/records/kinds';
import { counted } from '@/src/records/text';

import { memberName, propose, refuse, remove, update, type Outcome, type Ranch } from '../core';
import { releaseDependents } from '../core/dependents';
import { findDifferences, type Difference } from './differences';
import { nameRecord } from './words';

/** A record with a `rival`, or a deleted parent that other records keep in view. The owner settles it. */
export interface Dispute {
  kind: Kind;
  id: Id;
}

/** `shown` and `rival` keep that version. */
export type Verdict = 'shown' | 'rival' | 'delete';

export interface DisputeWords {
  title: string;
  summary: string;
  /** Whose the rival version is. */
  author: string;
  /** The owner's value, then the author's. */
  differences: Difference[];
  /** The first few records that keep a deleted one in view. */
  dependents: string[];
  choices: { label: string; verdict: Verdict }[];
}

const NAMED_DEPENDENTS = 4;

export function describeDispute(ranch: Ranch, { kind, id }: Dispute): DisputeWords | undefined {
  const record = ranch.get(kind, id);
  if (!record) return undefined;
  const rival = record.rival as Saved<Kind> | undefined;
  const author = memberName(ranch, record.createdBy);
  const keepOrDelete: Omit<DisputeWords, 'summary'> = {
    title: nameRecord(ranch, kind, record),
    author,
    differences: [],
    dependents: [],
    choices: [
      { label: 'Delete it', verdict: 'delete' },
      { label: 'Keep it', verdict: 'shown' },
    ],
  };

  if (record.deleted) {
    const who = (record.correctedBy ?? record.createdBy) === ranch.userId ? 'You' : author;
    const all = ranch.dependents(kind, id);
    const dependents = all
      .slice(0, NAMED_DEPENDENTS)
      .map(
        (each) =>
          `${nameRecord(ranch, each.kind, each.record)} · ${memberName(ranch, each.record.createdBy)}`,
      );
    const summary = `${who} deleted it, but ${counted(all.length, 'record depends', 'records depend')} on it`;
    return { ...keepOrDelete, summary, dependents };
  }
  if (!rival) return undefined;
  if (rival.deleted) return { ...keepOrDelete, summary: `You corrected it, and ${author} deleted it` };
  const [shown, theirs] = [contentOf(record), contentOf(rival)];
  if (JSON.stringify(shown) === JSON.stringify(theirs)) {
    return { ...keepOrDelete, summary: `You deleted it, and ${author} changed it` };
  }
  return {
    ...keepOrDelete,
    summary: `You corrected it, and ${author} changed it too`,
    differences: findDifferences(ranch, shown, theirs),
    choices: [
      { label: 'Keep mine', verdict: 'shown' },
      { label: 'Use theirs', verdict: 'rival' },
    ],
  };
}

export function settleDispute(ranch: Ranch, { kind, id, verdict }: Dispute & { verdict: Verdict }): Outcome {
  const record = ranch.get(kind, id);
  const rival = record?.rival as Saved<Kind> | undefined;
  if (ranch.role !== 'owner') return refuse({ form: 'Only the owner can decide this.' });
  if (!record || !(rival || record.deleted)) return refuse({ form: 'This has already been settled.' });
  const title = nameRecord(ranch, kind, record);
  if (verdict !== 'delete') {
    const kept = verdict === 'rival' && rival ? rival : record;
    return propose(ranch, { label: `Settled: ${title}`, writes: [update(kind, kept, {})] });
  }

  const fallout = releaseDependents(ranch, [{ kind, id }]);
  const deleted = fallout.filter(({ fields }) => !fields).length;
  const message = [
    deleted > 0 && `This also deletes ${counted(deleted, 'record')} about it.`,
    deleted < fallout.length && `Kept, but no longer linked: ${counted(fallout.length - deleted, 'record')}.`,
  ]
    .filter(Boolean)
    .join(' ');
  return propose(ranch, {
    label: `Deleted: ${title}`,
    writes: [...fallout, remove(kind, record)],
    questions: [!!message && { title: 'Delete it for good?', message, confirm: 'Delete', danger: true }],
  });
}
