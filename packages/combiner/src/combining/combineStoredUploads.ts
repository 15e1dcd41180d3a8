import type { CountState } from '../storage/CountStore';
import { type CombinedCount, combineUploads } from './combineUploads';

/** Combines a directory's uploads by the leader's stored choices. */
export function combineStoredUploads({
  manifest,
  uploads,
}: CountState): CombinedCount {
  const { devices, excludedIds, decisions } = manifest;
  const keptSideIds = new Map(
    decisions.map(decision => [decision.conflictId, decision.keptSideIds]),
  );
  return combineUploads(uploads, {
    isAccepted: deviceId =>
      devices.some(device => device.deviceId === deviceId),
    isExcluded: uploadId => excludedIds.includes(uploadId),
    resolveConflict: ({ id, sides }) =>
      sides.filter(side => keptSideIds.get(id)?.includes(side.id)),
  });
}
