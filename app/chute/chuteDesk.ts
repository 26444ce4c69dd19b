import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Haptics } from '@/src/devices';
import { visitOfEntry, type Chute, type Entry } from '@/src/ranch/chute/entry';
import { advance, IDLE_FLOW, type Flow, type FlowInput } from '@/src/ranch/chute/flow';
import { workedAt } from '@/src/ranch/chute/roster';
import { saveVisit } from '@/src/ranch/chute/visit';
import { WORKING_GONE, workingOf } from '@/src/ranch/chute/workings';
import type { Ranch } from '@/src/ranch/core';
import { dayOf } from '@/src/records/days';
import type { Id } from '@/src/records/ids';
import type { RanchStore, Receipt } from '@/src/store/types';

interface Stored {
  entry: Entry;
  receipt: Receipt;
}

export interface DeskState {
  flow: Flow;
  /** What Undo can take back, oldest first. */
  stored: readonly Stored[];
  /** What has just appeared under the finger, and so must not take the second half of a double tap. */
  shielded?: 'button' | 'chips';
}

export type Send = (input: FlowInput) => void;

export interface ChuteDesk {
  state: StoreApi<DeskState>;
  send: Send;
  /**
   * Tracks the candidate under a finger. A row acts on release and a key on touch, so a digit that
   * arrives before the release picks that animal first and starts its weight.
   */
  setTouchedAnimal(animalId: Id | undefined): void;
  /** Takes back the last animal, and puts it in the chute again as it was entered. */
  undo(): Promise<void>;
  /** Lets Undo reach the last animal from before the app was closed. */
  recall(): Promise<void>;
}

const SHIELD_MS = 450;
const LAST_STORED_NOTE = 'lastAtChute';

function shieldAfter(input: FlowInput, before: Flow, after: Flow): DeskState['shielded'] {
  if (input.type === 'key' || input.type === 'scan') return undefined;
  if (before.entry?.animalId === after.entry?.animalId && before.stop === after.stop) return undefined;
  return input.type === 'pick' || (before.stop && input.type !== 'stay') ? 'chips' : 'button';
}

function needsALook(before: Flow, after: Flow): boolean {
  return (['stop', 'failure', 'misread', 'newEid'] as const).some(
    (name) => after[name] && after[name] !== before[name],
  );
}

function hasOpenedRepeat({ ranch, working }: Chute, before: Flow, after: Flow): boolean {
  if (after.entry?.animalId === before.entry?.animalId) return false;
  const animal = ranch.animal(after.entry?.animalId);
  return !!animal && workedAt(ranch, working, animal) !== undefined;
}

/** A kill between a save and the write of its Undo state leaves the previous animal's `receipt` in storage. */
function isLastSaveOfToday(ranch: Ranch, workingId: Id, receipt: Receipt): boolean {
  const records = [
    ...ranch.where('events', 'workingId', workingId),
    ...ranch.where('weights', 'workingId', workingId),
  ];
  const hasLaterRecord = records.some(
    ({ createdBy, createdAt }) => createdBy === ranch.userId && createdAt > receipt.id,
  );
  return dayOf(receipt.savedAt) === ranch.today && !hasLaterRecord;
}

/** Holds the chute's input outside React, so that each key acts on the last one and not on the last frame. */
export function createChuteDesk(store: RanchStore, haptics: Haptics, workingId: Id): ChuteDesk {
  const state = createStore<DeskState>(() => ({ flow: IDLE_FLOW, stored: [] }));
  let isWriting = false;
  let touchedAnimalId: Id | undefined;
  let shieldTimer: ReturnType<typeof setTimeout> | undefined;

  function currentChute(): Chute | undefined {
    const ranch = store.ranch.getState();
    const working = workingOf(ranch, workingId);
    return working && { ranch, working };
  }

  function setTouchedAnimal(animalId: Id | undefined): void {
    touchedAnimalId = animalId;
  }

  function send(input: FlowInput): void {
    const animalId = touchedAnimalId;
    // Any user input can unmount the touched row, which then reports no release.
    if (input.type !== 'settled') setTouchedAnimal(undefined);
    if (animalId && input.type === 'key') send({ type: 'pick', animalId });

    const chute = currentChute();
    if (!chute) return;
    const { flow: before, shielded: wasShielded } = state.getState();
    const flow = advance(chute, before, input);
    const shielded = input.type === 'settled' ? wasShielded : shieldAfter(input, before, flow);
    state.setState({ flow, shielded });
    if (shielded !== wasShielded) {
      clearTimeout(shieldTimer);
      if (shielded) shieldTimer = setTimeout(() => state.setState({ shielded: undefined }), SHIELD_MS);
    }
    if (needsALook(before, flow) || hasOpenedRepeat(chute, before, flow)) haptics.warn();
    void writeNext();
  }

  /** Await this before changing `stored`, so that an Undo on screen survives a kill. */
  function writeUndoState(last: Stored | undefined): Promise<void> {
    // The records are already committed, so a failure here must not be reported as a failed save.
    return store.phoneNotes.set(LAST_STORED_NOTE, { [workingId]: last }).catch(() => undefined);
  }

  // Planned again here, after the saves before it, so that two quick passes can't both give a dose.
  async function write(entry: Entry): Promise<Receipt | undefined> {
    const chute = currentChute();
    if (!chute) throw new Error(WORKING_GONE);
    const plan = saveVisit(chute.ranch, visitOfEntry(chute, entry));
    if (!plan.ok) throw new Error(Object.values(plan.problems).join(' '));
    if (plan.writes.length === 0) return undefined;
    return store.commit(plan, { onStored: (receipt) => writeUndoState({ entry, receipt }) });
  }

  async function writeNext(): Promise<void> {
    const { outbox, failure } = state.getState().flow;
    const [entry] = outbox;
    if (isWriting || !entry || failure) return;
    isWriting = true;
    const receipt = await write(entry).catch((error: Error) => error);
    isWriting = false;
    if (receipt instanceof Error) return send({ type: 'failed', message: receipt.message });
    if (receipt) state.setState(({ stored }) => ({ stored: [...stored, { entry, receipt }] }));
    haptics.tick();
    send({ type: 'settled' });
  }

  async function undo(): Promise<void> {
    const { flow, stored, shielded } = state.getState();
    const last = stored.at(-1);
    if (!last || isWriting || shielded || flow.entry || flow.outbox.length > 0) return;
    isWriting = true;
    const failure = await store.undo(last.receipt).catch((error: Error) => error);
    if (!failure) await writeUndoState(stored.at(-2));
    isWriting = false;
    if (!failure) {
      state.setState({ stored: stored.slice(0, -1) });
      send({ type: 'reopen', entry: last.entry });
    }
    void writeNext();
    if (failure) throw failure;
  }

  async function recall(): Promise<void> {
    const last = (await store.phoneNotes.get<Record<Id, Stored | undefined>>(LAST_STORED_NOTE))?.[workingId];
    if (!last || state.getState().stored.length > 0) return;
    if (isLastSaveOfToday(store.ranch.getState(), workingId, last.receipt))
      state.setState({ stored: [last] });
  }

  return { state, send, setTouchedAnimal, undo, recall };
}
