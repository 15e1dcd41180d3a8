import { createMessage } from '../i18n/message';
import { isLocationTag } from '../locations/locationTag';
import { classifyLine, hasScannedCode } from './classifyLine';
import {
  closeQuestion,
  type CountingState,
  discardPendingItem,
  isQuantityExpected,
} from './countingState';
import { findScanAfterKeys } from './findScanAfterKeys';
import { handleCode, handleConfirmationCode } from './handleCode';
import { COMMANDS, handleCommand } from './handleCommand';
import { hasCurrentLocation } from './handleLocation';
import { handlePriceLine } from './handlePrice';
import { handleQuantity, setNewestQuantity } from './handleQuantity';
import { isTruncatedScan, listUnterminatedScans } from './incompleteScans';
import { interpretLine } from './interpretLine';
import { hasJoinedPriceLine } from './keyedPrice';
import type { Line } from './line';
import { describeRejectionReason } from './rejectedScan';
import {
  rejectCode,
  rejectLine,
  rejectMisplacedScan,
  rejectPendingInput,
  rejectScanAsQuantity,
} from './rejectLine';
import {
  appendMessage,
  chainTransitions,
  type CountingContext,
  openPrompt,
  rejectInput,
  rejectScan,
  type Transition,
} from './transition';

/** Passes a cleaned line to its handler: a command, an answer, a quantity, a price line or a code. */
export function routeLine(
  state: CountingState,
  line: Line,
  context: CountingContext,
): Transition {
  const { text, origin } = line;
  if (!hasCurrentLocation(context.settings) && !text.startsWith('/')) {
    return rejectLine(state, text, { kind: 'noLocation' }, context);
  }
  if (origin === 'itemMaster') return handleCode(state, line, context);

  const transition =
    handleIncompleteScan(state, line, context) ??
    handleMisplacedScan(state, line, context) ??
    handleJoinedPriceLine(state, text, context) ??
    handleCommand(state, text, context);
  if (transition) return transition;

  switch (state.prompt?.kind) {
    case 'confirmation':
      return handleConfirmationCode(state, state.prompt.item, text, context);
    case 'quantityOrCode':
      return handleAnswer(state, state.prompt.digits, line, context);
    default:
      return handleValue(state, line, context);
  }
}

/** Returns null unless the line has a scan that lacks its first keys or its Enter. */
function handleIncompleteScan(
  state: CountingState,
  line: Line,
  context: CountingContext,
): Transition | null {
  if (isTruncatedScan(line, context.catalog)) {
    return rejectMisplacedScan(
      state,
      line.text,
      { kind: 'interrupted' },
      context,
    );
  }
  const codes = listUnterminatedScans(line, context.catalog);
  if (codes.length === 0) return null;
  return codes.reduce<Transition>(
    (transition, code) =>
      chainTransitions(transition, nextState =>
        rejectMisplacedScan(
          nextState,
          code,
          { kind: 'noEnterSuffix' },
          context,
        ),
      ),
    { state, outcomes: [] },
  );
}

/** Returns null unless the line is a scan in the Quantity field, or one that follows keys. */
function handleMisplacedScan(
  state: CountingState,
  line: Line,
  context: CountingContext,
): Transition | null {
  const { text, origin } = line;
  if (
    origin === 'quantityField' &&
    hasScannedCode(text) &&
    !isLocationTag(text)
  ) {
    return rejectScanAsQuantity(state, text, context);
  }

  const scan = findScanAfterKeys(line, context);
  // A repeat of `suspectedText` without a pause confirms it as a code.
  const isConfirmed =
    text === state.suspectedText || state.confirmedCodes.includes(text);
  if (scan && (scan.isAfterPause || !isConfirmed)) {
    return rejectScanAfterKeys(state, text, scan.code);
  }
  return hasScannedCode(text) &&
    classifyLine(text, context.settings.maxQty) === 'expression'
    ? rejectMisplacedScan(state, text, { kind: 'missingEnter' }, context)
    : null;
}

/** Rejects `text` and any open prompt's input. Lists the scanned `code`, unless it is a location tag. */
function rejectScanAfterKeys(
  state: CountingState,
  text: string,
  code: string,
): Transition {
  const reason = { kind: 'missingEnter' } as const;
  return chainTransitions(rejectPendingInput(state), closedState => {
    const nextState = {
      ...discardPendingItem(closedState),
      suspectedText: text,
    };
    return isLocationTag(code)
      ? rejectInput(nextState, describeRejectionReason(reason))
      : rejectScan(nextState, {
          text,
          reason,
          subject: { kind: 'item', code },
        });
  });
}

function handleJoinedPriceLine(
  state: CountingState,
  text: string,
  context: CountingContext,
): Transition | null {
  return state.priceDepartmentNumber !== null &&
    hasJoinedPriceLine(text, context.catalog)
    ? rejectLine(state, text, { kind: 'joinedPriceLine' }, context)
    : null;
}

function handleValue(
  state: CountingState,
  line: Line,
  context: CountingContext,
): Transition {
  const { text } = line;
  const { priceDepartmentNumber } = state;
  switch (interpretLine(state, line, context)) {
    case 'quantity':
      return line.origin === 'quantityField'
        ? handleExplicitQuantity(state, text, context)
        : handleQuantity(state, text, context);
    case 'code':
      return handleCode(state, line, context);
    case 'quantityOrCode':
      return openPrompt(state, {
        kind: 'quantityOrCode',
        digits: text,
        item: state.prompt?.item ?? null,
      });
    case 'unlikelyCode':
      return rejectCode(state, text, { kind: 'unlikelyCode' });
    case 'priceLine':
      if (priceDepartmentNumber === null) {
        return rejectLine(state, text, { kind: 'noPriceDepartment' }, context);
      }
      return isQuantityExpected(state)
        ? appendMessage(
            rejectLine(state, text, { kind: 'quantityExpected' }, context),
            createMessage('inventory.notices.quantityExpectedHint'),
          )
        : handlePriceLine(state, text, priceDepartmentNumber, context);
  }
}

/** Handles `text` from the Quantity field, or after the answer `+`. */
function handleExplicitQuantity(
  state: CountingState,
  text: string,
  context: CountingContext,
): Transition {
  return isQuantityExpected(state)
    ? handleQuantity(state, text, context)
    : setNewestQuantity(state, text, context);
}

/**
 * The answers are operator keys, because an auditor who missed the question
 * types another number next, and that number must not answer it.
 */
function handleAnswer(
  state: CountingState,
  digits: string,
  line: Line,
  context: CountingContext,
): Transition {
  if (line.text === COMMANDS.answerQuantity) {
    return handleExplicitQuantity(closeQuestion(state), digits, context);
  }
  if (line.text === COMMANDS.answerCode) {
    return handleCode(
      closeQuestion(state),
      { text: digits, origin: line.origin },
      context,
    );
  }
  return classifyLine(line.text, context.settings.maxQty) === 'code'
    ? handleCode(state, line, context)
    : rejectInput(
        state,
        createMessage('inventory.errors.answerFirst', { digits }),
      );
}
