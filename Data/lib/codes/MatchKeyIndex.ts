import type { MatchKey } from './matchKeys';

// Knuth's multiplicative hash, which scatters consecutive item numbers.
const HASH_MULTIPLIER = 2_654_435_761;
const SLOTS_PER_KEY = 2;

/** Nearly every key has one row, which is held without an array to save memory. */
type Rows<Row> = Row | Row[] | undefined;

/**
 * Rows by `MatchKey`. Numeric keys are in an open-addressing table, which for a
 * large master takes less memory than a `Map`, and fewer cache misses to read.
 */
export class MatchKeyIndex<Row extends object> {
  /** 0 marks an empty slot, so the key 0 is in `otherRows`. */
  private readonly numericKeys: Float64Array;
  private readonly numericRows: Rows<Row>[];
  private readonly otherRows = new Map<MatchKey, Rows<Row>>();

  /** The index must never receive more than `capacity` keys. */
  constructor(capacity: number) {
    const slotCount = capacity * SLOTS_PER_KEY + 1;
    this.numericKeys = new Float64Array(slotCount);
    this.numericRows = new Array(slotCount).fill(undefined);
  }

  addRow(key: MatchKey, row: Row): void {
    if (typeof key === 'string' || key === 0) {
      this.otherRows.set(key, appendRow(this.otherRows.get(key), row));
      return;
    }
    const slot = findSlot(this.numericKeys, key);
    this.numericRows[slot] =
      this.numericKeys[slot] === 0
        ? row
        : appendRow(this.numericRows[slot], row);
    this.numericKeys[slot] = key;
  }

  getRows(key: MatchKey): Rows<Row> {
    if (typeof key === 'string' || key === 0) return this.otherRows.get(key);
    const slot = findSlot(this.numericKeys, key);
    return this.numericKeys[slot] === 0 ? undefined : this.numericRows[slot];
  }

  /** Returns the rows of all `keys`, in order, with any repetitions. */
  listRows(keys: MatchKey[]): Row[] {
    return keys.reduce<Row[]>((rows, key) => {
      const keyRows = this.getRows(key);
      return keyRows ? rows.concat(keyRows) : rows;
    }, []);
  }
}

function appendRow<Row>(rows: Rows<Row>, row: Row): Rows<Row> {
  if (rows === undefined) return row;
  if (!Array.isArray(rows)) return [rows, row];
  rows.push(row);
  return rows;
}

/** Returns the slot that holds `key`, or the empty one where it belongs. */
function findSlot(keys: Float64Array, key: number): number {
  const slotCount = keys.length;
  let slot = (Math.imul(key, HASH_MULTIPLIER) >>> 2) % slotCount;
  let slotKey = keys[slot];
  while (slotKey !== key && slotKey !== 0) {
    slot = (slot + 1) % slotCount;
    slotKey = keys[slot];
  }
  return slot;
}
