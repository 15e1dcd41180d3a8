import { sortNaturally } from '@shelftally/data/locations/sortNaturally';
import { getSectionKey } from '@shelftally/data/plan/sectionKey';
import {
  formatNumberedName,
  type NumberedName,
  parseNumberedName,
  type SectionRange,
} from '@shelftally/data/plan/sectionRange';
import type { Location } from '@shelftally/data/schema';

import { groupRows } from '../collections';

/** Consecutive section numbers that nobody counted. */
export interface SectionGap extends SectionRange {
  sectionCount: number;
}

interface NumberedSection extends NumberedName {
  area: string;
  /** A series is the sections of one area with equal text before their number. */
  seriesKey: string;
}

export function findSectionGaps(locations: Location[]): SectionGap[] {
  const sectionsBySeries = groupRows(
    locations.flatMap(({ area, section }) => parseSection(area, section) ?? []),
    section => section.seriesKey,
  );
  return sortNaturally(sectionsBySeries, ([seriesKey]) => seriesKey).flatMap(
    ([, series]) =>
      findSeriesGaps(
        series.sort((first, second) => first.number - second.number),
      ),
  );
}

function findSeriesGaps(series: NumberedSection[]): SectionGap[] {
  return series.flatMap((section, index) => {
    const nextNumber = series[index + 1]?.number ?? section.number;
    const sectionCount = nextNumber - section.number - 1;
    if (sectionCount < 1) return [];
    const formatName = (number: number): string =>
      formatNumberedName({ ...section, number, suffix: '' });
    return {
      area: section.area,
      firstSection: formatName(section.number + 1),
      lastSection: formatName(nextNumber - 1),
      sectionCount,
    };
  });
}

export function isWithinGap(inner: SectionRange, outer: SectionRange): boolean {
  const [innerFirst, innerLast, outerFirst, outerLast] = [inner, outer].flatMap(
    range => [
      parseSection(range.area, range.firstSection),
      parseSection(range.area, range.lastSection),
    ],
  );
  if (!innerFirst || !innerLast || !outerFirst || !outerLast) return false;
  return (
    innerFirst.seriesKey === outerFirst.seriesKey &&
    innerFirst.number >= outerFirst.number &&
    innerLast.number <= outerLast.number
  );
}

function parseSection(area: string, section: string): NumberedSection | null {
  const name = parseNumberedName(section);
  return (
    name && {
      area,
      seriesKey: getSectionKey({ area, section: name.prefix }),
      ...name,
    }
  );
}
