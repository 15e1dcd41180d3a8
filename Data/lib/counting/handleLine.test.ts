import fc from 'fast-check';

import {
  countLines,
  OATS,
  PREVIOUS_ITEM_ON,
  RICE,
  submitInput,
} from '../../test/countLines';
import { createItem } from '../../test/factories';

const BANANAS = createItem({ code: '4011' });

describe('when no quantity is expected', () => {
  it('ignores an empty line', () => {
    expect(countLines(['', ' \r'])).toMatchObject({ counts: [], reasons: [] });
  });

  it.each(['currentArea', 'currentSection'])(
    'rejects a scan while %s is empty',
    field => {
      expect(countLines([OATS], { [field]: '' })).toMatchObject({
        counts: [],
        reasons: ['Set an area and section first'],
        rejectedTexts: [OATS],
      });
    },
  );

  it.each(['999', '4011', '123-456', 'AB*12', 'BIN:42;LOT:7'])(
    'takes %s as a code',
    code => {
      expect(countLines([code]).counts).toEqual([[code, 1]]);
    },
  );

  it.each(['5', '24', '-3', '1.5', '2,5', '12*8+3', '24-3', '12*', '5-'])(
    'rejects %s as a stray quantity',
    text => {
      expect(countLines([OATS, text])).toMatchObject({
        counts: [[OATS, 1]],
        rejectedScans: [{ text, subject: { kind: 'quantity', code: OATS } }],
      });
    },
  );

  it.each(['+', '*', '.', '0', '+0'])('rejects %s and lists nothing', text => {
    expect(countLines([OATS, text])).toMatchObject({
      feedbackLevels: ['success', 'error'],
      rejectedScans: [],
    });
  });

  it('hints at Previous item for a stray quantity within the limits', () => {
    expect(countLines([OATS, '24']).messages).toEqual([
      expect.stringContaining('Previous item'),
    ]);
  });

  it('applies the quantity rule to a stray quantity', () => {
    expect(countLines(['60'], { maxQty: 50 }).reasons).toEqual([
      'Quantity must be between 1 and 50',
    ]);
  });

  it('takes two digits as a code when they are exactly a master code', () => {
    expect(
      countLines(['42'], { items: [createItem({ code: '42' })] }).counts,
    ).toEqual([['42', 1]]);
  });

  it('rejects two digits that match a master code only loosely', () => {
    expect(
      countLines(['42'], { items: [createItem({ code: '00042' })] }).counts,
    ).toEqual([]);
  });

  it('takes two digits as a code when they are entered manually', () => {
    expect(
      countLines([{ text: '42', origin: 'manual' }]).entries,
    ).toMatchObject([{ code: '42', source: 'manual' }]);
  });

  it('rejects an expression even when it is entered manually', () => {
    expect(countLines([{ text: '12*8', origin: 'manual' }]).counts).toEqual([]);
  });
});

describe('when an item awaits its quantity', () => {
  const settings = { defaultQtyOne: false };

  it.each([
    ['7', 7],
    ['120', 120],
    ['12*8+3', 99],
    ['24-3', 21],
  ])('saves %s as quantity %d', (text, quantity) => {
    expect(countLines([OATS, text], settings).entries).toMatchObject([
      { code: OATS, quantity, source: 'scan' },
    ]);
  });

  it.each(['0', '10000', '-3', '1.5', '12**3'])(
    'rejects %s and keeps waiting',
    text => {
      expect(countLines([OATS, text, '4'], settings)).toMatchObject({
        counts: [[OATS, 4]],
        reasons: [
          expect.stringMatching(/^Quantity must be between 1 and 9999/),
        ],
        rejectedTexts: [],
      });
    },
  );

  it('takes as many digits as maxQty has for a quantity', () => {
    expect(
      countLines([OATS, '1234567'], { ...settings, maxQty: 9_999_999 }).counts,
    ).toEqual([[OATS, 1_234_567]]);
  });

  it('lists nothing when the item is scanned twice', () => {
    expect(countLines([OATS, OATS, '8'], settings)).toMatchObject({
      counts: [[OATS, 8]],
      rejectedTexts: [],
      feedbackLevels: ['attention', 'attention', 'success'],
    });
  });

  it('rejects the item when another code arrives', () => {
    expect(countLines([OATS, RICE, '3'], settings)).toMatchObject({
      counts: [[RICE, 3]],
      rejectedTexts: [OATS],
    });
  });

  it('takes a master code in the quantity field as a quantity', () => {
    const line = { text: '4011', origin: 'quantityField' };
    expect(
      countLines([OATS, line], { ...settings, items: [BANANAS] }).counts,
    ).toEqual([[OATS, 4011]]);
  });
});

describe('when digits can be a quantity or a code', () => {
  const options = { defaultQtyOne: false, items: [BANANAS] };

  it('asks when the digits are in the master', () => {
    expect(countLines([OATS, '4011'], options).state.prompt).toMatchObject({
      kind: 'quantityOrCode',
      digits: '4011',
    });
  });

  it.each(['120', '24-3'])('asks about %s when Previous item is on', text => {
    expect(
      countLines([OATS, PREVIOUS_ITEM_ON, text]).state.prompt,
    ).toMatchObject({ kind: 'quantityOrCode' });
  });

  it('takes the answer + as a quantity', () => {
    expect(countLines([OATS, '4011', '+'], options).counts).toEqual([
      [OATS, 4011],
    ]);
  });

  it('takes the answer * as a code', () => {
    expect(countLines([OATS, '4011', '*', '6'], options)).toMatchObject({
      counts: [['4011', 6]],
      rejectedTexts: [OATS],
    });
  });

  it('keeps asking when another number arrives', () => {
    expect(countLines([OATS, '4011', '2'], options)).toMatchObject({
      counts: [],
      state: { prompt: { digits: '4011' } },
    });
  });

  it('rejects the item and the digits when a code arrives', () => {
    expect(countLines([OATS, '4011', RICE], options).rejectedTexts).toEqual([
      OATS,
      '4011',
    ]);
  });
});

it('gives every non-empty line an outcome', () => {
  const lineText = fc.constantFrom(
    OATS,
    RICE,
    '4011',
    '999',
    '7',
    '0',
    '2*3',
    '*4',
    '+2',
    '-',
    '--',
    '++',
    '/',
    '+',
    '*',
    '//',
    '//5',
    '2.49',
    '2.49*3',
    '**2.49',
    '/2/205',
  );
  const settings = fc.record({
    defaultQtyOne: fc.boolean(),
    validateMaster: fc.boolean(),
  });
  const items = [createItem(), BANANAS];
  fc.assert(
    fc.property(
      fc.array(fc.oneof(lineText, fc.constant(PREVIOUS_ITEM_ON))),
      lineText,
      settings,
      (inputs, text, overrides) => {
        const count = countLines(inputs, { ...overrides, items });
        expect(submitInput(count, text)).not.toEqual([]);
      },
    ),
  );
});

describe('the quantity field, with no quantity expected', () => {
  const line = { text: '4', origin: 'quantityField' };

  it('sets the quantity of the newest entry', () => {
    expect(countLines([OATS, RICE, line]).counts).toEqual([
      [OATS, 1],
      [RICE, 4],
    ]);
  });

  it('applies the quantity rule', () => {
    expect(countLines([OATS, line], { maxQty: 3 }).reasons).toEqual([
      'Quantity must be between 1 and 3',
    ]);
  });

  it('changes nothing after a rejected code', () => {
    expect(countLines([OATS, '1234', line], { minLen: 8 }).counts).toEqual([
      [OATS, 1],
    ]);
  });
});
