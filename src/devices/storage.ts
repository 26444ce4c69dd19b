/** The part of AsyncStorage that the app uses. A call settles only once the data is on disk. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Small text files kept apart from the key-value store, so that they outlive its loss. */
export interface SpareFiles {
  /** Any name is allowed, and `list` returns it as given. */
  write(name: string, text: string): Promise<void>;
  read(name: string): Promise<string>;
  list(): Promise<string[]>;
  /** Does nothing when there is no such file. */
  remove(name: string): Promise<void>;
}
