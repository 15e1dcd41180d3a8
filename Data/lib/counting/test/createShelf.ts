import { calculateCheckDigit } from '../../codes/gtin';

/** Every combination of the counting settings, and of the region's inputs. */
export const CONFIGURATIONS = [
  [{ defaultQtyOne: true }, { defaultQtyOne: false }],
  [{ validateMaster: false }, { validateMaster: true }],
  [{ hasMaster: true }, { hasMaster: false }],
  [{ allowDecimalQuantities: false }, { allowDecimalQuantities: true }],
  [{ expandUpcE: false }, { expandUpcE: true }],
  [
    { minQty: 1 },
    { minQty: 0, maxQty: 500, minLen: 4, maxLen: 16 },
    { minQty: 2 },
  ],
  [
    { currencyDecimals: 2, groupingSeparator: ',' },
    { currencyDecimals: 2, groupingSeparator: '.' },
    { currencyDecimals: 0, groupingSeparator: ',' },
    { currencyDecimals: 3, groupingSeparator: ',' },
  ],
].reduce((combinations, choices) =>
  combinations.flatMap(combination =>
    choices.map(choice => ({ ...combination, ...choice })),
  ),
);

const TASK_COUNT = 8;
const UPC_E = { text: '04252614', expandedCode: '042100005264' };

/**
 * Plans the count of one shelf, without the state machine. Each step has the
 * `text` to send, its `role`, whether it `opensPrompt`, and the quantities and
 * prices that are `expected` after it.
 */
export function createShelf(configuration, random) {
  const shelf = {
    configuration,
    random,
    items: configuration.hasMaster
      ? [{ code: '240', description: 'Ice', unitPrice: 10_000 }]
      : [],
    steps: [],
    expected: {},
    area: 1,
    section: 1,
    departmentNumber: null,
  };
  for (let taskIndex = 0; taskIndex < TASK_COUNT; taskIndex++) {
    random.pickValue([
      addItemSteps,
      addItemSteps,
      addItemSteps,
      addPriceSteps,
      addLocationStep,
    ])(shelf, taskIndex);
  }
  // A last item gives an input error in the step before it a next entry to affect.
  const errorStepCount = shelf.steps.length;
  addItemSteps(shelf, TASK_COUNT);
  return { items: shelf.items, steps: shelf.steps, errorStepCount };
}

function addStep(shelf, step, changes = {}) {
  shelf.expected = { ...shelf.expected, ...changes };
  shelf.steps.push({ ...step, expected: shelf.expected });
}

function addLocationStep(shelf) {
  if (shelf.random.getBoolean()) {
    shelf.section += 1;
    addStep(shelf, {
      role: 'nextSection',
      text: '/',
      section: String(shelf.section),
    });
  } else {
    shelf.area += 1;
    shelf.section = shelf.random.getInteger(1, 400);
    addStep(shelf, {
      role: 'locationTag',
      text: `/${shelf.area}/${shelf.section}`,
    });
  }
}

function addPriceSteps(shelf) {
  const { random, configuration } = shelf;
  if (shelf.departmentNumber === null || shelf.isPreviousItemOn) {
    const isFirst = shelf.departmentNumber === null;
    shelf.departmentNumber = random.getInteger(1, 20);
    addStep(shelf, {
      role: 'department',
      text: `//${shelf.departmentNumber}`,
      isRequired: isFirst && !shelf.isPreviousItemOn,
    });
    shelf.isPreviousItemOn = false;
  }
  const price = createPrice(configuration, random);
  const quantity = createQuantity(shelf, false);
  const key = `${shelf.area}/${shelf.section} D${shelf.departmentNumber}@${price.plainText}`;
  addStep(
    shelf,
    { role: 'priceLine', text: `${price.text}*${quantity.text}` },
    { [key]: (shelf.expected[key] ?? 0) + quantity.value },
  );
  if (random.getInteger(0, 3) === 0) {
    shelf.departmentNumber = null;
    addStep(shelf, { role: 'stopDepartment', text: '//' });
  }
}

