import { cleanText } from '../codes/cleanText';
import { findLocationGroups } from '../locations/groupByLocation';
import { formatLocation, getLocationKey } from '../locations/locationKey';
import {
  getAscWarning,
  getNextSection,
  isScannedProduct,
  type LocationField,
  resolveLocation,
  validateLocationName,
} from '../locations/locationName';
import type { Location, Settings } from '../schema';
import { type CountingState, endAmendments } from './countingState';
import {
  chainTransitions,
  type CountingContext,
  type Outcome,
  rejectInput,
  rejectMisplacedScan,
  rejectPendingInput,
  type Transition,
} from './transition';

export function getCurrentLocation(settings: Settings): Location {
  return { area: settings.currentArea, section: settings.currentSection };
}

/** Handles the text submitted in the Area or Section field, which may be empty. */
export function handleLocationName(
  state: CountingState,
  field: LocationField,
  text: string,
  { settings, pages }: CountingContext,
): Transition {
  const name = cleanText(text);
  const error = name === '' ? null : validateLocationName(field, name);
  if (error !== null) {
    return isScannedProduct(name)
      ? rejectMisplacedScan(state, name, error)
      : rejectInput(state, error);
  }

  const currentLocation = getCurrentLocation(settings);
  const location = resolveLocation(pages, {
    ...currentLocation,
    [field]: name,
  });
  const outcomes: Outcome[] = [{ kind: 'setLocation', location }];
  if (getLocationKey(location) === getLocationKey(currentLocation)) {
    return { state, outcomes };
  }

  if (findLocationGroups(pages, location).length > 0) {
    const message = `${formatLocation(location)} already has entries`;
    outcomes.push(
      { kind: 'showMessage', message },
      { kind: 'requestAttention' },
    );
  }
  const ascWarning = getAscWarning(field, name);
  if (ascWarning !== null) {
    outcomes.push({ kind: 'showMessage', message: ascWarning });
  }

  return chainTransitions(
    rejectPendingInput(state, `The ${field} changed first`),
    nextState => ({
      state: endAmendments(nextState),
      outcomes,
    }),
  );
}

export function advanceSection(
  state: CountingState,
  context: CountingContext,
): Transition {
  const { currentSection } = context.settings;
  const section = getNextSection(currentSection);
  if (section === null || validateLocationName('section', section) !== null) {
    return rejectInput(
      state,
      `Section ${currentSection} has no next number. Type the next section.`,
    );
  }
  return chainTransitions(
    {
      state,
      outcomes: [
        { kind: 'showMessage', message: `Now counting section ${section}` },
      ],
    },
    nextState => handleLocationName(nextState, 'section', section, context),
  );
}
