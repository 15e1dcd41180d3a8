import {
  createMessage,
  type DisplayText,
  type Message,
} from '@shelftally/data/i18n/message';
import { getSectionKey } from '@shelftally/data/plan/sectionKey';

import { describeLocation } from '../labels';
import { listUnfinishedSections } from './checks';
import { getDeviceName, type Review } from './review';
import { listWarnings } from './uploadChecks';

/** A device, upload or section whose entries may be missing from the total. */
export interface Omission {
  /** Stays the same across revisions. */
  key: string;
  name: DisplayText;
  reason: Message;
}

export function listOmissions(review: Review): Omission[] {
  const devices = review.state.manifest.crew.pairedDevices
    .filter(({ status }) => status === 'counting')
    .map(({ deviceId }) => ({
      key: `device ${deviceId}`,
      name: getDeviceName(review, deviceId),
      reason: createMessage('combinerExport.omissions.unfinishedPhone'),
    }));
  const uploads = listWarnings(review)
    .filter(
      ({ message }) => message.code === 'combinerDevices.warnings.trialLength',
    )
    .map(({ deviceName, exportedAt, message }) => ({
      key: `upload ${deviceName} ${exportedAt}`,
      name: deviceName,
      reason: message,
    }));
  const sections = listUnfinishedSections(review).map(section => ({
    key: `${section.status} ${getSectionKey(section)}`,
    name: describeLocation(section),
    reason: createMessage(`combinerReview.statuses.${section.status}`),
  }));
  return [...devices, ...uploads, ...sections];
}
