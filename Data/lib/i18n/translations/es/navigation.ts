export default {
  inventory: 'Inventario',
  totals: 'Totales',
  itemMaster: 'Artículos',
  importExport: 'Archivos',
  settings: 'Ajustes',
};
