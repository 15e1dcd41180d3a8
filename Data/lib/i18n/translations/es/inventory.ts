export default {
  screen: {
    emptyList:
      'Aún no hay artículos contados. Indique una zona y una sección, y escanee.',
    previousItem: 'Artículo anterior',
    ready: 'Listo',
    readyForPrice: 'Precio: {{example, price}}*24',
    required: 'Obligatorio',
  },
  scanField: {
    label: 'Campo de lectura',
    resume: 'Toque para seguir escaneando',
    scan: 'Escanear',
  },
  panel: {
    empty: 'Aquí aparece el último artículo contado',
    newestEntry: 'Último registro: {{quantity}} de {{name}}',
    runningTotal_one:
      'Total acumulado: {{count, number}} unidad, importe {{amount}}',
    runningTotal_other:
      'Total acumulado: {{count, number}} unidades, importe {{amount}}',
    sectionUnits: 'Unidades en la sección',
  },
  entry: {
    quantityWithUnit: '{{quantity, number}} {{unit}}',
    unitPrice: 'a {{price, price}}',
  },
  priceDepartment: {
    named: 'Por precio: {{name}} ({{number}})',
    numbered: 'Por precio: Depto. {{number}}',
    stop: 'Salir',
  },
  prompts: {
    confirmation: {
      title: 'Escanee otra vez para confirmar',
      noMaster: 'No hay maestro de artículos',
      notInMaster: 'No está en el maestro de artículos',
    },
    newCount: {
      title: '¿Es un conteo nuevo?',
      exportedEntries_one: '{{count, number}} registro exportado',
      exportedEntries_other: '{{count, number}} registros exportados',
      no: 'No (-)',
      yes: 'Sí',
    },
    quantity: {
      title: 'Teclee la cantidad',
      titleWithUnit: 'Teclee la cantidad en {{unit}}',
      hint: 'Luego pulse Enter',
    },
    quantityOrCode: {
      title: '¿Cantidad o artículo?',
      item: 'Artículo (*)',
      quantity: 'Cantidad (+)',
    },
  },
  removedEntry: {
    title: 'Registro quitado',
    message: '{{quantity, number}} × {{name}}. Teclee ++ para restaurarlo.',
    restore: 'Restaurar',
  },
  notCounted: {
    title: 'No contados',
    all: 'Todos ({{rowCount, number}})',
    dismissAll: 'Vaciar',
    dismissRow: 'Descartar {{name}}',
    dismissed_one: '{{count, number}} fila descartada',
    dismissed_other: '{{count, number}} filas descartadas',
    empty: 'No hay lecturas rechazadas. Las que no se cuenten aparecerán aquí.',
    keyedAfter: '{{text}}, tecleado tras {{name}}',
  },
  notices: {
    automaticOneReplaced:
      '{{quantity, number}} sustituye al 1 que contó la lectura',
    cancelled: 'Cancelado. No se contó {{text}}.',
    confirmedAgain_one:
      'Se contó {{count, number}} de {{code}}, con dos lecturas por unidad. Teclee + y el número de unidades restantes, como +4.',
    confirmedAgain_other:
      'Se contaron {{count, number}} de {{code}}, con dos lecturas por unidad. Teclee + y el número de unidades restantes, como +4.',
    quantityExpectedHint:
      'Teclee la cantidad como un solo número. Antes de una línea por precio, cancele la pregunta o desactive “Artículo anterior”.',
    previousItemOff: '“Artículo anterior” está desactivado',
    quantityChanged:
      'La cantidad cambió de {{oldQuantity, number}} a {{quantity, number}}',
    strayQuantityHint:
      'Teclee *{{text}} para cambiar el último registro, o active “Artículo anterior” para sumarle.',
    unlistedDepartment:
      'El departamento {{number}} no está en su lista de departamentos',
  },
  errors: {
    alreadyPriced: 'El último registro ya tiene precio',
    answerFirst:
      'Primero indique qué es {{digits}}: + para cantidad, * para artículo',
    invalidDepartment: 'Teclee solo el número del departamento, como //5',
    noAmendableEntry:
      'Primero escanee un artículo. Para cambiar un registro anterior, tóquelo.',
    noPrompt: 'No hay ninguna pregunta que cancelar',
    noRemovedEntry: 'No hay ningún registro que restaurar',
    promptIsOpen:
      'Primero responda la pregunta, o cancélela con la tecla menos',
  },
  rejections: {
    codesDoNotMatch: 'Los códigos no coinciden',
    interrupted: 'La lectura se interrumpió',
    joinedPriceLine: 'Falta Enter antes de la línea por precio',
    lengthNotAllowed: 'Longitud de código no permitida',
    missingEnter:
      'Se pulsó una tecla sin Enter antes de la lectura. Escanee otra vez.',
    newCountUnanswered: 'Primero responda si es un conteo nuevo',
    noEnterSuffix:
      'El lector no envió Enter tras el código. Vea “Prueba del lector” en Ajustes.',
    noLastItem: 'No hay artículo anterior. Primero escanee el artículo.',
    noLocation: 'Primero indique una zona y una sección',
    noPriceDepartment:
      'Para contar por precio, primero teclee el departamento, como //5',
    noQuantity: 'No se tecleó la cantidad',
    notConfirmed: 'No se escaneó por segunda vez',
    otherScreen: 'Las lecturas solo cuentan en Inventario',
    quantityExpected: 'Se espera una cantidad, no una línea por precio',
    quantityOrCodeUnanswered: 'No se respondió a “¿Cantidad o artículo?”',
    scanningPaused:
      'La lectura estaba en pausa. Toque el campo de lectura para seguir.',
    strayQuantity: 'Ningún artículo espera una cantidad',
    unlikelyCode:
      'Ningún artículo tiene este código. Para contarlo de todos modos, toque Escanear y escríbalo.',
  },
  quantityErrors: {
    barcode: '{{rule}}. Eso era un código de barras.',
    fraction:
      '{{rule}}. Para una fracción, active “Cantidades decimales” en Ajustes.',
    grouping:
      '{{rule}}. El separador es ambiguo: omítalo en un número entero, o añada un 0 al final de los decimales.',
    malformed: '{{rule}}. Eso no era un número.',
    tooManyDecimals: '{{rule}}. Puede tener hasta {{decimals}} decimales.',
  },
  priceErrors: {
    malformed: 'Eso no era un precio. Tecléelo como {{example, price}}.',
    noSeparator:
      'El precio necesita el separador decimal, como {{example, price}}',
    tooManyDecimals:
      'El precio tiene demasiados decimales. Tecléelo como {{example, price}}.',
    unconfirmedCurrency:
      'Para teclear precios sin decimales, confirme la moneda en Ajustes',
  },
};
