import { addColumnLayout } from './columnLayouts';
import { importCsv } from './test/importCsv';

const HEADER = 'Kod;Nazwa;Stan;Cena';

function rememberColumns(lines, columns) {
  return { layouts: addColumnLayout([], importCsv(lines, { columns }).layout) };
}

const CONTEXT = rememberColumns([HEADER, '17;Mleko;60;3,80'], { price: 3 });

describe('a remembered column', () => {
  it('applies to the same header, and is reported', () => {
    expect(importCsv([HEADER, '18;Ser;5;9,90'], {}, CONTEXT)).toMatchObject({
      prices: { 18: 990 },
      rememberedFields: ['price'],
    });
  });

  it('is remembered again', () => {
    expect(importCsv([HEADER, '18;Ser;5;9,90'], {}, CONTEXT).layout).toEqual(
      CONTEXT.layouts[0],
    );
  });

  it('yields to a new choice', () => {
    expect(
      importCsv([HEADER, '18;Ser;5;9,90'], { columns: { price: 2 } }, CONTEXT)
        .prices,
    ).toEqual({ 18: 500 });
  });

  it.each([
    ['reordered names', ['Kod;Nazwa;Cena;Stan', '18;Ser;9,90;5']],
    ['a column that is now empty', [HEADER, '18;Ser;5;']],
  ])('does not apply to %s', (_name, lines) => {
    expect(importCsv(lines, {}, CONTEXT).missingChoice).toBe('price');
  });

  it('of "No price" yields to a price column that is now filled', () => {
    const context = rememberColumns('Code,Name,Price\n1,Tea,', { price: null });
    expect(importCsv('Code,Name,Price\n1,Tea,2', {}, context).prices).toEqual({
      1: 200,
    });
  });

  it('needs a header', () => {
    expect(
      importCsv('17;Mleko;60;3,80', { columns: { price: 3 } }).layout,
    ).toBeNull();
  });
});

describe('addColumnLayout', () => {
  it('keeps the 20 latest headers, once each', () => {
    const hashes = [...Array(25).keys(), 24];
    const layouts = hashes.reduce(
      (list, headerHash) =>
        addColumnLayout(list, { headerHash, columns: { price: 1 } }),
      [],
    );
    expect(layouts.map(layout => layout.headerHash)).toEqual(
      hashes.slice(5, 25).reverse(),
    );
  });
});
