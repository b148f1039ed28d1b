/** Applies `criteria` in order, skipping any that would leave fewer than `minCount` candidates. */
export function narrowCandidates<Candidate>(
  candidates: Candidate[],
  criteria: readonly ((candidate: Candidate) => boolean)[],
  minCount = 1,
): Candidate[] {
  return criteria.reduce((remaining, isMet) => {
    if (remaining.length <= minCount) return remaining;
    const passing = remaining.filter(isMet);
    return passing.length >= minCount ? passing : remaining;
  }, candidates);
}

/** Lists each item once under each of its keys. */
export function groupByKeys<Item>(
  items: readonly Item[],
  listKeys: (item: Item) => string[],
): ReadonlyMap<string, Item[]> {
  const itemsByKey = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of listKeys(item)) {
      const keyItems = itemsByKey.get(key);
      if (!keyItems) itemsByKey.set(key, [item]);
      else if (keyItems.at(-1) !== item) keyItems.push(item);
    }
  }
  return itemsByKey;
}

interface Cache<Key, Value> {
  get: (key: Key) => Value | undefined;
  set: (key: Key, value: Value) => unknown;
}

export function getOrCreate<Key, Value>(
  cache: Cache<Key, Value>,
  key: Key,
  create: (key: Key) => Value,
): Value {
  let value = cache.get(key);
  if (value === undefined) {
    value = create(key);
    cache.set(key, value);
  }
  return value;
}
