import { unpack, type Packed } from '@/src/offline/packing';
import { SCHEMAS } from '@/src/records/kinds';

import type { Phone } from '.';

/** `tableName` is one of the IndexedDB tables in `dev/browser/storage.ts`. */
export function readStoredValues(phone: Phone, tableName: string) {
  return phone.page.evaluate(
    (name) =>
      new Promise<string[]>((resolve) => {
        const openRequest = indexedDB.open(`headgate-${name}`);
        openRequest.onsuccess = () => {
          const readRequest = openRequest.result.transaction(name).objectStore(name).getAll();
          readRequest.onsuccess = () => resolve(readRequest.result.map(String));
        };
      }),
    tableName,
  );
}

/** Counts distinct record ids in the key-value store, excluding settings and members. */
export async function countStoredRecords(phone: Phone) {
  const storedRecords = (await readStoredValues(phone, 'storage'))
    .filter((value) => value.startsWith('{"format":'))
    .map((value) => JSON.parse(value) as { records?: Packed })
    .flatMap(({ records }) => (records ? unpack(records) : []));
  return new Set(storedRecords.filter(({ kind }) => kind in SCHEMAS).map(({ document }) => document.id)).size;
}
