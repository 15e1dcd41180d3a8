import type { BatchJob } from '../batchJob';
import { getProductKey } from '../codes/matchKeys';
import { parseScaleLabel } from '../codes/parseScaleLabel';
import { describeList } from '../exports/describeList';
import { groupByProduct, type ProductGroup } from '../exports/groupByProduct';
import { forEachInBatches } from '../exports/rowBatches';
import { createMessage, type Message } from '../i18n/message';
import { InputError } from '../InputError';
import { listMatchingItems } from '../item-master/listMatchingItems';
import {
  countItemsByDepartment,
  findItemByCode,
} from '../item-master/masterIndex';
import { TRIAL_ENTRY_LIMIT } from '../licence/trialLimit';
import type { CountSource } from '../reports/reportModel';
import type { MasterItem } from '../schema';
import type { Catalog } from '../valuation/catalog';
import { describeDepartment } from '../valuation/describeProduct';
import type { DepartmentKey } from '../valuation/findProduct';
import { getStockUnits } from '../valuation/valueEntry';

/** A quantity of one item, in the units of the POS. */
export interface StockLine {
  code: string;
  description: string;
  quantity: number;
}

/** A master item, or the `getProductKey` of a code that the master lacks. */
export type StockKey = MasterItem | string;

export interface StockCount {
  catalog: Catalog;
  /** Packs and scale labels are converted to their item's units, and not rounded. */
  lines: Map<StockKey, StockLine>;
  /** The uncounted items that are known to have no stock of their own. */
  zeroLines: Map<StockKey, StockLine>;
  /** The items that a shared code may have counted, whose quantities are therefore unknown. */
  ambiguousItems: Set<MasterItem>;
  priceLineNotice: Message | null;
}

export function* countStock(source: CountSource): BatchJob<StockCount> {
  const { pages, catalog } = source;
  const lines = new Map<StockKey, StockLine>();
  const ambiguousItems = new Set<MasterItem>();
  const priceLineDepartments = new Set<DepartmentKey>();

  function addGroup({ code, product, quantity }: ProductGroup): void {
    if (product.source === 'priceLine') {
      priceLineDepartments.add(product.department);
      return;
    }
    const units = getStockUnits(catalog, {
      product,
      unitCount: quantity * product.unitCount,
    });
    if (units && product.source !== 'addedItem') {
      const { item, unitCount } = units;
      const earlierQuantity = lines.get(item)?.quantity ?? 0;
      lines.set(item, createLine(item, earlierQuantity + unitCount));
    } else {
      const description = product.item?.description ?? '';
      lines.set(getProductKey(code), { code, description, quantity });
      listCandidateItems(catalog, code).forEach(item =>
        ambiguousItems.add(item),
      );
    }
  }

  yield* forEachInBatches(
    yield* groupByProduct(pages, catalog, () => null),
    addGroup,
  );
  const { zeroedDepartments, priceLineNotice } = excludePriceLineDepartments(
    source,
    [...priceLineDepartments],
  );
  const stock = { catalog, lines, ambiguousItems, priceLineNotice };
  return {
    ...stock,
    zeroLines: yield* listZeroLines(stock, zeroedDepartments),
  };
}

/** Returns the counted line that includes the units of the pack `item`. */
export function findBaseLine(
  { catalog, lines }: Pick<StockCount, 'catalog' | 'lines'>,
  item: MasterItem,
): StockLine | undefined {
  const baseItem = findBaseItem(catalog, item);
  return baseItem && lines.get(baseItem);
}

/** @throws InputError when the trial limit removed entries from the count. */
export function checkTrialLimit({ omittedEntryCount }: CountSource): void {
  if (omittedEntryCount === 0) return;
  throw new InputError(
    createMessage('posFile.errors.trial', { limit: TRIAL_ENTRY_LIMIT }),
  );
}

function createLine(
  { code, description }: MasterItem,
  quantity: number,
): StockLine {
  return { code, description, quantity };
}

function findBaseItem(
  catalog: Catalog,
  { pack }: MasterItem,
): MasterItem | undefined {
  return pack && findItemByCode(catalog, pack.baseCode);
}

/** Returns the items that share `code`, directly or as a scale label, and their base items. */
function listCandidateItems(catalog: Catalog, code: string): MasterItem[] {
  const labelCodes = catalog.labelPatterns.flatMap(
    pattern => parseScaleLabel(code, pattern)?.itemCodes ?? [],
  );
  return [code, ...labelCodes]
    .flatMap(itemCode => listMatchingItems(catalog, itemCode))
    .flatMap(item => [item, findBaseItem(catalog, item) ?? item]);
}

function* listZeroLines(
  stock: Omit<StockCount, 'zeroLines'>,
  zeroedDepartments: Set<string>,
): BatchJob<StockCount['zeroLines']> {
  function hasNoStock(item: MasterItem): boolean {
    const isDepartmentZeroed = zeroedDepartments.has(item.department ?? '');
    if (!item.pack) return isDepartmentZeroed;
    if (!item.onHandQuantity) return false;
    // A pack's own stock would be counted twice once its base item includes it.
    return isDepartmentZeroed || findBaseLine(stock, item) !== undefined;
  }

  const { catalog, lines, ambiguousItems } = stock;
  const zeroLines: StockCount['zeroLines'] = new Map();
  for (const page of catalog.master.pages) {
    page
      .filter(hasNoStock)
      .filter(item => !lines.has(item) && !ambiguousItems.has(item))
      .forEach(item => zeroLines.set(item, createLine(item, 0)));
    yield 0;
  }
  return zeroLines;
}

/** A price line names no item, so any item of its department may be on the shelf. */
function excludePriceLineDepartments(
  { catalog, countedDepartments }: CountSource,
  priceLineDepartments: DepartmentKey[],
): { zeroedDepartments: Set<string>; priceLineNotice: Message | null } {
  const unmatchedDepartments = priceLineDepartments.filter(
    department =>
      !countItemsByDepartment(catalog.master).has(String(department)),
  );
  if (unmatchedDepartments.length > 0) {
    return {
      zeroedDepartments: new Set(),
      priceLineNotice: createMessage('posFile.priceLines.unmatched', {
        departments: describeList(unmatchedDepartments.map(describeDepartment)),
      }),
    };
  }

  const names = priceLineDepartments.map(String);
  return {
    zeroedDepartments: new Set(
      countedDepartments.filter(name => !names.includes(name)),
    ),
    priceLineNotice:
      names.length === 0
        ? null
        : createMessage('posFile.priceLines.matched', {
            departments: describeList(names),
          }),
  };
}
