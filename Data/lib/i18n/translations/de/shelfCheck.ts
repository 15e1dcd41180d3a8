export default {
  title: 'Regalprüfung',
  ready: 'Bereit',
  awaitingLabel: 'Jetzt das Regaletikett',
  match: 'Passt',
  mismatch: 'Passt nicht',
  product: 'Produkt',
  shelfLabel: 'Regaletikett',
  notScanned: 'Nicht gescannt',
  cancel: 'Abbrechen ({{keys}})',
  scanProduct: 'Produkt scannen',
  scanLabel: 'Etikett scannen',
  recentResults: 'Letzte Ergebnisse',
  empty:
    'Scannen Sie ein Produkt und dann sein Regaletikett. Die letzten {{limit, number}} Ergebnisse bleiben hier, bis die App geschlossen wird. Es wird nichts gezählt.',
  notices: {
    cancelled: 'Abgebrochen. Scannen Sie ein Produkt.',
    nothingToCancel: 'Es gibt keinen Scan zum Abbrechen',
    notCode: 'Das ist kein Barcode',
    interrupted: 'Der Scan wurde unterbrochen',
    scanAgain: 'Scannen Sie erneut',
  },
};
