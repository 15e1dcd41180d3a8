import { isValidGtin } from '../codes/gtin';
import { listMatchKeys } from '../codes/matchKeys';
import { parseScaleLabel, type ScaleLabel } from '../codes/parseScaleLabel';
import type { MasterItem } from '../schema';
import { findItemsByMatchKeys, type MasterIndex } from './masterIndex';

export interface LabelMatch {
  item: MasterItem;
  label: ScaleLabel;
}

/** Returns the item that `code` names, directly or as a scale label. */
export function findMasterItem(
  masterIndex: MasterIndex,
  code: string,
): MasterItem | undefined {
  return (
    findListedItem(masterIndex, code) ?? findLabelMatch(masterIndex, code)?.item
  );
}

/** Returns the exact match, else the only item listed under another form of `code`. */
export function findListedItem(
  masterIndex: MasterIndex,
  code: string,
): MasterItem | undefined {
  const exactItem = masterIndex.itemsByCode.get(code);
  if (exactItem || masterIndex.itemsByCode.size === 0) return exactItem;

  let item = masterIndex.inexactMatches.get(code);
  if (item === undefined) {
    item = findEquivalentItem(masterIndex, code) ?? null;
    masterIndex.inexactMatches.set(code, item);
  }
  return item ?? undefined;
}

function findEquivalentItem(
  masterIndex: MasterIndex,
  code: string,
): MasterItem | undefined {
  const omitsCheckDigits =
    masterIndex.master.metadata?.omitsCheckDigits ?? false;
  const items = findItemsByMatchKeys(
    masterIndex,
    listMatchKeys(code, omitsCheckDigits),
  );
  if (items.every(item => item === items[0])) return items[0];

  // A master that omits check digits can also list a barcode with its check
  // digit. When the prices are equal, either row gives the correct amount.
  const isListedTwice =
    omitsCheckDigits &&
    isValidGtin(code) &&
    items.every(item => item.unitPrice === items[0]?.unitPrice);
  return isListedTwice ? items.at(-1) : undefined;
}

export function findLabelMatch(
  masterIndex: MasterIndex,
  code: string,
): LabelMatch | undefined {
  for (const pattern of masterIndex.labelPatterns) {
    const label = parseScaleLabel(code, pattern);
    if (!label) continue;
    for (const itemCode of label.itemCodes) {
      const item = findListedItem(masterIndex, itemCode);
      if (item) return { item, label };
    }
  }
  return undefined;
}
