export default {
  list: {
    title: 'Rayons',
    add: 'Ajouter un rayon',
    addFromMaster_one: 'Ajouter {{count, number}} rayon du fichier articles',
    addFromMaster_other: 'Ajouter {{count, number}} rayons du fichier articles',
    help: 'Pour compter par prix, touchez un rayon ou tapez son numéro dans Inventaire, par exemple //5.',
    empty:
      'Aucun rayon pour l’instant. Ajoutez ceux que vous comptez par prix.',
    margin: 'Marge de {{ratio, percent}}',
    counting: 'En cours',
  },
  form: {
    number: 'Numéro',
    name: 'Nom',
    margin: 'Marge en\u00a0%',
    optional: 'Facultatif',
    marginHelp:
      'Un prix d’achat inconnu vaut le prix de vente moins cette marge (taux de marque).',
    masterName:
      'Dans le fichier articles, ce rayon s’appelle «\u00a0{{name}}\u00a0»',
    masterNameHelp:
      'Sous un autre nom, ses lignes par prix ont un total à part, et sa marge ne s’applique pas aux articles scannés.',
    countByPrice: 'Compter par prix',
    countByPriceHelp:
      'Enregistre le rayon et ouvre Inventaire, où vous tapez {{price, price}}*24 pour 24 unités à ce prix.',
    remove: 'Retirer le rayon',
    removeQuestion: 'Retirer {{name}} de la liste\u00a0?',
    confirmRemove: 'Oui, retirer',
  },
  errors: {
    invalidNumber: 'Saisissez un nombre entier de 0 à {{max}}',
    duplicateNumber: 'Le rayon {{name}} a déjà ce numéro',
    numberInUse: 'Ce rayon a des saisies\u00a0: il garde donc son numéro',
    missingName: 'Saisissez un nom',
    nameTooLong: 'Un nom peut avoir jusqu’à {{max}} caractères',
    duplicateName: 'Le rayon {{number}} porte déjà ce nom',
    invalidMargin:
      'Saisissez un pourcentage de 0 à 100, avec deux décimales au plus',
  },
  counted: {
    title: 'Comptés en entier',
    help: 'Choisissez les rayons que vous avez comptés en entier. Leurs articles non comptés sont considérés comme manquants.',
    find: 'Chercher un rayon',
    selectAll: 'Tout cocher',
    selectMatches: 'Cocher les résultats',
    selectNone: 'Tout décocher',
    noMatch: 'Aucun rayon ne porte ce nom.',
    hasPriceLines:
      'Compté par prix\u00a0: aucun article n’est considéré comme manquant',
    row: 'Articles non comptés',
    notIncluded: 'Non inclus',
    include: 'Inclure les articles non comptés',
  },
};
