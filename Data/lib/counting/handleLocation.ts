import { cleanText } from '../codes/cleanText';
import { createMessage } from '../i18n/message';
import { findListedItem } from '../item-master/findMasterItem';
import { hasExactCode } from '../item-master/masterIndex';
import { findLocationGroups } from '../locations/groupByLocation';
import { formatLocation, getLocationKey } from '../locations/locationKey';
import {
  getAscWarning,
  getNextSection,
  isScannedProduct,
  LOCATION_FIELDS,
  type LocationField,
  resolveLocation,
  validateLocationName,
} from '../locations/locationName';
import { isLocationTag, parseLocationTag } from '../locations/locationTag';
import {
  findCountedWarning,
  findPlanWarning,
} from '../pairing/findSectionWarnings';
import type { Location, Settings } from '../schema';
import { hasScannedCode } from './classifyLine';
import { type CountingState, endAmendments } from './countingState';
import { rejectHeldLine } from './newCountQuestion';
import { describeRejectionReason } from './rejectedScan';
import { rejectMisplacedScan, rejectPendingInput } from './rejectLine';
import {
  chainTransitions,
  type CountingContext,
  createWarningOutcomes,
  type Outcome,
  rejectInput,
  type Transition,
} from './transition';

/** Sections are often numbered like short item codes, such as 205 or 4011. */
const MIN_AMBIGUOUS_CODE_LENGTH = 4;
const MIN_CERTAIN_CODE_LENGTH = 6;

export function getCurrentLocation(settings: Settings): Location {
  return { area: settings.currentArea, section: settings.currentSection };
}

export function hasCurrentLocation({
  currentArea,
  currentSection,
}: Settings): boolean {
  return currentArea !== '' && currentSection !== '';
}

/** Handles the text submitted in the Area or Section field, which may be empty. */
export function handleLocationName(
  state: CountingState,
  field: LocationField,
  text: string,
  context: CountingContext,
): Transition {
  const name = cleanText(text);
  if (isLocationTag(name)) return handleLocationTag(state, name, context);

  // A master can pad 4011 with zeros, but a section 0104 is not its item 104.
  const isItemCode =
    hasExactCode(context.catalog, name) ||
    (/^[1-9]\d*$/.test(name) &&
      findListedItem(context.catalog, name) !== undefined);
  if (
    isScannedProduct(name) ||
    (isItemCode && name.length >= MIN_CERTAIN_CODE_LENGTH)
  ) {
    return rejectMisplacedScan(
      state,
      name,
      { kind: 'productInLocationField', field },
      context,
    );
  }
  const error = name === '' ? null : validateLocationName(field, name);
  if (error) return rejectInput(state, error);

  const transition = changeLocation(state, { [field]: name }, context);
  if (isItemCode && name.length >= MIN_AMBIGUOUS_CODE_LENGTH) {
    transition.outcomes.push(
      ...createWarningOutcomes(
        createMessage(`locations.${field}.isItemCode`, { name }),
      ),
    );
  }
  return transition;
}

/** Handles `/2/205`, keyed or scanned, and any other line that starts with a slash. */
export function handleLocationTag(
  state: CountingState,
  text: string,
  context: CountingContext,
): Transition {
  const location = parseLocationTag(text);
  if (isScannedProduct(text) || (!location && hasScannedCode(text))) {
    return rejectMisplacedScan(state, text, { kind: 'missingEnter' }, context);
  }
  if (!location) {
    return rejectInput(state, createMessage('locations.invalidTag'));
  }
  const error =
    validateLocationName('area', location.area) ??
    validateLocationName('section', location.section);
  return error
    ? rejectInput(state, error)
    : changeLocation(state, location, context);
}

export function advanceSection(
  state: CountingState,
  context: CountingContext,
): Transition {
  if (!hasCurrentLocation(context.settings)) {
    return rejectInput(state, describeRejectionReason({ kind: 'noLocation' }));
  }
  const { currentSection } = context.settings;
  const section = getNextSection(currentSection);
  return section === null || validateLocationName('section', section)
    ? rejectInput(
        state,
        createMessage('locations.noNextSection', { name: currentSection }),
      )
    : changeLocation(state, { section }, context);
}

function changeLocation(
  state: CountingState,
  changes: Partial<Location>,
  context: CountingContext,
): Transition {
  const { settings, pages } = context;
  const currentLocation = getCurrentLocation(settings);
  const location = resolveLocation(pages, { ...currentLocation, ...changes });
  const outcomes: Outcome[] = [{ kind: 'setLocation', location }];
  if (getLocationKey(location) === getLocationKey(currentLocation)) {
    return { state, outcomes };
  }

  const warnings = [
    findPlanWarning(context.plan, location),
    findLocationGroups(pages, location).length > 0
      ? createMessage('locations.hasEntries', {
          location: formatLocation(location),
        })
      : findCountedWarning(context.countedSections, location),
  ];
  for (const warning of warnings) {
    if (warning) outcomes.push(...createWarningOutcomes(warning));
  }
  for (const field of LOCATION_FIELDS) {
    const message = field in changes && getAscWarning(field, location[field]);
    if (message) outcomes.push({ kind: 'showMessage', message });
  }

  const closingTransition = chainTransitions(
    rejectHeldLine(state, context),
    nextState =>
      rejectPendingInput(nextState, {
        kind: 'locationChanged',
        field: 'section' in changes ? 'section' : 'area',
      }),
  );
  return chainTransitions(closingTransition, nextState => ({
    state: endAmendments(nextState),
    outcomes,
  }));
}
