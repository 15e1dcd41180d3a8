import { createMessage } from '../i18n/message';
import { findLocationGroups } from '../locations/groupByLocation';
import { formatLocation, getLocationKey } from '../locations/locationKey';
import {
  getAscWarning,
  getNextSection,
  isScannedProduct,
  LOCATION_FIELDS,
  resolveLocation,
  validateLocationName,
} from '../locations/locationName';
import { parseLocationTag } from '../locations/locationTag';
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

export function getCurrentLocation(settings: Settings): Location {
  return { area: settings.currentArea, section: settings.currentSection };
}

export function hasCurrentLocation({
  currentArea,
  currentSection,
}: Settings): boolean {
  return currentArea !== '' && currentSection !== '';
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

export function changeLocation(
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
