export default {
  detailedChoice: '{{label}} ({{detail}})',
  empty: 'No item master loaded.',
  file: 'File',
  firstIssues: 'The first {{listedCount, number}} of {{totalCount, number}}.',
  imported: 'Imported',
  importMaster: 'Import item master…',
  items: 'Items',
  itemsLoaded_one: '{{count, number}} item loaded.',
  itemsLoaded_other: '{{count, number}} items loaded.',
  itemsToLoad: 'Items to load',
  line: 'Line',
  loadedMaster: 'Loaded master',
  loadedMasterFooter:
    'The master, a CSV or Excel file, gives the count its descriptions, prices and departments. A new one replaces it.',
  reason: 'Reason',
  rowsRejected_one: '{{count, number}} row rejected.',
  rowsRejected_other: '{{count, number}} rows rejected.',
  labelPatterns: {
    add: 'Add pattern',
    footer:
      'Use the same patterns as the phones, so that the amounts agree. A digit is literal, I is the item, P the price in cents, W the weight in thousandths, X is ignored and C is the check digit.',
    pattern: 'Pattern',
    preset: 'Start from a preset',
    remove: 'Remove {{pattern}}',
  },
} as const;
