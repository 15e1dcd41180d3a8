export default {
  deleteInventory: 'Inventur löschen',
  fields: {
    minQty: 'Mindestmenge',
    maxQty: 'Höchstmenge',
    minLen: 'Mindestlänge',
    maxLen: 'Höchstlänge',
    wifiHost: 'WLAN-Host',
    wifiPort: 'WLAN-Port',
  },
  switches: {
    allowDecimalQuantities: 'Dezimalmengen',
    defaultQtyOne: 'Standardmenge 1',
    expandUpcE: 'UPC-E zu UPC-A erweitern',
    playSavedTone: 'Ton beim Speichern',
    validateMaster: 'Mit Artikelstamm abgleichen',
  },
  rejectedField: {
    notSaved: '{{label}} nicht gespeichert',
    withSavedValue: '{{reason}}. Es bleibt bei {{value}}.',
    withoutHost: '{{reason}}. Es ist kein Host festgelegt.',
  },
  quantities: {
    header: 'Mengen',
    defaultFooter:
      'Wenn aktiv, zählt jeder Scan sofort eine Einheit, ohne Mengenabfrage.',
    defaultOutOfRange: '1 liegt außerhalb der Mengengrenzen',
    defaultOutOfRangeDetail: 'Nach jedem Scan wird die Menge abgefragt.',
    limitsFooter:
      'Mengen außerhalb dieser Grenzen werden abgelehnt. Für null muss die Mindestmenge 0 sein.',
  },
  codes: {
    header: 'Artikelcodes',
    validationFooter:
      'Wenn aktiv, braucht ein Artikel, der nicht im Artikelstamm steht, einen zweiten Scan.',
    noMaster: 'Kein Artikelstamm geladen',
    noMasterDetail:
      'Bis Sie einen importieren, braucht jeder Artikel einen zweiten Scan.',
    lengthFooter:
      'Kürzere oder längere Codes werden abgelehnt; QR-Codes können bis zu {{maxLength, number}} Zeichen brauchen.',
    expansionFooter:
      'Wenn aktiv, wird ein achtstelliger Code, der mit 0 oder 1 beginnt, zwölfstellig gespeichert.',
  },
  savedToneFooter:
    'Wenn aus, vibriert das Handy beim Speichern nur. Die anderen Töne bleiben an.',
  moreRules: {
    title: 'Weitere Regeln',
    summary: 'Dezimalmengen, Warengruppen und Waagenetiketten.',
    decimalsFooter:
      'Wenn aktiv, darf eine Menge bis zu drei Nachkommastellen haben, z.\u00a0B. {{example, number}}\u00a0kg.',
    noDepartments: 'Keine',
    departmentsFooter:
      'Warengruppen geben dem, was Sie nach Preis zählen, einen Namen und eine Spanne.',
    labelsFooter:
      'Etiketten für Fleisch, Feinkost und Käse werden nach dem Preis oder Gewicht in ihrem Barcode bewertet.',
    labelsOff: 'Aus',
    patternCount_one: '{{count, number}} Muster',
    patternCount_other: '{{count, number}} Muster',
  },
  wifi: {
    header: 'Computer',
    footer:
      'Tippen oder fügen Sie die Adresse ein, die das Computerprogramm zeigt. Ohne Port gilt {{port}}.',
    trialFooter:
      'Schalten Sie Shelftally frei, um einen Host festzulegen und per WLAN zu senden.',
    hostPlaceholder: 'Name oder IP',
    trialPlaceholder: 'Gesperrt',
    errors: {
      scheme: 'Per WLAN lässt sich nur an Adressen mit http:// senden',
      credentials: 'Lassen Sie Benutzername und Passwort weg',
      path: 'Lassen Sie alles nach Host und Port weg',
      host: 'Geben Sie einen Hostnamen oder eine IP-Adresse ein, z.\u00a0B. 192.168.1.20',
      port: '{{port}} ist kein gültiger Port',
    },
  },
  help: {
    header: 'Hilfe',
    keypadHelp: 'Tastenhilfe',
  },
  labelPatterns: {
    title: 'Waagenetiketten',
    introTitle: 'Wählen Sie die Etikettenmuster des Geschäfts',
    intro:
      'Ohne Muster ist ein Waagenetikett ein unbekannter Artikel. Mit Muster findet es im Artikelstamm den Artikel, dessen Code Nullen statt Preis oder Gewicht hat.',
    presetsHeader: 'Vorlagen',
    presetsFooter:
      'Waagen sind je nach Geschäft anders eingestellt. Probieren Sie daher im Scannertest ein echtes Etikett aus.',
    presets: {
      northAmericaPrice: 'USA und Kanada, Preis',
      denmarkPrice: 'Dänemark, Preis',
      denmarkWeight: 'Dänemark, Gewicht',
      finlandNorwayWeight: 'Finnland und Norwegen, Gewicht',
      germanyPrice: 'Deutschland, Preis',
      germanyWeight: 'Deutschland, Gewicht',
      swedenPrice: 'Schweden, Preis',
      unitedKingdomPrice: 'Vereinigtes Königreich, Preis',
    },
    custom: {
      header: 'Eigene Muster',
      footer:
        'Schreiben Sie ein Zeichen für jede Ziffer unter dem Barcode des Etiketts.',
      inUse: 'Aktiv',
      pattern: 'Muster',
      placeholder: 'z.\u00a0B. 24IIIIIPPPPPC',
      add: 'Muster hinzufügen',
      notAdded: 'Muster {{pattern}} wurde nicht hinzugefügt',
    },
    legend: {
      header: 'Legende',
      digit: 'Eine Ziffer, die hier auf jedem Etikett steht',
      item: 'Artikelnummer',
      price: 'Preis: 0749 ist {{example, price}}',
      weight: 'Gewicht in Tausendsteln: 01250 ist {{example, number}}',
      ignored: 'Wird ignoriert',
      checkDigit: 'Prüfziffer, immer zuletzt',
    },
    errors: {
      characters:
        'Verwenden Sie nur Ziffern und die Buchstaben I, P, W, X und C',
      length:
        'Ein Muster hat ein Zeichen je Ziffer des Barcodes, insgesamt 8 bis 20',
      prefix:
        'Beginnen Sie mit den Ziffern, mit denen jedes Etikett beginnt, z.\u00a0B. 2',
      item: 'Kennzeichnen Sie die Artikelnummer mit I',
      value:
        'Kennzeichnen Sie entweder den Preis mit P oder das Gewicht mit W, höchstens 9 Stellen am Stück',
      checkDigit: 'C darf nur das letzte Zeichen sein',
      overlap:
        '{{pattern}} liest dieselben Etiketten wie {{earlierPattern}}. Behalten Sie nur eines der beiden.',
    },
  },
  about: {
    title: 'Über die App',
    icon: 'Shelftally-Symbol',
    version: 'Version {{version}}',
    privacy: 'Datenschutz',
    noCollection: 'Es werden keine Nutzerdaten erhoben',
    noCollectionDetail: 'Es gibt keine Konten, Werbung oder Nutzungsanalyse.',
    localCount: 'Ihre Zählung bleibt auf diesem Handy',
    localCountDetail:
      'Sie verlässt es nur, wenn Sie einen Export teilen, per WLAN an Ihren Host senden oder einem Team beitreten.',
    unlockRequest: 'Das Freischalten sendet eine Anfrage',
    unlockRequestDetail:
      'Sie enthält die E-Mail-Adresse des Kaufs und die Geräte-ID, damit der Server den Kauf an dieses Handy binden kann. Die App speichert die Adresse nie.',
  },
};
