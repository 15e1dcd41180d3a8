import { countLines, OATS, RICE } from '../../test/countLines';
import { createItem } from '../../test/factories';
import {
  COALESCED_SCANNER,
  createTimedLine,
  SCANNER,
  TYPING_MODES,
} from './test/createTimedLine';

const items = [createItem(), createItem({ code: '905' })];

describe('a scan without its Enter', () => {
  /** The keys and their Enter are typed `pauseMs` after the scan. */
  function createLineWithKeys(code, keys, pauseMs) {
    const scanIntervals = Array(code.length - 1).fill(10);
    const keyIntervals = [
      900,
      ...scanIntervals,
      pauseMs,
      ...Array(keys.length).fill(150),
    ];
    return { text: code + keys, origin: 'scan', keyIntervals };
  }

  it.each([
    ['a quantity', OATS, '5', 300],
    ['a quantity that reads as its add-on', OATS, '24', 300],
    ['a quantity that makes it a valid EAN-13', '400638133393', '1', 900],
    ['a quantity, when it is a short code', '4011', '5', 300],
    ['a command', 'SKU-4471B', '*24', 300],
  ])('is rejected and listed before %s', (_title, code, keys, pauseMs) => {
    expect(
      countLines([createLineWithKeys(code, keys, pauseMs)], { items }),
    ).toMatchObject({
      counts: [],
      rejectedTexts: [code],
      reasons: [
        'The scanner sent no Enter after the code. See Scanner test in Settings.',
      ],
    });
  });

  it.each([
    [['AB1', 'AB2'], SCANNER],
    [[OATS, '4011', RICE], SCANNER],
    [[OATS, RICE], COALESCED_SCANNER],
  ])('is listed with each later scan of %j', (codes, mode) => {
    const line = createTimedLine(codes.join('|'), { ...mode, pauseMs: 900 });
    expect(countLines([line])).toMatchObject({
      counts: [],
      rejectedTexts: codes,
    });
  });

  it('does not join the next scan to the section of a location tag', () => {
    const line = createTimedLine('/A1/S2|AB1', { ...SCANNER, pauseMs: 900 });
    expect(countLines([line])).toMatchObject({
      settings: { currentSection: 'S1' },
      rejectedTexts: ['AB1'],
    });
  });

  it.each(['1051|51', '117754622669|6'])(
    'is not suspected when only the whole of the stalled scan %s is listed',
    pattern => {
      const line = createTimedLine(pattern, { ...SCANNER, pauseMs: 900 });
      expect(
        countLines([line], { items: [createItem({ code: line.text })] }).counts,
      ).toEqual([[line.text, 1]]);
    },
  );

  it('is saved when only the Enter is keyed', () => {
    const line = createLineWithKeys(OATS, '', 2000);
    expect(countLines([line]).counts).toEqual([[OATS, 1]]);
  });
});

it('saves a barcode that is keyed in groups, the first as fast as a scan', () => {
  const keyIntervals = [
    [900, 60, 60, 60],
    [700, 120, 120, 120],
    [700, 120, 120, 120, 120],
  ].flat();
  const line = { text: OATS, origin: 'scan', keyIntervals };
  expect(countLines([line]).counts).toEqual([[OATS, 1]]);
});

describe('a line that starts as the scan field gets the focus', () => {
  function createFirstLine(text, mode, focusIntervalMs = 8) {
    return { ...createTimedLine(text, mode), focusIntervalMs };
  }

  it.each(['5678905', '905'])(
    'is rejected and listed when it is the scanned %s',
    text => {
      expect(
        countLines([createFirstLine(text, SCANNER)], { items }),
      ).toMatchObject({
        counts: [],
        rejectedTexts: [text],
        reasons: ['The scan was interrupted'],
      });
    },
  );

  it('is not a quantity when it is the last two digits of a scan', () => {
    const inputs = [RICE, createFirstLine('05', SCANNER)];
    expect(countLines(inputs, { defaultQtyOne: false }).counts).toEqual([]);
  });

  it.each([
    ['a whole barcode', createFirstLine(RICE, SCANNER)],
    ['typed', createFirstLine('4011', TYPING_MODES['a high speed'])],
    ['later than a key interval', createFirstLine('4011', SCANNER, 100)],
  ])('is saved when it is %s', (_title, line) => {
    expect(countLines([line]).counts).toEqual([[line.text, 1]]);
  });
});
