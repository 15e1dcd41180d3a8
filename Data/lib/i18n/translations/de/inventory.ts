export default {
  screen: {
    emptyList:
      'Noch nichts gezählt. Geben Sie Bereich und Abschnitt ein und scannen Sie dann.',
    previousItem: 'Voriger Artikel',
    ready: 'Bereit',
    readyForPrice: 'Preis oder {{example, price}}*24',
    required: 'Pflichtfeld',
  },
  scanField: {
    label: 'Scanfeld',
    resume: 'Zum Weiterscannen tippen',
    scan: 'Scan',
  },
  panel: {
    empty: 'Hier erscheint der letzte Artikel',
    newestEntry: 'Neuester Eintrag: {{name}}, Menge {{quantity}}',
    runningTotal_one:
      'Zwischensumme: {{count, number}} Einheit, Wert {{amount}}',
    runningTotal_other:
      'Zwischensumme: {{count, number}} Einheiten, Wert {{amount}}',
    sectionUnits: 'Menge im Abschnitt',
  },
  entry: {
    quantityWithUnit: '{{quantity, number}} {{unit}}',
    unitPrice: 'zu {{price, price}}',
  },
  priceDepartment: {
    named: 'Nach Preis: {{name}} ({{number}})',
    numbered: 'Nach Preis: Warengruppe {{number}}',
    stop: 'Stopp',
  },
  prompts: {
    confirmation: {
      title: 'Zur Bestätigung erneut scannen',
      noMaster: 'Kein Artikelstamm geladen',
      notInMaster: 'Nicht im Artikelstamm',
    },
    newCount: {
      title: 'Neue Zählung?',
      exportedEntries_one: '{{count, number}} exportiert',
      exportedEntries_other: '{{count, number}} exportiert',
      no: 'Nein (-)',
      yes: 'Ja',
    },
    quantity: {
      title: 'Menge eingeben',
      titleWithUnit: 'Menge in {{unit}} eingeben',
      hint: 'Dann Enter drücken',
    },
    quantityOrCode: {
      title: 'Menge oder Artikel?',
      item: 'Artikel (*)',
      quantity: 'Menge (+)',
    },
  },
  removedEntry: {
    title: 'Eintrag entfernt',
    message: '{{quantity, number}} × {{name}}. Mit\u00a0++ zurückholen.',
    restore: 'Zurückholen',
  },
  notCounted: {
    title: 'Nicht gezählt',
    all: 'Alle {{rowCount, number}}',
    dismissAll: 'Leeren',
    dismissRow: '{{name}} verwerfen',
    dismissed_one: '{{count, number}} Zeile verworfen',
    dismissed_other: '{{count, number}} Zeilen verworfen',
    empty:
      'Keine abgelehnten Scans. Ein Scan, der nicht gezählt wird, erscheint hier.',
    keyedAfter: '{{text}}, eingegeben nach {{name}}',
  },
  notices: {
    automaticOneReplaced: '{{quantity, number}} ersetzt die 1 aus dem Scan',
    cancelled: 'Abgebrochen. {{text}} wurde nicht gezählt.',
    confirmedAgain_one:
      '{{count, number}} × {{code}} gezählt, je zwei Scans ergeben eine Einheit. Geben Sie + und die übrige Menge ein, z.\u00a0B. +4.',
    confirmedAgain_other:
      '{{count, number}} × {{code}} gezählt, je zwei Scans ergeben eine Einheit. Geben Sie + und die übrige Menge ein, z.\u00a0B. +4.',
    quantityExpectedHint:
      'Geben Sie die Menge als eine Zahl ein. Brechen Sie vor einer Preiszeile die Abfrage ab oder schalten Sie „Voriger Artikel“ aus.',
    previousItemOff: '„Voriger Artikel“ ist aus',
    quantityChanged:
      'Menge von {{oldQuantity, number}} auf {{quantity, number}} geändert',
    strayQuantityHint:
      '*{{text}} ändert den letzten Eintrag. Zum Hinzuzählen schalten Sie „Voriger Artikel“ ein.',
    unlistedDepartment: 'Warengruppe {{number}} steht nicht in Ihrer Liste',
  },
  errors: {
    alreadyPriced: 'Der neueste Eintrag hat bereits einen Preis',
    answerFirst:
      'Antworten Sie zuerst zu {{digits}}: + für Menge, * für Artikel',
    invalidDepartment:
      'Geben Sie nur die Nummer der Warengruppe ein, z.\u00a0B. //5',
    noAmendableEntry:
      'Scannen Sie zuerst einen Artikel. Einen früheren Eintrag ändern Sie durch Antippen.',
    noPrompt: 'Es ist keine Abfrage offen',
    noRemovedEntry: 'Es gibt keinen entfernten Eintrag zum Zurückholen',
    promptIsOpen:
      'Beantworten Sie zuerst die Abfrage oder brechen Sie sie mit der Minustaste ab',
  },
  rejections: {
    codesDoNotMatch: 'Codes stimmen nicht überein',
    interrupted: 'Der Scan wurde unterbrochen',
    joinedPriceLine: 'Vor der Preiszeile fehlt Enter',
    lengthNotAllowed: 'Codelänge nicht zulässig',
    missingEnter:
      'Vor dem Scan wurde eine Taste ohne Enter gedrückt. Scannen Sie erneut.',
    newCountUnanswered: 'Zuerst „Neue Zählung?“ beantworten',
    noEnterSuffix:
      'Der Scanner hat nach dem Code kein Enter gesendet. Siehe „Scannertest“ unter „Optionen“.',
    noLastItem: 'Kein voriger Artikel. Scannen Sie ihn zuerst.',
    noLocation: 'Zuerst Bereich und Abschnitt eingeben',
    noPriceDepartment:
      'Zum Zählen nach Preis zuerst die Warengruppe eingeben, z.\u00a0B. //5',
    noQuantity: 'Keine Menge eingegeben',
    notConfirmed: 'Kein zweites Mal gescannt',
    otherScreen: 'Scans zählen nur unter „Inventur“',
    quantityExpected: 'Menge erwartet, keine Preiszeile',
    quantityOrCodeUnanswered: '„Menge oder Artikel?“ nicht beantwortet',
    scanningPaused: 'Das Scannen war pausiert. Tippen Sie auf das Scanfeld.',
    strayQuantity: 'Kein Artikel wartet auf eine Menge',
    unlikelyCode:
      'Kein Artikel hat diesen Code. Um ihn dennoch zu zählen, geben Sie ihn über „Scan“ ein.',
  },
  quantityErrors: {
    barcode: '{{rule}}. Das war ein Barcode.',
    fraction: '{{rule}}. Dezimalmengen sind unter „Optionen“ ausgeschaltet.',
    grouping:
      '{{rule}}. Das Trennzeichen ist mehrdeutig: Lassen Sie es bei ganzen Zahlen weg oder hängen Sie bei Dezimalzahlen eine 0 an.',
    malformed: '{{rule}}. Das war keine Zahl.',
    tooManyDecimals:
      '{{rule}}. Sie darf höchstens {{decimals}} Nachkommastellen haben.',
  },
  priceErrors: {
    malformed: 'Das war kein Preis. Geben Sie ihn so ein: {{example, price}}.',
    noSeparator:
      'Dem Preis fehlt das Dezimalzeichen, z.\u00a0B. {{example, price}}',
    tooManyDecimals:
      'Der Preis hat zu viele Nachkommastellen. Geben Sie ihn so ein: {{example, price}}.',
    unconfirmedCurrency:
      'Für Preise ohne Nachkommastellen bestätigen Sie die Währung unter „Optionen“',
  },
};
