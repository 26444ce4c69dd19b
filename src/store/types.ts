import type { StoreApi } from 'zustand/vanilla';

import type { Filed } from '@/src/offline/server';
import type { Connection, DownloadCount, QueuedSave, Save, SaveOptions } from '@/src/offline/types';
import type { Plan, Ranch } from '@/src/ranch/core';
import type { Dispute } from '@/src/ranch/disputes/disputes';
import type { Id } from '@/src/records/ids';
import type { RanchSettings, Role } from '@/src/records/ranch';

export interface Identity {
  ranchId: Id;
  userId: Id;
  role: Role;
}

export interface SyncStatus {
  connection: Connection;
  /** Whether this phone has everything that the server has. */
  isCaughtUp: boolean;
  /** Records waiting to be sent. */
  pending: number;
  /** Records that the server refused. */
  rejected: number;
  /** The saves that those records belong to, oldest first. */
  saves: readonly QueuedSave[];
  /** When this phone last had everything, by its own clock. */
  lastSyncedAt: number | undefined;
  /** Set until this phone has received the whole ranch once. */
  download: DownloadCount | undefined;
  /** Stored values that could not be read and were set aside, until the user has seen the notice. */
  unreadable: { synced: number; unsent: number };
  /** What arrives can't be written down, most likely for lack of room. */
  isStorageFailing: boolean;
  disputes: readonly Dispute[];
}

/** What Undo needs to take a save back. */
export type Receipt = Save;

export interface CommitOptions extends SaveOptions {
  /** Awaited once the records are on disk, before the commit publishes them. It must not reject. */
  onStored?(receipt: Receipt): Promise<void>;
}

export interface UnsentSave {
  label: string;
  savedAt: number;
  records: Filed[];
}

/** Small JSON values kept only on this phone, for this user and ranch. */
export interface PhoneNotes {
  get<Value>(name: string): Promise<Value | undefined>;
  /** Undefined removes the note. */
  set(name: string, value: unknown): Promise<void>;
}

/** Calls that write reject with an error whose message can be shown as it is. */
export interface RanchStore {
  ranch: StoreApi<Ranch>;
  sync: StoreApi<SyncStatus>;
  phoneNotes: PhoneNotes;
  whenLoaded(): Promise<void>;
  /** Counts the ranch as loaded though its first download is still under way. */
  stopWaiting(): void;
  /** All or nothing, and on disk before it resolves. */
  commit(plan: Pick<Plan, 'label' | 'writes'>, options?: CommitOptions): Promise<Receipt>;
  /** Leaves alone whatever has changed since, and then rejects to say so. */
  undo(receipt: Receipt): Promise<void>;
  changeSettings(settings: RanchSettings): Promise<void>;
  /** Sends a save's rejected records again. */
  retry(saveId: number): Promise<void>;
  /** Gives up a save's rejected records, and takes back what depended on them. */
  discard(saveId: number): Promise<void>;
  syncNow(): void;
  dismissUnreadable(): void;
  unsent(): UnsentSave[];
  close(): Promise<void>;
}
