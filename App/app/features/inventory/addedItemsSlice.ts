import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { getProductKey } from '@shelftally/data/codes/matchKeys';
import {
  appendRow,
  ENTRIES_PER_PAGE,
  type Pages,
  replacePage,
} from '@shelftally/data/pages';
import type { AddedItem } from '@shelftally/data/schema';

import { isMasterItem } from '@app/redux/persistence/rowPredicates';
import type { SliceFormat } from '@app/redux/persistence/storageFormat';

export const addedItemsFormat: SliceFormat = {
  fieldsSchema: z.object({}),
  isValidRow: isMasterItem,
};

interface AddedItemsState {
  /** No two items have the same `getProductKey`. */
  pages: Pages<AddedItem>;
}

const initialState: AddedItemsState = { pages: [] };

/** Apart from the inventory slice, so that a scan does not write the items again. */
export const addedItemsSlice = createSlice({
  name: 'addedItems',
  initialState,
  reducers: {
    upsertAddedItem: (state, { payload: item }: PayloadAction<AddedItem>) => ({
      pages: upsertItem(original(state).pages, item),
    }),
    clearAddedItems: () => initialState,
  },
});

function upsertItem(
  pages: Pages<AddedItem>,
  item: AddedItem,
): Pages<AddedItem> {
  const key = getProductKey(item.code);
  for (const [pageIndex, page] of pages.entries()) {
    const oldItem = page.find(({ code }) => getProductKey(code) === key);
    if (oldItem) {
      return replacePage(
        pages,
        pageIndex,
        page.map(row => (row === oldItem ? item : row)),
      );
    }
  }
  return appendRow(pages, item, ENTRIES_PER_PAGE);
}

export const { clearAddedItems, upsertAddedItem } = addedItemsSlice.actions;
