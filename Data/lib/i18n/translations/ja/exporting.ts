export default {
  tab: {
    title: '入出力',
    import: '商品マスタを取り込む',
    importHelp:
      'コード、商品名、売価が入ったCSVまたはExcelファイルを使います。',
    replaceHelp_other:
      '現在の{{count, number}}品目は、新しいファイルの内容に置き換わります。',
    exportHelp_other:
      '棚卸データ（明細{{count, number}}件）を、表計算ファイル、棚卸表、店舗システム用ファイルとして共有します。',
  },

  title: 'データ出力',
  export: '出力',
  next: '次へ',
  empty: '出力するデータがありません。先に商品をカウントしてください。',
  writing: 'ファイルを作成中…',
  recipients: {
    customer: '依頼主への提出用',
    pos: '店舗システム用',
    combiner: 'チームのパソコン用',
  },
  outputs: {
    csv: { label: 'CSV', detail: '表計算ソフトで開けるテキスト' },
    workbook: {
      label: 'Excelブック',
      detail: '集計、商品別、明細（原価付き）',
    },
    report: { label: '棚卸表', detail: '署名欄付きのPDF' },
    filledExport: {
      label: '店舗システムのファイルに記入',
      detail: 'Square、Shopify、Loyverseなど',
    },
    codeList: {
      label: 'コードと数量',
      detail: '2列のみ、区切り文字を選択可能',
    },
    asc: { label: 'ASC', detail: '在庫管理ソフト向けの固定長' },
    json: { label: 'JSON', detail: '複数の端末の合算用' },
  },
  mode: '出力単位',
  modes: {
    detailed: { label: '明細別', detail: 'エリアと棚番付きの全明細' },
    summarized: { label: '商品別', detail: '商品ごとの合計' },
  },
  exportWorkbookInstead: 'Excelブックを出力',

  result: {
    shared: '出力しました',
    failed: '出力できませんでした',
    writeFailed: 'ファイルを書き込めませんでした',
    truncated:
      '{{fileName}}には棚卸データの一部しか入っていません。すべて出力するには、制限を解除してください。',
    dismissedTitle: 'ファイルが届いたか確認してください',
    dismissed:
      '{{fileName}}を作成しましたが、共有できたかどうかを端末で確認できませんでした。',
    acknowledge: 'OK',
    included: '出力内容',
    entriesStay: '明細はこの端末に残ります。',
    exportAnother: '別のファイルを出力',
  },

  list: {
    append: '{{list}}、{{item}}',
    truncated_other: '{{list}}、ほか{{count, number}}件',
  },
  asc: {
    values: {
      area: 'エリア「{{value}}」',
      section: '棚番「{{value}}」',
      code: 'コード「{{value}}」',
      quantity: '数量「{{value}}」',
    },
    invalidValues:
      '{{values}}はASCファイルに出力できません。エリアと棚番は{{nameLength}}文字、コードは{{codeLength}}文字、数量は{{quantityLength}}桁までで、使えるのは半角の英数字と記号だけです。棚卸データを編集するか、CSVで出力してください。',
    entry: '{{location}}の{{code}}（数量{{quantity, number}}）',
    total: '{{code}}（数量{{quantity, number}}）',
    fractions:
      'ASCファイルの数量は整数のみのため、{{entries}}は出力できません。棚卸データを編集するか、CSVで出力してください。',
  },

  delete: {
    exportStatuses: {
      never: 'まだ全件を出力・送信していません',
      outdated: '全件の出力・送信後に変更があります',
      current: '全件を出力または送信済みです',
    },
    completeExports:
      '明細別のCSVとExcelブックには、すべての明細と売価が残ります。商品別のファイルや棚卸表には残りません。',
    help: '削除すると元に戻せません。「未計上」の一覧、追加した商品、棚卸業者の数値も消去されます。商品マスタと設定は残ります。',
    currentInventory: '現在の棚卸データ',
    confirmation: '{{word}}と入力',
    confirmationHint: '確認用',
    confirm: 'すべての明細を削除',
    deleted_other: '明細{{count, number}}件を削除しました',
  },
};
