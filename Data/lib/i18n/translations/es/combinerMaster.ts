export default {
  detailedChoice: '{{label}} ({{detail}})',
  empty: 'No hay maestro de artículos cargado.',
  file: 'Archivo',
  firstIssues:
    'Las primeras {{listedCount, number}} de {{totalCount, number}}.',
  imported: 'Importado',
  importMaster: 'Importar maestro de artículos…',
  items: 'Artículos',
  itemsLoaded_one: '{{count, number}} artículo cargado.',
  itemsLoaded_other: '{{count, number}} artículos cargados.',
  itemsToLoad: 'Artículos por cargar',
  line: 'Línea',
  loadedMaster: 'Maestro cargado',
  loadedMasterFooter:
    'El maestro, un archivo CSV o Excel, da al conteo sus descripciones, precios y departamentos. Uno nuevo lo reemplaza.',
  reason: 'Motivo',
  rowsRejected_one: '{{count, number}} fila rechazada.',
  rowsRejected_other: '{{count, number}} filas rechazadas.',
  labelPatterns: {
    add: 'Añadir formato',
    footer:
      'Use los mismos formatos que los teléfonos para que los importes coincidan. Un dígito es literal, I es el artículo, P el precio en centavos, W el peso en milésimas, X se ignora y C es el dígito de control.',
    pattern: 'Formato',
    preset: 'Partir de un predefinido',
    remove: 'Quitar {{pattern}}',
  },
};
