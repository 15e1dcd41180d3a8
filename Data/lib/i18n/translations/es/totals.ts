export default {
  title: 'Totales',
  empty: 'Los totales aparecerán aquí cuando haya contado artículos.',
  startCounting: 'Empezar a contar',
  exportCsv: 'Exportar CSV',
  cancelExport: 'Cancelar exportación',
  grandTotal: 'Total general',
  labelledFigure: '{{label}} {{figure}}',
  unpricedCount: '{{entryCount, number}} n/d',
  uncostedCount: '{{entryCount, number}} sin costo',
  viewSelector: 'Vista',
  views: {
    sections: 'Secciones',
    departments: 'Deptos.',
    variance: 'Diferencias',
  },
  sections: {
    areas_one: 'Zona',
    areas_other: 'Zonas',
    sections_one: 'Sección',
    sections_other: 'Secciones',
    entries_one: 'Registro',
    entries_other: 'Registros',
    overallDifference: 'Frente al conteo externo',
    noEntries:
      'Sin registros. El conteo externo se conserva para volver a contar.',
    noPriceTitle: 'n/d significa sin precio',
    noPriceMessage:
      'Para valorar esos códigos, importe un maestro de artículos que los incluya. No hace falta volver a contar.',
  },
  departments: {
    edit: 'Nombres y márgenes de departamentos',
  },
  variance: {
    empty: 'Cuente un artículo con stock teórico para ver aquí su diferencia.',
    noMatch: 'Ningún artículo de las diferencias coincide con “{{query}}”.',
    netDifference: 'Diferencia neta',
    summary_one:
      '{{count, number}} artículo a precio de venta: faltante {{shortage, amount}}, sobrante {{overage, amount}}',
    summary_other:
      '{{count, number}} artículos a precio de venta: faltante {{shortage, amount}}, sobrante {{overage, amount}}',
    counted: 'Contado {{counted, number}}, teórico {{book, number}}',
    notCounted: 'No contado, teórico {{book, number}}',
    omittedUnknown_one:
      'Se omite {{count, number}} registro que no está en el maestro de artículos.',
    omittedUnknown_other:
      'Se omiten {{count, number}} registros que no están en el maestro de artículos.',
    omittedNoBook_one: 'Se omite {{count, number}} registro sin stock teórico.',
    omittedNoBook_other:
      'Se omiten {{count, number}} registros sin stock teórico.',
    omittedPriceLines_one:
      'Se omite {{count, number}} registro contado por precio.',
    omittedPriceLines_other:
      'Se omiten {{count, number}} registros contados por precio.',
  },
  section: {
    empty:
      'No hay registros en esta sección. Cuéntela en la pestaña Inventario.',
    delete: 'Eliminar sección',
    deleteQuestion_one: '¿Eliminar {{count, number}} registro de {{location}}?',
    deleteQuestion_other:
      '¿Eliminar {{count, number}} registros de {{location}}?',
    deleteQuestionWithReference_one:
      '¿Eliminar {{count, number}} registro de {{location}}? El conteo externo se conserva.',
    deleteQuestionWithReference_other:
      '¿Eliminar {{count, number}} registros de {{location}}? El conteo externo se conserva.',
    confirmDelete: 'Sí, eliminar',
    deleted: 'Sección {{location}} eliminada',
  },
  reference: {
    row: 'Conteo de la empresa externa',
    title: 'Conteo externo',
    ownCount: 'Su conteo de {{location}}',
    label: {
      quantity: 'Cantidad externa',
      amount: 'Importe externo',
    },
    optional: 'Opcional',
    help: 'Escriba las cifras de la otra empresa para esta sección y compárelas con las suyas.',
    noPrices:
      'El importe se comparará cuando el maestro de artículos tenga precios para esta sección.',
    notSaved: {
      quantity: 'No se guardó la cantidad externa',
      amount: 'No se guardó el importe externo',
    },
  },
  figureErrors: {
    wholeQuantity: 'Escriba un número entero, como {{example, number}}',
    decimalQuantity:
      'Escriba una cantidad con hasta tres decimales, como {{example, number}}',
    amount: 'Escriba un importe, como {{example, price}}',
    price: 'Escriba un precio, como {{example, price}}',
    ambiguous:
      '{{text}} se puede leer de dos formas. Escriba {{first, price}} o {{second, price}}.',
  },
  comparison: {
    quantity: 'Diferencia de cantidad',
    amount: 'Diferencia de importe',
    withRatio: '{{difference}} ({{ratio}})',
    withTinyRatio: '{{difference}} (menos de {{ratio, percent}})',
    basis_one:
      '{{counted}} frente a {{reference}} en {{count, number}} sección',
    basis_other:
      '{{counted}} frente a {{reference}} en {{count, number}} secciones',
    incomplete_one: 'Incompleto: {{count, number}} registro sin precio',
    incomplete_other: 'Incompleto: {{count, number}} registros sin precio',
  },
  rename: {
    title: {
      area: 'Renombrar zona',
      section: 'Renombrar sección',
    },
    newName: 'Nombre nuevo',
    rename: 'Renombrar',
    merge: 'Fusionar',
    areaHelp: 'Cambia el nombre de la zona {{area}} en todas sus secciones.',
    sectionHelp:
      'Cambia el nombre de la sección {{section}} solo en la zona {{area}}.',
    hasEntries: {
      area_one: 'La zona {{name}} ya tiene {{count, number}} registro',
      area_other: 'La zona {{name}} ya tiene {{count, number}} registros',
      section_one: 'La sección {{name}} ya tiene {{count, number}} registro',
      section_other: 'La sección {{name}} ya tiene {{count, number}} registros',
    },
    mergeMessage:
      'Fusionar traslada a ella los registros de {{name}}. No se puede deshacer.',
    referenceTitle: 'Revise después el conteo externo',
    referenceMessage:
      'Las secciones fusionadas reciben la suma de las cifras externas que escribió, aunque solo una las tenga.',
  },
  unpriced: {
    row: 'Artículos sin precio',
    title: 'Sin precio',
    help: 'Toque un artículo para ponerle precio, una sola vez para todos sus registros.',
    empty: 'Todos los artículos contados tienen precio.',
    moreSections_one: '{{location}} y {{count, number}} sección más',
    moreSections_other: '{{location}} y {{count, number}} secciones más',
    previousItem: 'Escaneado después de {{description}}',
    nextItem: 'Escaneado antes de {{description}}',
  },
  item: {
    title: 'Artículo',
    missing: 'Este artículo ya no está en el maestro de artículos.',
    count: 'Contar este artículo',
    sharedCodes:
      'Otro artículo tiene el mismo código. Asigne a este un código propio y vuelva a importar el maestro de artículos.',
    otherCodes: 'Otros códigos',
    counted: 'Contado',
    book: 'Stock teórico',
    difference: 'Diferencia',
    retailDifference: 'Diferencia a precio de venta',
    costDifference: 'Diferencia a costo',
    packOf: 'En el stock teórico equivale a {{size, number}} de este artículo',
    countedIn: 'Contado en',
    notCounted: 'Este artículo no se ha contado en ninguna sección.',
  },
};
