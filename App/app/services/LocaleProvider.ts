export interface DeviceLocale {
  /** BCP 47 tags in order of preference, such as `['de-CH', 'en-GB']`. */
  languageTags: string[];
  /** The first language with the device's region, such as `en-DE`. */
  regionTag: string;
  decimalSeparator: string;
  groupingSeparator: string;
  /** The ISO 4217 code of the region's currency. */
  currencyCode: string;
}

export interface LocaleProvider {
  getLocale(): DeviceLocale;
}