function addItemSteps(shelf, taskIndex) {
  const { random, configuration } = shelf;
  const { text, expandedCode = text } = createCode(random, taskIndex);
  const code = configuration.expandUpcE ? expandedCode : text;
  const key = `${shelf.area}/${shelf.section} ${code}`;
  const isListed = configuration.hasMaster && random.getInteger(0, 3) > 0;
  if (isListed) {
    shelf.items.push({ code: text, description: 'Item', unitPrice: 10_000 });
  }

  const isAutomatic = configuration.defaultQtyOne && configuration.minQty <= 1;
  const isShortCode = text.length === 4;
  const previousStep = shelf.steps
    .filter(step => step.role !== 'setPrice')
    .at(-1);
  const followsAutomaticOne =
    previousStep?.isBarcode && !previousStep.opensPrompt;
  const needsConfirmation = configuration.validateMaster && !isListed;
  const scan = {
    role: 'code',
    text,
    isListed,
    isBarcode: !isShortCode,
    isScanned: !isShortCode || random.getBoolean(),
  };
  if (needsConfirmation) {
    addStep(shelf, { ...scan, opensPrompt: true });
  }
  addStep(
    shelf,
    { ...scan, opensPrompt: !isAutomatic },
    isAutomatic ? { [key]: 1 } : {},
  );
  if (
    isShortCode &&
    (shelf.isPreviousItemOn || (followsAutomaticOne && !needsConfirmation))
  ) {
    insertItemAnswer(shelf, text);
  }

  shelf.isPreviousItemOn = random.getInteger(0, 3) === 0;
  if (shelf.isPreviousItemOn) {
    addStep(shelf, { role: 'touch', input: { isPreviousItemOn: true } });
  }
  const usesCommand = isAutomatic && !shelf.isPreviousItemOn;
  if (!usesCommand || random.getBoolean()) {
    const quantity = createQuantity(shelf, !usesCommand);
    const step = usesCommand
      ? {
          role: 'setQuantity',
          text: `*${quantity.text}`,
          followsBarcode: !isShortCode,
        }
      : { role: 'quantity', text: quantity.text, isRequired: !isAutomatic };
    addQuantityStep(shelf, step, { [key]: quantity.value });
  }
  if (random.getInteger(0, 2) === 0) {
    const quantity = createQuantity(shelf, shelf.isPreviousItemOn);
    const step = shelf.isPreviousItemOn
      ? { role: 'quantity', text: quantity.text }
      : { role: 'addQuantity', text: `+${quantity.text}` };
    addQuantityStep(shelf, step, {
      [key]: shelf.expected[key] + quantity.value,
    });
  }
  if (!isListed && random.getBoolean()) {
    const price = createPrice(configuration, random);
    addStep(
      shelf,
      { role: 'setPrice', text: `**${price.text}` },
      { [`price ${code}`]: Number(price.plainText) },
    );
  }
}

/** Answers "Quantity or item?" for a short code. The answer takes the effect of the code's first line. */
function insertItemAnswer({ steps }, text) {
  const index = steps.findIndex(
    step => step.role === 'code' && step.text === text,
  );
  const { expected, opensPrompt } = steps[index];
  steps.splice(
    index,
    1,
    { ...steps[index], opensPrompt: true, expected: steps[index - 1].expected },
    { role: 'answer', text: '*', expected, opensPrompt },
  );
}

/** With Previous item on, 3 digits are questioned. */
function addQuantityStep(shelf, step, changes) {
  if (shelf.isPreviousItemOn && /^\d{3}$/.test(step.text)) {
    addStep(shelf, { ...step, opensPrompt: true });
    addStep(shelf, { role: 'answer', text: '+' }, changes);
  } else {
    addStep(shelf, step, changes);
  }
}

/** `taskIndex` keeps the codes of one shelf distinct. */
function createCode(random, taskIndex) {
  const createBarcode = digits => ({
    text: digits + calculateCheckDigit(digits),
  });
  return random.pickValue([
    () => createBarcode(`0${random.getDigits(10)}`),
    () => createBarcode(`0${random.getDigits(10)}`),
    () => createBarcode(`4${random.getDigits(11)}`),
    () => createBarcode(`10${random.getDigits(11)}`),
    () => (taskIndex === 1 ? UPC_E : createBarcode(`9${random.getDigits(6)}`)),
    () => ({ text: `7${random.getDigits(random.pickValue([9, 15]))}` }),
    () => ({ text: `SKU-${random.getDigits(3)}${taskIndex}B` }),
    () => ({ text: `4${random.getDigits(2)}${taskIndex}` }),
  ])();
}

/** Fractions are quarters, whose sums are exact. */
function createQuantity(
  { configuration, random, departmentNumber },
  isWholeLine,
) {
  const { allowDecimalQuantities, currencyDecimals } = configuration;
  // Without decimals, `12*8` by itself is a price line.
  const allowsProduct =
    !isWholeLine || currencyDecimals > 0 || departmentNumber === null;
  const [rowCount, rowLength, remainder] = [12, 12, 9].map(max =>
    random.getInteger(2, max),
  );
  if (allowsProduct && random.getInteger(0, 4) === 0) {
    return {
      text: `${rowCount}*${rowLength}+${remainder}`,
      value: rowCount * rowLength + remainder,
    };
  }
  const fraction = allowDecimalQuantities
    ? random.pickValue([0, 0, 0.25, 0.5])
    : 0;
  const value = random.getInteger(2, random.pickValue([9, 99, 199])) + fraction;
  return {
    text: String(value).replace('.', random.pickValue(['.', ','])),
    value,
  };
}

function createPrice({ currencyDecimals }, random) {
  if (currencyDecimals === 0) {
    const text = String(random.getInteger(50, 2000));
    return { text, plainText: `${text}.00` };
  }
  const plainText = `${random.getInteger(0, 30)}.${random.getDigits(currencyDecimals - 1)}9`;
  return {
    text: plainText.replace('.', random.pickValue(['.', ','])),
    plainText,
  };
}
