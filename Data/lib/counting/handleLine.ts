import { cleanText } from '../codes/cleanText';
import { findMasterItem } from '../item-master/findMasterItem';
import type { Settings } from '../schema';
import { classifyLine, hasScannedCode } from './classifyLine';
import {
  closeQuestion,
  type CountingState,
  isQuantityExpected,
  type Prompt,
} from './countingState';
import { handleCode, handleConfirmationCode, openPrompt } from './handleCode';
import { COMMANDS, handleCommand, setNewestQuantity } from './handleCommand';
import { handleQuantity } from './handleQuantity';
import { describeQuantityRule } from './quantity';
import {
  type CountingContext,
  rejectCodes,
  rejectInput,
  rejectMisplacedScan,
  type Transition,
} from './transition';

/** The text before one Enter. The scanner and the ten-key pad are both `scan`. */
export interface Line {
  text: string;
  origin: 'scan' | 'manual' | 'quantityField';
}

/** Decides what a line means: a command, a confirmation, a quantity or a code. */
export function handleLine(
  state: CountingState,
  rawLine: Line,
  context: CountingContext,
): Transition {
  const line = { ...rawLine, text: cleanText(rawLine.text) };
  const { currentArea, currentSection } = context.settings;
  if (line.text === '') return { state, outcomes: [] };
  if (currentArea === '' || currentSection === '') {
    return rejectCodes(state, [line.text], 'Set an area and section first');
  }

  const misplacedScanReason = describeMisplacedScan(line, context.settings);
  if (misplacedScanReason !== null) {
    return rejectMisplacedScan(state, line.text, misplacedScanReason);
  }

  const commandTransition = handleCommand(state, line.text, context);
  if (commandTransition) return commandTransition;

  switch (state.prompt?.kind) {
    case 'confirmation':
      return handleConfirmationCode(
        state,
        state.prompt.item,
        line.text,
        context,
      );
    case 'quantityOrCode':
      return handleAnswer(state, state.prompt.digits, line, context);
    default:
      return handleQuantityOrCode(state, line, context);
  }
}

/** Returns null unless the line is a scan in the quantity field or after a key. */
function describeMisplacedScan(
  { text, origin }: Line,
  settings: Settings,
): string | null {
  if (!hasScannedCode(text)) return null;
  if (origin === 'quantityField') return describeQuantityRule(settings);
  return classifyLine(text, settings.maxQty) === 'expression'
    ? 'A key was pressed without Enter before the scan'
    : null;
}

function handleQuantityOrCode(
  state: CountingState,
  line: Line,
  context: CountingContext,
): Transition {
  const { text, origin } = line;
  if (origin === 'quantityField') {
    // Unlike a stray number in the scan field, this is certainly a quantity.
    return isQuantityExpected(state)
      ? handleQuantity(state, text, context)
      : setNewestQuantity(state, text, context);
  }

  switch (interpretLine(state, line, context)) {
    case 'quantity':
      return handleQuantity(state, text, context);
    case 'code':
      return handleCode(state, text, origin, context);
    case 'ambiguous': {
      const prompt: Prompt = {
        kind: 'quantityOrCode',
        digits: text,
        item: state.prompt?.item ?? null,
      };
      return openPrompt(state, prompt);
    }
  }
}

function interpretLine(
  state: CountingState,
  { text, origin }: Line,
  { settings, catalog }: CountingContext,
): 'quantity' | 'code' | 'ambiguous' {
  const shape = classifyLine(text, settings.maxQty);
  if (shape === 'code') return 'code';
  if (shape === 'expression') return 'quantity';

  const item = findMasterItem(catalog, text);
  if (isQuantityExpected(state)) {
    return shape !== 'shortNumber' && (state.isPreviousItemOn || item)
      ? 'ambiguous'
      : 'quantity';
  }
  return shape === 'longNumber' || origin === 'manual' || item?.code === text
    ? 'code'
    : 'quantity';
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
  const source = line.origin === 'scan' ? 'scan' : 'manual';
  if (line.text === COMMANDS.answerQuantity) {
    return handleQuantity(closeQuestion(state), digits, context);
  }
  if (line.text === COMMANDS.answerCode) {
    return handleCode(closeQuestion(state), digits, source, context);
  }
  return classifyLine(line.text, context.settings.maxQty) === 'code'
    ? handleCode(state, line.text, source, context)
    : rejectInput(
        state,
        `First answer for ${digits}: + for a quantity, * for an item`,
      );
}
