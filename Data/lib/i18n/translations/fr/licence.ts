export default {
  title: 'Débloquer',
  licence: 'Licence',
  trial: 'Essai',
  unlocked: 'Débloqué',
  unlockedSince: 'Depuis le {{unlockedAt, dateTime}}',
  unlockedBanner: 'Shelftally est débloqué sur ce téléphone',
  tokenNotSaved: 'Le jeton n’est pas encore enregistré',
  tokenNotSavedAdvice:
    'Le stockage du téléphone est peut-être plein. Libérez de l’espace\u00a0: l’enregistrement reprend tout seul. Si l’app repasse en Essai, retéléchargez le jeton avec le même e-mail.',
  deviceId: {
    label: 'ID de l’appareil',
    copy: 'Copier',
    copied: 'ID de l’appareil copié',
  },
  form: {
    header: 'E-mail d’achat',
    footer:
      'L’e-mail est envoyé une seule fois avec l’ID de l’appareil, et n’est jamais conservé sur ce téléphone.',
    email: 'E-mail',
    placeholder: 'Obligatoire',
    download: 'Télécharger le jeton',
    downloading: 'Téléchargement du jeton…',
  },
  errors: {
    offline: 'Connectez-vous à Internet pour télécharger le jeton',
    invalidEmail: 'Saisissez l’adresse e-mail complète de l’achat',
    noPurchase: 'Aucun achat trouvé pour cet e-mail',
    boundToOtherDevice: 'Le jeton est lié à un autre appareil',
    failed: 'Impossible de télécharger le jeton. Réessayez plus tard.',
  },
  limits: {
    trialHeader: 'Limites levées par le déblocage',
    unlockedHeader: 'Sur ce téléphone',
    footer:
      'Un jeton est lié à un téléphone pour toute la vie de celui-ci, et ne peut pas être transféré.',
    exports: 'Exports',
    allEntries: 'Toutes les saisies',
    firstEntries: '{{limit, number}} premières saisies',
    wifiSend: 'Envoi par Wi-Fi',
    available: 'Disponible',
    notAvailable: 'Indisponible',
  },
};
