export type Group<Item> = [Item, ...Item[]];

/** Map.groupBy replaces this once Node 22 is the minimum. */
export function groupItems<Item, Key>(items: Item[], getKey: (item: Item) => Key): Map<Key, Group<Item>> {
  const groups = new Map<Key, Group<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group === undefined) {
      groups.set(key, [item]);
    } else {
      group.push(item);
    }
  }
  return groups;
}

export function splitIntoBatches<Item>(items: Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_value, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}
