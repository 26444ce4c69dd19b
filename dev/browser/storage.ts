import type { KeyValueStore, PhotoFiles, SpareFiles } from '@/src/devices';
import { failIfAsked } from './controls';

interface Table<Value> {
  get(key: string): Promise<Value | undefined>;
  put(key: string, value: Value): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
  keys(): Promise<string[]>;
}

/** Each table is an IndexedDB database of its own, so one can be lost without the others, as on a phone. */
function openTable<Value>(name: string): Table<Value> {
  const database = new Promise<IDBDatabase>((resolve, reject) => {
    const request = indexedDB.open(`headgate-${name}`);
    request.onupgradeneeded = () => request.result.createObjectStore(name);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

  async function transact<Result>(
    mode: IDBTransactionMode,
    work: (store: IDBObjectStore) => IDBRequest<Result>[],
    key = '',
  ): Promise<Result[]> {
    await window.storageGate?.(key);
    const transaction = (await database).transaction(name, mode);
    const requests = work(transaction.objectStore(name));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(requests.map((request) => request.result));
      transaction.onabort = () => reject(transaction.error);
    });
  }

  return {
    get: async (key) => (await transact<Value | undefined>('readonly', (store) => [store.get(key)], key))[0],
    async put(key, value) {
      failIfAsked('storage');
      await transact('readwrite', (store) => [store.put(value, key)], key);
    },
    async remove(keys) {
      await transact('readwrite', (store) => keys.map((key) => store.delete(key)));
    },
    keys: async () => (await transact('readonly', (store) => [store.getAllKeys()])).flat().map(String),
  };
}

export function keyValueStore(): KeyValueStore {
  const table = openTable<string>('storage');
  return {
    getItem: async (key) => (await table.get(key)) ?? null,
    setItem: table.put,
    multiRemove: table.remove,
    getAllKeys: table.keys,
  };
}

export function spareFiles(): SpareFiles {
  const table = openTable<string>('spares');
  return {
    write: table.put,
    async read(name) {
      const text = await table.get(name);
      if (text === undefined) throw new Error(`There is no spare named ${name}.`);
      return text;
    },
    list: table.keys,
    remove: (name) => table.remove([name]),
  };
}

export function photoBlobs(tableName: string): PhotoFiles {
  const table = openTable<Blob>(tableName);
  return {
    keep: async (name, pickedUri) => table.put(name, await (await fetch(pickedUri)).blob()),
    uri: (name) => table.get(name).then((blob) => blob && URL.createObjectURL(blob)),
    bytes: (name) => table.get(name).then(async (blob) => blob && new Uint8Array(await blob.arrayBuffer())),
    remove: (name) => table.remove([name]),
  };
}
