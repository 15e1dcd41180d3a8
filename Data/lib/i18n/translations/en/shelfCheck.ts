export default {
  title: 'Shelf Check',
  ready: 'Ready',
  awaitingLabel: 'Now the shelf label',
  match: 'Match',
  mismatch: 'Mismatch',
  product: 'Product',
  shelfLabel: 'Shelf label',
  notScanned: 'Not scanned yet',
  cancel: 'Cancel ({{keys}})',
  scanProduct: 'Scan a product',
  scanLabel: 'Scan the shelf label',
  recentResults: 'Recent results',
  empty:
    'Scan a product, then its shelf label. The last {{limit, number}} results stay here until the app closes. Nothing is counted.',
  notices: {
    cancelled: 'Cancelled. Scan a product.',
    nothingToCancel: 'There is no scan to cancel',
    notCode: 'That is not a barcode',
    interrupted: 'The scan was interrupted',
    scanAgain: 'Scan it again',
  },
} as const;
