import dayjs from 'dayjs';
import { createStore } from 'zustand/vanilla';

import type { Devices } from '@/src/devices';
import { Link } from '@/src/offline/link';
import { LocalCopy } from '@/src/offline/localCopy';
import type { RanchServer } from '@/src/offline/server';
import { Shelf } from '@/src/offline/shelf';
import { SIZES, type Sizes } from '@/src/offline/sizes';
import { isSame } from '@/src/offline/versions';
import { dayOf } from '@/src/records/days';
import { KINDS, mayRead } from '@/src/records/kinds';
import type { RanchSettings } from '@/src/records/ranch';
import { Alarm, phoneClock, type Clock } from '@/src/scheduling/clock';
import { TimeSlicer } from '@/src/scheduling/timeSlicer';

import { createSaving } from './saving';
import { appNote, unsentOf } from './storedRanch';
import { SyncReport } from './syncReport';
import type { Identity, RanchStore } from './types';
import { Views } from './views';

export { SaveCancelled } from '@/src/offline/types';
export type * from './types';

/** Each view makes the open screens work everything out again, so a long pull gets few. */
const PULLING_VIEW_MS = 2_000;
const LIVE_VIEW_MS = 300;
/** Keeps the SDK's work on a batch from delaying the confirmation and the screen transition after a save. */
const SEND_DELAY_MS = 300;
/** The first screen renders in 5 ms slices, each of which would otherwise wait for a shard to be parsed. */
const LOAD_DELAY_MS = 250;
const STORAGE_RETRY_MS = 15_000;

export interface StoreSetup {
  identity: Identity;
  /** Shown until the ranch's own have been received. */
  initialSettings: RanchSettings;
  server: RanchServer;
  devices: Pick<Devices, 'storage' | 'spares' | 'network' | 'foreground' | 'randomBytes' | 'numberStyle'>;
  clock?: Clock;
  sizes?: Sizes;
}

/** Resolves once the herd list can be drawn. The rest is read after, and then sync starts. */
export async function openRanchStore(setup: StoreSetup): Promise<RanchStore> {
  const { identity, server, devices, clock = phoneClock, sizes = SIZES } = setup;
  const shelf = new Shelf(devices, identity);
  const views = new Views(identity, setup.initialSettings, dayOf(clock.now()), devices);
  const copy: LocalCopy = new LocalCopy(shelf, clock, sizes, ({ kind, document: { id } }) =>
    views.change(kind, id, copy.versions(kind, id)),
  );
  const kinds = KINDS.filter((kind) => mayRead(identity.role, kind));
  const link = new Link({ copy, server, kinds, clock, sizes, onChange: () => void hearLink() });
  const report = new SyncReport(shelf, copy, link);
  const slicer = new TimeSlicer(clock);
  let isRead = false;
  let isImpatient = false;
  let isClosed = false;

  await Promise.all([report.open(), copy.open()]);
  await copy.load('first', slicer);
  await views.prepare(slicer);

  let disputes = views.disputes();
  const ranch = createStore(() => views.current());
  const sync = createStore(() => report.status(disputes));
  let isResting = false;
  const rest = new Alarm(clock, () => {
    isResting = false;
    void hearLink();
  });
  const midnight = new Alarm(clock, moveToday);
  // Until this succeeds, received records are only in memory, and a restart with no signal would lack them.
  const storageRetry = new Alarm(clock, () => void copy.writeDown().then(publishStatus));

  function publishView(): void {
    const view = views.current();
    if (view === ranch.getState()) return;
    const now = views.disputes();
    if (!isSame(now, disputes)) disputes = now;
    ranch.setState(view, true);
  }

  function publishStatus(): void {
    const status = report.status(disputes);
    if (!isSame(status, sync.getState())) sync.setState(status, true);
    if (status.isStorageFailing && !isClosed) storageRetry.set(STORAGE_RETRY_MS);
  }

  async function hearLink(): Promise<void> {
    await views.prepare(slicer);
    if (isRead && !link.download) await views.prepareLoadedRanch(slicer);
    if (isClosed) return;
    const { isCaughtUp, download, connection } = link;
    const isCutOff = connection === 'offline' || connection === 'refused';
    const becomesLoaded = isRead && !ranch.getState().loaded && (!download || isCutOff || isImpatient);
    if (becomesLoaded) views.update({ loaded: true });
    const isDue = becomesLoaded || (isCaughtUp && !sync.getState().isCaughtUp) || (isRead && !isResting);
    if (isDue && views.current() !== ranch.getState()) {
      isResting = true;
      rest.clear();
      rest.set(isCaughtUp ? LIVE_VIEW_MS : PULLING_VIEW_MS);
      publishView();
    }
    report.noteLastSync();
    publishStatus();
  }

  function moveToday(): void {
    const now = clock.now();
    views.update({ today: dayOf(now) });
    publishView();
    midnight.clear();
    midnight.set(dayjs(now).add(1, 'day').startOf('day').valueOf() - now);
  }

  const whenRead = (async () => {
    await new Promise<void>((resolve) => clock.after(LOAD_DELAY_MS, resolve));
    await copy.load('later', slicer);
    if (isClosed) return;
    isRead = true;
    void copy.writeDown();
    link.start();
  })();

  const saving = createSaving({
    identity,
    copy,
    views,
    clock,
    whenRead,
    onChange() {
      publishView();
      publishStatus();
      clock.after(SEND_DELAY_MS, () => link.send());
    },
  });

  const subscriptions = [
    devices.network.subscribe(() => link.redial()),
    devices.foreground.subscribe(() => {
      moveToday();
      link.redial();
    }),
  ];
  moveToday();

  return {
    ...saving,
    ranch,
    sync,
    phoneNotes: {
      get: (name) => shelf.readNote(appNote(name)),
      set: async (name, value) => (isClosed ? undefined : shelf.writeNote(appNote(name), value)),
    },
    whenLoaded: () =>
      new Promise((resolve) => {
        if (ranch.getState().loaded) return resolve();
        const stop = ranch.subscribe(({ loaded }) => {
          if (!loaded) return;
          stop();
          resolve();
        });
      }),
    stopWaiting() {
      isImpatient = true;
      void hearLink();
    },
    syncNow: () => link.redial(),
    dismissUnreadable() {
      report.dismissUnreadable();
      publishStatus();
    },
    unsent: () => unsentOf(copy),
    close() {
      isClosed = true;
      link.close();
      rest.clear();
      midnight.clear();
      storageRetry.clear();
      for (const unsubscribe of subscriptions) unsubscribe();
      return saving.close();
    },
  };
}
