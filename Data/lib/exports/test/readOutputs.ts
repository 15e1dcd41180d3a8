import {
  createEntry,
  createEntryPages,
  createItem,
  createTestCatalog,
} from '../../../test/factories';
import { runToCompletion } from '../../batchJob';
import { englishLocalizer } from '../../i18n/englishLocalizer';
import { InputError } from '../../InputError';
import { formatReportHtml } from '../../reports/formatReportHtml';
import { reportSettingsSchema } from '../../reports/reportSettings';
import { readTableFile } from '../../tables/readTableFile';
import { formatWorkbook } from '../../workbook/formatWorkbook';

export function createTestSource({
  entries = [createEntry()],
  items = [createItem()],
  pricing = {},
  settings = {},
  ...overrides
} = {}) {
  return {
    pages: createEntryPages(entries),
    catalog: createTestCatalog(items, pricing),
    countedDepartments: [],
    omittedEntryCount: 0,
    settings: reportSettingsSchema.parse(settings),
    ...overrides,
  };
}

/** Returns the English text of the `InputError` that `action` throws. */
export function getRejectionText(action) {
  try {
    action();
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    return englishLocalizer.formatText(error.reason);
  }
  throw new Error('Expected an InputError');
}

/** Returns each sheet's rows by name. A row is keyed by header; a number cell is a number. */
export function exportSheets(source, localizer = englishLocalizer) {
  const bytes = Buffer.concat(
    runToCompletion(formatWorkbook(source, localizer)),
  );
  const { sheets } = runToCompletion(
    readTableFile(new Uint8Array(bytes), () => false),
  );
  return Object.fromEntries(
    sheets.map(({ name, rows: [header, ...rows] }) => [
      name,
      rows.map(({ cells, numberIndexes = [] }) =>
        Object.fromEntries(
          cells.map((cell, index) => [
            header.cells[index] ?? '',
            numberIndexes.includes(index) ? Number(cell) : cell,
          ]),
        ),
      ),
    ]),
  );
}

export function exportReportHtml(
  source,
  options = {},
  localizer = englishLocalizer,
) {
  return runToCompletion(
    formatReportHtml(source, localizer, {
      paperSize: 'a4',
      maxLineCount: 5000,
      ...options,
    }),
  );
}

/** Returns each page's texts, and its tables as rows of cell texts, the header first. */
export function exportReportPages(...reportArguments) {
  return listContents(exportReportHtml(...reportArguments), 'section').map(
    page => ({
      texts: page.split(/<[^>]*>/).filter(text => text !== ''),
      tables: listContents(page, 'table').map(table =>
        listContents(table, 'tr').map(row => listContents(row, 't[dh]')),
      ),
    }),
  );
}

function listContents(html, tagPattern) {
  const pattern = new RegExp(
    `<${tagPattern}(?: [^>]*)?>(.*?)</${tagPattern}>`,
    'gs',
  );
  return Array.from(html.matchAll(pattern), ([, content]) => content);
}
