import dayjs from 'dayjs';

import type { BatchJob } from '../batchJob';
import { groupByProduct, type ProductGroup } from '../exports/groupByProduct';
import type { DisplayText } from '../i18n/message';
import { getLocationKey } from '../locations/locationKey';
import { sortNaturally } from '../locations/sortNaturally';
import type { Pages } from '../pages';
import type { CountRecord, Location } from '../schema';
import {
  type DepartmentTotals,
  sortDepartments,
} from '../totals/departmentTotals';
import {
  addToTotals,
  createEmptyTotals,
  sumTotals,
  type Totals,
} from '../totals/totals';
import type { Catalog } from '../valuation/catalog';
import type { DepartmentKey, Product } from '../valuation/findProduct';
import { valueProduct } from '../valuation/valueEntry';
import type { ReportSettings } from './reportSettings';

/** One correction by a crew leader. The location is empty when it concerns a price. */
interface AdjustmentRow extends Location {
  createdAt: number;
  /** Empty when the correction concerns a whole section. */
  code: string;
  change: DisplayText;
  reason: string;
}

/** A count, as the outputs for the customer and for the POS read it. */
export interface CountSource {
  /** Oldest first, after the trial limit. */
  pages: Pages<CountRecord>;
  catalog: Catalog;
  /** The departments counted in full, whose uncounted items are missing. */
  countedDepartments: readonly string[];
  /** The number of entries that the trial limit removed from `pages`. */
  omittedEntryCount: number;
}

export interface ReportSource extends CountSource {
  settings: ReportSettings;
  /** Only the combiner has this, and `adjustments`. */
  getCounterName?: (record: CountRecord) => string;
  adjustments?: readonly AdjustmentRow[];
}

interface ProductSummary {
  totals: Totals;
  records: CountRecord[];
}

export type ProductRow = ProductGroup<ProductSummary>;

interface LocationRow extends Location, Totals {}

/** Every figure of the workbook and of the printed report. */
export interface ReportModel extends ReportSource {
  totals: Totals;
  departments: DepartmentTotals[];
  /** `section` is empty. */
  areas: LocationRow[];
  sections: LocationRow[];
  /** In order of first appearance. */
  products: ProductRow[];
  firstCountedAt: number;
  lastCountedAt: number;
  /** A time on the valuation date. */
  valuedAt: number;
}

export function* createReportModel(
  source: ReportSource,
): BatchJob<ReportModel> {
  const { pages, catalog, settings } = source;
  const sections = new Map<string, LocationRow>();
  const departments = new Map<DepartmentKey, DepartmentTotals>();
  let firstCountedAt = Infinity;
  let lastCountedAt = -Infinity;

  function addRecord(
    summary: ProductSummary = { totals: createEmptyTotals(), records: [] },
    record: CountRecord,
    product: Product,
  ): ProductSummary {
    const { area, section, quantity, createdAt } = record;
    const { department } = product;
    const value = valueProduct(catalog, product, quantity);
    [
      summary.totals,
      getOrCreateRow(sections, getLocationKey(record), { area, section }),
      getOrCreateRow(departments, department, { department }),
    ].forEach(totals => addToTotals(totals, quantity, value));
    summary.records.push(record);
    firstCountedAt = Math.min(firstCountedAt, createdAt);
    lastCountedAt = Math.max(lastCountedAt, createdAt);
    return summary;
  }

  const products = yield* groupByProduct(pages, catalog, addRecord);
  const sortedSections = sortNaturally(sections.values(), getLocationKey);
  return {
    ...source,
    totals: sumTotals(sortedSections),
    departments: sortDepartments([...departments.values()]),
    areas: sumByArea(sortedSections),
    sections: sortedSections,
    products,
    firstCountedAt,
    lastCountedAt,
    valuedAt: dayjs(settings.valuationDate || lastCountedAt).valueOf(),
  };
}

function sumByArea(sections: LocationRow[]): LocationRow[] {
  const areas = new Map<string, LocationRow>();
  for (const sectionRow of sections) {
    const { area } = sectionRow;
    const row = getOrCreateRow(areas, area.toUpperCase(), {
      area,
      section: '',
    });
    Object.assign(row, sumTotals([row, sectionRow]));
  }
  return [...areas.values()];
}

function getOrCreateRow<Key, Fields>(
  rows: Map<Key, Fields & Totals>,
  key: Key,
  fields: Fields,
): Fields & Totals {
  let row = rows.get(key);
  if (!row) {
    row = { ...fields, ...createEmptyTotals() };
    rows.set(key, row);
  }
  return row;
}
