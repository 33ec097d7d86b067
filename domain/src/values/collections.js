// Hermes has neither Map.groupBy nor toSorted.

export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const indexById = (rows) => new Map(rows.map((row) => [row.id, row]));

/** A sorted copy, by each key in turn. Text sorts by code unit, which is the same on every device. */
export const sortBy = (items, ...keysOf) =>
  [...items].sort((left, right) => {
    for (const keyOf of keysOf) {
      const [a, b] = [keyOf(left), keyOf(right)];
      if (a !== b) return a < b ? -1 : 1;
    }
    return 0;
  });
