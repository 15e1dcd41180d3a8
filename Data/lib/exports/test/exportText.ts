import {
  createEntry,
  createEntryPages,
  createItem,
  createTestCatalog,
  START_TIME,
} from '../../../test/factories';
import { runToCompletion } from '../../batchJob';
import { formatExport } from '../formatExport';

export const ENTRIES = [
  createEntry({ quantity: 4, createdAt: START_TIME + 5000 }),
  createEntry({
    code: '999',
    section: 'S2',
    quantity: 2,
    createdAt: START_TIME + 61_000,
  }),
  createEntry({ section: 'S2', quantity: 3 }),
];

export const CODE_FORM_ENTRIES = ['0012345678905', '12345678905'].map(code =>
  createEntry({ code }),
);

export function exportText(
  format,
  mode,
  {
    entries = ENTRIES,
    pages = createEntryPages(entries),
    items = [createItem()],
    pricing = {},
    deviceId = 'device-1',
  } = {},
) {
  const request = {
    format,
    mode,
    pages,
    catalog: createTestCatalog(items, pricing),
    deviceId,
    exportedAt: START_TIME,
  };
  return runToCompletion(formatExport(request)).join('');
}
