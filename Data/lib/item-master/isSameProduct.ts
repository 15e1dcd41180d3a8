import { listMatchKeys } from '../codes/matchKeys';
import type { Catalog } from './catalog';
import { findMasterItem } from './findMasterItem';

/** True when two codes are forms of one code, or find the same master item. */
export function isSameProduct(
  catalog: Catalog,
  firstCode: string,
  secondCode: string,
): boolean {
  const firstKeys = listMatchKeys(firstCode, false);
  if (listMatchKeys(secondCode, false).some(key => firstKeys.includes(key))) {
    return true;
  }

  const firstItem = findMasterItem(catalog, firstCode);
  return (
    firstItem !== undefined &&
    firstItem.code === findMasterItem(catalog, secondCode)?.code
  );
}
