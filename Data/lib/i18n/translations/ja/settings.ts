export default {
  deleteInventory: '棚卸データを削除',
  fields: {
    minQty: '最小数量',
    maxQty: '最大数量',
    minLen: '最小桁数',
    maxLen: '最大桁数',
    wifiHost: 'Wi-Fiホスト',
    wifiPort: 'Wi-Fiポート',
  },
  switches: {
    allowDecimalQuantities: '小数の数量',
    defaultQtyOne: '数量1を自動入力',
    expandUpcE: 'UPC-EをUPC-Aに変換',
    playSavedTone: '保存時に音を鳴らす',
    validateMaster: '商品マスタと照合',
  },
  rejectedField: {
    notSaved: '{{label}}を保存できません',
    withSavedValue: '{{reason}}。設定は{{value}}のままです。',
    withoutHost: '{{reason}}。ホストは未設定です。',
  },
  quantities: {
    header: '数量',
    defaultFooter:
      'オンにすると、数量を入力せずに、スキャン1回で1点を計上します。',
    defaultOutOfRange: '1は数量の範囲外です',
    defaultOutOfRangeDetail: 'スキャンのたびに数量の入力が必要です。',
    limitsFooter:
      '範囲外の数量は入力できません。0を入力するには、最小数量を0にします。',
  },
  codes: {
    header: '商品コード',
    validationFooter:
      'オンにすると、商品マスタにない商品は2回のスキャンが必要になります。',
    noMaster: '商品マスタがありません',
    noMasterDetail: '取り込むまでは、すべての商品で2回のスキャンが必要です。',
    lengthFooter:
      '範囲外の桁数のコードは入力できません。QRコードには最大{{maxLength, number}}桁が必要な場合があります。',
    expansionFooter:
      'オンにすると、0か1で始まる8桁のコードを12桁に変換して保存します。',
  },
  savedToneFooter:
    'オフにすると、保存時は振動のみになります。ほかの音は鳴ります。',
  moreRules: {
    title: '詳細ルール',
    summary: '小数の数量、部門、計量ラベル',
    decimalsFooter:
      'オンにすると、{{example, number}} kgのように小数第3位までの数量を入力できます。',
    noDepartments: 'なし',
    departmentsFooter: '売価でカウントするときの部門名と値入率を登録します。',
    labelsFooter:
      '精肉、惣菜、チーズなどのラベルは、バーコード内の価格や重量から金額を求めます。',
    labelsOff: 'オフ',
    patternCount_other: '{{count, number}}パターン',
  },
  wifi: {
    header: 'パソコン',
    footer:
      '集計ツールに表示されたアドレスを入力するか貼り付けてください。ポートが空欄なら{{port}}を使います。',
    trialFooter: '制限を解除すると、ホストを設定してWi-Fiで送信できます。',
    hostPlaceholder: '名前かIPアドレス',
    trialPlaceholder: '試用版では不可',
    errors: {
      scheme: 'Wi-Fi送信には http:// のアドレスのみ使えます',
      credentials: 'ユーザー名とパスワードは含めないでください',
      path: 'ホストとポートよりあとの部分は含めないでください',
      host: 'ホスト名か、192.168.1.20のようなIPアドレスを入力してください',
      port: '{{port}}はポート番号として使えません',
    },
  },
  help: {
    header: 'ヘルプ',
    keypadHelp: 'テンキーの使い方',
  },
  labelPatterns: {
    title: '計量ラベル',
    introTitle: '店舗のラベルのパターンを選択',
    intro:
      'パターンがないと、計量ラベルはマスタ未登録商品になります。パターンがあれば、価格や重量の桁を0にしたコードで商品マスタを検索します。',
    presetsHeader: 'プリセット',
    presetsFooter:
      'はかりの設定は店舗ごとに異なります。実際のラベルを「スキャナーテスト」で試してください。',
    presets: {
      northAmericaPrice: '米国・カナダ（価格）',
      denmarkPrice: 'デンマーク（価格）',
      denmarkWeight: 'デンマーク（重量）',
      finlandNorwayWeight: 'フィンランド・ノルウェー（重量）',
      germanyPrice: 'ドイツ（価格）',
      germanyWeight: 'ドイツ（重量）',
      swedenPrice: 'スウェーデン（価格）',
      unitedKingdomPrice: '英国（価格）',
    },
    custom: {
      header: '独自のパターン',
      footer: 'ラベルのバーコードの下の数字1桁につき、1文字を入力します。',
      inUse: '使用中',
      pattern: 'パターン',
      placeholder: '例：24IIIIIPPPPPC',
      add: 'パターンを追加',
      notAdded: 'パターン{{pattern}}を追加できません',
    },
    legend: {
      header: '記号の意味',
      digit: 'すべてのラベルに共通の数字',
      item: '商品コード',
      price: '価格（0749は{{example, price}}）',
      weight: '1/1000単位の重量（01250は{{example, number}}）',
      ignored: '無視する桁',
      checkDigit: 'チェックデジット（必ず末尾）',
    },
    errors: {
      characters: '使えるのは数字とI、P、W、X、Cだけです',
      length: 'バーコード1桁につき1文字、全体で8〜20文字にしてください',
      prefix: '2など、すべてのラベルに共通する先頭の数字から始めてください',
      item: '商品コードの桁をIで指定してください',
      value: '価格のPか重量のWのどちらかを、連続する9桁以内で指定してください',
      checkDigit: 'Cは末尾にのみ使えます',
      overlap:
        '{{pattern}}と{{earlierPattern}}は同じラベルに該当します。どちらか一方だけにしてください。',
    },
  },
  about: {
    title: 'アプリについて',
    icon: 'Shelftallyのアイコン',
    version: 'バージョン {{version}}',
    privacy: 'プライバシー',
    noCollection: '利用者のデータは収集しません',
    noCollectionDetail: 'アカウント、広告、利用状況の解析はありません。',
    localCount: '棚卸データは端末内に保存',
    localCountDetail:
      '外部に送られるのは、出力したファイルの共有、設定したホストへのWi-Fi送信、チームへの参加のときだけです。',
    unlockRequest: '制限解除の通信は1回のみ',
    unlockRequestDetail:
      '購入をこの端末に登録するため、購入時のメールアドレスと端末IDを認証サーバーに送信します。アプリはメールアドレスを保存しません。',
  },
};
