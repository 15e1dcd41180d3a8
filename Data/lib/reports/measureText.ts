// The template paginates without a layout engine, so it estimates the size of
// text. Widths are in em. They cover DejaVu Sans, the widest common fallback font.

const WIDTH_CLASSES: [pattern: RegExp, width: number][] = [
  [/\p{Mn}/u, 0],
  [/[ \u00a0\u202f.,:;'|/Iijl]/, 0.34],
  [/[!()ftr-]/, 0.42],
  [/[mwæœMW@%ÆŒЖМФШЩЫЮшщю]/, 1],
  [/[\da-zß-ÿEFLPSTY]/, 0.64],
  // The rest of Latin, Greek and Cyrillic.
  [/[!-\u02ff\u0370-\u052f]/, 0.79],
  [/\p{Extended_Pictographic}/u, 1.4],
];
const FULL_WIDTH = 1.02;

const characterWidths = new Map<string, number>();

function getCharacterWidth(character: string): number {
  let width = characterWidths.get(character);
  if (width === undefined) {
    width =
      WIDTH_CLASSES.find(([pattern]) => pattern.test(character))?.[1] ??
      FULL_WIDTH;
    characterWidths.set(character, width);
  }
  return width;
}

/** The result has the unit of `fontSize`. */
export function estimateWidth(text: string, fontSize: number): number {
  let width = 0;
  for (const character of text) width += getCharacterWidth(character);
  return width * fontSize;
}

/** Counts the lines of `text` when it wraps with `overflow-wrap: anywhere`. */
export function estimateLineCount(
  text: string,
  fontSize: number,
  lineWidth: number,
): number {
  const spaceWidth = estimateWidth(' ', fontSize);
  let lineCount = 0;
  let freeWidth = 0;
  for (const word of text.split(' ')) {
    const wordWidth = estimateWidth(word, fontSize);
    if (spaceWidth + wordWidth <= freeWidth) {
      freeWidth -= spaceWidth + wordWidth;
    } else if (wordWidth <= lineWidth) {
      lineCount += 1;
      freeWidth = lineWidth - wordWidth;
    } else {
      // A break inside a word leaves up to one character's width unused.
      const filledWidth = Math.max(lineWidth - fontSize, fontSize);
      const wordLineCount = Math.ceil(wordWidth / filledWidth);
      lineCount += wordLineCount;
      freeWidth = wordLineCount * filledWidth - wordWidth;
    }
  }
  return lineCount;
}
