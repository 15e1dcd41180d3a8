/** Returns the region subtag of a BCP 47 tag, such as `CH` or `419`. Hermes has no `Intl.Locale`. */
export function findRegionCode(locale: string): string | undefined {
  return /-([A-Z]{2}|\d{3})\b/.exec(locale)?.[1];
}
