export default {
  loading: 'Abriendo su conteo…',
  shareLog: 'Compartir el registro de errores',
  shareLogFailed: 'No se pudo escribir el archivo',
  storageError: {
    newerVersionTitle: 'Actualice Shelftally para abrir este conteo',
    newerVersion:
      'Lo guardó una versión más reciente de la app. No se ha cambiado nada.',
    damageTitle: 'Parte de los datos guardados está dañada',
    damage: 'No se ha cambiado nada.',
    readFailureTitle: 'No se pudo leer el conteo guardado',
    readFailure:
      'No se ha cambiado nada. Reintente, o reinicie el teléfono y vuelva a abrir Shelftally.',
    retry: 'Reintentar',
    skipDamage: 'Continuar sin la parte dañada',
    skipQuestion: 'Todo lo demás se conserva. ¿Continuar?',
    confirmSkip: 'Continuar',
  },
  damage: {
    entries_one:
      'Faltará {{count, number}} registro. Busque en Totales la sección que debe volver a contar.',
    entries_other:
      'Faltarán {{count, number}} registros. Busque en Totales las secciones que debe volver a contar.',
    entryPages:
      'Faltarán hasta {{limit, number}} registros. Busque en Totales las secciones que debe volver a contar.',
    inventoryFields:
      'Los registros de este teléfono se conservan. Revise Totales después.',
    addedItems:
      'Sus registros están intactos. Algunos artículos que añadió necesitarán de nuevo descripción y precio.',
    itemMaster:
      'Su conteo está intacto. Vuelva a importar después el maestro de artículos, o faltarán precios.',
    licence:
      'Su conteo está intacto. Vuelva a descargar después su token; no cuesta nada.',
    pairing:
      'Los registros de este teléfono están intactos. Quizá deba volver a unirse al equipo, y puede perderse un conteo eliminado que aún no se envió. Avise al jefe de equipo.',
    references:
      'Su conteo está intacto. Habrá que volver a escribir las cifras de la empresa externa.',
    rejectedScans:
      'Su conteo está intacto. La lista “No contados” puede estar incompleta.',
    settings:
      'Su conteo está intacto. Los ajustes volverán a sus valores iniciales.',
    otherData: 'Su conteo está intacto.',
  },
  renderError: {
    title: 'Esta pantalla dejó de funcionar',
    message_one:
      'Su conteo de {{count, number}} registro está intacto. Las lecturas no se cuentan hasta que vuelva.',
    message_other:
      'Su conteo de {{count, number}} registros está intacto. Las lecturas no se cuentan hasta que vuelva.',
    backToCounting: 'Volver al conteo',
    exportCsv: 'Exportar el conteo como CSV',
    supportDetails: 'Para soporte: {{details}}',
    removeMaster: 'Quitar el maestro de artículos',
    removeMasterHint:
      'Si esta pantalla sigue apareciendo, quite el maestro de artículos y vuelva a importarlo.',
    removeMasterQuestion:
      'Su conteo se conserva. ¿Quitar el maestro de artículos?',
  },
};
