export default {
  title: 'Articles',
  empty: 'Aucun fichier articles chargé.',
  import: 'Importer le fichier articles',
  listedTwice: 'En double dans le fichier articles',
  list: {
    matchCount_one: '{{matchCount, number}} sur {{count, number}} article',
    matchCount_other: '{{matchCount, number}} sur {{count, number}} articles',
    searching: 'Recherche…',
    imported: 'Importé le {{importedAt, dateTime}}',
    noMatch: 'Aucun article ne correspond à «\u00a0{{query}}\u00a0».',
    showAll: 'Voir tous les articles',
  },
  row: {
    cost: 'Achat {{cost, price}}',
    numberedDepartment: 'Rayon {{number}}',
    onHand: '{{quantity, number}}\u00a0en\u00a0stock',
    pack: 'Colis\u00a0de\u00a0{{size, number}}',
    each: 'l’unité',
    perUnit: 'par {{unit}}',
  },
  search: {
    label: 'Rechercher',
    placeholder: 'Rechercher ou scanner',
    clear: 'Effacer la recherche',
  },
};
