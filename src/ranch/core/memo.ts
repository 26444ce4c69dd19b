/**
 * Remembers a result for as long as its argument lives. Animals, records and the lists that a ranch
 * hands out are replaced when they change and never altered, so this can't go stale.
 */
export function memoOn<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const results = new WeakMap<Key, Value>();
  return (key) => {
    const known = results.get(key);
    if (known !== undefined || results.has(key)) return known as Value;
    const value = compute(key);
    results.set(key, value);
    return value;
  };
}
