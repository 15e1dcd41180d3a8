export default {
  list: {
    title: 'Departamentos',
    add: 'Añadir departamento',
    addFromMaster_one:
      'Añadir {{count, number}} departamento del maestro de artículos',
    addFromMaster_other:
      'Añadir {{count, number}} departamentos del maestro de artículos',
    help: 'Para contar por precio, toque un departamento o teclee su número en Inventario, como //5.',
    empty: 'Aún no hay departamentos. Añada los que cuente por precio.',
    margin: 'Margen de {{ratio, percent}}',
    counting: 'Contando',
  },
  form: {
    number: 'Número',
    name: 'Nombre',
    margin: 'Margen en %',
    optional: 'Opcional',
    marginHelp:
      'Si no se conoce el costo, es el precio de venta menos este margen.',
    masterName:
      'En el maestro de artículos, este departamento se llama “{{name}}”',
    masterNameHelp:
      'Con otro nombre, sus líneas por precio tienen un total aparte y su margen no se aplica a los artículos escaneados.',
    countByPrice: 'Contar por precio',
    countByPriceHelp:
      'Guarda el departamento y abre Inventario, donde {{price, price}}*24 cuenta 24 a ese precio.',
    remove: 'Quitar departamento',
    removeQuestion: '¿Quitar {{name}} de la lista?',
    confirmRemove: 'Sí, quitar',
  },
  errors: {
    invalidNumber: 'Escriba un número entero de 0 a {{max}}',
    duplicateNumber: 'Este número ya es de {{name}}',
    numberInUse:
      'Este departamento tiene registros, así que conserva su número',
    missingName: 'Escriba un nombre',
    nameTooLong: 'Un nombre puede tener hasta {{max}} caracteres',
    duplicateName: 'El departamento {{number}} ya tiene este nombre',
    invalidMargin: 'Escriba un porcentaje de 0 a 100, con hasta dos decimales',
  },
  counted: {
    title: 'Contados por completo',
    help: 'Elija los departamentos que contó por completo. Sus artículos sin contar se consideran faltantes.',
    find: 'Buscar depto.',
    selectAll: 'Marcar todos',
    selectMatches: 'Marcar resultados',
    selectNone: 'Desmarcar todos',
    noMatch: 'Ningún departamento tiene ese nombre.',
    hasPriceLines: 'Contado por precio: ningún artículo se considera faltante',
    row: 'Artículos sin contar',
    notIncluded: 'No incluidos',
    include: 'Incluir artículos sin contar',
  },
};
