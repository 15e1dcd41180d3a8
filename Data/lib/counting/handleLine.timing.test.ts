import {
  countLines,
  createCount,
  OATS,
  submitInput,
} from '../../test/countLines';
import { createEntries, createEntry, createItem } from '../../test/factories';
import {
  COALESCED_SCANNER,
  createTimedLine,
  SCANNER,
  TYPING_MODES,
} from './test/createTimedLine';

const UPC_A = '021078012795';
const CASE_BARCODE = `24${UPC_A}`;
const items = [
  createItem(),
  createItem({ code: '0000000004011' }),
  createItem({ code: 'SKU-1002A' }),
];

describe.each(Object.entries(TYPING_MODES))(
  'keys typed at %s',
  (_title, mode) => {
    it.each([
      ['*|240', 'success'],
      ['+|4011', 'success'],
      ['2.49*|120', 'success'],
      ['/2/|1205', 'location'],
      ['2/205', 'error'],
    ])('give %s the %s sound', (pattern, expectedLevel) => {
      const inputs = ['//5', OATS, createTimedLine(pattern, mode)];
      expect(countLines(inputs, { items }).feedbackLevels.at(-1)).toBe(
        expectedLevel,
      );
    });

    it.each(['1200', '1|200'])('save %s at the quantity prompt', pattern => {
      const inputs = [OATS, createTimedLine(pattern, mode)];
      expect(countLines(inputs, { defaultQtyOne: false }).counts).toEqual([
        [OATS, 1200],
      ]);
    });
  },
);

describe.each([
  ['a pause', pattern => createTimedLine(pattern, SCANNER)],
  [
    'a pause before one event',
    pattern => createTimedLine(pattern, COALESCED_SCANNER),
  ],
  [
    'one event',
    pattern => createTimedLine(pattern.replace('|', ''), COALESCED_SCANNER),
  ],
])('a missing Enter, delivered as %s,', (_title, createLine) => {
  it.each([
    ['5', UPC_A],
    ['24', UPC_A],
    ['24', '4006381333931'],
    ['*12', 'AB-12'],
    ['5', 'SKU-4471B'],
    ['5', '4011'],
    ['*', '4011'],
  ])('rejects %s before %s and lists the code', (keys, code) => {
    expect(
      countLines([createLine(`${keys}|${code}`)], { items }),
    ).toMatchObject({
      counts: [],
      rejectedScans: [{ subject: { code } }],
    });
  });

  it.each(['5|/A1/S7', '5|/2/205'])('rejects %s and lists nothing', pattern => {
    expect(countLines([createLine(pattern)])).toMatchObject({
      counts: [],
      rejectedScans: [],
      feedbackLevels: ['error'],
    });
  });
});

it('rejects keys before the barcode of a slow scanner', () => {
  const line = createTimedLine(`24|${UPC_A}`, { intervalMs: 100 });
  expect(countLines([line]).counts).toEqual([]);
});

it('saves a barcode that stalls before the digits of a short master code', () => {
  const line = createTimedLine('04900000|4014', SCANNER);
  const options = { items: [createItem({ code: '4014' })] };
  expect(countLines([line], options).counts).toEqual([[line.text, 1]]);
});

it('saves a code without a check digit that stalls', () => {
  const line = createTimedLine('740016|3139314836', SCANNER);
  expect(countLines([line]).counts).toEqual([[line.text, 1]]);
});

it('rejects typed keys that form a valid UPC-A with the scan', () => {
  const keyIntervals = [900, 120, 300, ...Array(10).fill(10)];
  const line = { text: '657890452862', origin: 'scan', keyIntervals };
  expect(countLines([line]).counts).toEqual([]);
});

it('does not take the duration of coalesced keys for a pause', () => {
  const keyIntervals = [900, 250, 0, 0, 0, 0, 50, 50, 50, 50, 50];
  const line = { text: '7006231893', origin: 'scan', keyIntervals };
  expect(countLines([line]).counts).toEqual([[line.text, 1]]);
});

describe('an unlisted code that ends in a valid UPC-A', () => {
  function listSounds(codes, mode) {
    return countLines(codes.map(code => createTimedLine(code, mode)))
      .feedbackLevels;
  }

  it('needs no second scan when it is a barcode without a pause', () => {
    expect(listSounds([CASE_BARCODE], SCANNER)).toEqual(['success']);
  });

  it('needs a second scan only once in a count when its events coalesce', () => {
    const codes = [CASE_BARCODE, CASE_BARCODE, OATS, CASE_BARCODE];
    expect(listSounds(codes, COALESCED_SCANNER)).toEqual([
      'error',
      'success',
      'success',
      'success',
    ]);
  });

  it('needs no second scan again after many other entries', () => {
    const line = createTimedLine(CASE_BARCODE, COALESCED_SCANNER);
    const count = countLines([line, line]);
    count.entries = [...count.entries, ...createEntries(1000)];
    expect(submitInput(count, line)).toMatchObject([{ kind: 'addEntry' }]);
  });

  it('is handled without reading the older entries', () => {
    const getCode = jest.fn();
    const oldEntry = Object.defineProperty(createEntry(), 'code', {
      get: getCode,
    });
    const entries = [oldEntry, ...createEntries(1000)];
    submitInput(createCount({ entries }), `5${UPC_A}`);
    expect(getCode).not.toHaveBeenCalled();
  });

  it('needs no second scan after a code of the same format', () => {
    expect(listSounds(['7000000000001', `7${UPC_A}`], SCANNER)).toEqual([
      'success',
      'success',
    ]);
  });
});
