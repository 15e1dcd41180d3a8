import {
  countLines,
  OATS,
  PREVIOUS_ITEM_ON,
  RICE,
} from '../../test/countLines';

const ZERO_PADDED_CODE = '000000004011';

describe.each([
  { text: `*${RICE}`, origin: 'scan' },
  { text: `+${RICE}`, origin: 'scan' },
  { text: `/${RICE}`, origin: 'scan' },
  { text: `.${RICE}`, origin: 'scan' },
  { text: `*${ZERO_PADDED_CODE}`, origin: 'scan' },
  { text: `+${ZERO_PADDED_CODE}`, origin: 'scan' },
  { text: RICE, origin: 'quantityField' },
  { text: ZERO_PADDED_CODE, origin: 'quantityField' },
  { text: 'SKU42', origin: 'quantityField' },
])('the misplaced scan $text from $origin', line => {
  it('is not taken as a quantity', () => {
    expect(countLines([OATS, PREVIOUS_ITEM_ON, line]).counts).toEqual([
      [OATS, 1],
    ]);
  });

  it('keeps the next quantity from applying to the pending item', () => {
    expect(
      countLines([OATS, line, '3'], { defaultQtyOne: false }).counts,
    ).toEqual([]);
  });

  it.each([
    ['quantity', [OATS], { defaultQtyOne: false }],
    ['confirmation', [OATS], { validateMaster: true }],
    ['quantityOrCode', [OATS, PREVIOUS_ITEM_ON, '120'], {}],
  ])(
    'is listed after the input of an open %s prompt',
    (_kind, inputs, settings) => {
      expect(countLines([...inputs, line], settings).rejectedTexts).toEqual([
        inputs.at(-1),
        line.text,
      ]);
    },
  );
});
