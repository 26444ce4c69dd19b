import { contentOf, type Saved, type Stamp } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';
import { mayWrite, SCHEMAS, type Fields, type Kind } from '@/src/records/kinds';
import { problemsOf, type Problems } from '@/src/records/problems';

import type { Ranch } from './ranch';

/** A record's whole new content, or null to delete it. The store adds the stamp. */
export interface Write<K extends Kind = Kind> {
  kind: K;
  id: Id;
  fields: Fields<K> | null;
}

/** Asked before saving. Declining saves nothing. */
export interface Question {
  title: string;
  message: string;
  confirm: string;
  danger?: boolean;
}

/** One save, with one Undo. */
export interface Plan {
  ok: true;
  /** In a rancher's words, for the sync list and the confirmation: "Vaccination, 84 head". */
  label: string;
  writes: Write[];
  questions: Question[];
}

export interface Refusal {
  ok: false;
  problems: Problems;
}

/** What an action, `(ranch, input) => Outcome`, returns. Actions read the ranch and change nothing. */
export type Outcome = Plan | Refusal;

/** Text is trimmed, and what is blank is left out. */
export function tidy<Content extends object>(fields: Content): Content {
  const kept: Partial<Content> = {};
  for (const name in fields) {
    const given = fields[name];
    const value = typeof given === 'string' ? (given.trim() as typeof given) : given;
    if (value !== undefined && value !== '') kept[name] = value;
  }
  return kept as Content;
}

export function create<K extends Kind>(kind: K, id: Id, fields: Fields<K>): Write<K> & { fields: Fields<K> } {
  return { kind, id, fields: tidy(fields) };
}

/** A change to undefined or blank clears the field. */
export function update<K extends Kind>(kind: K, record: Saved<K>, changes: Partial<Fields<K>>): Write<K> {
  return create(kind, record.id, { ...contentOf(record), ...changes });
}

/** Updates the record `id`. If `id` is undefined or matches no record, creates one with a new id. */
export function upsert<K extends Kind>(
  ranch: Ranch,
  kind: K,
  id: Id | undefined,
  fields: Fields<K>,
): Write<K> {
  const existing = ranch.get(kind, id);
  return existing ? update(kind, existing, fields) : create(kind, ranch.newId(), fields);
}

export function remove(kind: Kind, record: { id: Id }): Write {
  return { kind, id: record.id, fields: null };
}

/** The owner can correct anyone's record. A hand changes their own, until a correction hides it. */
export function mayEdit(ranch: Ranch, record: Stamp & { correctedBy?: Id }): boolean {
  return ranch.role === 'owner' || (record.createdBy === ranch.userId && !record.correctedBy);
}

const NEVER_IN_FUTURE = ['date', 'birthDate', 'arrivalDate', 'lastDoneDate'];

/** What holds for every record: its schema, who may write it, and no future dates. */
export function checkWrite(ranch: Ranch, { kind, id, fields }: Write): Problems {
  const existing = ranch.get(kind, id) as (Stamp & Record<string, unknown>) | undefined;
  if (!mayWrite(ranch.role, kind, fields ?? {})) return { form: 'Only the owner can record this.' };
  if (existing && !mayEdit(ranch, existing)) {
    return existing.createdBy === ranch.userId
      ? { form: 'The owner has corrected this, so only they can change it now.' }
      : { form: 'Only the owner, or whoever logged this, can change it.' };
  }
  if (!fields) return {};
  const problems = problemsOf(SCHEMAS[kind], fields);
  for (const name of NEVER_IN_FUTURE) {
    const day = (fields as Record<string, unknown>)[name];
    if (typeof day === 'string' && day > ranch.today && day !== existing?.[name]) {
      problems[name] ??= 'Pick today or an earlier day.';
    }
  }
  return problems;
}

export function refuse(problems: Problems): Refusal {
  return { ok: false, problems };
}

interface Proposal {
  label: string;
  writes: readonly (Write | false | undefined)[];
  /** The action's own findings, which take the place of a schema's plainer words. */
  problems?: Record<string, string | false | undefined>;
  questions?: readonly (Question | false | undefined)[];
}

/** How every action ends. Whatever passes here, the server's rules accept. */
export function propose(ranch: Ranch, proposal: Proposal): Outcome {
  const writes = proposal.writes.filter((write) => !!write);
  const problems: Problems = {};
  for (const write of writes) Object.assign(problems, checkWrite(ranch, write));
  for (const [name, message] of Object.entries(proposal.problems ?? {})) {
    if (message) problems[name] = message;
  }
  if (Object.keys(problems).length > 0) return refuse(problems);
  const questions = (proposal.questions ?? []).filter((question) => !!question);
  return { ok: true, label: proposal.label, writes, questions };
}

/** Deletes records that nothing else depends on. `what` names them: "Rain reading". */
export function deleteRecords(
  ranch: Ranch,
  input: { kind: Kind; ids: readonly Id[]; what: string },
): Outcome {
  const writes = input.ids.map((id) => remove(input.kind, { id }));
  return propose(ranch, { label: `${input.what} deleted`, writes });
}
