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
  writeBatch,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type FirestoreError,
  type Query,
  type Transaction,
} from 'firebase/firestore';

import { Denied, MEMBERS, SETTINGS, type Filed, type Position, type RanchServer } from '@/src/offline/server';
import { PATHS } from '@/src/records/accounts';
import { documentName, type StoredDocument } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';
import type { Member, RanchDocument } from '@/src/records/ranch';

/** The SDK digests a page in one turn, so a larger one would freeze a slow phone. */
const PAGE_SIZE = 250;
const WITH_METADATA = { includeMetadataChanges: true };

function translate(error: FirestoreError): Error {
  return ['permission-denied', 'invalid-argument'].includes(error.code) ? new Denied(error.message) : error;
}

function rethrow(error: FirestoreError): never {
  throw translate(error);
}

function syncedAtOf(snapshot: DocumentSnapshot): number {
  const { seconds, nanoseconds } = snapshot.get('syncedAt') as Timestamp;
  return seconds * 1e6 + Math.floor(nanoseconds / 1e3);
}

function documentOf(kind: string, snapshot: DocumentSnapshot): StoredDocument {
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

/** Restarts the SDK's streams at once, skipping their retry backoff. */
export async function reconnectFirestore(firestore: Firestore): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}

export function firestoreRanchServer(
  firestore: Firestore,
  { ranchId, userId }: { ranchId: Id; userId: Id },
): RanchServer {
  const ranch = doc(firestore, PATHS.ranch(ranchId));
  const locate = (kind: string, name: string): DocumentReference =>
    kind === SETTINGS ? ranch : doc(ranch, kind, name);

  function pageAfter(kind: string, after: Position | undefined): Query {
    const page = query(collection(ranch, kind), orderBy('syncedAt'), orderBy(documentId()), limit(PAGE_SIZE));
    if (!after) return page;
    const time = new Timestamp(Math.floor(after.time / 1e6), (after.time % 1e6) * 1e3);
    return query(page, after.name ? startAfter(time, after.name) : startAt(time));
  }

  async function write(records: readonly Filed[]): Promise<void> {
    const batch = writeBatch(firestore);
    for (const { kind, document: stored } of records) {
      const { name, units, currency, updatedAt } = stored;
      if (kind === SETTINGS) batch.update(ranch, { name, units, currency, updatedAt });
      else batch.set(locate(kind, documentName(stored)), { ...stored, syncedAt: serverTimestamp() });
    }
    await batch.commit();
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
    write: (records) => write(records).catch(rethrow),

    async read(kind, name) {
      const snapshot = await serverCopy(locate(kind, name));
      return snapshot.exists() ? documentOf(kind, snapshot) : undefined;
    },

    count: (kind) =>
      getCountFromServer(collection(ranch, kind)).then((answer) => answer.data().count, rethrow),

    async time() {
      const clock = locate('clocks', userId);
      await setDoc(clock, { syncedAt: serverTimestamp() }).catch(rethrow);
      return syncedAtOf(await serverCopy(clock));
    },

    watch(kind, after, { onPage, onOffline, onError }) {
      const fail = (error: FirestoreError): void => onError(translate(error));
      if (kind === SETTINGS) {
        const hear = (snapshot: DocumentSnapshot): void => {
          const { fromCache, hasPendingWrites } = snapshot.metadata;
          if (fromCache || hasPendingWrites || !snapshot.exists()) return;
          onPage({ documents: [documentOf(kind, snapshot)], isFull: false });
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
              : onPage({ documents: docs.map((each) => documentOf(kind, each)), isFull: false }),
          fail,
        );
      }
      const changed = new Set<string>();
      return onSnapshot(
        pageAfter(kind, after),
        WITH_METADATA,
        (snapshot) => {
          for (const change of snapshot.docChanges(WITH_METADATA)) changed.add(change.doc.id);
          // An unacknowledged write has no place in the server's order yet, and would misplace the cursor.
          if (snapshot.metadata.fromCache || snapshot.metadata.hasPendingWrites) return;
          const { docs } = snapshot;
          const last = docs[docs.length - 1];
          const documents = docs.filter(({ id }) => changed.has(id)).map((each) => documentOf(kind, each));
          changed.clear();
          onPage({
            documents,
            last: last && { time: syncedAtOf(last), name: last.id },
            isFull: docs.length === PAGE_SIZE,
          });
        },
        fail,
      );
    },

    redial: () => reconnectFirestore(firestore),
  };
}
