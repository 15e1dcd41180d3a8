export default {
  declineConfirmation: 'やめる',
  labelledValue: '{{label}}：{{value}}',
  rejectedScan: {
    title: '未計上：{{text}}',
    advice: 'スキャンは「棚卸」画面でのみ計上されます。',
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
