// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- An ambient module declaration cannot be imported.
/// <reference path="./saxen.d.ts" />
import { TextDecoder } from '@exodus/bytes/encoding.js';
import { decode, Parser } from 'saxen';

import type { BatchJob } from '../../batchJob';
import {
  createDamagedWorkbookError,
  unpackEntry,
  type ZipEntry,
} from './zipEntries';

/** Values are still escaped; see `unescapeXml`. */
export type Attributes = Record<string, string | undefined>;

/** Element names have no namespace prefix. */
interface XmlHandlers {
  onOpen(name: string, getAttributes: () => Attributes): void;
  /** `text` is the unescaped content of an element that has no child. */
  onClose?(name: string, text: string): void;
  /**
   * Markup that `pattern` matches goes to `onMatch` in place of the parser, which
   * takes several times as long without a JIT. `pattern` is global, and a match
   * leaves the same elements open as before it.
   */
  fastPath?: { pattern: RegExp; onMatch(match: RegExpExecArray): void };
}

export function* parseXml(
  entry: ZipEntry,
  { onOpen, onClose, fastPath }: XmlHandlers,
): BatchJob<void> {
  let text = '';
  const parser = new Parser()
    .on('openTag', (name, getAttributes) => {
      text = '';
      onOpen(name.slice(name.indexOf(':') + 1), getAttributes);
    })
    .on('text', content => (text += unescapeXml(content)))
    .on('cdata', content => (text += content))
    .on('closeTag', name => onClose?.(name.slice(name.indexOf(':') + 1), text))
    .on('error', () => {
      throw createDamagedWorkbookError();
    });

  const decoder = new TextDecoder();
  let lastCharacter = '';
  let isFastPathSafe = true;
  yield* unpackEntry(entry, bytes => {
    const xml = decoder.decode(bytes, { stream: true });
    // A comment or a CDATA section can hold text that resembles markup.
    isFastPathSafe &&= !(lastCharacter + xml).includes('<!');
    lastCharacter = xml.slice(-1);
    let offset = 0;
    if (fastPath && isFastPathSafe) {
      const { pattern, onMatch } = fastPath;
      pattern.lastIndex = 0;
      for (let match = pattern.exec(xml); match; match = pattern.exec(xml)) {
        if (match.index > offset) parser.write(xml.slice(offset, match.index));
        offset = pattern.lastIndex;
        onMatch(match);
      }
    }
    parser.write(xml.slice(offset));
  });
  parser.end();
}

/** Returns the attributes of every element named `elementName`. */
export function* listElements(
  entry: ZipEntry,
  elementName: string,
): BatchJob<Attributes[]> {
  const elements: Attributes[] = [];
  yield* parseXml(entry, {
    onOpen(name, getAttributes) {
      if (name === elementName) elements.push(getAttributes());
    },
  });
  return elements;
}

export function unescapeXml(text: string): string {
  if (!text.includes('&')) return text;
  // saxen truncates a character reference to 16 bits, which corrupts an emoji.
  return decode(
    text.replace(/&#(\d{5,6}|x[\da-f]{5});/gi, (reference, digits: string) => {
      const codePoint = Number(`0${digits}`);
      return codePoint > 0xffff ? String.fromCodePoint(codePoint) : reference;
    }),
  );
}
