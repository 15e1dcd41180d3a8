import { weakMapMemoize } from 'reselect';

import { countRows } from '@shelftally/data/pages';
import type { MasterMetadata } from '@shelftally/data/schema';
import { sumTotals, type Totals } from '@shelftally/data/totals/totals';

import {
  listOpenQuestions,
  listUndecidedConflicts,
} from '../combining/combineUploads';
import { listPriceConflicts } from '../pairing/priceConflicts';
import { countAdjustmentQuestions } from './adjustmentRows';
import { countCoverageWarnings } from './checks';
import {
  type FailedSaveRow,
  listDamagedFiles,
  listDevices,
  listFailedSaves,
} from './devices';
import type { Review } from './review';
import { listSections } from './totals';
import { listDroppedSections, listWarnings } from './uploadChecks';

/** Exports are rejected while any of these counts is above 0. */
export interface Blockers {
  pendingDeviceCount: number;
  openQuestionCount: number;
  undecidedConflictCount: number;
  priceConflictCount: number;
  adjustmentQuestionCount: number;
  failedSaveCount: number;
  damagedFileCount: number;
}

export interface Summary {
  revision: string;
  totals: Totals;
  deviceCount: number;
  sectionCount: number;
  conflictCount: number;
  /** Upload warnings, coverage warnings and dropped sections. */
  warningCount: number;
  hasQuestions: boolean;
  hasDamagedFiles: boolean;
  failedSaves: FailedSaveRow[];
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
  const deviceIds = count.deviceSections.map(({ deviceId }) => deviceId);
  return {
    revision: state.revision,
    totals: sumTotals(sections),
    deviceCount: new Set(deviceIds).size,
    sectionCount: sections.filter(({ section }) => section !== '').length,
    conflictCount: count.conflicts.length,
    warningCount:
      listWarnings(review).length +
      countCoverageWarnings(review) +
      listDroppedSections(review).length,
    hasQuestions: count.questions.length > 0,
    hasDamagedFiles: state.damagedFiles.length > 0,
    failedSaves: listFailedSaves(review),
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
    openQuestionCount: listOpenQuestions(review.count).length,
    undecidedConflictCount: listUndecidedConflicts(review.count).length,
    priceConflictCount: listPriceConflicts(review).length,
    adjustmentQuestionCount: countAdjustmentQuestions(review),
    failedSaveCount: listFailedSaves(review).length,
    damagedFileCount: damagedFiles.filter(row => !row.isExcluded).length,
  };
}
