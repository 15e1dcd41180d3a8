export default {
  title: 'Editar',
  item: 'Artículo',
  amount: 'Importe {{amount, amount}}',
  quantityIn: 'Cantidad ({{unit}})',
  source: {
    scan: 'Escaneado el {{createdAt, dateTime}}',
    manual: 'Tecleado el {{createdAt, dateTime}}',
    previous: 'Añadido al artículo anterior el {{createdAt, dateTime}}',
  },
  delete: 'Eliminar registro',
  deleteQuestion: '¿Eliminar este registro del conteo?',
  confirmDelete: 'Sí, eliminar',
  pricing: {
    add: 'Añadir un precio',
    header: {
      priceLine: 'Contado por precio',
      addedItem: 'No está en el maestro de artículos',
      missingPrice: 'Sin precio en el maestro de artículos',
      listedTwice: 'O ponga precio al propio código',
    },
    sharedHelp: 'Se aplica a todos los registros del artículo.',
    candidates: '¿Qué artículo es?',
    candidatesHelp:
      'Estos artículos comparten el código. Elija el que se contó en este registro.',
    optional: 'Opcional',
    departmentPlaceholder: 'N.º o nombre',
    unknownDepartment:
      'Escriba el número del departamento o un nombre de la lista de departamentos',
    textTooLong: 'Use hasta {{max}} caracteres',
  },
};
