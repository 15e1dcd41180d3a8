export default {
  tab: {
    title: 'Fichiers',
    import: 'Importer le fichier articles',
    importHelp: 'Un fichier CSV ou Excel avec code, désignation et prix.',
    replaceHelp_one:
      'Un nouveau fichier remplace {{count, number}} article chargé.',
    replaceHelp_other:
      'Un nouveau fichier remplace les {{count, number}} articles chargés.',
    exportHelp_one:
      'Partage le comptage ({{count, number}} saisie) sous forme de tableau, de rapport ou de fichier pour le logiciel du magasin.',
    exportHelp_other:
      'Partage le comptage ({{count, number}} saisies) sous forme de tableau, de rapport ou de fichier pour le logiciel du magasin.',
  },
  title: 'Exporter le comptage',
  export: 'Exporter',
  next: 'Suivant',
  empty: 'Rien à exporter. Comptez d’abord des articles.',
  writing: 'Écriture du fichier…',
  recipients: {
    customer: 'Pour le client',
    pos: 'Pour le logiciel du magasin',
    combiner: 'Pour l’ordinateur de l’équipe',
  },
  outputs: {
    csv: {
      label: 'CSV',
      detail: 'Texte brut, pour tout tableur',
    },
    workbook: {
      label: 'Classeur Excel',
      detail: 'Totaux, articles et saisies, avec prix d’achat',
    },
    report: {
      label: 'Rapport d’inventaire',
      detail: 'Un PDF à signer',
    },
    filledExport: {
      label: 'Export du logiciel, complété',
      detail: 'Square, Shopify, Loyverse et autres',
    },
    codeList: {
      label: 'Code et quantité',
      detail: 'Deux colonnes, séparateur au choix',
    },
    asc: {
      label: 'ASC',
      detail: 'Largeur fixe, pour logiciels d’inventaire',
    },
    json: {
      label: 'JSON',
      detail: 'Pour consolider plusieurs téléphones',
    },
  },
  mode: 'Mode',
  modes: {
    detailed: {
      label: 'Détaillé',
      detail: 'Chaque saisie, avec zone et section',
    },
    summarized: {
      label: 'Récapitulatif',
      detail: 'Un total par article',
    },
  },
  exportWorkbookInstead: 'Exporter le classeur Excel',
  result: {
    shared: 'Exporté',
    failed: 'Non exporté',
    writeFailed: 'Impossible d’écrire le fichier',
    truncated:
      '{{fileName}} ne contient qu’une partie du comptage. Débloquez Shelftally pour tout exporter.',
    dismissedTitle: 'Vérifiez que le fichier est arrivé',
    dismissed:
      '{{fileName}} a été écrit, mais le téléphone n’a pas confirmé son partage.',
    acknowledge: 'OK',
    included: 'Contenu',
    entriesStay: 'Les saisies restent sur ce téléphone.',
    exportAnother: 'Exporter un autre fichier',
  },
  list: {
    append: '{{list}}, {{item}}',
    truncated_one: '{{list}} et {{count, number}} autre',
    truncated_other: '{{list}} et {{count, number}} autres',
  },
  asc: {
    values: {
      area: 'la zone «\u00a0{{value}}\u00a0»',
      section: 'la section «\u00a0{{value}}\u00a0»',
      code: 'le code «\u00a0{{value}}\u00a0»',
      quantity: 'la quantité «\u00a0{{value}}\u00a0»',
    },
    invalidValues:
      'Un fichier ASC ne peut pas contenir {{values}}. Il admet {{nameLength}} caractères pour une zone ou une section, {{codeLength}} pour un code et {{quantityLength}} pour une quantité, sans accents ni autres alphabets. Modifiez le comptage ou exportez en CSV.',
    entry: '{{quantity, number}} de {{code}} dans {{location}}',
    total: '{{quantity, number}} de {{code}}',
    fractions:
      'Un fichier ASC n’admet que des quantités entières et ne peut donc pas contenir {{entries}}. Modifiez le comptage ou exportez en CSV.',
  },
  delete: {
    exportStatuses: {
      never: 'Ce comptage n’a été ni exporté ni envoyé en entier',
      outdated:
        'Le comptage a changé depuis son dernier export ou envoi complet',
      current: 'Ce comptage a été exporté ou envoyé en entier',
    },
    completeExports:
      'Un CSV détaillé ou le classeur Excel contient toutes les saisies et tous les prix, contrairement à un récapitulatif ou à un rapport.',
    help: 'La suppression est irréversible. Elle efface aussi la liste «\u00a0Non comptés\u00a0», les articles que vous avez ajoutés et les chiffres du prestataire. Le fichier articles et les réglages sont conservés.',
    currentInventory: 'Inventaire en cours',
    confirmation: 'Tapez {{word}}',
    confirmationHint: 'pour confirmer',
    confirm: 'Supprimer toutes les saisies',
    deleted_one: '{{count, number}} saisie supprimée',
    deleted_other: '{{count, number}} saisies supprimées',
  },
};
