export default {
  title: 'Inventurbericht',
  details: {
    storeName: 'Geschäft',
    companyName: 'Inventurfirma',
    valuationDate: 'Stichtag',
    countingPeriod: 'Aufnahme',
  },
  timeRange: '{{start, dateTime}} bis {{end, dateTime}}',
  totalAtRetail: 'Gesamtwert zum Verkaufspreis',
  totalAtCost: 'Gesamtwert zum Einkaufspreis',
  total: 'Gesamt',
  roundingDifference: 'Rundungsdifferenz',
  pageNumber: 'Seite {{pageNumber, number}} von {{pageCount, number}}',
  trialNotice:
    'Testversion: Die Zählung ist unvollständig. Enthalten sind nur die ersten {{includedCount, number}} von {{entryCount, number}} Einträgen.',
  tooManyLines:
    'Die Inventurliste hätte {{lineCount, number}} Positionen, der Bericht fasst {{limit, number}}. Die Excel-Mappe enthält alle.',

  columns: {
    amountAtCost: 'EK-Wert',
    amountAtRetail: 'VK-Wert',
    book: 'Sollbestand',
    change: 'Korrektur',
    costDifference: 'Differenz zum EK',
    counted: 'Istbestand',
    countedBy: 'Gezählt von',
    difference: 'Differenz',
    entries: 'Einträge',
    items: 'Artikel',
    lineNumber: 'Pos.',
    locations: 'Gezählt in',
    reason: 'Grund',
    retailDifference: 'Differenz zum VK',
    time: 'Zeit',
    uncostedEntries: 'Einträge ohne EK',
    unitCost: 'EK-Preis',
    unitPrice: 'VK-Preis',
    unpricedEntries: 'Einträge ohne VK',
  },

  summary: {
    continued: 'Fortsetzung der Summen auf der nächsten Seite.',
    noValue: 'Gezählt, aber nicht bewertet',
    noPrice: 'Ohne Verkaufspreis, nicht im VK-Wert enthalten',
    noCost: 'Ohne Einkaufspreis, nicht im EK-Wert enthalten',
    counterName: 'Aufgenommen von (Name)',
    storeRepresentativeName: 'Für das Geschäft (Name)',
    signature: 'Unterschrift',
    signatureDate: 'Datum',
  },

  list: {
    pageTotal: 'Seitensumme',
    lineTotal: 'Summe aller Seiten',
    closingLine: 'Die Liste schließt mit Position {{lineNumber}}.',
  },

  sheets: {
    summary: 'Übersicht',
    departments: 'Warengruppen',
    areas: 'Bereiche',
    sections: 'Abschnitte',
    items: 'Artikel',
    entries: 'Einträge',
    variance: 'Differenzen',
    noPrice: 'Ohne Preis',
    adjustments: 'Korrekturen',
  },

  settings: {
    datePattern: 'JJJJ-MM-TT',
    optional: 'Optional',
    dateFooter:
      'Geben Sie ein Datum wie 2027-12-31 ein. Ohne Angabe gilt der Tag des letzten Eintrags. Geschäft und Stichtag gelten nur für diese Zählung.',
    invalidDate:
      'Geben Sie das Datum als Jahr-Monat-Tag ein, z.\u00a0B. 2027-12-31',
    nameTooLong: 'Verwenden Sie höchstens {{limit, number}} Zeichen',
    list: 'Inventurliste',
    listBases: {
      none: 'Keine Liste',
      cost: 'Liste zum Einkaufspreis',
      retail: 'Liste zum Verkaufspreis',
    },
    listFooter:
      'Eine nummerierte Position je Artikel, höchstens {{limit, number}}. Für mehr verwenden Sie die Excel-Mappe.',
    paper: 'Papier',
    paperSizes: { a4: 'A4', letter: 'US-Letter' },
  },
};
