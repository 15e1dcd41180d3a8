export default {
  sectionRange: '{{firstSection}} a {{lastSection}}',
  nothingCounted: 'Nada foi contado ainda.',
  departmentsHelp:
    'Use os números digitados nos celulares ao contar por preço.',
  statuses: {
    notStarted: 'Não iniciada',
    counted: 'Contada',
    conflict: 'Em conflito',
    recount: 'A recontar',
    verified: 'Verificada',
    empty: 'Vazia',
  },
  board: {
    done: '{{ratio, percent}} concluído',
    doneSections_one:
      '{{doneCount, number}} de {{count, number}} seção planejada',
    doneSections_other:
      '{{doneCount, number}} de {{count, number}} seções planejadas',
    noPlan:
      'Com um plano, o painel também mostra as seções que ninguém começou.',
    makePlan: 'Criar um plano',
    filter: 'Mostrar seções por situação',
    all: 'Todas',
    noMatch: 'Nenhuma seção está nesta situação.',
    unplanned: 'Fora do plano',
    start: {
      title: 'Preparação',
      help: 'Cada seção aparece aqui como um bloco assim que é planejada ou contada.',
      plan: 'Listar as áreas e seções e imprimir as etiquetas',
      master: 'Carregar o cadastro de itens da loja',
      phones: 'Conectar os celulares',
    },
  },
  pace: {
    title: 'Conferentes',
    help: 'O ritmo é medido entre o primeiro e o último lançamento de cada celular.',
    lastSection: 'Última seção',
    lastEntry: 'Último lanç.',
    entriesPerHour: 'Lanç. por hora',
  },
  comparison: {
    title: 'Visita anterior',
    help: 'Escolha uma contagem anterior desta loja para ver o que mudou.',
    compareWith: 'Comparar com',
    sections: 'Variação por seção',
    departments: 'Variação por departamento',
    noDepartments: 'Nenhuma das contagens tem departamentos.',
    previous: 'Antes',
    current: 'Agora',
    difference: 'Variação',
  },
  totals: {
    views: {
      section: 'Por seção',
      area: 'Por área',
      department: 'Por departamento',
    },
    areas: 'Áreas',
    noAreas: 'Nenhuma área contada ainda.',
    findSection: 'Buscar área ou seção',
    noSections: 'Nenhuma seção contada ainda.',
    noSectionMatch: 'Nenhuma seção encontrada.',
    noDepartments:
      'Para ver estes totais, conte por preço ou carregue um cadastro de itens com coluna de departamento.',
    costHelp:
      'O custo vem do cadastro de itens ou, na falta dele, da margem do departamento.',
  },
  section: {
    noEntries: 'O total não tem lançamentos desta seção.',
    decideConflict: 'Resolver o conflito',
    marks: {
      verified: 'Marcar como verificada',
      recount: 'Marcar para recontar',
      empty: 'Marcar como vazia',
    },
    removeMark: 'Remover a marcação',
    markHelp: 'Uma alteração posterior na seção remove a marcação.',
    print: 'Imprimir para conferência…',
    counts: 'Contada por',
    countDetail_one: '{{count, number}} lançamento ({{time, time}})',
    countDetail_other: '{{count, number}} lançamentos (último: {{time, time}})',
    rename: 'Renomear…',
    renameTitle: 'Renomear {{section}}',
    remove: 'Remover…',
    removeTitle: 'Remover esta contagem',
    removeHelp_one:
      'Sai do total {{count, number}} lançamento que {{phone}} contou em {{section}}.',
    removeHelp_other:
      'Saem do total os {{count, number}} lançamentos que {{phone}} contou em {{section}}.',
    sheet: {
      title: 'Conferência de seção: {{section}}',
      printedAt: '{{countName}}, em {{time, dateTime}}',
      found: 'Encontrado',
      checkedBy: 'Conferido por',
      signature: 'Assinatura',
    },
  },
  verify: {
    search: 'Buscar lançamentos',
    searchLabel: 'Código ou descrição',
    searchHint: 'Digite ou leia um código, ou digite parte de uma descrição.',
    noMatch: 'Nenhum lançamento encontrado.',
    byValue: 'Seções a conferir, por valor',
    byDifference: 'Seções a conferir, por variação desde {{name}}',
    help: 'Abra uma seção para imprimi-la para os funcionários e marcá-la como verificada.',
    nothingToCheck: 'Não resta nenhuma seção contada a conferir.',
  },
  adjustments: {
    correct: 'Corrigir…',
    corrected: 'Corrigido',
    entryTitle: 'Corrigir lançamento',
    removeEntry: 'Remover esta linha',
    price: 'Preço…',
    priceTitle: 'Dar um preço a este código',
    priceHelp:
      'O preço vale para todos os lançamentos do código, até que um cadastro de itens lhe dê um.',
    reason: 'Motivo',
    reasonHelp:
      'A correção fica registrada com o motivo e pode ser desfeita. A contagem no celular não muda.',
    log: 'Todas as correções',
    logHelp: 'A planilha Excel lista as correções aplicadas.',
    empty:
      'Nenhuma correção. Para fazer uma, abra uma seção ou busque um lançamento em Verificar.',
    change: 'Correção',
    questionsTitle: 'Alterações após a sua correção',
    questionsHelp:
      'As exportações aguardam sua resposta. Até lá, vale a versão do celular.',
    keep: 'Manter minha correção',
    discard: 'Usar a versão do celular',
    statuses: {
      applied: 'Aplicada',
      inactive: 'Sem efeito agora',
      questioned: 'Aguarda resposta',
      replaced: 'Corrigida de novo',
      undone: 'Desfeita',
    },
    changes: {
      quantityChanged:
        'Quantidade alterada de {{quantity, number}} para {{newQuantity, number}}',
      entryRemoved: 'Linha com quantidade {{quantity, number}} removida',
      entryRestored:
        'Linha excluída no celular, mantida com quantidade {{quantity, number}}',
      priced: 'Preço definido em {{price, price}}',
      sectionRenamed: 'Seção renomeada para {{section}}',
      sectionRemoved: 'Contagem de um celular removida da seção',
    },
    questions: {
      quantityChanged:
        'Depois, {{phone}} alterou a quantidade para {{quantity, number}}.',
      moved: 'Depois, {{phone}} mudou o local para {{section}}.',
      entryDeleted: 'Depois, {{phone}} excluiu este lançamento.',
      sectionChanged: 'Depois, {{phone}} alterou os lançamentos desta seção.',
      entriesAdded:
        'Depois, {{phone}} adicionou lançamentos com o nome antigo. Manter a correção também os renomeia.',
      newLocationCounted:
        'Outra contagem agora tem o novo nome. Manter a correção soma as duas.',
    },
    errors: {
      missingReason: 'Digite o motivo desta correção',
      otherCountLeftOut:
        'Outra contagem desta seção está fora do total. Primeiro escolha “Somar também esta contagem” em Conflitos, e depois renomeie ou remova uma das duas.',
      sameQuantity: 'O lançamento já tem esta quantidade',
      sameName: 'A seção já tem este nome',
      alreadyCounted:
        'A seção {{section}} já foi contada. Se for a mesma gôndola, remova uma das duas contagens',
      outdated: 'Esta seção acabou de mudar. Confira de novo.',
    },
  },
  variance: {
    noBooks:
      'Carregue um cadastro de itens com coluna de estoque para comparar a contagem com o estoque contábil.',
    items: 'Itens',
    shortage: 'Falta',
    overage: 'Sobra',
    net: 'Líquido',
    title: 'Maiores divergências',
    find: 'Buscar um item',
    noMatch: 'Nenhum item encontrado.',
    onHand: 'Estoque contábil',
    counted: 'Contado',
    difference: 'Diferença',
    omittedEntries_one:
      '{{count, number}} lançamento fica de fora: uma linha por preço, um código desconhecido ou um item sem estoque contábil.',
    omittedEntries_other:
      '{{count, number}} lançamentos ficam de fora: linhas por preço, códigos desconhecidos e itens sem estoque contábil.',
  },
  plan: {
    title: 'Áreas e seções',
    help: 'Ler uma etiqueta leva o celular para aquela área e seção.',
    empty:
      'Nenhum plano ainda. Adicione cada área com a primeira e a última seção.',
    add: 'Adicionar seções…',
    addTitle: 'Adicionar seções',
    editTitle: 'Editar seções',
    firstSection: 'Primeira seção',
    lastSection: 'Última seção',
    rangeHelp:
      'De 101 a 112 são doze seções. Para uma só, deixe a última seção em branco.',
    remove: 'Remover do plano',
    tags: 'Etiquetas…',
    printTags_one: 'Imprimir {{count, number}} etiqueta de seção…',
    printTags_other: 'Imprimir {{count, number}} etiquetas de seção…',
    tagsTitle: 'Etiquetas de seção',
    tagsHelp:
      'Imprima em tamanho real, corte nas linhas e fixe cada etiqueta no início da seção.',
    copy: 'Copiar o plano de outra contagem…',
    copyTitle: 'Copiar um plano',
    copyFrom: 'Copiar de',
    copyHelp: 'Substitui o plano desta contagem. Nenhum lançamento muda.',
    confirmCopy: 'Copiar',
    errors: {
      invalidCharacter:
        'Uma etiqueta não aceita /, *, + nem letras que não sejam de A a Z, sem acentos. Coloque o nome completo na descrição',
      invalidRange:
        'A última seção deve ser igual à primeira, com um número maior',
      tagTooLong:
        'Uma etiqueta comporta até {{max, number}} caracteres, somando a área e a seção',
      tooManySections: 'Um plano pode ter até {{max, number}} seções',
      duplicateSection: '{{section}} já está no plano',
      noPlan: '{{name}} não tem plano',
    },
  },
  checks: {
    uploads: {
      title: 'Envios a conferir',
      empty: 'Nenhum envio parece incompleto.',
      upload: 'Envio',
      why: 'Motivo',
    },
    gaps: {
      title: 'Saltos na numeração das seções',
      help: 'Um número que falta pode ser uma gôndola que ninguém contou.',
      empty: 'Nenhum salto.',
      notCounted: 'Sem contagem',
      checked: 'Conferido',
      checkedLabel: 'Conferido: {{section}}',
    },
    unfinished: {
      title: 'Seções não concluídas',
      help: 'Mande um conferente até lá, ou abra a seção e marque-a como vazia.',
      empty: 'Todas as seções planejadas estão concluídas.',
      noRecounts: 'Nenhuma seção está marcada para recontar.',
    },
    unplanned: {
      title: 'Seções fora do plano',
      help: 'O nome pode ter sido digitado errado. Abra a seção para renomeá-la, ou adicione-a ao plano.',
      empty: 'Todas as seções contadas estão no plano.',
    },
    dropped: {
      title: 'Seções desaparecidas',
      help: 'Um celular as enviou antes, e o envio posterior não as tem mais. Pergunte se foram excluídas ou renomeadas de propósito.',
      empty: 'Nenhuma seção desapareceu.',
      lastSent: 'Último envio',
    },
    unpriced: {
      title: 'Códigos sem preço',
      help: 'Eles não somam nada ao valor até você dar um preço.',
      empty: 'Todos os códigos têm preço.',
      findIn: 'Onde encontrar',
    },
    largestQuantities: 'Maiores quantidades',
    largestQuantitiesHelp: 'Um erro de digitação costuma aparecer aqui.',
    largestAmounts: 'Maiores valores',
    noPrices: 'Nenhum lançamento tem preço ainda.',
    noMaster: 'Carregue um cadastro de itens para conferir isso.',
  },
};
