export default {
  inventory: '棚卸',
  totals: '集計',
  itemMaster: '商品マスタ',
  importExport: '入出力',
  settings: '設定',
};
