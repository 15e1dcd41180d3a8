export default {
  language: {
    title: 'Language',
    sameAsPhone: 'Same as the phone',
    sameAsBrowser: 'Same as the browser',
    notSaved:
      'The language could not be saved. Free some storage and try again.',
    footer:
      "Numbers and dates follow the phone's region. The translations are machine-made.",
  },
  reportLanguage: {
    title: 'Language of the report and workbook',
    sameAsApp: 'Same as the app',
    sameAsPage: 'Same as this page',
  },
  currency: {
    title: 'Currency',
    notSet: 'Not set',
    notConfirmed: 'Not confirmed',
    choose: 'Choose the currency…',
    footer:
      'The currency decides how many decimals a price has. No amount is converted.',
    search: 'Search',
    searchPlaceholder: 'Name or code',
    noMatch: 'No currency has this name or code.',
    checkingTotal: 'Checking the total…',
    totalStays: 'In {{code}}, the total does not change',
    totalChanges:
      'In {{code}}, the total changes from {{oldTotal, price}} to {{newTotal, price}}',
    confirmForLabels:
      'Confirm the currency first. It decides how the price in a label is read.',
  },
} as const;
