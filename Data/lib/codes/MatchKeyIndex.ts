import type { MatchKey } from './matchKeys';

/** What `getRowIndex` returns for a key that has no row, and for one that has several. */
export const NO_ROW = -1;
const SEVERAL_ROWS = -2;

// Knuth's multiplicative hash, which scatters consecutive item numbers.
const HASH_MULTIPLIER = 2_654_435_761 | 0;
const MIN_SLOTS_PER_KEY = 1.5;

const { imul } = Math;

/**
 * Row indexes by `MatchKey`. Numeric keys are in an open-addressing table, which
 * for a large master takes less memory than a `Map`, and one cache miss to read.
 */
export class MatchKeyIndex {
  /** Two numbers for each slot: its key, which is 0 while it is empty, and the key's `getRowIndex`. */
  private slots = new Float64Array(0);
  private hashShift = 0;
  private offsetMask = 0;
  private freeKeyCount = 0;
  private maxKey = 0;
  /** The `getRowIndex` of each text key, and of the key 0. */
  private readonly otherKeys = new Map<MatchKey, number>();
  private readonly sharedKeys = new Map<MatchKey, number[]>();

  constructor(expectedKeyCount: number) {
    this.resizeTable(expectedKeyCount);
  }

  addRowIndex(key: MatchKey, rowIndex: number): void {
    if (typeof key === 'string' || key === 0) {
      this.otherKeys.set(
        key,
        this.otherKeys.has(key) ? this.shareKey(key, rowIndex) : rowIndex,
      );
      return;
    }
    const { slots } = this;
    let offset = 2 * (imul(key, HASH_MULTIPLIER) >>> this.hashShift);
    for (let slotKey = slots[offset]; slotKey; slotKey = slots[offset]) {
      if (slotKey === key) {
        slots[offset + 1] = this.shareKey(key, rowIndex);
        return;
      }
      offset = (offset + 2) & this.offsetMask;
    }
    slots[offset] = key;
    slots[offset + 1] = rowIndex;
    if (key > this.maxKey) this.maxKey = key;
    this.freeKeyCount -= 1;
    if (this.freeKeyCount < 0) this.resizeTable(slots.length / 2);
  }

  /** Returns the index of the key's only row, or a negative number. */
  getRowIndex(key: MatchKey): number {
    if (typeof key === 'string' || key === 0) {
      return this.otherKeys.get(key) ?? NO_ROW;
    }
    // A whole barcode is longer than the keys of a master that omits check digits.
    if (key > this.maxKey) return NO_ROW;
    const { slots } = this;
    let offset = 2 * (imul(key, HASH_MULTIPLIER) >>> this.hashShift);
    for (let slotKey = slots[offset]; slotKey; slotKey = slots[offset]) {
      // `| 0` makes the index an integer again, which reads an array faster.
      if (slotKey === key) return (slots[offset + 1] ?? 0) | 0;
      offset = (offset + 2) & this.offsetMask;
    }
    return NO_ROW;
  }

  /** Returns the distinct row indexes of all `keys`, in order. */
  listRowIndexes(keys: MatchKey[]): number[] {
    let rowIndexes: number[] = [];
    keys.forEach(key => {
      const rowIndex = this.getRowIndex(key);
      if (rowIndex === SEVERAL_ROWS) {
        rowIndexes = [
          ...new Set(rowIndexes.concat(this.sharedKeys.get(key) ?? [])),
        ];
      } else if (rowIndex !== NO_ROW && !rowIndexes.includes(rowIndex)) {
        rowIndexes.push(rowIndex);
      }
    });
    return rowIndexes;
  }

  private resizeTable(keyCount: number): void {
    const oldSlots = this.slots;
    const hashBitCount = Math.ceil(Math.log2(keyCount * MIN_SLOTS_PER_KEY + 2));
    this.slots = new Float64Array(2 * 2 ** hashBitCount);
    this.hashShift = 32 - hashBitCount;
    this.offsetMask = this.slots.length - 1;
    this.freeKeyCount = keyCount;
    for (let offset = 0; offset < oldSlots.length; offset += 2) {
      const key = oldSlots[offset];
      if (key) this.addRowIndex(key, oldSlots[offset + 1] ?? 0);
    }
  }

  /** Adds a row to a key that already has one, and returns SEVERAL_ROWS. */
  private shareKey(key: MatchKey, rowIndex: number): number {
    const rowIndexes = this.sharedKeys.get(key) ?? [this.getRowIndex(key)];
    rowIndexes.push(rowIndex);
    this.sharedKeys.set(key, rowIndexes);
    return SEVERAL_ROWS;
  }
}
