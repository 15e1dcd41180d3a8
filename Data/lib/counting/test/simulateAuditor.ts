import { isDeepStrictEqual } from 'node:util';

import { createCount, submitInput } from '../../../test/countLines';
import { CONFIGURATIONS, createShelf } from './createShelf';
import { SCANNER } from './createTimedLine';
import { INPUT_ERRORS } from './inputErrors';

/**
 * Counts each shelf once correctly, and once for each input error that fits it.
 * Returns the runs that failed, and how many runs each input error had.
 */
export function simulateAuditor(shelfCount) {
  const failures = [];
  const runCounts = {};
  for (let shelfIndex = 0; shelfIndex < shelfCount; shelfIndex++) {
    const random = createRandom(shelfIndex);
    const configuration = CONFIGURATIONS[shelfIndex % CONFIGURATIONS.length];
    const shelf = createShelf(configuration, random);
    for (const [name, steps] of listRuns(shelf, configuration, random)) {
      const result = countShelf(
        steps,
        { ...configuration, items: shelf.items },
        random,
      );
      runCounts[name] = (runCounts[name] ?? 0) + 1;
      if (
        result === 'wrong' ||
        (result === 'signalled' && steps === shelf.steps)
      ) {
        const lines = steps.map(
          ({ scannedPrefix = '', keyedPrefix = '', text, role }) =>
            scannedPrefix + keyedPrefix + (text ?? role),
        );
        failures.push({
          shelfIndex,
          name,
          result,
          configuration,
          lines: lines.join(' | '),
        });
      }
    }
  }
  return { failures, runCounts };
}

function listRuns({ steps, errorStepCount }, configuration, random) {
  const runs = [['makes no error', steps]];
  for (const [name, replaceSteps] of Object.entries(INPUT_ERRORS)) {
    const variants = steps.slice(0, errorStepCount).flatMap((step, index) => {
      const sentSteps = replaceSteps(
        step,
        steps[index + 1],
        configuration,
        random,
      );
      return sentSteps ? [{ index, sentSteps }] : [];
    });
    if (variants.length === 0) continue;
    const { index, sentSteps } = random.pickValue(variants);
    runs.push([
      name,
      [...steps.slice(0, index), ...sentSteps, ...steps.slice(index + 2)],
    ]);
  }
  return runs;
}

/** The auditor never looks at the screen, and stops only at `error` feedback or unexpected `attention` feedback. */
function countShelf(steps, options, random) {
  const count = createCount({
    ...options,
    currentArea: '1',
    currentSection: '1',
  });
  for (const step of steps) {
    const outcomes = submitInput(count, step.input ?? createLine(step, random));
    const level = count.feedbackLevels.at(-1);
    if (level === 'error' || (level === 'attention' && !step.opensPrompt)) {
      return 'signalled';
    }
    const hasSaved = outcomes.some(
      ({ kind }) => kind === 'addEntry' || kind === 'setQuantity',
    );
    if (hasSaved && !isExpected(count, step)) return 'wrong';
  }
  return isExpected(count, steps.at(-1)) && count.rejectedScans.length === 0
    ? 'correct'
    : 'wrong';
}

function isExpected({ entries, addedItems }, { expected }) {
  const stored = {};
  for (const { area, section, code, quantity } of entries) {
    const key = `${area}/${section} ${code}`;
    stored[key] = (stored[key] ?? 0) + quantity;
  }
  for (const { code, unitPrice } of addedItems) {
    stored[`price ${code}`] = unitPrice / 10_000;
  }
  return isDeepStrictEqual(stored, expected);
}

/** Any key but the first can share its event with the previous one. Enter never does. */
function createLine(
  { scannedPrefix = '', keyedPrefix = '', text, isScanned },
  random,
) {
  const maxTypingInterval = random.pickValue([100, 700]);
  const getTypingInterval = () => random.getInteger(70, maxTypingInterval);
  const getInterval = isScanned
    ? () => random.pickValue([8, 15, 30, 50])
    : getTypingInterval;
  const minPauseMs = scannedPrefix ? 700 : 250;
  const keyIntervals = [random.getInteger(minPauseMs, 3000)];
  let eventIndex = 0;
  for (let index = 1; index < text.length; index++) {
    if (random.getInteger(0, 2) > 0) eventIndex = index;
    keyIntervals.push(0);
    keyIntervals[eventIndex] += getInterval();
  }
  return {
    text: scannedPrefix + keyedPrefix + text,
    origin: 'scan',
    keyIntervals: [
      ...Array.from(scannedPrefix, () => SCANNER.intervalMs),
      ...Array.from(keyedPrefix, getTypingInterval),
      ...keyIntervals,
      getInterval(),
    ],
  };
}

/** The Park-Miller generator. */
function createRandom(seed) {
  let state = (seed + 1) * 7919;
  function getInteger(min, max) {
    state = (state * 48_271) % 2_147_483_647;
    return min + (state % (max - min + 1));
  }
  return {
    getInteger,
    getBoolean: () => getInteger(0, 1) === 1,
    getDigits: length =>
      Array.from({ length }, () => getInteger(0, 9)).join(''),
    pickValue: values => values[getInteger(0, values.length - 1)],
  };
}
