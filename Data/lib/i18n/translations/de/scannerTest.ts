export default {
  title: 'Scannertest',
  ready: 'Bereit',
  introTitle: 'Scannen Sie einen Barcode',
  intro: 'Sie sehen genau, was der Scanner sendet. Hier wird nichts gezählt.',
  report: {
    good: 'Dieser Scan sieht gut aus',
    likelyFault: 'Vermutliche Ursache: {{fault}}',
    rawLine: 'Rohdaten',
    spaceKey: 'Leertaste',
    tabKey: 'Tab',
    normalizedCode: 'Bereinigter Code',
    length: 'Länge',
    characterCount_one: '{{count, number}} Zeichen',
    characterCount_other: '{{count, number}} Zeichen',
    matchedItem: 'Erkannter Artikel',
    noDescription: 'Ohne Bezeichnung',
    scaleLabel: 'Waagenetikett',
    notInMaster: 'Nicht im Artikelstamm',
    noMaster: 'Kein Artikelstamm geladen',
  },
  pairing: {
    header: 'Koppeln',
    footer:
      'Kommt nichts an, ist der Scanner womöglich im Ruhezustand, im seriellen Modus (SPP) oder mit einem anderen Gerät verbunden.',
    steps: {
      setMode:
        'Stellen Sie den Scanner mit dem Barcode aus seinem Handbuch auf Tastaturmodus (HID).',
      pair: 'Koppeln Sie ihn in den Bluetooth-Einstellungen des Handys.',
      scan: 'Kehren Sie hierher zurück und scannen Sie ein Produkt.',
    },
  },
  faultsHeader: 'Häufige Fehlerursachen',
  faults: {
    missingEnter: 'Kein Enter nach dem Code',
    numLock: 'Num Lock ist aus',
    keyboardLayout: 'Falsches Tastaturlayout',
    symbologyPrefix: 'Präfix vor dem Code',
    checkDigit: 'Prüfziffer falsch oder fehlt',
    length: 'Länge nicht zulässig',
  },
  advice: {
    missingEnter:
      'Zeichen kommen an, aber nichts wird gezählt. Scannen Sie im Handbuch des Scanners den Barcode für das Suffix Enter (CR).',
    numLock:
      'Der Ziffernblock sendet Enter, aber keine Ziffern. Drücken Sie dort Num Lock und versuchen Sie es erneut.',
    keyboardLayout:
      'Ziffern kommen als Zeichen wie &é" oder !@# an. Stellen Sie den Scanner und die Hardwaretastatur des Handys auf Englisch (USA).',
    symbologyPrefix:
      'Der Scanner stellt den Barcodetyp voran, z.\u00a0B. ]E0 oder A. Schalten Sie Code ID und AIM ID laut Handbuch aus.',
    checkDigit:
      'Vergleichen Sie die Ziffern mit dem Etikett und lassen Sie den Scanner die erste Ziffer und die Prüfziffer mitsenden. Hauseigene Codes haben nicht immer eine.',
    length:
      '„Inventur“ nimmt Codes mit {{minLen, number}} bis {{maxLen, number}} Zeichen an. Ändern Sie die Mindest- oder Höchstlänge unter „Optionen“.',
  },
};
