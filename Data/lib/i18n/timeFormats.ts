import { findRegionCode } from './regionCode';

/** Each takes milliseconds since the Unix epoch, and formats local time. */
export interface TimeFormats {
  formatTime(timestamp: number): string;
  formatDate(timestamp: number): string;
  formatDateTime(timestamp: number): string;
}

const DATE_FIELDS = {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
} as const;

/** The words are those of `language`; the order and the clock are those of the region of `locale`. */
export function createTimeFormats(
  language: string,
  locale: string,
): TimeFormats {
  const regionCode = findRegionCode(locale);
  const tag = regionCode ? `${language}-${regionCode}` : language;
  const { hourCycle } = new Intl.DateTimeFormat(locale, {
    hour: 'numeric',
  }).resolvedOptions() as Intl.DateTimeFormatOptions;
  const timeFields = {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle,
  } as const;
  const timeFormat = new Intl.DateTimeFormat(tag, timeFields);
  const dateFormat = new Intl.DateTimeFormat(tag, DATE_FIELDS);
  const dateTimeFormat = new Intl.DateTimeFormat(tag, {
    ...DATE_FIELDS,
    ...timeFields,
  });
  return {
    formatTime: timestamp => timeFormat.format(timestamp),
    formatDate: timestamp => dateFormat.format(timestamp),
    formatDateTime: timestamp => dateTimeFormat.format(timestamp),
  };
}
