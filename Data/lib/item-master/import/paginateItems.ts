import type { BatchJob } from '../../batchJob';
import { freezePages, type Page, type Pages } from '../../pages';
import type { MasterItem } from '../../schema';

const MAX_PAGE_ITEMS = 1000;
const PAGES_PER_BATCH = 20;

// Android's CursorWindow cannot read a row over 2 MB.
const MAX_PAGE_BYTES = 1_000_000;

// Upper bounds in JSON: a `\u0001` escape, and an item's keys and numbers.
const MAX_CHARACTER_BYTES = 6;
const MAX_ITEM_OVERHEAD_BYTES = 250;

/** Splits items into pages that are under 1 MB as UTF-8 JSON. */
export function* paginateItems(
  items: MasterItem[],
): BatchJob<Pages<MasterItem>> {
  const pages: Page<MasterItem>[] = [];
  let start = 0;
  while (start < items.length) {
    let page = items.slice(start, start + MAX_PAGE_ITEMS);
    while (estimateMaxBytes(page) >= MAX_PAGE_BYTES) {
      page = page.slice(0, Math.ceil(page.length / 2));
    }
    pages.push(page);
    start += page.length;
    if (pages.length % PAGES_PER_BATCH === 0) yield 1;
  }
  return freezePages(pages);
}

function estimateMaxBytes(page: MasterItem[]): number {
  const characterCount = page.reduce(
    (
      count,
      { code, description, department = '', unit = '', alternateCodes, pack },
    ) =>
      count +
      code.length +
      description.length +
      department.length +
      unit.length +
      (alternateCodes?.join().length ?? 0) +
      (pack?.baseCode.length ?? 0),
    0,
  );
  return (
    characterCount * MAX_CHARACTER_BYTES + page.length * MAX_ITEM_OVERHEAD_BYTES
  );
}
