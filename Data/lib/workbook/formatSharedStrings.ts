import { splitIntoPages } from '../pages';
import { escapeMarkup } from '../reports/escapeMarkup';
import type { ChunkedText } from './createZipWriter';
import { MAIN_NAMESPACE, XML_DECLARATION } from './xlsxParts';

const STRINGS_PER_CHUNK = 500;

// The format writes a character that XML cannot hold as _xHHHH_, so the
// underscore of a literal _xHHHH_ needs the same escape.
const ENCODED_CHARACTERS = /[\p{Cc}\uFFFE\uFFFF]|_(?=x[\da-fA-F]{4}_)/gu;
// Excludes most text cheaply: these need neither that escape nor XML's.
const PLAIN_TEXT = /^[ !#-%'-;=?-^a-~\u00A0-\uFFFD]*$/;

/** Formats the table of texts that the cells refer to by index. */
export function formatSharedStrings(texts: readonly string[]): ChunkedText {
  const batches = splitIntoPages(texts, STRINGS_PER_CHUNK);

  function* formatChunks(): Generator<string> {
    yield `${XML_DECLARATION}<sst xmlns="${MAIN_NAMESPACE}">`;
    for (const batch of batches) yield batch.map(formatStringItem).join('');
    yield '</sst>';
  }

  return { chunks: formatChunks(), chunkCount: batches.length + 2 };
}

function formatStringItem(text: string): string {
  return `<si><t>${PLAIN_TEXT.test(text) ? text : escapeText(text)}</t></si>`;
}

function escapeText(text: string): string {
  return escapeMarkup(text).replace(ENCODED_CHARACTERS, character => {
    const hex = character.charCodeAt(0).toString(16).toUpperCase();
    return `_x${hex.padStart(4, '0')}_`;
  });
}
