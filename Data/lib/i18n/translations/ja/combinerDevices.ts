export default {
  blockers: {
    title: '合計は未確定です。対応が済むまで出力できません。',
    failedSave: '「{{name}}」の棚卸データが未保存',
    pendingDeviceCount_other: '端末{{count, number}}台を承認',
    openQuestionCount_other: '確認事項{{count, number}}件に回答',
    undecidedConflictCount_other: '重複{{count, number}}件を解決',
    priceConflictCount_other: '売価{{count, number}}件を決定',
    adjustmentQuestionCount_other: '修正{{count, number}}件を確認',
    damagedFileCount_other: '破損ファイル{{count, number}}件を確認',
  },

  pairing: {
    title: 'チームに参加',
    footer:
      '各端末でコードをスキャンするか、「入出力」>「チームに参加」でホストとPINを入力してください。PINを知っている人は誰でも商品マスタを閲覧できます。',
    address: '入力するホスト',
    pin: 'PIN',
    codeLabel: '{{host}}の参加コード',
    print: '参加コードを印刷…',
    printHelp: 'レーザースキャナーの多くは、紙は読めても画面は読めません。',
    printTitle: '「{{countName}}」に参加',
    printInstructions:
      'Shelftallyでこのコードをスキャンし、担当者名を入力して「参加」をタップしてください。',
  },

  pairedPhones: {
    title: '参加中の端末',
    footer:
      '端末を削除するとPINが変わります。その端末が送信済みのデータは、下で除外するまで合計に残ります。',
    empty: '参加した端末はまだありません。',
    lastHeard: '最終通信 {{time, dateTime}}',
    removeLabel: '「{{name}}」を削除',
    removeTitle: '「{{name}}」をチームから削除しますか？',
    removeDetail:
      '新しいPINで参加し直すまで、送信も変更の受信もできなくなります。',
    removeConfirm: '端末を削除',
    states: {
      counting: 'カウント中',
      unsent: 'カウント中（未送信あり）',
      finished: '✓ 作業完了',
      left: '✓ 作業完了・退出済み',
      removed: '削除済み',
    },
    unfinished:
      '次の端末は作業が完了していないため、合計に入っていない明細が残っている可能性があります。',
    unfinishedPhone: '{{name}}（最終通信 {{time, dateTime}}）',
  },

  countingRules: {
    title: '参加中の全端末に適用',
    footer:
      '端末は参加時にこのルールを受け取ります。変更は数秒で反映されます。',
    changeLimits: '入力範囲を変更…',
    limitsTitle: '入力範囲',
    sharingTitle: '端末に送る情報',
    sharesCosts: '原価、値入率、帳簿在庫を送る',
    sharingFooter:
      '帳簿在庫を伏せてカウントする場合は、オフのままにしてください。Shelftallyは端末とのWi-Fi通信を暗号化しません。',
  },

  receive: {
    title: '棚卸データの受信',
    footer:
      'チームに参加していない端末からも送信できます。端末の「設定」でホストとポートを入力し、「Wi-Fiで送信」をタップしてください。再送信しても二重には計上されません。',
    host: 'ホスト',
    port: 'ポート',
    noNetwork: '端末と同じWi-Fiに接続してください',
    lastConnectionTest: '最後の接続テスト',
    connectionTest: '{{deviceId}} · {{receivedAt, dateTime}}',
  },

  addFiles: {
    action: 'JSONファイルを追加…',
    adding: '追加中…',
    added_other:
      '{{fileName}}：「{{deviceName}}」の明細{{count, number}}件です。',
    duplicate: '{{fileName}}：「{{deviceName}}」から受信済みです。',
    empty:
      '{{fileName}}：「{{deviceName}}」のファイルですが、計上する明細がありません。',
    failed: '{{fileName}}を追加できませんでした。{{reason}}',
  },

  phones: {
    title: '受信済み',
    empty: '棚卸データはまだありません。端末が送信すると、ここに表示されます。',
    newPhone: '新しい端末',
    excludedPhone: '除外した端末',
    lastUpload: '{{deviceId}} · 最終受信 {{receivedAt, dateTime}}',
    name: '端末名',
    accept: '承認',
    rename: '名前を変更',
    renameLabel: '「{{name}}」の名前を変更',
    detailed:
      '{{startTime, dateTime}}〜{{endTime, dateTime}} · {{entries}} · {{sections}}',
    summarized:
      '{{startTime, dateTime}}〜{{endTime, dateTime}} · {{entries}} · 商品別（棚番なし）',
  },

  status: {
    counted: '計上済み',
    partlyCounted: '一部のみ計上（「確認事項」を参照）',
    heldBack: '保留中（「確認事項」を参照）',
    leftOut: '回答により除外',
    pending: '端末の承認待ち',
    excluded: '手動で除外',
    replaced: '同じ棚卸データの新しい出力で置き換え済み',
    overlapsDetailed: '除外（同じ棚卸データの明細別ファイルあり）',
  },

  exclude: { device: '端末を除外', count: '棚卸データを除外', file: '除外' },
  excludeLabel: {
    device: '「{{name}}」の端末を除外',
    count: '「{{name}}」の棚卸データを除外',
    file: '{{name}}を除外',
  },
  include: {
    device: '端末を含める',
    count: '棚卸データを含める',
    file: '含める',
  },
  includeLabel: {
    device: '「{{name}}」の端末を含める',
    count: '「{{name}}」の棚卸データを含める',
    file: '{{name}}を含める',
  },

  questions: {
    title: '確認事項',
    footer:
      '回答するまで、これらの明細は合計に入りません。回答はいつでも変更できます。',
    empty: '確認事項はありません。',
    keep: '計上する',
    leaveOut: '除外する',
    keepAll: '棚卸の中断として、以前の明細をすべて計上',
    kept: '✓ 計上済み',
    leftOut: '除外済み',
    period: '{{deviceName}} · {{startTime, dateTime}}〜{{endTime, dateTime}}',
    instant: '{{deviceName}} · {{startTime, dateTime}}',
    figures: '{{entries}} · {{units}} · 金額{{amount}}',
    moreSections: '{{names}}、ほか{{remainder, number}}件',
    titles: {
      beforeGap: '時間の空いたこれらの明細は、今回の棚卸の分ですか？',
      otherVisit: '別の棚卸にも同じ明細があります。今回の棚卸の分ですか？',
      cleared:
        'この端末のデータは削除されました。削除前の棚卸データを計上しますか？',
      unordered:
        'この端末のデータは削除された可能性があります。この棚卸データを計上しますか？',
      newerSummary:
        '端末の明細別データの代わりに、この商品別ファイルを使いますか？',
      overlappingSummary: 'この商品別ファイルを合計に加えますか？',
      lateUpload:
        '端末の最新の棚卸データではない可能性があります。計上しますか？',
    },
    hints: {
      beforeGap:
        'ほかの明細より8時間を超えて前のものです。別の棚卸の分なら除外してください。棚卸を中断した場合や、端末の時計がずれていた場合は計上してください。',
      otherVisit:
        'このパソコンの別の棚卸に送信済みの明細です。前の店舗の分なら除外してください。',
      cleared:
        '誤りだった場合や、別の名前でカウントし直した場合は除外してください。',
      unordered:
        '受信した順序が、端末の時刻の順序と異なります。誤りとして削除した棚卸データなら除外してください。',
      newerSummary:
        'こちらのほうが新しく数量も異なりますが、棚番がないため、2回カウントした棚番は二重に計上されます。明細別データを送信し直せば解決するため、再送信をおすすめします。',
      overlappingSummary:
        '別の端末も同じ商品の一部をカウントしています。このファイルには棚番がないため、2回カウントした棚番は二重に計上されます。明細別データを送信すれば解決するため、そちらをおすすめします。',
      lateUpload:
        '端末の時計が戻された可能性があります。より古い時刻の別のデータのほうが新しいようです。数値が端末の合計と一致する場合は計上してください。計上しない場合は、代わりにもう一方のデータを計上します。',
    },
  },

  failedSaves: {
    title: '未保存',
    footer:
      '受信データをこのパソコンに書き込めなかったため、最新の明細が合計に入っていません。ディスクの空き容量を増やしてから、各端末で再送信してください。',
    sentAt: '送信日時 {{exportedAt, dateTime}}',
    dismiss: 'このデータなしで続行',
  },

  damagedFiles: {
    title: '破損ファイル',
    footer:
      'これらの受信データは読み込めないため、計上されていません。端末から再送信したあと、各ファイルを除外してください。',
    empty: '破損ファイルはありません。',
    excluded: '手動で除外しました。{{reason}}',
  },

  warnings: {
    trialLength:
      '明細がちょうど{{limit}}件です。試用版の制限で途切れている可能性があります。',
    noSections:
      '商品別ファイルには棚番がないため、棚番の重複を検出できません。',
    lateUpload:
      'このあとに受信した、より古い時刻のデータは使っていません。端末の時計を戻した場合は、戻す前の時刻を過ぎてから再送信してください。',
  },

  conflicts: {
    undecidedTitle: '未解決',
    undecidedFooter:
      '再カウントした棚番なら1つだけを採用し、分担した棚番なら合算してください。解決するまで、その棚番は合計に入りません。',
    undecidedEmpty:
      '未解決の棚番はありません。2つの棚卸データに同じ棚番があると、ここに表示されます。',
    decidedTitle: '解決済み',
    decidedEmpty: '解決済みの重複はありません。',
    changed: '解決後に棚卸データが変更されました。もう一度選んでください。',
    addBoth: '両方を合算',
    addAll: '{{total, number}}件すべてを合算',
    keepOnly: 'このカウントのみ採用',
    addToo: 'このカウントも合算',
    sideTitle: 'カウント{{position}}：{{deviceName}}',
    sideColumn: 'カウント{{position}}',
    sideDetail: '{{location}} · 最終入力 {{lastCountedAt, dateTime}}',
    counted: '✓ 計上済み',
    differences: '数量が異なる商品',
    noDifferences: 'すべての商品で数量が一致しています。',
  },

  priceConflicts: {
    title: '売価の不一致',
    footer:
      'これらのコードは、端末ごとに異なる売価が入力されています。ここで正しい売価を入力するか、誤った売価をその端末で直してください。',
    empty: '端末間で売価の不一致はありません。',
    keyedPrice: '「{{deviceName}}」の入力：{{price, price}}',
  },

  changes: {
    nameRequired: '端末名を入力してください',
    nameTooLong: '名前は{{limit}}文字以内にしてください',
    nameTaken: '「{{name}}」は別の端末で使われています',
    unknownPhone: 'この端末は棚卸データを送信していません',
    sectionChanged: 'この棚番は更新されました。もう一度比較してください。',
    questionChanged:
      'この棚卸データは更新されました。もう一度確認してください。',
  },

  invalid: {
    tooLarge: 'ファイルは{{limit}} MBまでです。',
    notJson:
      'ShelftallyのJSONファイルではありません。破損しているか、別の種類のファイルです。端末でJSONを出力してください。',
    notUtf8:
      'ShelftallyのJSONファイルではありません。文字コードがUTF-8と異なります。端末でJSONを出力してください。',
    field: 'ShelftallyのJSONファイルではありません。{{field}}は{{rule}}。',
    wholeFile: 'ファイル',
    otherDevice: 'deviceIdが、参加した端末のものと異なります。',
  },
  rules: {
    text: '引用符で囲んだ文字列である必要があります',
    notEmpty: '空にできません',
    maxLength: '{{limit}}文字以内である必要があります',
    noControlCharacters: '制御文字を含むことができません',
    time: '2027-01-15T14:30:00.000Zのようなタイムゾーン付きの日時である必要があります',
    number: '数値である必要があります',
    notNegative: '負の値にできません',
    maxValue: '{{limit}}以下である必要があります',
    maxDecimals: '小数第{{limit}}位までである必要があります',
    mode: '"detailed"か"summarized"である必要があります',
    list: '配列である必要があります',
    entryFields: 'area、section、code、quantity、createdAtを含む必要があります',
    exportFields: 'deviceId、exportedAt、mode、entriesを含む必要があります',
  },

  directory: {
    locked:
      '別の集計ツール（プロセス{{ownerPid}}）が {{directory}} を開いています。先に終了してください。起動していない場合は、{{lockPath}} を削除してください。',
    newerVersion:
      '{{directory}} の形式はバージョン{{version}}ですが、この集計ツールが読めるのはバージョン{{maxVersion}}までです。新しい集計ツールで開いてください。',
    unreadable: '{{filePath}} を読み込めません。{{reason}}\n{{recoveryHint}}',
    damaged: '内容が破損しています。',
    manifestHint:
      'コピーから復元するか、削除して端末名の入力と各種の選択をやり直してください。受信データは残ります。',
    masterHint: '削除してから、商品マスタを取り込み直してください。',
    droppedHint:
      '削除してください。このファイルには、すでに計上対象でない明細しかありません。',
  },
};
