import { weakMapMemoize } from 'reselect';

import { countRows } from '@shelftally/data/pages';
import type { MasterMetadata } from '@shelftally/data/schema';
import { sumTotals, type Totals } from '@shelftally/data/totals/totals';

import { listUndecidedConflicts } from '../combining/combineUploads';
import { listGaps } from './checks';
import { listDamagedFiles, listDevices } from './devices';
import type { Review } from './review';
import { listSections } from './totals';
import { listDroppedSections, listWarnings } from './uploadChecks';

/** Exports are rejected while any of these counts is above 0. */
export interface Blockers {
  pendingDeviceCount: number;
  undecidedConflictCount: number;
  damagedFileCount: number;
}

export interface Summary {
  revision: string;
  totals: Totals;
  deviceCount: number;
  sectionCount: number;
  conflictCount: number;
  /** Upload warnings, gaps in the numbering and dropped sections. */
  warningCount: number;
  hasDamagedFiles: boolean;
  blockers: Blockers;
  isExportable: boolean;
  master: (MasterMetadata & { itemCount: number }) | null;
  labelPatterns: string[];
}

export const getSummary = weakMapMemoize((review: Review): Summary => {
  const { state, count } = review;
  const { metadata, pages } = state.master;
  const sections = listSections(review);
  const blockers = countBlockers(review);
  const deviceIds = count.sectionCounts.map(({ upload }) => upload.deviceId);
  return {
    revision: state.revision,
    totals: sumTotals(sections),
    deviceCount: new Set(deviceIds).size,
    sectionCount: sections.filter(({ section }) => section !== '').length,
    conflictCount: count.conflicts.length,
    warningCount:
      listWarnings(review).length +
      listGaps(review).length +
      listDroppedSections(review).length,
    hasDamagedFiles: state.damagedFiles.length > 0,
    blockers,
    isExportable:
      sections.length > 0 &&
      Object.values(blockers).every(blockerCount => blockerCount === 0),
    master: metadata && { ...metadata, itemCount: countRows(pages) },
    labelPatterns: state.manifest.labelPatterns,
  };
});

function countBlockers(review: Review): Blockers {
  const devices = listDevices(review);
  const damagedFiles = listDamagedFiles(review);
  return {
    pendingDeviceCount: devices.filter(row => row.status === 'pending').length,
    undecidedConflictCount: listUndecidedConflicts(review.count).length,
    damagedFileCount: damagedFiles.filter(row => !row.isExcluded).length,
  };
}
