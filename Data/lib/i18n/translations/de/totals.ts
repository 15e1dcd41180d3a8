export default {
  title: 'Summen',
  empty: 'Die Summen erscheinen hier, sobald Sie Artikel gezählt haben.',
  startCounting: 'Zählung beginnen',
  exportCsv: 'CSV-Export',
  cancelExport: 'Export abbrechen',
  grandTotal: 'Gesamt',
  labelledFigure: '{{label}} {{figure}}',

  unpricedCount: '{{entryCount, number}} k.\u00a0A.',
  uncostedCount: '{{entryCount, number}} ohne EK',
  viewSelector: 'Ansicht',
  views: {
    sections: 'Abschnitte',
    departments: 'Warengruppen',
    variance: 'Differenzen',
  },
  sections: {
    areas_one: 'Bereich',
    areas_other: 'Bereiche',
    sections_one: 'Abschnitt',
    sections_other: 'Abschnitte',
    entries_one: 'Eintrag',
    entries_other: 'Einträge',
    overallDifference: 'Vergleich mit der Fremdzählung',
    noEntries:
      'Keine Einträge. Die Fremdzählung bleibt zum Nachzählen erhalten.',
    noPriceTitle: 'k.\u00a0A. heißt: kein Preis',
    noPriceMessage:
      'Importieren Sie einen Artikelstamm mit diesen Codes, um sie zu bewerten. Sie müssen nichts nachzählen.',
  },
  departments: { edit: 'Warengruppen und Spannen' },
  variance: {
    empty:
      'Zählen Sie einen Artikel mit Sollbestand, um hier seine Differenz zu sehen.',
    noMatch: 'Kein Artikel in den Differenzen passt zu „{{query}}“.',
    netDifference: 'Saldo',
    summary_one:
      '{{count, number}} Artikel zum VK: {{shortage, amount}} zu wenig, {{overage, amount}} zu viel',
    summary_other:
      '{{count, number}} Artikel zum VK: {{shortage, amount}} zu wenig, {{overage, amount}} zu viel',
    counted: 'Ist {{counted, number}}, Soll {{book, number}}',
    notCounted: 'Nicht gezählt, Soll {{book, number}}',
    omittedUnknown_one:
      'Nicht enthalten: {{count, number}} Eintrag, der nicht im Artikelstamm steht.',
    omittedUnknown_other:
      'Nicht enthalten: {{count, number}} Einträge, die nicht im Artikelstamm stehen.',
    omittedNoBook_one:
      'Nicht enthalten: {{count, number}} Eintrag ohne Sollbestand.',
    omittedNoBook_other:
      'Nicht enthalten: {{count, number}} Einträge ohne Sollbestand.',
    omittedPriceLines_one: 'Nicht enthalten: {{count, number}} Preiszeile.',
    omittedPriceLines_other: 'Nicht enthalten: {{count, number}} Preiszeilen.',
  },
  section: {
    empty:
      'Keine Einträge in diesem Abschnitt. Zählen Sie ihn unter „Inventur“.',
    delete: 'Abschnitt löschen',
    deleteQuestion_one: '{{count, number}} Eintrag in {{location}} löschen?',
    deleteQuestion_other: '{{count, number}} Einträge in {{location}} löschen?',
    deleteQuestionWithReference_one:
      '{{count, number}} Eintrag in {{location}} löschen? Die Fremdzählung bleibt erhalten.',
    deleteQuestionWithReference_other:
      '{{count, number}} Einträge in {{location}} löschen? Die Fremdzählung bleibt erhalten.',
    confirmDelete: 'Ja, löschen',
    deleted: 'Abschnitt {{location}} gelöscht',
  },
  reference: {
    row: 'Fremdzählung',
    title: 'Fremdzählung',
    ownCount: 'Ihre Zählung von {{location}}',
    label: { quantity: 'Menge (fremd)', amount: 'Wert (fremd)' },
    optional: 'Optional',
    help: 'Geben Sie die Zahlen der Inventurfirma für diesen Abschnitt ein, um sie mit Ihren zu vergleichen.',
    noPrices:
      'Der Wert wird verglichen, sobald der Artikelstamm Preise für diesen Abschnitt hat.',
    notSaved: {
      quantity: 'Menge der Fremdzählung nicht gespeichert',
      amount: 'Wert der Fremdzählung nicht gespeichert',
    },
  },
  figureErrors: {
    wholeQuantity:
      'Geben Sie eine ganze Zahl ein, z.\u00a0B. {{example, number}}',
    decimalQuantity:
      'Geben Sie eine Menge mit höchstens drei Nachkommastellen ein, z.\u00a0B. {{example, number}}',
    amount: 'Geben Sie einen Betrag ein, z.\u00a0B. {{example, price}}',
    price: 'Geben Sie einen Preis ein, z.\u00a0B. {{example, price}}',
    ambiguous:
      '{{text}} ist mehrdeutig. Geben Sie {{first, price}} oder {{second, price}} ein.',
  },
  comparison: {
    quantity: 'Mengendifferenz',
    amount: 'Wertdifferenz',
    withRatio: '{{difference}} ({{ratio}})',
    withTinyRatio: '{{difference}} (unter {{ratio, percent}})',
    basis_one:
      '{{counted}} gegenüber {{reference}} in {{count, number}} Abschnitt',
    basis_other:
      '{{counted}} gegenüber {{reference}} in {{count, number}} Abschnitten',
    incomplete_one: 'Unvollständig: {{count, number}} Eintrag ohne Preis',
    incomplete_other: 'Unvollständig: {{count, number}} Einträge ohne Preis',
  },
  rename: {
    title: { area: 'Bereich umbenennen', section: 'Abschnitt umbenennen' },
    newName: 'Neuer Name',
    rename: 'Speichern',
    merge: 'Vereinen',
    areaHelp: 'Benennt Bereich {{area}} in allen seinen Abschnitten um.',
    sectionHelp: 'Benennt Abschnitt {{section}} nur in Bereich {{area}} um.',
    hasEntries: {
      area_one: 'Bereich {{name}} hat bereits {{count, number}} Eintrag',
      area_other: 'Bereich {{name}} hat bereits {{count, number}} Einträge',
      section_one: 'Abschnitt {{name}} hat bereits {{count, number}} Eintrag',
      section_other:
        'Abschnitt {{name}} hat bereits {{count, number}} Einträge',
    },
    mergeMessage:
      '„Vereinen“ verschiebt die Einträge von {{name}} dorthin. Das lässt sich nicht rückgängig machen.',
    referenceTitle: 'Prüfen Sie danach die Fremdzählung',
    referenceMessage:
      'Vereinte Abschnitte erhalten die Summe der eingegebenen Fremdzählungen, auch wenn nur einer eine hat.',
  },
  unpriced: {
    row: 'Artikel ohne Preis',
    title: 'Ohne Preis',
    help: 'Tippen Sie auf einen Artikel, um ihm einen Preis für alle seine Einträge zu geben.',
    empty: 'Jeder gezählte Artikel hat einen Preis.',
    moreSections_one: '{{location}} und {{count, number}} weiterer Abschnitt',
    moreSections_other: '{{location}} und {{count, number}} weitere Abschnitte',
    previousItem: 'Gescannt nach {{description}}',
    nextItem: 'Gescannt vor {{description}}',
  },
  item: {
    title: 'Artikel',
    missing: 'Dieser Artikel steht nicht mehr im Artikelstamm.',
    count: 'Diesen Artikel zählen',
    sharedCodes:
      'Ein anderer Artikel hat denselben Code. Geben Sie diesem einen eigenen und importieren Sie den Artikelstamm erneut.',
    otherCodes: 'Weitere Codes',
    counted: 'Ist',
    book: 'Soll',
    difference: 'Differenz',
    retailDifference: 'Differenz zum VK',
    costDifference: 'Differenz zum EK',
    packOf: 'Im Sollbestand als {{size, number}} × dieser Artikel',
    countedIn: 'Gezählt in',
    notCounted: 'Dieser Artikel wurde in keinem Abschnitt gezählt.',
  },
};
