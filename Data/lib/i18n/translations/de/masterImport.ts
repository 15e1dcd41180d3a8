export default {
  file: {
    damagedWorkbook:
      'Diese Excel-Mappe ist beschädigt oder unvollständig. Speichern oder laden Sie sie erneut.',
    legacyWorkbook:
      'Diese Excel-Mappe hat ein älteres Format (.xls) oder ein Kennwort. Speichern Sie sie ohne Kennwort als .xlsx oder als CSV.',
    lineTooLong:
      'Diese Datei hat eine Zeile mit mehr als {{limit, number}} Zeichen. Speichern Sie sie zuerst als CSV.',
    noItems: 'Diese Datei enthält keine Artikel.',
    noLoadableRow:
      'Keine Zeile lässt sich laden. Prüfen Sie die Spalten und die abgelehnten Zeilen.',
    oneColumn:
      'Diese Datei hat nur eine Spalte. Trennen Sie die Spalten mit Komma, Semikolon, Tabulator oder senkrechtem Strich.',
    otherArchive:
      'Diese Datei ist ein ZIP-Archiv oder eine Tabelle anderer Art. Speichern Sie sie zuerst als .xlsx oder CSV.',
    pdf: 'Diese Datei ist ein PDF. Speichern Sie sie zuerst als CSV.',
    secondTable:
      'In Zeile {{line}} beginnt eine zweite Tabelle mit anderen Spalten. Alle Zeilen brauchen dieselben Spalten.',
    tooLarge: 'Diese Datei ist größer als die zulässigen {{limit, number}} MB.',
    tooLargeUnpacked:
      'Entpackt ist diese Excel-Mappe größer als die zulässigen {{limit, number}} MB. Speichern Sie sie zuerst als CSV.',
    tooManyColumns:
      'Diese Datei hat mehr als die zulässigen {{limit, number}} Spalten.',
    tooManyRows:
      'Diese Datei hat mehr als die zulässigen {{limit, number}} Zeilen.',
    unclosedQuote:
      'In Zeile {{line}} wird ein Anführungszeichen (") nicht geschlossen, daher sind die Zeilen danach nicht lesbar. Entfernen oder schließen Sie es.',
    wrongEncoding:
      'Diese Datei hat nicht die Codierung {{encoding}}. Wählen Sie die, mit der sie gespeichert wurde.',
  },
  encodings: {
    'utf-8': 'UTF-8',
    'windows-1252': 'Westeuropäisch (Windows-1252)',
    'utf-16le': 'UTF-16',
    'utf-16be': 'UTF-16 Big-Endian',
    macintosh: 'Westeuropäisch (Mac Roman)',
    'windows-1250': 'Mitteleuropäisch (Windows-1250)',
    'windows-1251': 'Kyrillisch (Windows-1251)',
    'windows-1253': 'Griechisch (Windows-1253)',
    'windows-1254': 'Türkisch (Windows-1254)',
    'windows-1255': 'Hebräisch (Windows-1255)',
    'windows-1256': 'Arabisch (Windows-1256)',
    'windows-1257': 'Baltisch (Windows-1257)',
    'windows-1258': 'Vietnamesisch (Windows-1258)',
    'windows-874': 'Thailändisch (Windows-874)',
    shift_jis: 'Japanisch (Shift_JIS)',
    gb18030: 'Chinesisch, vereinfacht (GB18030)',
    big5: 'Chinesisch, traditionell (Big5)',
    'euc-kr': 'Koreanisch (EUC-KR)',
  },
  questions: {
    baseItem:
      'Artikel {{code}} würde als {{size, number}} × {{baseCode}} zählen, doch die Preise deuten nicht auf ein Gebinde hin. Wählen Sie die Spalte des Artikels im Gebinde, oder „Keine“, wenn es keine Gebinde sind.',
    centCosts:
      'Der Einkaufspreis „{{text}}“ in Zeile {{line}} kann ein ganzer Preis oder ein Preis in Cent sein. Was trifft zu?',
    centPrices:
      '„{{text}}“ in Zeile {{line}} kann ein ganzer Preis oder ein Preis in Cent sein. Was trifft zu?',
    code: 'Welche Spalte enthält den Barcode oder die Artikelnummer?',
    cost: 'Welche Spalte enthält den Einkaufspreis?',
    decimalSeparator:
      '„{{text}}“ in Zeile {{line}} kann Tausender oder Nachkommastellen haben. Wählen Sie das Dezimalzeichen.',
    notCents:
      'Das können keine Centpreise sein: Sie haben Nachkommastellen, oder die Währung hat keine.',
    onHand: 'Welche Spalte enthält den Sollbestand dieses Geschäfts?',
    packSize: 'Welche Spalte enthält die Stückzahl je Gebinde?',
    price: 'Welche Spalte enthält den Verkaufspreis?',
    packStock:
      'Gebinde {{code}} hat den Bestand {{quantity, number}}, sein Basisartikel {{baseQuantity, number}}. Das ist womöglich derselbe Bestand, doppelt aufgeführt. Bestände von Gebinden und Basisartikeln addieren?',
    quantitySeparator:
      'Die Menge „{{text}}“ in Zeile {{line}} kann Tausender oder Nachkommastellen haben. Wählen Sie das Dezimalzeichen der Mengen.',
    repeatedStock:
      'Code {{code}} kommt mehrfach vor, mit Bestand {{earlierQuantity, number}} und {{quantity, number}}. Bestände wiederholter Codes addieren?',
    sheet: 'Mehrere Blätter enthalten Daten. Auf welchen stehen die Artikel?',
    sheetPrices:
      'Code {{code}} kostet {{earlierPrice, price}} auf {{earlierSheetName}} und {{price, price}} auf {{sheetName}}. Wählen Sie das Blatt mit den aktuellen Preisen oder korrigieren Sie die Datei.',
    splitPrice:
      '„{{text}}“ in Zeile {{line}} kann ein Preis sein oder zwei Spalten. Ist es ein Preis, speichern Sie die Datei mit Semikolons zwischen den Spalten. Wählen Sie sonst den Punkt als Dezimalzeichen.',
  },
  optionNames: {
    addsPackStock: 'Gebindebestand',
    addsRepeatedStock: 'Mehrfacher Bestand',
    baseItem: 'Basisartikel',
    code: 'Code',
    cost: 'EK-Preis',
    decimalSeparator: 'Dezimalzeichen',
    department: 'Warengruppe',
    description: 'Bezeichnung',
    encoding: 'Codierung',
    fallbackCode: 'Zweiter Code',
    hasCentCosts: 'EK-Preise',
    hasCentPrices: 'Preise',
    onHand: 'Sollbestand',
    packSize: 'Gebindegröße',
    price: 'VK-Preis',
    quantitySeparator: 'Mengen',
    sheetIndexes: 'Blatt',
    unit: 'Einheit',
  },
  options: {
    addPackStockDetail:
      'Die Gebinde sind zusätzlich zu den Einzelartikeln vorrätig',
    addStock: 'Addieren',
    addStockDetail: 'Jede Zeile ist eine Charge oder ein Lagerort',
    allSheets: 'Alle Blätter',
    cents: 'Preise in Cent',
    comma: 'Komma (1.234,50)',
    fieldColumn: '{{field}}: {{column}}',
    hasHeader: 'Datei hat Spaltennamen',
    lastStock: 'Letzte Zeile behalten',
    lastStockDetail: 'Eine spätere Zeile ersetzt die frühere',
    noColumn: 'Keine',
    noPrice: 'Kein Preis',
    noPriceDetail: 'Für Bestandslisten oder reine EK-Listen',
    numberedColumn: 'Spalte {{number}}',
    omitsCheckDigits: 'Codes ohne Prüfziffer',
    point: 'Punkt (1,234.50)',
    sameStock: 'Nur einmal zählen',
    sameStockDetail: 'Der Bestand des Basisartikels enthält seine Gebinde',
    wholePrices: 'Ganze Preise',
  },
  rows: {
    circularPack:
      'Basisartikel {{code}} gehört zu Gebinden, die aufeinander verweisen, daher zählt dieser Artikel für sich',
    destroyedCode:
      'Eine Tabellenkalkulation hat die Ziffern von Code {{code}} zerstört. Exportieren Sie erneut, mit den Codes als Text',
    emptyCode: 'Der Code fehlt',
    emptyPrice: 'Der Preis fehlt',
    invalidPackSize:
      'Die Gebindegröße zu Basisartikel {{code}} fehlt oder ist nicht größer als null, daher zählt dieser Artikel für sich',
    invalidPrice: 'Der Preis „{{text}}“ ist keine Zahl',
    longCode: 'Der Code hat mehr als {{limit, number}} Zeichen',
    notCents: 'Der Preis „{{text}}“ ist kein ganzer Centbetrag',
    notDecimalComma:
      'Der Preis „{{text}}“ passt nicht zum Dezimalkomma der Datei',
    notDecimalPoint:
      'Der Preis „{{text}}“ passt nicht zum Dezimalpunkt der Datei',
    repeatedPackStock:
      'Der Sollbestand wiederholt den von Basisartikel {{code}} und zählt daher nur einmal',
    replacedPrice:
      'Code {{code}} kommt erneut vor, daher gilt der Preis {{price, price}} statt {{earlierPrice, price}}',
    sharedCode:
      'Code {{code}} gehört auch zu einem anderen Artikel, ein Scan kann beide nicht unterscheiden',
    strayQuote:
      'Ein einzelnes Anführungszeichen (") hat die Spalten verschoben',
    tooFewColumns:
      'Nur {{actual, number}} von {{expected, number}} erwarteten Spalten',
    tooManyCodes: 'Der Artikel hat mehr als {{limit, number}} Codes',
    tooManyColumns:
      'Zu viele Spalten: Ein Feld enthält womöglich ein Trennzeichen ohne Anführungszeichen',
    unknownBaseItem:
      'Basisartikel {{code}} ist nicht geladen oder nicht eindeutig, daher zählt dieser Artikel für sich',
    unchosenCost:
      'Der Einkaufspreis „{{text}}“ steht nicht in der gewählten Spalte, daher hat der Artikel keinen',
    unchosenOnHand:
      'Der Sollbestand „{{text}}“ steht nicht in der gewählten Spalte, daher hat der Artikel keinen',
    unreadableCost:
      'Der Einkaufspreis „{{text}}“ ist nicht lesbar, daher hat der Artikel keinen',
    unreadableOnHand:
      'Der Sollbestand „{{text}}“ ist nicht lesbar, daher hat der Artikel keinen',
  },
  skippedRows: {
    component:
      'Weiterer Bestandteil des Artikels darüber, der daher für sich zählt',
    continuation: 'Weitere Angaben zum Artikel darüber',
    repeatedHeader: 'Wiederholte Kopfzeile',
    title: 'Titelzeile',
    total: 'Summenzeile',
    unknownHeader: 'Als Spaltennamen gelesen',
  },
  report: {
    duplicates: 'Doppelt',
    firstRows: 'Erste Zeilen',
    line: 'Zeile {{line}}',
    loaded: 'Geladen',
    rejected: 'Abgelehnt',
    sheetReason: '{{sheetName}}: {{reason}}',
    toLoad: 'Zu laden',
  },
  issueGroups: {
    ignored: 'Ignorierte Angaben',
    rejected: 'Abgelehnte Zeilen',
    skipped: 'Übersprungene Zeilen',
  },
  issueKinds: {
    ignored: 'Geladen',
    rejected: 'Abgelehnt',
    skipped: 'Übersprungen',
  },
  form: {
    centsFooter:
      'Alle Preise sind ganze Zahlen. Manche Systeme schreiben 2,49 als 249.',
    columns: 'Spalten',
    columnsFooter:
      'Warengruppe, EK-Preis und Sollbestand ergänzen „Summen“ um Warengruppen und Differenzen.',
    moreColumnsFooter:
      'Ein zweiter Code, etwa die Artikelnummer, findet den Artikel ebenfalls. Im Soll-Ist-Vergleich zählt ein Gebinde als seine Basisartikel.',
    fileFormat: 'Dateiformat',
    fileFormatFooter:
      'Manche Systeme lassen die letzte Ziffer jedes Barcodes weg, die Prüfziffer.',
    import: 'Laden',
    rememberedColumns: 'Spalten wie zuletzt gewählt',
  },
  screen: {
    checkFirstRows:
      'Prüfen Sie Codes und Preise und tippen Sie dann auf „Laden“.',
    choiceNeeded: 'Bitte wählen Sie',
    choose: 'Auswählen',
    chooseAnotherFile: 'Andere Datei wählen',
    duplicatesKept: 'Bei mehrfach aufgeführten Codes gilt die letzte Zeile.',
    duplicatesAdded:
      'Bei mehrfach aufgeführten Codes gilt die letzte Zeile, die Bestände wurden addiert.',
    imported: 'Artikelstamm importiert',
    notImported: 'Nicht importiert',
    reading: '{{fileName}} wird gelesen…',
    replacesItems_one:
      'Der Import ersetzt {{count, number}} geladenen Artikel. Die Zählung bleibt erhalten.',
    replacesItems_other:
      'Der Import ersetzt die {{count, number}} geladenen Artikel. Die Zählung bleibt erhalten.',
    rowsToCheck: 'Zu prüfende Zeilen',
    saveFailed:
      'Der neue Artikelstamm konnte nicht gespeichert werden, nichts wurde geändert. Geben Sie Speicherplatz frei und importieren Sie erneut.',
    saving: 'Artikel werden gespeichert…',
    title: 'Artikelstamm',
    unlistedRows_one: 'Und {{count, number}} weitere',
    unlistedRows_other: 'Und {{count, number}} weitere',
    unreadableFile:
      'Die Datei ist nicht lesbar. Speichern Sie eine Kopie auf diesem Handy und wählen Sie diese.',
  },
};
