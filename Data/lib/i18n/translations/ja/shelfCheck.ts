export default {
  title: '棚札チェック',
  ready: '読取待ち',
  awaitingLabel: '次は棚札',
  match: '一致',
  mismatch: '不一致',
  product: '商品',
  shelfLabel: '棚札',
  notScanned: '未スキャン',
  cancel: 'キャンセル ({{keys}})',
  scanProduct: '商品をスキャン',
  scanLabel: '棚札をスキャン',
  recentResults: '最近の結果',
  empty:
    '商品、棚札の順にスキャンしてください。直近{{limit, number}}件の結果を、アプリを閉じるまで表示します。棚卸には計上されません。',
  notices: {
    cancelled: 'キャンセルしました。商品をスキャンしてください。',
    nothingToCancel: 'キャンセルするスキャンはありません',
    notCode: 'バーコードではありません',
    interrupted: 'スキャンが中断されました',
    scanAgain: 'もう一度スキャンしてください',
  },
};
