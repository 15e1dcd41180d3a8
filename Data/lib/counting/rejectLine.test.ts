import { countLines, OATS, RICE } from '../../test/countLines';
import { createItem } from '../../test/factories';
import { rejectUndeliveredLine } from './rejectLine';

const PARTIAL_CODE = '012345678';

function createUndeliveredLine(text, kind = 'interrupted') {
  return (state, context) => rejectUndeliveredLine(state, text, kind, context);
}

describe('an undelivered line', () => {
  it('leaves no last item', () => {
    expect(
      countLines([OATS, createUndeliveredLine('01'), '+5']).counts,
    ).toEqual([[OATS, 1]]);
  });

  it('keeps the prompt open after part of a quantity', () => {
    expect(
      countLines([OATS, createUndeliveredLine('12'), '4'], {
        defaultQtyOne: false,
      }),
    ).toMatchObject({
      counts: [[OATS, 4]],
      feedbackLevels: ['attention', 'error', 'success'],
    });
  });

  it('rejects the waiting item after part of another code', () => {
    const inputs = [OATS, createUndeliveredLine(PARTIAL_CODE)];
    expect(countLines(inputs, { defaultQtyOne: false }).rejectedTexts).toEqual([
      OATS,
      PARTIAL_CODE,
    ]);
  });

  it.each(['5', '--', '*24', '/A1/S2'])(
    'does not list %s, which is nothing to count',
    text => {
      expect(
        countLines([createUndeliveredLine(text, 'otherScreen')]),
      ).toMatchObject({
        feedbackLevels: ['error'],
        rejectedTexts: [],
      });
    },
  );
});

describe('a row under Not counted', () => {
  const options = { items: [createItem({ alternateCodes: ['OATS-1'] })] };
  const strayScan = createUndeliveredLine(OATS, 'otherScreen');

  it.each([
    ['its item is scanned', [strayScan, strayScan, OATS]],
    ['another code of its item is scanned', [strayScan, 'OATS-1']],
    ['the scan is repeated without the stray key', [`5${OATS}`, OATS]],
    ['its quantity is keyed as a command', [OATS, '16', '*16']],
    ['its price is keyed with the separator', ['//5', '249*24', '2.49*24']],
    ['its price line is keyed in a department', ['2.49*24', '//5', '2.49*24']],
  ])('clears when %s', (_title, inputs) => {
    expect(countLines(inputs.slice(0, -1), options).rejectedTexts).not.toEqual(
      [],
    );
    expect(countLines(inputs, options).rejectedTexts).toEqual([]);
  });

  it('clears in any section when it has no location', () => {
    expect(
      countLines([OATS, '/2/205', OATS], { currentArea: '' }).rejectedTexts,
    ).toEqual([]);
  });

  it.each([
    ['another item is counted', [RICE]],
    ['its item is counted in another section', ['/', OATS]],
  ])('stays when %s', (_title, inputs) => {
    expect(countLines([strayScan, ...inputs], options).rejectedTexts).toEqual([
      OATS,
    ]);
  });
});
