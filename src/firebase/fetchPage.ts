import type { FirebaseApp } from 'firebase/app';
import {
  collection,
  documentId,
  getDocs,
  getFirestore,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  type QueryDocumentSnapshot,
} from 'firebase/firestore/lite';

import type { Position } from '@/src/offline/server';

/** A page is decoded and indexed in one task. */
const PAGE_SIZE = 250;
/** Neither Firestore Lite nor Android's `fetch` has a timeout of its own. */
const TIMEOUT_MS = 120_000;

export function splitMicroseconds(microseconds: number): [seconds: number, nanoseconds: number] {
  return [Math.floor(microseconds / 1e6), (microseconds % 1e6) * 1e3];
}

/**
 * Reads the page that follows the document `after`, or the first page. Firestore Lite has no local cache,
 * whose upkeep is most of what the full SDK spends on each document.
 */
export function fetchPage(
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
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Reading ${collectionPath} timed out after ${TIMEOUT_MS} ms.`)),
      TIMEOUT_MS,
    );
    void getDocs(pageQuery)
      .then(({ docs }) => resolve(docs), reject)
      .finally(() => clearTimeout(timer));
  });
}
