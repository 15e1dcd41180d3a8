import { CONFIGURATIONS } from './test/createShelf';
import { INPUT_ERRORS } from './test/inputErrors';
import { simulateAuditor } from './test/simulateAuditor';

const SHELF_COUNT = Number(
  process.env.SIMULATED_SHELVES ?? CONFIGURATIONS.length,
);

const { failures, runCounts } = simulateAuditor(SHELF_COUNT);

it('signals every input error that would change the count, and no correct input', () => {
  expect(failures.slice(0, 3)).toEqual([]);
});

it('simulates every kind of input error', () => {
  expect(Object.keys(INPUT_ERRORS).filter(name => !runCounts[name])).toEqual(
    [],
  );
});
