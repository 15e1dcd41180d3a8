export default {
  list: {
    title: 'Warengruppen',
    add: 'Neue Warengruppe',
    addFromMaster_one:
      '{{count, number}} Warengruppe aus dem Artikelstamm übernehmen',
    addFromMaster_other:
      '{{count, number}} Warengruppen aus dem Artikelstamm übernehmen',
    help: 'Zum Zählen nach Preis tippen Sie auf eine Warengruppe oder geben unter „Inventur“ ihre Nummer ein, z.\u00a0B. //5.',
    empty:
      'Noch keine Warengruppen. Legen Sie die an, die Sie nach Preis zählen.',
    margin: '{{ratio, percent}} Spanne',
    counting: 'Aktiv',
  },
  form: {
    number: 'Nummer',
    name: 'Name',
    margin: 'Spanne in %',
    optional: 'Optional',
    marginHelp:
      'Ist der Einkaufspreis unbekannt, gilt der Verkaufspreis abzüglich dieser Spanne.',
    masterName: 'Im Artikelstamm heißt diese Warengruppe „{{name}}“',
    masterNameHelp:
      'Unter anderem Namen erhalten ihre Preiszeilen eine eigene Summe, und ihre Spanne gilt nicht für die gescannten Artikel.',
    countByPrice: 'Nach Preis zählen',
    countByPriceHelp:
      'Speichert die Warengruppe und öffnet „Inventur“. Dort geben Sie {{price, price}}*24 für 24 Stück zu diesem Preis ein.',
    remove: 'Warengruppe entfernen',
    removeQuestion: '{{name}} aus der Liste entfernen?',
    confirmRemove: 'Ja, entfernen',
  },
  errors: {
    invalidNumber: 'Geben Sie eine ganze Zahl von 0 bis {{max}} ein',
    duplicateNumber: '{{name}} hat diese Nummer bereits',
    numberInUse: 'Diese Warengruppe hat Einträge und behält daher ihre Nummer',
    missingName: 'Geben Sie einen Namen ein',
    nameTooLong: 'Ein Name darf höchstens {{max}} Zeichen haben',
    duplicateName: 'Warengruppe {{number}} heißt bereits so',
    invalidMargin:
      'Geben Sie 0 bis 100 Prozent ein, mit höchstens zwei Nachkommastellen',
  },
  counted: {
    title: 'Komplett gezählt',
    help: 'Wählen Sie die Warengruppen, die Sie komplett gezählt haben. Deren ungezählte Artikel gelten als Fehlbestand.',
    find: 'Suchen',
    selectAll: 'Alle wählen',
    selectMatches: 'Treffer wählen',
    selectNone: 'Keine wählen',
    noMatch: 'Keine Warengruppe heißt so.',
    hasPriceLines: 'Nach Preis gezählt, daher gilt kein Artikel als fehlend',
    row: 'Ungezählte Artikel',
    notIncluded: 'Nicht enthalten',
    include: 'Ungezählte Artikel einbeziehen',
  },
};
