const BATCH_BYTES = 64 * 1024;
const MAX_FRAGMENT_BYTES = 1024 * 1024;
const MAX_DEPTH = 32;
const ENTRIES_KEY = Buffer.from('"entries"');

const QUOTE = 0x22;
const COMMA = 0x2c;
const BACKSLASH = 0x5c;
const OPEN_BRACKET = 0x5b;
const CLOSE_BRACKET = 0x5d;
const OPEN_BRACE = 0x7b;
const CLOSE_BRACE = 0x7d;

/**
 * Yields the export's JSON with an empty `entries`, then its entries as JSON
 * arrays of about BATCH_BYTES each. JSON.parse can need 30 times the memory of
 * its input, so a body is parsed and validated one fragment at a time.
 *
 * @throws SyntaxError when a fragment exceeds MAX_FRAGMENT_BYTES or MAX_DEPTH.
 */
export function* splitExportJson(bytes: Buffer): Generator<string, undefined> {
  function readFragment(start: number, end: number): string {
    if (end - start > MAX_FRAGMENT_BYTES) {
      throw new SyntaxError(
        `Value at byte ${start} exceeds MAX_FRAGMENT_BYTES`,
      );
    }
    return bytes.toString('utf8', start, end);
  }

  const [listStart, ...batchEnds] = findBatchBoundaries(bytes);
  const listEnd = batchEnds.at(-1);
  if (listStart === undefined || listEnd === undefined) {
    yield readFragment(0, bytes.length);
    return;
  }
  yield readFragment(0, listStart + 1) + readFragment(listEnd, bytes.length);
  let start = listStart;
  for (const end of batchEnds) {
    yield `[${readFragment(start + 1, end)}]`;
    start = end;
  }
}

/** Returns the offsets of the `[` of `entries`, of some of its commas, and of its `]`. */
function findBatchBoundaries(bytes: Buffer): number[] {
  const { length } = bytes;
  const boundaries: number[] = [];
  let depth = 0;
  let isAfterEntriesKey = false;
  let isInEntries = false;
  for (let offset = 0; offset < length; offset++) {
    const byte = bytes[offset];
    if (byte === QUOTE) {
      const start = offset;
      offset = findClosingQuote(bytes, start);
      isAfterEntriesKey =
        depth === 1 &&
        offset + 1 - start === ENTRIES_KEY.length &&
        ENTRIES_KEY.every((value, index) => bytes[start + index] === value);
    } else if (byte === OPEN_BRACE || byte === OPEN_BRACKET) {
      if (++depth > MAX_DEPTH) {
        throw new SyntaxError(`Value at byte ${offset} exceeds MAX_DEPTH`);
      }
      if (depth === 2 && byte === OPEN_BRACKET && isAfterEntriesKey) {
        if (boundaries.length > 0) throw new SyntaxError('Duplicate entries');
        boundaries.push(offset);
        isInEntries = true;
      }
    } else if (byte === CLOSE_BRACE || byte === CLOSE_BRACKET) {
      if (--depth === 1 && isInEntries) {
        boundaries.push(offset);
        isInEntries = false;
      }
    } else if (byte === COMMA && depth === 2 && isInEntries) {
      const batchStart = boundaries.at(-1) ?? 0;
      if (offset - batchStart > BATCH_BYTES) boundaries.push(offset);
    }
  }
  return boundaries;
}

function findClosingQuote(bytes: Buffer, start: number): number {
  const { length } = bytes;
  for (let offset = start + 1; offset < length; offset++) {
    const byte = bytes[offset];
    if (byte === QUOTE) return offset;
    if (byte === BACKSLASH) offset++;
  }
  return length;
}
