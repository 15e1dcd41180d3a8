export default {
  title: 'Bestandsdatei',
  rowCount_one: '{{count, number}} Zeile',
  rowCount_other: '{{count, number}} Zeilen',
  chooseFile: 'Exportierte Datei wählen',
  chooseAnotherFile: 'Andere Datei wählen',
  fileHelp:
    'Exportieren Sie die Artikel- oder Bestandsliste aus der Warenwirtschaft, als CSV oder Excel. Nehmen Sie einen aktuellen Export: Seine übrigen Spalten werden mit den Mengen zurückgespielt.',
  preparing: 'Zählung wird abgeglichen…',

  labels: {
    system: 'System',
    file: 'Datei',
    sheet: 'Blatt',
    encoding: 'Codierung',
    codeColumn: 'Codespalte',
    quantityColumn: 'Mengenspalte',
    storeColumn: 'Geschäftsspalte',
    location: 'Standort',
    store: 'Geschäft',
    currentPrices: 'Preise',
    separator: 'Trennzeichen',
    decimalSeparator: 'Dezimalzeichen',
  },
  questions: {
    encoding: 'Welcher Text ist richtig lesbar?',
    sheet: 'Welches Blatt enthält den gezählten Bestand?',
    codeColumn: 'Welche Spalte enthält den Artikelcode?',
    quantityColumn: 'In welche Spalte gehört die Menge?',
    storeColumn:
      'Diese Datei enthält möglicherweise mehrere Geschäfte. Welche Spalte nennt das Geschäft?',
    location: 'Welchen Standort haben Sie gezählt?',
    store: 'Welches Geschäft haben Sie gezählt?',
    currentPrices:
      'Diese Datei würde auch Preise setzen, die vom Artikelstamm abweichen. Wo stehen die heutigen Preise?',
    separator: 'Was trennt die beiden Spalten?',
    decimalSeparator: 'Wie schreibt die Warenwirtschaft Dezimalzahlen?',
  },
  convertedSheet: '{{sheet}}, als CSV ausgegeben',
  unnamedColumn: 'Spalte {{number}}',
  noStoreColumn: 'Keine: Die Datei gilt für ein Geschäft',
  allLocations: 'Alle: Das sind keine verschiedenen Geschäfte',
  currentPrices: {
    file: 'In dieser Datei, mit {{code}} zu {{text}}',
    master: 'Im Artikelstamm, mit {{code}} zu {{price, price}}',
  },
  separators: {
    comma: 'Komma',
    semicolon: 'Semikolon',
    tab: 'Tabulator',
    pipe: 'Senkrechter Strich',
  },
  decimalSeparators: { point: 'Punkt: 12.5', comma: 'Komma: 12,5' },

  review: {
    warningTitle: 'Jede Menge ersetzt den gesamten Bestand des Artikels',
    warning:
      'Importieren Sie diese Datei nur, wenn Sie diese Artikel überall gezählt haben, auch im Lager. Auf null gesetzte Zeilen:\u00a0{{zeroedCount, number}}. Weggelassene gezählte Artikel:\u00a0{{omittedCount, number}}.',
    noRowsTitle: 'Nichts auszugeben',
    noRows:
      'Kein gezählter Artikel hat eine Zeile. Prüfen Sie, ob die Codes übereinstimmen.',
    rows: 'Zeilen in der Datei',
    zeroHelp:
      'Ungezählte Artikel werden nur in komplett gezählten Warengruppen auf null gesetzt. Die übrigen behalten ihren Bestand.',
    showAll: 'Alle {{total, number}} anzeigen',
  },
  lists: {
    zeroedLines: {
      title: 'Auf null gesetzt ({{total, number}})',
      footer:
        'Ungezählt in einer komplett gezählten Warengruppe, mit 0 gezählt oder ein Gebinde, das in Einzelstücken zählt.',
    },
    unmatchedLines: {
      title: 'Gezählt, aber ohne Zeile ({{total, number}})',
      footer:
        'Diese werden weggelassen. Tragen Sie sie von Hand in die Warenwirtschaft ein.',
    },
    ambiguousLines: {
      title: 'Gezählt, aber Code mehrdeutig ({{total, number}})',
      footer:
        'Der Code passt zu mehreren Zeilen oder Artikeln, daher werden diese weggelassen. Tragen Sie sie von Hand in die Warenwirtschaft ein.',
    },
    fractionalLines: {
      title: 'Gezählt, aber keine ganze Zahl ({{total, number}})',
      footer:
        'Die Warenwirtschaft nimmt nur ganze Mengen an, daher werden diese weggelassen. Tragen Sie sie dort von Hand ein.',
    },
    orphanedLines: {
      title: 'Gezählt, aber ohne erste Variante ({{total, number}})',
      footer:
        'Eine Variante braucht die Zeile der ersten Variante des Artikels. Die fehlt in der Datei, daher werden diese weggelassen. Haben Sie ihre Warengruppe komplett gezählt, geben Sie das oben an. Tragen Sie sie sonst von Hand in die Warenwirtschaft ein.',
    },
  },
  priceLines: {
    title: 'Preiszeilen stehen nicht in der Datei',
    matched:
      'Eine Preiszeile nennt keinen Artikel, daher wird hier nichts auf null gesetzt: {{departments}}.',
    unmatched:
      'Nichts wird auf null gesetzt, weil diese Warengruppen Preiszeilen haben und im Artikelstamm fehlen: {{departments}}. Benennen Sie sie in der Liste der Warengruppen wie im Artikelstamm.',
  },

  errors: {
    malformedRow:
      'Zeile {{line}} hat ein einzelnes Anführungszeichen oder mehr Zellen als die Kopfzeile, ihre Menge könnte in der falschen Spalte landen. Exportieren Sie die Datei erneut oder korrigieren Sie die Zeile.',
    noMaster:
      'Diese Datei verwendet die Codes des Artikelstamms. Importieren Sie zuerst einen oder exportieren Sie eine summierte CSV-Datei.',
    noTable:
      'Diese Datei hat keine Tabelle mit Code und Menge. Wählen Sie die Artikel- oder Bestandsliste aus der Warenwirtschaft.',
    oldPrices:
      'Diese Datei würde alte Preise zurückspielen. Exportieren Sie sie erneut aus der Warenwirtschaft und wählen Sie die neue Datei.',
    shopifyAvailable:
      'Diese Shopify-Datei setzt die verfügbare Menge. Verkaufte Ware, die noch im Regal liegt, würde erneut angeboten. Exportieren Sie das Inventar mit allen Status.',
    shopifyProducts:
      'Dies ist der Produktexport von Shopify. Ein teilweiser Import kann Varianten löschen. Wählen Sie die Datei aus Produkte > Inventar > Exportieren.',
    trial:
      'Die Testversion exportiert nur die ersten {{limit, number}} Einträge, der Bestand würde zu niedrig gesetzt. Schalten Sie Shelftally frei, um diese Datei zu erstellen.',
    unreadable: 'Die Datei ist nicht lesbar. Wählen Sie sie erneut.',
  },
};
