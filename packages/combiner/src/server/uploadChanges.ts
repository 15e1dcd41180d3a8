import { z } from 'zod';

import { removePairedDevice } from '../pairing/crewChanges';
import {
  answerChangeSchema,
  answerQuestions,
  decideConflict,
  decisionChangeSchema,
  deviceChangeSchema,
  dismissFailedSave,
  exclusionChangeSchema,
  failedSaveChangeSchema,
  nameDevice,
  setExclusion,
} from '../review/manifestChanges';
import { defineChange } from './defineChange';

/** The leader's choices that decide which uploaded entries are counted. */
export const UPLOAD_CHANGES = {
  devices: defineChange(deviceChangeSchema, nameDevice),
  exclusions: defineChange(exclusionChangeSchema, setExclusion),
  answers: defineChange(answerChangeSchema, answerQuestions),
  decisions: defineChange(decisionChangeSchema, decideConflict),
  'device-removals': defineChange(
    z.object({ deviceId: z.string() }),
    ({ manifest }, { deviceId }) => removePairedDevice(manifest, deviceId),
  ),
  'failed-saves': defineChange(failedSaveChangeSchema, dismissFailedSave),
};
