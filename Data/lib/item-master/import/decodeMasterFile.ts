import {
  getBOMEncoding,
  normalizeEncoding,
  TextDecoder,
} from '@exodus/bytes/encoding.js';

import { InputError } from '../../InputError';

export const MAX_MASTER_FILE_BYTES = 100 * 1024 * 1024;

/** Labels of the WHATWG Encoding Standard, in display order. */
export const MASTER_ENCODINGS = [
  'utf-8',
  'windows-1252',
  'utf-16le',
  'utf-16be',
  'macintosh',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1255',
  'windows-1256',
  'windows-1257',
  'windows-1258',
  'windows-874',
  'shift_jis',
  'gb18030',
  'big5',
  'euc-kr',
] as const;
export type MasterEncoding = (typeof MASTER_ENCODINGS)[number];

export const DEFAULT_ENCODING: MasterEncoding = 'utf-8';

export const ENCODING_LABELS: Record<MasterEncoding, string> = {
  'utf-8': 'UTF-8',
  'windows-1252': 'Western (Windows-1252)',
  'utf-16le': 'UTF-16',
  'utf-16be': 'UTF-16 big-endian',
  macintosh: 'Western (Mac Roman)',
  'windows-1250': 'Central European (Windows-1250)',
  'windows-1251': 'Cyrillic (Windows-1251)',
  'windows-1253': 'Greek (Windows-1253)',
  'windows-1254': 'Turkish (Windows-1254)',
  'windows-1255': 'Hebrew (Windows-1255)',
  'windows-1256': 'Arabic (Windows-1256)',
  'windows-1257': 'Baltic (Windows-1257)',
  'windows-1258': 'Vietnamese (Windows-1258)',
  'windows-874': 'Thai (Windows-874)',
  shift_jis: 'Japanese (Shift_JIS)',
  gb18030: 'Simplified Chinese (GB18030)',
  big5: 'Traditional Chinese (Big5)',
  'euc-kr': 'Korean (EUC-KR)',
};

const BINARY_FORMATS = [
  { signature: 'PK\x03\x04', name: 'an Excel workbook or a ZIP archive' },
  { signature: '\xd0\xcf\x11\xe0', name: 'an Excel workbook' },
  { signature: '%PDF-', name: 'a PDF' },
];

/** The bytes are invalid in the given encoding; another one may decode them. */
export class EncodingError extends InputError {
  override name = 'EncodingError';

  constructor(encoding: MasterEncoding) {
    super(
      `This file is not ${ENCODING_LABELS[encoding]} text. Choose the encoding it was saved with.`,
    );
  }
}

/** Resolves any standard label, such as `latin1`, `UTF-16` or `Shift_JIS`. */
export function findMasterEncoding(label: string): MasterEncoding | undefined {
  const name = normalizeEncoding(label);
  return MASTER_ENCODINGS.find(encoding => encoding === name);
}

/** Throws an `InputError` when `byteCount` exceeds the limit. */
export function checkMasterFileSize(byteCount: number): void {
  if (byteCount > MAX_MASTER_FILE_BYTES) {
    throw new InputError('This file is larger than the limit of 100 MB.');
  }
}

export function decodeMasterFile(
  bytes: Uint8Array,
  encoding: MasterEncoding,
): string {
  checkMasterFileSize(bytes.length);
  const prefix = String.fromCharCode(...bytes.subarray(0, 8));
  const format = BINARY_FORMATS.find(({ signature }) =>
    prefix.startsWith(signature),
  );
  if (format) {
    throw new InputError(`This file is ${format.name}. Save it as CSV first.`);
  }

  // A single-byte encoding would decode another encoding's BOM into a code.
  if ((getBOMEncoding(bytes) ?? encoding) !== encoding) {
    throw new EncodingError(encoding);
  }
  const decoder = new TextDecoder(encoding, { fatal: true });
  let text: string;
  try {
    text = decoder.decode(bytes);
  } catch {
    throw new EncodingError(encoding);
  }
  // UTF-16 without a BOM is often valid UTF-8, with a NUL after each letter.
  if (/[^\0]\0[^\0]\0/.test(text.slice(0, 1000))) {
    throw new EncodingError(encoding);
  }
  // Older databases pad their text fields with NULs.
  return text.replaceAll('\0', '');
}
