export default {
  title: 'Control de etiquetas',
  ready: 'Listo',
  awaitingLabel: 'Ahora, la etiqueta',
  match: 'Coincide',
  mismatch: 'No coincide',
  product: 'Producto',
  shelfLabel: 'Etiqueta de estante',
  notScanned: 'Sin escanear',
  cancel: 'Cancelar ({{keys}})',
  scanProduct: 'Lea un producto',
  scanLabel: 'Lea la etiqueta',
  recentResults: 'Resultados recientes',
  empty:
    'Escanee un producto y luego su etiqueta de estante. Los últimos {{limit, number}} resultados quedan aquí hasta cerrar la app. No se cuenta nada.',
  notices: {
    cancelled: 'Cancelado. Escanee un producto.',
    nothingToCancel: 'No hay ninguna lectura que cancelar',
    notCode: 'Eso no es un código de barras',
    interrupted: 'La lectura se interrumpió',
    scanAgain: 'Escanee otra vez',
  },
};
