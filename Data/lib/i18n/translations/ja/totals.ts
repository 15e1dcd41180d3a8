export default {
  title: '集計',
  empty: '商品をカウントすると、その合計がここに表示されます。',
  startCounting: 'カウントを開始',
  exportCsv: 'CSVを出力',
  cancelExport: '出力をキャンセル',
  grandTotal: '総合計',
  labelledFigure: '{{label}} {{figure}}',

  unpricedCount: '売価なし{{entryCount, number}}件',
  uncostedCount: '原価なし{{entryCount, number}}件',
  viewSelector: '表示',
  views: {
    sections: '棚番別',
    departments: '部門別',
    variance: '棚卸差異',
  },
  sections: {
    areas_other: 'エリア',
    sections_other: '棚番',
    entries_other: '明細',
    overallDifference: '業者カウントとの比較',
    noEntries: '明細なし。再カウント用に業者の数値を残しています。',
    noPriceTitle: '「不明」は売価のない明細です',
    noPriceMessage:
      'そのコードを含む商品マスタを取り込むと、金額が計算されます。再カウントは不要です。',
  },
  departments: { edit: '部門名と値入率' },
  variance: {
    empty: '帳簿在庫のある商品をカウントすると、ここに差異が表示されます。',
    noMatch: '棚卸差異に「{{query}}」に該当する商品はありません。',
    netDifference: '差異合計',
    summary_other:
      '{{count, number}}品目（売価）：不足{{shortage, amount}}、過剰{{overage, amount}}',
    counted: '実棚{{counted, number}}、帳簿{{book, number}}',
    notCounted: '未カウント、帳簿{{book, number}}',
    omittedUnknown_other: '対象外：商品マスタにない明細{{count, number}}件。',
    omittedNoBook_other: '対象外：帳簿在庫が未設定の明細{{count, number}}件。',
    omittedPriceLines_other: '対象外：売価明細{{count, number}}件。',
  },
  section: {
    empty: 'この棚番には明細がありません。「棚卸」タブでカウントしてください。',
    delete: '棚番を削除',
    deleteQuestion_other:
      '{{location}}の明細{{count, number}}件を削除しますか？',
    deleteQuestionWithReference_other:
      '{{location}}の明細{{count, number}}件を削除しますか？業者カウントは残ります。',
    confirmDelete: '削除する',
    deleted: '棚番{{location}}を削除しました',
  },
  reference: {
    row: '棚卸業者のカウント',
    title: '業者カウント',
    ownCount: '{{location}}の自店カウント',
    label: { quantity: '業者の数量', amount: '業者の金額' },
    optional: '任意',
    help: 'この棚番の棚卸業者の数値を入力すると、自店のカウントと比較できます。',
    noPrices: '金額は、この棚番の商品の売価が商品マスタにあると比較されます。',
    notSaved: {
      quantity: '業者の数量を保存できません',
      amount: '業者の金額を保存できません',
    },
  },
  figureErrors: {
    wholeQuantity: '{{example, number}}のように整数で入力してください',
    decimalQuantity:
      '{{example, number}}のように小数第3位までで入力してください',
    amount: '{{example, price}}のように金額を入力してください',
    price: '{{example, price}}のように売価を入力してください',
    ambiguous:
      '{{text}}は2通りに読めます。{{first, price}}か{{second, price}}と入力してください。',
  },
  comparison: {
    quantity: '数量の差',
    amount: '金額の差',
    withRatio: '{{difference}} ({{ratio}})',
    withTinyRatio: '{{difference}} ({{ratio, percent}}未満)',
    basis_other:
      '自店{{counted}}、業者{{reference}}（棚番{{count, number}}件）',
    incomplete_other: '売価のない明細{{count, number}}件を含みません',
  },
  rename: {
    title: { area: 'エリア名変更', section: '棚番変更' },
    newName: '変更後',
    rename: '変更',
    merge: '統合',
    areaHelp: 'エリア「{{area}}」の名前を、そのすべての棚番で変更します。',
    sectionHelp: 'エリア「{{area}}」の棚番「{{section}}」だけを変更します。',
    hasEntries: {
      area_other: 'エリア「{{name}}」に明細{{count, number}}件あり',
      section_other: '棚番「{{name}}」に明細{{count, number}}件あり',
    },
    mergeMessage:
      '統合すると、「{{name}}」の明細がそこに移動します。元には戻せません。',
    referenceTitle: '統合後は業者カウントを確認',
    referenceMessage:
      '統合した棚番の業者カウントは、入力済みの数値の合計になります。片方にしかない場合も同様です。',
  },
  unpriced: {
    row: '売価のない商品',
    title: '売価なし',
    help: 'タップして売価を登録すると、その商品の全明細に適用されます。',
    empty: 'カウントしたすべての商品に売価があります。',
    moreSections_other: '{{location}}、ほか棚番{{count, number}}件',
    previousItem: '直前のスキャン：{{description}}',
    nextItem: '直後のスキャン：{{description}}',
  },
  item: {
    title: '商品',
    missing: 'この商品は現在の商品マスタにありません。',
    count: 'この商品をカウント',
    sharedCodes:
      '同じコードの商品がほかにあります。この商品に固有のコードを付けて、商品マスタを取り込み直してください。',
    otherCodes: 'ほかのコード',
    counted: '実棚数量',
    book: '帳簿在庫',
    difference: '差異',
    retailDifference: '差異金額（売価）',
    costDifference: '差異金額（原価）',
    packOf: '帳簿上はこの商品{{size, number}}点に換算',
    countedIn: 'カウントした棚番',
    notCounted: 'この商品はどの棚番でもカウントされていません。',
  },
};
