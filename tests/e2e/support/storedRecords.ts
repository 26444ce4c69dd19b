import { unpack, type Packed } from '@/src/offline/packing';
import { SCHEMAS } from '@/src/records/kinds';

import type { Phone } from '.';

/** `tableName` is one of the IndexedDB tables in `dev/browser/storage.ts`. */
function readStoredEntries(phone: Phone, tableName: string) {
  return phone.page.evaluate(
    (name) =>
      new Promise<{ key: string; value: string }[]>((resolve) => {
        const openRequest = indexedDB.open(`headgate-${name}`);
        openRequest.onsuccess = () => {
          const store = openRequest.result.transaction(name).objectStore(name);
          const keys = store.getAllKeys();
          const values = store.getAll();
          values.onsuccess = () =>
            resolve(keys.result.map((key, index) => ({ key: `${key}`, value: `${values.result[index]}` })));
        };
      }),
    tableName,
  );
}

export async function readStoredValues(phone: Phone, tableName: string) {
  return (await readStoredEntries(phone, tableName)).map(({ value }) => value);
}

/** Counts the distinct record ids that a restart would load, excluding settings and members. */
export async function countStoredRecords(phone: Phone) {
  const entries = (await readStoredEntries(phone, 'storage'))
    .filter(({ value }) => value.startsWith('{"format":'))
    .map(({ key, value }) => ({ key, ...(JSON.parse(value) as { records?: Packed; shards?: string[] }) }));
  // A shard is loaded only if an index lists it.
  const shardNames = entries.flatMap(({ shards = [] }) => shards);
  const storedRecords = entries
    .filter(({ key }) => key.includes('/journal/') || shardNames.some((name) => key.endsWith(name)))
    .flatMap(({ records }) => (records ? unpack(records) : []));
  return new Set(storedRecords.filter(({ kind }) => kind in SCHEMAS).map(({ document }) => document.id)).size;
}
