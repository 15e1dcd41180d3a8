export default {
  notExportable:
    'Exports need at least one counted entry, and nothing that waits for your answer.',
  notReady:
    'The files and the report are ready once a count has arrived and nothing waits for you.',
  checkBeforeLeaving: 'Check the count before you leave the store.',
  seeWarnings_one: 'See {{count, number}} warning',
  seeWarnings_other: 'See {{count, number}} warnings',
  omissions: {
    title: 'May be missing from the total ({{total, number}})',
    unfinishedPhone: 'This phone has not finished, and may hold more entries.',
    accept: 'Export anyway: I accept that the total may be wrong',
  },
  preparing: 'Preparing…',
  downloads: {
    workbook: {
      label: 'Excel workbook',
      detail: 'Totals, items and entries, with costs and who counted',
    },
    detailedCsv: { label: 'Detailed CSV', detail: 'One row per entry' },
    summarizedCsv: { label: 'Summarized CSV', detail: 'One row per item' },
    detailedAsc: {
      label: 'Detailed ASC',
      detail: 'Fixed width, one line per entry',
    },
    summarizedAsc: {
      label: 'Summarized ASC',
      detail: 'Fixed width, one line per item',
    },
  },
  fillInExport:
    "Fill in the system's own export (Square, Shopify, Loyverse and others)…",
  optionWithSample: '{{option}}: {{sample}}',
  reportDetails: 'Store, company and date',
  printReport: 'Print report',
  printReportDetail: 'To sign, or to save as PDF',
  downloadStockFile: 'Download the stock file',
} as const;
