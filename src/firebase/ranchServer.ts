import {
  collection,
  disableNetwork,
  doc,
  documentId,
  enableNetwork,
  getCountFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  setDoc,
  startAfter,
  startAt,
  Timestamp,
  waitForPendingWrites,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type FirestoreError,
  type Query,
  type QuerySnapshot,
  type Transaction,
  type Unsubscribe,
} from 'firebase/firestore';

import {
  Denied,
  MEMBERS,
  SETTINGS,
  type Page,
  type PageListener,
  type Position,
  type RanchServer,
} from '@/src/offline/server';
import { PATHS } from '@/src/records/accounts';
import type { StoredDocument } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';
import type { Member, RanchDocument } from '@/src/records/ranch';
import { createSerialQueue } from '@/src/scheduling/serialQueue';

import { BatchWriter } from './batchWriter';
import { fetchPage, PAGE_SIZE, splitMicroseconds } from './liteRequests';

/** The SDK processes a listener's documents in one task, so a longer backlog is read with `fetchPage`. */
const LISTENER_LIMIT = 50;
const WITH_METADATA = { includeMetadataChanges: true };

/** What the snapshots of the full SDK and of Firestore Lite have in common. */
type Snapshot = Pick<DocumentSnapshot, 'id' | 'data'> & { get(field: string): unknown };

function translate(error: FirestoreError): Error {
  return ['permission-denied', 'invalid-argument'].includes(error.code) ? new Denied(error.message) : error;
}

function rethrow(error: FirestoreError): never {
  throw translate(error);
}

function getSyncTime(snapshot: Snapshot): number {
  const { seconds, nanoseconds } = snapshot.get('syncedAt') as Timestamp;
  return seconds * 1e6 + Math.floor(nanoseconds / 1e3);
}

function readDocument(kind: string, snapshot: Snapshot): StoredDocument {
  if (kind === SETTINGS) {
    const { name, units, currency, ownerId, updatedAt } = snapshot.data() as RanchDocument;
    return {
      name,
      units,
      currency,
      id: SETTINGS,
      createdBy: ownerId,
      createdAt: 0,
      updatedAt,
      deleted: false,
    };
  }
  if (kind === MEMBERS) {
    const { id } = snapshot;
    return { ...(snapshot.data() as Member), id, createdBy: id, createdAt: 0, updatedAt: 0, deleted: false };
  }
  const { syncedAt, ...stored } = snapshot.data() as StoredDocument;
  return stored;
}

function getLastPosition(snapshots: readonly Snapshot[]): Position | undefined {
  const last = snapshots.at(-1);
  return last && { time: getSyncTime(last), name: last.id };
}

/** Restarts the SDK's streams at once, skipping their retry backoff. */
export async function reconnectFirestore(firestore: Firestore): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}

