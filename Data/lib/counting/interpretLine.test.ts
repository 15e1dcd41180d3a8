import { countLines, OATS, RICE } from '../../test/countLines';
import { createItem } from '../../test/factories';
import { createTimedLine, SCANNER } from './test/createTimedLine';

const items = ['240', '16', '1234.50'].map(code => createItem({ code }));

describe('a number after the automatic 1 of a barcode', () => {
  it.each([
    ['3 digits', [OATS, '240'], {}],
    ['4 digits', [OATS, '4011'], {}],
    [
      '2 digits on the Scan keypad',
      [OATS, { text: '24', origin: 'manual' }],
      {},
    ],
    ['2 digits that are a master code', [OATS, '16'], { items }],
    [
      'a master code with validation on',
      [OATS, OATS, '240'],
      { items, validateMaster: true },
    ],
    ['digits above maxQty', [OATS, '240'], { maxQty: 50 }],
    ['digits after a double scan was removed', [OATS, OATS, '--', '240'], {}],
  ])('is questioned: %s', (_title, inputs, options) => {
    expect(countLines(inputs, options)).toMatchObject({
      counts: [[OATS, 1]],
      state: { prompt: { kind: 'quantityOrCode' } },
    });
  });

  it.each([
    ['5 digits', [OATS, '94011']],
    ['a run of short codes', ['4011', '4046']],
    ['a run that began with an answer', [OATS, '4011', '*', '4046']],
    ['digits after a keyed quantity', [OATS, '*6', '4011']],
    ['digits in the next section', [OATS, '/', '4011']],
  ])('is saved as an item: %s', (_title, inputs) => {
    expect(countLines(inputs).counts.at(-1)).toEqual([inputs.at(-1), 1]);
  });

  it('replaces the 1 when the answer is +', () => {
    expect(countLines([RICE, OATS, '240', '+']).counts).toEqual([
      [RICE, 1],
      [OATS, 240],
    ]);
  });

  it('goes to the confirmation when validation does not know it', () => {
    const options = { items: [createItem()], validateMaster: true };
    expect(countLines([OATS, '999'], options).state.prompt.kind).toBe(
      'confirmation',
    );
  });

  it('goes to the length rule when it is too short for a code', () => {
    expect(countLines([OATS, '1234'], { minLen: 8 }).reasons).toEqual([
      'Item length not allowed',
    ]);
  });
});

describe('a decimal number', () => {
  it('is not an unknown code', () => {
    expect(countLines(['1234.50'])).toMatchObject({
      counts: [],
      rejectedTexts: ['1234.50'],
    });
  });

  it.each([
    ['typed through Scan', { text: '1234.50', origin: 'manual' }, {}],
    ['in the master', '1234.50', { items }],
  ])('is a code when it is %s', (_title, input, options) => {
    expect(countLines([input], options).counts).toEqual([['1234.50', 1]]);
  });
});

it.each([
  [10, [['2/205', 1]]],
  [250, []],
])(
  'takes 2/205 with %d ms between keys as %j',
  (intervalMs, expectedCounts) => {
    const line = {
      text: '2/205',
      origin: 'scan',
      keyIntervals: Array(5).fill(intervalMs),
    };
    expect(countLines([line]).counts).toEqual(expectedCounts);
  },
);

it.each([
  [10, 'attention'],
  [250, 'success'],
])(
  'answers an unlisted 1234 at the quantity prompt, with %d ms between keys, with the %s sound',
  (intervalMs, expectedLevel) => {
    const line = {
      text: '1234',
      origin: 'scan',
      keyIntervals: Array(4).fill(intervalMs),
    };
    expect(
      countLines([OATS, line], { defaultQtyOne: false }).feedbackLevels[1],
    ).toBe(expectedLevel);
  },
);

it.each([
  ['scanned', [300, 10, 10, 10], 'attention'],
  ['typed fast', [300, 50, 50, 50], 'success'],
  ['scanned on a busy device', [600, 0, 0, 10], 'attention'],
  ['typed fast on a busy device', [600, 0, 0, 50], 'success'],
])(
  'answers an unlisted 123 at the quantity prompt, %s (%j), with the %s sound',
  (_title, keyIntervals, expectedLevel) => {
    const line = { text: '123', origin: 'scan', keyIntervals };
    expect(
      countLines([OATS, line], { defaultQtyOne: false }).feedbackLevels[1],
    ).toBe(expectedLevel);
  },
);

it.each([
  ['4011', 'quantity'],
  ['999', 'quantityOrCode'],
])('does not take a second scan of %s for its own quantity', (code, kind) => {
  expect(countLines([code, code], { defaultQtyOne: false })).toMatchObject({
    counts: [],
    state: { prompt: { kind } },
  });
});

it.each(['120-15', '1234.50'])(
  'questions the unlisted %s when it is scanned at the quantity prompt',
  code => {
    const options = { defaultQtyOne: false, allowDecimalQuantities: true };
    expect(
      countLines([OATS, createTimedLine(code, SCANNER)], options).state.prompt,
    ).toMatchObject({ kind: 'quantityOrCode' });
  },
);

it.each(['=', '24=', '*12*8=', `=${RICE}`])(
  'does not count %s, with the equals key of a ten-key pad, as an item',
  text => {
    expect(countLines([OATS, text])).toMatchObject({
      counts: [[OATS, 1]],
      feedbackLevels: ['success', 'error'],
    });
  },
);
