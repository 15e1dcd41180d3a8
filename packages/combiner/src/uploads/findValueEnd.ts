export const MAX_FRAGMENT_BYTES = 1024 * 1024;
const MAX_DEPTH = 32;

const QUOTE = 0x22;
export const COMMA = 0x2c;
const BACKSLASH = 0x5c;
const OPEN_BRACKET = 0x5b;
const CLOSE_BRACKET = 0x5d;
const OPEN_BRACE = 0x7b;
const CLOSE_BRACE = 0x7d;

/**
 * Scans the values of a JSON list or object from `start`, where `startDepth`
 * containers are open. Returns the offset of its first comma after `minLength`
 * bytes, or of its end. This does not check the syntax.
 *
 * @throws SyntaxError when the scan exceeds MAX_FRAGMENT_BYTES, MAX_DEPTH or `bytes`.
 */
export function findValueEnd(
  bytes: Buffer,
  start: number,
  startDepth: number,
  minLength = 0,
): number {
  const end = Math.min(bytes.length, start + MAX_FRAGMENT_BYTES);
  let depth = startDepth;
  for (let offset = start; offset < end; offset++) {
    const byte = bytes[offset];
    if (byte === QUOTE) {
      offset = findClosingQuote(bytes, offset, end);
    } else if (byte === OPEN_BRACE || byte === OPEN_BRACKET) {
      if (++depth > MAX_DEPTH) {
        throw new SyntaxError(`Value at byte ${offset} exceeds MAX_DEPTH`);
      }
    } else if (byte === CLOSE_BRACE || byte === CLOSE_BRACKET) {
      if (--depth < startDepth) return offset;
    } else if (
      byte === COMMA &&
      depth === startDepth &&
      offset - start >= minLength
    ) {
      return offset;
    }
  }
  throw new SyntaxError(`Value at byte ${start} does not end by byte ${end}`);
}

function findClosingQuote(bytes: Buffer, start: number, end: number): number {
  for (let offset = start + 1; offset < end; offset++) {
    const byte = bytes[offset];
    if (byte === QUOTE) return offset;
    if (byte === BACKSLASH) offset++;
  }
  return end;
}
