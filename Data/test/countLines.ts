import { INITIAL_COUNTING_STATE } from '../lib/counting/countingState';
import { handleLine } from '../lib/counting/handleLine';
import { handleLocationName } from '../lib/counting/handleLocation';
import { DEFAULT_SETTINGS } from '../lib/schema';
import { createEntry, createEntryPages, createTestCatalog } from './factories';

export const OATS = '012345678905';
export const RICE = '012345678912';

/**
 * Feeds inputs to the counting state machine and applies its outcomes. An
 * input is a scanned text, a `Line`, `{ field, text }` for a location name,
 * or a partial `CountingState` to merge.
 */
export function countLines(
  inputs,
  { items = [], entries: initialEntries = [], ...settingOverrides } = {},
) {
  const catalog = createTestCatalog(items);
  const result = {
    state: INITIAL_COUNTING_STATE,
    settings: {
      ...DEFAULT_SETTINGS,
      currentArea: 'A1',
      currentSection: 'S1',
      ...settingOverrides,
    },
    entries: initialEntries,
    reasons: [],
    rejectedTexts: [],
    messages: [],
  };
  for (const input of inputs) {
    const context = {
      settings: result.settings,
      catalog,
      pages: createEntryPages(result.entries),
    };
    const { state, outcomes } = handleInput(result.state, input, context);
    result.state = state;
    outcomes.forEach(outcome => applyOutcome(result, outcome));
  }
  return {
    ...result,
    counts: result.entries.map(({ code, quantity }) => [code, quantity]),
  };
}

function handleInput(state, input, context) {
  if (typeof input === 'string') {
    return handleLine(state, { text: input, origin: 'scan' }, context);
  }
  if ('field' in input) {
    return handleLocationName(state, input.field, input.text, context);
  }
  if ('origin' in input) return handleLine(state, input, context);
  return { state: { ...state, ...input }, outcomes: [] };
}

function applyOutcome(result, outcome) {
  const { entries, settings } = result;
  switch (outcome.kind) {
    case 'addEntry':
      result.entries = [
        ...entries,
        createEntry({
          ...outcome.item,
          quantity: outcome.quantity,
          area: settings.currentArea,
          section: settings.currentSection,
        }),
      ];
      break;
    case 'setQuantity':
      result.entries = entries.map(entry =>
        entry === outcome.entry
          ? { ...entry, quantity: outcome.quantity }
          : entry,
      );
      break;
    case 'removeEntry':
      result.entries = entries.filter(entry => entry !== outcome.entry);
      break;
    case 'restoreEntry':
      result.entries = [...entries, outcome.entry];
      break;
    case 'setLocation':
      result.settings = {
        ...settings,
        currentArea: outcome.location.area,
        currentSection: outcome.location.section,
      };
      break;
    case 'rejectInput':
      result.reasons.push(outcome.reason);
      break;
    case 'rejectScan':
      result.reasons.push(outcome.reason);
      result.rejectedTexts.push(outcome.text);
      break;
    case 'showMessage':
      result.messages.push(outcome.message);
      break;
  }
}
