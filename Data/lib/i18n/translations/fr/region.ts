export default {
  language: {
    title: 'Langue',
    sameAsPhone: 'Celle du téléphone',
    sameAsBrowser: 'Celle du navigateur',
    notSaved:
      'Impossible d’enregistrer la langue. Libérez de l’espace et réessayez.',
    footer:
      'Les nombres et les dates suivent la région du téléphone. Les traductions sont automatiques.',
  },
  reportLanguage: {
    title: 'Langue du rapport et du classeur',
    sameAsApp: 'Celle de l’app',
    sameAsPage: 'Celle de cette page',
  },
  currency: {
    title: 'Devise',
    notSet: 'Non définie',
    notConfirmed: 'Non confirmée',
    choose: 'Choisir la devise…',
    footer:
      'La devise détermine le nombre de décimales d’un prix. Aucun montant n’est converti.',
    search: 'Rechercher',
    searchPlaceholder: 'Nom ou code',
    noMatch: 'Aucune devise n’a ce nom ou ce code.',
    checkingTotal: 'Vérification du total…',
    totalStays: 'En {{code}}, le total ne change pas',
    totalChanges:
      'En {{code}}, le total passe de {{oldTotal, price}} à {{newTotal, price}}',
    confirmForLabels:
      'Confirmez d’abord la devise. Elle détermine la lecture du prix d’une étiquette.',
  },
};
