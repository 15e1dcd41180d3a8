import { weakMapMemoize } from 'reselect';

import { findListedIndex } from '../item-master/findMasterItem';
import type { Page } from '../pages';
import type { CountRecord } from '../schema';
import type { Catalog } from './catalog';

/**
 * Returns the `findListedIndex` of each row. Matching is half the work of a view,
 * so all views share the result, and after a scan only one page is matched again.
 */
export const matchPage = weakMapMemoize(
  (catalog: Catalog, page: Page<Pick<CountRecord, 'code'>>) =>
    page.map(({ code }) => findListedIndex(catalog, code)),
);
