import { importCsv } from '../test/importCsv';

function importCost(price, cost, options) {
  return importCsv(`Code;Name;Price;Cost\n1;Tea;${price};${cost}`, options);
}

it.each([
  ['2,49', '1.250', 12_500],
  ['2,49', '1.25', 12_500],
  ['1990,00', '1.250', 12_500_000],
])(
  'beside the price %s, reads the cost %s as %d',
  (price, cost, expectedCost) => {
    expect(importCost(price, cost).items[0].unitCost).toBe(expectedCost);
  },
);

describe('beside a price of 249 cents', () => {
  const CENTS = { hasCentPrices: true };

  it.each([
    ['180', 18_000],
    ['180.5', 18_050],
    ['1.80', 18_000],
    ['2.00', 20_000],
  ])('reads the cost %s as %d', (cost, expectedCost) => {
    expect(importCost('249', cost, CENTS).items[0].unitCost).toBe(expectedCost);
  });

  it.each(['2', '5'])('asks whether the cost %s is in cents', cost => {
    expect(importCost('249', cost, CENTS)).toMatchObject({
      missingChoice: 'hasCentCosts',
      blockingReason: expect.stringContaining(`The cost "${cost}" on line 2`),
    });
  });

  it.each([
    [true, 200],
    [false, 20_000],
  ])(
    'with hasCentCosts %s reads the cost 2 as %d',
    (hasCentCosts, expectedCost) => {
      expect(
        importCost('249', '2', { ...CENTS, hasCentCosts }).items[0].unitCost,
      ).toBe(expectedCost);
    },
  );
});
