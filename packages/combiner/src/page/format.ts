import { formatAmount } from '@shelftally/data/format/numbers';
import { formatLocation } from '@shelftally/data/locations/locationKey';
import type { Location } from '@shelftally/data/schema';
import { getPricedAmount, type Totals } from '@shelftally/data/totals/totals';

import { NO_SECTION_LABEL } from '../labels';

const TIME_FORMAT = new Intl.DateTimeFormat(undefined, {
  dateStyle: 'medium',
  timeStyle: 'short',
});
const TIME_OF_DAY_FORMAT = new Intl.DateTimeFormat(undefined, {
  timeStyle: 'medium',
});

export function formatTotalsAmount(totals: Totals): string {
  return formatAmount(getPricedAmount(totals));
}

export function formatTime(timestamp: number): string {
  return TIME_FORMAT.format(timestamp);
}

export function formatTimeOfDay(timestamp: number): string {
  return TIME_OF_DAY_FORMAT.format(timestamp);
}

export function formatTimeRange(start: number, end: number): string {
  return TIME_FORMAT.formatRange(start, end);
}

export function formatSectionName(location: Location): string {
  return location.section === '' ? NO_SECTION_LABEL : formatLocation(location);
}
