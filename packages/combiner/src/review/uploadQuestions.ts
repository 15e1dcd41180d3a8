import { formatLocation } from '@shelftally/data/locations/locationKey';
import { listSectionTotals } from '@shelftally/data/totals/sectionTotals';
import { sumTotals, type Totals } from '@shelftally/data/totals/totals';

import type { Question } from '../combining/questions';
import { mergeTimeRanges, type TimeRange } from '../combining/segments';
import { getDeviceName, type Review } from './review';

const MAX_SECTION_NAMES = 6;

export interface QuestionRow
  extends Pick<Question, 'id' | 'kind' | 'isKept'>, TimeRange, Totals {
  deviceName: string;
  /** The first MAX_SECTION_NAMES of `sectionCount`. A summary has none. */
  sectionNames: string[];
  sectionCount: number;
}

/** Open and answered questions share one order, so that an answer moves no row. */
export function listQuestions(review: Review): QuestionRow[] {
  return review.count.questions.map(
    ({ id, kind, isKept, upload, segments }) => {
      const pages = segments.map(({ entries }) => entries);
      const subtotals = listSectionTotals(pages, review.catalog);
      const sections = upload.mode === 'detailed' ? subtotals : [];
      return {
        id,
        kind,
        isKept,
        deviceName: getDeviceName(review, upload.deviceId),
        sectionNames: sections.slice(0, MAX_SECTION_NAMES).map(formatLocation),
        sectionCount: sections.length,
        ...mergeTimeRanges(segments),
        ...sumTotals(subtotals),
      };
    },
  );
}
