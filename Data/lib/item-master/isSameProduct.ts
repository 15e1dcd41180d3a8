import { listMatchKeys } from '../codes/matchKeys';
import { findMasterItem } from './findMasterItem';
import type { MasterIndex } from './masterIndex';

/** True when two codes are forms of one code, or find the same master item. */
export function isSameProduct(
  masterIndex: MasterIndex,
  firstCode: string,
  secondCode: string,
): boolean {
  const firstKeys = listMatchKeys(firstCode, false);
  if (listMatchKeys(secondCode, false).some(key => firstKeys.includes(key))) {
    return true;
  }

  const firstItem = findMasterItem(masterIndex, firstCode);
  return (
    firstItem !== undefined &&
    firstItem.code === findMasterItem(masterIndex, secondCode)?.code
  );
}
