import {
  createItem,
  createTestCatalog,
  START_TIME,
} from '../../test/factories';
import { createTimedLine, SCANNER } from '../counting/test/createTimedLine';
import { DEFAULT_SETTINGS } from '../schema';
import {
  handleShelfCheckLine,
  INITIAL_SHELF_CHECK_STATE,
} from './handleShelfCheckLine';

const CODE = '012345678905';
const OTHER_CODE = '012345678912';

function handleLines(
  lines,
  { settings = {}, catalog = createTestCatalog(), keyIntervals } = {},
) {
  const context = {
    settings: { ...DEFAULT_SETTINGS, ...settings },
    catalog,
    timestamp: START_TIME,
    keyIntervals,
  };
  return lines.reduce(
    ({ state }, text) => handleShelfCheckLine(state, text, context),
    { state: INITIAL_SHELF_CHECK_STATE },
  );
}

describe('handleShelfCheckLine', () => {
  it('holds the first code as the pending product', () => {
    expect(handleLines([CODE]).state).toEqual({
      pendingProductCode: CODE,
      results: [],
    });
  });

  it('rejects a key joined to a scan', () => {
    const { text, keyIntervals } = createTimedLine(`5|${CODE}`, SCANNER);
    expect(handleLines([text], { keyIntervals })).toEqual({
      state: INITIAL_SHELF_CHECK_STATE,
      outcome: 'missingEnter',
    });
  });

  it('rejects a decimal number', () => {
    expect(handleLines(['2.5']).outcome).toBe('notCode');
  });

  it('records two different codes as a mismatch', () => {
    expect(handleLines([CODE, OTHER_CODE]).state.results).toEqual([
      {
        id: 1,
        productCode: CODE,
        shelfCode: OTHER_CODE,
        match: false,
        at: START_TIME,
      },
    ]);
  });

  it.each([
    ['leading zeros', CODE, '12345678905'],
    ['UPC-E compression', '04252614', '042100005264'],
    ['letter case', 'ab-12', 'AB-12'],
    ['a GS1 link longer than maxLen', `https://id.gs1.org/01/00${CODE}`, CODE],
  ])(
    'matches codes that differ by %s',
    (_difference, productCode, shelfCode) => {
      expect(handleLines([productCode, shelfCode]).outcome).toBe('match');
    },
  );

  it('matches a scale label with the shelf label of its item', () => {
    const catalog = createTestCatalog([createItem({ code: '21234500000' })], {
      labelPatterns: ['2IIIIIXPPPPC'],
    });
    expect(
      handleLines(['212345006498', '21234500000'], { catalog }).outcome,
    ).toBe('match');
  });

  it('normalizes a code with the expansion setting', () => {
    const { state } = handleLines([' 04252614\t'], {
      settings: { expandUpcE: true },
    });
    expect(state.pendingProductCode).toBe('042100005264');
  });

  it('keeps the 20 newest results, newest first', () => {
    const codes = Array.from({ length: 22 }, (_, index) => `SKU${index}`);
    const { state } = handleLines(codes.flatMap(code => [code, code]));
    expect(state.results.map(result => result.productCode)).toEqual(
      codes.slice(2).reverse(),
    );
  });

  it('starts a new pair after the cancel command', () => {
    expect(
      handleLines([OTHER_CODE, '-', CODE, CODE]).state.results,
    ).toMatchObject([{ productCode: CODE, match: true }]);
  });

  it('rejects the cancel command without a pending product', () => {
    expect(handleLines(['-']).outcome).toBe('nothingToCancel');
  });

  it.each(['--', '/', '+', '*24', '5', '12'])(
    'keeps the pending product after the keys %s',
    keys => {
      expect(handleLines([CODE, keys])).toEqual({
        state: { pendingProductCode: CODE, results: [] },
        outcome: 'notCode',
      });
    },
  );

  it.each(['240', '4011'])('accepts the short code %s', code => {
    expect(handleLines([code, code]).outcome).toBe('match');
  });

  it('ignores a blank line inside a pair', () => {
    expect(handleLines([CODE, ' \n', CODE]).outcome).toBe('match');
  });
});
