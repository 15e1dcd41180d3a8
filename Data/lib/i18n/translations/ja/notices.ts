export default {
  notSaved: '保存できていません',
  notSavedAdvice:
    '端末の空き容量が足りない可能性があります。Shelftallyを開いたまま、棚卸データを出力するか空き容量を増やしてください。保存は自動で再開されるため、スキャンし直さないでください。',
};
