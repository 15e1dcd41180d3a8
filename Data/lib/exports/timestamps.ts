import dayjs from 'dayjs';

const MINUTE_MS = 60_000;

/**
 * Creates a formatter of ISO 8601 local time with its offset. It calls dayjs
 * once per minute of timestamps, because a call per row dominates an export.
 */
export function createLocalTimestampFormatter(): (timestamp: number) => string {
  let cachedMinute = NaN;
  let minuteText = '';
  let offsetText = '';
  return timestamp => {
    const minute = Math.floor(timestamp / MINUTE_MS);
    if (minute !== cachedMinute) {
      cachedMinute = minute;
      [minuteText = '', offsetText = ''] = dayjs(timestamp)
        .format('YYYY-MM-DDTHH:mm Z')
        .split(' ');
    }
    const seconds = Math.floor((timestamp - minute * MINUTE_MS) / 1000);
    return `${minuteText}:${String(seconds).padStart(2, '0')}${offsetText}`;
  };
}
