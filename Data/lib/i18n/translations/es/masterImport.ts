export default {
  file: {
    damagedWorkbook:
      'Este libro está dañado o incompleto. Vuelva a guardarlo o descargarlo.',
    legacyWorkbook:
      'Este libro de Excel es antiguo (.xls) o tiene contraseña. Guárdelo como .xlsx sin contraseña, o como CSV.',
    lineTooLong:
      'Este archivo tiene una línea de más de {{limit, number}} caracteres. Primero guárdelo como CSV.',
    noItems: 'Este archivo no tiene artículos.',
    noLoadableRow:
      'No se puede cargar ninguna fila. Revise las columnas y las filas rechazadas.',
    oneColumn:
      'Este archivo tiene una sola columna. Separe las columnas con comas, puntos y comas, tabulaciones o barras verticales.',
    otherArchive:
      'Este archivo es un ZIP o una hoja de cálculo de otro tipo. Primero guárdelo como .xlsx o CSV.',
    pdf: 'Este archivo es un PDF. Primero guárdelo como CSV.',
    secondTable:
      'En la línea {{line}} empieza una segunda tabla con otras columnas. Use las mismas columnas en todas las filas.',
    tooLarge: 'Este archivo supera el límite de {{limit, number}} MB.',
    tooLargeUnpacked:
      'Descomprimido, este libro supera el límite de {{limit, number}} MB. Primero guárdelo como CSV.',
    tooManyColumns:
      'Este archivo supera el límite de {{limit, number}} columnas.',
    tooManyRows: 'Este archivo supera el límite de filas ({{limit, number}}).',
    unclosedQuote:
      'La línea {{line}} abre unas comillas (") que no se cierran, y las filas siguientes no se pueden leer. Quite o cierre esas comillas.',
    wrongEncoding:
      'La codificación de este archivo no es {{encoding}}. Elija aquella con la que se guardó.',
  },
  encodings: {
    'utf-8': 'UTF-8',
    'windows-1252': 'Occidental (Windows-1252)',
    'utf-16le': 'UTF-16',
    'utf-16be': 'UTF-16 big-endian',
    macintosh: 'Occidental (Mac Roman)',
    'windows-1250': 'Centroeuropeo (Windows-1250)',
    'windows-1251': 'Cirílico (Windows-1251)',
    'windows-1253': 'Griego (Windows-1253)',
    'windows-1254': 'Turco (Windows-1254)',
    'windows-1255': 'Hebreo (Windows-1255)',
    'windows-1256': 'Árabe (Windows-1256)',
    'windows-1257': 'Báltico (Windows-1257)',
    'windows-1258': 'Vietnamita (Windows-1258)',
    'windows-874': 'Tailandés (Windows-874)',
    shift_jis: 'Japonés (Shift_JIS)',
    gb18030: 'Chino simplificado (GB18030)',
    big5: 'Chino tradicional (Big5)',
    'euc-kr': 'Coreano (EUC-KR)',
  },
  questions: {
    baseItem:
      'El artículo {{code}} contaría como {{size, number}} de {{baseCode}}, pero los precios no indican que sea un paquete. Elija la columna del artículo que contiene un paquete, o Ninguna si no son paquetes.',
    centCosts:
      'El costo “{{text}}”, en la línea {{line}}, puede ser un precio entero o en centavos. ¿Cuál es?',
    centPrices:
      '“{{text}}”, en la línea {{line}}, puede ser un precio entero o en centavos. ¿Cuál es?',
    code: '¿Qué columna tiene el código de barras o el número de artículo?',
    cost: '¿Qué columna tiene el costo?',
    decimalSeparator:
      '“{{text}}”, en la línea {{line}}, puede leerse como miles o como decimales. Elija el separador decimal.',
    notCents:
      'Estos precios no pueden ser centavos: tienen decimales, o la moneda no los tiene.',
    onHand: '¿Qué columna tiene el stock de esta tienda?',
    packSize: '¿Qué columna tiene el número de artículos por paquete?',
    price: '¿Qué columna tiene el precio de venta?',
    packStock:
      'El paquete {{code}} tiene {{quantity, number}} en stock y su artículo base, {{baseQuantity, number}}. Puede ser el mismo stock, indicado dos veces. ¿Sumar el stock de los paquetes y los artículos base?',
    quantitySeparator:
      'La cantidad “{{text}}”, en la línea {{line}}, puede leerse como miles o como decimales. Elija el separador decimal de las cantidades.',
    repeatedStock:
      'El código {{code}} aparece más de una vez, con {{earlierQuantity, number}} y {{quantity, number}} en stock. ¿Sumar el stock de los códigos repetidos?',
    sheet: 'Varias hojas tienen datos. ¿Cuáles contienen los artículos?',
    sheetPrices:
      'El código {{code}} vale {{earlierPrice, price}} en {{earlierSheetName}} y {{price, price}} en {{sheetName}}. Elija la hoja con los precios actuales o corrija el archivo.',
    splitPrice:
      '“{{text}}”, en la línea {{line}}, puede ser un precio o dos columnas. Si es un precio, guarde el archivo con punto y coma entre las columnas. Si no, elija el punto como separador decimal.',
  },
  optionNames: {
    addsPackStock: 'Stock de paquetes',
    addsRepeatedStock: 'Stock repetido',
    baseItem: 'Artículo base',
    code: 'Código',
    cost: 'Costo',
    decimalSeparator: 'Separador decimal',
    department: 'Departamento',
    description: 'Descripción',
    encoding: 'Codificación',
    fallbackCode: 'Segundo código',
    hasCentCosts: 'Costos',
    hasCentPrices: 'Precios',
    onHand: 'Stock',
    packSize: 'Uds. por paquete',
    price: 'Precio',
    quantitySeparator: 'Cantidades',
    sheetIndexes: 'Hoja',
    unit: 'Unidad',
  },
  options: {
    addPackStockDetail: 'Hay paquetes además de las unidades sueltas',
    addStock: 'Sumar',
    addStockDetail: 'Cada fila es un lote o una ubicación',
    allSheets: 'Todas las hojas',
    cents: 'Son centavos',
    comma: 'Coma (1.234,50)',
    fieldColumn: '{{field}}: {{column}}',
    hasHeader: 'Tiene nombres de columna',
    lastStock: 'Conservar la última fila',
    lastStockDetail: 'Una fila posterior reemplaza a la anterior',
    noColumn: 'Ninguna',
    noPrice: 'Sin precio',
    noPriceDetail: 'Para una exportación de stock o una lista de costos',
    numberedColumn: 'Columna {{number}}',
    omitsCheckDigits: 'Códigos sin dígito de control',
    point: 'Punto (1,234.50)',
    sameStock: 'Contarlo una vez',
    sameStockDetail: 'El stock del artículo base incluye sus paquetes',
    wholePrices: 'Son precios enteros',
  },
  rows: {
    circularPack:
      'El artículo base {{code}} forma parte de un ciclo de paquetes, así que este artículo cuenta por separado',
    destroyedCode:
      'Una hoja de cálculo destruyó los dígitos del código {{code}}. Vuelva a exportar con los códigos como texto',
    emptyCode: 'El código está vacío',
    emptyPrice: 'El precio está vacío',
    invalidPackSize:
      'Las unidades por paquete del artículo base {{code}} faltan o no son mayores que cero, así que este artículo cuenta por separado',
    invalidPrice: 'El precio “{{text}}” no es un número',
    longCode: 'El código tiene más de {{limit, number}} caracteres',
    notCents: 'El precio “{{text}}” no es un número entero de centavos',
    notDecimalComma:
      'El precio “{{text}}” no concuerda con la coma decimal del archivo',
    notDecimalPoint:
      'El precio “{{text}}” no concuerda con el punto decimal del archivo',
    repeatedPackStock:
      'El stock repite el del artículo base {{code}}, así que se cuenta una sola vez',
    replacedPrice:
      'El código {{code}} se repite, así que su precio es {{price, price}} y no {{earlierPrice, price}}',
    sharedCode:
      'El código {{code}} también es de otro artículo, así que al escanearlo no se distinguen',
    strayQuote: 'Unas comillas sueltas (") desplazaron las columnas',
    tooFewColumns:
      'Solo {{actual, number}} de las {{expected, number}} columnas esperadas',
    tooManyCodes: 'El artículo tiene más de {{limit, number}} códigos',
    tooManyColumns:
      'Demasiadas columnas: puede que un valor contenga un separador sin comillas',
    unknownBaseItem:
      'El artículo base {{code}} no está cargado o no es único, así que este artículo cuenta por separado',
    unchosenCost:
      'El costo “{{text}}” no está en la columna elegida, así que el artículo queda sin costo',
    unchosenOnHand:
      'El stock “{{text}}” no está en la columna elegida, así que el artículo queda sin stock teórico',
    unreadableCost:
      'El costo “{{text}}” no se puede leer, así que el artículo queda sin costo',
    unreadableOnHand:
      'El stock “{{text}}” no se puede leer, así que el artículo queda sin stock teórico',
  },
  skippedRows: {
    component:
      'Otro componente del artículo anterior, que por eso cuenta por separado',
    continuation: 'Más datos del artículo anterior',
    repeatedHeader: 'Encabezado repetido',
    title: 'Fila de título',
    total: 'Fila de total',
    unknownHeader: 'Leída como nombres de columna',
  },
  report: {
    duplicates: 'Duplicados',
    firstRows: 'Primeras filas',
    line: 'Línea {{line}}',
    loaded: 'Cargados',
    rejected: 'Rechazados',
    sheetReason: '{{sheetName}}: {{reason}}',
    toLoad: 'Por cargar',
  },
  issueGroups: {
    ignored: 'Valores ignorados',
    rejected: 'Filas rechazadas',
    skipped: 'Filas omitidas',
  },
  issueKinds: {
    ignored: 'Cargada',
    rejected: 'Rechazada',
    skipped: 'Omitida',
  },
  form: {
    centsFooter:
      'Todos los precios son números enteros. Algunos sistemas de tienda escriben 2.49 como 249.',
    columns: 'Columnas',
    columnsFooter:
      'Departamento, costo y stock añaden a Totales las vistas de departamentos y diferencias.',
    moreColumnsFooter:
      'Un segundo código, como el SKU, también encuentra el artículo. Frente al stock teórico, un paquete cuenta como sus artículos base.',
    fileFormat: 'Formato del archivo',
    fileFormatFooter:
      'Algunos sistemas de tienda omiten el último dígito de cada código de barras, el dígito de control.',
    import: 'Importar',
    rememberedColumns: 'Las columnas que eligió la última vez',
  },
  screen: {
    checkFirstRows: 'Revise los códigos y los precios, y toque Importar.',
    choiceNeeded: 'Debe elegir una opción',
    choose: 'Elegir',
    chooseAnotherFile: 'Elegir otro archivo',
    duplicatesKept: 'De cada código repetido se conservó la última fila.',
    duplicatesAdded:
      'De cada código repetido se conservó la última fila y se sumó el stock.',
    imported: 'Maestro de artículos importado',
    notImported: 'No se importó',
    reading: 'Leyendo {{fileName}}…',
    replacesItems_one:
      'La importación reemplaza {{count, number}} artículo cargado. El conteo se conserva.',
    replacesItems_other:
      'La importación reemplaza los {{count, number}} artículos cargados. El conteo se conserva.',
    rowsToCheck: 'Filas por revisar',
    saveFailed:
      'No se pudo guardar el nuevo maestro de artículos, así que nada cambió. Libere espacio en el teléfono y vuelva a importar.',
    saving: 'Guardando los artículos…',
    title: 'Maestro de artículos',
    unlistedRows_one: 'Y {{count, number}} más',
    unlistedRows_other: 'Y {{count, number}} más',
    unreadableFile:
      'No se pudo leer el archivo. Guarde una copia en este teléfono y vuelva a elegirlo.',
  },
};
