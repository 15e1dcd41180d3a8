import dayjs from 'dayjs';

const TWO_DIGIT_TEXTS = Array.from({ length: 60 }, (_, value) =>
  String(value).padStart(2, '0'),
);

// Every UTC offset, and every change of one, falls on a quarter of an hour.
const INTERVAL_SECONDS = 900;

/**
 * Creates a formatter of ISO 8601 local time with its offset. It calls dayjs
 * once per interval of timestamps, because a call per row dominates an export.
 */
export function createLocalTimestampFormatter(): (timestamp: number) => string {
  let intervalStart = NaN;
  let firstMinute = 0;
  let hourText = '';
  let offsetText = '';
  return timestamp => {
    const epochSeconds = Math.floor(timestamp / 1000);
    const seconds = epochSeconds % INTERVAL_SECONDS;
    if (epochSeconds - seconds !== intervalStart) {
      intervalStart = epochSeconds - seconds;
      const start = dayjs.unix(intervalStart);
      firstMinute = start.minute();
      [hourText = '', offsetText = ''] = start
        .format('YYYY-MM-DDTHH: Z')
        .split(' ');
    }
    const minute = firstMinute + Math.floor(seconds / 60);
    return `${hourText}${TWO_DIGIT_TEXTS[minute]}:${TWO_DIGIT_TEXTS[seconds % 60]}${offsetText}`;
  };
}
