import { weakMapMemoize } from 'reselect';

import { getProductKey } from '../codes/matchKeys';
import { findListedItem } from '../item-master/findMasterItem';
import { getLocationKey } from '../locations/locationKey';
import type { Page, Pages } from '../pages';
import type { Entry } from '../schema';
import type { Catalog } from '../valuation/catalog';
import { parsePriceLineCode } from '../valuation/priceLine';
import type { RejectedScan } from './rejectedScan';

/** Returns the rejected scans whose subject is no longer missing, now that `entry` is counted. */
export function findResolvedScans(
  pages: Pages<RejectedScan>,
  entry: Pick<Entry, 'code' | 'area' | 'section'>,
  catalog: Catalog,
): RejectedScan[] {
  return pages
    .flatMap(
      page =>
        indexScans(page, catalog).get(getCodeKey(entry.code, catalog)) ?? [],
    )
    .filter(
      scan =>
        scan.area === '' ||
        scan.section === '' ||
        getLocationKey(scan) === getLocationKey(entry),
    );
}

/** A price for a price line, and otherwise a text that all codes of one item share. */
type SubjectKey = string | number | null;

/** Memoized per page, so that a long list does not slow each scan. */
const indexScans = weakMapMemoize(
  (page: Page<RejectedScan>, catalog: Catalog) => {
    const scansByKey = new Map<SubjectKey, RejectedScan[]>();
    for (const scan of page) {
      for (const key of listSubjectKeys(scan, catalog)) {
        scansByKey.set(key, [...(scansByKey.get(key) ?? []), scan]);
      }
    }
    return scansByKey;
  },
);

function listSubjectKeys(
  { text, subject }: RejectedScan,
  catalog: Catalog,
): Set<SubjectKey> {
  if (subject.kind === 'priceLine') return new Set([subject.unitPrice]);
  // `text` may have been a code after all, although it was read as something else.
  return new Set(
    [subject.code ?? text, text].map(code => getCodeKey(code, catalog)),
  );
}

function getCodeKey(code: string, catalog: Catalog): SubjectKey {
  return (
    parsePriceLineCode(code)?.unitPrice ??
    getProductKey(findListedItem(catalog, code)?.code ?? code)
  );
}
