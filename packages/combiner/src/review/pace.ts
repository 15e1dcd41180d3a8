import { sortNaturally } from '@shelftally/data/locations/sortNaturally';
import type { Location } from '@shelftally/data/schema';
import { sumTotals, type Totals } from '@shelftally/data/totals/totals';

import { groupRows } from '../collections';
import { getPageFigures } from './pageFigures';
import { getDeviceName, type Review } from './review';

const HOUR_MS = 3_600_000;
// A shorter time gives a rate that means nothing.
const MIN_DURATION_MS = 60_000;

/** One device's share of the total. The location is that of its newest entry. */
export interface PaceRow extends Location, Totals {
  deviceName: string;
  lastCountedAt: number;
  /** Between the device's first and last entry. */
  entriesPerHour: number | null;
}

export function listPaceRows(review: Review): PaceRow[] {
  const countsByDevice = groupRows(
    review.count.deviceSections,
    deviceSection => deviceSection.deviceId,
  );
  const rows = Array.from(
    countsByDevice,
    ([deviceId, deviceSections]): PaceRow => {
      const sections = deviceSections.map(deviceSection => ({
        deviceSection,
        figures: getPageFigures(review, deviceSection.rows),
      }));
      const newest = sections.reduce((first, second) =>
        second.figures.lastCountedAt > first.figures.lastCountedAt
          ? second
          : first,
      );
      const { lastCountedAt } = newest.figures;
      const durationMs = sections.reduce(
        (max, { figures }) =>
          Math.max(max, lastCountedAt - figures.firstCountedAt),
        0,
      );
      const totals = sumTotals(sections.map(({ figures }) => figures.totals));
      return {
        ...totals,
        area: newest.deviceSection.area,
        section: newest.deviceSection.section,
        deviceName: getDeviceName(review, deviceId),
        lastCountedAt,
        entriesPerHour:
          durationMs < MIN_DURATION_MS
            ? null
            : Math.round((totals.entryCount * HOUR_MS) / durationMs),
      };
    },
  );
  return sortNaturally(rows, row => row.deviceName);
}
