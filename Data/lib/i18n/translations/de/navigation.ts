export default {
  inventory: 'Inventur',
  totals: 'Summen',
  itemMaster: 'Artikel',
  importExport: 'Dateien',
  settings: 'Optionen',
};
