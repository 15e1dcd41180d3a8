import { getSectionKey } from '@shelftally/data/plan/sectionKey';
import type { Location } from '@shelftally/data/schema';
import { sumTotals, type Totals } from '@shelftally/data/totals/totals';

import { getDeviceSectionId } from '../adjustments/createAdjustment';
import { digestRecords } from '../adjustments/findTarget';
import {
  type BoardSection,
  createBoardSection,
  digestSection,
  indexBoardSections,
} from './board';
import { indexSectionChanges, type TotalsChange } from './changes';
import { type EntryRow, listSectionEntries } from './entries';
import { getPageFigures } from './pageFigures';
import { getDeviceName, type Review } from './review';
import { listDeviceSections } from './totals';

/** One device's count of a section. */
export interface DeviceSectionRow extends Location, Totals {
  id: string;
  digest: string;
  deviceName: string;
  lastCountedAt: number;
}

export interface SectionDetail extends BoardSection {
  /** Pass it with a mark, so that the mark is for the entries that the leader saw. */
  digest: string;
  entryCount: number;
  counts: DeviceSectionRow[];
  /** Null without a previous visit. */
  change: TotalsChange | null;
}

export interface SectionSheet extends SectionDetail {
  createdAt: number;
  entries: EntryRow[];
}

export function getSectionDetail(
  review: Review,
  location: Location,
): SectionDetail {
  const key = getSectionKey(location);
  const counts = listDeviceSections(review, location).map(deviceSection => {
    const { area, section, rows } = deviceSection;
    const { totals, lastCountedAt } = getPageFigures(review, rows);
    return {
      ...totals,
      area,
      section,
      id: getDeviceSectionId(deviceSection),
      digest: digestRecords(rows),
      deviceName: getDeviceName(review, deviceSection.deviceId),
      lastCountedAt,
    };
  });
  return {
    ...(indexBoardSections(review).get(key) ??
      createBoardSection(review, location, key)),
    digest: digestSection(review, key),
    entryCount: sumTotals(counts).entryCount,
    counts,
    change: indexSectionChanges(review).get(key) ?? null,
  };
}

export function getSectionSheet(
  review: Review,
  location: Location,
): SectionSheet {
  return {
    ...getSectionDetail(review, location),
    createdAt: Date.now(),
    entries: listSectionEntries(review, location).slice(),
  };
}
