import type { Catalog } from '@shelftally/data/item-master/catalog';
import type { Pages } from '@shelftally/data/pages';
import type { CountRecord } from '@shelftally/data/schema';
import {
  type DepartmentTotals,
  listDepartmentTotals,
  sortDepartments,
} from '@shelftally/data/totals/departmentTotals';
import { sumTotals, type Totals } from '@shelftally/data/totals/totals';

import { groupRows } from '../collections';
import type { Upload } from '../uploads/parseUpload';
import type { Review } from './review';

type DepartmentRow = Totals & Pick<DepartmentTotals, 'department'>;

interface CacheEntry {
  catalog: Catalog;
  pages: Pages<CountRecord>;
  subtotals: DepartmentRow[];
}

const cacheByUpload = new WeakMap<Upload, CacheEntry>();

/** Returns no rows unless the master has a department column. */
export function listDepartments({ count, catalog }: Review): DepartmentRow[] {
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
): DepartmentRow[] {
  const entry = cacheByUpload.get(upload);
  if (entry?.catalog === catalog && hasSamePages(entry.pages, pages)) {
    return entry.subtotals;
  }
  const subtotals = listDepartmentTotals(pages, catalog);
  cacheByUpload.set(upload, { catalog, pages, subtotals });
  return subtotals;
}

function hasSamePages(first: Pages<unknown>, second: Pages<unknown>): boolean {
  return (
    first.length === second.length &&
    first.every((page, index) => page === second[index])
  );
}
