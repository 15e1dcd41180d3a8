// Creating an Intl formatter is slow on Hermes, so each is created once.
const QUANTITY_FORMAT = new Intl.NumberFormat(undefined, {
  maximumFractionDigits: 3,
});
const AMOUNT_FORMAT = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

export function formatNumber(value: number): string {
  return QUANTITY_FORMAT.format(value);
}

/** Formats cents in the device's number format; null is an unpriced amount. */
export function formatAmount(cents: number | null): string {
  return cents === null ? 'n/a' : AMOUNT_FORMAT.format(cents / 100);
}
