import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Devices, MediaStore } from '@/src/devices';
import { update } from '@/src/ranch/core';
import { photoFileName, type Photo } from '@/src/ranch/herd/photos';
import type { Id } from '@/src/records/ids';

import type { RanchStore } from './types';

/** What this phone knows of a photo whose file it holds. */
interface Held {
  failures: number;
  storageKey?: string;
}

export type UploadState = 'uploaded' | 'pending' | 'failed' | 'phoneOnly';

type Store = Pick<RanchStore, 'ranch' | 'sync' | 'phoneNotes' | 'whenLoaded' | 'commit' | 'syncNow'>;

export const PHOTOS_NOTE = 'photos';
const MOST_FAILURES = 3;
const RETRY_MS = 1_500;

/** Keeps photos' files, uploads them when there is somewhere to, and clears away those of deleted photos. */
export class PhotoQueue {
  readonly held: StoreApi<Readonly<Record<Id, Held>>> = createStore(() => ({}));
  private readonly opened: Promise<Id[]>;
  private isRunning = false;
  private isBusy = false;
  private isWanted = false;
  private isSwept = false;

  constructor(
    private readonly store: Store,
    private readonly devices: Pick<Devices, 'photoFiles' | 'mediaStore'>,
  ) {
    this.opened = this.open();
  }

  /** Returns the way to stop. */
  start(): () => void {
    this.isRunning = true;
    const stopSync = this.store.sync.subscribe((now, before) => {
      if (now.connection !== before.connection || now.isCaughtUp !== before.isCaughtUp) void this.work();
    });
    let photos: readonly Photo[] | undefined;
    const stopRanch = this.store.ranch.subscribe((ranch) => {
      if (photos === ranch.all('photos')) return;
      photos = ranch.all('photos');
      void this.work();
    });
    void this.work();
    return () => {
      this.isRunning = false;
      stopSync();
      stopRanch();
    };
  }

  /** Call it before saving the photo's record, so that no record is ever without its file. */
  async keep(id: Id, pickedUri: string): Promise<void> {
    await this.note(id, { failures: 0 });
    await this.devices.photoFiles.keep(photoFileName(id), pickedUri);
  }

  async retry(ids: readonly Id[]): Promise<void> {
    for (const id of ids) await this.note(id, { failures: 0 });
    await this.work();
  }

  stateOf(photo: Photo, held = this.held.getState()): UploadState {
    if (photo.storageKey) return 'uploaded';
    if (!this.devices.mediaStore) return 'phoneOnly';
    return (held[photo.id]?.failures ?? 0) < MOST_FAILURES ? 'pending' : 'failed';
  }

  private isOnline(): boolean {
    return this.isRunning && this.store.sync.getState().connection === 'online';
  }

  private waitWhileConnecting(): Promise<void> {
    const { sync } = this.store;
    return new Promise((resolve) => {
      if (sync.getState().connection !== 'connecting') return resolve();
      const unsubscribe = sync.subscribe(({ connection }) => {
        if (connection === 'connecting') return;
        unsubscribe();
        resolve();
      });
    });
  }

  /** Resolves to the files whose photos were deleted before this start, and so are past any Undo. */
  private async open(): Promise<Id[]> {
    const held = await this.store.phoneNotes.get<Record<Id, Held>>(PHOTOS_NOTE).catch(() => undefined);
    this.held.setState(held ?? {});
    await this.store.whenLoaded();
    return Object.keys(held ?? {}).filter((id) => !this.store.ranch.getState().get('photos', id));
  }

  private async note(id: Id, entry: Held | undefined): Promise<void> {
    await this.opened;
    const { [id]: _, ...others } = this.held.getState();
    this.held.setState(entry ? { ...others, [id]: entry } : others, true);
    await this.store.phoneNotes.set(PHOTOS_NOTE, this.held.getState());
  }

  private async work(): Promise<void> {
    this.isWanted = true;
    if (this.isBusy) return;
    this.isBusy = true;
    try {
      const orphans = await this.opened;
      while (this.isWanted && this.isOnline()) {
        this.isWanted = false;
        if (this.devices.mediaStore) await this.uploadAll(this.devices.mediaStore);
        await this.sweep(orphans);
      }
    } catch {
      // The phone is full, or the ranch was closed. What is left stays pending until the next change.
    } finally {
      this.isBusy = false;
    }
  }

  private async uploadAll(mediaStore: MediaStore): Promise<void> {
    const { all, userId } = this.store.ranch.getState();
    for (const photo of all('photos')) {
      if (photo.createdBy !== userId || this.stateOf(photo) !== 'pending' || !this.isOnline()) continue;
      const storageKey = this.held.getState()[photo.id]?.storageKey ?? (await this.put(mediaStore, photo.id));
      const current = this.store.ranch.getState().get('photos', photo.id);
      if (!storageKey || !current || !this.isRunning) continue;
      await this.store.commit({
        label: 'Photo uploaded',
        writes: [update('photos', current, { storageKey })],
      });
    }
  }

  private async put(mediaStore: MediaStore, id: Id): Promise<string | undefined> {
    const uri = await this.devices.photoFiles.uri(photoFileName(id));
    if (!uri) return undefined;
    const storageKey = await mediaStore.put(uri).catch(() => undefined);
    if (!this.isRunning) return undefined;
    if (storageKey) {
      await this.note(id, { failures: 0, storageKey });
      return storageKey;
    }
    // Losing signal is no failure, so one is counted only if a reconnect succeeds.
    this.store.syncNow();
    await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    await this.waitWhileConnecting();
    if (this.isOnline()) await this.note(id, { failures: (this.held.getState()[id]?.failures ?? 0) + 1 });
    this.isWanted = true;
    return undefined;
  }

  /** Only a phone that has the whole ranch can tell a deleted photo from one that is still to arrive. */
  private async sweep(orphans: readonly Id[]): Promise<void> {
    if (this.isSwept || !this.store.sync.getState().isCaughtUp) return;
    for (const id of orphans) {
      const entry = this.held.getState()[id];
      if (!entry || this.store.ranch.getState().get('photos', id)) continue;
      if (entry.storageKey) await this.devices.mediaStore?.remove(entry.storageKey);
      await this.devices.photoFiles.remove(photoFileName(id));
      await this.note(id, undefined);
    }
    this.isSwept = true;
  }
}
