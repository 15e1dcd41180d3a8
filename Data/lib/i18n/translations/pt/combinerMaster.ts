export default {
  detailedChoice: '{{label}} ({{detail}})',
  empty: 'Nenhum cadastro de itens carregado.',
  file: 'Arquivo',
  firstIssues:
    'As primeiras {{listedCount, number}} de {{totalCount, number}}.',
  imported: 'Importado',
  importMaster: 'Importar cadastro de itens…',
  items: 'Itens',
  itemsLoaded_one: '{{count, number}} item carregado.',
  itemsLoaded_other: '{{count, number}} itens carregados.',
  itemsToLoad: 'Itens a carregar',
  line: 'Linha',
  loadedMaster: 'Cadastro carregado',
  loadedMasterFooter:
    'O cadastro, um arquivo CSV ou Excel, dá à contagem as descrições, os preços e os departamentos. Um novo o substitui.',
  reason: 'Motivo',
  rowsRejected_one: '{{count, number}} linha rejeitada.',
  rowsRejected_other: '{{count, number}} linhas rejeitadas.',
  labelPatterns: {
    add: 'Adicionar formato',
    footer:
      'Use os mesmos formatos dos celulares para que os valores confiram. Um dígito é literal, I é o item, P o preço em centavos, W o peso em milésimos, X é ignorado e C é o dígito verificador.',
    pattern: 'Formato',
    preset: 'Partir de um predefinido',
    remove: 'Remover {{pattern}}',
  },
};
