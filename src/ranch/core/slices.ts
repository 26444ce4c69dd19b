const SLICE_MS = 20;

/** Maps a long list in short slices, so that the screen answers touches in between. */
export async function mapInSlices<Item, Result>(
  items: Iterable<Item>,
  convert: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceEnd = Date.now() + SLICE_MS;
  for (const item of items) {
    results.push(convert(item, results.length));
    if (Date.now() < sliceEnd) continue;
    await new Promise((resume) => setTimeout(resume));
    sliceEnd = Date.now() + SLICE_MS;
  }
  return results;
}
