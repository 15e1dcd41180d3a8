export default {
  sendGroup: {
    footer: '棚卸データをパソコン（{{address}}）に送信します。',
    needsAddress: 'パソコンのアドレスが必要です。',
    needsUnlock:
      '試用版では使えません。下の「制限解除」のあと、「設定」でパソコンのアドレスを指定してください。',
    setAddress: '送信先のアドレスを設定',
  },

  send: {
    title: 'Wi-Fiで送信',
    footer: '明細はこの端末に残ります。',
    sending: '送信中…',
    testing: '接続を確認中…',
    computer: 'パソコン',
    notSet: '未設定',
    count: '棚卸データ',
    sendAnyway: '同じ店舗の明細として送信',
  },

  results: {
    sent: {
      title_other: '明細{{count, number}}件を送信しました',
      confirmed: 'パソコンが棚卸データを受信しました。',
      unconfirmed:
        'パソコンから保存完了の応答がありません。この棚卸データを削除する前に、パソコン側で確認してください。',
    },
    test: {
      title: '接続できました',
      confirmed: 'まだ明細がないため、接続テストのみ行いました。',
      unconfirmed:
        '応答はありましたが、集計ツールではない可能性があります。「設定」のホストとポートを確認してください。',
    },
    otherVisit: {
      title: '未送信です。同じ店舗の棚卸ですか？',
      message:
        'この端末の明細は、パソコン上の別の棚卸に送信済みです。別の店舗の明細なら、先に削除してください。残したまま送ると、今回の棚卸に加算されます。',
    },
    unreachable: {
      title: 'パソコン（{{address}}）に接続できません',
      message:
        '集計ツールが起動していて、この端末が同じWi-Fiにつながっているか確認してください。インターネット接続のないWi-Fiでは、モバイルデータ通信をオフにしてください。iPhoneでは「設定」>「プライバシーとセキュリティ」>「ローカルネットワーク」でShelftallyの許可も必要です。',
    },
    httpError: {
      title: 'パソコンがエラー{{statusCode}}を返しました',
      message:
        '棚卸データは受け付けられませんでした。集計ツールと、「設定」のホストとポートを確認してください。',
    },
    pairingRequired: {
      title: '未送信です。この端末は、この棚卸のチームに参加していました。',
      message: 'もう一度チームに参加すると、自動で送信されます。',
    },
    permissionDenied: {
      title: 'ローカルネットワークへのアクセスがオフです',
      message: '端末の設定でShelftallyに許可してから、再試行してください。',
    },
    unavailable: {
      title: '送信先のパソコンが未設定です',
      message: '制限を解除してから、「設定」でWi-Fiホストを指定してください。',
    },
    failed: {
      title: '棚卸データを送信できませんでした',
      message: '再試行するか、JSONファイルを出力してください。',
    },
    cancelled: '送信をキャンセルしました',
  },

  join: {
    title: 'チームに参加',
    summary:
      'リーダーのパソコンから商品マスタとルールを受け取り、棚卸データを自動で送信します。',
    confirm: '参加',
    needsUnlock: '試用版ではチームに参加できません',
    unlock: '制限解除',
    incompleteCode:
      '参加コードを最後まで読み取れませんでした。もう一度スキャンしてください。',
    name: '担当者名',
    host: 'ホスト',
    pin: 'PIN',
    fieldsFooter:
      'リーダーのパソコンの「端末」にある参加コードをスキャンするか、その横のホストとPINを入力してください。',
    invalidPin: 'パソコンに表示された{{length}}桁の数字を入力してください',
    heldCount: {
      header: 'この端末の棚卸データ',
      lastEntry: '最終入力 {{time, dateTime}}',
      keep: 'チームの棚卸に加える',
      delete: '削除してから参加する',
      footer: 'この店舗の今回の棚卸で入力した明細だけを加えてください。',
      sentFooter:
        'すでにパソコンに送信済みです。この店舗の今回の棚卸で入力した明細だけを加えてください。',
      unanswered:
        '先に、この端末の明細をチームの棚卸に加えるかどうかを選んでください',
    },
    replaced: {
      header: '参加すると置き換わるもの',
      master: '現在の商品マスタ',
      masterDetail:
        'パソコンに商品マスタがあれば、「{{fileName}}」は置き換わります。退出後に取り込み直せます。',
      rules: '現在のカウントルール',
      rulesDetail: '計量ラベル、部門、通貨を含みます。退出すると元に戻ります。',
      crew: '参加中のチーム',
      crewWithUnsent: '{{visitName}}（未送信のデータあり）',
    },
    joining: '参加しています…',
    joined: '「{{visitName}}」に参加しました',
    joinedDetail: 'いつもどおりカウントしてください。送信は自動で行われます。',
    setupPending:
      '商品マスタとルールをまだ受信していません。自動で再試行します。',
  },

  membership: {
    title: 'チーム',
    notJoined: 'この端末はチームに参加していません。',
    visit: '棚卸名',
    status: '状態',
    statusFooter:
      '棚番を変えたときと、入力が途切れたときに送信します。圏外でもカウントでき、あとで送信されます。',

    finish: '作業完了を報告',
    finishFooter:
      'カウントが終わったことをリーダーに知らせます。カウントを再開すると取り消されます。',
    leave: 'チームから退出',
    leaveQuestion: '「{{visitName}}」から退出しますか？',
    leaveConfirm: '退出する',
    leaveAnyway: 'パソコンに通知せず退出',
    leaveUnsent: '未送信分を送らず退出',
    leaveFooter:
      '送信済みの分は店舗の合計に残り、明細もこの端末に残ります。チームの商品マスタは削除されます。',
  },

  status: {
    sent: '送信済み',
    finished: '送信済み・作業完了',
    entriesWaiting_other: '送信待ち{{count, number}}件',
    changesWaiting: '変更の送信待ち',
    removed: 'チームから外されました',
  },

  deletion: {
    header: '「{{visitName}}」の合計',
    keep: 'この明細を合計に残す',
    keepDetail: '実際にカウントした明細です。',
    discard: 'この明細を合計から除く',
    discardDetail: '誤入力やテストの明細です。',
    footer:
      '削除する前に選んでください。リーダーのパソコンには、つながり次第反映されます。',
  },

  failures: {
    unreachable: {
      title: 'パソコンに接続できません',
      message:
        'この端末がパソコンと同じWi-Fiにつながっていて、集計ツールが起動しているか確認してください。インターネット接続のないWi-Fiでは、モバイルデータ通信をオフにしてください。',
    },
    otherVisit: {
      title: 'パソコンで別の棚卸が開かれています',
      message:
        '参加した棚卸を開くようリーダーに依頼するか、チームから退出してください。',
    },
    removed: {
      title: 'この端末はチームから外されました',
      message:
        '明細は端末に残っています。再び参加するには、参加コードをスキャンしてください。',
    },
    wrongPin: {
      title: 'PINが違います',
      message: 'パソコンに現在表示されているPINか参加コードを使ってください。',
    },
    rateLimited: {
      title: 'PINの誤入力が続きました',
      message: '1分ほど待ってから、再試行してください。',
    },
    nameTaken: {
      title: '同じ名前の端末があります',
      message: '名前にイニシャルや番号を付けてください。',
    },
    unexpectedResponse: {
      title: 'パソコンが受け付けませんでした',
      message:
        'ホストが正しいか、集計ツールが最新か、ディスクに空きがあるかを確認してください。',
    },
    permissionDenied: {
      title: 'ローカルネットワークへのアクセスがオフです',
      message: '端末の設定でShelftallyに許可してから、再試行してください。',
    },
    notSaved: {
      title: 'この端末に保存できませんでした',
      message: '空き容量を増やしてから、再試行してください。',
    },
  },
};
