export default {
  title: 'Desbloquear',
  licence: 'Licencia',
  trial: 'Prueba',
  unlocked: 'Desbloqueado',
  unlockedSince: 'Desde el {{unlockedAt, dateTime}}',
  unlockedBanner: 'Shelftally está desbloqueado en este teléfono',
  tokenNotSaved: 'El token aún no se ha guardado',
  tokenNotSavedAdvice:
    'Puede que el teléfono no tenga espacio. Libere espacio y el guardado se reanudará solo. Si la app vuelve a Prueba, descargue de nuevo el token con el mismo correo.',
  deviceId: {
    label: 'ID del dispositivo',
    copy: 'Copiar',
    copied: 'ID del dispositivo copiado',
  },
  form: {
    header: 'Correo de la compra',
    footer:
      'El correo se envía una sola vez con el ID del dispositivo y nunca se guarda en este teléfono.',
    email: 'Correo',
    placeholder: 'Obligatorio',
    download: 'Descargar token',
    downloading: 'Descargando el token…',
  },
  errors: {
    offline: 'Conéctese a internet para descargar el token',
    invalidEmail: 'Escriba la dirección de correo completa de la compra',
    noPurchase: 'No hay ninguna compra con este correo',
    boundToOtherDevice: 'El token está vinculado a otro dispositivo',
    failed: 'No se pudo descargar el token. Inténtelo más tarde.',
  },
  limits: {
    trialHeader: 'Límites que quita el desbloqueo',
    unlockedHeader: 'En este teléfono',
    footer:
      'Un token queda vinculado a un teléfono durante toda su vida útil y no se puede pasar a otro.',
    exports: 'Exportaciones',
    allEntries: 'Todos los registros',
    firstEntries: 'Primeros {{limit, number}} registros',
    wifiSend: 'Envío por Wi-Fi',
    available: 'Disponible',
    notAvailable: 'No disponible',
  },
};
