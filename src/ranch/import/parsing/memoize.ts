/** Caches `parse` by its argument, because a sheet repeats the same dates and words thousands of times. */
export function memoizeByText<Value>(parse: (text: string) => Value): (text: string) => Value {
  const cache = new Map<string, Value>();
  return (text) => {
    if (!cache.has(text)) cache.set(text, parse(text));
    return cache.get(text) as Value;
  };
}
