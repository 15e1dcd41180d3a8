import { roundQuantity } from '@shelftally/data/valuation/money';

/** Like `Map.groupBy`, but the groups are typed as non-empty. */
export function groupRows<Row, Key>(
  rows: Iterable<Row>,
  getKey: (row: Row) => Key,
): Map<Key, [Row, ...Row[]]> {
  const groups = new Map<Key, [Row, ...Row[]]>();
  for (const row of rows) {
    const key = getKey(row);
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }
  return groups;
}

export function sumQuantities(rows: readonly { quantity: number }[]): number {
  return rows.reduce((sum, row) => roundQuantity(sum + row.quantity), 0);
}
