import {
  getBOMEncoding,
  normalizeEncoding,
  TextDecoder,
} from '@exodus/bytes/encoding.js';

import type { BatchJob } from '../batchJob';
import { createMessage, type Message } from '../i18n/message';
import { InputError } from '../InputError';

/** Labels of the WHATWG Encoding Standard, in display order. */
export const TEXT_ENCODINGS = [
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
export type TextEncoding = (typeof TEXT_ENCODINGS)[number];

export const DEFAULT_ENCODING: TextEncoding = 'utf-8';

export interface DecodedText {
  /** Has no BOM. */
  text: string;
  encoding: TextEncoding;
  hasBom: boolean;
}

const CHUNK_BYTE_COUNT = 65_536;

/** The bytes are invalid in the given encoding; another one may decode them. */
export class EncodingError extends InputError {
  override name = 'EncodingError';
  override readonly reason: Message;

  constructor(encoding: TextEncoding) {
    const reason = createMessage('masterImport.file.wrongEncoding', {
      encoding: createMessage(`masterImport.encodings.${encoding}`),
    });
    super(reason);
    this.reason = reason;
  }
}

/** Resolves any standard label, such as `latin1`, `UTF-16` or `Shift_JIS`. */
export function findEncoding(label: string): TextEncoding | undefined {
  const name = normalizeEncoding(label);
  return TEXT_ENCODINGS.find(encoding => encoding === name);
}

/**
 * A BOM overrides `chosenEncoding`, as the Encoding Standard specifies.
 * @throws EncodingError
 */
export function* decodeText(
  bytes: Uint8Array,
  chosenEncoding: TextEncoding,
): BatchJob<DecodedText> {
  const bomEncoding = getBOMEncoding(bytes);
  const encoding = bomEncoding ?? chosenEncoding;
  if (isUtf16(bytes) && !encoding.startsWith('utf-16')) {
    throw new EncodingError(encoding);
  }
  const decoder = new TextDecoder(encoding, { fatal: true });
  const chunks: string[] = [];
  for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
    const end = start + CHUNK_BYTE_COUNT;
    try {
      const chunk = decoder.decode(bytes.subarray(start, end), {
        stream: end < bytes.length,
      });
      // Older databases pad their text fields with NULs.
      chunks.push(chunk.replaceAll('\0', ''));
    } catch {
      throw new EncodingError(encoding);
    }
    yield start / bytes.length;
  }
  return { text: chunks.join(''), encoding, hasBom: bomEncoding !== null };
}

/** UTF-16 without a BOM is often valid UTF-8, with a NUL after each letter. */
export function isUtf16(bytes: Uint8Array): boolean {
  return /[^\0]\0[^\0]\0/.test(String.fromCharCode(...bytes.subarray(0, 1000)));
}
