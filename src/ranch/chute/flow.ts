import type { Id } from '@/src/records/ids';

import type { Question } from '../core';
import { readEid, scannedAnimal } from '../herd/identity';
import { openEntry, takesWeight, visitOfEntry, type Chute, type Entry } from './entry';
import { saveVisit } from './visit';

/** What arrives whether or not anyone is looking at the screen. */
export type Stroke = { type: 'key'; character: string } | { type: 'scan'; text: string };

/** Why the animal in the chute can't be left yet. */
export type Stop =
  | { why: 'problem'; message: string }
  | { why: 'questions'; questions: readonly Question[] }
  | { why: 'scan'; eid: string };

export interface Flow {
  /** The tag being keyed. */
  query: string;
  /** A scanned EID that nobody has. It goes to whichever animal is picked next. */
  newEid?: string;
  /** The last thing that a reader sent, when it was neither an EID nor a weight. */
  misread?: string;
  entry?: Entry;
  stop?: Stop;
  /** Strokes that came during a stop. They belong to the next animal, and wait for it. */
  held: readonly Stroke[];
  /** Entries on their way to the disk, oldest first. The keys move on without waiting for them. */
  outbox: readonly Entry[];
  /** Why the oldest of them could not be stored. */
  failure?: string;
}

export type FlowInput =
  | Stroke
  | { type: 'backspace' }
  | { type: 'pick'; animalId: Id; isNew?: boolean }
  | { type: 'edit'; changes: Partial<Entry> }
  | { type: 'toggle'; key: string }
  | { type: 'save'; confirmed?: boolean }
  /** Lets the animal go with nothing saved. */
  | { type: 'release' }
  /** Answers a stop by going back to the animal, giving it the scanned EID if told to. */
  | { type: 'stay'; takeEid?: boolean }
  | { type: 'reopen'; entry: Entry }
  /** The oldest entry of the outbox is stored, or given up. */
  | { type: 'settled' }
  | { type: 'failed'; message: string }
  | { type: 'retry' };

export const IDLE_FLOW: Flow = { query: '', held: [], outbox: [] };

/** A scale that types, as a reader does. */
const SCALE_READING = /^\d{1,4}([.,]\d{1,2})?$/;
/** Longer than any keyed tag, so it is an EID that lost or gained digits. */
const BROKEN_EID = /\d{9}/;

function withFigure(entry: Entry, text: string): Entry {
  if (entry.keying === 'weight') return { ...entry, weight: text };
  return { ...entry, daysBred: text, result: text ? 'bred' : entry.result };
}

function key(chute: Chute, flow: Flow, character: string): Flow {
  const { entry } = flow;
  // With no figure to key for this animal, a digit can only begin the next tag.
  if (!entry || (entry.keying === 'weight' && !takesWeight(chute, entry))) {
    return { ...flow, query: flow.query + character };
  }
  const typed = character === '.' ? chute.ranch.measures.style.decimal : character;
  return { ...flow, entry: withFigure(entry, entry[entry.keying] + typed) };
}

function scan(chute: Chute, flow: Flow, text: string): Flow {
  const { entry } = flow;
  const eid = readEid(text);
  if (!eid) {
    if (!entry) return BROKEN_EID.test(text) ? { ...flow, misread: text } : { ...flow, query: text };
    const isWeight = SCALE_READING.test(text) && takesWeight(chute, entry);
    return isWeight ? { ...flow, entry: { ...entry, weight: text } } : { ...flow, misread: text };
  }
  const animal = scannedAnimal(chute.ranch, eid);
  if (!entry) {
    if (!animal) return { ...flow, newEid: eid };
    return { ...flow, query: '', newEid: undefined, entry: openEntry(chute, { animalId: animal.id }) };
  }
  const isSameAnimal = eid === entry.externalId || animal?.ids.includes(entry.animalId);
  return isSameAnimal
    ? flow
    : { ...flow, stop: { why: 'scan', eid }, held: [...flow.held, { type: 'scan', text: eid }] };
}

