import {
  addColumnLayout,
  type ColumnLayout,
  columnLayoutSchema,
} from '@shelftally/data/item-master/import/columnLayouts';

// In the browser and not in the count directory, because layouts outlive a visit.
const STORAGE_KEY = 'columnLayouts';

export function readStoredLayouts(): ColumnLayout[] {
  return columnLayoutSchema
    .array()
    .catch([])
    .parse(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]'));
}

export function storeLayout(layout: ColumnLayout): void {
  localStorage.setItem(
    STORAGE_KEY,
    JSON.stringify(addColumnLayout(readStoredLayouts(), layout)),
  );
}
