export default {
  title: 'Ayuda del teclado',
  intro: {
    title: 'Pulse las teclas y luego Enter',
    message:
      'Funcionan en Inventario, con un teclado numérico con Num Lock activado o con el teclado del botón Escanear.',
  },
  quantities: {
    header: 'Cantidades',
    footer:
      'Primero se multiplica. Una resta corta como 24-3 también funciona, pero una larga como 500-120 se lee como un código.',
    number: 'La cantidad, cuando se pide o con “Artículo anterior” activado',
    expression: '12 filas de 8 y 3 más son 99',
    fraction:
      'Un peso o parte de una unidad, con cantidades decimales activadas',
    add: 'Añade otro registro de 5 al último artículo',
  },
  corrections: {
    header: 'Correcciones',
    footer:
      'Tras un código rechazado, una edición o un cambio de zona o sección, estas teclas se rechazan hasta contar el siguiente artículo.',
    setQuantity: 'Cambia a 24 la cantidad del último registro',
    setPrice: 'Da este precio al artículo desconocido del último registro',
    remove: 'Quita el último registro',
    restore: 'Restaura el registro recién quitado',
  },
  prices: {
    header: 'Conteo por precio',
    footer:
      'Los códigos de barras siguen contando como artículos. Dé nombre a los departamentos en Ajustes.',
    start: 'Empieza a contar por precio en el departamento 5',
    line: '24 unidades a este precio. La cantidad puede ser un cálculo',
    priceAlone: 'Toma este precio y pide la cantidad',
    stop: 'Deja de contar por precio',
  },
  sections: {
    header: 'Secciones',
    footer:
      'Al escanear un rótulo con un código como /A1/S1, se pasa a su sección.',
    next: 'Sección siguiente: de S9 a S10, de 0104 a 0105',
    goTo: 'Va a la zona 2, sección 205',
  },
  prompts: {
    header: 'Preguntas',
    footer:
      '“¿Cantidad o artículo?” aparece cuando un número como 4011 puede ser una cantidad o un código de frutas y verduras.',
    cancel:
      'Cancela la pregunta abierta, o el producto recién escaneado en Control de etiquetas',
    answerQuantity: 'Responde “cantidad” a “¿Cantidad o artículo?”',
    answerItem: 'Responde “artículo” a “¿Cantidad o artículo?”',
  },
};
