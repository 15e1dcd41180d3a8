export default {
  blockers: {
    title: 'El total está incompleto y las exportaciones esperan su respuesta.',
    failedSave: 'No se guardó un conteo de {{name}}',
    pendingDeviceCount_one: 'Aceptar {{count, number}} teléfono',
    pendingDeviceCount_other: 'Aceptar {{count, number}} teléfonos',
    openQuestionCount_one: 'Responder {{count, number}} pregunta',
    openQuestionCount_other: 'Responder {{count, number}} preguntas',
    undecidedConflictCount_one: 'Resolver {{count, number}} conflicto',
    undecidedConflictCount_other: 'Resolver {{count, number}} conflictos',
    priceConflictCount_one: 'Decidir {{count, number}} precio',
    priceConflictCount_other: 'Decidir {{count, number}} precios',
    adjustmentQuestionCount_one: 'Decidir {{count, number}} corrección',
    adjustmentQuestionCount_other: 'Decidir {{count, number}} correcciones',
    damagedFileCount_one: 'Revisar {{count, number}} archivo dañado',
    damagedFileCount_other: 'Revisar {{count, number}} archivos dañados',
  },
  pairing: {
    title: 'Unirse al equipo',
    footer:
      'Escanee el código con cada teléfono, o escriba el host y el PIN en Archivos > Unirse a un equipo. Quien tenga el PIN puede leer el maestro de artículos.',
    address: 'Host que debe escribir',
    pin: 'PIN',
    codeLabel: 'Código de acceso de {{host}}',
    print: 'Imprimir el código de acceso…',
    printHelp:
      'La mayoría de los lectores láser leen papel, pero no pantallas.',
    printTitle: 'Unirse a {{countName}}',
    printInstructions:
      'Escanee este código en Shelftally, escriba su nombre y toque Unirse.',
  },
  pairedPhones: {
    title: 'Teléfonos del equipo',
    footer:
      'Al quitar un teléfono cambia el PIN. Lo que envió sigue en el total hasta que lo excluya abajo.',
    empty: 'Aún no se ha unido ningún teléfono.',
    lastHeard: 'Último contacto: {{time, dateTime}}',
    removeLabel: 'Quitar {{name}}',
    removeTitle: '¿Quitar el teléfono {{name}}?',
    removeDetail:
      'No podrá enviar ni recibir cambios hasta que se una con el PIN nuevo.',
    removeConfirm: 'Quitar teléfono',
    states: {
      counting: 'Contando',
      unsent: 'Contando, con registros por enviar',
      finished: '✓ Terminó',
      left: '✓ Terminó y salió',
      removed: 'Retirado',
    },
    unfinished:
      'Estos teléfonos no han terminado y pueden tener registros que no están en el total.',
    unfinishedPhone: '{{name}}, último contacto: {{time, dateTime}}',
  },
  countingRules: {
    title: 'Para todos los teléfonos del equipo',
    footer:
      'Un teléfono toma estas reglas al unirse y aplica cada cambio en segundos.',
    changeLimits: 'Cambiar los límites…',
    limitsTitle: 'Límites',
    sharingTitle: 'Se envía a los teléfonos',
    sharesCosts: 'Enviar costos, márgenes y stock teórico',
    sharingFooter:
      'Déjelo desactivado para un conteo a ciegas. Shelftally no cifra la conexión Wi-Fi con los teléfonos.',
  },
  receive: {
    title: 'Recibir conteos',
    footer:
      'Un teléfono también puede enviar sin unirse. Escriba el host y el puerto en sus Ajustes y toque Enviar por Wi-Fi. Reenviar nunca duplica un conteo.',
    host: 'Host',
    port: 'Puerto',
    noNetwork: 'Conéctese a la misma red Wi-Fi que los teléfonos',
    lastConnectionTest: 'Última prueba de conexión',
    connectionTest: '{{deviceId}} · {{receivedAt, dateTime}}',
  },
  addFiles: {
    action: 'Añadir archivos JSON…',
    adding: 'Añadiendo…',
    added_one: '{{fileName}}: {{count, number}} registro de {{deviceName}}.',
    added_other: '{{fileName}}: {{count, number}} registros de {{deviceName}}.',
    duplicate: '{{fileName}}: ya recibido de {{deviceName}}.',
    empty: '{{fileName}}: de {{deviceName}}, sin registros que contar.',
    failed: 'No se añadió {{fileName}}. {{reason}}',
  },
  phones: {
    title: 'Recibidos',
    empty: 'Aún no hay conteos. Un teléfono aparece aquí en cuanto envía.',
    newPhone: 'Teléfono nuevo',
    excludedPhone: 'Teléfono excluido',
    lastUpload: '{{deviceId}} · último envío: {{receivedAt, dateTime}}',
    name: 'Nombre',
    accept: 'Aceptar',
    rename: 'Renombrar',
    renameLabel: 'Renombrar {{name}}',
    detailed:
      'Del {{startTime, dateTime}} al {{endTime, dateTime}} · {{entries}} · {{sections}}',
    summarized:
      'Del {{startTime, dateTime}} al {{endTime, dateTime}} · {{entries}} · resumido, sin secciones',
  },
  status: {
    counted: 'En el total',
    partlyCounted: 'En el total en parte: vea Preguntas',
    heldBack: 'En espera: vea Preguntas',
    leftOut: 'Fuera del total por su respuesta',
    pending: 'Falta que acepte el teléfono',
    excluded: 'Excluido por usted',
    replaced: 'Reemplazado por una exportación posterior del mismo conteo',
    overlapsDetailed:
      'Fuera del total: una exportación detallada contiene el mismo conteo',
  },
  exclude: {
    device: 'Excluir teléfono',
    count: 'Excluir conteo',
    file: 'Excluir',
  },
  excludeLabel: {
    device: 'Excluir teléfono {{name}}',
    count: 'Excluir conteo de {{name}}',
    file: 'Excluir {{name}}',
  },
  include: {
    device: 'Incluir teléfono',
    count: 'Incluir conteo',
    file: 'Incluir',
  },
  includeLabel: {
    device: 'Incluir teléfono {{name}}',
    count: 'Incluir conteo de {{name}}',
    file: 'Incluir {{name}}',
  },
  questions: {
    title: 'Preguntas',
    footer:
      'Hasta que responda, estos registros no están en el total. Puede cambiar una respuesta en cualquier momento.',
    empty: 'No hay preguntas.',
    keep: 'Conservar',
    leaveOut: 'Dejar fuera',
    keepAll: 'Hubo una pausa: conservar todos los registros anteriores',
    kept: '✓ En el total',
    leftOut: 'Fuera del total',
    period:
      '{{deviceName}} · del {{startTime, dateTime}} al {{endTime, dateTime}}',
    instant: '{{deviceName}} · {{startTime, dateTime}}',
    figures: '{{entries}} · {{units}} · importe {{amount}}',
    moreSections: '{{names}} y {{remainder, number}} más',
    titles: {
      beforeGap: '¿Estos registros anteriores son parte de este conteo?',
      otherVisit: 'Otro conteo tiene estos registros. ¿Son parte de este?',
      cleared: 'Este teléfono se vació. ¿Conservar su conteo anterior?',
      unordered:
        'Puede que este teléfono se haya vaciado. ¿Conservar este conteo?',
      newerSummary:
        '¿Usar este archivo resumido en lugar del conteo detallado del teléfono?',
      overlappingSummary: '¿Sumar este archivo resumido al total?',
      lateUpload:
        'Puede que no sea el último conteo del teléfono. ¿Conservarlo?',
    },
    hints: {
      beforeGap:
        'Más de 8 horas los separan del resto. Déjelos fuera si son de otra visita. Consérvelos si el conteo tuvo una pausa o el reloj de un teléfono estaba mal.',
      otherVisit:
        'El teléfono ya los envió a otro conteo de esta computadora. Déjelos fuera si son de la tienda anterior.',
      cleared:
        'Déjelo fuera si fue un error o si se volvió a contar con otro nombre.',
      unordered:
        'Sus envíos llegaron en un orden distinto del que indica el reloj del teléfono. Deje fuera este conteo si se eliminó por ser erróneo.',
      newerSummary:
        'Es más reciente y sus cantidades difieren, pero no tiene secciones, así que una contada dos veces se duplicaría. Es mejor reenviar el conteo detallado, lo que resuelve esta pregunta.',
      overlappingSummary:
        'Otro teléfono contó algunos de los mismos artículos. El archivo no tiene secciones, así que una contada dos veces se duplicaría. Es mejor enviar el conteo detallado, lo que resuelve esta pregunta.',
      lateUpload:
        'Puede que se haya atrasado el reloj del teléfono: otro envío con una hora anterior parece más reciente. Conserve este conteo si sus cifras coinciden con los totales del teléfono. Si no lo conserva, se cuenta el otro envío.',
    },
  },
  failedSaves: {
    title: 'Sin guardar',
    footer:
      'Esta computadora no pudo guardar estos envíos, así que al total le faltan sus últimos registros. Libere espacio en disco y pida que cada teléfono reenvíe.',
    sentAt: 'Enviado el {{exportedAt, dateTime}}',
    dismiss: 'Seguir sin este envío',
  },
  damagedFiles: {
    title: 'Archivos dañados',
    footer:
      'Estos envíos no se pueden leer, así que no se cuentan. Pida que los teléfonos reenvíen y luego excluya cada archivo.',
    empty: 'No hay archivos dañados.',
    excluded: 'Excluido por usted. {{reason}}',
  },
  warnings: {
    trialLength:
      'Exactamente {{limit}} registros: la versión de prueba pudo recortarlo.',
    noSections:
      'Un archivo resumido no tiene secciones, así que no se puede detectar una contada dos veces.',
    lateUpload:
      'Después de este envío llegó otro con una hora anterior, que no se usa. Si se atrasó el reloj del teléfono, pida que reenvíe cuando el reloj supere la hora que tenía.',
  },
  conflicts: {
    undecidedTitle: 'Por resolver',
    undecidedFooter:
      'Conserve un solo conteo si la sección se volvió a contar. Súmelos si varias personas se la repartieron. Hasta que decida, no está en el total.',
    undecidedEmpty:
      'No hay secciones por resolver. Aparecen aquí cuando están en dos conteos.',
    decidedTitle: 'Resueltos',
    decidedEmpty: 'Aún no hay decisiones.',
    changed: 'Un conteo cambió después de su decisión. Decida de nuevo.',
    addBoth: 'Sumar ambos',
    addAll: 'Sumar los {{total, number}}',
    keepOnly: 'Conservar solo este conteo',
    addToo: 'Sumar también este conteo',
    sideTitle: 'Conteo {{position}}: {{deviceName}}',
    sideColumn: 'Conteo {{position}}',
    sideDetail: '{{location}} · último registro: {{lastCountedAt, dateTime}}',
    counted: '✓ En el total',
    differences: 'Artículos que difieren',
    noDifferences: 'Los conteos coinciden en todos los artículos.',
  },
  priceConflicts: {
    title: 'Precios por decidir',
    footer:
      'En los teléfonos se teclearon precios distintos para estos códigos. Escriba aquí el correcto, o corrija el erróneo en su teléfono.',
    empty: 'Los teléfonos coinciden en todos los precios.',
    keyedPrice: '{{deviceName}} tecleó {{price, price}}',
  },
  changes: {
    nameRequired: 'Escriba un nombre para este teléfono',
    nameTooLong: 'Un nombre puede tener hasta {{limit}} caracteres',
    nameTaken: 'Otro teléfono ya se llama {{name}}',
    unknownPhone: 'Este teléfono no ha enviado ningún conteo',
    sectionChanged: 'Esta sección acaba de cambiar. Vuelva a compararla.',
    questionChanged: 'Este conteo acaba de cambiar. Vuelva a revisarlo.',
  },
  invalid: {
    tooLarge: 'Una exportación puede ocupar como máximo {{limit}} MB.',
    notJson:
      'No es una exportación JSON de Shelftally: está dañado o es otro tipo de archivo. Para obtenerla, exporte JSON en el teléfono.',
    notUtf8:
      'No es una exportación JSON de Shelftally: no es texto UTF-8. Para obtenerla, exporte JSON en el teléfono.',
    field: 'No es una exportación JSON de Shelftally: {{field}} {{rule}}.',
    wholeFile: 'el archivo',
    otherDevice: 'El deviceId no es el del teléfono que se unió.',
  },
  rules: {
    text: 'debe ser texto entre comillas',
    notEmpty: 'no debe estar vacío',
    maxLength: 'debe tener como máximo {{limit}} caracteres',
    noControlCharacters: 'no debe contener caracteres de control',
    time: 'debe ser una fecha y hora con zona horaria, como 2027-01-15T14:30:00.000Z',
    number: 'debe ser un número',
    notNegative: 'no debe ser negativo',
    maxValue: 'debe ser como máximo {{limit}}',
    maxDecimals: 'debe tener como máximo {{limit}} decimales',
    mode: 'debe ser "detailed" o "summarized"',
    list: 'debe ser una lista',
    entryFields: 'debe tener area, section, code, quantity y createdAt',
    exportFields: 'debe tener deviceId, exportedAt, mode y entries',
  },
  directory: {
    locked:
      'Otro consolidador (proceso {{ownerPid}}) está usando {{directory}}. Deténgalo primero. Si no hay ninguno en ejecución, elimine {{lockPath}}.',
    newerVersion:
      '{{directory}} tiene la versión de formato {{version}}, y este consolidador lee hasta la {{maxVersion}}. Use un consolidador más reciente.',
    unreadable: 'No se puede leer {{filePath}}. {{reason}}\n{{recoveryHint}}',
    damaged: 'Su contenido está dañado.',
    manifestHint:
      'Restáurelo de una copia, o elimínelo para volver a nombrar los teléfonos y tomar sus decisiones. Los envíos se conservan.',
    masterHint: 'Elimínelo y vuelva a cargar el maestro de artículos.',
    droppedHint: 'Elimínelo. Solo contiene registros que ya no se cuentan.',
  },
};
