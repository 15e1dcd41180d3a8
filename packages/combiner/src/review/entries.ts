import { runToCompletion } from '@shelftally/data/batchJob';
import { getProductKey } from '@shelftally/data/codes/matchKeys';
import { getPricingKind } from '@shelftally/data/entry-editing/pricingForm';
import type { DisplayText } from '@shelftally/data/i18n/message';
import { searchMasterItems } from '@shelftally/data/item-master/searchMasterItems';
import type { AddedItem, CountRecord, Location } from '@shelftally/data/schema';
import {
  type Catalog,
  findAddedItem,
} from '@shelftally/data/valuation/catalog';
import { describeProduct } from '@shelftally/data/valuation/describeProduct';
import { findProduct } from '@shelftally/data/valuation/findProduct';
import type { Amount, Price } from '@shelftally/data/valuation/money';
import { valueEntry } from '@shelftally/data/valuation/valueEntry';

import {
  type AdjustedDeviceSection,
  findAppliedAdjustment,
} from '../adjustments/applyAdjustments';
import { getDeviceSectionId } from '../adjustments/createAdjustment';
import type { RowList } from '../server/listQuery';
import { getPageFigures } from './pageFigures';
import { getAmountRank } from './pageIndex';
import type { ProductRow } from './ProductTable';
import { getDeviceName, type Review } from './review';
import { indexSections, listDeviceSections } from './totals';

const LARGEST_ENTRY_COUNT = 10;

export interface EntryRow extends CountRecord {
  deviceSectionId: string;
  deviceName: string;
  description: DisplayText;
  unitPrice: Price | null;
  retailAmount: Amount | null;
  isInMaster: boolean;
  /** What a device or the leader has keyed for the code. Absent once the master prices it. */
  addedItem?: AddedItem;
  isAdjusted: boolean;
}

interface CountedEntry {
  deviceSection: AdjustedDeviceSection;
  record: CountRecord;
}

/** Returns a section's entries in the order that they were counted. */
export function listSectionEntries(
  review: Review,
  location: Location,
): RowList<EntryRow> {
  return createEntryList(
    review,
    listDeviceSections(review, location).flatMap(listEntries),
  );
}

/** Returns the entries whose code or description matches `query`, by section. */
export function searchEntries(
  review: Review,
  query: string,
): RowList<EntryRow> {
  if (query.trim() === '') return [];
  const deviceSections = [...indexSections(review).values()].flatMap(
    section => section.deviceSections,
  );
  const matchesByIndex = review.productTable.rows.map(
    createProductMatcher(review.catalog, query.trim()),
  );
  const matches = deviceSections.map(deviceSection => {
    const { productIndexes } = getPageFigures(review, deviceSection.rows);
    let matchCount = 0;
    for (const productIndex of productIndexes) {
      if (matchesByIndex[productIndex]) matchCount++;
    }
    return { deviceSection, matchCount };
  });

  function takeEntries(limit: number): CountedEntry[] {
    const entries: CountedEntry[] = [];
    for (const { deviceSection, matchCount } of matches) {
      if (entries.length >= limit) break;
      if (matchCount === 0) continue;
      for (const record of deviceSection.rows) {
        const { index } = review.productTable.getRow(record.code);
        if (matchesByIndex[index]) entries.push({ deviceSection, record });
      }
    }
    return entries;
  }

  return {
    length: matches.reduce((sum, { matchCount }) => sum + matchCount, 0),
    slice: (start, end = Infinity) =>
      createEntryList(review, takeEntries(end)).slice(start, end),
  };
}

function createProductMatcher(
  catalog: Catalog,
  query: string,
): (row: ProductRow) => boolean {
  const matchingItems = new Set(
    runToCompletion(searchMasterItems(catalog, query)),
  );
  const upperCaseQuery = query.toUpperCase();
  const queryKey = getProductKey(query);
  return ({ code, product }) => {
    if (product.item) {
      return matchingItems.has(product.item) || code.includes(query);
    }
    const { item, department } = findProduct(catalog, code);
    const text = [code, item?.description, department].join(' ');
    return (
      text.toUpperCase().includes(upperCaseQuery) ||
      getProductKey(code) === queryKey
    );
  };
}

export function listLargestQuantities(review: Review): RowList<EntryRow> {
  return listLargestEntries(review, 'maxQuantity', record => record.quantity);
}

export function listLargestAmounts(review: Review): RowList<EntryRow> {
  return listLargestEntries(review, 'maxAmountRank', ({ code, quantity }) =>
    getAmountRank(findProduct(review.catalog, code), quantity),
  );
}

/** The N largest entries are all within the N pages that have the largest maximum. */
function listLargestEntries(
  review: Review,
  maximumName: 'maxQuantity' | 'maxAmountRank',
  getRank: (record: CountRecord) => number,
): RowList<EntryRow> {
  const candidates = takeLargestRows(
    review.count.deviceSections,
    ({ rows }) => getPageFigures(review, rows)[maximumName],
  ).flatMap(listEntries);
  return createEntryList(
    review,
    takeLargestRows(candidates, ({ record }) => getRank(record)),
  );
}

function takeLargestRows<Row>(
  rows: Row[],
  getRank: (row: Row) => number,
): Row[] {
  return rows
    .map(row => ({ row, rank: getRank(row) }))
    .filter(({ rank }) => rank > 0)
    .sort((first, second) => second.rank - first.rank)
    .slice(0, LARGEST_ENTRY_COUNT)
    .map(({ row }) => row);
}

function listEntries(deviceSection: AdjustedDeviceSection): CountedEntry[] {
  return deviceSection.rows.map(record => ({ deviceSection, record }));
}

/** Values only the rows that are sliced. */
function createEntryList(
  review: Review,
  entries: CountedEntry[],
): RowList<EntryRow> {
  return {
    length: entries.length,
    slice: (start, end) =>
      entries.slice(start, end).map(entry => createEntryRow(review, entry)),
  };
}

function createEntryRow(
  review: Review,
  { deviceSection, record }: CountedEntry,
): EntryRow {
  const { product, retailAmount } = valueEntry(review.catalog, record);
  return {
    ...record,
    deviceSectionId: getDeviceSectionId(deviceSection),
    deviceName: getDeviceName(review, deviceSection.deviceId),
    description: describeProduct(product),
    unitPrice: product.unitPrice,
    retailAmount,
    isInMaster: product.source === 'master',
    addedItem: getPricingKind(review.catalog, record.code)
      ? findAddedItem(review.catalog, record.code)
      : undefined,
    isAdjusted:
      findAppliedAdjustment(review.count, deviceSection, record) !== undefined,
  };
}
