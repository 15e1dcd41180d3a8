export default {
  tab: {
    title: 'Archivos',
    import: 'Importar maestro de artículos',
    importHelp: 'Un archivo CSV o Excel con código, descripción y precio.',
    replaceHelp_one:
      'Un archivo nuevo reemplaza {{count, number}} artículo cargado.',
    replaceHelp_other:
      'Un archivo nuevo reemplaza los {{count, number}} artículos cargados.',
    exportHelp_one:
      'Comparte el conteo ({{count, number}} registro) como hoja de cálculo, informe o archivo para el sistema de la tienda.',
    exportHelp_other:
      'Comparte el conteo ({{count, number}} registros) como hoja de cálculo, informe o archivo para el sistema de la tienda.',
  },
  title: 'Exportar conteo',
  export: 'Exportar',
  next: 'Siguiente',
  empty: 'No hay nada que exportar. Primero cuente algunos artículos.',
  writing: 'Escribiendo el archivo…',
  recipients: {
    customer: 'Para el cliente',
    pos: 'Para el sistema de la tienda',
    combiner: 'Para la computadora del equipo',
  },
  outputs: {
    csv: {
      label: 'CSV',
      detail: 'Texto simple, para cualquier hoja de cálculo',
    },
    workbook: {
      label: 'Libro de Excel',
      detail: 'Totales, artículos y registros, con costos',
    },
    report: {
      label: 'Informe de inventario',
      detail: 'Un PDF para firmar',
    },
    filledExport: {
      label: 'Exportación del sistema, completada',
      detail: 'Square, Shopify, Loyverse y otros',
    },
    codeList: {
      label: 'Código y cantidad',
      detail: 'Dos columnas, con separador a elegir',
    },
    asc: {
      label: 'ASC',
      detail: 'Ancho fijo, para software de inventario',
    },
    json: {
      label: 'JSON',
      detail: 'Para consolidar varios teléfonos',
    },
  },
  mode: 'Modo',
  modes: {
    detailed: {
      label: 'Detallado',
      detail: 'Cada registro, con zona y sección',
    },
    summarized: {
      label: 'Resumido',
      detail: 'Un total por artículo',
    },
  },
  exportWorkbookInstead: 'Exportar el libro de Excel',
  result: {
    shared: 'Exportado',
    failed: 'No se exportó',
    writeFailed: 'No se pudo escribir el archivo',
    truncated:
      '{{fileName}} contiene solo parte del conteo. Desbloquee Shelftally para exportarlo completo.',
    dismissedTitle: 'Compruebe que el archivo llegó',
    dismissed:
      'Se escribió {{fileName}}, pero el teléfono no confirmó que se compartiera.',
    acknowledge: 'Aceptar',
    included: 'Contenido',
    entriesStay: 'Los registros se quedan en este teléfono.',
    exportAnother: 'Exportar otro archivo',
  },
  list: {
    append: '{{list}}, {{item}}',
    truncated_one: '{{list}} y {{count, number}} más',
    truncated_other: '{{list}} y {{count, number}} más',
  },
  asc: {
    values: {
      area: 'la zona “{{value}}”',
      section: 'la sección “{{value}}”',
      code: 'el código “{{value}}”',
      quantity: 'la cantidad “{{value}}”',
    },
    invalidValues:
      'Un archivo ASC no admite {{values}}. Admite {{nameLength}} caracteres para una zona o sección, {{codeLength}} para un código y {{quantityLength}} para una cantidad, sin acentos, eñes ni otros alfabetos. Edite el conteo o exporte CSV.',
    entry: '{{quantity, number}} de {{code}} en {{location}}',
    total: '{{quantity, number}} de {{code}}',
    fractions:
      'Un archivo ASC solo admite cantidades enteras, así que no puede incluir {{entries}}. Edite el conteo o exporte CSV.',
  },
  delete: {
    exportStatuses: {
      never: 'Este conteo no se ha exportado ni enviado completo',
      outdated:
        'El conteo cambió desde la última vez que se exportó o envió completo',
      current: 'Este conteo se ha exportado o enviado completo',
    },
    completeExports:
      'Un CSV detallado o el libro de Excel contienen todos los registros y precios. Un resumen o un informe, no.',
    help: 'La eliminación no se puede deshacer. También borra la lista “No contados”, los artículos que añadió y las cifras de la empresa externa. Se conservan el maestro de artículos y los ajustes.',
    currentInventory: 'Inventario actual',
    confirmation: 'Escriba {{word}}',
    confirmationHint: 'para confirmar',
    confirm: 'Eliminar todos los registros',
    deleted_one: '{{count, number}} registro eliminado',
    deleted_other: '{{count, number}} registros eliminados',
  },
};
