export default {
  title: 'Totaux',
  empty: 'Les totaux s’affichent ici dès que vous avez compté des articles.',
  startCounting: 'Commencer à compter',
  exportCsv: 'Exporter en CSV',
  cancelExport: 'Annuler l’export',
  grandTotal: 'Total général',
  labelledFigure: '{{label}} {{figure}}',
  unpricedCount: '{{entryCount, number}} n/d',
  uncostedCount: '{{entryCount, number}} sans prix d’achat',
  viewSelector: 'Vue',
  views: {
    sections: 'Sections',
    departments: 'Rayons',
    variance: 'Écarts',
  },
  sections: {
    areas_one: 'Zone',
    areas_other: 'Zones',
    sections_one: 'Section',
    sections_other: 'Sections',
    entries_one: 'Saisie',
    entries_other: 'Saisies',
    overallDifference: 'Par rapport au comptage externe',
    noEntries: 'Aucune saisie. Comptage externe conservé pour le recomptage.',
    noPriceTitle: 'n/d signifie sans prix',
    noPriceMessage:
      'Pour valoriser ces codes, importez un fichier articles qui les contient. Rien n’est à recompter.',
  },
  departments: {
    edit: 'Noms et marges des rayons',
  },
  variance: {
    empty:
      'Comptez un article qui a un stock théorique pour voir son écart ici.',
    noMatch:
      'Aucun article des écarts ne correspond à «\u00a0{{query}}\u00a0».',
    netDifference: 'Écart net',
    summary_one:
      '{{count, number}} article au prix de vente\u00a0: manquant {{shortage, amount}}, excédent {{overage, amount}}',
    summary_other:
      '{{count, number}} articles au prix de vente\u00a0: manquant {{shortage, amount}}, excédent {{overage, amount}}',
    counted: 'Compté {{counted, number}}, théorique {{book, number}}',
    notCounted: 'Non compté, théorique {{book, number}}',
    omittedUnknown_one:
      'Hors calcul\u00a0: {{count, number}} saisie absente du fichier articles.',
    omittedUnknown_other:
      'Hors calcul\u00a0: {{count, number}} saisies absentes du fichier articles.',
    omittedNoBook_one:
      'Hors calcul\u00a0: {{count, number}} saisie sans stock théorique.',
    omittedNoBook_other:
      'Hors calcul\u00a0: {{count, number}} saisies sans stock théorique.',
    omittedPriceLines_one:
      'Hors calcul\u00a0: {{count, number}} saisie comptée par prix.',
    omittedPriceLines_other:
      'Hors calcul\u00a0: {{count, number}} saisies comptées par prix.',
  },
  section: {
    empty:
      'Aucune saisie dans cette section. Comptez-la dans l’onglet Inventaire.',
    delete: 'Supprimer la section',
    deleteQuestion_one:
      'Supprimer {{count, number}} saisie dans {{location}}\u00a0?',
    deleteQuestion_other:
      'Supprimer {{count, number}} saisies dans {{location}}\u00a0?',
    deleteQuestionWithReference_one:
      'Supprimer {{count, number}} saisie dans {{location}}\u00a0? Le comptage externe est conservé.',
    deleteQuestionWithReference_other:
      'Supprimer {{count, number}} saisies dans {{location}}\u00a0? Le comptage externe est conservé.',
    confirmDelete: 'Oui, supprimer',
    deleted: 'Section {{location}} supprimée',
  },
  reference: {
    row: 'Comptage du prestataire',
    title: 'Comptage externe',
    ownCount: 'Votre comptage pour {{location}}',
    label: {
      quantity: 'Quantité externe',
      amount: 'Montant externe',
    },
    optional: 'Facultatif',
    help: 'Saisissez les chiffres du prestataire pour cette section afin de les comparer aux vôtres.',
    noPrices:
      'Le montant sera comparé quand le fichier articles aura des prix pour cette section.',
    notSaved: {
      quantity: 'Quantité externe non enregistrée',
      amount: 'Montant externe non enregistré',
    },
  },
  figureErrors: {
    wholeQuantity:
      'Saisissez un nombre entier, par exemple {{example, number}}',
    decimalQuantity:
      'Saisissez une quantité avec trois décimales au plus, par exemple {{example, number}}',
    amount: 'Saisissez un montant, par exemple {{example, price}}',
    price: 'Saisissez un prix, par exemple {{example, price}}',
    ambiguous:
      '{{text}} peut se lire de deux façons. Saisissez {{first, price}} ou {{second, price}}.',
  },
  comparison: {
    quantity: 'Écart en quantité',
    amount: 'Écart en montant',
    withRatio: '{{difference}} ({{ratio}})',
    withTinyRatio: '{{difference}} (moins de {{ratio, percent}})',
    basis_one:
      '{{counted}} contre {{reference}} dans {{count, number}} section',
    basis_other:
      '{{counted}} contre {{reference}} dans {{count, number}} sections',
    incomplete_one: 'Incomplet\u00a0: {{count, number}} saisie sans prix',
    incomplete_other: 'Incomplet\u00a0: {{count, number}} saisies sans prix',
  },
  rename: {
    title: {
      area: 'Renommer la zone',
      section: 'Renommer la section',
    },
    newName: 'Nouveau nom',
    rename: 'Renommer',
    merge: 'Fusionner',
    areaHelp: 'Renomme la zone {{area}} dans toutes ses sections.',
    sectionHelp:
      'Renomme la section {{section}} dans la zone {{area}} uniquement.',
    hasEntries: {
      area_one: 'La zone {{name}} a déjà {{count, number}} saisie',
      area_other: 'La zone {{name}} a déjà {{count, number}} saisies',
      section_one: 'La section {{name}} a déjà {{count, number}} saisie',
      section_other: 'La section {{name}} a déjà {{count, number}} saisies',
    },
    mergeMessage:
      'Fusionner y déplace les saisies de {{name}}. Cette action est irréversible.',
    referenceTitle: 'Vérifiez ensuite le comptage externe',
    referenceMessage:
      'Les sections fusionnées reçoivent la somme des chiffres externes saisis, même si une seule en a.',
  },
  unpriced: {
    row: 'Articles sans prix',
    title: 'Sans prix',
    help: 'Touchez un article pour lui donner un prix, valable pour toutes ses saisies.',
    empty: 'Tous les articles comptés ont un prix.',
    moreSections_one: '{{location}} et {{count, number}} autre section',
    moreSections_other: '{{location}} et {{count, number}} autres sections',
    previousItem: 'Scanné après {{description}}',
    nextItem: 'Scanné avant {{description}}',
  },
  item: {
    title: 'Article',
    missing: 'Cet article n’est plus dans le fichier articles.',
    count: 'Compter cet article',
    sharedCodes:
      'Un autre article a le même code. Donnez à celui-ci son propre code et réimportez le fichier articles.',
    otherCodes: 'Autres codes',
    counted: 'Compté',
    book: 'Stock théorique',
    difference: 'Écart',
    retailDifference: 'Écart au prix de vente',
    costDifference: 'Écart au prix d’achat',
    packOf: 'Vaut {{size, number}} fois cet article dans le stock théorique',
    countedIn: 'Compté dans',
    notCounted: 'Cet article n’a été compté dans aucune section.',
  },
};
