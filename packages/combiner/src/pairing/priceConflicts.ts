import { weakMapMemoize } from 'reselect';

import type { AddedItem } from '@shelftally/data/schema';
import { findAddedItem } from '@shelftally/data/valuation/catalog';
import { findProduct } from '@shelftally/data/valuation/findProduct';
import type { Price } from '@shelftally/data/valuation/money';

import { listCurrentAdjustments } from '../adjustments/applyAdjustments';
import { groupRows } from '../collections';
import { listCodeTotals } from '../review/codeTotals';
import { getDeviceName, type Review } from '../review/review';
import { listCountedItemLists } from './addedItems';

/** A counted code for which devices keyed different prices. */
export interface PriceConflictRow {
  code: string;
  isInMaster: boolean;
  addedItem: AddedItem;
  keyedPrices: { deviceName: string; price: Price }[];
}

/** A price from the item master or the leader settles a conflict. */
export const listPriceConflicts = weakMapMemoize(
  (review: Review): PriceConflictRow[] => {
    const { state, count, catalog, visit } = review;
    const keyedPrices = listCountedItemLists(
      state.manifest.crew,
      count,
    ).flatMap(({ deviceId, items }) =>
      items.flatMap(({ code, unitPrice: price }) =>
        price === undefined
          ? []
          : { code, deviceName: getDeviceName(review, deviceId), price },
      ),
    );
    const pricesByItem = groupRows(keyedPrices, ({ code }) =>
      findAddedItem(catalog, code),
    );
    for (const adjustment of listCurrentAdjustments(visit.adjustments)) {
      if (adjustment.kind === 'price') {
        pricesByItem.delete(findAddedItem(catalog, adjustment.item.code));
      }
    }

    return [...pricesByItem].flatMap(([addedItem, prices]) => {
      const hasEqualPrices = prices.every(
        ({ price }) => price === prices[0].price,
      );
      if (
        !addedItem ||
        hasEqualPrices ||
        !getUsedItems(review).has(addedItem)
      ) {
        return [];
      }
      const { code } = addedItem;
      const isInMaster = findProduct(catalog, code).source !== 'addedItem';
      return { code, isInMaster, addedItem, keyedPrices: prices };
    });
  },
);

/** Returns the added items that give a counted entry its price. */
const getUsedItems = weakMapMemoize((review: Review): Set<AddedItem> => {
  const { catalog } = review;
  return new Set(
    listCodeTotals(
      review,
      ({ product }) => product.item?.unitPrice === undefined,
    ).flatMap(
      ({ code }) =>
        findAddedItem(catalog, findProduct(catalog, code).item?.code ?? code) ??
        [],
    ),
  );
});
