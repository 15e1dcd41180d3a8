export default {
  deleteInventory: 'Eliminar inventario',
  fields: {
    minQty: 'Cantidad mínima',
    maxQty: 'Cantidad máxima',
    minLen: 'Longitud mínima',
    maxLen: 'Longitud máxima',
    wifiHost: 'Host Wi-Fi',
    wifiPort: 'Puerto Wi-Fi',
  },
  switches: {
    allowDecimalQuantities: 'Cantidades decimales',
    defaultQtyOne: 'Cantidad 1 por defecto',
    expandUpcE: 'Convertir UPC-E a UPC-A',
    playSavedTone: 'Sonido al guardar',
    validateMaster: 'Validar con el maestro',
  },
  rejectedField: {
    notSaved: 'No se guardó: {{label}}',
    withSavedValue: '{{reason}}. Se sigue usando {{value}}.',
    withoutHost: '{{reason}}. No hay ningún host configurado.',
  },
  quantities: {
    header: 'Cantidades',
    defaultFooter:
      'Si se activa, cada lectura cuenta una unidad al instante, sin pedir la cantidad.',
    defaultOutOfRange: '1 está fuera de los límites de cantidad',
    defaultOutOfRangeDetail: 'Cada lectura pedirá su cantidad.',
    limitsFooter:
      'Se rechaza toda cantidad fuera de estos límites, y el cero requiere un mínimo de 0.',
  },
  codes: {
    header: 'Códigos de artículo',
    validationFooter:
      'Si se activa, un artículo que no esté en el maestro de artículos debe escanearse dos veces.',
    noMaster: 'No hay maestro de artículos cargado',
    noMasterDetail:
      'Hasta que importe uno, cada artículo necesita una segunda lectura.',
    lengthFooter:
      'Se rechaza un código más corto o más largo; los QR pueden necesitar hasta {{maxLength, number}} caracteres.',
    expansionFooter:
      'Si se activa, un código de 8 dígitos que empieza por 0 o 1 se guarda en su forma de 12 dígitos.',
  },
  savedToneFooter:
    'Si se desactiva, una lectura guardada solo vibra; los demás sonidos se mantienen.',
  moreRules: {
    title: 'Más reglas',
    summary: 'Cantidades decimales, departamentos y etiquetas de balanza.',
    decimalsFooter:
      'Si se activa, una cantidad puede tener hasta tres decimales, como {{example, number}}\u00a0kg.',
    noDepartments: 'Ninguno',
    departmentsFooter:
      'Los departamentos dan nombre y margen a lo que cuenta por precio.',
    labelsFooter:
      'Las etiquetas de carnes, fiambres y quesos se valoran por el precio o el peso de su código de barras.',
    labelsOff: 'No',
    patternCount_one: '{{count, number}} formato',
    patternCount_other: '{{count, number}} formatos',
  },
  wifi: {
    header: 'Computadora',
    footer:
      'Escriba o pegue la dirección que muestra el programa de la computadora; un puerto vacío equivale a {{port}}.',
    trialFooter:
      'Desbloquee Shelftally para configurar un host y enviar por Wi-Fi.',
    hostPlaceholder: 'Nombre o IP',
    trialPlaceholder: 'Requiere licencia',
    errors: {
      scheme: 'El envío por Wi-Fi solo funciona con direcciones http://',
      credentials: 'Omita el usuario y la contraseña',
      path: 'Omita todo lo que sigue al host y al puerto',
      host: 'Escriba un nombre de host o una dirección IP, como 192.168.1.20',
      port: '{{port}} no es un puerto válido',
    },
  },
  help: {
    header: 'Ayuda',
    keypadHelp: 'Ayuda del teclado',
  },
  labelPatterns: {
    title: 'Etiquetas de balanza',
    introTitle: 'Elija los formatos de etiqueta de la tienda',
    intro:
      'Sin formato, una etiqueta de balanza es un artículo desconocido. Con él, encuentra el artículo del maestro que tiene su código con ceros en el precio o el peso.',
    presetsHeader: 'Predefinidos',
    presetsFooter:
      'Cada tienda puede configurar sus balanzas de otro modo; escanee una etiqueta real en Prueba del lector.',
    presets: {
      northAmericaPrice: 'Estados Unidos y Canadá, precio',
      denmarkPrice: 'Dinamarca, precio',
      denmarkWeight: 'Dinamarca, peso',
      finlandNorwayWeight: 'Finlandia y Noruega, peso',
      germanyPrice: 'Alemania, precio',
      germanyWeight: 'Alemania, peso',
      swedenPrice: 'Suecia, precio',
      unitedKingdomPrice: 'Reino Unido, precio',
    },
    custom: {
      header: 'Formatos personalizados',
      footer:
        'Escriba un carácter por cada dígito bajo el código de barras de la etiqueta.',
      inUse: 'En uso',
      pattern: 'Formato',
      placeholder: 'Ej.: 24IIIIIPPPPPC',
      add: 'Añadir formato',
      notAdded: 'No se añadió el formato {{pattern}}',
    },
    legend: {
      header: 'Leyenda',
      digit: 'Un dígito que toda etiqueta lleva aquí',
      item: 'Número de artículo',
      price: 'Precio: 0749 es {{example, price}}',
      weight: 'Peso en milésimas: 01250 es {{example, number}}',
      ignored: 'Se ignora',
      checkDigit: 'Dígito de control, siempre al final',
    },
    errors: {
      characters: 'Use solo dígitos y las letras I, P, W, X y C',
      length:
        'Un formato tiene un carácter por cada dígito del código de barras, de 8 a 20 en total',
      prefix:
        'Empiece por los dígitos iniciales de todas las etiquetas, como 2',
      item: 'Marque el número de artículo con I',
      value: 'Marque el precio con P o el peso con W, hasta 9 letras seguidas',
      checkDigit: 'C solo puede ser el último carácter',
      overlap:
        '{{pattern}} lee las mismas etiquetas que {{earlierPattern}}. Conserve solo uno.',
    },
  },
  about: {
    title: 'Acerca de',
    icon: 'Icono de Shelftally',
    version: 'Versión {{version}}',
    privacy: 'Privacidad',
    noCollection: 'No se recopilan datos del usuario',
    noCollectionDetail: 'No hay cuentas, anuncios ni estadísticas de uso.',
    localCount: 'Su conteo se queda en este teléfono',
    localCountDetail:
      'Solo sale cuando comparte una exportación, lo envía por Wi-Fi al host que configuró o se une a un equipo.',
    unlockRequest: 'El desbloqueo hace una sola solicitud',
    unlockRequestDetail:
      'Envía el correo de la compra y el ID del dispositivo para que el servidor de desbloqueo vincule la compra a este teléfono. La app nunca guarda el correo.',
  },
};
