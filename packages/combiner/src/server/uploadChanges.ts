import {
  decideConflict,
  decisionChangeSchema,
  deviceChangeSchema,
  exclusionChangeSchema,
  nameDevice,
  setExclusion,
} from '../review/manifestChanges';
import { defineChange } from './defineChange';

/** The leader's choices that decide which uploaded entries are counted. */
export const UPLOAD_CHANGES = {
  devices: defineChange(deviceChangeSchema, nameDevice),
  exclusions: defineChange(exclusionChangeSchema, setExclusion),
  decisions: defineChange(decisionChangeSchema, decideConflict),
};
