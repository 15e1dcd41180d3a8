import { importCsv } from './test/importCsv';

const HEADER = 'Handle,Title,Category,SKU,Price';

function importLastItem(lines) {
  return importCsv(lines).items.at(-1);
}

describe('a variant row', () => {
  it("takes its product's description and department", () => {
    expect(
      importLastItem([HEADER, 'cap,Cap,Hats,A1,8', 'cap,,,A2,8', 'cap,,,A3,9']),
    ).toEqual({
      code: 'A3',
      description: 'Cap',
      department: 'Hats',
      unitPrice: 90_000,
    });
  });

  it('takes the description of a rejected product row', () => {
    expect(
      importLastItem([HEADER, 'cap,Cap,Hats,,8', 'cap,,,A2,9']).description,
    ).toBe('Cap');
  });

  it('keeps its own description', () => {
    expect(
      importLastItem([HEADER, 'cap,Cap,Hats,A1,8', 'cap,Red cap,,A2,9'])
        .description,
    ).toBe('Red cap');
  });

  it("does not take its product's price", () => {
    expect(
      importCsv([HEADER, 'cap,Cap,Hats,A1,8', 'cap,,,A2,']).prices,
    ).toEqual({ A1: 800 });
  });
});

describe('a row with no description', () => {
  it.each([
    ['another handle', [HEADER, 'cap,Cap,Hats,A1,8', 'bag,,,A2,9']],
    ['an empty handle', [HEADER, ',Cap,Hats,A1,8', ',,,A2,9']],
    [
      'no handle column',
      ['Status,Title,SKU,Price', 'Active,Cap,A1,8', 'Active,,A2,9'],
    ],
  ])('is not a variant with %s', (_title, lines) => {
    expect(importLastItem(lines).description).toBe('');
  });
});
