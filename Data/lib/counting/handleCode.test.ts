import { countLines, OATS } from '../../test/countLines';
import { createItem } from '../../test/factories';

const items = [createItem()];

it('saves the same code twice as two entries', () => {
  expect(countLines([OATS, OATS]).entries).toHaveLength(2);
});

it('awaits a quantity when 1 is below minQty', () => {
  expect(countLines([OATS], { minQty: 2 })).toMatchObject({
    counts: [],
    state: { prompt: { kind: 'quantity' } },
  });
});

describe('length rule', () => {
  const limits = { minLen: 4, maxLen: 6 };

  it.each(['ABC', 'ABCDEFG'])(
    'rejects %s, which is outside the limits',
    code => {
      expect(countLines([code], limits)).toMatchObject({
        counts: [],
        reasons: ['Item length not allowed'],
      });
    },
  );

  it.each(['ABCD', 'ABCDEF'])('accepts %s, which is at a limit', code => {
    expect(countLines([code], limits).counts).toEqual([[code, 1]]);
  });

  it('applies to the expanded code', () => {
    expect(
      countLines(['04252614'], { minLen: 12, expandUpcE: true }).counts,
    ).toEqual([['042100005264', 1]]);
  });
});

describe('with validation off', () => {
  it('flags an unknown code when a master is loaded', () => {
    expect(countLines(['999'], { items }).entries).toMatchObject([
      { unknown: true },
    ]);
  });

  it('flags nothing when no master is loaded', () => {
    expect(countLines(['999']).entries).toMatchObject([{ unknown: false }]);
  });
});

describe('with validation on', () => {
  const options = { items, validateMaster: true };

  it('saves a loosely matched code as it was scanned', () => {
    expect(countLines([`0${OATS}`], options).entries).toMatchObject([
      { code: `0${OATS}`, unknown: false },
    ]);
  });

  it('saves one flagged entry when the confirmation code is equal', () => {
    expect(countLines(['999', '999'], options).entries).toMatchObject([
      { code: '999', unknown: true },
    ]);
  });

  it('rejects both codes when the confirmation code differs', () => {
    expect(countLines(['999', OATS], options)).toMatchObject({
      counts: [],
      rejectedTexts: ['999', OATS],
    });
  });

  it('says how many are counted when one code is confirmed twice running', () => {
    expect(countLines(Array(4).fill('999'), options)).toMatchObject({
      feedbackLevels: ['attention', 'unknown', 'attention', 'unknown'],
      messages: [
        '2 of 999 are counted, at two scans each. Key + and the number of the other units, as in +4.',
      ],
    });
  });

  it('does not list a quantity keyed at the confirmation as an item', () => {
    expect(countLines(['999', '5'], options).rejectedTexts).toEqual(['999']);
  });

  it('saves an item that was given a price at once', () => {
    expect(
      countLines(['999', '999', '**2.49', '999'], options).feedbackLevels.at(
        -1,
      ),
    ).toBe('success');
  });

  it('normalizes the confirmation code', () => {
    expect(
      countLines(['04252614', '04252614'], { ...options, expandUpcE: true })
        .entries,
    ).toHaveLength(1);
  });

  it('asks for the quantity after the confirmation', () => {
    expect(
      countLines(['999', '999', '6'], { ...options, defaultQtyOne: false })
        .counts,
    ).toEqual([['999', 6]]);
  });

  it('asks to confirm every code when no master is loaded', () => {
    expect(countLines([OATS], { validateMaster: true }).state.prompt.kind).toBe(
      'confirmation',
    );
  });
});

describe('a code chosen in Item Master', () => {
  const line = { text: '16', origin: 'itemMaster' };
  const options = {
    items: [createItem(), createItem({ code: '16' })],
    minLen: 8,
  };

  it('asks for its quantity, whatever its length', () => {
    expect(countLines([OATS, line, '7'], options).counts).toEqual([
      [OATS, 1],
      ['16', 7],
    ]);
  });

  it('is not the quantity of a waiting item', () => {
    expect(
      countLines([OATS, line, '7'], { ...options, defaultQtyOne: false }),
    ).toMatchObject({
      counts: [['16', 7]],
      rejectedTexts: [OATS],
    });
  });
});
