import type { MasterItem } from '../schema';
import type { Catalog } from './catalog';

export function findMasterItem(
  catalog: Catalog,
  code: string,
): MasterItem | undefined {
  return catalog.itemsByCode.get(code);
}
