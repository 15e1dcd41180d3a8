import { createEntries, createEntry } from '../../test/factories';
import { CODE_FORM_ENTRIES, ENTRIES, exportText } from './test/exportText';
import { getRejectionText } from './test/readOutputs';

it('writes a fixed-width record per entry', () => {
  expect(exportText('asc', 'detailed', { entries: ENTRIES.slice(0, 2) })).toBe(
    'A1    S1    012345678905        00000004\r\n' +
      'A1    S2    999                 00000002\r\n',
  );
});

it('leaves the location of a summarized record blank', () => {
  expect(exportText('asc', 'summarized').split('\r\n')[0]).toBe(
    '            012345678905        00000007',
  );
});

it('summarizes the forms of one code in one record', () => {
  expect(exportText('asc', 'summarized', { entries: CODE_FORM_ENTRIES })).toBe(
    '            012345678905        00000002\r\n',
  );
});

it.each([
  ['detailed', '12.5 of 4011 in A1/S1, 0.4 of 4011 in A1/S1'],
  ['summarized', '12.9 of 4011'],
])('rejects fractions by name when %s', (mode, expectedList) => {
  const entries = [12.5, 0.4].map(quantity =>
    createEntry({ code: '4011', quantity }),
  );
  expect(getRejectionText(() => exportText('asc', mode, { entries }))).toBe(
    `An ASC file holds only whole quantities, so it cannot hold ${expectedList}. Edit the count, or export CSV.`,
  );
});

it.each([
  ['area', 'FREEZER'],
  ['section', 'Café'],
  ['code', 'X'.repeat(21)],
  ['quantity', 100_000_000],
])('rejects the %s %s by name', (field, value) => {
  const entries = [createEntry({ [field]: value })];
  expect(
    getRejectionText(() => exportText('asc', 'detailed', { entries })),
  ).toContain(`${field} "${value}"`);
});

it('names the first 10 rejected values and counts the rest', () => {
  const entries = createEntries(12).map((entry, index) => ({
    ...entry,
    area: `FREEZER${index + 1}`,
  }));
  expect(
    getRejectionText(() => exportText('asc', 'detailed', { entries })),
  ).toContain('area "FREEZER10" and 2 more.');
});
