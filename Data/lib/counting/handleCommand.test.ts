import { countLines, OATS, RICE } from '../../test/countLines';
import { createEntry } from '../../test/factories';

const OVERLONG_CODE = 'X'.repeat(21);

describe('*', () => {
  it('sets the quantity of the newest entry', () => {
    expect(countLines([OATS, RICE, '*24']).counts).toEqual([
      [OATS, 1],
      [RICE, 24],
    ]);
  });

  it('takes an expression', () => {
    expect(countLines([OATS, '*12*8+3']).counts).toEqual([[OATS, 99]]);
  });

  it('corrects a stray quantity', () => {
    expect(countLines([OATS, '24', '*24']).counts).toEqual([[OATS, 24]]);
  });
});

describe('+', () => {
  it('adds another entry for the last item', () => {
    expect(countLines([OATS, '+5']).entries[1]).toMatchObject({
      code: OATS,
      quantity: 5,
      source: 'previous',
    });
  });

  it('answers a quantity prompt', () => {
    expect(countLines([OATS, '+5'], { defaultQtyOne: false })).toMatchObject({
      counts: [[OATS, 5]],
      state: { prompt: null },
    });
  });

  it('is rejected after a rejected code', () => {
    expect(countLines([OATS, OVERLONG_CODE, '+5']).counts).toEqual([[OATS, 1]]);
  });

  it('does not bypass a confirmation', () => {
    expect(countLines([OATS, '+5'], { validateMaster: true }).counts).toEqual(
      [],
    );
  });
});

describe('-', () => {
  it.each([
    ['quantity', { defaultQtyOne: false }],
    ['confirmation', { validateMaster: true }],
  ])('cancels a %s prompt', (_kind, settings) => {
    expect(countLines([OATS, '-'], settings)).toMatchObject({
      counts: [],
      reasons: [],
      state: { prompt: null },
    });
  });

  it('returns from the quantity-or-code question to the waiting item', () => {
    const inputs = [OATS, { isPreviousItemOn: true }, '120', '-', '12'];
    expect(countLines(inputs, { defaultQtyOne: false }).counts).toEqual([
      [OATS, 12],
    ]);
  });

  it('is rejected when no prompt is open', () => {
    expect(countLines(['-']).reasons).toEqual(['There is no prompt to cancel']);
  });
});

describe('-- and ++', () => {
  it('removes the newest entry', () => {
    expect(countLines([OATS, RICE, '--']).counts).toEqual([[OATS, 1]]);
  });

  it('reads an em dash as --', () => {
    expect(countLines([OATS, RICE, '\u2014']).counts).toEqual([[OATS, 1]]);
  });

  it.each([RICE, '+50'])(
    'does not let * reach the entry before a removed %s',
    text => {
      expect(countLines([OATS, text, '--', '*6'])).toMatchObject({
        counts: [[OATS, 1]],
        reasons: ['Scan an item first. To change an earlier entry, tap it.'],
      });
    },
  );

  it('stops removing at the last change of section', () => {
    expect(
      countLines([OATS, '/', RICE, RICE, '--', '--', '--']).counts,
    ).toEqual([[OATS, 1]]);
  });

  it('does not leave a removed scan as the last item', () => {
    expect(countLines([OATS, RICE, '--', '+5']).counts).toEqual([[OATS, 1]]);
  });

  it('keeps the last item when one of its repeats is removed', () => {
    expect(countLines([OATS, '+50', '--', '+5']).counts).toEqual([
      [OATS, 1],
      [OATS, 5],
    ]);
  });

  it('restores nothing while a prompt is open', () => {
    expect(
      countLines([OATS, '2', '--', RICE, '++'], { defaultQtyOne: false })
        .counts,
    ).toEqual([]);
  });

  it('restores removed entries in their original order', () => {
    expect(countLines([OATS, RICE, '--', '--', '++', '++']).counts).toEqual([
      [OATS, 1],
      [RICE, 1],
    ]);
  });

  it('restores an entry only once', () => {
    expect(countLines([OATS, '--', '++', '++']).counts).toEqual([[OATS, 1]]);
  });

  it('ends the offer to restore at the next entry', () => {
    expect(countLines([OATS, '--', RICE, '++']).counts).toEqual([[RICE, 1]]);
  });
});

describe.each(['*24', '--'])('%s does not change the newest entry', command => {
  it.each([
    ['a rejected code', [OVERLONG_CODE]],
    ['a change of section', ['/']],
    ['a change of area', [{ field: 'area', text: 'A2' }]],
    ['a scan that followed a stray key', [`+${RICE}`]],
    ['a scan into the section field', [{ field: 'section', text: RICE }]],
  ])('after %s', (_title, inputs) => {
    expect(countLines([OATS, ...inputs, command]).counts).toEqual([[OATS, 1]]);
  });

  it('while a prompt is open', () => {
    expect(
      countLines([OATS, '1', RICE, command], { defaultQtyOne: false }).counts,
    ).toEqual([[OATS, 1]]);
  });

  it('when a restart kept the change of section but not the counting state', () => {
    const options = { entries: [createEntry()], currentSection: 'S2' };
    expect(
      countLines([{ amendableEntryCount: 1 }, command], options).counts,
    ).toEqual([[OATS, 1]]);
  });

  it('when no scan has been accepted', () => {
    expect(countLines([command], { entries: [createEntry()] }).counts).toEqual([
      [OATS, 1],
    ]);
  });
});

it('allows amendments again after the next accepted scan', () => {
  expect(countLines([OVERLONG_CODE, OATS, '*24']).counts).toEqual([[OATS, 24]]);
});

it.each(['*51', '+51', '*0', '*6*9'])(
  'applies the quantity rule to %s',
  command => {
    expect(countLines([OATS, command], { maxQty: 50 })).toMatchObject({
      counts: [[OATS, 1]],
      reasons: ['Quantity must be between 1 and 50'],
    });
  },
);

it('does not list a rejected *, whose item stays counted', () => {
  expect(countLines([OATS, '*0']).rejectedTexts).toEqual([]);
});

it.each(['*24', '+5', '--', '/'])(
  'shows no message for %s, whose result is on screen',
  command => {
    expect(countLines([OATS, command]).messages).toEqual([]);
  },
);

it('says when * overwrites a keyed quantity', () => {
  expect(countLines([OATS, '*12', '*24']).messages).toEqual([
    'Quantity changed from 12 to 24',
  ]);
});
