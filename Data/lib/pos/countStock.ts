import type { BatchJob } from '../batchJob';
import { getProductKey } from '../codes/matchKeys';
import { describeList } from '../exports/describeList';
import { groupByProduct, type ProductGroup } from '../exports/groupByProduct';
import { forEachInBatches } from '../exports/rowBatches';
import { createMessage, type Message } from '../i18n/message';
import { InputError } from '../InputError';
import { listMatchingItems } from '../item-master/listMatchingItems';
import { countItemsByDepartment } from '../item-master/masterIndex';
import { TRIAL_ENTRY_LIMIT } from '../licence/trialLimit';
import type { CountSource } from '../reports/reportModel';
import type { MasterItem } from '../schema';
import type { Catalog } from '../valuation/catalog';
import { describeDepartment } from '../valuation/describeProduct';
import type { DepartmentKey } from '../valuation/findProduct';
import { getStockUnits, valueProduct } from '../valuation/valueEntry';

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
  /** The items that share a counted code, whose quantities are therefore unknown. */
  ambiguousItems: Set<MasterItem>;
  /** The departments whose uncounted items have no stock. */
  zeroedDepartments: Set<string>;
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
    const units = getStockUnits(
      catalog,
      valueProduct(catalog, product, quantity),
    );
    if (units && product.source !== 'addedItem') {
      const { item, unitCount } = units;
      lines.set(item, {
        code: item.code,
        description: item.description,
        quantity: (lines.get(item)?.quantity ?? 0) + unitCount,
      });
    } else {
      const description = product.item?.description ?? '';
      lines.set(getProductKey(code), { code, description, quantity });
      listMatchingItems(catalog, code).forEach(item =>
        ambiguousItems.add(item),
      );
    }
  }

  yield* forEachInBatches(
    yield* groupByProduct(pages, catalog, () => null),
    addGroup,
  );
  return {
    catalog,
    lines,
    ambiguousItems,
    ...excludePriceLineDepartments(source, [...priceLineDepartments]),
  };
}

/** @throws InputError when the trial limit removed entries from the count. */
export function checkTrialLimit({ omittedEntryCount }: CountSource): void {
  if (omittedEntryCount === 0) return;
  throw new InputError(
    createMessage('posFile.errors.trial', { limit: TRIAL_ENTRY_LIMIT }),
  );
}

/** A price line names no item, so any item of its department may be on the shelf. */
function excludePriceLineDepartments(
  { catalog, countedDepartments }: CountSource,
  priceLineDepartments: DepartmentKey[],
): Pick<StockCount, 'zeroedDepartments' | 'priceLineNotice'> {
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
