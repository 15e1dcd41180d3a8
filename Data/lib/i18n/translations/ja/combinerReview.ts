export default {
  sectionRange: '{{firstSection}}〜{{lastSection}}',
  nothingCounted: 'まだ明細がありません。',
  departmentsHelp: '端末で売価入力をするときの部門番号を使ってください。',
  statuses: {
    notStarted: '未着手',
    counted: 'カウント済み',
    conflict: '重複あり',
    recount: '要再カウント',
    verified: '検数済み',
    empty: '空棚',
  },
  board: {
    done: '{{ratio, percent}}完了',
    doneSections_other:
      '計画の棚番{{count, number}}件中{{doneCount, number}}件',
    noPlan: '計画を作ると、未着手の棚番も表示されます。',
    makePlan: '計画を作成',
    filter: '棚番を状態で絞り込む',
    all: 'すべて',
    noMatch: 'この状態の棚番はありません。',
    unplanned: '計画外',
    start: {
      title: '棚卸の準備',
      help: '計画に入れた棚番やカウントした棚番が、ここにタイルで表示されます。',
      plan: 'エリアと棚番を登録し、棚番タグを印刷する',
      master: '店舗の商品マスタを取り込む',
      phones: '端末を接続する',
    },
  },
  pace: {
    title: '担当者',
    help: 'ペースは、各端末の最初の明細から最後の明細までの時間で計算します。',
    lastSection: '最後の棚番',
    lastEntry: '最終入力',
    entriesPerHour: '1時間あたりの明細数',
  },
  comparison: {
    title: '前回の棚卸',
    help: 'この店舗の以前の棚卸を選ぶと、増減を確認できます。',
    compareWith: '比較対象',
    sections: '棚番別の増減',
    departments: '部門別の増減',
    noDepartments: 'どちらの棚卸にも部門がありません。',
    previous: '前回',
    current: '今回',
    difference: '増減',
  },
  totals: {
    views: { section: '棚番別', area: 'エリア別', department: '部門別' },
    areas: 'エリア',
    noAreas: 'カウントしたエリアはまだありません。',
    findSection: 'エリアや棚番を検索',
    noSections: 'カウントした棚番はまだありません。',
    noSectionMatch: '該当する棚番はありません。',
    noDepartments:
      '売価でカウントするか、部門の列がある商品マスタを取り込むと表示されます。',
    costHelp:
      '原価は商品マスタの値を使い、ない場合は部門の値入率から計算します。',
  },
  section: {
    noEntries: 'この棚番には、合計に入っている明細がありません。',
    decideConflict: '重複を解決',
    marks: {
      verified: '検数済みにする',
      recount: '要再カウントにする',
      empty: '空棚にする',
    },
    removeMark: 'マークを解除',
    markHelp: 'あとで棚番の明細が変わると、マークは解除されます。',
    print: '検数表を印刷…',
    counts: '担当者',
    countDetail_other: '明細{{count, number}}件、最終入力 {{time, time}}',
    rename: '棚番変更…',
    renameTitle: '{{section}}の棚番変更',
    remove: '削除…',
    removeTitle: 'このカウントを削除',
    removeHelp_other:
      '「{{phone}}」が{{section}}でカウントした明細{{count, number}}件を、合計から除きます。',
    sheet: {
      title: '検数表：{{section}}',
      printedAt: '{{countName}}（{{time, dateTime}}時点）',
      found: '確認数量',
      checkedBy: '確認者',
      signature: '署名',
    },
  },
  verify: {
    search: '明細を検索',
    searchLabel: 'コードまたは商品名',
    searchHint:
      'コードを入力またはスキャンするか、商品名の一部を入力してください。',
    noMatch: '該当する明細はありません。',
    byValue: '検数の候補（金額の大きい順）',
    byDifference: '検数の候補（「{{name}}」からの増減の大きい順）',
    help: '棚番を開くと、店舗スタッフ用の検数表を印刷し、検数済みにできます。',
    nothingToCheck: '検数が必要な棚番は残っていません。',
  },
  adjustments: {
    correct: '修正…',
    corrected: '修正済み',
    entryTitle: '明細を修正',
    removeEntry: 'この明細を削除',
    price: '売価登録…',
    priceTitle: 'このコードに売価を登録',
    priceHelp:
      '商品マスタに売価が登録されるまで、このコードのすべての明細に適用されます。',
    reason: '理由',
    reasonHelp:
      '修正は理由とともに記録され、元に戻せます。端末の棚卸データは変わりません。',
    log: 'すべての修正',
    logHelp: '適用中の修正はExcelブックに記載されます。',
    empty:
      '修正はありません。修正するには、棚番を開くか「検数」で明細を検索してください。',
    change: '修正内容',
    questionsTitle: '修正後に変更された項目',
    questionsHelp:
      '回答するまで出力できません。それまでは端末の内容で計上します。',
    keep: '修正を維持',
    discard: '端末の内容を採用',
    statuses: {
      applied: '適用中',
      inactive: '現在は影響なし',
      questioned: '要回答',
      replaced: '再修正済み',
      undone: '取消済み',
    },
    changes: {
      quantityChanged:
        '数量を{{quantity, number}}から{{newQuantity, number}}に変更',
      entryRemoved: '数量{{quantity, number}}の明細を削除',
      entryRestored: '端末で削除された明細を数量{{quantity, number}}で維持',
      priced: '売価{{price, price}}を登録',
      sectionRenamed: '棚番を{{section}}に変更',
      sectionRemoved: 'この棚番の端末1台分のカウントを削除',
    },
    questions: {
      quantityChanged:
        'その後、「{{phone}}」が数量を{{quantity, number}}に変更しました。',
      moved: 'その後、「{{phone}}」が{{section}}に移動しました。',
      entryDeleted: 'その後、「{{phone}}」がこの明細を削除しました。',
      sectionChanged: 'その後、「{{phone}}」がこの棚番の明細を変更しました。',
      entriesAdded:
        'その後、「{{phone}}」が変更前の棚番に明細を追加しました。修正を維持すると、その明細の棚番も変更されます。',
      newLocationCounted:
        '変更後の棚番に、別のカウントが入りました。修正を維持すると、両方が合算されます。',
    },
    errors: {
      missingReason: '修正の理由を入力してください',
      otherCountLeftOut:
        'この棚番には、除外中の別のカウントがあります。先に「重複」で「このカウントも合算」を選んでから、どちらかの棚番変更や削除をしてください。',
      sameQuantity: '現在の数量と同じです',
      sameName: '現在の棚番と同じです',
      alreadyCounted:
        '{{section}}はカウント済みです。同じ棚なら、どちらかのカウントを削除してください',
      outdated: 'この棚番は更新されました。もう一度確認してください。',
    },
  },
  variance: {
    noBooks:
      '帳簿と比較するには、帳簿在庫の列がある商品マスタを取り込んでください。',
    items: '品目数',
    shortage: '不足',
    overage: '過剰',
    net: '差異合計',
    title: '差異の大きい商品',
    find: '商品を検索',
    noMatch: '該当する商品はありません。',
    onHand: '帳簿在庫',
    counted: '実棚数量',
    difference: '差異',
    omittedEntries_other:
      '明細{{count, number}}件は対象外です（売価明細、マスタ未登録のコード、帳簿在庫が未設定の商品）。',
  },
  plan: {
    title: 'エリアと棚番',
    help: '棚番タグをスキャンすると、端末がそのエリアと棚番に切り替わります。',
    empty:
      '計画はまだありません。エリアごとに、開始棚番と終了棚番を登録してください。',
    add: '棚番を追加…',
    addTitle: '棚番を追加',
    editTitle: '棚番を編集',
    firstSection: '開始棚番',
    lastSection: '終了棚番',
    rangeHelp:
      '101〜112なら12件の棚番になります。1件だけなら、終了棚番を空欄にしてください。',
    remove: '計画から削除',
    tags: 'タグ…',
    printTags_other: '棚番タグ{{count, number}}枚を印刷…',
    tagsTitle: '棚番タグ',
    tagsHelp:
      '実際のサイズで印刷して線に沿って切り、各棚番の先頭に貼ってください。',
    copy: '別の棚卸の計画をコピー…',
    copyTitle: '計画をコピー',
    copyFrom: 'コピー元',
    copyHelp: 'この棚卸の計画を置き換えます。明細は変わりません。',
    confirmCopy: 'コピー',
    errors: {
      invalidCharacter:
        'タグには /、*、+ と、かなや漢字などA〜Z以外の文字は使えません。正式な名前は「名称」に入力してください',
      invalidRange:
        '終了棚番は、開始棚番の数字だけを大きくしたものにしてください',
      tagTooLong:
        'タグに入るのは、エリアと棚番を合わせて{{max, number}}文字までです',
      tooManySections: '計画に登録できる棚番は{{max, number}}件までです',
      duplicateSection: '{{section}}はすでに計画にあります',
      noPlan: '「{{name}}」には計画がありません',
    },
  },
  checks: {
    uploads: {
      title: '確認が必要な受信データ',
      empty: '不完全と思われる受信データはありません。',
      upload: '受信データ',
      why: '理由',
    },
    gaps: {
      title: '棚番の欠番',
      help: '欠番は、カウント漏れの棚の可能性があります。',
      empty: '欠番はありません。',
      notCounted: '未カウント',
      checked: '確認済み',
      checkedLabel: '確認済み：{{section}}',
    },
    unfinished: {
      title: '未完了の棚番',
      help: '担当者にカウントを依頼するか、棚番を開いて「空棚にする」を選んでください。',
      empty: '計画の棚番はすべて完了しています。',
      noRecounts: '要再カウントの棚番はありません。',
    },
    unplanned: {
      title: '計画外の棚番',
      help: '入力ミスの可能性があります。棚番を開いて変更するか、計画に追加してください。',
      empty: 'カウントした棚番はすべて計画にあります。',
    },
    dropped: {
      title: '送信後に消えた棚番',
      help: '端末から以前に送信されましたが、その後の受信データにはありません。意図した削除や棚番変更かどうか、担当者に確認してください。',
      empty: '消えた棚番はありません。',
      lastSent: '最終送信',
    },
    unpriced: {
      title: '売価のないコード',
      help: '売価を登録するまで、金額には含まれません。',
      empty: 'すべてのコードに売価があります。',
      findIn: '現物のある棚番',
    },
    largestQuantities: '数量の大きい明細',
    largestQuantitiesHelp: 'テンキーの打ち間違いの多くは、ここで見つかります。',
    largestAmounts: '金額の大きい明細',
    noPrices: '売価のある明細はまだありません。',
    noMaster: '確認するには、商品マスタを取り込んでください。',
  },
};