function strike(chute: Chute, flow: Flow, stroke: Stroke): Flow {
  if (flow.stop || flow.failure) return { ...flow, held: [...flow.held, stroke] };
  const cleared = { ...flow, misread: undefined };
  return stroke.type === 'key' ? key(chute, cleared, stroke.character) : scan(chute, cleared, stroke.text);
}

function replay(chute: Chute, flow: Flow, strokes = flow.held, held: readonly Stroke[] = []): Flow {
  return strokes.reduce<Flow>((next, stroke) => strike(chute, next, stroke), { ...flow, held });
}

function moveOn(chute: Chute, flow: Flow): Flow {
  return replay(chute, { ...flow, entry: undefined, stop: undefined, newEid: undefined, misread: undefined });
}

function save(chute: Chute, flow: Flow, confirmed: boolean): Flow {
  const { entry } = flow;
  if (!entry || flow.failure) return flow;
  const outcome = saveVisit(chute.ranch, visitOfEntry(chute, entry));
  if (!outcome.ok)
    return { ...flow, stop: { why: 'problem', message: Object.values(outcome.problems).join(' ') } };
  const { questions, writes } = outcome;
  if (writes.length === 0) return moveOn(chute, flow);
  if (questions.length > 0 && !confirmed) return { ...flow, stop: { why: 'questions', questions } };
  return moveOn(chute, { ...flow, outbox: [...flow.outbox, entry] });
}

/** A scan that was not the next animal's is dropped, so what was keyed after it was for this one. */
function stay(chute: Chute, flow: Flow, takeEid: boolean): Flow {
  const { stop, entry, held } = flow;
  if (stop?.why !== 'scan' || !entry) return { ...flow, stop: undefined };
  const isThatScan = (stroke: Stroke): boolean => stroke.type === 'scan' && readEid(stroke.text) === stop.eid;
  const place = held.findIndex(isThatScan);
  const stayed = { ...flow, stop: undefined, entry: takeEid ? { ...entry, externalId: stop.eid } : entry };
  return replay(
    chute,
    stayed,
    held.slice(place).filter((stroke) => !isThatScan(stroke)),
    held.slice(0, place),
  );
}

function backspace(flow: Flow): Flow {
  const { entry, held, stop, failure } = flow;
  if ((stop || failure) && held.at(-1)?.type === 'key') return { ...flow, held: held.slice(0, -1) };
  if (failure || stop?.why === 'scan') return flow;
  if (!entry) return { ...flow, query: flow.query.slice(0, -1) };
  return { ...flow, stop: undefined, entry: withFigure(entry, entry[entry.keying].slice(0, -1)) };
}

/** Every input at the chute goes through here, in order, so none depends on what has been drawn yet. */
export function advance(chute: Chute, flow: Flow, input: FlowInput): Flow {
  const { entry } = flow;
  switch (input.type) {
    case 'key':
    case 'scan':
      return strike(chute, flow, input);
    case 'backspace':
      return backspace(flow);
    case 'pick': {
      if (entry) return flow;
      const { animalId, isNew } = input;
      const visitor = {
        animalId,
        isNew,
        tag: isNew ? flow.query.trim() : undefined,
        externalId: flow.newEid,
      };
      return { ...flow, query: '', newEid: undefined, misread: undefined, entry: openEntry(chute, visitor) };
    }
    case 'edit':
      return entry ? { ...flow, entry: { ...entry, ...input.changes } } : flow;
    case 'toggle': {
      if (!entry) return flow;
      const others = entry.skipped.filter((skipped) => skipped !== input.key);
      const skipped = others.length < entry.skipped.length ? others : [...others, input.key];
      return { ...flow, entry: { ...entry, skipped } };
    }
    case 'save':
      return save(chute, flow, input.confirmed === true && flow.stop?.why === 'questions');
    case 'release':
      return moveOn(chute, flow);
    case 'stay':
      return stay(chute, flow, input.takeEid === true);
    case 'reopen':
      return entry ? flow : { ...flow, entry: input.entry };
    case 'settled':
    case 'retry': {
      const outbox = input.type === 'settled' ? flow.outbox.slice(1) : flow.outbox;
      const next = { ...flow, outbox, failure: undefined };
      return flow.failure ? replay(chute, next) : next;
    }
    case 'failed':
      return { ...flow, failure: input.message };
  }
}
