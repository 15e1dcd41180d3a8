import { weakMapMemoize } from 'reselect';

import { isMasterLoaded } from '@shelftally/data/item-master/masterIndex';
import type { Page } from '@shelftally/data/pages';
import type { CountRecord, Location } from '@shelftally/data/schema';
import type { Catalog } from '@shelftally/data/valuation/catalog';
import { findProduct } from '@shelftally/data/valuation/findProduct';

import { groupRows, sumQuantities } from '../collections';
import { findSectionGaps, type SectionGap } from './findSectionGaps';
import type { Review } from './review';

/** The location is that of one of the code's entries. */
export interface UnknownCodeRow extends Location {
  code: string;
  entryCount: number;
  quantity: number;
}

export function listGaps({ count }: Review): SectionGap[] {
  return findSectionGaps([...count.sectionCounts, ...count.conflicts]);
}

const listUnknownRecords = weakMapMemoize(
  (catalog: Catalog, page: Page<CountRecord>) =>
    page.filter(({ code }) => findProduct(catalog, code).source === 'unknown'),
);

/** Returns the codes that the item master lacks, largest quantity first. */
export const listUnknownCodes = weakMapMemoize(
  ({ count, catalog }: Review): UnknownCodeRow[] => {
    if (!isMasterLoaded(catalog)) return [];
    const recordsByCode = groupRows(
      count.pages.flatMap(page => listUnknownRecords(catalog, page)),
      record => record.code,
    );
    return Array.from(recordsByCode, ([code, records]) => ({
      code,
      area: records[0].area,
      section: records[0].section,
      entryCount: records.length,
      quantity: sumQuantities(records),
    })).sort((first, second) => second.quantity - first.quantity);
  },
);
