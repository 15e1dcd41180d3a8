export default {
  title: '商品マスタ',
  empty: '商品マスタがありません。',
  import: '商品マスタを取り込む',
  listedTwice: '商品マスタでコードが重複',
  list: {
    matchCount_other: '{{count, number}}品目中{{matchCount, number}}品目',
    searching: '検索中…',
    imported: '取込日時 {{importedAt, dateTime}}',
    noMatch: '「{{query}}」に該当する商品はありません。',
    showAll: 'すべての商品を表示',
  },
  row: {
    cost: '原価{{cost, price}}',
    numberedDepartment: '部門{{number}}',
    onHand: '在庫{{quantity, number}}',
    pack: '入数{{size, number}}',
    each: '1点あたり',
    perUnit: '{{unit}}あたり',
  },
  search: {
    label: '検索',
    placeholder: '検索またはスキャン',
    clear: '検索をクリア',
  },
};
