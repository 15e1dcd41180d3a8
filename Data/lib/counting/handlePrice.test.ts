import {
  countLines,
  OATS,
  PREVIOUS_ITEM_ON,
  RICE,
} from '../../test/countLines';
import { createItem } from '../../test/factories';

describe('a price line', () => {
  it.each([
    ['2.49*24', 2, 'D5@2.49', 24],
    ['2,49*12*3+4', 2, 'D5@2.49', 40],
    ['.5*3', 2, 'D5@0.50', 3],
    ['12.*3', 2, 'D5@12.00', 3],
    ['249*24', 0, 'D5@249.00', 24],
    ['15000000*2', 0, 'D5@15000000.00', 2],
    ['1,350*2', 3, 'D5@1.35', 2],
    ['0.125*2', 3, 'D5@0.125', 2],
  ])(
    '%s with %d currency decimals counts %s × %d',
    (text, currencyDecimals, code, quantity) => {
      expect(countLines(['//5', text], { currencyDecimals }).counts).toEqual([
        [code, quantity],
      ]);
    },
  );

  it.each([
    ['249*24', 2, 'The price needs its decimal separator, as in 2.49'],
    ['24*2.49', 2, 'The price needs its decimal separator, as in 2.49'],
    ['1,010*2', 2, 'The price has too many decimals'],
    ['1,000*2', 0, 'The price has too many decimals'],
    ['2..49*24', 2, 'That was not a price'],
    ['2.49*0', 2, 'Quantity must be between 1 and 9999'],
    ['2.49*241.99*6', 2, 'Enter is missing before the price line'],
  ])(
    '%s with %d currency decimals is rejected and listed',
    (text, currencyDecimals, reason) => {
      expect(
        countLines(['//5', text], {
          currencyDecimals,
          allowDecimalQuantities: true,
        }),
      ).toMatchObject({
        counts: [],
        reasons: [expect.stringContaining(reason)],
        rejectedTexts: [text],
      });
    },
  );

  it.each(['2.49', '2.49*'])('%s asks for the quantity', text => {
    expect(countLines(['//5', text, '24']).counts).toEqual([['D5@2.49', 24]]);
  });

  it.each(['2.49*1', 'D5@2.49'])(
    '%s ignores the length rule and validation',
    text => {
      const options = {
        minLen: 12,
        validateMaster: true,
        items: [createItem()],
      };
      expect(countLines(['//5', text], options).entries).toMatchObject([
        { code: 'D5@2.49', unknown: false },
      ]);
    },
  );

  it.each([
    ['*30', [30]],
    ['+5', [24, 5]],
    ['--', []],
  ])('takes the command %s', (command, expectedQuantities) => {
    expect(countLines(['//5', '2.49*24', command]).counts).toEqual(
      expectedQuantities.map(quantity => ['D5@2.49', quantity]),
    );
  });

  it('is not amended after the next one is rejected', () => {
    expect(countLines(['//5', '2.49*24', '199*6', '*7']).counts).toEqual([
      ['D5@2.49', 24],
    ]);
  });
});

describe('//', () => {
  it('stops counting by price', () => {
    expect(countLines(['//5', '//', '2.49*24'])).toMatchObject({
      counts: [],
      reasons: ['To count by price, first key the department, as in //5'],
    });
  });

  it('gives a department number one format', () => {
    expect(countLines(['//005', '2.49*1']).counts).toEqual([['D5@2.49', 1]]);
  });

  it.each(['//10000', '//52.49*24'])(
    'rejects %s and keeps the department',
    text => {
      expect(countLines(['//7', text])).toMatchObject({
        state: { priceDepartmentNumber: 7 },
        feedbackLevels: ['success', 'error'],
      });
    },
  );

  it('warns of a number that the list of departments lacks', () => {
    expect(
      countLines(['//55'], { departments: [{ number: 5, name: 'Candy' }] }),
    ).toMatchObject({
      feedbackLevels: ['attention'],
      messages: ['Department 55 is not in your list of departments'],
    });
  });

  it('turns Previous item off', () => {
    expect(
      countLines([OATS, PREVIOUS_ITEM_ON, '//5', '2.49*24']).counts.at(-1),
    ).toEqual(['D5@2.49', 24]);
  });
});

describe('**', () => {
  const items = [
    createItem(),
    createItem({ code: 'UNPRICED', unitPrice: undefined }),
  ];

  it.each([RICE, 'UNPRICED'])('prices %s, which has no price', code => {
    expect(countLines([code, '**2,49'], { items }).addedItems).toEqual([
      { code, description: '', unitPrice: 24_900 },
    ]);
  });

  it('corrects a keyed price', () => {
    expect(
      countLines([RICE, '**2.49', '**2.99'], { items }).addedItems.at(-1)
        .unitPrice,
    ).toBe(29_900);
  });

  it.each([
    [[RICE, '**249'], 'The price needs its decimal separator, as in 2.49'],
    [[OATS, '**2.49'], 'The newest entry already has a price'],
    [['//5', '1.99*3', '**2.49'], 'The newest entry already has a price'],
    [
      [RICE, OATS, '--', '**2.49'],
      'Scan an item first. To change an earlier entry, tap it.',
    ],
  ])('rejects %j', (inputs, reason) => {
    expect(countLines(inputs, { items })).toMatchObject({
      addedItems: [],
      reasons: [reason],
    });
  });
});
