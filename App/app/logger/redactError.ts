import {
  departmentSchema,
  entrySchema,
  licenceSchema,
  masterItemSchema,
  masterMetadataSchema,
  sectionReferenceSchema,
  settingsSchema,
} from '@shelftally/data/schema';

const MAX_TEXT_LENGTH = 300;

// A parser quotes its input, and may nest or omit the closing quote.
const QUOTED_TEXT = /["'`“][\s\S]*/;
// Barcodes, SKUs, prices, e-mails, addresses and paths each have one of these characters.
const WORD_WITH_DATA = /\S*[\d@/]\S*/g;

// Hermes's message for a property access on null or undefined.
const PROPERTY_ERROR =
  /^TypeError: Cannot (?:read|set) property '(\w+)' of (?:null|undefined)$/;
// An allowlist, because a computed key, as in `items[code]`, can be user data.
const KNOWN_PROPERTY_NAMES = new Set([
  ...[
    departmentSchema,
    entrySchema,
    licenceSchema,
    masterItemSchema,
    masterMetadataSchema,
    sectionReferenceSchema,
    settingsSchema,
  ].flatMap(({ shape }) => Object.keys(shape)),
  ...[Array, Map, Set, String].flatMap(({ prototype }) =>
    Object.getOwnPropertyNames(prototype),
  ),
]);

/** Returns the error's name and message, without the parts that can hold user data. */
export function redactError(error: unknown): string {
  const text = String(error);
  const propertyName = PROPERTY_ERROR.exec(text)?.[1];
  if (propertyName && KNOWN_PROPERTY_NAMES.has(propertyName)) return text;
  return text
    .slice(0, MAX_TEXT_LENGTH)
    .replace(QUOTED_TEXT, '#')
    .replace(WORD_WITH_DATA, '#');
}
