export default {
  title: 'Modifier',
  item: 'Article',
  amount: 'Montant {{amount, amount}}',
  quantityIn: 'Quantité ({{unit}})',
  source: {
    scan: 'Scanné le {{createdAt, dateTime}}.',
    manual: 'Tapé à la main le {{createdAt, dateTime}}.',
    previous: 'Ajouté à l’article précédent le {{createdAt, dateTime}}.',
  },
  delete: 'Supprimer la saisie',
  deleteQuestion: 'Supprimer cette saisie du comptage\u00a0?',
  confirmDelete: 'Oui, supprimer',
  pricing: {
    add: 'Ajouter un prix',
    header: {
      priceLine: 'Compté par prix',
      addedItem: 'Absent du fichier articles',
      missingPrice: 'Sans prix dans le fichier articles',
      listedTwice: 'Ou donnez un prix au code lui-même',
    },
    sharedHelp: 'S’applique à toutes les saisies de l’article.',
    candidates: 'De quel article s’agit-il\u00a0?',
    candidatesHelp:
      'Ces articles ont le même code. Choisissez celui que cette saisie a compté.',
    optional: 'Facultatif',
    departmentPlaceholder: 'Numéro ou nom',
    unknownDepartment:
      'Saisissez le numéro du rayon, ou un nom de la liste des rayons',
    textTooLong: 'Utilisez au plus {{max}} caractères',
  },
};
