import type { LocalCopy } from '@/src/offline/localCopy';
import { SETTINGS } from '@/src/offline/server';
import { SaveCancelled, type Save, type SaveOptions } from '@/src/offline/types';
import { counted } from '@/src/records/text';
import type { Clock } from '@/src/scheduling/clock';
import { createSerialQueue } from '@/src/scheduling/serialQueue';
import { TimeSlicer } from '@/src/scheduling/timeSlicer';

import { Stamper, type AnyWrite } from './stamping';
import { discardWrites, undoWrites } from './takeBack';
import type { Identity, RanchStore } from './types';
import type { Views } from './views';

const NOT_SAVED = 'Not saved: this phone could not store it. Free up some space, then try again.';

interface SavingSetup {
  identity: Identity;
  copy: LocalCopy;
  views: Views;
  clock: Clock;
  /** Resolves once everything stored has been read. */
  whenRead: Promise<void>;
  onChange(): void;
}

type Saving = Pick<RanchStore, 'commit' | 'undo' | 'changeSettings' | 'retry' | 'discard' | 'close'>;

/** Every change that the user makes. They run one at a time, so each is stamped against the last. */
export function createSaving({ identity, copy, views, clock, whenRead, onChange }: SavingSetup): Saving {
  const enqueue = createSerialQueue();
  let isClosed = false;

  function enqueueChange<Result>(task: (slicer: TimeSlicer) => Promise<Result>): Promise<Result> {
    if (isClosed) return Promise.reject(new Error('Not saved: you are signed out.'));
    return enqueue(async () => {
      const slicer = new TimeSlicer(clock);
      const result = await task(slicer);
      await views.prepare(slicer);
      onChange();
      return result;
    });
  }

  async function save(
    label: string,
    writes: readonly AnyWrite[],
    slicer: TimeSlicer,
    options: SaveOptions = {},
  ): Promise<Save> {
    const stamper = new Stamper(identity, label, clock.now(), copy.lastSaveId);
    await slicer.forEach(writes, (write) => stamper.add(write, copy.versions(write.kind, write.id)));
    if (stamper.save.records.length === 0) return stamper.save;
    await copy.save(stamper.save, options).catch((cause: unknown) => {
      throw cause instanceof SaveCancelled ? cause : new Error(NOT_SAVED, { cause });
    });
    return stamper.save;
  }

  return {
    commit: ({ label, writes }, options) =>
      enqueueChange(async (slicer) => {
        const receipt = await save(label, writes, slicer, options);
        await options?.onStored?.(receipt);
        return receipt;
      }),

    async undo(receipt) {
      const undone = await enqueueChange(async (slicer) =>
        save(`Undone: ${receipt.label}`, await undoWrites(receipt, copy, slicer), slicer),
      );
      const left = receipt.records.length - undone.records.length;
      if (left === 0) return;
      throw new Error(
        undone.records.length === 0
          ? 'Not undone: it has been changed since.'
          : `Undone, except for ${counted(left, 'record')} changed since.`,
      );
    },

    async changeSettings({ name, units, currency }) {
      const write = { kind: SETTINGS, id: SETTINGS, fields: { name, units, currency } };
      await enqueueChange((slicer) => save('Ranch settings', [write], slicer));
    },

    async retry(saveId) {
      await whenRead;
      await enqueueChange(() => copy.decide('retry', copy.queue.find(saveId)?.rejected ?? []));
    },

    async discard(saveId) {
      await whenRead;
      await enqueueChange(async (slicer) => {
        const found = copy.queue.find(saveId);
        if (!found) return;
        // In this order, a kill between the two leaves the rejected records listed, to discard again.
        await save(
          `Discarded: ${found.save.label}`,
          await discardWrites(found, copy, views.current(), slicer),
          slicer,
        );
        await copy.decide('discard', found.rejected);
      });
    },

    close() {
      isClosed = true;
      return enqueue(() => copy.rest());
    },
  };
}
