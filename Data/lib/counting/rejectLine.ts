import { cleanText } from '../codes/cleanText';
import { hasExactCode } from '../item-master/masterIndex';
import { convertMinorUnits, type Price } from '../valuation/money';
import { classifyLine, hasScannedCode } from './classifyLine';
import {
  type CountingState,
  discardPendingItem,
  type Prompt,
} from './countingState';
import { findScanAfterKeys } from './findScanAfterKeys';
import {
  isShapedLikePriceLine,
  parseKeyedPrice,
  splitPriceLine,
} from './keyedPrice';
import {
  describeRejectionReason,
  type RejectedInput,
  type RejectionReason,
  type RejectionSubject,
} from './rejectedScan';
import {
  chainTransitions,
  type CountingContext,
  rejectInput,
  rejectScan,
  type Transition,
} from './transition';

/** Rejects `text`, and lists it when it names an item or a price line. An open prompt stays. */
export function rejectLine(
  state: CountingState,
  text: string,
  reason: RejectionReason,
  context: CountingContext,
): Transition {
  const subject = findSubject(state, text, context);
  return subject
    ? rejectScan(state.prompt ? state : discardPendingItem(state), {
        text,
        subject,
        reason,
      })
    : rejectInput(state, describeRejectionReason(reason));
}

/** Returns null when `text` is a command, a location tag or a quantity. */
function findSubject(
  { priceDepartmentNumber }: CountingState,
  text: string,
  context: CountingContext,
): RejectionSubject | null {
  const { settings, catalog } = context;
  if (hasScannedCode(text)) {
    const code =
      findScanAfterKeys({ text, origin: 'scan' }, context)?.code ?? text;
    return /^\/.*\//.test(code)
      ? null
      : { kind: 'item', code: code.replace(/^\//, '') };
  }
  const { currencyDecimals } = catalog;
  const priceText = splitPriceLine(text)?.priceText;
  if (
    priceText &&
    (priceDepartmentNumber !== null ||
      isShapedLikePriceLine(text, currencyDecimals))
  ) {
    return {
      kind: 'priceLine',
      unitPrice: guessPrice(priceText, currencyDecimals),
    };
  }
  const shape = classifyLine(text, settings.maxQty);
  return shape === 'code' || shape === 'longNumber'
    ? { kind: 'item', code: text }
    : null;
}

function guessPrice(text: string, currencyDecimals: number): Price | null {
  const result = parseKeyedPrice(text, currencyDecimals);
  if ('unitPrice' in result) return result.unitPrice;
  return result.cause === 'noSeparator'
    ? convertMinorUnits(Number(text), currencyDecimals)
    : null;
}

/** Rejects and lists a line that is certainly a code. */
export function rejectCode(
  state: CountingState,
  code: string,
  reason: RejectionReason,
): Transition {
  return rejectScan(discardPendingItem(state), createItemInput(code, reason));
}

function createItemInput(code: string, reason: RejectionReason): RejectedInput {
  return { text: code, subject: { kind: 'item', code }, reason };
}

/** Rejects a scan that did not arrive as a code, and any open prompt's input. */
export function rejectMisplacedScan(
  state: CountingState,
  text: string,
  reason: RejectionReason,
  context: CountingContext,
): Transition {
  return chainTransitions(rejectPendingInput(state), nextState =>
    rejectLine(discardPendingItem(nextState), text, reason, context),
  );
}

/** Rejects a scan into the Quantity field. */
export function rejectScanAsQuantity(
  state: CountingState,
  text: string,
  context: CountingContext,
): Transition {
  const { minQty, maxQty } = context.settings;
  return rejectMisplacedScan(
    state,
    text,
    { kind: 'invalidQuantity', error: { cause: 'barcode', minQty, maxQty } },
    context,
  );
}

/** Rejects a line, or the start of one, that the scan field did not receive with its Enter. */
export function rejectUndeliveredLine(
  state: CountingState,
  rawText: string,
  kind: 'interrupted' | 'otherScreen' | 'scanningPaused',
  context: CountingContext,
): Transition {
  const text = cleanText(rawText);
  if (text === '') return { state, outcomes: [] };
  // Only the rows with this reason are kept when the answer deletes the count.
  if (state.newCountQuestion?.heldLine) {
    return rejectLine(state, text, { kind: 'newCountUnanswered' }, context);
  }
  // Keys may have been meant for the open prompt, which can still be answered.
  return state.prompt &&
    !hasScannedCode(text) &&
    !hasExactCode(context.catalog, text)
    ? rejectInput(state, describeRejectionReason({ kind }))
    : rejectMisplacedScan(state, text, { kind }, context);
}

/** Closes the prompt, if one is open, and lists its input. `reason` defaults to the missing answer. */
export function rejectPendingInput(
  state: CountingState,
  reason?: RejectionReason,
): Transition {
  if (!state.prompt) return { state, outcomes: [] };
  return {
    state: discardPendingItem(state),
    outcomes: listPendingInputs(state.prompt, state).map(input => ({
      kind: 'rejectScan',
      input: { ...input, reason: reason ?? input.reason },
    })),
  };
}

function listPendingInputs(
  prompt: Prompt,
  { lastItem }: CountingState,
): RejectedInput[] {
  const kind = prompt.kind === 'confirmation' ? 'notConfirmed' : 'noQuantity';
  const inputs = prompt.item
    ? [createItemInput(prompt.item.code, { kind })]
    : [];
  if (prompt.kind === 'quantityOrCode') {
    inputs.push({
      text: prompt.digits,
      subject: { kind: 'quantity', code: lastItem?.code ?? null },
      reason: { kind: 'quantityOrCodeUnanswered' },
    });
  }
  return inputs;
}
