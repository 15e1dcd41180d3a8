import { cleanText } from '../codes/cleanText';
import { createMessage } from '../i18n/message';
import { findListedItem } from '../item-master/findMasterItem';
import { hasExactCode } from '../item-master/masterIndex';
import {
  getNextSection,
  isScannedProduct,
  type LocationField,
  validateLocationName,
} from '../locations/locationName';
import { isLocationTag, unwrapLocationTag } from '../locations/locationTag';
import type { Catalog } from '../valuation/catalog';
import { isKeypadText } from './classifyLine';
import {
  getTextFormat,
  isLikeStoreSku,
  sampleLastRows,
} from './codePredicates';
import type { CountingState } from './countingState';
import {
  changeLocation,
  getCurrentLocation,
  handleLocationTag,
} from './handleLocation';
import { rejectMisplacedScan } from './rejectLine';
import {
  appendWarning,
  chainTransitions,
  type CountingContext,
  rejectInput,
  type Transition,
} from './transition';

/** What was submitted in the Area or Section field. */
interface LocationInput {
  field: LocationField;
  /** May be empty. */
  text: string;
  /** The part of `text` that arrived at a scanner's speed. */
  scannedText?: string;
}

/** Sections are often numbered like short item codes, such as 205 or 4011. */
const MIN_AMBIGUOUS_CODE_LENGTH = 4;
const MIN_CERTAIN_CODE_LENGTH = 6;
/** Tells a command or a price line from a name such as -1 or 1/2. */
const COMMAND_OPERATOR = /^\/|^--$|[*+]/;

export function handleLocationName(
  state: CountingState,
  { field, text, scannedText = '' }: LocationInput,
  context: CountingContext,
): Transition {
  const name = unwrapLocationTag(cleanText(text));
  const scannedCode = getScannedCode(field, name, scannedText, context);
  const tagText = scannedCode || name;
  if (isLocationTag(tagText)) return handleLocationTag(state, tagText, context);

  const reason = { kind: 'productInLocationField', field } as const;
  if (scannedCode !== '' && scannedCode !== name) {
    const typedInput = { field, text: name.replace(scannedCode, '') };
    return chainTransitions(
      handleLocationName(state, typedInput, context),
      nextState => rejectMisplacedScan(nextState, scannedCode, reason, context),
    );
  }

  const isListed = isListedCode(name, context.catalog);
  const isUnusualScan =
    scannedCode !== '' && !isUsualName(field, name, context);
  const isItemCode =
    isListed || (isUnusualScan && isLikeStoreSku(name, context));
  if (
    isScannedProduct(name) ||
    (isItemCode && name.length >= MIN_CERTAIN_CODE_LENGTH)
  ) {
    return rejectMisplacedScan(state, name, reason, context);
  }
  if (isKeypadText(name) && COMMAND_OPERATOR.test(name)) {
    return rejectInput(
      state,
      createMessage('locations.notName', { text: name }),
    );
  }
  const error = name === '' ? null : validateLocationName(field, name);
  if (error) return rejectInput(state, error);

  const transition = changeLocation(state, { [field]: name }, context);
  if (isListed && name.length >= MIN_AMBIGUOUS_CODE_LENGTH) {
    return appendWarning(
      transition,
      createMessage(`locations.${field}.isItemCode`, { name }),
    );
  }
  return isUnusualScan
    ? appendWarning(
        transition,
        createMessage(`locations.${field}.mayBeProduct`, { name }),
      )
    : transition;
}

/** A stalled scan has the timing of typed text and a scan. Returns all of `name` when only that is recognized. */
function getScannedCode(
  field: LocationField,
  name: string,
  scannedText: string,
  context: CountingContext,
): string {
  const code = unwrapLocationTag(cleanText(scannedText));
  const isRecognized = (text: string): boolean =>
    isLocationTag(text) ||
    isUsualName(field, text, context) ||
    hasExactCode(context.catalog, text);
  return isRecognized(name) && !isRecognized(name.replace(code, ''))
    ? name
    : code;
}

/** A master can pad 4011 with zeros, but a section 0104 is not its item 104. */
function isListedCode(name: string, catalog: Catalog): boolean {
  return (
    hasExactCode(catalog, name) ||
    (/^[1-9]\d*$/.test(name) && findListedItem(catalog, name) !== undefined)
  );
}

/** True when `name` has the format of a current, next, recently counted or planned name. */
function isUsualName(
  field: LocationField,
  name: string,
  { settings, pages, plan }: CountingContext,
): boolean {
  const currentName = getCurrentLocation(settings)[field];
  const usualNames = new Set([
    currentName,
    getNextSection(currentName) ?? '',
    ...sampleLastRows(pages).map(entry => entry[field]),
    ...plan.flatMap(({ area, firstSection, lastSection }) =>
      field === 'area' ? [area] : [firstSection, lastSection],
    ),
  ]);
  return [...usualNames].map(getTextFormat).includes(getTextFormat(name));
}
