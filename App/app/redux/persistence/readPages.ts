import {
  freezePages,
  type Page,
  type Pages,
  splitIntoPages,
} from '@shelftally/data/pages';

import type { KeyValueStore } from '@app/services/KeyValueStore';

import { type DamagedValue, StorageDamageError } from './storageErrors';
import { PAGES_PER_CALL, parseJson, type SliceFormat } from './storageFormat';

type RowFormat = Pick<
  SliceFormat,
  'migrateRow' | 'isValidRow' | 'isReplaceable'
>;

/** @throws StorageDamageError, or an error of `keyValueStore`. */
export async function readPages(
  keyValueStore: KeyValueStore,
  sliceName: string,
  pageKeys: string[],
  format: RowFormat,
): Promise<Pages<unknown>> {
  const { migrateRow, isValidRow = () => true, isReplaceable } = format;
  const pages: Page<unknown>[] = [];
  const damagedValues: DamagedValue[] = [];

  function addPage(key: string, text: string | null): void {
    const storedRows = parseJson(text);
    if (!Array.isArray(storedRows)) {
      damagedValues.push({ sliceName, key, text, replacementText: '[]' });
      return;
    }
    const rows = migrateRow
      ? storedRows.map(row => tryMigrateRow(migrateRow, row))
      : storedRows;
    if (rows.every(isValidRow)) {
      pages.push(rows);
      return;
    }
    // The manifest keeps its version, so the replacement holds unmigrated rows.
    const validRows = storedRows.filter((_, index) => isValidRow(rows[index]));
    damagedValues.push({
      sliceName,
      key,
      text,
      replacementText: JSON.stringify(validRows),
      invalidRowCount: rows.length - validRows.length,
    });
  }

  for (const keys of splitIntoPages(pageKeys, PAGES_PER_CALL)) {
    const texts = await keyValueStore.getMany([...keys]).catch(error => {
      if (isReplaceable) return null;
      throw error;
    });
    keys.forEach(key => addPage(key, texts?.[key] ?? null));
  }
  if (damagedValues.length > 0) throw new StorageDamageError(damagedValues);
  return freezePages(pages);
}

/** Returns null, which is not a valid row, when `migrateRow` throws. */
function tryMigrateRow(
  migrateRow: (row: unknown) => unknown,
  row: unknown,
): unknown {
  try {
    return migrateRow(row);
  } catch {
    return null;
  }
}
