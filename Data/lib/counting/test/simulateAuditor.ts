import { isDeepStrictEqual } from 'node:util';

import { createCount, submitInput } from '../../../test/countLines';
import { CONFIGURATIONS, createShelf } from './createShelf';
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
          ({ keyedPrefix = '', text, role }) => keyedPrefix + (text ?? role),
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

/** The auditor never looks at the screen, and stops only at the refused sound or an unexpected waiting sound. */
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

/** A scanner's keys sometimes coalesce. The first key of a scan follows a pause. */
function createLine({ keyedPrefix = '', text, isScanned }, random) {
  const getHandInterval = () => random.getInteger(110, 700);
  const getScannerInterval = (_key, index) =>
    index === 0
      ? random.getInteger(250, 3000)
      : random.pickValue([0, 0, 8, 15, 30, 50]);
  return {
    text: keyedPrefix + text,
    origin: 'scan',
    keyIntervals: [
      ...Array.from(keyedPrefix, getHandInterval),
      ...Array.from(text, isScanned ? getScannerInterval : getHandInterval),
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
