export default {
  sendGroup: {
    footer: 'Envía el conteo a la computadora en {{address}}.',
    needsAddress: 'Para enviar hace falta la dirección de la computadora.',
    needsUnlock:
      'No disponible en la prueba. Toque Desbloquear, abajo, e indique la dirección de la computadora en Ajustes.',
    setAddress: 'Indicar la dirección en Ajustes',
  },
  send: {
    title: 'Enviar por Wi-Fi',
    footer: 'Los registros se quedan en este teléfono.',
    sending: 'Enviando…',
    testing: 'Probando la conexión…',
    computer: 'Computadora',
    notSet: 'Sin definir',
    count: 'Conteo',
    sendAnyway: 'Misma tienda: enviarlos',
  },
  results: {
    sent: {
      title_one: '{{count, number}} registro enviado',
      title_other: '{{count, number}} registros enviados',
      confirmed: 'La computadora recibió el conteo.',
      unconfirmed:
        'La computadora no confirmó que guardó el envío. Compruébelo allí antes de eliminar este conteo.',
    },
    test: {
      title: 'La conexión funciona',
      confirmed: 'Aún no hay nada contado, así que solo fue una prueba.',
      unconfirmed:
        'Algo respondió, pero puede no ser el programa de la computadora. Revise el host y el puerto en Ajustes.',
    },
    otherVisit: {
      title: 'No se envió. ¿Es el conteo de la misma tienda?',
      message:
        'Este teléfono ya envió registros a otro conteo en una computadora. Si son de otra tienda, elimínelos primero, o se sumarán a este.',
    },
    unreachable: {
      title: 'No hay conexión con la computadora en {{address}}',
      message:
        'Compruebe que el programa de la computadora esté abierto y que este teléfono esté en la misma red Wi-Fi. Si esa red no tiene internet, desactive los datos móviles. En un iPhone, permita también Shelftally en Ajustes > Privacidad y seguridad > Red local.',
    },
    httpError: {
      title: 'La computadora respondió con el error {{statusCode}}',
      message:
        'No aceptó el conteo. Revise el programa de la computadora, y el host y el puerto en Ajustes.',
    },
    pairingRequired: {
      title: 'No se envió. Este teléfono se había unido a este conteo.',
      message:
        'Vuelva a unirse al equipo y el teléfono enviará automáticamente.',
    },
    permissionDenied: {
      title: 'El acceso a la red local está desactivado',
      message:
        'Permítalo para Shelftally en los ajustes del teléfono y vuelva a intentarlo.',
    },
    unavailable: {
      title: 'No hay computadora configurada',
      message: 'Desbloquee Shelftally e indique el host Wi-Fi en Ajustes.',
    },
    failed: {
      title: 'No se pudo enviar el conteo',
      message: 'Vuelva a intentarlo o exporte un archivo JSON.',
    },
    cancelled: 'Se canceló el envío',
  },
  join: {
    title: 'Unirse a un equipo',
    summary:
      'Toma el maestro de artículos y las reglas de la computadora del jefe de equipo, y envía el conteo automáticamente.',
    confirm: 'Unirse',
    needsUnlock: 'La prueba no permite unirse a un equipo',
    unlock: 'Desbloquear',
    incompleteCode:
      'El código de acceso no se leyó completo. Escanéelo otra vez.',
    name: 'Su nombre',
    host: 'Host',
    pin: 'PIN',
    fieldsFooter:
      'Escanee el código de acceso que aparece en Teléfonos, en la computadora del jefe de equipo, o escriba el host y el PIN que lo acompañan.',
    invalidPin: 'Escriba los {{length}} dígitos que muestra la computadora',
    heldCount: {
      header: 'El conteo de este teléfono',
      lastEntry: 'Último registro: {{time, dateTime}}',
      keep: 'Añadirlos al conteo del equipo',
      delete: 'Eliminarlos primero',
      footer:
        'Añada los registros solo si son de esta tienda y de esta visita.',
      sentFooter:
        'Los registros ya se enviaron a una computadora. Añádalos solo si son de esta tienda y de esta visita.',
      unanswered:
        'Primero elija si los registros de este teléfono pertenecen al conteo del equipo',
    },
    replaced: {
      header: 'Al unirse se reemplaza',
      master: 'Su maestro de artículos',
      masterDetail:
        '{{fileName}}, si la computadora tiene uno. Puede volver a importarlo cuando salga del equipo.',
      rules: 'Sus reglas de conteo',
      rulesDetail:
        'Con etiquetas de balanza, departamentos y moneda. Las suyas vuelven al salir.',
      crew: 'Su equipo actual',
      crewWithUnsent: '{{visitName}}, que no lo ha recibido todo',
    },
    joining: 'Uniéndose…',
    joined: 'Se unió a {{visitName}}',
    joinedDetail:
      'Cuente como siempre. Este teléfono ahora envía automáticamente.',
    setupPending:
      'Aún no han llegado el maestro de artículos y las reglas. El teléfono sigue intentándolo.',
  },
  membership: {
    title: 'Equipo',
    notJoined: 'Este teléfono no está en ningún equipo.',
    visit: 'Conteo',
    status: 'Estado',
    statusFooter:
      'El teléfono envía en cada cambio de sección y tras una pausa. Sin cobertura, sigue contando y envía después.',
    finish: 'He terminado',
    finishFooter:
      'Avisa al jefe de equipo de que su conteo está completo. Se anula si sigue contando.',
    leave: 'Salir del equipo',
    leaveQuestion: '¿Salir de {{visitName}}?',
    leaveConfirm: 'Salir',
    leaveAnyway: 'Salir sin avisar a la computadora',
    leaveUnsent: 'Salir sin enviar lo pendiente',
    leaveFooter:
      'Lo que envió sigue en el total de la tienda, y sus registros, en este teléfono. Se quita el maestro de artículos del equipo.',
  },
  status: {
    sent: 'Enviado',
    finished: 'Enviado y terminado',
    entriesWaiting_one: '{{count, number}} registro pendiente',
    entriesWaiting_other: '{{count, number}} registros pendientes',
    changesWaiting: 'Cambios pendientes',
    removed: 'Retirado del equipo',
  },
  deletion: {
    header: 'El total de {{visitName}}',
    keep: 'Mantener estos registros en el total',
    keepDetail: 'Son un conteo real.',
    discard: 'Sacarlos del total',
    discardDetail: 'Fueron un error o una prueba.',
    footer:
      'Elija una opción antes de eliminar. La computadora del jefe de equipo la aplica en cuanto haya conexión.',
  },
  failures: {
    unreachable: {
      title: 'No hay conexión con la computadora',
      message:
        'Compruebe que este teléfono esté en la misma red Wi-Fi que la computadora y que su programa esté abierto. Si esa red no tiene internet, desactive los datos móviles.',
    },
    otherVisit: {
      title: 'La computadora tiene otro conteo abierto',
      message:
        'Pida al jefe de equipo que abra el conteo al que usted se unió, o salga de este equipo.',
    },
    removed: {
      title: 'Este teléfono fue retirado del equipo',
      message:
        'Sus registros siguen aquí. Escanee el código de acceso para volver a unirse.',
    },
    wrongPin: {
      title: 'El PIN no es correcto',
      message:
        'Use el PIN o el código de acceso que muestra ahora la computadora.',
    },
    rateLimited: {
      title: 'Demasiados PIN incorrectos',
      message: 'Espere un minuto y vuelva a intentarlo.',
    },
    nameTaken: {
      title: 'Otro teléfono tiene este nombre',
      message: 'Añada una inicial o un número al suyo.',
    },
    unexpectedResponse: {
      title: 'La computadora no lo aceptó',
      message:
        'Revise el host, y que el programa de la computadora esté actualizado y tenga espacio en disco.',
    },
    permissionDenied: {
      title: 'El acceso a la red local está desactivado',
      message:
        'Permítalo para Shelftally en los ajustes del teléfono y vuelva a intentarlo.',
    },
    notSaved: {
      title: 'No se pudo guardar en este teléfono',
      message: 'Libere espacio y vuelva a intentarlo.',
    },
  },
};
