export default {
  title: 'Itens',
  empty: 'Nenhum cadastro de itens carregado.',
  import: 'Importar cadastro de itens',
  listedTwice: 'Repetido no cadastro de itens',
  list: {
    matchCount_one: '{{matchCount, number}} de {{count, number}} item',
    matchCount_other: '{{matchCount, number}} de {{count, number}} itens',
    searching: 'Buscando…',
    imported: 'Importado em {{importedAt, dateTime}}',
    noMatch: 'Nenhum item corresponde a “{{query}}”.',
    showAll: 'Ver todos os itens',
  },
  row: {
    cost: 'Custo {{cost, price}}',
    numberedDepartment: 'Depto. {{number}}',
    onHand: '{{quantity, number}}\u00a0em\u00a0estoque',
    pack: 'Embalagem\u00a0com\u00a0{{size, number}}',
    each: 'cada',
    perUnit: 'por {{unit}}',
  },
  search: {
    label: 'Buscar',
    placeholder: 'Buscar ou ler código',
    clear: 'Limpar busca',
  },
};
