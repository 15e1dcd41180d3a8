import { createMessage, type DisplayText } from '@shelftally/data/i18n/message';
import { formatLocation } from '@shelftally/data/locations/locationKey';
import type { SectionRange } from '@shelftally/data/plan/sectionRange';
import type { Location } from '@shelftally/data/schema';

/** The records of a summarized file have an empty area and section. */
export function describeLocation(location: Location): DisplayText {
  return location.section === ''
    ? createMessage('common.noSection')
    : formatLocation(location);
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
