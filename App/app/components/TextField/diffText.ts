interface TextDiff {
  prefix: string;
  insertedText: string;
  suffix: string;
}

/** Splits `text` into the two ends that it shares with `previousText`, and the rest. */
export function diffText(previousText: string, text: string): TextDiff {
  const maxLength = Math.min(previousText.length, text.length);
  let prefixLength = 0;
  while (
    prefixLength < maxLength &&
    previousText[prefixLength] === text[prefixLength]
  ) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxLength &&
    previousText.at(-1 - suffixLength) === text.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  const suffixStart = text.length - suffixLength;
  return {
    prefix: text.slice(0, prefixLength),
    insertedText: text.slice(prefixLength, suffixStart),
    suffix: text.slice(suffixStart),
  };
}
