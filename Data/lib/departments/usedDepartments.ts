import { weakMapMemoize } from 'reselect';

import type { Page, Pages } from '../pages';
import type { CountRecord } from '../schema';
import type { Catalog } from '../valuation/catalog';
import { getDepartmentKey } from '../valuation/findProduct';
import { parsePriceLineCode } from '../valuation/priceLine';

type CodedRecord = Pick<CountRecord, 'code'>;

const listPageNumbers = weakMapMemoize((page: Page<CodedRecord>) => {
  const numbers = new Set<number>();
  page.forEach(({ code }) => {
    const priceLine = parsePriceLineCode(code);
    if (priceLine) numbers.add(priceLine.departmentNumber);
  });
  return [...numbers];
});

/** Returns the department numbers that have price lines. */
export function listUsedDepartmentNumbers(
  pages: Pages<CodedRecord>,
): Set<number> {
  return new Set(pages.flatMap(page => listPageNumbers(page)));
}

/** Returns the names of the departments that have price lines. */
export function listUsedDepartmentNames(
  pages: Pages<CodedRecord>,
  catalog: Catalog,
): Set<string> {
  return new Set(
    Array.from(listUsedDepartmentNumbers(pages), number =>
      getDepartmentKey(catalog, number),
    ).filter(key => typeof key === 'string'),
  );
}
