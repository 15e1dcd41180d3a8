export default {
  title: 'Consolidateur Shelftally',
  sidebar: {
    label: 'Écrans',
    badge: '{{number, number}} à examiner',
    groups: {
      counting: 'Comptage',
      review: 'Contrôle',
      setup: 'Préparation',
    },
  },
  screens: {
    board: 'Tableau de bord',
    phones: 'Téléphones',
    conflicts: 'Conflits',
    totals: 'Totaux',
    checks: 'Avant de partir',
    'item-master': 'Fichier articles',
    export: 'Exporter',
    verify: 'Vérifier',
    corrections: 'Corrections',
    variance: 'Écarts',
    plan: 'Plan',
    rules: 'Règles de comptage',
    departments: 'Rayons',
    counts: 'Tous les comptages',
  },
  errors: {
    notAnswering:
      'Le consolidateur ne répond pas. Relancez-le\u00a0; tout ce qu’il a reçu est enregistré.',
    fileChanged:
      'Ce fichier a été modifié ou déplacé. Choisissez-le à nouveau.',
    unexpected: 'Une erreur s’est produite\u00a0: {{cause}}',
    tooLong: 'Utilisez au plus {{max, number}} caractères',
    portInUse:
      'Le port {{port}} est occupé. Arrêtez le programme qui l’utilise, ou choisissez-en un autre avec {{optionName}}.',
    screenFailed:
      'Impossible d’afficher cet écran. Le comptage est enregistré.',
  },
  list: {
    loading: 'Chargement…',
    failed: 'Impossible de charger cette liste.',
    range: '{{first, number}}–{{last, number}} sur {{total, number}}',
    previous: 'Précédent',
    next: 'Suivant',
  },
  visits: {
    listTitle: 'Comptages sur cet ordinateur',
    location: 'Chaque comptage est un dossier dans {{directory}}.',
    empty:
      'Aucun comptage pour l’instant. Démarrez-en un à chaque visite de magasin.',
    changedAt: 'Modifié le {{time, dateTime}}',
    open: 'Ouvrir',
    isOpen: 'Ouvert',
    add: 'Nouveau comptage…',
    newTitle: 'Nouveau comptage',
    create: 'Démarrer',
    name: 'Nom',
    nameHelp:
      'Indiquez le magasin et la date, par exemple Grande Rue 2027-01-15.',
    previous: 'Même magasin que',
    noPrevious: 'Aucun',
    previousHelp:
      'Un comptage antérieur du magasin transmet à celui-ci son plan, ses règles de comptage, ses rayons et ses étiquettes de balance, et lui est comparé.',
    switchHelp:
      'Les téléphones envoient au comptage ouvert. Laissez-les terminer avant d’en ouvrir un autre.',
    errors: {
      missingName: 'Saisissez un nom pour ce comptage',
      invalidName:
        'Ce nom ne convient pas à un dossier. Utilisez des lettres, des chiffres, des espaces et des tirets',
      duplicateName: 'Ce nom est déjà pris. Ajoutez la date ou l’heure',
      notFound: 'Aucun comptage ne s’appelle {{name}}.',
    },
  },
  actions: 'Actions',
  choose: 'Choisir…',
  edit: 'Modifier…',
  print: 'Imprimer',
  status: 'État',
  entries: 'Saisies',
  item: 'Article',
  phone: 'Téléphone',
  sections: 'Sections',
  time: 'Heure',
  unpricedEntries_one: '{{count, number}} saisie n/d',
  unpricedEntries_other: '{{count, number}} saisies n/d',
};
