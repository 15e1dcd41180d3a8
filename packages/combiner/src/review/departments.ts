import { arePagesIdentical, type Pages } from '@shelftally/data/pages';
import type { CountRecord } from '@shelftally/data/schema';
import {
  type DepartmentTotals,
  listDepartmentTotals,
  sortDepartments,
} from '@shelftally/data/totals/departmentTotals';
import { sumTotals } from '@shelftally/data/totals/totals';
import type { Catalog } from '@shelftally/data/valuation/catalog';

import { groupRows } from '../collections';
import type { Upload } from '../uploads/parseUpload';
import type { Review } from './review';

interface CacheEntry {
  catalog: Catalog;
  pages: Pages<CountRecord>;
  subtotals: DepartmentTotals[];
}

const cacheByUpload = new WeakMap<Upload, CacheEntry>();

/** Returns no rows unless the master has a department column. */
export function listDepartments({
  count,
  catalog,
}: Review): DepartmentTotals[] {
  if (!catalog.master.metadata?.hasDepartments) return [];
  const sectionCountsByUpload = groupRows(
    count.sectionCounts,
    ({ upload }) => upload,
  );
  const subtotals = [...sectionCountsByUpload].flatMap(
    ([upload, sectionCounts]) =>
      getSubtotals(
        upload,
        sectionCounts.map(({ rows }) => rows),
        catalog,
      ),
  );
  return sortDepartments(
    Array.from(
      groupRows(subtotals, row => row.department),
      ([department, rows]) => ({ department, ...sumTotals(rows) }),
    ),
  );
}

/** Prices an upload again only when its counted pages or the catalog changed. */
function getSubtotals(
  upload: Upload,
  pages: Pages<CountRecord>,
  catalog: Catalog,
): DepartmentTotals[] {
  const entry = cacheByUpload.get(upload);
  if (entry?.catalog === catalog && arePagesIdentical(entry.pages, pages)) {
    return entry.subtotals;
  }
  const subtotals = listDepartmentTotals(pages, catalog);
  cacheByUpload.set(upload, { catalog, pages, subtotals });
  return subtotals;
}
