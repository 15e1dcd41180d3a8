export default {
  area: {
    changedFirst: '確定前にエリアが変更されました',
    exceedsAsc: 'エリア「{{name}}」はASCに出力できません',
    isItemCode: 'エリアを「{{name}}」にしました。同じコードの商品があります',
    mayBeProduct:
      'エリアを「{{name}}」にしました。商品だった場合は、エリアを直してからもう一度スキャンしてください。',
    productScanned: 'エリア欄に商品がスキャンされました',
    required: 'エリアを入力してください',
    tooLong: 'エリアは{{maxLength}}文字以内にしてください',
  },
  section: {
    changedFirst: '確定前に棚番が変更されました',
    exceedsAsc: '棚番「{{name}}」はASCに出力できません',
    isItemCode: '棚番を「{{name}}」にしました。同じコードの商品があります',
    mayBeProduct:
      '棚番を「{{name}}」にしました。商品だった場合は、棚番を直してからもう一度スキャンしてください。',
    productScanned: '棚番欄に商品がスキャンされました',
    required: '棚番を入力してください',
    tooLong: '棚番は{{maxLength}}文字以内にしてください',
  },
  countedByOther: '{{location}}は「{{deviceName}}」がカウント済みです',
  hasEntries: '{{location}}にはすでに明細があります',
  invalidTag:
    '棚番を移動するには、/2/205 のようにエリアと棚番を入力してください',
  isNextSection:
    '「{{code}}」を商品として読み取りましたが、次の棚番と同じ名前です',
  noNextSection:
    '棚番「{{name}}」には次の番号がありません。次の棚番を入力してください。',
  notInPlan: '{{location}}は計画にありません',
  notName: '「{{text}}」は名前にできません。もう一度入力してください。',
};
