export default {
  inventory: 'Inventaire',
  totals: 'Totaux',
  itemMaster: 'Articles',
  importExport: 'Fichiers',
  settings: 'Réglages',
};
