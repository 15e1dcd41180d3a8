import { createMessage, type Message } from '../i18n/message';
import { formatLocation } from '../locations/locationKey';
import { findPlannedSection, type Plan } from '../plan/plan';
import { getSectionKey } from '../plan/sectionKey';
import type { Location } from '../schema';
import type { CountedSections } from './pairingApi';

export function findPlanWarning(
  plan: Plan,
  location: Location,
): Message | null {
  const isComplete = location.area !== '' && location.section !== '';
  return isComplete && plan.length > 0 && !findPlannedSection(plan, location)
    ? createMessage('locations.notInPlan', {
        location: formatLocation(location),
      })
    : null;
}

export function findCountedWarning(
  countedSections: CountedSections,
  location: Location,
): Message | null {
  const deviceName = countedSections.find(({ sectionKeys }) =>
    sectionKeys.includes(getSectionKey(location)),
  )?.deviceName;
  return deviceName === undefined
    ? null
    : createMessage('locations.countedByOther', {
        location: formatLocation(location),
        deviceName,
      });
}