export function createFirestoreRanchServer(
  firestore: Firestore,
  { ranchId, userId }: { ranchId: Id; userId: Id },
): RanchServer {
  const ranch = doc(firestore, PATHS.ranch(ranchId));
  const locate = (kind: string, name: string): DocumentReference =>
    kind === SETTINGS ? ranch : doc(ranch, kind, name);

  // The SDK works in microtasks, so requests that start together would form one long task.
  const enqueue = createSerialQueue();
  const waitForOwnTask = (): Promise<void> => enqueue(() => new Promise((resolve) => setTimeout(resolve)));
  const writer = new BatchWriter(ranch, waitForOwnTask);

  function pageAfter(kind: string, after: Position | undefined): Query {
    const page = query(
      collection(ranch, kind),
      orderBy('syncedAt'),
      orderBy(documentId()),
      limit(LISTENER_LIMIT),
    );
    if (!after) return page;
    const time = new Timestamp(...splitMicroseconds(after.time));
    return query(page, after.name ? startAfter(time, after.name) : startAt(time));
  }

  function listenToPage(
    kind: string,
    after: Position | undefined,
    { onPage, onError }: PageListener,
  ): Unsubscribe {
    const changedIds = new Set<string>();
    const handleSnapshot = (snapshot: QuerySnapshot): void => {
      for (const change of snapshot.docChanges(WITH_METADATA)) changedIds.add(change.doc.id);
      // An unacknowledged write has no position in the server's order yet, and would misplace the cursor.
      if (snapshot.metadata.fromCache || snapshot.metadata.hasPendingWrites) return;
      const { docs } = snapshot;
      const documents = docs.filter(({ id }) => changedIds.has(id)).map((each) => readDocument(kind, each));
      changedIds.clear();
      onPage({ documents, last: getLastPosition(docs), isFull: docs.length === LISTENER_LIMIT });
    };
    return onSnapshot(pageAfter(kind, after), WITH_METADATA, handleSnapshot, (error) =>
      onError(translate(error)),
    );
  }

  async function fetchBacklog(kind: string, after: Position | undefined): Promise<Page> {
    // A listener that starts while the full SDK has pending writes would sort them all, and fill up at once.
    await waitForPendingWrites(firestore);
    await waitForOwnTask();
    const snapshots = await fetchPage(firestore.app, collection(ranch, kind).path, after);
    const documents = snapshots.map((snapshot) => readDocument(kind, snapshot));
    const last = getLastPosition(snapshots);
    const isFull = documents.length === PAGE_SIZE;
    if (isFull || documents.length < LISTENER_LIMIT || !writer.liteCommit) return { documents, last, isFull };
    // This phone's commit in flight is likely to fill a listener too, so it is fetched as the next page.
    await writer.liteCommit;
    return { documents, last, isFull: true };
  }

  function watchRecords(kind: string, after: Position | undefined, listener: PageListener): Unsubscribe {
    let isStopped = false;
    let unsubscribe: Unsubscribe | undefined;
    const start = async (): Promise<void> => {
      // A position has a name only after a full page, when more documents are likely to follow.
      const page = !after || after.name ? await fetchBacklog(kind, after) : undefined;
      await waitForOwnTask();
      if (isStopped) return;
      if (!page?.isFull) unsubscribe = listenToPage(kind, page?.last ?? after, listener);
      if (page) listener.onPage(page);
    };
    start().catch((error: FirestoreError) => isStopped || listener.onError(translate(error)));
    return () => {
      isStopped = true;
      unsubscribe?.();
    };
  }

  /** Only a transaction reads without this phone's unacknowledged writes laid over. It is then called off. */
  function serverCopy(reference: DocumentReference): Promise<DocumentSnapshot> {
    return new Promise<DocumentSnapshot>((resolve, reject) => {
      const read = async (transaction: Transaction): Promise<never> => {
        resolve(await transaction.get(reference));
        throw new Error('There is nothing to commit.');
      };
      runTransaction(firestore, read, { maxAttempts: 1 }).catch(reject);
    }).catch(rethrow);
  }

  return {
    write: (records) => writer.write(records).catch(rethrow),

    async read(kind, name) {
      const snapshot = await serverCopy(locate(kind, name));
      return snapshot.exists() ? readDocument(kind, snapshot) : undefined;
    },

    count: (kind) =>
      getCountFromServer(collection(ranch, kind)).then((answer) => answer.data().count, rethrow),

    async time() {
      const clock = locate('clocks', userId);
      await setDoc(clock, { syncedAt: serverTimestamp() }).catch(rethrow);
      return getSyncTime(await serverCopy(clock));
    },

    watch(kind, after, listener) {
      const { onPage, onOffline, onError } = listener;
      const fail = (error: FirestoreError): void => onError(translate(error));
      if (kind === SETTINGS) {
        const hear = (snapshot: DocumentSnapshot): void => {
          const { fromCache, hasPendingWrites } = snapshot.metadata;
          if (fromCache || hasPendingWrites || !snapshot.exists()) return;
          onPage({ documents: [readDocument(kind, snapshot)], isFull: false });
        };
        return onSnapshot(ranch, WITH_METADATA, hear, fail);
      }
      if (kind === MEMBERS) {
        // No phone writes these, so an answer from the cache can only mean that the server is out of reach.
        return onSnapshot(
          collection(firestore, PATHS.members(ranchId)),
          WITH_METADATA,
          ({ docs, metadata }) =>
            metadata.fromCache
              ? onOffline()
              : onPage({ documents: docs.map((each) => readDocument(kind, each)), isFull: false }),
          fail,
        );
      }
      return watchRecords(kind, after, listener);
    },

    redial() {
      writer.abortLiteCommit();
      return reconnectFirestore(firestore);
    },
  };
}
