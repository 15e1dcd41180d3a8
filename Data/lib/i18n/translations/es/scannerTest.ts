export default {
  title: 'Prueba del lector',
  ready: 'Listo',
  introTitle: 'Escanee cualquier código de barras',
  intro: 'Verá exactamente lo que envió el lector. Aquí no se cuenta nada.',
  report: {
    good: 'La lectura parece correcta',
    likelyFault: 'Problema probable: {{fault}}',
    rawLine: 'Línea recibida',
    spaceKey: 'Espacio',
    tabKey: 'Tab',
    normalizedCode: 'Código normalizado',
    length: 'Longitud',
    characterCount_one: '{{count, number}} carácter',
    characterCount_other: '{{count, number}} caracteres',
    matchedItem: 'Artículo encontrado',
    noDescription: 'Sin descripción',
    scaleLabel: 'Etiqueta de balanza',
    notInMaster: 'No está en el maestro de artículos',
    noMaster: 'No hay maestro de artículos',
  },
  pairing: {
    header: 'Emparejamiento',
    footer:
      'Si no llega nada, el lector puede estar en reposo, en modo serie (SPP) o conectado a otro dispositivo.',
    steps: {
      setMode:
        'Ponga el lector en modo teclado (HID) con el código de configuración de su manual.',
      pair: 'Emparéjelo en los ajustes de Bluetooth del teléfono.',
      scan: 'Vuelva aquí y escanee cualquier producto.',
    },
  },
  faultsHeader: 'Causas habituales de una mala lectura',
  faults: {
    missingEnter: 'Falta Enter tras el código',
    numLock: 'Num Lock está desactivado',
    keyboardLayout: 'Distribución de teclado incorrecta',
    symbologyPrefix: 'Un prefijo antes del código',
    checkDigit: 'Dígito de control erróneo o ausente',
    length: 'Longitud fuera de los límites',
  },
  advice: {
    missingEnter:
      'Llegan caracteres, pero no se cuenta nada. Escanee el código del sufijo Enter (CR) en el manual del lector.',
    numLock:
      'El teclado numérico envía Enter, pero no dígitos. Pulse su tecla Num Lock (Bloq Num) y vuelva a intentarlo.',
    keyboardLayout:
      'Los dígitos llegan como símbolos, por ejemplo &é" o !@#. Configure el lector y el teclado físico del teléfono en inglés (EE.\u00a0UU.).',
    symbologyPrefix:
      'El lector añade el tipo de código, como ]E0 o A. Desactive Code ID y AIM ID con el manual del lector.',
    checkDigit:
      'Compare los dígitos con la etiqueta y configure el lector para que envíe el primer dígito y el de control. Los códigos propios de una tienda pueden no tenerlo.',
    length:
      'Inventario acepta códigos de {{minLen, number}} a {{maxLen, number}} caracteres. Cambie la longitud mínima o máxima en Ajustes.',
  },
};
