const TEMPLATE = 'YYYY-MM-DDThh:mm:ss.SSSZ';
const DATE_LENGTH = TEMPLATE.indexOf('T');
const ZERO = '0'.charCodeAt(0);

let cachedDay = { number: 0, startTime: 0 };

/**
 * Equals `Date.parse` for a valid ISO 8601 time. That takes half as long as
 * JSON.parse of a whole entry, so for the app's TEMPLATE it runs once per day.
 */
export function parseIsoTime(text: string): number {
  if (text.length !== TEMPLATE.length) return Date.parse(text);

  const dayNumber =
    readDigits(text, 0, 4) * 10_000 +
    readDigits(text, 5, 7) * 100 +
    readDigits(text, 8, 10);
  if (dayNumber !== cachedDay.number) {
    cachedDay = {
      number: dayNumber,
      startTime: Date.parse(text.slice(0, DATE_LENGTH)),
    };
  }
  return (
    cachedDay.startTime +
    readDigits(text, 11, 13) * 3_600_000 +
    readDigits(text, 14, 16) * 60_000 +
    readDigits(text, 17, 19) * 1000 +
    readDigits(text, 20, 23)
  );
}

function readDigits(text: string, start: number, end: number): number {
  let value = 0;
  for (let index = start; index < end; index++) {
    value = value * 10 + text.charCodeAt(index) - ZERO;
  }
  return value;
}
