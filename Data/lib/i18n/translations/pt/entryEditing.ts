export default {
  title: 'Editar',
  item: 'Item',
  amount: 'Valor {{amount, amount}}',
  quantityIn: 'Quantidade ({{unit}})',
  source: {
    scan: 'Lido em {{createdAt, dateTime}}.',
    manual: 'Digitado em {{createdAt, dateTime}}.',
    previous: 'Adicionado ao item anterior em {{createdAt, dateTime}}.',
  },
  delete: 'Excluir lançamento',
  deleteQuestion: 'Excluir este lançamento da contagem?',
  confirmDelete: 'Sim, excluir',
  pricing: {
    add: 'Adicionar preço',
    header: {
      priceLine: 'Contado por preço',
      addedItem: 'Não está no cadastro de itens',
      missingPrice: 'Sem preço no cadastro de itens',
      listedTwice: 'Ou dê um preço ao próprio código',
    },
    sharedHelp: 'Vale para todos os lançamentos do item.',
    candidates: 'Qual é o item?',
    candidatesHelp:
      'Estes itens têm o mesmo código. Escolha o que foi contado neste lançamento.',
    optional: 'Opcional',
    departmentPlaceholder: 'Nº ou nome',
    unknownDepartment:
      'Digite o número do departamento ou um nome da lista de departamentos',
    textTooLong: 'Use até {{max}} caracteres',
  },
};
