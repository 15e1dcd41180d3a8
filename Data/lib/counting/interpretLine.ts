import { findMasterItem } from '../item-master/findMasterItem';
import { findProduct } from '../valuation/findProduct';
import { classifyLine, type LineShape } from './classifyLine';
import { type CountingState, isQuantityExpected } from './countingState';
import { isLengthAllowed, isQuantityAutomatic } from './handleCode';
import { isShapedLikePriceLine, splitPriceLine } from './keyedPrice';
import type { Line } from './line';
import type { CountingContext } from './transition';

type Interpretation =
  | 'quantity'
  | 'code'
  | 'quantityOrCode'
  | 'priceLine'
  /** A decimal number that is too long for a quantity, and is no item's code. */
  | 'unknownDecimal';

const MAX_QUESTIONED_DIGIT_COUNT = 4;
const MAX_STRAY_DECIMAL_LENGTH = 6;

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
  if (shape === 'code') return 'code';
  if (isQuantityExpected(state)) {
    return interpretExpectedQuantity(state, text, shape, context);
  }
  if (shape === 'expression') {
    // In a currency without decimals, only the mode tells `12*8` from a price line.
    const priceText = splitPriceLine(text)?.priceText;
    return priceText && (isCountingByPrice || /[.,]/.test(priceText))
      ? 'priceLine'
      : 'quantity';
  }

  const isListedCode = catalog.itemsByCode.has(text);
  if (shape === 'decimal' && isCountingByPrice && !isListedCode) {
    return 'priceLine';
  }
  if (shape === 'longNumber' || origin === 'manual' || isListedCode) {
    return mayBeQuantityOfBarcode(state, text, shape, context)
      ? 'quantityOrCode'
      : 'code';
  }
  return shape === 'decimal' && text.length > MAX_STRAY_DECIMAL_LENGTH
    ? 'unknownDecimal'
    : 'quantity';
}

function interpretExpectedQuantity(
  { isPreviousItemOn }: CountingState,
  text: string,
  shape: LineShape,
  { catalog }: CountingContext,
): Interpretation {
  if (shape === 'expression' || shape === 'shortNumber') return 'quantity';
  // Nothing but a code ends Previous item, so there any long number may be one.
  const mayBeCode =
    (isPreviousItemOn && shape !== 'decimal') || findMasterItem(catalog, text);
  return mayBeCode ? 'quantityOrCode' : 'quantity';
}

/** True when `text` follows a barcode's automatic 1, and as a code would be saved without a prompt. */
function mayBeQuantityOfBarcode(
  { lastItem, automaticEntryCount }: CountingState,
  text: string,
  shape: LineShape,
  { settings, catalog }: CountingContext,
): boolean {
  const maxDigitCount = Math.max(
    MAX_QUESTIONED_DIGIT_COUNT,
    String(settings.maxQty).length,
  );
  return (
    lastItem !== null &&
    automaticEntryCount > 0 &&
    classifyLine(lastItem.code, settings.maxQty) === 'code' &&
    (shape !== 'longNumber' || text.length <= maxDigitCount) &&
    isQuantityAutomatic(settings) &&
    isLengthAllowed(text, settings) &&
    (!settings.validateMaster ||
      findProduct(catalog, text).source !== 'unknown')
  );
}
