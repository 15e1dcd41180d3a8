export default {
  screen: {
    emptyList: '明細はまだありません。エリアと棚番を入力してスキャンします。',
    previousItem: '直前の商品',
    ready: '読取待ち',
    readyForPrice: '例：{{example, price}}*24',
    required: '必須',
  },
  scanField: {
    label: 'スキャン入力欄',
    resume: 'タップしてスキャンを再開',
    scan: 'スキャン',
  },
  panel: {
    empty: '最新の明細を表示します',
    newestEntry: '最新の明細：{{name}}、数量{{quantity}}',
    runningTotal_other: '累計：{{count, number}}点、金額{{amount}}',
    sectionUnits: 'この棚番の点数',
  },
  entry: {
    quantityWithUnit: '{{quantity, number}} {{unit}}',
    unitPrice: '売価{{price, price}}',
  },
  priceDepartment: {
    named: '売価入力：{{name}} ({{number}})',
    numbered: '売価入力：部門{{number}}',
    stop: '終了',
  },
  prompts: {
    confirmation: {
      title: '確認のため再スキャン',
      noMaster: '商品マスタがありません',
      notInMaster: '商品マスタに未登録です',
    },
    newCount: {
      title: '新しい棚卸ですか？',
      exportedEntries_other: '{{count, number}}件出力済',
      no: 'いいえ (-)',
      yes: 'はい',
    },
    quantity: {
      title: '数量を入力',
      titleWithUnit: '数量を入力（{{unit}}）',
      hint: 'Enterで確定',
    },
    quantityOrCode: {
      title: '数量か商品かを選択',
      item: '商品 (*)',
      quantity: '数量 (+)',
    },
  },
  removedEntry: {
    title: '明細を削除しました',
    message: '{{name}} × {{quantity, number}}。++ で元に戻せます。',
    restore: '元に戻す',
  },
  notCounted: {
    title: '未計上',
    all: '全{{rowCount, number}}件',
    dismissAll: 'すべて消去',
    dismissRow: '{{name}}を消去',
    dismissed_other: '{{count, number}}件を消去しました',
    empty:
      '未計上のスキャンはありません。計上されなかったスキャンがここに表示されます。',
    keyedAfter: '{{text}}（{{name}}のあとに入力）',
  },
  notices: {
    automaticOneReplaced:
      'スキャン時の数量1を{{quantity, number}}に置き換えました',
    cancelled: 'キャンセルしました。{{text}}は未計上です。',
    confirmedAgain_other:
      '{{code}}は、スキャン2回につき1点で{{count, number}}点を計上しました。残りは +4 のように、+ と点数で入力してください。',
    quantityExpectedHint:
      '数量は1つの数値で入力してください。売価明細を入力するには、入力待ちをキャンセルするか「直前の商品」をオフにしてください。',
    previousItemOff: '「直前の商品」はオフです',
    quantityChanged:
      '数量を{{oldQuantity, number}}から{{quantity, number}}に変更しました',
    strayQuantityHint:
      '最新の明細を変更するには *{{text}} と入力し、追加するには「直前の商品」をオンにしてください。',
    unlistedDepartment: '部門{{number}}は部門一覧にありません',
  },
  errors: {
    alreadyPriced: '最新の明細にはすでに売価があります',
    answerFirst:
      '先に{{digits}}について、数量なら +、商品なら * を押してください',
    invalidDepartment: '//5 のように部門番号だけを入力してください',
    noAmendableEntry:
      '先に商品をスキャンしてください。以前の明細はタップして変更できます。',
    noPrompt: 'キャンセルする入力待ちはありません',
    noRemovedEntry: '元に戻せる明細はありません',
    promptIsOpen: '先に入力を済ませるか、マイナスキーでキャンセルしてください',
  },
  rejections: {
    codesDoNotMatch: 'コードが一致しません',
    interrupted: 'スキャンが中断されました',
    joinedPriceLine: '売価明細の前にEnterが押されていません',
    lengthNotAllowed: '桁数が範囲外です',
    missingEnter:
      'キー入力のあと、Enterを押さずにスキャンしました。もう一度スキャンしてください。',
    newCountUnanswered: '先に、新しい棚卸かどうかを選んでください',
    noEnterSuffix:
      'コードのあとにEnterが送られませんでした。「設定」の「スキャナーテスト」で確認してください。',
    noLastItem: '直前の商品がありません。先に商品をスキャンしてください。',
    noLocation: '先にエリアと棚番を入力してください',
    noPriceDepartment:
      '売価でカウントするには、先に //5 のように部門を入力してください',
    noQuantity: '数量が入力されませんでした',
    notConfirmed: '2回目のスキャンがありませんでした',
    otherScreen: 'スキャンは「棚卸」画面でのみ計上されます',
    quantityExpected: '売価明細ではなく数量を入力してください',
    quantityOrCodeUnanswered: '「数量か商品かを選択」が未回答です',
    scanningPaused:
      'スキャンは一時停止中でした。スキャン入力欄をタップして再開してください。',
    strayQuantity: '数量の入力を待っている商品はありません',
    unlikelyCode:
      'このコードの商品はありません。計上するには「スキャン」をタップして入力してください。',
  },
  quantityErrors: {
    barcode: '{{rule}}。今の入力はバーコードです。',
    fraction:
      '{{rule}}。小数を使うには、「設定」で「小数の数量」をオンにします。',
    grouping:
      '{{rule}}。桁区切りか小数点かを判別できません。整数は区切らずに、小数は末尾に0を足して入力します。',
    malformed: '{{rule}}。今の入力は数値ではありません。',
    tooManyDecimals: '{{rule}}。小数は第{{decimals}}位までです。',
  },
  priceErrors: {
    malformed:
      '売価として読み取れません。{{example, price}}のように入力してください。',
    noSeparator: '売価には{{example, price}}のように小数点が必要です',
    tooManyDecimals:
      '売価の小数の桁が多すぎます。{{example, price}}のように入力してください。',
    unconfirmedCurrency:
      '小数点なしで売価を入力するには、「設定」で通貨を確定してください',
  },
};
