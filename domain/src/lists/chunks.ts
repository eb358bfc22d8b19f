/** Cuts a list into runs that weigh at most `most`. A heavier item is a run by itself. */
export function chunksOf<Item>(
  items: Iterable<Item>,
  most: number,
  weightOf: (item: Item) => number = () => 1,
): Item[][] {
  const chunks: Item[][] = [];
  let chunk: Item[] = [];
  let weight = Infinity;
  for (const item of items) {
    weight += weightOf(item);
    if (weight > most) {
      chunks.push((chunk = []));
      weight = weightOf(item);
    }
    chunk.push(item);
  }
  return chunks;
}
