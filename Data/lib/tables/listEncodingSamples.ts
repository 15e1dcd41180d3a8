import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';

import type { BatchJob } from '../batchJob';
import { cleanText } from '../codes/cleanText';
import { isUtf16, TEXT_ENCODINGS, type TextEncoding } from './decodeText';

export interface EncodingSample {
  encoding: TextEncoding;
  /** Part of one row, as `encoding` decodes it. */
  sample: string;
}

const CHUNK_BYTE_COUNT = 65_536;
const SAMPLE_BYTE_COUNT = 90;
const CONTEXT_BYTE_COUNT = 40;
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;

/** Decodes the first row that is not ASCII with each encoding in which it is valid. */
export function* listEncodingSamples(
  bytes: Uint8Array,
): BatchJob<EncodingSample[]> {
  const bomEncoding = getBOMEncoding(bytes);
  const hasUtf16Text = isUtf16(bytes);
  const candidates = bomEncoding
    ? [bomEncoding]
    : TEXT_ENCODINGS.filter(name => name.startsWith('utf-16') === hasUtf16Text);
  const start = hasUtf16Text ? 0 : yield* findSampleStart(bytes);
  const sampleBytes = bytes.subarray(start, start + SAMPLE_BYTE_COUNT);

  const samples: EncodingSample[] = [];
  for (const encoding of candidates) {
    // `stream` drops a character that the end of the sample truncates.
    const text = new TextDecoder(encoding).decode(sampleBytes, {
      stream: true,
    });
    const [line = ''] = text.split(/[\r\n]/);
    if (!line.includes('\ufffd')) {
      samples.push({ encoding, sample: cleanText(line.replaceAll('\t', ' ')) });
    }
    // A multi-byte decoder builds its table on first use.
    yield 0;
  }
  return samples;
}

/** Returns an offset shortly before the first non-ASCII byte, in the same line. */
function* findSampleStart(bytes: Uint8Array): BatchJob<number> {
  const decoder = new TextDecoder('windows-1252');
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const chunk = bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
    const index = decoder.decode(chunk).search(/[\u0080-\uffff]/);
    if (index >= 0) {
      const start = Math.max(0, offset + index - CONTEXT_BYTE_COUNT);
      const context = bytes.subarray(start, offset + index);
      const lineEndIndex = Math.max(
        context.lastIndexOf(LINE_FEED),
        context.lastIndexOf(CARRIAGE_RETURN),
      );
      return start + lineEndIndex + 1;
    }
    yield 0;
  }
  return 0;
}
