import type { BatchJob } from '../../batchJob';
import { forEachInBatches } from '../../exports/rowBatches';
import type { Row } from '../../tables/row';
import type { Sheet } from '../../tables/xlsx/readWorkbook';
import {
  findNamedField,
  matchColumnName,
  normalizeColumnName,
} from './columns/columnNames';
import {
  createTable,
  inspectTable,
  SAMPLE_ROW_COUNT,
  type Table,
} from './table';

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
  let header: Row | null = null;
  for (const sheet of sheets) {
    const sheetName = sheet.name;
    const table = yield* inspectTable(sheet, hasHeader);
    let targetIndexes: number[] = [];
    if (table.header) {
      header ??= { line: table.header.line, sheetName, cells: [] };
      const names = Array.from(
        { length: table.columnCount },
        (_, index) => table.header?.cells[index] ?? '',
      );
      targetIndexes = mergeColumns(header.cells, names);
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
    },
  );
}

/**
 * Returns the index in `joinedNames` of each of `names`: that of the same name,
 * or else of the same field. Appends any other name to `joinedNames`.
 */
function mergeColumns(joinedNames: string[], names: string[]): number[] {
  const targetIndexes = names.map(() => -1);
  for (const listKeys of [listNameKeys, listFieldKeys]) {
    // Blanking the matched names keeps them out of `listFieldKeys`' ranking.
    const joinedKeys = listKeys(
      joinedNames.map((name, index) =>
        targetIndexes.includes(index) ? '' : name,
      ),
    );
    listKeys(
      names.map((name, index) => (targetIndexes[index] === -1 ? name : '')),
    ).forEach((key, index) => {
      if (key === null) return;
      targetIndexes[index] = joinedKeys.findIndex(
        (joinedKey, joinedIndex) =>
          joinedKey === key && !targetIndexes.includes(joinedIndex),
      );
    });
  }
  return targetIndexes.map((targetIndex, index) =>
    targetIndex === -1 ? joinedNames.push(names[index] ?? '') - 1 : targetIndex,
  );
}

function listNameKeys(names: string[]): string[] {
  return names.map(name => normalizeColumnName(name));
}

/**
 * Returns `price:0` for the best-ranked name of a price, `price:1` for the next,
 * and null for an unknown name or a tie, such as "Price 2026" and "Price 2027".
 */
function listFieldKeys(names: string[]): (string | null)[] {
  const matches = names.map(
    name => findNamedField(name) && matchColumnName(name),
  );
  return matches.map(match => {
    if (!match) return null;
    const ranks = matches
      .flatMap(other => (other?.field === match.field ? other.rank : []))
      .sort((first, second) => first - second);
    const rankIndex = ranks.indexOf(match.rank);
    return rankIndex === ranks.lastIndexOf(match.rank)
      ? `${match.field}:${rankIndex}`
      : null;
  });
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
