import { createItem } from '../../test/factories';
import { englishLocalizer } from '../i18n/englishLocalizer';
import {
  COUNTED_IN_FULL,
  draftFile,
  fillLines,
  FIRST_TWO_COLUMNS,
  getOpenQuestion,
} from './test/fillExport';

const HEADER = 'Item Name,SKU,Price,New Quantity Main';

describe("an export with another price than the master's 2.50", () => {
  const lines = [HEADER, 'Oats,OATS,2.29,'];

  it('is not written until the user answers', () => {
    const { file, questions } = draftFile(lines.join('\n'));
    expect(file).toBeNull();
    expect(
      questions
        .at(-1)
        .options.map(({ label }) => englishLocalizer.formatText(label)),
    ).toEqual([
      'This file, with OATS at 2.29',
      'The item master, with OATS at 2.50',
    ]);
  });

  it('keeps its price when that is current', () => {
    expect(fillLines(lines, { currentPrices: 'file' })[1]).toBe(
      'Oats,OATS,2.29,7',
    );
  });

  it("is rejected when the master's price is current", () => {
    expect(
      draftFile(lines.join('\n'), { currentPrices: 'master' }),
    ).toMatchObject({
      file: null,
      rejection: { code: 'posFile.errors.oldPrices' },
    });
  });
});

it.each(['2.5', '"2,50"', '$2.50', '250', 'variable', ''])(
  'asks nothing about the price %j',
  price => {
    expect(getOpenQuestion(`${HEADER}\nOats,OATS,${price},`)).toBeNull();
  },
);

it('ignores the price of a row that is not written', () => {
  expect(
    getOpenQuestion(`${HEADER}\nOats,OATS,2.50,\nRice,RICE,9.99,`),
  ).toBeNull();
});

it('compares the price column that the master was loaded from', () => {
  expect(
    getOpenQuestion(`${HEADER},Price Main\nOats,OATS,2.29,,2.50`),
  ).toBeNull();
});

it('finds a price column of an unknown name by its values', () => {
  const items = ['A', 'B', 'C'].map(code => createItem({ code }));
  expect(
    getOpenQuestion(
      'Kod,Stan,Cena\nA,1,2.50\nB,1,2.50\nC,1,2.29',
      FIRST_TWO_COLUMNS,
      { ...COUNTED_IN_FULL, items },
    )[0],
  ).toBe('currentPrices');
});
