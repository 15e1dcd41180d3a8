export default {
  title: 'Artículos',
  empty: 'No hay maestro de artículos cargado.',
  import: 'Importar maestro de artículos',
  listedTwice: 'Repetido en el maestro de artículos',
  list: {
    matchCount_one: '{{matchCount, number}} de {{count, number}} artículo',
    matchCount_other: '{{matchCount, number}} de {{count, number}} artículos',
    searching: 'Buscando…',
    imported: 'Importado el {{importedAt, dateTime}}',
    noMatch: 'Ningún artículo coincide con “{{query}}”.',
    showAll: 'Ver todos los artículos',
  },
  row: {
    cost: 'Costo {{cost, price}}',
    numberedDepartment: 'Depto. {{number}}',
    onHand: '{{quantity, number}}\u00a0en\u00a0stock',
    pack: 'Paquete\u00a0de\u00a0{{size, number}}',
    each: 'c/u',
    perUnit: 'por {{unit}}',
  },
  search: {
    label: 'Buscar',
    placeholder: 'Buscar o escanear',
    clear: 'Borrar búsqueda',
  },
};
