export default {
  area: {
    changedFirst: 'La zona cambió mientras tanto',
    exceedsAsc: 'La zona {{name}} no cabrá en un archivo ASC',
    isItemCode:
      'La zona ahora es {{name}}, que también es el código de un artículo',
    mayBeProduct:
      'La zona ahora es {{name}}. Si era un producto, corrija la zona y escanéelo otra vez.',
    productScanned: 'Se escaneó un producto en Zona',
    required: 'La zona es obligatoria',
    tooLong: 'La zona puede tener hasta {{maxLength}} caracteres',
  },
  section: {
    changedFirst: 'La sección cambió mientras tanto',
    exceedsAsc: 'La sección {{name}} no cabrá en un archivo ASC',
    isItemCode:
      'La sección ahora es {{name}}, que también es el código de un artículo',
    mayBeProduct:
      'La sección ahora es {{name}}. Si era un producto, corrija la sección y escanéelo otra vez.',
    productScanned: 'Se escaneó un producto en Sección',
    required: 'La sección es obligatoria',
    tooLong: 'La sección puede tener hasta {{maxLength}} caracteres',
  },
  countedByOther: '{{deviceName}} ya contó {{location}}',
  hasEntries: '{{location}} ya tiene registros',
  invalidTag: 'Para ir a una sección, teclee la zona y la sección, como /2/205',
  isNextSection:
    '{{code}} se tomó como artículo, pero también es el nombre de la siguiente sección',
  noNextSection:
    'La sección {{name}} no tiene número siguiente. Escriba la siguiente sección.',
  notInPlan: '{{location}} no está en el plan',
  notName: '{{text}} no es un nombre. Tecléelo otra vez.',
};
