export default {
  inventory: 'Inventory',
  totals: 'Totals',
  itemMaster: 'Item Master',
  importExport: 'Import/Export',
  settings: 'Settings',
} as const;
