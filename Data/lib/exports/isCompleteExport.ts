import { findListedItem } from '../item-master/findMasterItem';
import type { Catalog } from '../valuation/catalog';
import type { ExportFormat, ExportMode } from './exportOptions';

/**
 * Whether a file holds every entry and every keyed price. A price line carries
 * its price in its code, but JSON and ASC have no field for an added item's.
 */
export function isCompleteExport(
  format: ExportFormat,
  mode: ExportMode,
  catalog: Catalog,
): boolean {
  return mode === 'detailed' && (format === 'csv' || !hasAddedPrices(catalog));
}

function hasAddedPrices(catalog: Catalog): boolean {
  return [...catalog.addedItemsByKey.values()].some(
    ({ code, unitPrice }) =>
      unitPrice !== undefined &&
      findListedItem(catalog, code)?.unitPrice === undefined,
  );
}
