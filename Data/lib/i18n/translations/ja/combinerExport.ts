export default {
  notExportable:
    '出力するには、計上済みの明細が1件以上あり、未対応の項目がないことが必要です。',
  notReady:
    '棚卸データを受信し、未対応の項目がなくなると、ファイルと棚卸表を出力できます。',
  checkBeforeLeaving: '退店する前に棚卸データを確認してください。',
  seeWarnings_other: '警告{{count, number}}件を確認',
  omissions: {
    title: '合計から漏れている可能性がある項目（{{total, number}}）',
    unfinishedPhone:
      'この端末は作業が完了しておらず、明細が残っている可能性があります。',
    accept: '合計が正しくない可能性を了承して出力する',
  },
  preparing: '準備中…',
  downloads: {
    workbook: {
      label: 'Excelブック',
      detail: '集計、商品別、明細（原価と担当者付き）',
    },
    detailedCsv: { label: '明細別CSV', detail: '明細ごとに1行' },
    summarizedCsv: { label: '商品別CSV', detail: '商品ごとに1行' },
    detailedAsc: { label: '明細別ASC', detail: '固定長、明細ごとに1行' },
    summarizedAsc: { label: '商品別ASC', detail: '固定長、商品ごとに1行' },
  },
  fillInExport:
    '店舗システムのファイルに記入（Square、Shopify、Loyverseなど）…',
  optionWithSample: '{{option}}：{{sample}}',
  reportDetails: '店舗名、実施会社、基準日',
  printReport: '棚卸表を印刷',
  printReportDetail: '署名用、またはPDF保存用',
  downloadStockFile: '在庫ファイルをダウンロード',
};
