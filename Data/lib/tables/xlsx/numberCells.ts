import type { BatchJob } from '../../batchJob';
import { parseXml, unescapeXml } from './parseXml';
import type { ZipEntry } from './zipEntries';

/** What a cell's style does to its number: shows it as a date, or pads it with zeros. */
export interface NumberStyle {
  isDate: boolean;
  minDigitCount: number;
}

/** A spreadsheet keeps this many significant digits of a number. */
const PRECISION = 15;
const EXACT_INTEGER_PATTERN = /^\d{1,15}$/;
/** Most values have this form, which rounding to PRECISION would not change. */
const PLAIN_NUMBER_PATTERN = /^\d{1,9}(?:\.\d{0,5}[1-9]|\d{0,6})$/;

// ECMA-376 part 1, 18.8.30: built-in formats 14-22, 27-36, 45-47 and 50-58.
const DATE_FORMAT_ID_PATTERN = /^(1[4-9]|2[0-27-9]|3[0-6]|4[5-7]|5[0-8])$/;
const FORMAT_LITERALS = /"[^"]*"|\[[^\]]*\]|[\\_*]./g;
const UNIX_EPOCH_SERIAL = 25_569;
const MS_PER_DAY = 86_400_000;

/** Reads styles.xml. A cell's `s` attribute is an index into the result. */
export function* readNumberStyles(entry: ZipEntry): BatchJob<NumberStyle[]> {
  const formatCodesById = new Map<string, string>();
  const styles: NumberStyle[] = [];
  let isInCellFormats = false;
  yield* parseXml(entry, {
    onOpen(name, getAttributes) {
      if (name === 'cellXfs') isInCellFormats = true;
      const { numFmtId = '', formatCode = '' } = getAttributes();
      if (name === 'numFmt') {
        formatCodesById.set(numFmtId, unescapeXml(formatCode));
      } else if (name === 'xf' && isInCellFormats) {
        styles.push(createNumberStyle(numFmtId, formatCodesById.get(numFmtId)));
      }
    },
    onClose(name) {
      if (name === 'cellXfs') isInCellFormats = false;
    },
  });
  return styles;
}

function createNumberStyle(formatId: string, formatCode?: string): NumberStyle {
  if (formatCode === undefined) {
    return { isDate: DATE_FORMAT_ID_PATTERN.test(formatId), minDigitCount: 0 };
  }
  const placeholders = formatCode.replace(FORMAT_LITERALS, '');
  // A barcode's format can group its digits, `0-00000-00000-0`, or have further sections.
  const [zeros = ''] =
    /^0+(?=;|$)/.exec(placeholders.replace(/[- ]/g, '')) ?? [];
  return {
    isDate: /[dmy]/i.test(placeholders) && !/[0#]/.test(placeholders),
    minDigitCount: zeros.length,
  };
}

/** Converts a number cell's stored value, such as `4.006381333931E12`, to plain text. */
export function formatNumberCell(value: string, style?: NumberStyle): string {
  const number = Number(value);
  // A spreadsheet turns a typed 1.5 into 1 May, whose serial number is no price.
  if (style?.isDate) {
    const date = new Date((number - UNIX_EPOCH_SERIAL) * MS_PER_DAY);
    if (!Number.isNaN(date.getTime())) return date.toISOString().slice(0, 10);
  }
  // Its last digits are lost, which the notation shows.
  if (Math.abs(number) >= 10 ** PRECISION) return number.toExponential();
  const text = PLAIN_NUMBER_PATTERN.test(value)
    ? value
    : String(
        Math.abs(number) < 1e-6 ? 0 : Number(number.toPrecision(PRECISION)),
      );
  return style?.minDigitCount && EXACT_INTEGER_PATTERN.test(text)
    ? text.padStart(style.minDigitCount, '0')
    : text;
}
