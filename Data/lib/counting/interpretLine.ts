import { findMasterItem } from '../item-master/findMasterItem';
import { hasExactCode } from '../item-master/masterIndex';
import { findProduct } from '../valuation/findProduct';
import { classifyLine, isKeypadText, type LineShape } from './classifyLine';
import { type CountingState, isQuantityExpected } from './countingState';
import { isLengthAllowed, isQuantityAutomatic } from './handleCode';
import { isShapedLikePriceLine, splitPriceLine } from './keyedPrice';
import { isScan } from './keyTiming';
import type { Line } from './line';
import type { CountingContext } from './transition';

type Interpretation =
  | 'quantity'
  | 'code'
  | 'quantityOrCode'
  | 'priceLine'
  /** No item's code, and shaped like a price or a mistyped command. */
  | 'unlikelyCode';

const MAX_QUESTIONED_DIGIT_COUNT = 4;
const MAX_STRAY_DECIMAL_LENGTH = 6;
/** 3 digits are far more often a quantity than a barcode. */
const MIN_LIKELY_CODE_LENGTH = 4;

/** Decides what a line means that is neither a command nor an answer. */
export function interpretLine(
  state: CountingState,
  line: Line,
  context: CountingContext,
): Interpretation {
  const { text, origin } = line;
  const { settings, catalog } = context;
  const isCountingByPrice = state.priceDepartmentNumber !== null;
  if (
    isCountingByPrice &&
    isShapedLikePriceLine(text, catalog.currencyDecimals)
  ) {
    return 'priceLine';
  }
  if (origin === 'quantityField') return 'quantity';

  const shape = classifyLine(text, settings.maxQty);
  if (shape === 'code') {
    return isMistypedCommand(line, context) ? 'unlikelyCode' : 'code';
  }
  if (isQuantityExpected(state)) {
    return interpretExpectedQuantity(state, line, shape, context);
  }
  if (shape === 'expression') {
    // In a currency without decimals, only the mode tells `12*8` from a price line.
    const priceText = splitPriceLine(text)?.priceText;
    return priceText && (isCountingByPrice || /[.,]/.test(priceText))
      ? 'priceLine'
      : 'quantity';
  }

  const isListed = hasExactCode(catalog, text);
  if (shape === 'decimal' && isCountingByPrice && !isListed) {
    return 'priceLine';
  }
  if (shape === 'longNumber' || origin === 'manual' || isListed) {
    return mayBeQuantityOfBarcode(state, text, shape, context)
      ? 'quantityOrCode'
      : 'code';
  }
  return shape === 'decimal' && text.length > MAX_STRAY_DECIMAL_LENGTH
    ? 'unlikelyCode'
    : 'quantity';
}

/** True for keys such as `2/205` or `24//5`, which only a scanner would send as a code. */
function isMistypedCommand(
  { text, origin, keyIntervals }: Line,
  { catalog }: CountingContext,
): boolean {
  return (
    origin === 'scan' &&
    text.includes('/') &&
    isKeypadText(text) &&
    keyIntervals !== undefined &&
    !isScan({ text, keyIntervals }) &&
    findProduct(catalog, text).source === 'unknown'
  );
}

function interpretExpectedQuantity(
  { isPreviousItemOn, prompt }: CountingState,
  { text, keyIntervals = [] }: Line,
  shape: LineShape,
  { catalog }: CountingContext,
): Interpretation {
  // The waiting item's own code is most likely a second trigger pull.
  if (text === prompt?.item?.code) {
    return text.length >= MIN_LIKELY_CODE_LENGTH ? 'code' : 'quantityOrCode';
  }
  if (shape === 'expression' || shape === 'shortNumber') return 'quantity';
  const isScanned = isScan({ text, keyIntervals });
  const isListed =
    shape === 'longNumber'
      ? findMasterItem(catalog, text)
      : hasExactCode(catalog, text);
  // Only a code turns `isPreviousItemOn` off, so any long number may then be a code.
  return isScanned || isListed || (isPreviousItemOn && shape !== 'decimal')
    ? 'quantityOrCode'
    : 'quantity';
}

/** True when `text` follows a barcode's automatic 1, and as a code would be saved without a prompt. */
function mayBeQuantityOfBarcode(
  { lastItem, automaticEntryCount, removedEntries }: CountingState,
  text: string,
  shape: LineShape,
  { settings, catalog }: CountingContext,
): boolean {
  const maxDigitCount = Math.max(
    MAX_QUESTIONED_DIGIT_COUNT,
    String(settings.maxQty).length,
  );
  // After `--` undoes a double trigger pull, the newest entry is an automatic 1 again.
  const item = automaticEntryCount > 0 ? lastItem : removedEntries.at(-1);
  if (!item) return false;
  return (
    classifyLine(item.code, settings.maxQty) === 'code' &&
    (shape !== 'longNumber' || text.length <= maxDigitCount) &&
    isQuantityAutomatic(settings) &&
    isLengthAllowed(text, settings) &&
    (!settings.validateMaster ||
      findProduct(catalog, text).source !== 'unknown')
  );
}
