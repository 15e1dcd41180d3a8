import { createSelector } from '@reduxjs/toolkit';

import { createMasterIndex } from '@shelftally/data/item-master/masterIndex';
import { countRows, takeFirstRows } from '@shelftally/data/pages';
import { EMPTY_ITEM_MASTER, type ItemMaster } from '@shelftally/data/schema';

import { selectSettings } from '@app/features/settings/selectors';
import type { RootState } from '@app/redux/store';

export const selectItemMaster = createSelector(
  [
    (state: RootState) => state.itemMaster.pages,
    (state: RootState) => state.itemMaster.metadata,
  ],
  // Pages whose manifest was damaged cannot be matched without its metadata.
  (pages, metadata): ItemMaster =>
    metadata ? { pages, metadata } : EMPTY_ITEM_MASTER,
);

export const selectMasterIndex = createSelector(
  [selectItemMaster, (state: RootState) => selectSettings(state).labelPatterns],
  createMasterIndex,
);

export const selectItemCount = createSelector([selectItemMaster], master =>
  countRows(master.pages),
);

export const selectItemRowGetter = createSelector(
  [selectItemMaster],
  master => (limit: number) => takeFirstRows(master.pages, limit),
);
