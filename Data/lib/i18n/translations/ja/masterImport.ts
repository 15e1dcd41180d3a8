export default {
  file: {
    damagedWorkbook:
      'このブックは破損しているか不完全です。保存またはダウンロードし直してください。',
    legacyWorkbook:
      '古い形式（.xls）か、パスワード付きのExcelブックです。パスワードなしの.xlsxかCSVで保存してください。',
    lineTooLong:
      '{{limit, number}}文字を超える行があります。CSVで保存し直してください。',
    noItems: 'このファイルには商品がありません。',
    noLoadableRow:
      '取り込める行がありません。列の割り当てとエラー行を確認してください。',
    oneColumn:
      '列が1つしかありません。カンマ、セミコロン、タブ、縦棒のいずれかで列を区切ってください。',
    otherArchive:
      'ZIPファイルか、対応していない表計算ファイルです。.xlsxかCSVで保存し直してください。',
    pdf: 'このファイルはPDFです。CSVで保存し直してください。',
    secondTable:
      '{{line}}行目から列の異なる別の表が始まっています。すべての行の列をそろえてください。',
    tooLarge: 'ファイルが上限の{{limit, number}} MBを超えています。',
    tooLargeUnpacked:
      'このブックは展開すると上限の{{limit, number}} MBを超えます。CSVで保存し直してください。',
    tooManyColumns: '列数が上限の{{limit, number}}列を超えています。',
    tooManyRows: '行数が上限の{{limit, number}}行を超えています。',
    unclosedQuote:
      '{{line}}行目の引用符（"）が閉じられていないため、以降の行を読み取れません。引用符を削除するか閉じてください。',
    wrongEncoding:
      'このファイルの文字コードは{{encoding}}ではありません。保存時の文字コードを選んでください。',
  },
  encodings: {
    'utf-8': 'UTF-8',
    'windows-1252': '西欧（Windows-1252）',
    'utf-16le': 'UTF-16',
    'utf-16be': 'UTF-16ビッグエンディアン',
    macintosh: '西欧（Mac Roman）',
    'windows-1250': '中欧（Windows-1250）',
    'windows-1251': 'キリル文字（Windows-1251）',
    'windows-1253': 'ギリシャ語（Windows-1253）',
    'windows-1254': 'トルコ語（Windows-1254）',
    'windows-1255': 'ヘブライ語（Windows-1255）',
    'windows-1256': 'アラビア語（Windows-1256）',
    'windows-1257': 'バルト諸語（Windows-1257）',
    'windows-1258': 'ベトナム語（Windows-1258）',
    'windows-874': 'タイ語（Windows-874）',
    shift_jis: '日本語（Shift_JIS）',
    gb18030: '簡体字中国語（GB18030）',
    big5: '繁体字中国語（Big5）',
    'euc-kr': '韓国語（EUC-KR）',
  },
  questions: {
    baseItem:
      '商品{{code}}は{{baseCode}}の{{size, number}}個分になりますが、売価からはケースと判断できません。ケースの中身の単品コードの列を選ぶか、ケースでなければ「なし」を選んでください。',
    centCosts:
      '{{line}}行目の原価「{{text}}」は、そのままの金額にもセント単位にも読めます。どちらですか？',
    centPrices:
      '{{line}}行目の「{{text}}」は、そのままの金額にもセント単位にも読めます。どちらですか？',
    code: 'バーコードまたは商品コードはどの列ですか？',
    cost: '原価はどの列ですか？',
    decimalSeparator:
      '{{line}}行目の「{{text}}」は、桁区切りにも小数にも読めます。小数点の記号を選んでください。',
    notCents:
      '売価に小数があるか、通貨に小数がないため、セント単位にはできません。',
    onHand: 'この店舗の帳簿在庫はどの列ですか？',
    packSize: 'ケースの入数はどの列ですか？',
    price: '売価はどの列ですか？',
    packStock:
      'ケース{{code}}の在庫は{{quantity, number}}、その単品の在庫は{{baseQuantity, number}}です。同じ在庫が二重に記載されている可能性があります。ケースと単品の在庫を合算しますか？',
    quantitySeparator:
      '{{line}}行目の数量「{{text}}」は、桁区切りにも小数にも読めます。数量の小数点の記号を選んでください。',
    repeatedStock:
      'コード{{code}}が複数の行にあり、在庫は{{earlierQuantity, number}}と{{quantity, number}}です。重複するコードの在庫を合算しますか？',
    sheet: 'データのあるシートが複数あります。商品の一覧はどれですか？',
    sheetPrices:
      'コード{{code}}の売価は、{{earlierSheetName}}では{{earlierPrice, price}}、{{sheetName}}では{{price, price}}です。現在の売価のシートを選ぶか、ファイルを修正してください。',
    splitPrice:
      '{{line}}行目の「{{text}}」は、1つの売価にも2つの列にも読めます。1つの売価なら、セミコロン区切りで保存し直してください。2つの列なら、小数点にピリオドを選んでください。',
  },
  optionNames: {
    addsPackStock: 'ケースの在庫',
    addsRepeatedStock: '重複行の在庫',
    baseItem: '単品コード',
    code: 'コード',
    cost: '原価',
    decimalSeparator: '小数点',
    department: '部門',
    description: '商品名',
    encoding: '文字コード',
    fallbackCode: '第2コード',
    hasCentCosts: '原価の単位',
    hasCentPrices: '売価の単位',
    onHand: '帳簿在庫',
    packSize: '入数',
    price: '売価',
    quantitySeparator: '数量の小数点',
    sheetIndexes: 'シート',
    unit: '単位',
  },
  options: {
    addPackStockDetail: '単品とは別にケースの在庫がある場合',
    addStock: '合算する',
    addStockDetail: 'ロットや保管場所ごとに行がある場合',
    allSheets: 'すべてのシート',
    cents: 'セント単位',
    comma: 'カンマ（1.234,50）',
    fieldColumn: '{{field}}：{{column}}',
    hasHeader: '見出し行あり',
    lastStock: '最後の行を使う',
    lastStockDetail: '前の行をあとの行で上書きする場合',
    noColumn: 'なし',
    noPrice: '売価なし',
    noPriceDetail: '在庫一覧や原価一覧の場合',
    numberedColumn: '{{number}}列目',
    omitsCheckDigits: 'チェックデジットなし',
    point: 'ピリオド（1,234.50）',
    sameStock: '一度だけ計上する',
    sameStockDetail: '単品の在庫にケース分が含まれている場合',
    wholePrices: 'そのままの金額',
  },
  rows: {
    circularPack:
      '単品{{code}}とケースの参照が循環しているため、この商品は単品に換算しません',
    destroyedCode:
      'コード{{code}}の桁が表計算ソフトで失われています。コードを文字列にして出力し直してください',
    emptyCode: 'コードが空欄です',
    emptyPrice: '売価が空欄です',
    invalidPackSize:
      '単品{{code}}に対する入数が空欄か0以下のため、この商品は単品に換算しません',
    invalidPrice: '売価「{{text}}」は数値ではありません',
    longCode: 'コードが{{limit, number}}桁を超えています',
    notCents: '売価「{{text}}」はセント単位の整数ではありません',
    notDecimalComma: '売価「{{text}}」がファイルの小数点（カンマ）と合いません',
    notDecimalPoint:
      '売価「{{text}}」がファイルの小数点（ピリオド）と合いません',
    repeatedPackStock:
      '帳簿在庫が単品{{code}}の在庫と重複しているため、一度だけ計上します',
    replacedPrice:
      'コード{{code}}が重複しているため、売価は{{earlierPrice, price}}ではなく{{price, price}}になります',
    sharedCode:
      'コード{{code}}は別の商品にも使われているため、スキャンでは区別できません',
    strayQuote: '余分な引用符（"）で列がずれています',
    tooFewColumns:
      '{{expected, number}}列必要ですが、{{actual, number}}列しかありません',
    tooManyCodes: 'この商品のコードが{{limit, number}}個を超えています',
    tooManyColumns:
      '列が多すぎます。区切り文字を含む値が引用符で囲まれていない可能性があります',
    unknownBaseItem:
      '単品{{code}}が未登録か重複しているため、この商品は単品に換算しません',
    unchosenCost: '原価「{{text}}」は選択した列にないため、原価なしとします',
    unchosenOnHand:
      '帳簿在庫「{{text}}」は選択した列にないため、未設定とします',
    unreadableCost: '原価「{{text}}」を読み取れないため、原価なしとします',
    unreadableOnHand: '帳簿在庫「{{text}}」を読み取れないため、未設定とします',
  },
  skippedRows: {
    component: '上の商品の別の構成品（上の商品は単品に換算しません）',
    continuation: '上の商品の続き',
    repeatedHeader: '見出し行の繰り返し',
    title: 'タイトル行',
    total: '合計行',
    unknownHeader: '見出し行として使用',
  },
  report: {
    duplicates: '重複',
    firstRows: '先頭の行',
    line: '{{line}}行目',
    loaded: '取込済み',
    rejected: 'エラー',
    sheetReason: '{{sheetName}}：{{reason}}',
    toLoad: '取込対象',
  },
  issueGroups: {
    ignored: '無視した値',
    rejected: 'エラー行',
    skipped: 'スキップした行',
  },
  issueKinds: { ignored: '取込', rejected: 'エラー', skipped: 'スキップ' },
  form: {
    centsFooter:
      '売価がすべて整数です。店舗システムによっては、2.49を249と出力します。',
    columns: '列の割り当て',
    columnsFooter:
      '部門、原価、帳簿在庫があると、「集計」で部門別と棚卸差異を確認できます。',
    moreColumnsFooter:
      'SKUなどの第2コードでも商品を特定できます。ケースは単品に換算して帳簿と比較します。',
    fileFormat: 'ファイル形式',
    fileFormatFooter:
      '店舗システムによっては、バーコードの末尾1桁（チェックデジット）を省略します。',
    import: '取込',
    rememberedColumns: '前回と同じ列の割り当てです',
  },
  screen: {
    checkFirstRows: 'コードと売価を確認して、「取込」をタップしてください。',
    choiceNeeded: '選択が必要です',
    choose: '選択',
    chooseAnotherFile: '別のファイルを選択',
    duplicatesKept: '重複するコードは、最後の行を取り込みました。',
    duplicatesAdded:
      '重複するコードは、最後の行を取り込み、在庫を合算しました。',
    imported: '商品マスタを取り込みました',
    notImported: '取り込めませんでした',
    reading: '{{fileName}}を読み込み中…',
    replacesItems_other:
      '取り込むと、現在の{{count, number}}品目は置き換わります。棚卸データは残ります。',
    rowsToCheck: '確認が必要な行',
    saveFailed:
      '新しい商品マスタを保存できなかったため、何も変更していません。端末の空き容量を増やしてから、取り込み直してください。',
    saving: '商品を保存中…',
    title: '商品マスタ',
    unlistedRows_other: 'ほか{{count, number}}行',
    unreadableFile:
      'ファイルを読み込めませんでした。この端末にコピーを保存してから、選び直してください。',
  },
};
