export default {
  detailedChoice: '{{label}} ({{detail}})',
  empty: 'Aucun fichier articles chargé.',
  file: 'Fichier',
  firstIssues:
    'Les {{listedCount, number}} premières sur {{totalCount, number}}.',
  imported: 'Importé',
  importMaster: 'Importer le fichier articles…',
  items: 'Articles',
  itemsLoaded_one: '{{count, number}} article chargé.',
  itemsLoaded_other: '{{count, number}} articles chargés.',
  itemsToLoad: 'Articles à charger',
  line: 'Ligne',
  loadedMaster: 'Fichier articles chargé',
  loadedMasterFooter:
    'Le fichier articles, en CSV ou Excel, donne au comptage ses désignations, ses prix et ses rayons. Un nouveau fichier le remplace.',
  reason: 'Motif',
  rowsRejected_one: '{{count, number}} ligne rejetée.',
  rowsRejected_other: '{{count, number}} lignes rejetées.',
  labelPatterns: {
    add: 'Ajouter le format',
    footer:
      'Utilisez les mêmes formats que les téléphones, pour que les montants concordent. Un chiffre est littéral, I est l’article, P le prix en centimes, W le poids en millièmes, X est ignoré et C est la clé de contrôle.',
    pattern: 'Format',
    preset: 'Partir d’un format prédéfini',
    remove: 'Retirer {{pattern}}',
  },
};
