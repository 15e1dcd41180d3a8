export default {
  title: 'Totais',
  empty: 'Os totais aparecem aqui depois que você contar alguns itens.',
  startCounting: 'Começar a contar',
  exportCsv: 'Exportar CSV',
  cancelExport: 'Cancelar exportação',
  grandTotal: 'Total geral',
  labelledFigure: '{{label}} {{figure}}',
  unpricedCount: '{{entryCount, number}} n/d',
  uncostedCount: '{{entryCount, number}} sem custo',
  viewSelector: 'Visualização',
  views: {
    sections: 'Seções',
    departments: 'Deptos.',
    variance: 'Divergências',
  },
  sections: {
    areas_one: 'Área',
    areas_other: 'Áreas',
    sections_one: 'Seção',
    sections_other: 'Seções',
    entries_one: 'Lançamento',
    entries_other: 'Lançamentos',
    overallDifference: 'Em relação à contagem externa',
    noEntries: 'Sem lançamentos. Contagem externa mantida para a recontagem.',
    noPriceTitle: 'n/d significa sem preço',
    noPriceMessage:
      'Para dar preço a esses códigos, importe um cadastro de itens que os inclua. Não é preciso recontar.',
  },
  departments: {
    edit: 'Nomes e margens dos departamentos',
  },
  variance: {
    empty: 'Conte um item com estoque contábil para ver a diferença aqui.',
    noMatch: 'Nenhum item das divergências corresponde a “{{query}}”.',
    netDifference: 'Diferença líquida',
    summary_one:
      '{{count, number}} item a preço de venda: falta de {{shortage, amount}}, sobra de {{overage, amount}}',
    summary_other:
      '{{count, number}} itens a preço de venda: falta de {{shortage, amount}}, sobra de {{overage, amount}}',
    counted: 'Contado {{counted, number}}, contábil {{book, number}}',
    notCounted: 'Não contado, contábil {{book, number}}',
    omittedUnknown_one:
      'De fora: {{count, number}} lançamento sem item no cadastro.',
    omittedUnknown_other:
      'De fora: {{count, number}} lançamentos sem item no cadastro.',
    omittedNoBook_one:
      'De fora: {{count, number}} lançamento sem estoque contábil.',
    omittedNoBook_other:
      'De fora: {{count, number}} lançamentos sem estoque contábil.',
    omittedPriceLines_one:
      'De fora: {{count, number}} lançamento contado por preço.',
    omittedPriceLines_other:
      'De fora: {{count, number}} lançamentos contados por preço.',
  },
  section: {
    empty: 'Nenhum lançamento nesta seção. Conte-a na aba Inventário.',
    delete: 'Excluir seção',
    deleteQuestion_one: 'Excluir {{count, number}} lançamento de {{location}}?',
    deleteQuestion_other:
      'Excluir {{count, number}} lançamentos de {{location}}?',
    deleteQuestionWithReference_one:
      'Excluir {{count, number}} lançamento de {{location}}? A contagem externa é mantida.',
    deleteQuestionWithReference_other:
      'Excluir {{count, number}} lançamentos de {{location}}? A contagem externa é mantida.',
    confirmDelete: 'Sim, excluir',
    deleted: 'Seção {{location}} excluída',
  },
  reference: {
    row: 'Contagem da empresa externa',
    title: 'Contagem externa',
    ownCount: 'Sua contagem de {{location}}',
    label: {
      quantity: 'Quantidade externa',
      amount: 'Valor externo',
    },
    optional: 'Opcional',
    help: 'Digite os números da outra empresa para esta seção e compare com os seus.',
    noPrices:
      'O valor será comparado quando o cadastro de itens tiver preços para esta seção.',
    notSaved: {
      quantity: 'Quantidade externa não salva',
      amount: 'Valor externo não salvo',
    },
  },
  figureErrors: {
    wholeQuantity: 'Digite um número inteiro, como {{example, number}}',
    decimalQuantity:
      'Digite uma quantidade com até três casas decimais, como {{example, number}}',
    amount: 'Digite um valor, como {{example, price}}',
    price: 'Digite um preço, como {{example, price}}',
    ambiguous:
      '{{text}} pode ser lido de duas formas. Digite {{first, price}} ou {{second, price}}.',
  },
  comparison: {
    quantity: 'Diferença de quantidade',
    amount: 'Diferença de valor',
    withRatio: '{{difference}} ({{ratio}})',
    withTinyRatio: '{{difference}} (menos de {{ratio, percent}})',
    basis_one: '{{counted}} contra {{reference}} em {{count, number}} seção',
    basis_other: '{{counted}} contra {{reference}} em {{count, number}} seções',
    incomplete_one: 'Incompleto: {{count, number}} lançamento sem preço',
    incomplete_other: 'Incompleto: {{count, number}} lançamentos sem preço',
  },
  rename: {
    title: {
      area: 'Renomear área',
      section: 'Renomear seção',
    },
    newName: 'Novo nome',
    rename: 'Renomear',
    merge: 'Juntar',
    areaHelp: 'Renomeia a área {{area}} em todas as suas seções.',
    sectionHelp: 'Renomeia a seção {{section}} apenas na área {{area}}.',
    hasEntries: {
      area_one: 'A área {{name}} já tem {{count, number}} lançamento',
      area_other: 'A área {{name}} já tem {{count, number}} lançamentos',
      section_one: 'A seção {{name}} já tem {{count, number}} lançamento',
      section_other: 'A seção {{name}} já tem {{count, number}} lançamentos',
    },
    mergeMessage:
      'Juntar move para ela os lançamentos de {{name}}. Não é possível desfazer.',
    referenceTitle: 'Confira depois a contagem externa',
    referenceMessage:
      'As seções unidas recebem a soma dos números externos que você digitou, mesmo que só uma os tenha.',
  },
  unpriced: {
    row: 'Itens sem preço',
    title: 'Sem preço',
    help: 'Toque em um item para dar um preço a todos os seus lançamentos de uma vez.',
    empty: 'Todos os itens contados têm preço.',
    moreSections_one: '{{location}} e mais {{count, number}} seção',
    moreSections_other: '{{location}} e mais {{count, number}} seções',
    previousItem: 'Lido depois de {{description}}',
    nextItem: 'Lido antes de {{description}}',
  },
  item: {
    title: 'Item',
    missing: 'Este item não está mais no cadastro de itens.',
    count: 'Contar este item',
    sharedCodes:
      'Outro item tem o mesmo código. Dê a este um código próprio e importe de novo o cadastro de itens.',
    otherCodes: 'Outros códigos',
    counted: 'Contado',
    book: 'Estoque contábil',
    difference: 'Diferença',
    retailDifference: 'Diferença a preço de venda',
    costDifference: 'Diferença a preço de custo',
    packOf: 'No estoque contábil, equivale a {{size, number}} deste item',
    countedIn: 'Contado em',
    notCounted: 'Este item não foi contado em nenhuma seção.',
  },
};
