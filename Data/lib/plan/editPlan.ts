import { cleanText } from '../codes/cleanText';
import { createMessage, type Message } from '../i18n/message';
import { formatLocation } from '../locations/locationKey';
import {
  type LocationField,
  validateLocationName,
} from '../locations/locationName';
import { sortNaturally } from '../locations/sortNaturally';
import {
  countPlanSections,
  findPlannedSection,
  MAX_PLAN_SECTIONS,
  type Plan,
  type PlanRange,
} from './plan';
import { getNameKey, getSectionKey } from './sectionKey';
import {
  countRangeSections,
  listRangeSections,
  type SectionRange,
} from './sectionRange';
import { isValidTagName, MAX_TAG_NAME_LENGTH } from './sectionTag';

type RangeErrors = Partial<Record<keyof PlanRange, Message | null>>;

const MAX_DESCRIPTION_LENGTH = 80;

/** Identifies a range within its plan. */
export function getRangeKey({ area, firstSection }: SectionRange): string {
  return getSectionKey({ area, section: firstSection });
}

export function removePlanRange(plan: Plan, rangeKey: string | null): Plan {
  return plan.filter(range => getRangeKey(range) !== rangeKey);
}

/**
 * Replaces the range `editedKey` with the typed `form` or, for null, adds it.
 * A blank last section makes a range of one section.
 */
export function savePlanRange(
  plan: Plan,
  editedKey: string | null,
  form: PlanRange,
): { plan: Plan } | { errors: RangeErrors } {
  const otherRanges = removePlanRange(plan, editedKey);
  const area = cleanText(form.area);
  const range = {
    area:
      otherRanges.find(other => getNameKey(other.area) === getNameKey(area))
        ?.area ?? area,
    firstSection: cleanText(form.firstSection),
    lastSection: cleanText(form.lastSection) || cleanText(form.firstSection),
    description: cleanText(form.description),
  };

  const errors = validateFields(range);
  if (Object.values(errors).some(Boolean)) return { errors };
  const rangeError = validateRange(range, otherRanges);
  return rangeError
    ? { errors: { lastSection: rangeError } }
    : { plan: sortNaturally([...otherRanges, range], getRangeKey) };
}

function validateFields(range: PlanRange): RangeErrors {
  const { area, firstSection, lastSection, description } = range;
  return {
    area: validateName('area', area),
    firstSection: validateName('section', firstSection),
    lastSection:
      lastSection === firstSection
        ? null
        : validateName('section', lastSection),
    description:
      description.length > MAX_DESCRIPTION_LENGTH
        ? createMessage('combinerPage.errors.tooLong', {
            max: MAX_DESCRIPTION_LENGTH,
          })
        : null,
  };
}

function validateName(field: LocationField, name: string): Message | null {
  return isValidTagName(name)
    ? validateLocationName(field, name)
    : createMessage('combinerReview.plan.errors.invalidCharacter');
}

function validateRange(range: PlanRange, otherRanges: Plan): Message | null {
  const { area, firstSection, lastSection } = range;
  if (countRangeSections(range) === 0) {
    return createMessage('combinerReview.plan.errors.invalidRange');
  }
  if (
    area.length + Math.max(firstSection.length, lastSection.length) >
    MAX_TAG_NAME_LENGTH
  ) {
    return createMessage('combinerReview.plan.errors.tagTooLong', {
      max: MAX_TAG_NAME_LENGTH,
    });
  }
  if (countPlanSections([...otherRanges, range]) > MAX_PLAN_SECTIONS) {
    return createMessage('combinerReview.plan.errors.tooManySections', {
      max: MAX_PLAN_SECTIONS,
    });
  }
  const duplicate = listRangeSections(range)
    .map(section => findPlannedSection(otherRanges, { area, section }))
    .find(Boolean);
  return duplicate
    ? createMessage('combinerReview.plan.errors.duplicateSection', {
        section: formatLocation(duplicate),
      })
    : null;
}
