export default {
  loading: '棚卸データを読み込み中…',
  shareLog: 'エラーログを共有',
  shareLogFailed: 'ファイルを書き込めませんでした',
  storageError: {
    newerVersionTitle: 'この棚卸データを開くには、Shelftallyを更新してください',
    newerVersion:
      '新しいバージョンのアプリで保存されています。データは変更していません。',
    damageTitle: '保存データに破損があります',
    damage: 'データは変更していません。',
    readFailureTitle: '棚卸データを読み込めませんでした',
    readFailure:
      'データは変更していません。再試行するか、端末を再起動してShelftallyを開き直してください。',
    retry: '再試行',
    skipDamage: '破損した部分を除いて続行',
    skipQuestion: 'ほかのデータは残ります。続行しますか？',
    confirmSkip: '続行する',
  },
  damage: {
    entries_other:
      '明細{{count, number}}件が失われます。再カウントが必要な棚番を「集計」で確認してください。',
    entryPages:
      '最大{{limit, number}}件の明細が失われます。再カウントが必要な棚番を「集計」で確認してください。',
    inventoryFields:
      'この端末の明細は残ります。あとで「集計」を確認してください。',
    addedItems:
      '明細に影響はありません。追加した商品の一部は、商品名と売価の再入力が必要です。',
    itemMaster:
      '棚卸データに影響はありません。売価を表示するには、あとで商品マスタを取り込み直してください。',
    licence:
      '棚卸データに影響はありません。あとでトークンをダウンロードし直してください（無料）。',
    pairing:
      'この端末の明細に影響はありません。チームへの再参加が必要になる場合や、未送信のまま削除した棚卸データが失われる場合があります。リーダーに伝えてください。',
    references:
      '棚卸データに影響はありません。棚卸業者の数値は再入力が必要です。',
    rejectedScans:
      '棚卸データに影響はありません。「未計上」の一覧は一部が欠けている場合があります。',
    settings: '棚卸データに影響はありません。設定は初期値に戻ります。',
    otherData: '棚卸データに影響はありません。',
  },
  renderError: {
    title: 'この画面で問題が発生しました',
    message_other:
      '棚卸データ（明細{{count, number}}件）に影響はありません。棚卸に戻るまで、スキャンは計上されません。',
    backToCounting: '棚卸に戻る',
    exportCsv: '棚卸データをCSVで出力',
    supportDetails: 'サポート用の情報：{{details}}',
    removeMaster: '商品マスタを削除',
    removeMasterHint:
      'この画面が繰り返し表示される場合は、商品マスタを削除して取り込み直してください。',
    removeMasterQuestion: '棚卸データは残ります。商品マスタを削除しますか？',
  },
};
