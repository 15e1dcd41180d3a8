export default {
  detailedChoice: '{{label}}（{{detail}}）',
  empty: '商品マスタがありません。',
  file: 'ファイル',
  firstIssues:
    '{{totalCount, number}}件のうち最初の{{listedCount, number}}件です。',
  imported: '取込日時',
  importMaster: '商品マスタを取り込む…',
  items: '品目数',
  itemsLoaded_other: '{{count, number}}品目を取り込みました。',
  itemsToLoad: '取り込む品目数',
  line: '行',
  loadedMaster: '現在の商品マスタ',
  loadedMasterFooter:
    '商品マスタ（CSVまたはExcelファイル）から、棚卸データの商品名、売価、部門を取得します。新しく取り込むと置き換わります。',
  reason: '理由',
  rowsRejected_other: '{{count, number}}行はエラーのため取り込んでいません。',
  labelPatterns: {
    add: 'パターンを追加',
    footer:
      '金額が一致するよう、端末と同じパターンにしてください。数字は固定値、Iは商品コード、Pは価格（通貨の最小単位）、Wは重量（1/1000単位）、Xは無視する桁、Cはチェックデジットです。',
    pattern: 'パターン',
    preset: 'プリセットから選択',
    remove: '{{pattern}}を削除',
  },
};
