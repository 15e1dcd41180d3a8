/** Each takes milliseconds since the Unix epoch, and formats local time. */
export interface TimeFormats {
  formatTime(timestamp: number): string;
  formatDate(timestamp: number): string;
  formatDateTime(timestamp: number): string;
}

const TIME_FIELDS = { hour: 'numeric', minute: '2-digit' } as const;
const DATE_FIELDS = {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
} as const;

export function createTimeFormats(locale: string | undefined): TimeFormats {
  const timeFormat = new Intl.DateTimeFormat(locale, TIME_FIELDS);
  const dateFormat = new Intl.DateTimeFormat(locale, DATE_FIELDS);
  const dateTimeFormat = new Intl.DateTimeFormat(locale, {
    ...DATE_FIELDS,
    ...TIME_FIELDS,
  });
  return {
    formatTime: timestamp => timeFormat.format(timestamp),
    formatDate: timestamp => dateFormat.format(timestamp),
    formatDateTime: timestamp => dateTimeFormat.format(timestamp),
  };
}
