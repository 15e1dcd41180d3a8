export default {
  title: '制限解除',
  licence: 'ライセンス',
  trial: '試用版',
  unlocked: '解除済み',
  unlockedSince: '解除日時 {{unlockedAt, dateTime}}',
  unlockedBanner: 'この端末の制限は解除済みです',
  tokenNotSaved: 'トークンをまだ保存できていません',
  tokenNotSavedAdvice:
    '端末の空き容量が足りない可能性があります。空き容量を増やすと、保存は自動で再開されます。試用版に戻った場合は、同じメールアドレスでトークンをダウンロードし直してください。',
  deviceId: {
    label: '端末ID',
    copy: 'コピー',
    copied: '端末IDをコピーしました',
  },
  form: {
    header: '購入時のメールアドレス',
    footer:
      'メールアドレスは端末IDとともに一度だけ送信し、端末には保存しません。',
    email: 'メール',
    placeholder: '必須',
    download: 'トークンをダウンロード',
    downloading: 'トークンをダウンロード中…',
  },
  errors: {
    offline: 'トークンをダウンロードするには、インターネットに接続してください',
    invalidEmail: '購入時のメールアドレスを省略せずに入力してください',
    noPurchase: 'このメールアドレスでの購入が見つかりません',
    boundToOtherDevice: 'トークンは別の端末に登録されています',
    failed:
      'トークンをダウンロードできませんでした。しばらくしてから再試行してください。',
  },
  limits: {
    trialHeader: '解除される制限',
    unlockedHeader: 'この端末で使える機能',
    footer:
      'トークンは1台の端末専用で、その端末では無期限に使えます。別の端末には移せません。',
    exports: '出力',
    allEntries: 'すべての明細',
    firstEntries: '最初の{{limit, number}}件',
    wifiSend: 'Wi-Fi送信',
    available: '利用可',
    notAvailable: '利用不可',
  },
};
