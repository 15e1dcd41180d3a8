export default {
  inventory: 'Inventário',
  totals: 'Totais',
  itemMaster: 'Itens',
  importExport: 'Arquivos',
  settings: 'Ajustes',
};
