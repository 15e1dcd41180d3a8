import { type MasterItem, MAX_CODE_LENGTH } from '../../schema';
import {
  cleanCode,
  cleanLabel,
  createExcerpt,
  removeTextMarker,
} from './cleanCell';
import type { ColumnMapping, DecimalSeparator } from './importOptions';
import { isNumberText, parseNumber, parsePrice } from './parsePrice';

export interface RowFormat {
  columns: ColumnMapping & { code: number; price: number };
  decimalSeparator: DecimalSeparator;
}

/** Returns the row's item, or the reason for rejecting the row. */
type RowParser = (cells: string[]) => MasterItem | string;
type NumberParser = (text: string) => number | null;

const MAX_CACHE_SIZE = 20_000;

const PLAIN_CODE_PATTERN = /^[\w-]+$/;
const ABSENT_CODE_PATTERN = /^(?:[-0'="]*|#?n\/?a|null|none|sem gtin)$/i;
const SCIENTIFIC_NOTATION_PATTERN = /^\d(?:[.,]\d+E\+?|E\+)\d+$/i;

export function createRowParser({
  columns,
  decimalSeparator,
}: RowFormat): RowParser {
  const { fallbackCode, description, department, cost, onHand } = columns;
  const parseCellPrice = memoizeParser(text =>
    parsePrice(removeTextMarker(text), decimalSeparator),
  );
  const parseQuantity = memoizeParser(text =>
    parseNumber(removeTextMarker(text), decimalSeparator),
  );

  return cells => {
    let code = cells[columns.code] ?? '';
    if (fallbackCode !== null && ABSENT_CODE_PATTERN.test(code.trim())) {
      code = cells[fallbackCode] ?? '';
    }
    if (!PLAIN_CODE_PATTERN.test(code)) {
      code = cleanCode(code);
      if (code === '') return 'The code is empty';
      if (SCIENTIFIC_NOTATION_PATTERN.test(code)) {
        return `A spreadsheet has destroyed the digits of code ${createExcerpt(code)}. Export again with the codes as text`;
      }
    }
    if (code.length > MAX_CODE_LENGTH) {
      return `The code is longer than ${MAX_CODE_LENGTH} characters`;
    }

    const priceText = cells[columns.price] ?? '';
    const unitPrice = parseCellPrice(priceText);
    if (unitPrice === null) {
      return describeInvalidPrice(priceText, decimalSeparator);
    }

    const item: MasterItem = {
      code,
      description: description === null ? '' : cleanLabel(cells[description]),
      unitPrice,
    };
    const departmentName =
      department === null ? '' : cleanLabel(cells[department]);
    if (departmentName !== '') item.department = departmentName;
    const unitCost = cost === null ? null : parseCellPrice(cells[cost] ?? '');
    if (unitCost !== null) item.unitCost = unitCost;
    const quantity =
      onHand === null ? null : parseQuantity(cells[onHand] ?? '');
    if (quantity !== null) item.onHandQuantity = quantity;
    return item;
  };
}

/** A store has few distinct prices, and without a JIT parsing one is slow. */
function memoizeParser(parse: NumberParser): NumberParser {
  const cache = new Map<string, number | null>();
  return text => {
    const cachedValue = cache.get(text);
    if (cachedValue !== undefined) return cachedValue;
    const value = parse(text);
    if (cache.size < MAX_CACHE_SIZE) cache.set(text, value);
    return value;
  };
}

function describeInvalidPrice(
  cell: string,
  decimalSeparator: DecimalSeparator,
): string {
  const text = createExcerpt(cell);
  if (text === '') return 'The price is empty';
  if (!isNumberText(cell)) return `The price "${text}" is not a number`;
  const separatorName = decimalSeparator === '.' ? 'point' : 'comma';
  return `The price "${text}" does not fit the file's decimal ${separatorName}`;
}
