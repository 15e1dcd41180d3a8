import { z } from 'zod';

import { InputError } from '@shelftally/data/InputError';
import {
  getLocationKey,
  isSameName,
} from '@shelftally/data/locations/locationKey';

import type { CountState } from '../storage/CountStore';
import type { Manifest } from '../storage/manifestFile';
import { getReview } from './review';

const MAX_DEVICE_NAME_LENGTH = 40;

export const deviceChangeSchema = z.object({
  deviceId: z.string(),
  name: z
    .string()
    .trim()
    .min(1, 'Enter a name for this phone')
    .max(
      MAX_DEVICE_NAME_LENGTH,
      `A name can have up to ${MAX_DEVICE_NAME_LENGTH} characters`,
    ),
});
export type DeviceChange = z.infer<typeof deviceChangeSchema>;

export const exclusionChangeSchema = z.object({
  /** Upload IDs, or the names of damaged files. */
  ids: z.array(z.string()),
  isExcluded: z.boolean(),
});
export type ExclusionChange = z.infer<typeof exclusionChangeSchema>;

export const decisionChangeSchema = z.object({
  conflictId: z.string(),
  keptSideIds: z.array(z.string()).min(1, 'Keep at least one count'),
});
export type DecisionChange = z.infer<typeof decisionChangeSchema>;

/** Accepts a device, or renames an accepted one. */
export function nameDevice(
  { manifest, uploads }: CountState,
  { deviceId, name }: DeviceChange,
): Manifest {
  if (!uploads.some(upload => upload.deviceId === deviceId)) {
    throw new InputError('This phone has not sent a count');
  }
  const others = manifest.devices.filter(other => other.deviceId !== deviceId);
  if (others.some(other => isSameName(other.name, name))) {
    throw new InputError(`Another phone is already named ${name}`);
  }
  return { ...manifest, devices: [...others, { deviceId, name }] };
}

export function setExclusion(
  { manifest }: CountState,
  { ids, isExcluded }: ExclusionChange,
): Manifest {
  const otherIds = manifest.excludedIds.filter(id => !ids.includes(id));
  const excludedIds = isExcluded ? [...otherIds, ...ids] : otherIds;
  return { ...manifest, excludedIds };
}

export function decideConflict(
  state: CountState,
  { conflictId, keptSideIds }: DecisionChange,
): Manifest {
  const { conflicts } = getReview(state).count;
  const conflict = conflicts.find(({ id }) => id === conflictId);
  const sideIds = new Set(conflict?.sides.map(side => side.id));
  if (!conflict || !keptSideIds.every(sideId => sideIds.has(sideId))) {
    throw new InputError('This section has just changed. Compare it again.');
  }
  const { area, section } = conflict;
  const otherDecisions = state.manifest.decisions.filter(
    decision => getLocationKey(decision) !== getLocationKey(conflict),
  );
  return {
    ...state.manifest,
    decisions: [...otherDecisions, { area, section, conflictId, keptSideIds }],
  };
}
