export default {
  title: 'Registro de errores',
  share: 'Compartir',
  shareFailed: 'No se pudo escribir el archivo',
  empty: 'No hay errores por ahora.',
  privacy:
    'El registro no contiene correos, códigos de artículo ni precios. Solo sale de este teléfono si usted lo comparte.',
};
