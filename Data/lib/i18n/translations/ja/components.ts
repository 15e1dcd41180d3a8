export default {
  declineConfirmation: 'やめる',
  labelledValue: '{{label}}：{{value}}',
  rejectedScan: {
    title: '未計上：{{text}}',
    advice: 'スキャンは「棚卸」画面でのみ計上されます。',
  },
  unsavedChanges: {
    question: '変更を破棄しますか？',
    keepEditing: '編集を続ける',
    discard: '破棄',
  },
  keypad: {
    show: 'キーパッドを表示',
    hide: 'キーパッドを閉じる',
    backspace: '1文字削除',
    enter: 'Enter',
    shift: 'Shift',
    space: 'スペース',
  },
};
