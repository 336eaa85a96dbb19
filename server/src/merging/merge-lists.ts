import { isDeepStrictEqual } from 'node:util';
import { type Conflict, createConflict, type Merge, mergeValues, type Versions } from './merge-values.js';

/** Returns the keys that identify an item, strongest first. An empty key matches nothing. */
type KeyGetter<Item> = (item: Item) => string[];

/** A list's items, in order. An item of base has its index there as its id. */
type ItemsById<Item> = Map<number, Item>;

/** An item takes the id of the known item that it matches, or a new id from firstNewId up. */
function identifyItems<Item>(
  items: Item[],
  knownItems: ItemsById<Item>,
  firstNewId: number,
  getKeys: KeyGetter<Item>,
): ItemsById<Item> {
  const candidates = [...knownItems].map(([id, item]) => ({ id, keys: getKeys(item) }));
  const entries = items.map((item, index) => ({ id: firstNewId + index, item, keys: getKeys(item) }));
  for (const keyIndex of entries[0]?.keys.keys() ?? []) {
    for (const entry of entries.filter(({ id, keys }) => id >= firstNewId && keys[keyIndex] !== '')) {
      const match = candidates.find(({ keys }) => keys[keyIndex] === entry.keys[keyIndex]);
      if (match !== undefined) {
        entry.id = match.id;
        candidates.splice(candidates.indexOf(match), 1);
      }
    }
  }
  return new Map(entries.map(({ id, item }) => [id, item]));
}

function hasSameOrder(firstIds: number[], secondIds: number[]): boolean {
  return isDeepStrictEqual(
    firstIds.filter((id) => secondIds.includes(id)),
    secondIds.filter((id) => firstIds.includes(id)),
  );
}

/** Returns the ids of both sides, in the order of the side that moved items. */
function mergeOrder({ base, submitted, stored }: Versions<number[]>): number[] {
  const [leadingIds, otherIds] = hasSameOrder(base, submitted) ? [stored, submitted] : [submitted, stored];
  const ids = [...leadingIds];
  const lastSharedIndex = otherIds.findLastIndex((id) => leadingIds.includes(id));
  let position = -1;
  for (const [index, id] of otherIds.entries()) {
    if (!ids.includes(id)) {
      ids.splice(index > lastSharedIndex ? ids.length : position + 1, 0, id);
    }
    position = ids.indexOf(id);
  }
  return ids;
}

/** Both sides moved items, put another item first, or replaced one item, and with different results. */
function hasOrderConflict({ base, submitted, stored }: Versions<number[]>): boolean {
  const isMovedByBoth = !hasSameOrder(base, submitted) && !hasSameOrder(base, stored);
  const isFirstMovedByBoth = base.length > 0 && submitted.indexOf(0) > 0 && stored.indexOf(0) > 0;
  const isReplacedByBoth =
    base.some((id) => !submitted.includes(id) && !stored.includes(id)) &&
    submitted.some((id) => !base.includes(id) && !stored.includes(id)) &&
    stored.some((id) => !base.includes(id) && !submitted.includes(id));
  return (
    (isMovedByBoth && !hasSameOrder(submitted, stored)) ||
    (isFirstMovedByBoth && submitted[0] !== stored[0]) ||
    isReplacedByBoth
  );
}

/**
 * A three-way merge of lists whose items have no ids. Additions, removals, moves and edits to different items or
 * fields all survive. A conflict over which items exist, or over their order, is reported on the whole list.
 */
export function mergeLists<Item>(
  lists: Versions<Item[]>,
  path: string,
  getKeys: KeyGetter<Item>,
): Merge<Item[]> {
  const base = new Map(lists.base.entries());
  const submitted = identifyItems(lists.submitted, base, base.size, getKeys);
  const knownItems = new Map([...base, ...[...submitted].filter(([id]) => !base.has(id))]);
  const stored = identifyItems(lists.stored, knownItems, base.size + submitted.size, getKeys);
  const ids = { base: [...base.keys()], submitted: [...submitted.keys()], stored: [...stored.keys()] };

  const value: Item[] = [];
  const conflicts: Conflict[] = [];
  let hasListConflict = hasOrderConflict(ids);
  for (const id of mergeOrder(ids)) {
    const merge = mergeValues({ base: base.get(id), submitted: submitted.get(id), stored: stored.get(id) });
    if (merge.value !== undefined) {
      value.push(merge.value);
    }
    for (const conflict of merge.conflicts) {
      // An empty path means that one side edited an item that the other removed, or that both added it.
      hasListConflict ||= conflict.path === '';
      conflicts.push({
        ...conflict,
        path: `${path}.${ids.submitted.indexOf(id)}.${conflict.path}`,
        basePath: `${path}.${id}.${conflict.path}`,
      });
    }
  }
  return { value, conflicts: hasListConflict ? [createConflict(path, value, lists.stored)] : conflicts };
}
