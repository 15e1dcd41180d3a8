export default {
  language: {
    title: 'Idioma',
    sameAsPhone: 'El del teléfono',
    sameAsBrowser: 'El del navegador',
    notSaved:
      'No se pudo guardar el idioma. Libere espacio y vuelva a intentarlo.',
    footer:
      'Los números y las fechas siguen la región del teléfono. Las traducciones son automáticas.',
  },
  reportLanguage: {
    title: 'Idioma del informe y del libro de Excel',
    sameAsApp: 'El de la app',
    sameAsPage: 'El de esta página',
  },
  currency: {
    title: 'Moneda',
    notSet: 'Sin definir',
    notConfirmed: 'Sin confirmar',
    choose: 'Elegir la moneda…',
    footer:
      'La moneda determina cuántos decimales tiene un precio. No se convierte ningún importe.',
    search: 'Buscar',
    searchPlaceholder: 'Nombre o código',
    noMatch: 'Ninguna moneda tiene este nombre o código.',
    checkingTotal: 'Comprobando el total…',
    totalStays: 'En {{code}}, el total no cambia',
    totalChanges:
      'En {{code}}, el total cambia de {{oldTotal, price}} a {{newTotal, price}}',
    confirmForLabels:
      'Primero confirme la moneda. Determina cómo se lee el precio de una etiqueta.',
  },
};
