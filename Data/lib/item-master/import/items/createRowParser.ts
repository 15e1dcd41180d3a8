import { createMessage, type Message } from '../../../i18n/message';
import type { MasterItem } from '../../../schema';
import { isNumberText } from '../../../tables/parseNumber';
import { isBlankCell, type Row } from '../../../tables/row';
import { roundQuantity } from '../../../valuation/money';
import { cleanCode, cleanLabel, createExcerpt } from '../cleanCell';
import type { NamedField } from '../columns/columnNames';
import type { ColumnMapping } from '../importOptions';
import {
  createFieldReaders,
  type NumberFormat,
} from '../numbers/createFieldReaders';
import { addRowIssue, type RowReport } from '../rowReport';
import type { Table } from '../table';
import { createCodeReader } from './createCodeReader';

/** Returns the row's item, whose `pack.baseCode` is still as written, or why it is rejected. */
type RowParser = (row: Row) => MasterItem | { fault: Message };

const MAX_UNIT_LENGTH = 20;

const IGNORED_VALUE_KEYS = {
  cost: {
    unreadable: 'masterImport.rows.unreadableCost',
    unchosen: 'masterImport.rows.unchosenCost',
  },
  onHand: {
    unreadable: 'masterImport.rows.unreadableOnHand',
    unchosen: 'masterImport.rows.unchosenOnHand',
  },
} as const;

/** The parser adds to `report` the values that it ignores. */
export function createRowParser(
  table: Table,
  columns: ColumnMapping,
  format: NumberFormat,
  report: RowReport,
): RowParser {
  const { description, price, department, cost, onHand, unit, baseItem } =
    columns;
  const readCodes = createCodeReader(table, columns, report);
  const { readPrice, readCost, readOnHand, readPackSize } = createFieldReaders(
    columns,
    format,
  );
  const getDepartmentName = createDepartmentNamer();

  function reportIgnoredValue(
    row: Row,
    index: number,
    field: keyof typeof IGNORED_VALUE_KEYS,
  ): void {
    const unchosenCell = findUnchosenCell(table, row, field, index);
    const text = createExcerpt(unchosenCell ?? row.cells[index]);
    if (text === '') return;
    const key =
      IGNORED_VALUE_KEYS[field][unchosenCell ? 'unchosen' : 'unreadable'];
    addRowIssue(report, 'ignored', row, createMessage(key, { text }));
  }

  return row => {
    const { cells } = row;
    const codes = readCodes(row);
    if (!Array.isArray(codes)) return { fault: codes };
    const item: MasterItem = {
      code: codes[0] ?? '',
      description: description === null ? '' : cleanLabel(cells[description]),
    };
    if (price !== null) {
      const unitPrice = readPrice(row);
      if (unitPrice === null) {
        return { fault: describeInvalidPrice(cells[price] ?? '', format) };
      }
      item.unitPrice = unitPrice;
    }
    const departmentName =
      (department !== null && getDepartmentName(cells[department])) ||
      (row.sheetName && getDepartmentName(row.sheetName));
    if (departmentName) item.department = departmentName;
    if (cost !== null) {
      const unitCost = readCost(row);
      if (unitCost === null) reportIgnoredValue(row, cost, 'cost');
      else item.unitCost = unitCost;
    }
    if (onHand !== null) {
      const quantity = readOnHand(row);
      if (quantity === null) reportIgnoredValue(row, onHand, 'onHand');
      else item.onHandQuantity = roundQuantity(quantity);
    }
    const unitName = unit !== null && cleanLabel(cells[unit], MAX_UNIT_LENGTH);
    if (unitName) item.unit = unitName;
    if (codes.length > 1) item.alternateCodes = codes.slice(1);
    const baseCode =
      baseItem !== null && cells[baseItem] && cleanCode(cells[baseItem]);
    if (baseCode) item.pack = { baseCode, size: readPackSize(row) ?? 0 };
    return item;
  };
}

/** Returns the value of `field` in a joined sheet that lacks the column at `chosenIndex`. */
function findUnchosenCell(
  { columnsBySheet }: Table,
  { cells, sheetName = '' }: Row,
  field: NamedField,
  chosenIndex: number,
): string | undefined {
  const columns = columnsBySheet?.get(sheetName);
  if (!columns || columns.indexes.includes(chosenIndex)) return undefined;
  return columns.indexesByField
    .get(field)
    ?.map(index => cells[index])
    .find(cell => !isBlankCell(cell));
}

/** Departments that differ only in letter case or white space all get the first one's name. */
function createDepartmentNamer(): (cell: string | undefined) => string {
  const namesByCell = new Map<string | undefined, string>();
  const namesByKey = new Map<string, string>();
  return cell => {
    let name = namesByCell.get(cell);
    if (name === undefined) {
      const label = cleanLabel(cell);
      const key = label.toUpperCase().replace(/\s+/g, ' ');
      name = namesByKey.get(key) ?? label;
      namesByKey.set(key, name);
      namesByCell.set(cell, name);
    }
    return name;
  };
}

function describeInvalidPrice(
  cell: string,
  { prices, centDecimals }: NumberFormat,
): Message {
  const text = createExcerpt(cell);
  if (text === '') return createMessage('masterImport.rows.emptyPrice');
  if (!isNumberText(cell)) {
    return createMessage('masterImport.rows.invalidPrice', { text });
  }
  if (centDecimals > 0) {
    return createMessage('masterImport.rows.notCents', { text });
  }
  return prices.decimalSeparator === '.'
    ? createMessage('masterImport.rows.notDecimalPoint', { text })
    : createMessage('masterImport.rows.notDecimalComma', { text });
}
