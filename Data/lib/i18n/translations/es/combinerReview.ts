export default {
  sectionRange: '{{firstSection}} a {{lastSection}}',
  nothingCounted: 'Aún no hay nada contado.',
  departmentsHelp:
    'Use los números que se teclean en los teléfonos al contar por precio.',
  statuses: {
    notStarted: 'Sin empezar',
    counted: 'Contada',
    conflict: 'En conflicto',
    recount: 'Por recontar',
    verified: 'Verificada',
    empty: 'Vacía',
  },
  board: {
    done: '{{ratio, percent}} completado',
    doneSections_one:
      '{{doneCount, number}} de {{count, number}} sección planificada',
    doneSections_other:
      '{{doneCount, number}} de {{count, number}} secciones planificadas',
    noPlan:
      'Con un plan, el panel también muestra las secciones que nadie ha empezado.',
    makePlan: 'Crear un plan',
    filter: 'Mostrar secciones por estado',
    all: 'Todas',
    noMatch: 'Ninguna sección tiene este estado.',
    unplanned: 'Fuera del plan',
    start: {
      title: 'Preparación',
      help: 'Cada sección aparece aquí como un recuadro en cuanto se planifica o se cuenta.',
      plan: 'Definir las zonas y secciones, e imprimir sus rótulos',
      master: 'Cargar el maestro de artículos de la tienda',
      phones: 'Conectar los teléfonos',
    },
  },
  pace: {
    title: 'Inventaristas',
    help: 'El ritmo se mide entre el primer y el último registro de cada teléfono.',
    lastSection: 'Última sección',
    lastEntry: 'Último registro',
    entriesPerHour: 'Registros por hora',
  },
  comparison: {
    title: 'Visita anterior',
    help: 'Elija un conteo anterior de esta tienda para ver qué cambió.',
    compareWith: 'Comparar con',
    sections: 'Variación por sección',
    departments: 'Variación por departamento',
    noDepartments: 'Ninguno de los dos conteos tiene departamentos.',
    previous: 'Antes',
    current: 'Ahora',
    difference: 'Variación',
  },
  totals: {
    views: {
      section: 'Por sección',
      area: 'Por zona',
      department: 'Por departamento',
    },
    areas: 'Zonas',
    noAreas: 'Aún no hay zonas contadas.',
    findSection: 'Buscar zona o sección',
    noSections: 'Aún no hay secciones contadas.',
    noSectionMatch: 'Ninguna sección coincide.',
    noDepartments:
      'Para ver estos totales, cuente por precio o cargue un maestro de artículos con columna de departamento.',
    costHelp:
      'El costo sale del maestro de artículos o, si allí falta, del margen del departamento.',
  },
  section: {
    noEntries: 'El total no tiene registros de esta sección.',
    decideConflict: 'Resolver el conflicto',
    marks: {
      verified: 'Marcar como verificada',
      recount: 'Marcar para recontar',
      empty: 'Marcar como vacía',
    },
    removeMark: 'Quitar la marca',
    markHelp: 'Un cambio posterior en la sección quita su marca.',
    print: 'Imprimir para revisar…',
    counts: 'Contada por',
    countDetail_one: '{{count, number}} registro ({{time, time}})',
    countDetail_other: '{{count, number}} registros (último: {{time, time}})',
    rename: 'Renombrar…',
    renameTitle: 'Renombrar {{section}}',
    remove: 'Quitar…',
    removeTitle: 'Quitar este conteo',
    removeHelp_one:
      'Sale del total {{count, number}} registro que {{phone}} contó en {{section}}.',
    removeHelp_other:
      'Salen del total los {{count, number}} registros que {{phone}} contó en {{section}}.',
    sheet: {
      title: 'Revisión de sección: {{section}}',
      printedAt: '{{countName}}, al {{time, dateTime}}',
      found: 'Encontrado',
      checkedBy: 'Revisado por',
      signature: 'Firma',
    },
  },
  verify: {
    search: 'Buscar registros',
    searchLabel: 'Código o descripción',
    searchHint:
      'Escriba o escanee un código, o escriba parte de una descripción.',
    noMatch: 'Ningún registro coincide.',
    byValue: 'Secciones por revisar, según su valor',
    byDifference: 'Secciones por revisar, según su variación desde {{name}}',
    help: 'Abra una sección para imprimirla para el personal y marcarla como verificada.',
    nothingToCheck: 'No queda ninguna sección contada por revisar.',
  },
  adjustments: {
    correct: 'Corregir…',
    corrected: 'Corregido',
    entryTitle: 'Corregir registro',
    removeEntry: 'Quitar esta línea',
    price: 'Precio…',
    priceTitle: 'Poner precio a este código',
    priceHelp:
      'El precio se aplica a todos los registros del código, hasta que un maestro de artículos le dé uno.',
    reason: 'Motivo',
    reasonHelp:
      'La corrección queda anotada con su motivo y se puede deshacer. El conteo del teléfono no cambia.',
    log: 'Todas las correcciones',
    logHelp: 'El libro de Excel incluye las correcciones aplicadas.',
    empty:
      'No hay correcciones. Para hacer una, abra una sección o busque un registro en Verificar.',
    change: 'Corrección',
    questionsTitle: 'Cambios posteriores a su corrección',
    questionsHelp:
      'Las exportaciones esperan su respuesta. Hasta entonces vale la versión del teléfono.',
    keep: 'Mantener mi corrección',
    discard: 'Usar la versión del teléfono',
    statuses: {
      applied: 'Aplicada',
      inactive: 'Sin efecto ahora',
      questioned: 'Requiere respuesta',
      replaced: 'Corregida de nuevo',
      undone: 'Deshecha',
    },
    changes: {
      quantityChanged:
        'Cantidad cambiada de {{quantity, number}} a {{newQuantity, number}}',
      entryRemoved: 'Se quitó la línea con cantidad {{quantity, number}}',
      entryRestored:
        'Línea eliminada en el teléfono, conservada con cantidad {{quantity, number}}',
      priced: 'Precio fijado en {{price, price}}',
      sectionRenamed: 'Sección renombrada como {{section}}',
      sectionRemoved: 'Se quitó el conteo de un teléfono en la sección',
    },
    questions: {
      quantityChanged:
        'Después, {{phone}} cambió la cantidad a {{quantity, number}}.',
      moved: 'Después, {{phone}} cambió su ubicación a {{section}}.',
      entryDeleted: 'Después, {{phone}} eliminó este registro.',
      sectionChanged:
        'Después, {{phone}} cambió los registros de esta sección.',
      entriesAdded:
        'Después, {{phone}} añadió registros con el nombre anterior. Si mantiene la corrección, también se renombran.',
      newLocationCounted:
        'Otro conteo tiene ahora el nombre nuevo. Si mantiene la corrección, se suman ambos.',
    },
    errors: {
      missingReason: 'Escriba el motivo de esta corrección',
      otherCountLeftOut:
        'Otro conteo de esta sección está fuera del total. Primero elija “Sumar también este conteo” en Conflictos, y luego renombre o quite uno de los dos.',
      sameQuantity: 'El registro ya tiene esta cantidad',
      sameName: 'La sección ya tiene este nombre',
      alreadyCounted:
        'La sección {{section}} ya está contada. Si es el mismo estante, quite uno de los dos conteos',
      outdated: 'Esta sección acaba de cambiar. Vuelva a revisarla.',
    },
  },
  variance: {
    noBooks:
      'Cargue un maestro de artículos con columna de stock para comparar el conteo con el stock teórico.',
    items: 'Artículos',
    shortage: 'Faltante',
    overage: 'Sobrante',
    net: 'Neto',
    title: 'Mayores diferencias',
    find: 'Buscar un artículo',
    noMatch: 'Ningún artículo coincide.',
    onHand: 'Stock teórico',
    counted: 'Contado',
    difference: 'Diferencia',
    omittedEntries_one:
      'Se omite {{count, number}} registro: una línea por precio, un código desconocido o un artículo sin stock teórico.',
    omittedEntries_other:
      'Se omiten {{count, number}} registros: líneas por precio, códigos desconocidos y artículos sin stock teórico.',
  },
  plan: {
    title: 'Zonas y secciones',
    help: 'Al escanear un rótulo, el teléfono pasa a esa zona y sección.',
    empty:
      'Aún no hay plan. Añada cada zona con su primera y su última sección.',
    add: 'Añadir secciones…',
    addTitle: 'Añadir secciones',
    editTitle: 'Editar secciones',
    firstSection: 'Primera sección',
    lastSection: 'Última sección',
    rangeHelp:
      'De 101 a 112 son doce secciones. Para una sola, deje vacía la última sección.',
    remove: 'Quitar del plan',
    tags: 'Rótulos…',
    printTags_one: 'Imprimir {{count, number}} rótulo de sección…',
    printTags_other: 'Imprimir {{count, number}} rótulos de sección…',
    tagsTitle: 'Rótulos de sección',
    tagsHelp:
      'Imprima a tamaño real, corte por las líneas y fije cada rótulo donde empieza su sección.',
    copy: 'Copiar el plan de otro conteo…',
    copyTitle: 'Copiar un plan',
    copyFrom: 'Copiar de',
    copyHelp: 'Reemplaza el plan de este conteo. No cambia ningún registro.',
    confirmCopy: 'Copiar',
    errors: {
      invalidCharacter:
        'Un rótulo no admite /, *, + ni letras que no sean de la A a la Z, sin acentos ni eñes. Ponga el nombre completo en la descripción',
      invalidRange:
        'La última sección debe ser como la primera, con un número mayor',
      tagTooLong:
        'Un rótulo admite hasta {{max, number}} caracteres entre la zona y la sección',
      tooManySections: 'Un plan puede tener hasta {{max, number}} secciones',
      duplicateSection: '{{section}} ya está en el plan',
      noPlan: '{{name}} no tiene plan',
    },
  },
  checks: {
    uploads: {
      title: 'Envíos por revisar',
      empty: 'Ningún envío parece incompleto.',
      upload: 'Envío',
      why: 'Motivo',
    },
    gaps: {
      title: 'Saltos en la numeración de secciones',
      help: 'Un número que falta puede ser un estante que nadie contó.',
      empty: 'No hay saltos.',
      notCounted: 'Sin contar',
      checked: 'Revisado',
      checkedLabel: 'Revisado: {{section}}',
    },
    unfinished: {
      title: 'Secciones sin terminar',
      help: 'Envíe a alguien a contarla, o abra la sección y márquela como vacía.',
      empty: 'Todas las secciones planificadas están terminadas.',
      noRecounts: 'Ninguna sección está marcada para recontar.',
    },
    unplanned: {
      title: 'Secciones fuera del plan',
      help: 'Puede que el nombre esté mal escrito. Abra la sección para renombrarla, o añádala al plan.',
      empty: 'Todas las secciones contadas están en el plan.',
    },
    dropped: {
      title: 'Secciones desaparecidas',
      help: 'Un teléfono las envió antes, y su envío posterior ya no las tiene. Pregunte si se eliminaron o renombraron a propósito.',
      empty: 'No ha desaparecido ninguna sección.',
      lastSent: 'Último envío',
    },
    unpriced: {
      title: 'Códigos sin precio',
      help: 'No suman nada al importe hasta que les ponga precio.',
      empty: 'Todos los códigos tienen precio.',
      findIn: 'Dónde encontrarlo',
    },
    largestQuantities: 'Mayores cantidades',
    largestQuantitiesHelp: 'Un error de tecleo suele verse aquí.',
    largestAmounts: 'Mayores importes',
    noPrices: 'Ningún registro tiene precio todavía.',
    noMaster: 'Cargue un maestro de artículos para comprobarlo.',
  },
};
