import { COMMA, findValueEnd, MAX_FRAGMENT_BYTES } from './findValueEnd';

const BATCH_BYTES = 64 * 1024;
const LIST_START = /\s*"entries"\s*:\s*\[/y;
const FIELD_DEPTH = 1;
const ENTRIES_DEPTH = 2;

interface Batch {
  entries: unknown[];
  /** The offset of the comma or the `]` after the last entry. */
  end: number;
}

/**
 * Parses an export one fragment at a time, since JSON.parse can need 30 times the
 * memory of its input. Each method throws SyntaxError for a malformed fragment.
 */
export class ExportJsonReader {
  /** The fields before `entries`, and an empty `entries`. Without such a list, the whole body. */
  readonly leadingFields: unknown;
  readonly #bytes: Buffer;
  readonly #listStart: number | null;
  /** The offset of the delimiter after the entries that have been read. */
  #offset: number;

  constructor(bytes: Buffer) {
    const listStart = findListStart(bytes.subarray(0, MAX_FRAGMENT_BYTES));
    // trimStart removes a byte order mark.
    const text = readFragment(bytes, 0, listStart ?? bytes.length).trimStart();
    this.leadingFields = JSON.parse(listStart === null ? text : `${text}[]}`);
    this.#bytes = bytes;
    this.#listStart = listStart;
    this.#offset = listStart ?? bytes.length;
  }

  /** Adds the fields after `entries`. It has to scan the entries that are still unread. */
  readAllFields(): unknown {
    if (this.#listStart === null) return this.leadingFields;
    const bytes = this.#bytes;
    let offset = this.#offset;
    while (this.#hasBatchAfter(offset)) offset = findBatchEnd(bytes, offset);
    const text = `{"end of entries":[${readFragment(bytes, offset, bytes.length)}`;
    // This checks the depth of the remaining fields.
    findValueEnd(bytes, offset + 1, FIELD_DEPTH, bytes.length);
    return mergeFields(this.leadingFields as object, JSON.parse(text));
  }

  *readEntryBatches(): Generator<unknown[], void> {
    const bytes = this.#bytes;
    let isFlat = true;
    while (this.#hasBatchAfter(this.#offset)) {
      const start = this.#offset;
      const flatBatch: Batch | null = isFlat
        ? parseFlatBatch(bytes, start)
        : null;
      isFlat = flatBatch !== null;
      const { entries, end } = flatBatch ?? parseBatch(bytes, start);
      if (entries.length === 0 && [bytes[start], bytes[end]].includes(COMMA)) {
        throw new SyntaxError(`Missing entry after byte ${start}`);
      }
      this.#offset = end;
      yield entries;
    }
  }

  #hasBatchAfter(offset: number): boolean {
    return offset === this.#listStart || this.#bytes[offset] === COMMA;
  }
}

function readFragment(bytes: Buffer, start: number, end: number): string {
  if (end - start > MAX_FRAGMENT_BYTES) {
    throw new SyntaxError(`Text at byte ${start} exceeds MAX_FRAGMENT_BYTES`);
  }
  return bytes.toString('utf8', start, end);
}

/** Returns the offset of the `[` of `entries`. */
function findListStart(bytes: Buffer): number | null {
  // In Latin-1, an index is a byte offset.
  const text = bytes.toString('latin1');
  let offset = text.indexOf('{');
  if (offset === -1) return null;
  do {
    LIST_START.lastIndex = offset + 1;
    if (LIST_START.test(text)) return LIST_START.lastIndex - 1;
    offset = findValueEnd(bytes, offset + 1, FIELD_DEPTH);
  } while (bytes[offset] === COMMA);
  return null;
}

function findBatchEnd(bytes: Buffer, start: number): number {
  return findValueEnd(bytes, start + 1, ENTRIES_DEPTH, BATCH_BYTES);
}

function parseBatch(bytes: Buffer, start: number): Batch {
  const end = findBatchEnd(bytes, start);
  return {
    entries: JSON.parse(`[${bytes.toString('utf8', start + 1, end)}]`),
    end,
  };
}

/**
 * Like `parseBatch` without its scan, which takes nearly as long as JSON.parse. It
 * assumes that `},` ends an entry, and a fragment that parses proves it. Returns
 * null for any other fragment, and for one with nested values, whose depth is unknown.
 */
function parseFlatBatch(bytes: Buffer, start: number): Batch | null {
  const end =
    start + bytes.subarray(start, start + BATCH_BYTES).lastIndexOf('},') + 1;
  const text = bytes.toString('utf8', start + 1, end);
  if (text === '' || text.includes('[')) return null;
  try {
    const entries: unknown[] = JSON.parse(`[${text}]`);
    return countBraces(text) === entries.length ? { entries, end } : null;
  } catch {
    return null;
  }
}

function countBraces(text: string): number {
  let braceCount = 0;
  for (
    let index = text.indexOf('{');
    index !== -1;
    index = text.indexOf('{', index + 1)
  ) {
    braceCount++;
  }
  return braceCount;
}

function mergeFields(leadingFields: object, trailingFields: object): object {
  const key = Object.keys(trailingFields).find(name =>
    Object.hasOwn(leadingFields, name),
  );
  if (key !== undefined) throw new SyntaxError(`Duplicate field ${key}`);
  return { ...leadingFields, ...trailingFields };
}
