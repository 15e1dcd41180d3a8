export default {
  title: 'Freischalten',
  licence: 'Lizenz',
  trial: 'Testversion',
  unlocked: 'Freigeschaltet',
  unlockedSince: 'Seit {{unlockedAt, dateTime}}',
  unlockedBanner: 'Dieses Handy ist freigeschaltet',
  tokenNotSaved: 'Das Token ist noch nicht gespeichert',
  tokenNotSavedAdvice:
    'Der Speicher des Handys ist womöglich voll. Geben Sie Platz frei, dann wird von selbst gespeichert. Zeigt die App wieder „Testversion“, laden Sie das Token mit derselben E-Mail-Adresse erneut.',
  deviceId: {
    label: 'Geräte-ID',
    copy: 'Kopieren',
    copied: 'Geräte-ID kopiert',
  },
  form: {
    header: 'E-Mail-Adresse des Kaufs',
    footer:
      'Die Adresse wird einmal mit der Geräte-ID gesendet und nie auf diesem Handy gespeichert.',
    email: 'E-Mail',
    placeholder: 'Pflichtfeld',
    download: 'Token laden',
    downloading: 'Token wird geladen…',
  },
  errors: {
    offline: 'Verbinden Sie sich mit dem Internet, um das Token zu laden',
    invalidEmail: 'Geben Sie die vollständige E-Mail-Adresse des Kaufs ein',
    noPurchase: 'Kein Kauf zu dieser E-Mail-Adresse gefunden',
    boundToOtherDevice: 'Das Token ist an ein anderes Gerät gebunden',
    failed:
      'Das Token konnte nicht geladen werden. Versuchen Sie es später erneut.',
  },
  limits: {
    trialHeader: 'Grenzen bis zur Freischaltung',
    unlockedHeader: 'Auf diesem Handy',
    footer:
      'Ein Token ist dauerhaft an ein Handy gebunden und lässt sich nicht übertragen.',
    exports: 'Exporte',
    allEntries: 'Alle Einträge',
    firstEntries: 'Erste {{limit, number}} Einträge',
    wifiSend: 'WLAN-Versand',
    available: 'Verfügbar',
    notAvailable: 'Gesperrt',
  },
};
