import { weakMapMemoize } from 'reselect';

import { getLocationKey } from '@shelftally/data/locations/locationKey';
import type { Location } from '@shelftally/data/schema';

import { groupRows } from '../collections';

/** Consecutive records of one location. `endIndex` is exclusive. */
export interface LocationRun extends Location {
  startIndex: number;
  endIndex: number;
}

function findLocationRuns(records: readonly Location[]): LocationRun[] {
  const runs: LocationRun[] = [];
  let run: LocationRun | undefined;
  records.forEach(({ area, section }, index) => {
    if (run?.area !== area || run.section !== section) {
      run = { area, section, startIndex: index, endIndex: index };
      runs.push(run);
    }
    run.endIndex++;
  });
  return runs;
}

/** Keyed by `getLocationKey`. Unlike `groupByLocation`, it retains no memory for each record. */
export const groupLocationRuns = weakMapMemoize(
  (records: readonly Location[]) =>
    groupRows(findLocationRuns(records), getLocationKey),
);
