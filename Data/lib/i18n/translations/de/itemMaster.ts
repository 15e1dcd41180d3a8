export default {
  title: 'Artikelstamm',
  empty: 'Kein Artikelstamm geladen.',
  import: 'Artikelstamm importieren',
  listedTwice: 'Doppelt im Artikelstamm',
  list: {
    matchCount_one: '{{matchCount, number}} von {{count, number}} Artikel',
    matchCount_other: '{{matchCount, number}} von {{count, number}} Artikeln',
    searching: 'Suche läuft…',
    imported: 'Importiert am {{importedAt, dateTime}}',
    noMatch: 'Kein Artikel passt zu „{{query}}“.',
    showAll: 'Alle Artikel anzeigen',
  },
  row: {
    cost: 'EK\u00a0{{cost, price}}',
    numberedDepartment: 'WG\u00a0{{number}}',
    onHand: 'Soll\u00a0{{quantity, number}}',
    pack: 'Gebinde\u00a0zu\u00a0{{size, number}}',
    each: 'je Stück',
    perUnit: 'je {{unit}}',
  },
  search: {
    label: 'Suchen',
    placeholder: 'Suchen oder scannen',
    clear: 'Suche löschen',
  },
};
