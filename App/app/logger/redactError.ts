const MAX_TEXT_LENGTH = 300;

// A parser quotes its input, and may nest or omit the closing quote.
const QUOTED_TEXT = /["'`“][\s\S]*/;
// Barcodes, SKUs, prices, e-mails, addresses and paths each have one of these characters.
const WORD_WITH_DATA = /\S*[\d@/]\S*/g;

/** Returns the error's name and message, without the parts that can hold user data. */
export function redactError(error: unknown): string {
  return String(error)
    .slice(0, MAX_TEXT_LENGTH)
    .replace(QUOTED_TEXT, '#')
    .replace(WORD_WITH_DATA, '#');
}
