import { readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';

export const APPLICATION_ID = 'com.shelftally.app';
export const PAGE_COLORS = { light: '#F2F2F6', dark: '#000000' };
export const TONE_FILE_NAMES = [
  'attention.wav',
  'error.wav',
  'location.wav',
  'pair_start.wav',
  'success.wav',
  'unknown.wav',
];

/** Every path in these tests is relative to App/. */
export function resolvePath(...segments) {
  return path.resolve(__dirname, '../..', ...segments);
}

export function readBytes(filePath) {
  return readFileSync(resolvePath(filePath));
}

export function readText(filePath) {
  return readBytes(filePath).toString();
}

/** Omits line comments, so that a commented-out setting does not match. */
export function readSourceCode(filePath) {
  return readText(filePath).replace(/^\s*\/\/.*\n/gm, '');
}

/** Attributes become properties. Throws when the XML is not well-formed. */
export function parseXml(filePath) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
  });
  return parser.parse(readText(filePath), true);
}

export function parsePngHeader(filePath) {
  const ALPHA_COLOR_TYPE_BIT = 4;
  const bytes = readBytes(filePath);
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    hasAlpha:
      (bytes[25] & ALPHA_COLOR_TYPE_BIT) !== 0 || bytes.includes('tRNS'),
  };
}
