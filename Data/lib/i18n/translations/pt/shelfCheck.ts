export default {
  title: 'Conferir etiquetas',
  ready: 'Pronto',
  awaitingLabel: 'Agora, a etiqueta',
  match: 'Confere',
  mismatch: 'Não confere',
  product: 'Produto',
  shelfLabel: 'Etiqueta de gôndola',
  notScanned: 'Aguardando leitura',
  cancel: 'Cancelar ({{keys}})',
  scanProduct: 'Leia um produto',
  scanLabel: 'Leia a etiqueta',
  recentResults: 'Resultados recentes',
  empty:
    'Leia um produto e depois a etiqueta de gôndola. Os últimos {{limit, number}} resultados ficam aqui até o app fechar. Nada é contado.',
  notices: {
    cancelled: 'Cancelado. Leia um produto.',
    nothingToCancel: 'Não há leitura para cancelar',
    notCode: 'Isso não é um código de barras',
    interrupted: 'A leitura foi interrompida',
    scanAgain: 'Leia de novo',
  },
};
