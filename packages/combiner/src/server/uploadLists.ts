import { listPriceConflicts } from '../pairing/priceConflicts';
import { listConflicts, listDifferences } from '../review/conflicts';
import { listDamagedFiles, listDevices } from '../review/devices';
import { listDroppedSections, listWarnings } from '../review/uploadChecks';
import { listQuestions } from '../review/uploadQuestions';
import type { ListTable } from './listQuery';

/** The lists that show how the uploads were combined. */
export const UPLOAD_LISTS = {
  devices: listDevices,
  questions: listQuestions,
  'damaged-files': listDamagedFiles,
  'undecided-conflicts': review =>
    listConflicts(review).filter(({ status }) => status !== 'decided'),
  'decided-conflicts': review =>
    listConflicts(review).filter(({ status }) => status === 'decided'),
  'price-conflicts': listPriceConflicts,
  differences: (review, query) => listDifferences(review, query.conflictId),
  warnings: listWarnings,
  'dropped-sections': listDroppedSections,
} satisfies ListTable;
