export default {
  title: '編集',
  item: '商品',
  amount: '金額 {{amount, amount}}',
  quantityIn: '数量（{{unit}}）',
  source: {
    scan: '{{createdAt, dateTime}}にスキャン',
    manual: '{{createdAt, dateTime}}に手入力',
    previous: '{{createdAt, dateTime}}に直前の商品へ追加',
  },
  delete: '明細を削除',
  deleteQuestion: 'この明細を削除しますか？',
  confirmDelete: '削除する',
  pricing: {
    add: '売価を登録',
    header: {
      priceLine: '売価明細',
      addedItem: '商品マスタに未登録',
      missingPrice: '商品マスタに売価なし',
      listedTwice: 'またはコード自体に売価を登録',
    },
    sharedHelp: 'この商品の全明細に適用されます。',
    candidates: 'どの商品ですか？',
    candidatesHelp:
      '同じコードの商品が複数あります。この明細でカウントした商品を選んでください。',
    optional: '任意',
    departmentPlaceholder: '番号または名前',
    unknownDepartment: '部門番号か、部門一覧にある名前を入力してください',
    textTooLong: '{{max}}文字以内で入力してください',
  },
};
