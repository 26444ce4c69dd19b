import type { Filed } from './server';

/** The documents that one action wrote. */
export interface Save {
  /** Rises from save to save, and is no less than any `createdAt` that this phone has given out. */
  id: number;
  label: string;
  savedAt: number;
  records: Filed[];
  /** The earlier versions of those records that had one. */
  replaced: Filed[];
}

export interface SaveOptions {
  /** From 0 to 1. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

export class SaveCancelled extends Error {
  constructor() {
    super('Cancelled. Nothing was saved.');
  }
}

export interface QueuedSave extends Pick<Save, 'id' | 'label' | 'savedAt'> {
  pending: number;
  rejected: readonly Filed[];
}

/** `refused` means that the server answers but won't let this user in, as when a sign-in has expired. */
export type Connection = 'connecting' | 'online' | 'offline' | 'refused';

export interface DownloadCount {
  received: number;
  /** Unknown until the server has counted. */
  total: number | undefined;
}

/** How sending and receiving tell of the server's replies. */
export interface Reports {
  onAnswer(): void;
  onOffline(): void;
  onError(error: unknown): void;
}
