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

/** As `memoOn`, for a result that depends on several of a ranch's lists. `inputsOf` must name them all. */
export function memoOnInputs<Source, Value>(
  inputsOf: (source: Source) => readonly [object, ...unknown[]],
  compute: (source: Source) => Value,
): (source: Source) => Value {
  const results = new WeakMap<object, { inputs: readonly unknown[]; value: Value }>();
  return (source) => {
    const inputs = inputsOf(source);
    const known = results.get(inputs[0]);
    if (known?.inputs.every((input, index) => input === inputs[index])) return known.value;
    const value = compute(source);
    results.set(inputs[0], { inputs, value });
    return value;
  };
}

/** Caches `compute` by a primitive argument. The cache is unbounded, so create one for each task. */
export function memoizeByValue<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    if (!cache.has(key)) cache.set(key, compute(key));
    return cache.get(key) as Value;
  };
}
