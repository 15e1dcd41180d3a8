import type { BatchJob } from '../batchJob';
import { createMessage, type Message } from '../i18n/message';
import { InputError } from '../InputError';
import { formatLocation } from '../locations/locationKey';
import type { Pages } from '../pages';
import type { CountRecord } from '../schema';
import { describeList } from './describeList';
import { formatPages } from './formatPages';

const ASC_FIELD_WIDTHS = { area: 6, section: 6, code: 20, quantity: 8 };
type AscField = keyof typeof ASC_FIELD_WIDTHS;
type AscRecord = Pick<CountRecord, AscField>;

const ASC_FIELDS: AscField[] = ['area', 'section', 'code', 'quantity'];
const PRINTABLE_ASCII = /^[ -~]*$/;
const RECORD_LENGTH = 40;

export function isValidAscValue(field: AscField, value: string): boolean {
  return value.length <= ASC_FIELD_WIDTHS[field] && PRINTABLE_ASCII.test(value);
}

/** @throws InputError naming what does not fit; nothing is truncated or rounded. */
export function* formatAscExport(pages: Pages<AscRecord>): BatchJob<string[]> {
  const fractionalRecords: Message[] = [];
  const invalidValues = new Map<string, Message>();

  function addInvalidValues(record: AscRecord): void {
    for (const field of ASC_FIELDS) {
      const value = String(record[field]);
      if (isValidAscValue(field, value)) continue;
      invalidValues.set(
        `${field} ${value}`,
        createMessage(`exporting.asc.values.${field}`, { value }),
      );
    }
  }

  const chunks = yield* formatPages(pages, record => {
    const line = formatAscRecord(record);
    if (!Number.isInteger(record.quantity)) {
      fractionalRecords.push(describeRecord(record));
    } else if (line.length !== RECORD_LENGTH || !PRINTABLE_ASCII.test(line)) {
      addInvalidValues(record);
    }
    return `${line}\r\n`;
  });

  if (fractionalRecords.length > 0) {
    throw new InputError(
      createMessage('exporting.asc.fractions', {
        entries: describeList(fractionalRecords),
      }),
    );
  }
  if (invalidValues.size > 0) {
    throw new InputError(
      createMessage('exporting.asc.invalidValues', {
        values: describeList([...invalidValues.values()]),
        nameLength: ASC_FIELD_WIDTHS.area,
        codeLength: ASC_FIELD_WIDTHS.code,
        quantityLength: ASC_FIELD_WIDTHS.quantity,
      }),
    );
  }
  return chunks;
}

function formatAscRecord(record: AscRecord): string {
  return (
    record.area.padEnd(ASC_FIELD_WIDTHS.area) +
    record.section.padEnd(ASC_FIELD_WIDTHS.section) +
    record.code.padEnd(ASC_FIELD_WIDTHS.code) +
    String(record.quantity).padStart(ASC_FIELD_WIDTHS.quantity, '0')
  );
}

function describeRecord(record: AscRecord): Message {
  const { code, quantity } = record;
  return record.area === ''
    ? createMessage('exporting.asc.total', { code, quantity })
    : createMessage('exporting.asc.entry', {
        code,
        quantity,
        location: formatLocation(record),
      });
}
