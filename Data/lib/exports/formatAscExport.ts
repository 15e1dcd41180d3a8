import type { BatchJob } from '../batchJob';
import { InputError } from '../InputError';
import type { Pages } from '../pages';
import type { CountRecord } from '../schema';
import { formatPages } from './formatPages';

export const ASC_FIELD_WIDTHS = { area: 6, section: 6, code: 20, quantity: 8 };
type AscField = keyof typeof ASC_FIELD_WIDTHS;

const PRINTABLE_ASCII = /^[ -~]*$/;
const VALID_RECORD = /^[ -~]{40}$/;
const MAX_LISTED_VALUES = 10;

export function isValidAscValue(field: AscField, value: string): boolean {
  return value.length <= ASC_FIELD_WIDTHS[field] && PRINTABLE_ASCII.test(value);
}

/** @throws InputError naming the values that do not fit; none is truncated. */
export function* formatAscExport(
  pages: Pages<CountRecord>,
): BatchJob<string[]> {
  const invalidValues = new Set<string>();
  const chunks = yield* formatPages(pages, record => {
    const line = formatAscRecord(record);
    if (!VALID_RECORD.test(line)) {
      for (const value of listInvalidValues(record)) invalidValues.add(value);
    }
    return `${line}\r\n`;
  });
  if (invalidValues.size > 0) {
    throw new InputError(describeInvalidValues([...invalidValues]));
  }
  return chunks;
}

function formatAscRecord(record: CountRecord): string {
  return (
    record.area.padEnd(ASC_FIELD_WIDTHS.area) +
    record.section.padEnd(ASC_FIELD_WIDTHS.section) +
    record.code.padEnd(ASC_FIELD_WIDTHS.code) +
    String(record.quantity).padStart(ASC_FIELD_WIDTHS.quantity, '0')
  );
}

function listInvalidValues(record: CountRecord): string[] {
  const fields: AscField[] = ['area', 'section', 'code', 'quantity'];
  return fields
    .filter(field => !isValidAscValue(field, String(record[field])))
    .map(field => `${field} "${record[field]}"`);
}

function describeInvalidValues(values: string[]): string {
  const listedValues = values.slice(0, MAX_LISTED_VALUES).join(', ');
  const unlistedCount = values.length - MAX_LISTED_VALUES;
  const suffix = unlistedCount > 0 ? ` and ${unlistedCount} more` : '';
  return (
    `An ASC file cannot hold ${listedValues}${suffix}. ` +
    `It holds ${ASC_FIELD_WIDTHS.area} characters for an area or section, ` +
    `${ASC_FIELD_WIDTHS.code} for a code and ${ASC_FIELD_WIDTHS.quantity} for a quantity, ` +
    'without accents or other alphabets. Edit the count, or export CSV.'
  );
}
