import { englishLocalizer } from '@shelftally/data/i18n/englishLocalizer';
import { convertToAmount } from '@shelftally/data/valuation/money';

import { describeComparisons } from './describeDifferences';

function describeAmountComparison(overrides) {
  const [description] = describeComparisons(
    {
      amountComparison: {
        countedValue: 100n,
        referenceValue: 100n,
        sectionCount: 1,
        unpricedEntryCount: 0,
        ...overrides,
      },
    },
    englishLocalizer,
  );
  return description;
}

describe('describeComparisons', () => {
  it.each([
    [1000, 1250, '-2.50 (-20%)'],
    [1000, 1000, '0.00 (0%)'],
    [1000, 0, '+10.00'],
    [10_001, 10_000, '+0.01 (+0.01%)'],
    [49_999, 50_000, '-0.01 (under 0.01%)'],
  ])(
    'describes %i cents against %i as %s',
    (countedCents, referenceCents, expectedText) => {
      const { value } = describeAmountComparison({
        countedValue: convertToAmount(countedCents * 100),
        referenceValue: convertToAmount(referenceCents * 100),
      });
      expect(value).toBe(expectedText);
    },
  );

  it('marks a comparison with unpriced entries as incomplete', () => {
    const { warning } = describeAmountComparison({ unpricedEntryCount: 1 });
    expect(warning).toBe('Incomplete: 1 entry with no price');
  });
});
