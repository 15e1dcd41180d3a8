import { INITIAL_COUNTING_STATE } from '../lib/counting/countingState';
import { handleLine } from '../lib/counting/handleLine';
import { handleLocationName } from '../lib/counting/handleLocation';
import { DEFAULT_SETTINGS } from '../lib/schema';
import { createEntry, createEntryPages, createTestCatalog } from './factories';

/**
 * Feeds inputs to the counting state machine and applies its outcomes. An
 * input is a scanned text, a `Line`, `{ field, text }` for a location name,
 * or `{ isPreviousItemOn }`.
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

function applyOutcome(
  result,
  { kind, item, entry, quantity, location, reason, text, message },
) {
  const { entries, settings } = result;
  if (kind === 'addEntry') {
    result.entries = [
      ...entries,
      createEntry({
        ...item,
        quantity,
        area: settings.currentArea,
        section: settings.currentSection,
      }),
    ];
  }
  if (kind === 'setQuantity') {
    result.entries = entries.map(other =>
      other === entry ? { ...entry, quantity } : other,
    );
  }
  if (kind === 'removeEntry') {
    result.entries = entries.filter(other => other !== entry);
  }
  if (kind === 'restoreEntry') result.entries = [...entries, entry];
  if (location) {
    result.settings = {
      ...settings,
      currentArea: location.area,
      currentSection: location.section,
    };
  }
  if (reason) result.reasons.push(reason);
  if (text) result.rejectedTexts.push(text);
  if (message) result.messages.push(message);
}
