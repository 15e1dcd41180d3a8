// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- An ambient module declaration cannot be imported.
/// <reference path="./saxen.d.ts" />
import { TextDecoder } from '@exodus/bytes/encoding.js';
import { decode, Parser } from 'saxen';

import type { BatchJob } from '../../batchJob';
import { createDamagedWorkbookError } from './unzipParts';

/** Values are still escaped; see `unescapeXml`. */
export type Attributes = Record<string, string | undefined>;

/** Element names have no namespace prefix. */
interface XmlHandlers {
  onOpen(name: string, getAttributes: () => Attributes): void;
  /** `text` is the unescaped content of an element that has no child. */
  onClose?(name: string, text: string): void;
}

const CHUNK_BYTE_COUNT = 32_768;

export function* parseXml(
  chunks: Uint8Array[],
  { onOpen, onClose }: XmlHandlers,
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
  for (const [index, chunk] of chunks.entries()) {
    for (let start = 0; start < chunk.length; start += CHUNK_BYTE_COUNT) {
      const bytes = chunk.subarray(start, start + CHUNK_BYTE_COUNT);
      parser.write(decoder.decode(bytes, { stream: true }));
      yield index / chunks.length;
    }
  }
  parser.end();
}

/** Returns the attributes of every element named `elementName`. */
export function* listElements(
  chunks: Uint8Array[],
  elementName: string,
): BatchJob<Attributes[]> {
  const elements: Attributes[] = [];
  yield* parseXml(chunks, {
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
