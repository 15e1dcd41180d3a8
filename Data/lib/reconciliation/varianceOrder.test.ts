import fc from 'fast-check';

import { runToCompletion } from '../batchJob';
import { sortByDifference, takeLargestDifferences } from './varianceOrder';

function createRows(differences) {
  return differences.map(([retailDifference, quantityDifference], id) => ({
    id,
    retailDifference,
    quantityDifference,
  }));
}

function listSortedIds(...differences) {
  const rows = runToCompletion(sortByDifference(createRows(differences)));
  return rows.map(row => row.id);
}

describe('sortByDifference', () => {
  it('sorts by absolute retail difference', () => {
    expect(listSortedIds([90, 9], [-1000, -1], [200, 2])).toEqual([1, 2, 0]);
  });

  it('breaks a tie by absolute quantity difference', () => {
    expect(listSortedIds([0, 0], [0, -5], [0, 2])).toEqual([1, 2, 0]);
  });
});

describe('takeLargestDifferences', () => {
  it('returns a prefix of the full sort', () => {
    const difference = fc.integer({ min: -5, max: 5 });
    fc.assert(
      fc.property(
        fc.array(fc.tuple(difference, difference), { size: 'medium' }),
        fc.integer({ min: 1, max: 12 }),
        (differences, limit) => {
          const rows = createRows(differences);
          expect(takeLargestDifferences(rows, limit)).toEqual(
            runToCompletion(sortByDifference(rows)).slice(0, limit),
          );
        },
      ),
    );
  });
});
