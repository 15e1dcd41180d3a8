import {
  countLines,
  OATS,
  PREVIOUS_ITEM_ON,
  RICE,
} from '../../test/countLines';

describe('with Previous item on', () => {
  it('replaces a lone automatic 1 with the first quantity, and adds the others', () => {
    expect(countLines([OATS, PREVIOUS_ITEM_ON, '3', '5', '2'])).toMatchObject({
      entries: [
        { quantity: 3, source: 'scan' },
        { quantity: 5, source: 'previous' },
        { quantity: 2, source: 'previous' },
      ],
      messages: ['3 replaces the 1 that the scan counted'],
    });
  });

  it.each([
    ['two scans', [OATS, OATS, PREVIOUS_ITEM_ON, '3'], [1, 1, 3]],
    ['a keyed 1', [OATS, PREVIOUS_ITEM_ON, '1', '3'], [1, 3]],
    ['the plus key', [OATS, PREVIOUS_ITEM_ON, '+3'], [1, 3]],
  ])('replaces nothing after %s', (_title, inputs, expectedQuantities) => {
    expect(countLines(inputs).entries.map(entry => entry.quantity)).toEqual(
      expectedQuantities,
    );
  });

  it('replaces an automatic 1 that was removed and restored', () => {
    expect(
      countLines([OATS, '--', '++', PREVIOUS_ITEM_ON, '3']).counts,
    ).toEqual([[OATS, 3]]);
  });

  it('turns off and says so when a different code arrives', () => {
    expect(countLines([OATS, PREVIOUS_ITEM_ON, RICE])).toMatchObject({
      state: { isPreviousItemOn: false },
      messages: ['Previous item is off'],
    });
  });

  it('stays on when the same code arrives', () => {
    expect(
      countLines([OATS, PREVIOUS_ITEM_ON, OATS]).state.isPreviousItemOn,
    ).toBe(true);
  });

  it('stays on for the first code', () => {
    expect(countLines([PREVIOUS_ITEM_ON, OATS]).state.isPreviousItemOn).toBe(
      true,
    );
  });

  it('has no last item after a rejected code', () => {
    const { counts } = countLines([OATS, 'ABC', PREVIOUS_ITEM_ON, '3'], {
      minLen: 8,
    });
    expect(counts).toEqual([[OATS, 1]]);
  });
});
