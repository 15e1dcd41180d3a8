import { createMessage, type Message } from '../../../i18n/message';
import type { MasterItem } from '../../../schema';
import type { RowPosition } from '../../../tables/row';
import { roundQuantity } from '../../../valuation/money';
import { addRowIssue, type RowReport } from '../rowReport';
import { MAX_CODE_COUNT } from './createCodeReader';

export interface CollectedItems {
  /** Their `code`s are unique. */
  items: MasterItem[];
  duplicateCount: number;
  /** Set when `addsRepeatedStock` changes an on-hand quantity. */
  repeatedStockQuestion: Message | null;
  /** Set when two joined sheets give a code different prices. Their order does not show which is current. */
  sheetPriceQuestion: Message | null;
}

interface ItemCollector {
  /** Takes ownership of `item`, which is mutated. */
  addItem(item: MasterItem, position: RowPosition): void;
  getResult(): CollectedItems;
}

/**
 * The last row of a code wins, unless it has no description and a price of zero.
 * Rows with one barcode but different SKUs are different items: each gets its SKU
 * as `code`, and they share the barcode.
 */
export function createItemCollector(
  report: RowReport,
  addsRepeatedStock: boolean,
): ItemCollector {
  const itemsByCode = new Map<string, MasterItem>();
  const stockedItemsBySku = new Map<string, MasterItem>();
  const sharedCodes = new Set<string>();
  const sheetNamesByItem = new Map<MasterItem, string>();
  let duplicateCount = 0;
  let repeatedStockQuestion: Message | null = null;
  let sheetPriceQuestion: Message | null = null;

  function addItem(item: MasterItem, position: RowPosition): void {
    if (position.sheetName) sheetNamesByItem.set(item, position.sheetName);
    if (item.alternateCodes && item.onHandQuantity) {
      joinBarcodeRow(item, item.alternateCodes);
    }
    const { code } = item;
    const earlierItem = itemsByCode.get(code);
    if (!earlierItem && sharedCodes.size === 0) {
      itemsByCode.set(code, item);
      return;
    }
    if (earlierItem && areDistinctItems(earlierItem, item)) {
      sharedCodes.add(code);
      itemsByCode.delete(code);
      storeItem(promoteLastCode(earlierItem), position);
      addRowIssue(
        report,
        'ignored',
        position,
        createMessage('masterImport.rows.sharedCode', { code }),
      );
    }
    storeItem(sharedCodes.has(code) ? promoteLastCode(item) : item, position);
  }

  /**
   * Some systems repeat an item's row, stock included, for each of its barcodes.
   * Such a row gets the first row's `code`, so that the stock is not doubled unasked.
   */
  function joinBarcodeRow(item: MasterItem, alternateCodes: string[]): void {
    const sku = alternateCodes.at(-1) ?? '';
    const firstItem = stockedItemsBySku.get(sku);
    if (!firstItem) {
      stockedItemsBySku.set(sku, item);
    } else if (firstItem.code !== sku && hasSameValues(firstItem, item)) {
      askAboutStock(sku, firstItem, item);
      item.alternateCodes = [item.code, ...alternateCodes].filter(
        code => code !== firstItem.code,
      );
      item.code = firstItem.code;
    }
  }

  function storeItem(item: MasterItem, position: RowPosition): void {
    const earlierItem = itemsByCode.get(item.code);
    itemsByCode.set(
      item.code,
      earlierItem ? mergeItems(earlierItem, item, position) : item,
    );
  }

  function mergeItems(
    earlierItem: MasterItem,
    laterItem: MasterItem,
    position: RowPosition,
  ): MasterItem {
    duplicateCount++;
    const isPlaceholder =
      laterItem.unitPrice === 0 &&
      laterItem.description === '' &&
      earlierItem.description !== '';
    const item = isPlaceholder ? earlierItem : laterItem;
    const replacedItem = isPlaceholder ? laterItem : earlierItem;
    reportReplacedPrice(earlierItem, item, position);
    mergeStock(replacedItem, item);
    addAlternateCodes(replacedItem, item);
    return item;
  }

  function reportReplacedPrice(
    earlierItem: MasterItem,
    { code, unitPrice: price = 0 }: MasterItem,
    position: RowPosition,
  ): void {
    const earlierPrice = earlierItem.unitPrice ?? 0;
    if (price === earlierPrice) return;
    const { sheetName = '' } = position;
    const earlierSheetName = sheetNamesByItem.get(earlierItem) ?? sheetName;
    if (earlierPrice !== 0 && earlierSheetName !== sheetName) {
      sheetPriceQuestion ??= createMessage(
        'masterImport.questions.sheetPrices',
        { code, earlierPrice, earlierSheetName, price, sheetName },
      );
    }
    const reason = createMessage('masterImport.rows.replacedPrice', {
      code,
      price,
      earlierPrice,
    });
    addRowIssue(report, 'ignored', position, reason);
  }

  function mergeStock(earlierItem: MasterItem, item: MasterItem): void {
    if (!earlierItem.onHandQuantity) return;
    askAboutStock(item.code, earlierItem, item);
    if (!addsRepeatedStock) return;
    item.onHandQuantity = roundQuantity(
      earlierItem.onHandQuantity + (item.onHandQuantity ?? 0),
    );
  }

  function askAboutStock(
    code: string,
    { onHandQuantity: earlierQuantity = 0 }: MasterItem,
    { onHandQuantity: quantity = 0 }: MasterItem,
  ): void {
    repeatedStockQuestion ??= createMessage(
      'masterImport.questions.repeatedStock',
      { code, earlierQuantity, quantity },
    );
  }

  return {
    addItem,
    getResult: () => ({
      items: Array.from(itemsByCode.values()),
      duplicateCount,
      repeatedStockQuestion,
      sheetPriceQuestion,
    }),
  };
}

/** Puts the added codes first, so that the SKU stays last. */
function addAlternateCodes(
  { alternateCodes }: MasterItem,
  item: MasterItem,
): void {
  if (!alternateCodes) return;
  const ownCodes = item.alternateCodes ?? [];
  const addedCodes = alternateCodes.filter(code => !ownCodes.includes(code));
  item.alternateCodes = [...addedCodes, ...ownCodes].slice(1 - MAX_CODE_COUNT);
}

function hasSameValues(first: MasterItem, second: MasterItem): boolean {
  return (
    first.description === second.description &&
    first.unitPrice === second.unitPrice &&
    first.onHandQuantity === second.onHandQuantity
  );
}

function areDistinctItems(first: MasterItem, second: MasterItem): boolean {
  const sku = first.alternateCodes?.at(-1);
  if (sku && second.alternateCodes) return !second.alternateCodes.includes(sku);
  // One item's barcode can be the only code of another.
  return (
    Boolean(sku ?? second.alternateCodes) &&
    first.description !== second.description
  );
}

/** Barcode columns rank first, so the last code is the SKU where a row has one. */
function promoteLastCode(item: MasterItem): MasterItem {
  if (!item.alternateCodes) return item;
  const codes = [item.code, ...item.alternateCodes];
  item.code = codes.pop() ?? item.code;
  item.alternateCodes = codes;
  return item;
}
