export default {
  screen: {
    emptyList:
      'Aucun article compté. Indiquez une zone et une section, puis scannez.',
    previousItem: 'Article précédent',
    ready: 'Prêt',
    readyForPrice: 'Prix, ou {{example, price}}*24',
    required: 'Obligatoire',
  },
  scanField: {
    label: 'Champ de scan',
    resume: 'Touchez pour reprendre le scan',
    scan: 'Scanner',
  },
  panel: {
    empty: 'Le dernier article compté s’affiche ici',
    newestEntry: 'Dernière saisie\u00a0: {{name}}, quantité {{quantity}}',
    runningTotal_one:
      'Cumul\u00a0: {{count, number}} unité, montant {{amount}}',
    runningTotal_other:
      'Cumul\u00a0: {{count, number}} unités, montant {{amount}}',
    sectionUnits: 'Unités de la section',
  },
  entry: {
    quantityWithUnit: '{{quantity, number}} {{unit}}',
    unitPrice: 'à {{price, price}}',
  },
  priceDepartment: {
    named: 'Par prix\u00a0: {{name}} ({{number}})',
    numbered: 'Par prix\u00a0: Rayon {{number}}',
    stop: 'Arrêter',
  },
  prompts: {
    confirmation: {
      title: 'Rescannez pour confirmer',
      noMaster: 'Aucun fichier articles chargé',
      notInMaster: 'Absent du fichier articles',
    },
    newCount: {
      title: 'Est-ce un nouveau comptage\u00a0?',
      exportedEntries_one: '{{count, number}} saisie exportée',
      exportedEntries_other: '{{count, number}} saisies exportées',
      no: 'Non (-)',
      yes: 'Oui',
    },
    quantity: {
      title: 'Tapez la quantité',
      titleWithUnit: 'Tapez la quantité en {{unit}}',
      hint: 'Puis appuyez sur Entrée',
    },
    quantityOrCode: {
      title: 'Quantité ou article\u00a0?',
      item: 'Article (*)',
      quantity: 'Quantité (+)',
    },
  },
  removedEntry: {
    title: 'Saisie retirée',
    message: '{{quantity, number}} × {{name}}. Tapez ++ pour la rétablir.',
    restore: 'Rétablir',
  },
  notCounted: {
    title: 'Non comptés',
    all: 'Tous ({{rowCount, number}})',
    dismissAll: 'Vider',
    dismissRow: 'Effacer {{name}}',
    dismissed_one: '{{count, number}} ligne effacée',
    dismissed_other: '{{count, number}} lignes effacées',
    empty: 'Aucun scan refusé. Tout scan non compté s’affiche ici.',
    keyedAfter: '{{text}}, tapé après {{name}}',
  },
  notices: {
    automaticOneReplaced:
      '{{quantity, number}} remplace le 1 compté par le scan',
    cancelled: 'Annulé. Non compté\u00a0: {{text}}.',
    confirmedAgain_one:
      '{{count, number}} unité de {{code}} comptée, à deux scans par unité. Tapez + et le nombre d’unités restantes, par exemple +4.',
    confirmedAgain_other:
      '{{count, number}} unités de {{code}} comptées, à deux scans par unité. Tapez + et le nombre d’unités restantes, par exemple +4.',
    quantityExpectedHint:
      'Tapez la quantité en un seul nombre. Avant une ligne par prix, annulez la question ou désactivez «\u00a0Article précédent\u00a0».',
    previousItemOff: '«\u00a0Article précédent\u00a0» est désactivé',
    quantityChanged:
      'Quantité passée de {{oldQuantity, number}} à {{quantity, number}}',
    strayQuantityHint:
      'Tapez *{{text}} pour modifier la dernière saisie, ou activez «\u00a0Article précédent\u00a0» pour la compléter.',
    unlistedDepartment:
      'Le rayon {{number}} n’est pas dans votre liste de rayons',
  },
  errors: {
    alreadyPriced: 'La dernière saisie a déjà un prix',
    answerFirst:
      'Répondez d’abord pour {{digits}}\u00a0: + pour une quantité, * pour un article',
    invalidDepartment: 'Tapez seulement le numéro du rayon, par exemple //5',
    noAmendableEntry:
      'Scannez d’abord un article. Pour modifier une saisie antérieure, touchez-la.',
    noPrompt: 'Aucune question à annuler',
    noRemovedEntry: 'Aucune saisie retirée à rétablir',
    promptIsOpen:
      'Répondez d’abord à la question, ou annulez-la avec la touche moins',
  },
  rejections: {
    codesDoNotMatch: 'Les codes ne correspondent pas',
    interrupted: 'Le scan a été interrompu',
    joinedPriceLine: 'Il manque Entrée avant la ligne par prix',
    lengthNotAllowed: 'Longueur de code non autorisée',
    missingEnter:
      'Une touche a été tapée sans Entrée avant le scan. Scannez à nouveau.',
    newCountUnanswered: 'Indiquez d’abord s’il s’agit d’un nouveau comptage',
    noEnterSuffix:
      'Le lecteur n’a pas envoyé Entrée après le code. Voir «\u00a0Test du lecteur\u00a0» dans Réglages.',
    noLastItem: 'Aucun article précédent. Scannez d’abord l’article.',
    noLocation: 'Indiquez d’abord une zone et une section',
    noPriceDepartment:
      'Pour compter par prix, tapez d’abord le rayon, par exemple //5',
    noQuantity: 'Aucune quantité n’a été tapée',
    notConfirmed: 'Le second scan n’a pas été fait',
    otherScreen: 'Les scans ne comptent que dans Inventaire',
    quantityExpected: 'Une quantité est attendue, pas une ligne par prix',
    quantityOrCodeUnanswered:
      'Pas de réponse à «\u00a0Quantité ou article\u00a0?\u00a0»',
    scanningPaused:
      'Le scan était en pause. Touchez le champ de scan pour reprendre.',
    strayQuantity: 'Aucun article n’attend de quantité',
    unlikelyCode:
      'Aucun article n’a ce code. Pour le compter quand même, touchez Scanner et tapez-le.',
  },
  quantityErrors: {
    barcode: '{{rule}}. C’était un code-barres.',
    fraction:
      '{{rule}}. Pour une fraction, activez «\u00a0Quantités décimales\u00a0» dans Réglages.',
    grouping:
      '{{rule}}. Le séparateur est ambigu\u00a0: omettez-le dans un nombre entier, ou ajoutez un 0 après les décimales.',
    malformed: '{{rule}}. Ce n’était pas un nombre.',
    tooManyDecimals:
      '{{rule}}. Elle peut avoir jusqu’à {{decimals}} décimales.',
  },
  priceErrors: {
    malformed:
      'Ce n’était pas un prix. Tapez-le sous la forme {{example, price}}.',
    noSeparator:
      'Le prix doit avoir son séparateur décimal, comme {{example, price}}',
    tooManyDecimals:
      'Le prix a trop de décimales. Tapez-le sous la forme {{example, price}}.',
    unconfirmedCurrency:
      'Pour taper des prix sans décimales, confirmez la devise dans Réglages',
  },
};
