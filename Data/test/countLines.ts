import { INITIAL_COUNTING_STATE } from '../lib/counting/countingState';
import { findResolvedScans } from '../lib/counting/findResolvedScans';
import { getFeedbackLevel } from '../lib/counting/getFeedbackLevel';
import { handleLine } from '../lib/counting/handleLine';
import { getCurrentLocation } from '../lib/counting/handleLocation';
import { handleLocationName } from '../lib/counting/handleLocationName';
import { describeRejectionReason } from '../lib/counting/rejectedScan';
import { englishLocalizer } from '../lib/i18n/englishLocalizer';
import { DEFAULT_SETTINGS } from '../lib/schema';
import { createCatalog } from '../lib/valuation/catalog';
import { createEntry, createEntryPages, createTestCatalog } from './factories';

export const OATS = '012345678905';
export const RICE = '012345678912';
export const PREVIOUS_ITEM_ON = { isPreviousItemOn: true };

/**
 * Feeds inputs to the counting state machine and applies its outcomes. An
 * input is a scanned text, a `Line`, a `LocationInput`, a
 * function of the state and context, or a partial `CountingState` to merge.
 */
export function countLines(inputs, options = {}) {
  const count = createCount(options);
  inputs.forEach(input => submitInput(count, input));
  return {
    ...count,
    counts: count.entries.map(({ code, quantity }) => [code, quantity]),
    rejectedTexts: count.rejectedScans.map(scan => scan.text),
  };
}

export function createCount({
  items = [],
  entries = [],
  currencyDecimals = 2,
  groupingSeparator = ',',
  idleExportTime = null,
  plan = [],
  countedSections = [],
  ...settingOverrides
}) {
  const settings = {
    ...DEFAULT_SETTINGS,
    currentArea: 'A1',
    currentSection: 'S1',
    ...settingOverrides,
  };
  const { departments, labelPatterns } = settings;
  return {
    state: INITIAL_COUNTING_STATE,
    settings,
    catalog: createTestCatalog(items, {
      currencyDecimals,
      departments,
      labelPatterns,
    }),
    groupingSeparator,
    idleExportTime,
    plan,
    countedSections,
    entries,
    addedItems: [],
    rejectedScans: [],
    reasons: [],
    messages: [],
    feedbackLevels: [],
  };
}

/** Applies one input to `count`, and returns its outcomes. */
export function submitInput(count, input) {
  const context = { ...count, pages: createEntryPages(count.entries) };
  const { state, outcomes } = handleInput(count.state, input, context);
  count.state = state;
  outcomes.forEach(outcome => applyOutcome(count, outcome));
  count.feedbackLevels.push(getFeedbackLevel(outcomes, count.catalog));
  return outcomes;
}

function handleInput(state, input, context) {
  if (typeof input === 'string') {
    return handleLine(state, { text: input, origin: 'scan' }, context);
  }
  if (typeof input === 'function') return input(state, context);
  if ('field' in input) {
    return handleLocationName(state, input, context);
  }
  if ('origin' in input) return handleLine(state, input, context);
  return { state: { ...state, ...input }, outcomes: [] };
}

function applyOutcome(count, outcome) {
  const { entries, settings } = count;
  const location = getCurrentLocation(settings);
  switch (outcome.kind) {
    case 'addEntry':
      count.entries = [
        ...entries,
        createEntry({
          ...outcome.item,
          ...location,
          quantity: outcome.quantity,
        }),
      ];
      removeResolvedScans(count);
      break;
    case 'setQuantity':
      count.entries = entries.map(entry =>
        entry === outcome.entry
          ? { ...entry, quantity: outcome.quantity }
          : entry,
      );
      removeResolvedScans(count);
      break;
    case 'removeEntry':
      count.entries = entries.filter(entry => entry !== outcome.entry);
      break;
    case 'restoreEntry':
      count.entries = [...entries, outcome.entry];
      break;
    case 'upsertAddedItem':
      count.addedItems.push(outcome.item);
      count.catalog = createCatalog(count.catalog, {
        currencyDecimals: count.catalog.currencyDecimals,
        departments: settings.departments,
        addedItems: count.addedItems,
      });
      break;
    case 'setLocation':
      count.settings = {
        ...settings,
        currentArea: outcome.location.area,
        currentSection: outcome.location.section,
      };
      break;
    case 'rejectInput':
      count.reasons.push(englishLocalizer.formatText(outcome.message));
      break;
    case 'rejectScan':
      count.reasons.push(
        englishLocalizer.formatText(
          describeRejectionReason(outcome.input.reason),
        ),
      );
      count.rejectedScans = [
        ...count.rejectedScans,
        { ...outcome.input, ...location },
      ];
      break;
    case 'showMessage':
      count.messages.push(englishLocalizer.formatText(outcome.message));
      break;
  }
}

function removeResolvedScans(count) {
  const { rejectedScans, entries, catalog } = count;
  const resolvedScans = findResolvedScans(
    [rejectedScans],
    entries.at(-1),
    catalog,
  );
  count.rejectedScans = rejectedScans.filter(
    scan => !resolvedScans.includes(scan),
  );
}
