import fc from 'fast-check';

import { runToCompletion } from '@shelftally/data/batchJob';
import { splitIntoPages } from '@shelftally/data/pages';

import { sortOldestFirst } from './sortOldestFirst';

it.each([
  [0, 0],
  [999, 100],
  [3500, 0],
  [3500, 5],
  [3500, 1_000_000],
])(
  'sorts %d records with times up to %d as a stable sort does',
  (numRuns, maxTime) => {
    const records = fc
      .sample(fc.nat(maxTime), { seed: 1, numRuns })
      .map((createdAt, index) => ({ createdAt, index }));
    const pages = runToCompletion(
      sortOldestFirst(splitIntoPages(records, 333)),
    );
    expect(pages.flat()).toEqual(
      records.toSorted((first, second) => first.createdAt - second.createdAt),
    );
  },
);
