export default {
  notExportable:
    'Para exportar hace falta al menos un registro contado, y que nada espere su respuesta.',
  notReady:
    'Los archivos y el informe estarán listos cuando llegue un conteo y nada espere su respuesta.',
  checkBeforeLeaving: 'Revise el conteo antes de salir de la tienda.',
  seeWarnings_one: 'Ver {{count, number}} aviso',
  seeWarnings_other: 'Ver {{count, number}} avisos',
  omissions: {
    title: 'Puede faltar en el total ({{total, number}})',
    unfinishedPhone:
      'Este teléfono no ha terminado y puede tener más registros.',
    accept: 'Exportar de todos modos: acepto que el total puede ser incorrecto',
  },
  preparing: 'Preparando…',
  downloads: {
    workbook: {
      label: 'Libro de Excel',
      detail: 'Totales, artículos y registros, con costos y quién contó',
    },
    detailedCsv: {
      label: 'CSV detallado',
      detail: 'Una fila por registro',
    },
    summarizedCsv: {
      label: 'CSV resumido',
      detail: 'Una fila por artículo',
    },
    detailedAsc: {
      label: 'ASC detallado',
      detail: 'Ancho fijo, una línea por registro',
    },
    summarizedAsc: {
      label: 'ASC resumido',
      detail: 'Ancho fijo, una línea por artículo',
    },
  },
  fillInExport:
    'Completar la exportación del sistema (Square, Shopify, Loyverse y otros)…',
  optionWithSample: '{{option}}: {{sample}}',
  reportDetails: 'Tienda, empresa y fecha',
  printReport: 'Imprimir informe',
  printReportDetail: 'Para firmar o guardar como PDF',
  downloadStockFile: 'Descargar el archivo de stock',
};
