export default {
  notExportable:
    'Para exportar, é preciso ao menos um lançamento contado e nada aguardando sua resposta.',
  notReady:
    'Os arquivos e o relatório ficam prontos quando chegar uma contagem e nada aguardar sua resposta.',
  checkBeforeLeaving: 'Confira a contagem antes de sair da loja.',
  seeWarnings_one: 'Ver {{count, number}} aviso',
  seeWarnings_other: 'Ver {{count, number}} avisos',
  omissions: {
    title: 'Pode faltar no total ({{total, number}})',
    unfinishedPhone: 'Este celular não terminou e pode ter mais lançamentos.',
    accept: 'Exportar mesmo assim: aceito que o total pode estar errado',
  },
  preparing: 'Preparando…',
  downloads: {
    workbook: {
      label: 'Planilha Excel',
      detail: 'Totais, itens e lançamentos, com custos e quem contou',
    },
    detailedCsv: {
      label: 'CSV detalhado',
      detail: 'Uma linha por lançamento',
    },
    summarizedCsv: {
      label: 'CSV resumido',
      detail: 'Uma linha por item',
    },
    detailedAsc: {
      label: 'ASC detalhado',
      detail: 'Largura fixa, uma linha por lançamento',
    },
    summarizedAsc: {
      label: 'ASC resumido',
      detail: 'Largura fixa, uma linha por item',
    },
  },
  fillInExport:
    'Preencher a exportação do sistema (Square, Shopify, Loyverse e outros)…',
  optionWithSample: '{{option}}: {{sample}}',
  reportDetails: 'Loja, empresa e data',
  printReport: 'Imprimir relatório',
  printReportDetail: 'Para assinar ou salvar como PDF',
  downloadStockFile: 'Baixar o arquivo de estoque',
};
