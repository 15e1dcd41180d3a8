import { getSectionKey } from '@shelftally/data/plan/sectionKey';

import type { CountState } from '../storage/CountStore';
import { hasExclusion, type Manifest } from '../storage/manifestFile';
import {
  type CombinedCount,
  type CombineOptions,
  combineUploads,
} from './combineUploads';
import { applyDecision } from './decisions';

/** Combines a directory's uploads by the leader's stored choices. */
export function combineStoredUploads({
  manifest,
  counts,
}: Pick<CountState, 'manifest' | 'counts'>): CombinedCount {
  return combineUploads(counts, getCombineOptions(manifest));
}

export function getCombineOptions(manifest: Manifest): CombineOptions {
  const { devices, answers, decisions, visit, crew } = manifest;
  const decisionsByKey = new Map(
    decisions.map(decision => [getSectionKey(decision), decision]),
  );
  return {
    isAccepted: deviceId =>
      devices.some(device => device.deviceId === deviceId),
    isExcluded: ({ id, deviceId }) =>
      hasExclusion(manifest, 'count', id) ||
      hasExclusion(manifest, 'device', deviceId),
    answers,
    otherVisitCounts: visit.otherVisitCounts,
    recounts: visit.recounts,
    unconfirmedUploadIds: crew.unconfirmedUploadIds,
    resolveConflict(conflict) {
      const decision = decisionsByKey.get(getSectionKey(conflict));
      return decision ? applyDecision(conflict, decision) : [];
    },
  };
}
