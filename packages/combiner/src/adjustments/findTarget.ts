import { weakMapMemoize } from 'reselect';

import type { Page } from '@shelftally/data/pages';
import { getSectionKey } from '@shelftally/data/plan/sectionKey';
import type { CountRecord, Location } from '@shelftally/data/schema';

import { groupRows } from '../collections';
import type { CombinedCount } from '../combining/combineUploads';
import type { DeviceSection } from '../combining/deviceSections';
import { hashJson } from '../hashJson';

export type EntryIdentity = Pick<CountRecord, 'code' | 'createdAt'>;

export function isSameEntry(
  first: EntryIdentity,
  second: EntryIdentity,
): boolean {
  return first.createdAt === second.createdAt && first.code === second.code;
}

const getCachedSectionKey = weakMapMemoize(getSectionKey);

export function isSameSection(first: Location, second: Location): boolean {
  return getCachedSectionKey(first) === getCachedSectionKey(second);
}

/** Changes when a record is added, removed or given another quantity. */
export const digestRecords = weakMapMemoize(
  (records: Page<CountRecord>): string =>
    hashJson(
      records.map(({ code, quantity, createdAt }) => [
        code,
        quantity,
        createdAt,
      ]),
    ),
);

/** Returns each device's section counts, with those that a conflict omits. */
export function groupByDevice(
  count: CombinedCount,
): ReadonlyMap<string, DeviceSection[]> {
  const omittedCounts = count.conflicts.flatMap(({ sides, keptSides }) =>
    sides.filter(side => !keptSides.includes(side)),
  );
  return groupRows(
    [...count.deviceSections, ...omittedCounts],
    deviceSection => deviceSection.deviceId,
  );
}

/** Returns the count that holds `entry`: at its location, or wherever the device moved it. */
export function findCountOfEntry(
  deviceCounts: DeviceSection[],
  entry: EntryIdentity & Location,
): DeviceSection | undefined {
  const hasEntry = ({ rows }: DeviceSection): boolean =>
    rows.some(record => isSameEntry(record, entry));
  return (
    deviceCounts.filter(count => isSameSection(count, entry)).find(hasEntry) ??
    deviceCounts.find(hasEntry)
  );
}
