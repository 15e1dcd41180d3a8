export default {
  language: {
    title: '言語',
    sameAsPhone: '端末と同じ',
    sameAsBrowser: 'ブラウザと同じ',
    notSaved:
      '言語を保存できませんでした。空き容量を増やしてから、再試行してください。',
    footer: '数値と日付は端末の地域設定に従います。翻訳は機械翻訳です。',
  },
  reportLanguage: {
    title: '棚卸表とブックの言語',
    sameAsApp: 'アプリと同じ',
    sameAsPage: 'このページと同じ',
  },
  currency: {
    title: '通貨',
    notSet: '未設定',
    notConfirmed: '未確定',
    choose: '通貨を選択…',
    footer: '通貨によって売価の小数の桁数が決まります。金額は換算しません。',
    search: '検索',
    searchPlaceholder: '通貨名またはコード',
    noMatch: '該当する通貨がありません。',
    checkingTotal: '合計を確認中…',
    totalStays: '{{code}}にしても合計は変わりません',
    totalChanges:
      '{{code}}にすると、合計が{{oldTotal, price}}から{{newTotal, price}}に変わります',
    confirmForLabels:
      '先に通貨を確定してください。ラベルの価格の読み方は通貨で決まります。',
  },
};
