import type { BatchJob } from '../../../batchJob';
import { stripLeadingZeros } from '../../../codes/digits';
import { createMessage, type Message } from '../../../i18n/message';
import type { MasterItem } from '../../../schema';
import type { RowPosition } from '../../../tables/row';
import { roundQuantity } from '../../../valuation/money';
import { createExcerpt } from '../cleanCell';
import { addRowIssue, type RowReport } from '../rowReport';

type Pack = NonNullable<MasterItem['pack']>;
type PackFault = 'unknownBaseItem' | 'invalidPackSize' | 'circularPack';

/** Null marks a code that several items have. */
type BaseItems = Map<string, MasterItem | null>;

export interface PackQuestions {
  /** Set unless the prices confirm that at least half of the packs are packs. */
  baseItemQuestion: Message | null;
  /** Set when `addsPackStock` changes an on-hand quantity. */
  packStockQuestion: Message | null;
}

const ITEMS_PER_BATCH = 5000;

/** A pallet of cases of cartons has a depth of 3. A longer chain is taken for a cycle. */
const MAX_PACK_DEPTH = 10;

/**
 * Replaces each `pack.baseCode`, which is any code of any item, with the `code`
 * of an item that is no pack. A pack that cannot be resolved becomes a plain item.
 */
export function* resolvePacks(
  items: MasterItem[],
  positionsByPackItem: ReadonlyMap<MasterItem, RowPosition>,
  report: RowReport,
  addsPackStock: boolean,
): BatchJob<PackQuestions> {
  if (positionsByPackItem.size === 0) {
    return { baseItemQuestion: null, packStockQuestion: null };
  }
  const baseItems = yield* indexItems(items);
  let packCount = 0;
  const results = new Map<MasterItem, Pack | PackFault | null>();
  for (const item of positionsByPackItem.keys()) {
    results.set(item, resolvePack(item, baseItems));
    if (++packCount % ITEMS_PER_BATCH === 0) yield 1;
  }
  // Only now, because a chain is followed through the packs as written.
  positionsByPackItem.forEach((position, item) => {
    const result = results.get(item);
    if (typeof result === 'string') {
      const reason = createMessage(`masterImport.rows.${result}`, {
        code: createExcerpt(item.pack?.baseCode),
      });
      addRowIssue(report, 'ignored', position, reason);
    }
    if (!result || typeof result === 'string') delete item.pack;
    else item.pack = result;
  });

  let packStockQuestion: Message | null = null;
  for (const [item, position] of positionsByPackItem) {
    const question = createStockQuestion(item, baseItems);
    packStockQuestion ??= question;
    if (!question || addsPackStock) continue;
    const reason = createMessage('masterImport.rows.repeatedPackStock', {
      code: createExcerpt(item.pack?.baseCode),
    });
    addRowIssue(report, 'ignored', position, reason);
    delete item.onHandQuantity;
  }
  return {
    baseItemQuestion: createBaseItemQuestion(
      [...positionsByPackItem.keys()],
      baseItems,
    ),
    packStockQuestion,
  };
}

/** "Base SKU" beside "Case qty" can also be a variant's parent and the supplier's case size. */
function createBaseItemQuestion(
  items: MasterItem[],
  baseItems: BaseItems,
): Message | null {
  const packItems = items.filter(item => item.pack);
  const unconfirmedItems = packItems.filter(
    item => !hasPackPrice(item, baseItems),
  );
  const [item] = unconfirmedItems;
  if (!item?.pack || unconfirmedItems.length * 2 <= packItems.length) {
    return null;
  }
  return createMessage('masterImport.questions.baseItem', {
    code: createExcerpt(item.code),
    size: item.pack.size,
    baseCode: createExcerpt(item.pack.baseCode),
  });
}

/** Whether the ratio to the base item's price is nearer to `pack.size` than to 1, on a logarithmic scale. */
function hasPackPrice(
  { pack, unitPrice = NaN }: MasterItem,
  baseItems: BaseItems,
): boolean {
  if (!pack) return false;
  const ratio = unitPrice / (findBaseItem(pack, baseItems)?.unitPrice ?? NaN);
  return Math.abs(Math.log(ratio / pack.size)) < Math.abs(Math.log(ratio));
}

/**
 * Some systems list as a pack's stock the packs that its base item's stock would
 * fill. Returns null unless `onHandQuantity` can be read that way.
 */
function createStockQuestion(
  { code, pack, onHandQuantity }: MasterItem,
  baseItems: BaseItems,
): Message | null {
  if (!pack || !onHandQuantity) return null;
  const baseQuantity = findBaseItem(pack, baseItems)?.onHandQuantity;
  if (
    baseQuantity === undefined ||
    countWholePacks(baseQuantity / pack.size) !==
      countWholePacks(onHandQuantity)
  ) {
    return null;
  }
  return createMessage('masterImport.questions.packStock', {
    code: createExcerpt(code),
    quantity: onHandQuantity,
    baseQuantity,
  });
}

function countWholePacks(quantity: number): number {
  return Math.trunc(roundQuantity(quantity));
}

function findBaseItem(
  { baseCode }: Pack,
  baseItems: BaseItems,
): MasterItem | null {
  return baseItems.get(stripLeadingZeros(baseCode)) ?? null;
}

/** A spreadsheet can strip the leading zeros of one column and not of another. */
function* indexItems(items: MasterItem[]): BatchJob<BaseItems> {
  const baseItems: BaseItems = new Map();
  for (let start = 0; start < items.length; start += ITEMS_PER_BATCH) {
    items.slice(start, start + ITEMS_PER_BATCH).forEach(item => {
      const addCode = (code: string): void => {
        const key = stripLeadingZeros(code);
        const otherItem = baseItems.get(key);
        baseItems.set(
          key,
          otherItem === undefined || otherItem === item ? item : null,
        );
      };
      addCode(item.code);
      item.alternateCodes?.forEach(addCode);
    });
    yield 1;
  }
  return baseItems;
}

/** Returns null for a single unit that names itself as its base item. */
function resolvePack(
  packItem: MasterItem,
  baseItems: BaseItems,
): Pack | PackFault | null {
  let item = packItem;
  let size = 1;
  for (let depth = 0; item.pack; depth++) {
    const baseItem = findBaseItem(item.pack, baseItems);
    if (baseItem === item) break;
    if (!baseItem) return 'unknownBaseItem';
    if (item.pack.size <= 0) return 'invalidPackSize';
    if (depth === MAX_PACK_DEPTH) return 'circularPack';
    size *= item.pack.size;
    item = baseItem;
  }
  return item === packItem ? null : { baseCode: item.code, size };
}
