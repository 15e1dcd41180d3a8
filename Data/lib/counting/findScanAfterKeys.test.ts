import { countLines, OATS } from '../../test/countLines';
import { createItem } from '../../test/factories';
import { createTimedLine, SCANNER } from './test/createTimedLine';

const UPC_A = '021078012795';
const CASE_BARCODE = '10021078012792';
const REASON =
  'A key was pressed without Enter before the scan. Scan it again.';
const items = [UPC_A, 'SKU-4471B', '4011', '94011'].map(code =>
  createItem({ code }),
);

function createPausedLine(keys, code, pauseMs) {
  return createTimedLine(`${keys}|${code}`, { ...SCANNER, pauseMs });
}

describe('keys joined to a scan', () => {
  it.each([
    ['the check digit', `5${UPC_A}`, []],
    ['the master', `24${UPC_A}`, items],
    ['the master, for a SKU', '*12SKU-4471B', items],
    ['the pause', createPausedLine('24', UPC_A), []],
    [
      'a long pause, although the line is a valid UPC-A',
      createPausedLine('65', '7890452862', 900),
      [],
    ],
    ['the pause, for a SKU', createPausedLine('5', 'SKU-4471B'), []],
    ['the pause, for a short code', createPausedLine('5', '4011'), []],
    [
      'the pause, although the master has the whole line',
      createPausedLine('9', '4011'),
      items,
    ],
  ])('are rejected and listed by %s', (_title, line, masterItems) => {
    expect(countLines([line], { items: masterItems })).toMatchObject({
      counts: [],
      reasons: [REASON],
      rejectedTexts: [line.text ?? line],
    });
  });

  it('are rejected again when the pause is there again', () => {
    const line = createPausedLine('5', UPC_A);
    expect(countLines([line, line]).counts).toEqual([]);
  });

  it('keep the next quantity from the item before', () => {
    expect(countLines([OATS, `5${UPC_A}`, '*6']).counts).toEqual([[OATS, 1]]);
  });
});

describe('a code that is not in the master', () => {
  it.each([
    ['a case barcode of a listed item', CASE_BARCODE],
    ['a long code of the store', '9900123456789012'],
    ['a barcode whose end is a short master code', '049000004011'],
    [
      'a barcode with a pause after its first key',
      createPausedLine('4', '006381333931'),
    ],
    [
      'a code keyed by hand',
      { text: '5540115', origin: 'manual', keyIntervals: Array(7).fill(400) },
    ],
  ])('is saved at once: %s', (_title, line) => {
    expect(countLines([line], { items }).counts).toEqual([
      [line.text ?? line, 1],
    ]);
  });

  it('is saved at once with any 2-digit add-on', () => {
    const codes = Array.from(
      { length: 100 },
      (_, index) => OATS + String(index).padStart(2, '0'),
    );
    expect(countLines(codes).reasons).toEqual([]);
  });

  it('is saved from its second scan on when it ends in a listed barcode', () => {
    const code = `99${UPC_A}`;
    expect(countLines([code, code, code], { items })).toMatchObject({
      counts: [
        [code, 1],
        [code, 1],
      ],
      rejectedTexts: [],
    });
  });
});

it('saves a listed UPC-A sent as an EAN-13 with a pause after its zero', () => {
  expect(countLines([createPausedLine('0', UPC_A)], { items }).counts).toEqual([
    [`0${UPC_A}`, 1],
  ]);
});
