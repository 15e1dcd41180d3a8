import type { BatchJob } from '../../batchJob';
import { forEachInBatches } from '../../exports/rowBatches';
import type { Row } from '../../tables/row';
import type { Sheet } from '../../tables/xlsx/readWorkbook';
import { findFieldColumn } from './columns/chooseColumns';
import {
  NAMED_FIELDS,
  type NamedField,
  normalizeColumnName,
} from './columns/columnNames';
import { listFieldColumns } from './columns/rankColumns';
import {
  createTable,
  inspectTable,
  SAMPLE_ROW_COUNT,
  type SheetColumns,
  type Table,
} from './table';

/** Each field with its `findFieldColumn` in one sheet. */
type FieldColumns = { field: NamedField; index: number | undefined }[];

/** Joins `sheets` into one table. Each can have its own titles, header and column order. */
export function* inspectSheets(
  sheets: Sheet[],
  hasHeader?: boolean,
): BatchJob<Table> {
  const [firstSheet, secondSheet] = sheets;
  if (firstSheet && !secondSheet) {
    return yield* inspectTable(firstSheet, hasHeader);
  }

  const rows: Row[] = [];
  const titleRows: Row[] = [];
  const columnsBySheet = new Map<string, SheetColumns>();
  const joinedIndexesByField = new Map<NamedField, number>();
  let header: Row | null = null;
  for (const sheet of sheets) {
    const sheetName = sheet.name;
    const table = yield* inspectTable(sheet, hasHeader);
    let targetIndexes: number[] = [];
    if (table.header) {
      header ??= { line: table.header.line, sheetName, cells: [] };
      const fieldColumns = NAMED_FIELDS.map(field => ({
        field,
        index: findFieldColumn(table, field),
      }));
      targetIndexes = mergeColumns(
        header.cells,
        joinedIndexesByField,
        table,
        fieldColumns,
      );
      columnsBySheet.set(
        sheetName,
        listSheetColumns(table, fieldColumns, targetIndexes),
      );
    }
    titleRows.push(...table.titleRows.map(row => ({ ...row, sheetName })));
    yield* forEachInBatches(sheet.rows, row => {
      if (row.line < table.firstDataLine) return;
      rows.push(moveCells(row, targetIndexes, sheetName));
    });
  }
  return yield* createTable(
    { kind: 'sheet', name: '', rows },
    rows.slice(0, SAMPLE_ROW_COUNT),
    {
      titleRows,
      header,
      firstDataLine: 0,
      columnsBySheet,
    },
  );
}

/**
 * Returns the index in `joinedNames` of each column of `table`: that of the same
 * name, or else that of its field in `joinedIndexesByField`. Adds any new name
 * or field to those.
 */
function mergeColumns(
  joinedNames: string[],
  joinedIndexesByField: Map<NamedField, number>,
  table: Table,
  fieldColumns: FieldColumns,
): number[] {
  const names = Array.from(
    { length: table.columnCount },
    (_, index) => table.header?.cells[index] ?? '',
  );
  const fieldsByIndex = new Map(
    fieldColumns.map(({ field, index }) => [index, field]),
  );
  const matchedIndexes = matchNames(joinedNames, names);
  return names.map((name, index) => {
    const field = fieldsByIndex.get(index);
    const fieldIndex = field && joinedIndexesByField.get(field);
    const freeFieldIndex = matchedIndexes.includes(fieldIndex)
      ? undefined
      : fieldIndex;
    const targetIndex =
      matchedIndexes[index] ?? freeFieldIndex ?? joinedNames.push(name) - 1;
    if (field) joinedIndexesByField.set(field, fieldIndex ?? targetIndex);
    return targetIndex;
  });
}

/** Returns the index in `joinedNames` of each of `names`. No index is used twice. */
function matchNames(
  joinedNames: string[],
  names: string[],
): (number | undefined)[] {
  const unusedKeys: (string | null)[] = joinedNames.map(normalizeColumnName);
  return names.map(name => {
    const index = unusedKeys.indexOf(normalizeColumnName(name));
    if (index === -1) return undefined;
    unusedKeys[index] = null;
    return index;
  });
}

function listSheetColumns(
  table: Table,
  fieldColumns: FieldColumns,
  targetIndexes: number[],
): SheetColumns {
  const indexesByField = new Map(
    fieldColumns.map(({ field, index }) => {
      const indexes =
        index === undefined ? listFieldColumns(table, field) : [index];
      return [field, indexes.flatMap(index => targetIndexes[index] ?? [])];
    }),
  );
  return { indexes: targetIndexes, indexesByField };
}

/** Drops the cells past `targetIndexes`, unless that is empty: then no cell moves. */
function moveCells(row: Row, targetIndexes: number[], sheetName: string): Row {
  if (targetIndexes.length === 0) return { ...row, sheetName };
  const cells = Array<string>(Math.max(...targetIndexes) + 1).fill('');
  targetIndexes.forEach((targetIndex, index) => {
    cells[targetIndex] = row.cells[index] ?? '';
  });
  const numberIndexes = row.numberIndexes?.map(
    index => targetIndexes[index] ?? -1,
  );
  return { line: row.line, sheetName, cells, numberIndexes };
}
