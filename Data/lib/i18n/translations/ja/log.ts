export default {
  title: 'エラーログ',
  share: '共有',
  shareFailed: 'ファイルを書き込めませんでした',
  empty: 'エラーはありません。',
  privacy:
    'ログにメールアドレス、商品コード、価格は含まれません。共有しない限り、端末の外には送られません。',
};
