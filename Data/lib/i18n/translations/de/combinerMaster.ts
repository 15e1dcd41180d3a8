export default {
  detailedChoice: '{{label}} ({{detail}})',
  empty: 'Kein Artikelstamm geladen.',
  file: 'Datei',
  firstIssues: 'Die ersten {{listedCount, number}} von {{totalCount, number}}.',
  imported: 'Importiert',
  importMaster: 'Artikelstamm importieren…',
  items: 'Artikel',
  itemsLoaded_one: '{{count, number}} Artikel geladen.',
  itemsLoaded_other: '{{count, number}} Artikel geladen.',
  itemsToLoad: 'Zu ladende Artikel',
  line: 'Zeile',
  loadedMaster: 'Geladener Artikelstamm',
  loadedMasterFooter:
    'Der Artikelstamm, eine CSV- oder Excel-Datei, liefert Bezeichnungen, Preise und Warengruppen für die Zählung. Ein neuer ersetzt ihn.',
  reason: 'Grund',
  rowsRejected_one: '{{count, number}} Zeile abgelehnt.',
  rowsRejected_other: '{{count, number}} Zeilen abgelehnt.',
  labelPatterns: {
    add: 'Muster hinzufügen',
    footer:
      'Verwenden Sie dieselben Muster wie auf den Handys, damit die Werte übereinstimmen. Eine Ziffer steht für sich selbst, I für den Artikel, P für den Preis in Cent, W für das Gewicht in Tausendsteln und C für die Prüfziffer. X wird ignoriert.',
    pattern: 'Muster',
    preset: 'Mit einer Vorlage beginnen',
    remove: '{{pattern}} entfernen',
  },
};
