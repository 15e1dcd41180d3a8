export default {
  title: 'スキャナーテスト',
  ready: '読取待ち',
  introTitle: 'バーコードをスキャン',
  intro: 'スキャナーが送った内容をそのまま表示します。ここでは計上されません。',
  report: {
    good: '正しく読み取れました',
    likelyFault: '考えられる原因：{{fault}}',
    rawLine: '受信データ',
    spaceKey: 'スペース',
    tabKey: 'Tab',
    normalizedCode: '変換後のコード',
    length: '桁数',
    characterCount_other: '{{count, number}}桁',
    matchedItem: '該当商品',
    noDescription: '商品名なし',
    scaleLabel: '計量ラベル',
    notInMaster: '商品マスタに未登録',
    noMaster: '商品マスタがありません',
  },
  pairing: {
    header: 'ペアリング',
    footer:
      '何も届かない場合は、スキャナーがスリープ中か、シリアル（SPP）モードか、別の機器に接続中の可能性があります。',
    steps: {
      setMode:
        '説明書の設定バーコードで、スキャナーをキーボード（HID）モードにします。',
      pair: '端末のBluetooth設定でペアリングします。',
      scan: 'この画面に戻り、商品をスキャンします。',
    },
  },
  faultsHeader: '読み取り不良の主な原因',
  faults: {
    missingEnter: 'コードのあとにEnterがない',
    numLock: 'Num Lockがオフ',
    keyboardLayout: 'キーボード配列の違い',
    symbologyPrefix: 'コードの前に余分な文字',
    checkDigit: 'チェックデジットの誤り・欠落',
    length: '桁数が範囲外',
  },
  advice: {
    missingEnter:
      '文字は届きますが、計上されません。スキャナーの説明書にある、末尾にEnter（CR）を付ける設定バーコードを読み取ってください。',
    numLock:
      'テンキーからEnterだけが届き、数字が届きません。Num Lockキーを押して、もう一度試してください。',
    keyboardLayout:
      '数字が &é" や !@# などの記号で届きます。スキャナーと端末のハードウェアキーボードを、どちらも英語（US）配列にしてください。',
    symbologyPrefix:
      'スキャナーが ]E0 や A などのバーコード種別を付けています。説明書に従って、Code IDとAIM IDをオフにしてください。',
    checkDigit:
      'ラベルの数字と見比べ、先頭の桁とチェックデジットも送るようにスキャナーを設定してください。店舗独自のコードにはチェックデジットがない場合もあります。',
    length:
      '「棚卸」画面で使えるコードは{{minLen, number}}〜{{maxLen, number}}桁です。「設定」で最小桁数か最大桁数を変更してください。',
  },
};
