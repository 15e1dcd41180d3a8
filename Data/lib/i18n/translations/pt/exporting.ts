export default {
  tab: {
    title: 'Arquivos',
    import: 'Importar cadastro de itens',
    importHelp: 'Um arquivo CSV ou Excel com código, descrição e preço.',
    replaceHelp_one:
      'Um novo arquivo substitui {{count, number}} item carregado.',
    replaceHelp_other:
      'Um novo arquivo substitui os {{count, number}} itens carregados.',
    exportHelp_one:
      'Compartilha a contagem ({{count, number}} lançamento) como planilha, relatório ou arquivo para o sistema da loja.',
    exportHelp_other:
      'Compartilha a contagem ({{count, number}} lançamentos) como planilha, relatório ou arquivo para o sistema da loja.',
  },
  title: 'Exportar contagem',
  export: 'Exportar',
  next: 'Avançar',
  empty: 'Nada para exportar. Primeiro conte alguns itens.',
  writing: 'Gravando o arquivo…',
  recipients: {
    customer: 'Para o cliente',
    pos: 'Para o sistema da loja',
    combiner: 'Para o computador da equipe',
  },
  outputs: {
    csv: {
      label: 'CSV',
      detail: 'Texto simples, para qualquer planilha',
    },
    workbook: {
      label: 'Planilha Excel',
      detail: 'Totais, itens e lançamentos, com custos',
    },
    report: {
      label: 'Relatório de inventário',
      detail: 'Um PDF para assinar',
    },
    filledExport: {
      label: 'Exportação do sistema, preenchida',
      detail: 'Square, Shopify, Loyverse e outros',
    },
    codeList: {
      label: 'Código e quantidade',
      detail: 'Duas colunas, com separador à escolha',
    },
    asc: {
      label: 'ASC',
      detail: 'Largura fixa, para software de inventário',
    },
    json: {
      label: 'JSON',
      detail: 'Para consolidar vários celulares',
    },
  },
  mode: 'Modo',
  modes: {
    detailed: {
      label: 'Detalhado',
      detail: 'Cada lançamento, com área e seção',
    },
    summarized: {
      label: 'Resumido',
      detail: 'Um total por item',
    },
  },
  exportWorkbookInstead: 'Exportar a planilha Excel',
  result: {
    shared: 'Exportado',
    failed: 'Não exportado',
    writeFailed: 'Não foi possível gravar o arquivo',
    truncated:
      '{{fileName}} contém só parte da contagem. Desbloqueie o Shelftally para exportar tudo.',
    dismissedTitle: 'Confira se o arquivo chegou',
    dismissed:
      '{{fileName}} foi gravado, mas o celular não confirmou o compartilhamento.',
    acknowledge: 'OK',
    included: 'Conteúdo',
    entriesStay: 'Os lançamentos ficam neste celular.',
    exportAnother: 'Exportar outro arquivo',
  },
  list: {
    append: '{{list}}, {{item}}',
    truncated_one: '{{list}} e mais {{count, number}}',
    truncated_other: '{{list}} e mais {{count, number}}',
  },
  asc: {
    values: {
      area: 'a área “{{value}}”',
      section: 'a seção “{{value}}”',
      code: 'o código “{{value}}”',
      quantity: 'a quantidade “{{value}}”',
    },
    invalidValues:
      'Um arquivo ASC não aceita {{values}}. Ele aceita {{nameLength}} caracteres para área ou seção, {{codeLength}} para código e {{quantityLength}} para quantidade, sem acentos nem outros alfabetos. Edite a contagem ou exporte CSV.',
    entry: '{{quantity, number}} de {{code}} em {{location}}',
    total: '{{quantity, number}} de {{code}}',
    fractions:
      'Um arquivo ASC só aceita quantidades inteiras, por isso não pode incluir {{entries}}. Edite a contagem ou exporte CSV.',
  },
  delete: {
    exportStatuses: {
      never: 'Esta contagem não foi exportada nem enviada por completo',
      outdated:
        'A contagem mudou desde a última vez que foi exportada ou enviada por completo',
      current: 'Esta contagem foi exportada ou enviada por completo',
    },
    completeExports:
      'Um CSV detalhado ou a planilha Excel contém todos os lançamentos e preços. Um resumo ou relatório, não.',
    help: 'Não é possível desfazer a exclusão. Ela também apaga a lista “Não contados”, os itens que você adicionou e os números da empresa externa. O cadastro de itens e os ajustes são mantidos.',
    currentInventory: 'Inventário atual',
    confirmation: 'Digite {{word}}',
    confirmationHint: 'para confirmar',
    confirm: 'Excluir todos os lançamentos',
    deleted_one: '{{count, number}} lançamento excluído',
    deleted_other: '{{count, number}} lançamentos excluídos',
  },
};
