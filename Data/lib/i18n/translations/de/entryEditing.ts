export default {
  title: 'Bearbeiten',
  item: 'Artikel',
  amount: 'Wert {{amount, amount}}',
  quantityIn: 'Menge ({{unit}})',
  source: {
    scan: 'Gescannt am {{createdAt, dateTime}}.',
    manual: 'Von Hand eingegeben am {{createdAt, dateTime}}.',
    previous: 'Zum vorigen Artikel erfasst am {{createdAt, dateTime}}.',
  },
  delete: 'Eintrag löschen',
  deleteQuestion: 'Diesen Eintrag aus der Zählung löschen?',
  confirmDelete: 'Ja, löschen',
  pricing: {
    add: 'Preis eingeben',
    header: {
      priceLine: 'Nach Preis gezählt',
      addedItem: 'Nicht im Artikelstamm',
      missingPrice: 'Kein Preis im Artikelstamm',
      listedTwice: 'Oder dem Code einen Preis geben',
    },
    sharedHelp: 'Dies gilt für jeden Eintrag des Artikels.',
    candidates: 'Welcher Artikel ist es?',
    candidatesHelp:
      'Diese Artikel haben denselben Code. Wählen Sie den, der hier gezählt wurde.',
    optional: 'Optional',
    departmentPlaceholder: 'Nr. oder Name',
    unknownDepartment:
      'Geben Sie die Nummer oder einen Namen aus der Liste der Warengruppen ein',
    textTooLong: 'Verwenden Sie höchstens {{max}} Zeichen',
  },
};
