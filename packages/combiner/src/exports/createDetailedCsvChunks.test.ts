import { runToCompletion } from '@shelftally/data/batchJob';
import { formatDetailedCsv } from '@shelftally/data/exports/formatCsvExport';
import { splitIntoPages } from '@shelftally/data/pages';
import {
  createEntries,
  createEntry,
  createItem,
  createTestCatalog,
} from '@shelftally/data/test/factories';

import { createDetailedCsvChunks } from './createDetailedCsvChunks';

const CATALOG = createTestCatalog([
  createItem({ code: 'CREAM', description: 'Crème' }),
]);

it.each([{}, { area: 'Kühlraum' }, { section: '棚1' }, { code: 'CREAM' }])(
  'equals formatDetailedCsv when the last entry has %j',
  overrides => {
    const pages = splitIntoPages(
      [...createEntries(22), createEntry(overrides)],
      2,
    );
    const chunks = runToCompletion(createDetailedCsvChunks(pages, CATALOG));
    expect([...chunks].join('')).toBe(
      runToCompletion(formatDetailedCsv(pages, CATALOG)).join(''),
    );
  },
);
