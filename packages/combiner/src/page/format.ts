import { formatLocation } from '@shelftally/data/locations/locationKey';
import type { Location } from '@shelftally/data/schema';
import { getPricedAmount, type Totals } from '@shelftally/data/totals/totals';

import { NO_SECTION_LABEL } from '../labels';

const NUMBER_FORMAT = new Intl.NumberFormat();
const MONEY_FORMAT = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 2,
});
const TIME_FORMAT = new Intl.DateTimeFormat(undefined, {
  dateStyle: 'medium',
  timeStyle: 'short',
});
const TIME_OF_DAY_FORMAT = new Intl.DateTimeFormat(undefined, {
  timeStyle: 'medium',
});

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

export function formatMoney(cents: number | null): string {
  return cents === null ? 'n/a' : MONEY_FORMAT.format(cents / 100);
}

export function formatAmount(totals: Totals): string {
  return formatMoney(getPricedAmount(totals));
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

export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatSectionName(location: Location): string {
  return location.section === '' ? NO_SECTION_LABEL : formatLocation(location);
}
