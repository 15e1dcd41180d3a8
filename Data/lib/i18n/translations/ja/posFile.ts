export default {
  title: '在庫ファイル',
  rowCount_other: '{{count, number}}行',
  chooseFile: '出力したファイルを選択',
  chooseAnotherFile: '別のファイルを選択',
  fileHelp:
    '店舗システムから商品一覧か在庫一覧をCSVまたはExcelで出力してください。数量以外の列もそのまま戻るため、最新のファイルを使ってください。',
  preparing: '棚卸データと照合中…',

  labels: {
    system: 'システム',
    file: 'ファイル',
    sheet: 'シート',
    encoding: '文字コード',
    codeColumn: 'コードの列',
    quantityColumn: '数量の列',
    storeColumn: '店舗の列',
    location: 'ロケーション',
    store: '店舗',
    currentPrices: '売価',
    separator: '区切り文字',
    decimalSeparator: '小数点',
  },
  questions: {
    encoding: '正しく読めるのはどれですか？',
    sheet: 'カウントした在庫はどのシートにありますか？',
    codeColumn: '商品コードはどの列ですか？',
    quantityColumn: '数量をどの列に記入しますか？',
    storeColumn:
      'このファイルには複数の店舗が含まれている可能性があります。店舗はどの列ですか？',
    location: 'どのロケーションをカウントしましたか？',
    store: 'どの店舗をカウントしましたか？',
    currentPrices:
      'このファイルを取り込むと、商品マスタと異なる売価も設定されます。現在の売価はどちらですか？',
    separator: '2つの列を何で区切りますか？',
    decimalSeparator: '店舗システムの小数点はどちらですか？',
  },
  convertedSheet: '{{sheet}}（CSVで出力）',
  unnamedColumn: '{{number}}列目',
  noStoreColumn: 'なし（1店舗のみのファイル）',
  allLocations: 'すべて（別々の店舗ではない）',
  currentPrices: {
    file: 'このファイル（{{code}}は{{text}}）',
    master: '商品マスタ（{{code}}は{{price, price}}）',
  },
  separators: {
    comma: 'カンマ',
    semicolon: 'セミコロン',
    tab: 'タブ',
    pipe: '縦棒',
  },
  decimalSeparators: { point: 'ピリオド：12.5', comma: 'カンマ：12,5' },

  review: {
    warningTitle: '各商品の在庫数を上書きします',
    warning:
      'バックヤードを含むすべての場所で対象商品をカウントした場合のみ、このファイルを取り込んでください。在庫を0にする行：{{zeroedCount, number}}行。カウント済みで出力されない商品：{{omittedCount, number}}品目。',
    noRowsTitle: '出力する行がありません',
    noRows:
      'カウントした商品に該当する行がありません。コードが一致しているか確認してください。',
    rows: '出力する行',
    zeroHelp:
      '未カウント商品の在庫を0にするのは、全数をカウントした部門だけです。ほかの在庫は変わりません。',
    showAll: '全{{total, number}}件を表示',
  },
  lists: {
    zeroedLines: {
      title: '在庫を0にする商品（{{total, number}}件）',
      footer:
        '全数をカウントした部門の未カウント商品、数量0の商品、単品に換算したケースです。',
    },
    unmatchedLines: {
      title: 'カウント済み・該当行なし（{{total, number}}件）',
      footer: 'これらは出力されません。店舗システムに手入力してください。',
    },
    ambiguousLines: {
      title: 'カウント済み・コード重複（{{total, number}}件）',
      footer:
        'コードが複数の行や商品に該当するため、出力されません。店舗システムに手入力してください。',
    },
    fractionalLines: {
      title: 'カウント済み・数量が小数（{{total, number}}件）',
      footer:
        '店舗システムが整数の数量しか受け付けないため、出力されません。店舗システムに手入力してください。',
    },
    orphanedLines: {
      title: 'カウント済み・先頭バリエーションなし（{{total, number}}件）',
      footer:
        'バリエーションには同じ商品の先頭バリエーションの行が必要ですが、ファイルに含まれないため出力されません。その部門の全数をカウントした場合は、上で選んでください。それ以外は店舗システムに手入力してください。',
    },
  },
  priceLines: {
    title: '売価明細は出力されません',
    matched:
      '売価明細では商品を特定できないため、次の部門の在庫は0にしません：{{departments}}。',
    unmatched:
      '売価明細のある次の部門が商品マスタにないため、どの在庫も0にしません：{{departments}}。部門一覧で、商品マスタと同じ部門名にしてください。',
  },

  errors: {
    malformedRow:
      '{{line}}行目に余分な引用符があるか、見出しよりセルが多いため、数量が別の列に入るおそれがあります。ファイルを出力し直すか、その行を修正してください。',
    noMaster:
      'このファイルには商品マスタのコードを使います。先に商品マスタを取り込むか、商品別のCSVを出力してください。',
    noTable:
      'コードと数量のある表が見つかりません。店舗システムから出力した商品一覧か在庫一覧を選んでください。',
    oldPrices:
      'このファイルでは古い売価に戻ってしまいます。店舗システムから出力し直して、新しいファイルを選んでください。',
    shopifyAvailable:
      'このShopifyのファイルは販売可能数を設定するため、販売済みで棚に残っている商品が再び販売されてしまいます。すべての状態を含めて在庫をエクスポートしてください。',
    shopifyProducts:
      'これはShopifyの商品エクスポートです。一部だけを取り込むと、バリエーションが削除されることがあります。「商品管理」>「在庫」>「エクスポート」のファイルを選んでください。',
    trial:
      '試用版は最初の{{limit, number}}件しか出力しないため、店舗の在庫が実際より少なくなります。このファイルを作成するには、制限を解除してください。',
    unreadable: 'ファイルを読み込めませんでした。選び直してください。',
  },
};
