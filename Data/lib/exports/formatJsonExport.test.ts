import { createEntries, createEntry } from '../../test/factories';
import { CODE_FORM_ENTRIES, ENTRIES, exportText } from './test/exportText';

it('has exactly the documented fields, with UTC timestamps', () => {
  expect(
    JSON.parse(exportText('json', 'detailed', { entries: [ENTRIES[0]] })),
  ).toEqual({
    deviceId: 'device-1',
    exportedAt: '2027-01-15T14:30:00.000Z',
    mode: 'detailed',
    entries: [
      {
        area: 'A1',
        section: 'S1',
        code: '012345678905',
        quantity: 4,
        createdAt: '2027-01-15T14:30:05.000Z',
      },
    ],
  });
});

it('gives a summarized record no location and its earliest createdAt', () => {
  expect(JSON.parse(exportText('json', 'summarized')).entries[0]).toEqual({
    area: '',
    section: '',
    code: '012345678905',
    quantity: 7,
    createdAt: '2027-01-15T14:30:00.000Z',
  });
});

it('keeps the createdAt of the first entry when a later one is summarized', () => {
  const entries = createEntries(2, { code: '999' });
  expect(
    JSON.parse(exportText('json', 'summarized', { entries })).entries,
  ).toMatchObject([{ createdAt: '2027-01-15T14:30:00.000Z' }]);
});

it('keeps the stored codes when summarized', () => {
  const { entries } = JSON.parse(
    exportText('json', 'summarized', { entries: CODE_FORM_ENTRIES }),
  );
  expect(entries.map(entry => entry.code)).toEqual([
    '0012345678905',
    '12345678905',
  ]);
});

it('sums fractions without a binary error', () => {
  const entries = [0.1, 0.2].map(quantity => createEntry({ quantity }));
  expect(exportText('json', 'summarized', { entries })).toContain(
    '"quantity":0.3,',
  );
});

it('escapes the deviceId', () => {
  const deviceId = 'device "1"';
  expect(
    JSON.parse(exportText('json', 'detailed', { deviceId })).deviceId,
  ).toBe(deviceId);
});

it('stays valid across empty pages', () => {
  const pages = [[], createEntries(2), [], createEntries(1), []];
  expect(
    JSON.parse(exportText('json', 'detailed', { pages })).entries,
  ).toHaveLength(3);
});
