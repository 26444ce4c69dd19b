// Firestore Lite has no local cache, whose upkeep is most of what the full SDK spends on each document.

import type { FirebaseApp } from 'firebase/app';
import {
  collection,
  doc,
  documentId,
  getDocs,
  getFirestore,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  Timestamp,
  writeBatch,
  type QueryDocumentSnapshot,
} from 'firebase/firestore/lite';

import type { Position } from '@/src/offline/server';
import { SIZES } from '@/src/offline/sizes';

/**
 * A page is decoded and indexed in one task. It holds one document more than the largest commit, so that
 * reading a commit back needs no second request to find the end.
 */
export const PAGE_SIZE = SIZES.batchRecords * SIZES.batchesInFlight + 1;
/** Neither Firestore Lite nor Android's `fetch` has a timeout of its own. */
const TIMEOUT_MS = 120_000;

export function splitMicroseconds(microseconds: number): [seconds: number, nanoseconds: number] {
  return [Math.floor(microseconds / 1e6), (microseconds % 1e6) * 1e3];
}

/** Rejects after `TIMEOUT_MS`, or when `signal` aborts. Lite cannot cancel `request`, which may still succeed. */
function waitForResponse<Result>(request: Promise<Result>, signal?: AbortSignal): Promise<Result> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<Result>((resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`The request timed out after ${TIMEOUT_MS} ms.`)), TIMEOUT_MS);
    signal?.addEventListener('abort', () => reject(new Error('The request was aborted.')));
    request.then(resolve, reject);
  }).finally(() => clearTimeout(timer));
}

/** Reads the page that follows the document `after`, or the first page. */
export async function fetchPage(
  app: FirebaseApp,
  collectionPath: string,
  after: Position | undefined,
): Promise<QueryDocumentSnapshot[]> {
  const pageQuery = query(
    collection(getFirestore(app), collectionPath),
    orderBy('syncedAt'),
    orderBy(documentId()),
    limit(PAGE_SIZE),
    ...(after ? [startAfter(new Timestamp(...splitMicroseconds(after.time)), after.name)] : []),
  );
  return (await waitForResponse(getDocs(pageQuery))).docs;
}

/** Sets `documents` atomically in one request, each with the server's time as `syncedAt`. Never retries. */
export async function commitDocuments(
  app: FirebaseApp,
  documents: readonly { path: string; data: object }[],
  signal: AbortSignal,
): Promise<void> {
  const firestore = getFirestore(app);
  const batch = writeBatch(firestore);
  for (const { path, data } of documents) {
    batch.set(doc(firestore, path), { ...data, syncedAt: serverTimestamp() });
  }
  await waitForResponse(batch.commit(), signal);
}
