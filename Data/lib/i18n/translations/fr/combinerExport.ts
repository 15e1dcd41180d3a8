export default {
  notExportable:
    'Pour exporter, il faut au moins une saisie comptée, et que rien n’attende votre réponse.',
  notReady:
    'Les fichiers et le rapport seront prêts dès qu’un comptage sera arrivé et que rien n’attendra votre réponse.',
  checkBeforeLeaving: 'Vérifiez le comptage avant de quitter le magasin.',
  seeWarnings_one: 'Voir {{count, number}} avertissement',
  seeWarnings_other: 'Voir {{count, number}} avertissements',
  omissions: {
    title: 'Peut manquer dans le total ({{total, number}})',
    unfinishedPhone:
      'Ce téléphone n’a pas terminé et peut contenir d’autres saisies.',
    accept:
      'Exporter quand même\u00a0: j’accepte que le total puisse être faux',
  },
  preparing: 'Préparation…',
  downloads: {
    workbook: {
      label: 'Classeur Excel',
      detail: 'Totaux, articles et saisies, avec prix d’achat et inventoristes',
    },
    detailedCsv: {
      label: 'CSV détaillé',
      detail: 'Une ligne par saisie',
    },
    summarizedCsv: {
      label: 'CSV récapitulatif',
      detail: 'Une ligne par article',
    },
    detailedAsc: {
      label: 'ASC détaillé',
      detail: 'Largeur fixe, une ligne par saisie',
    },
    summarizedAsc: {
      label: 'ASC récapitulatif',
      detail: 'Largeur fixe, une ligne par article',
    },
  },
  fillInExport:
    'Compléter l’export du logiciel (Square, Shopify, Loyverse et autres)…',
  optionWithSample: '{{option}}\u00a0: {{sample}}',
  reportDetails: 'Magasin, société et date',
  printReport: 'Imprimer le rapport',
  printReportDetail: 'À signer, ou à enregistrer en PDF',
  downloadStockFile: 'Télécharger le fichier de stock',
};
