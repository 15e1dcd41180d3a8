import { getLocationKey } from '@shelftally/data/locations/locationKey';
import { sortNaturally } from '@shelftally/data/locations/sortNaturally';
import type { Location } from '@shelftally/data/schema';

import { groupRows } from '../collections';

const LAST_NUMBER = /(?<!\d)\d{1,15}(?=\D*$)/;

/** Consecutive section numbers that nobody counted. */
export interface SectionGap {
  area: string;
  firstSection: string;
  lastSection: string;
  sectionCount: number;
}

interface NumberedSection {
  area: string;
  prefix: string;
  number: number;
  digitCount: number;
}

/** A series is the sections of one area with equal text before their number. */
export function findSectionGaps(locations: Location[]): SectionGap[] {
  const sections = sortNaturally(locations, getLocationKey).flatMap(
    location => parseSectionNumber(location) ?? [],
  );
  const sectionsBySeries = groupRows(sections, ({ area, prefix }) =>
    getLocationKey({ area, section: prefix }),
  );
  return [...sectionsBySeries.values()].flatMap(series =>
    series.flatMap((section, index) => {
      const nextNumber = series[index + 1]?.number ?? section.number;
      const sectionCount = nextNumber - section.number - 1;
      if (sectionCount < 1) return [];
      return {
        area: section.area,
        firstSection: formatSection(section, section.number + 1),
        lastSection: formatSection(section, nextNumber - 1),
        sectionCount,
      };
    }),
  );
}

function parseSectionNumber({
  area,
  section,
}: Location): NumberedSection | undefined {
  const match = LAST_NUMBER.exec(section);
  if (!match) return undefined;
  return {
    area,
    prefix: section.slice(0, match.index),
    number: Number(match[0]),
    digitCount: match[0].length,
  };
}

function formatSection(template: NumberedSection, number: number): string {
  return template.prefix + String(number).padStart(template.digitCount, '0');
}
