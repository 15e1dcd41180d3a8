import { rejectScanAsQuantity, rejectUndeliveredLine } from '../rejectLine';
import { COALESCED_SCANNER, createTimedLine, SCANNER } from './createTimedLine';

/**
 * Each input error takes a step, the step after it and the configuration. It
 * returns what the auditor sends in place of the two, or false where the error
 * cannot occur or yields another valid input, which no program could notice.
 */
export const INPUT_ERRORS = {
  'omits Enter before a scan': (step, next) =>
    isKeyed(step) && next.isScanned && [{ ...next, keyedPrefix: step.text }],

  'omits Enter before a scan whose key events coalesce': (step, next) =>
    isKeyed(step) &&
    next.isBarcode &&
    next.isListed && [{ ...next, text: step.text + next.text }],

  'omits Enter before a SKU like an earlier one, in one event': (step, next) =>
    step.role === 'priceLine' &&
    next.text.startsWith('SKU') &&
    Object.keys(step.expected).some(key => key.includes('SKU')) && [
      replaceInput(next, step.text + next.text, COALESCED_SCANNER),
    ],

  'touches an operator before a listed code, in one event': (
    step,
    next,
    _configuration,
    random,
  ) =>
    step.isScanned &&
    step.isListed && [
      replaceInput(
        step,
        random.pickValue([...'*+']) + step.text,
        COALESCED_SCANNER,
      ),
      next,
    ],

  'scans without an Enter suffix': (step, next) =>
    step.isScanned &&
    next.role !== 'touch' && [{ ...next, scannedPrefix: step.text }],

  'scans while the scan field gets the focus': (
    step,
    next,
    _configuration,
    random,
  ) =>
    step.isScanned && [
      {
        ...step,
        input: {
          ...createTimedLine(
            step.text.slice(1).slice(-random.getInteger(1, 6)),
            SCANNER,
          ),
          focusIntervalMs: 5,
        },
      },
      next,
    ],

  'scans three digits at the quantity prompt, in one event': (step, next) =>
    step.role === 'quantity' &&
    !step.opensPrompt && [replaceInput(step, '357', COALESCED_SCANNER), next],

  "scans the next section's own shelf tag as an item": (step, next) =>
    step.role === 'nextSection' &&
    step.section.length > 2 &&
    step.section !== '240' && [replaceInput(step, step.section, SCANNER), next],

  'ends keys with an equals sign': (step, next) =>
    isKeyed(step) && replaceText(step, next, `${step.text}=`),

  // Digits and operators that follow a number only extend its value.
  'omits Enter before a price line or a command with a slash': (
    step,
    next,
    { currencyDecimals },
  ) =>
    isKeyed(step) &&
    isKeyed(next) &&
    (next.text.startsWith('/') ||
      (next.role === 'priceLine' &&
        currencyDecimals > 0 &&
        step.role !== 'code')) &&
    step.text + next.text !== '//' && [
      { ...next, text: step.text + next.text },
    ],

  'touches a key before a scan': (step, next, _configuration, random) =>
    step.isScanned && [
      { ...step, keyedPrefix: random.pickValue([...'123456789.*+-/']) },
      next,
    ],

  'sends an operator by itself': (step, next, _configuration, random) =>
    step.role !== 'answer' && [
      createExtraStep(random.pickValue([...'.*+-'])),
      step,
      next,
    ],

  'presses Enter twice': (step, next) => [step, createExtraStep(''), next],

  'pulls the trigger twice before a quantity': (step, next) =>
    step.isScanned &&
    step.opensPrompt &&
    step.text !== next.text && [step, step, next],

  'omits the asterisk of a quantity': (step, next, { currencyDecimals }) =>
    step.followsBarcode &&
    (currencyDecimals > 0 || !step.text.includes('+')) &&
    replaceText(step, next, step.text.slice(1)),

  'keys a quantity that is a master code': (step, next) =>
    step.followsBarcode && replaceText(step, next, '240'),

  'omits a required line': (step, next) =>
    ((step.isRequired && !isQuantity(next) && !isKeyedUnlistedCode(next)) ||
      step.role === 'answer' ||
      (step.role === 'code' && step.text === next.text)) && [next],

  'keys a quantity after removing its entry': (step, next) =>
    step.role === 'setQuantity' && [createExtraStep('--'), step, next],

  'omits the separator of a price': (step, next, { currencyDecimals }) =>
    isPrice(step) &&
    currencyDecimals > 0 &&
    replaceText(step, next, step.text.replace(/[.,]/, '')),

  'keys the quantity before the price': (step, next) =>
    step.role === 'priceLine' &&
    /[.,]\d+\*\d+$/.test(step.text) &&
    replaceText(step, next, step.text.split('*').reverse().join('*')),

  'doubles a separator': (step, next) =>
    /[.,]/.test(step.text) &&
    replaceText(step, next, step.text.replace(/[.,]/, '$&$&')),

  'doubles a command key': (step, next, { currencyDecimals }) =>
    /^[*+/]./.test(step.text) &&
    (step.role !== 'setQuantity' ||
      (currencyDecimals > 0 && !/[.,]/.test(step.text))) &&
    replaceText(step, next, step.text[0] + step.text),

  'omits a command key': (
    step,
    next,
    { currencyDecimals, allowDecimalQuantities },
  ) =>
    (['department', 'locationTag'].includes(step.role) ||
      (step.role === 'setPrice' &&
        currencyDecimals > 0 &&
        !allowDecimalQuantities)) &&
    replaceText(step, next, step.text.slice(1)),

  'groups the thousands of a quantity': (step, next, { groupingSeparator }) =>
    isQuantity(step) &&
    replaceText(
      step,
      next,
      step.text.replace(/\d.*/, `1${groupingSeparator}010`),
    ),

  'scans into Quantity': (step, next) =>
    step.isScanned && [
      {
        ...step,
        input: (state, context) =>
          rejectScanAsQuantity(state, step.text, context),
      },
      next,
    ],

  'scans into Area or Section': (step, next, _configuration, random) =>
    step.isScanned && [
      {
        ...step,
        opensPrompt: false,
        input: {
          field: random.pickValue(['area', 'section']),
          text: random.pickValue(['', '', '7']) + step.text,
          scannedText: step.text,
        },
      },
      next,
    ],

  'keys a command, a price line or a listed code into Section': (step, next) =>
    isKeyed(step) &&
    (step.isListed || /[*+/]/.test(step.text)) && [
      {
        ...step,
        opensPrompt: false,
        input: { field: 'section', text: step.text },
      },
      next,
    ],

  'scans on another screen': (step, next) =>
    step.role === 'code' && [
      { ...step, input: createUndeliveredLine(step.text, 'otherScreen') },
      next,
    ],

  'taps a field during a scan': (step, next) =>
    step.isScanned && [
      {
        ...step,
        input: createUndeliveredLine(step.text.slice(0, 5), 'interrupted'),
      },
      next,
    ],
};

function isKeyed(step) {
  return step.role !== 'touch' && !step.isScanned;
}

function isKeyedUnlistedCode({ role, isScanned, isListed }) {
  return role === 'code' && !isScanned && !isListed;
}

function isPrice({ role }) {
  return role === 'priceLine' || role === 'setPrice';
}

function isQuantity({ role }) {
  return ['quantity', 'setQuantity', 'addQuantity'].includes(role);
}

function replaceText(step, next, text) {
  return [{ ...step, text }, next];
}

function replaceInput(step, text, mode) {
  return { ...step, text, input: createTimedLine(text, mode) };
}

function createExtraStep(text) {
  return { role: 'extra', text };
}

function createUndeliveredLine(text, kind) {
  return (state, context) => rejectUndeliveredLine(state, text, kind, context);
}
