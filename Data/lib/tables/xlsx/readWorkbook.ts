import type { BatchJob } from '../../batchJob';
import { createMessage } from '../../i18n/message';
import { InputError } from '../../InputError';
import type { Row } from '../row';
import { scaleProgress } from '../scaleProgress';
import { type NumberStyle, readNumberStyles } from './numberCells';
import { listElements, unescapeXml } from './parseXml';
import { readSharedStrings, readSheetRows } from './readSheetRows';
import {
  createDamagedWorkbookError,
  listZipEntries,
  type ZipEntry,
} from './zipEntries';

export interface Sheet {
  kind: 'sheet';
  name: string;
  rows: Row[];
}

export interface Workbook {
  kind: 'workbook';
  /** The sheets that are not hidden, in tab order. */
  sheets: Sheet[];
}

interface WorkbookIndex {
  sheets: { name: string; path: string }[];
  sharedStrings: string[];
  styles: NumberStyle[];
}

type ZipParts = ReadonlyMap<string, ZipEntry>;

const WORKBOOK_PATH = 'xl/workbook.xml';
const RELATIONSHIPS_PATH = 'xl/_rels/workbook.xml.rels';

export function* readWorkbook(bytes: Uint8Array): BatchJob<Workbook> {
  const parts = listZipEntries(bytes);
  if (!parts.has(WORKBOOK_PATH)) {
    throw new InputError(createMessage('masterImport.file.otherArchive'));
  }
  const index = yield* scaleProgress(readWorkbookIndex(parts), 0, 0.2);
  const sheets = yield* scaleProgress(readSheets(parts, index), 0.2, 1);
  return { kind: 'workbook', sheets };
}

function* readWorkbookIndex(parts: ZipParts): BatchJob<WorkbookIndex> {
  const relationships = yield* listElements(
    getPart(parts, RELATIONSHIPS_PATH),
    'Relationship',
  );
  const findPart = (type: string): ZipEntry | undefined =>
    parts.get(
      resolvePath(
        relationships.find(({ Type }) => Type?.endsWith(type))?.Target,
      ),
    );
  const stringsPart = findPart('/sharedStrings');
  const stylesPart = findPart('/styles');

  const sheets = yield* listElements(getPart(parts, WORKBOOK_PATH), 'sheet');
  return {
    sheets: sheets
      .filter(({ state = 'visible' }) => state === 'visible')
      .map(sheet => {
        // The prefix of `r:id` varies with the program that wrote the file.
        const [, id] =
          Object.entries(sheet).find(([key]) => key.endsWith(':id')) ?? [];
        return {
          name: unescapeXml(sheet.name ?? ''),
          path: resolvePath(relationships.find(({ Id }) => Id === id)?.Target),
        };
      }),
    sharedStrings: stringsPart ? yield* readSharedStrings(stringsPart) : [],
    styles: stylesPart ? yield* readNumberStyles(stylesPart) : [],
  };
}

function* readSheets(
  parts: ZipParts,
  { sheets, sharedStrings, styles }: WorkbookIndex,
): BatchJob<Sheet[]> {
  const result: Sheet[] = [];
  for (const [index, { name, path }] of sheets.entries()) {
    const rows = yield* scaleProgress(
      readSheetRows(getPart(parts, path), sharedStrings, styles),
      index / sheets.length,
      (index + 1) / sheets.length,
    );
    result.push({ kind: 'sheet', name, rows });
  }
  return result;
}

/** A relationship's `target` is absolute, or relative to the workbook part. */
function resolvePath(target = ''): string {
  return target.startsWith('/') ? target.slice(1) : `xl/${target}`;
}

function getPart(parts: ZipParts, path: string): ZipEntry {
  const entry = parts.get(path);
  if (!entry) throw createDamagedWorkbookError();
  return entry;
}
