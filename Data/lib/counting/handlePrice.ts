import { isNumeric } from '../codes/digits';
import { createMessage } from '../i18n/message';
import { MAX_DEPARTMENT_NUMBER } from '../schema';
import { type CurrencyRules, findAddedItem } from '../valuation/catalog';
import { findProduct, type Product } from '../valuation/findProduct';
import { formatPriceLineCode } from '../valuation/priceLine';
import {
  type CountingState,
  discardPendingItem,
  type ScannedItem,
} from './countingState';
import { requestQuantity } from './handleCode';
import {
  acceptEntry,
  amendNewestEntry,
  getQuantityRules,
} from './handleQuantity';
import {
  parseKeyedPrice,
  type PriceErrorCause,
  splitPriceLine,
} from './keyedPrice';
import { parseQuantity } from './quantity';
import { describeRejectionReason, type RejectionReason } from './rejectedScan';
import { rejectLine, rejectPendingInput } from './rejectLine';
import {
  chainTransitions,
  type CountingContext,
  createWarningOutcomes,
  type Outcome,
  rejectInput,
  type Transition,
} from './transition';

/** Handles `//5` and `//`. `text` follows the slashes. */
export function setPriceDepartment(
  state: CountingState,
  text: string,
  { catalog: { departmentNamesByNumber } }: CountingContext,
): Transition {
  const number = text === '' ? null : Number(text);
  if (number === null && state.priceDepartmentNumber === null) {
    return rejectInput(
      state,
      describeRejectionReason({ kind: 'noPriceDepartment' }),
    );
  }
  if (number !== null && (!isNumeric(text) || number > MAX_DEPARTMENT_NUMBER)) {
    return rejectInput(
      state,
      createMessage('inventory.errors.invalidDepartment'),
    );
  }

  const outcomes: Outcome[] = [{ kind: 'setPriceDepartment' }];
  if (
    number !== null &&
    departmentNamesByNumber.size > 0 &&
    !departmentNamesByNumber.has(number)
  ) {
    const message = createMessage('inventory.notices.unlistedDepartment', {
      number,
    });
    outcomes.push(...createWarningOutcomes(message));
  }
  return chainTransitions(rejectPendingInput(state), nextState => ({
    // With Previous item on, a price line would be read as a quantity.
    state: {
      ...nextState,
      priceDepartmentNumber: number,
      isPreviousItemOn: false,
    },
    outcomes,
  }));
}

/** Handles `2.49*24`. A price alone asks for its quantity, since it may be a stray weight. */
export function handlePriceLine(
  state: CountingState,
  text: string,
  departmentNumber: number,
  context: CountingContext,
): Transition {
  const { currencyDecimals } = context.catalog;
  const rejectPriceLine = (reason: RejectionReason): Transition =>
    rejectLine(discardPendingItem(state), text, reason, context);

  const parts = splitPriceLine(text);
  const price = parseKeyedPrice(parts?.priceText ?? text, currencyDecimals);
  if ('cause' in price) {
    return rejectPriceLine(createPriceRejection(price.cause, context.catalog));
  }
  const item: ScannedItem = {
    code: formatPriceLineCode({ departmentNumber, unitPrice: price.unitPrice }),
    source: 'manual',
    unknown: false,
  };
  if (!parts?.quantityText) return requestQuantity(state, item);

  const result = parseQuantity(parts.quantityText, getQuantityRules(context));
  return 'error' in result
    ? rejectPriceLine({ kind: 'invalidQuantity', error: result.error })
    : acceptEntry(state, item, result.quantity);
}

/** Handles `**2.49`. `text` follows the asterisks. */
export function priceNewestItem(
  state: CountingState,
  text: string,
  context: CountingContext,
): Transition {
  const { catalog } = context;
  const { currencyDecimals } = catalog;
  return amendNewestEntry(state, context, ({ code }) => {
    if (hasFixedPrice(findProduct(catalog, code))) {
      return rejectInput(
        state,
        createMessage('inventory.errors.alreadyPriced'),
      );
    }
    const price = parseKeyedPrice(text, currencyDecimals);
    if ('cause' in price) {
      return rejectInput(
        state,
        describeRejectionReason(
          createPriceRejection(price.cause, context.catalog),
        ),
      );
    }
    const item = {
      code,
      description: '',
      ...findAddedItem(catalog, code),
      unitPrice: price.unitPrice,
    };
    return { state, outcomes: [{ kind: 'upsertAddedItem', item }] };
  });
}

/** Under a guess of no decimals, `249` is still rejected, and the reason says how to allow it. */
function createPriceRejection(
  cause: PriceErrorCause,
  { currencyDecimals, displayDecimals }: CurrencyRules,
): RejectionReason {
  const isDueToGuess = cause === 'noSeparator' && displayDecimals === 0;
  return {
    kind: 'invalidPrice',
    cause: isDueToGuess ? 'unconfirmedCurrency' : cause,
    currencyDecimals,
  };
}

/** True when the master or the code itself gives the price, so that an added item's would be ignored. */
function hasFixedPrice({ source, item }: Product): boolean {
  return source === 'master'
    ? item?.unitPrice !== undefined
    : source === 'priceLine' || source === 'scaleLabel';
}
