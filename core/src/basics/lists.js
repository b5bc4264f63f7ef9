/** A Map from each key to its items, in the order first seen. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const sumOf = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0);

/** Orders numbers, ids and ISO dates the same way on every device. */
export const ascending = (a, b) => (a < b ? -1 : Number(a > b));
