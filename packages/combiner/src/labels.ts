import { createMessage, type DisplayText } from '@shelftally/data/i18n/message';
import { formatLocation } from '@shelftally/data/locations/locationKey';
import type { SectionRange } from '@shelftally/data/plan/sectionRange';
import type { Location } from '@shelftally/data/schema';

/** Names the records of summarized files in a table of areas or sections. */
export const NO_SECTION_LABEL = 'No section';

export function getAreaName({ area }: { area: string }): string {
  return area || NO_SECTION_LABEL;
}

/** The records of a summarized file have an empty area and section. */
export function describeLocation(location: Location): DisplayText {
  return location.section === ''
    ? createMessage('common.noSection')
    : formatLocation(location);
}

export function describeArea({ area }: Pick<Location, 'area'>): DisplayText {
  return area || createMessage('common.noSection');
}

export function describeSectionRange({
  firstSection,
  lastSection,
}: SectionRange): DisplayText {
  return firstSection === lastSection
    ? firstSection
    : createMessage('combinerReview.sectionRange', {
        firstSection,
        lastSection,
      });
}
