import type { StoredDocument } from '@/src/records/documents';

/** The ranch's settings and its crew travel as records do, under these two names. */
export const SETTINGS = 'settings';
export const MEMBERS = 'members';

/** `kind` is any text, since a newer version of the app may have stored kinds that this one lacks. */
export interface Filed {
  kind: string;
  document: StoredDocument;
}

/** A place in the order in which the server took documents. Without a name, it is just before `time`. */
export interface Position {
  /** Microseconds by the server's clock. */
  time: number;
  name?: string;
}

export interface Page {
  /** What is new since this watch's last page. */
  documents: StoredDocument[];
  /** Of the last document that the watch covers. */
  last?: Position;
  /** A watch covers only so many documents. Once it is full, the next starts after `last`. */
  isFull: boolean;
}

export interface PageListener {
  onPage(page: Page): void;
  onOffline(): void;
  onError(error: unknown): void;
}

/** The server answered, and said no. Any other error means that it gave no answer. */
export class Denied extends Error {}

/** One ranch on the server, as one member sees it. */
export interface RanchServer {
  /** All or none. With no signal it stays unsettled, and goes through by itself later. */
  write(records: readonly Filed[]): Promise<void>;
  read(kind: string, name: string): Promise<StoredDocument | undefined>;
  count(kind: string): Promise<number>;
  /** A moment that has passed on the server, in microseconds. */
  time(): Promise<number>;
  /** Pages are the server's own answers, never a cache's. An error ends the watch. */
  watch(kind: string, after: Position | undefined, listener: PageListener): () => void;
  /** Drops the connection and dials again at once. Unsettled writes carry over. */
  redial(): Promise<void>;
}
