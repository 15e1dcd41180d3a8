export default {
  title: 'Archivo de stock',
  rowCount_one: '{{count, number}} fila',
  rowCount_other: '{{count, number}} filas',
  chooseFile: 'Elegir el archivo exportado',
  chooseAnotherFile: 'Elegir otro archivo',
  fileHelp:
    'Exporte la lista de artículos o el inventario desde el sistema de la tienda, en CSV o Excel. Use una exportación reciente: sus demás columnas vuelven al sistema con las cantidades.',
  preparing: 'Cotejando el conteo…',
  labels: {
    system: 'Sistema',
    file: 'Archivo',
    sheet: 'Hoja',
    encoding: 'Codificación',
    codeColumn: 'Columna de código',
    quantityColumn: 'Columna de cantidad',
    storeColumn: 'Columna de tienda',
    location: 'Ubicación',
    store: 'Tienda',
    currentPrices: 'Precios',
    separator: 'Separador',
    decimalSeparator: 'Decimales',
  },
  questions: {
    encoding: '¿Cuál se lee correctamente?',
    sheet: '¿Qué hoja tiene el stock que contó?',
    codeColumn: '¿Qué columna tiene el código del artículo?',
    quantityColumn: '¿En qué columna va la cantidad?',
    storeColumn:
      'Este archivo puede incluir varias tiendas. ¿Qué columna indica la tienda?',
    location: '¿Qué ubicación contó?',
    store: '¿Qué tienda contó?',
    currentPrices:
      'Este archivo también fijaría precios distintos de los del maestro de artículos. ¿Cuál tiene los precios de hoy?',
    separator: '¿Qué separa las dos columnas?',
    decimalSeparator: '¿Cómo escribe los decimales el sistema de la tienda?',
  },
  convertedSheet: '{{sheet}}, en formato CSV',
  unnamedColumn: 'Columna {{number}}',
  noStoreColumn: 'Ninguna: el archivo es de una sola tienda',
  allLocations: 'Todas: no son tiendas distintas',
  currentPrices: {
    file: 'Este archivo, con {{code}} a {{text}}',
    master: 'El maestro de artículos, con {{code}} a {{price, price}}',
  },
  separators: {
    comma: 'Coma',
    semicolon: 'Punto y coma',
    tab: 'Tabulación',
    pipe: 'Barra vertical',
  },
  decimalSeparators: {
    point: 'Punto: 12.5',
    comma: 'Coma: 12,5',
  },
  review: {
    warningTitle: 'Cada cantidad reemplaza todo el stock del artículo',
    warning:
      'Importe este archivo solo si contó estos artículos en todas partes, incluido el almacén. Filas puestas a cero:\u00a0{{zeroedCount, number}}. Artículos contados omitidos:\u00a0{{omittedCount, number}}.',
    noRowsTitle: 'No hay nada que escribir',
    noRows:
      'Ningún artículo contado tiene fila. Compruebe que los códigos sean los mismos.',
    rows: 'Filas del archivo',
    zeroHelp:
      'Los artículos sin contar se ponen a cero solo en los departamentos que contó por completo. Los demás conservan su stock.',
    showAll: 'Ver todo ({{total, number}})',
  },
  lists: {
    zeroedLines: {
      title: 'Puestos a cero ({{total, number}})',
      footer:
        'Sin contar en un departamento que contó por completo, contados como 0, o paquetes que se cuentan por sus unidades.',
    },
    unmatchedLines: {
      title: 'Contados, pero sin fila ({{total, number}})',
      footer: 'Se omiten. Regístrelos a mano en el sistema de la tienda.',
    },
    ambiguousLines: {
      title: 'Contados, pero con código compartido ({{total, number}})',
      footer:
        'El código corresponde a varias filas o artículos, así que se omiten. Regístrelos a mano en el sistema de la tienda.',
    },
    fractionalLines: {
      title: 'Contados, pero con decimales ({{total, number}})',
      footer:
        'El sistema de la tienda solo admite cantidades enteras, así que se omiten. Regístrelos allí a mano.',
    },
    orphanedLines: {
      title: 'Contados, pero sin la primera variante ({{total, number}})',
      footer:
        'Una variante necesita la fila de la primera variante del artículo, que no está en el archivo, así que se omiten. Si contó su departamento por completo, indíquelo arriba. Si no, regístrelos a mano en el sistema de la tienda.',
    },
  },
  priceLines: {
    title: 'Las líneas por precio no están en el archivo',
    matched:
      'Una línea por precio no identifica ningún artículo, así que nada se pone a cero en: {{departments}}.',
    unmatched:
      'Nada se pone a cero, porque estos departamentos tienen líneas por precio y no están en el maestro de artículos: {{departments}}. Póngales los nombres del maestro en la lista de departamentos.',
  },
  errors: {
    malformedRow:
      'La línea {{line}} tiene comillas sueltas o más celdas que el encabezado, y su cantidad podría quedar en otra columna. Vuelva a exportar el archivo o corrija esa línea.',
    noMaster:
      'Este archivo usa los códigos del maestro de artículos. Primero importe uno, o exporte un CSV resumido.',
    noTable:
      'Este archivo no tiene una tabla con código y cantidad. Elija la lista de artículos o el inventario que exportó el sistema de la tienda.',
    oldPrices:
      'Este archivo restablecería precios antiguos. Expórtelo de nuevo desde el sistema de la tienda y elija el archivo nuevo.',
    shopifyAvailable:
      'Este archivo de Shopify fija la cantidad disponible, así que lo vendido que sigue en el estante se ofrecería de nuevo. Exporte el inventario con todos los estados.',
    shopifyProducts:
      'Es la exportación de productos de Shopify, e importar solo una parte puede eliminar variantes. Elija el archivo de Productos > Inventario > Exportar.',
    trial:
      'La prueba solo exporta los primeros {{limit, number}} registros, lo que dejaría demasiado bajo el stock de la tienda. Desbloquee Shelftally para generar este archivo.',
    unreadable: 'No se pudo leer el archivo. Vuelva a elegirlo.',
  },
};
