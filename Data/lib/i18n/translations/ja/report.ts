export default {
  title: '棚卸表',
  details: {
    storeName: '店舗名',
    companyName: '棚卸実施会社',
    valuationDate: '棚卸基準日',
    countingPeriod: '実施日時',
  },
  timeRange: '{{start, dateTime}}〜{{end, dateTime}}',
  totalAtRetail: '棚卸高（売価）',
  totalAtCost: '棚卸高（原価）',
  total: '合計',
  roundingDifference: '端数調整',
  pageNumber: '{{pageNumber, number}} / {{pageCount, number}}ページ',
  trialNotice:
    '試用版：棚卸データの一部です。明細{{entryCount, number}}件のうち、最初の{{includedCount, number}}件のみを集計しています。',
  tooManyLines:
    '商品一覧が{{lineCount, number}}行になり、棚卸表の上限の{{limit, number}}行を超えます。Excelブックならすべて出力できます。',

  columns: {
    amountAtCost: '原価金額',
    amountAtRetail: '売価金額',
    book: '帳簿在庫',
    change: '修正内容',
    costDifference: '差異金額（原価）',
    counted: '実棚数量',
    countedBy: '担当者',
    difference: '差異数量',
    entries: '明細数',
    items: '品目数',
    lineNumber: 'No.',
    locations: '保管場所',
    reason: '理由',
    retailDifference: '差異金額（売価）',
    time: '日時',
    uncostedEntries: '原価なしの明細数',
    unitCost: '原単価',
    unitPrice: '売単価',
    unpricedEntries: '売価なしの明細数',
  },

  summary: {
    continued: '集計は次のページに続きます。',
    noValue: '金額に含まれない商品',
    noPrice: '売価なし（売価の棚卸高に含まず）',
    noCost: '原価なし（原価の棚卸高に含まず）',
    counterName: '棚卸実施者（氏名）',
    storeRepresentativeName: '店舗責任者（氏名）',
    signature: '署名・押印',
    signatureDate: '日付',
  },

  list: {
    pageTotal: 'ページ小計',
    lineTotal: '全ページ計',
    closingLine: '以上、全{{lineNumber}}行（以下余白）',
  },

  sheets: {
    summary: '概要',
    departments: '部門別',
    areas: 'エリア別',
    sections: '棚番別',
    items: '商品別',
    entries: '明細',
    variance: '棚卸差異',
    noPrice: '売価なし',
    adjustments: '修正履歴',
  },

  settings: {
    datePattern: 'YYYY-MM-DD',
    optional: '任意',
    dateFooter:
      '日付は2027-12-31の形式で入力します。空欄なら最後の明細の日付になります。店舗名と日付は今回の棚卸限りです。',
    invalidDate: '日付は2027-12-31のように年-月-日で入力してください',
    nameTooLong: '{{limit, number}}文字以内で入力してください',
    list: '商品一覧',
    listBases: {
      none: '付けない',
      cost: '原価で記載',
      retail: '売価で記載',
    },
    listFooter:
      '1品目を1行とし、連番付きで{{limit, number}}行まで記載します。超える場合はExcelブックを使ってください。',
    paper: '用紙',
    paperSizes: { a4: 'A4', letter: 'レター' },
  },
};
