export default {
  sectionRange: '{{firstSection}} à {{lastSection}}',
  nothingCounted: 'Rien n’est encore compté.',
  departmentsHelp:
    'Utilisez les numéros tapés sur les téléphones pour compter par prix.',
  statuses: {
    notStarted: 'Non commencée',
    counted: 'Comptée',
    conflict: 'En conflit',
    recount: 'À recompter',
    verified: 'Vérifiée',
    empty: 'Vide',
  },
  board: {
    done: 'Terminé à {{ratio, percent}}',
    doneSections_one:
      '{{doneCount, number}} sur {{count, number}} section prévue',
    doneSections_other:
      '{{doneCount, number}} sur {{count, number}} sections prévues',
    noPlan:
      'Avec un plan, le tableau de bord montre aussi les sections que personne n’a commencées.',
    makePlan: 'Créer un plan',
    filter: 'Afficher les sections par état',
    all: 'Toutes',
    noMatch: 'Aucune section n’est dans cet état.',
    unplanned: 'Hors plan',
    start: {
      title: 'Préparation',
      help: 'Chaque section s’affiche ici sous forme de case dès qu’elle est prévue ou comptée.',
      plan: 'Lister les zones et les sections, et imprimer leurs étiquettes',
      master: 'Charger le fichier articles du magasin',
      phones: 'Connecter les téléphones',
    },
  },
  pace: {
    title: 'Inventoristes',
    help: 'La cadence est mesurée entre la première et la dernière saisie d’un téléphone.',
    lastSection: 'Dernière section',
    lastEntry: 'Dernière saisie',
    entriesPerHour: 'Saisies par heure',
  },
  comparison: {
    title: 'Visite précédente',
    help: 'Choisissez un comptage antérieur de ce magasin pour voir ce qui a changé.',
    compareWith: 'Comparer avec',
    sections: 'Évolution par section',
    departments: 'Évolution par rayon',
    noDepartments: 'Aucun des deux comptages n’a de rayons.',
    previous: 'Avant',
    current: 'Maintenant',
    difference: 'Évolution',
  },
  totals: {
    views: {
      section: 'Par section',
      area: 'Par zone',
      department: 'Par rayon',
    },
    areas: 'Zones',
    noAreas: 'Aucune zone comptée pour l’instant.',
    findSection: 'Rechercher une zone ou section',
    noSections: 'Aucune section comptée pour l’instant.',
    noSectionMatch: 'Aucune section ne correspond.',
    noDepartments:
      'Pour voir ces totaux, comptez par prix ou chargez un fichier articles avec une colonne de rayon.',
    costHelp:
      'Le prix d’achat vient du fichier articles ou, à défaut, de la marge du rayon.',
  },
  section: {
    noEntries: 'Le total ne contient aucune saisie de cette section.',
    decideConflict: 'Arbitrer le conflit',
    marks: {
      verified: 'Marquer comme vérifiée',
      recount: 'Marquer à recompter',
      empty: 'Marquer comme vide',
    },
    removeMark: 'Retirer la marque',
    markHelp: 'Toute modification ultérieure de la section retire sa marque.',
    print: 'Imprimer pour contrôle…',
    counts: 'Comptée par',
    countDetail_one: '{{count, number}} saisie, à {{time, time}}',
    countDetail_other:
      '{{count, number}} saisies, la dernière à {{time, time}}',
    rename: 'Renommer…',
    renameTitle: 'Renommer {{section}}',
    remove: 'Retirer…',
    removeTitle: 'Retirer ce comptage',
    removeHelp_one:
      '{{count, number}} saisie comptée par {{phone}} dans {{section}} sort du total.',
    removeHelp_other:
      'Les {{count, number}} saisies comptées par {{phone}} dans {{section}} sortent du total.',
    sheet: {
      title: 'Contrôle de section\u00a0: {{section}}',
      printedAt: '{{countName}}, au {{time, dateTime}}',
      found: 'Constaté',
      checkedBy: 'Contrôlé par',
      signature: 'Signature',
    },
  },
  verify: {
    search: 'Rechercher des saisies',
    searchLabel: 'Code ou désignation',
    searchHint:
      'Saisissez ou scannez un code, ou saisissez une partie d’une désignation.',
    noMatch: 'Aucune saisie ne correspond.',
    byValue: 'Sections à contrôler, par valeur',
    byDifference: 'Sections à contrôler, par évolution depuis {{name}}',
    help: 'Ouvrez une section pour l’imprimer à l’intention du personnel et la marquer comme vérifiée.',
    nothingToCheck: 'Il ne reste aucune section comptée à contrôler.',
  },
  adjustments: {
    correct: 'Corriger…',
    corrected: 'Corrigée',
    entryTitle: 'Corriger la saisie',
    removeEntry: 'Retirer cette ligne',
    price: 'Prix…',
    priceTitle: 'Donner un prix à ce code',
    priceHelp:
      'Le prix s’applique à toutes les saisies du code, jusqu’à ce qu’un fichier articles lui en donne un.',
    reason: 'Motif',
    reasonHelp:
      'La correction est consignée avec son motif et peut être annulée. Le comptage du téléphone ne change pas.',
    log: 'Toutes les corrections',
    logHelp: 'Le classeur liste les corrections appliquées.',
    empty:
      'Aucune correction. Pour en faire une, ouvrez une section ou recherchez une saisie sous Vérifier.',
    change: 'Correction',
    questionsTitle: 'Modifications depuis votre correction',
    questionsHelp:
      'Les exports attendent votre réponse. D’ici là, la version du téléphone s’applique.',
    keep: 'Garder ma correction',
    discard: 'Utiliser la version du téléphone',
    statuses: {
      applied: 'Appliquée',
      inactive: 'Sans effet actuellement',
      questioned: 'Réponse attendue',
      replaced: 'Corrigée à nouveau',
      undone: 'Annulée',
    },
    changes: {
      quantityChanged:
        'Quantité passée de {{quantity, number}} à {{newQuantity, number}}',
      entryRemoved: 'Ligne de quantité {{quantity, number}} retirée',
      entryRestored:
        'Ligne supprimée sur le téléphone, gardée avec la quantité {{quantity, number}}',
      priced: 'Prix fixé à {{price, price}}',
      sectionRenamed: 'Section renommée en {{section}}',
      sectionRemoved: 'Comptage d’un téléphone retiré de la section',
    },
    questions: {
      quantityChanged:
        'Depuis, {{phone}} a passé la quantité à {{quantity, number}}.',
      moved: 'Depuis, {{phone}} l’a déplacée vers {{section}}.',
      entryDeleted: 'Depuis, {{phone}} a supprimé cette saisie.',
      sectionChanged:
        'Depuis, {{phone}} a modifié les saisies de cette section.',
      entriesAdded:
        'Depuis, {{phone}} a ajouté des saisies sous l’ancien nom. Garder la correction les renomme aussi.',
      newLocationCounted:
        'Un autre comptage porte désormais le nouveau nom. Garder la correction additionne les deux.',
    },
    errors: {
      missingReason: 'Saisissez le motif de cette correction',
      otherCountLeftOut:
        'Un autre comptage de cette section est écarté. Choisissez d’abord «\u00a0Ajouter aussi ce comptage\u00a0» sous Conflits, puis renommez ou retirez l’un des deux.',
      sameQuantity: 'La saisie a déjà cette quantité',
      sameName: 'La section porte déjà ce nom',
      alreadyCounted:
        'La section {{section}} est déjà comptée. Si c’est la même gondole, retirez l’un des deux comptages',
      outdated: 'Cette section vient de changer. Réexaminez-la.',
    },
  },
  variance: {
    noBooks:
      'Chargez un fichier articles avec une colonne de stock pour comparer le comptage au stock théorique.',
    items: 'Articles',
    shortage: 'Manquant',
    overage: 'Excédent',
    net: 'Net',
    title: 'Principaux écarts',
    find: 'Rechercher un article',
    noMatch: 'Aucun article ne correspond.',
    onHand: 'Stock théorique',
    counted: 'Compté',
    difference: 'Écart',
    omittedEntries_one:
      '{{count, number}} saisie hors calcul\u00a0: une ligne par prix, un code inconnu ou un article sans stock théorique.',
    omittedEntries_other:
      '{{count, number}} saisies hors calcul\u00a0: lignes par prix, codes inconnus et articles sans stock théorique.',
  },
  plan: {
    title: 'Zones et sections',
    help: 'Scanner une étiquette place le téléphone dans cette zone et cette section.',
    empty:
      'Aucun plan pour l’instant. Ajoutez chaque zone avec sa première et sa dernière section.',
    add: 'Ajouter des sections…',
    addTitle: 'Ajouter des sections',
    editTitle: 'Modifier les sections',
    firstSection: 'Première section',
    lastSection: 'Dernière section',
    rangeHelp:
      'De 101 à 112, cela fait douze sections. Pour une seule, laissez la dernière section vide.',
    remove: 'Retirer du plan',
    tags: 'Étiquettes…',
    printTags_one: 'Imprimer {{count, number}} étiquette de section…',
    printTags_other: 'Imprimer {{count, number}} étiquettes de section…',
    tagsTitle: 'Étiquettes de section',
    tagsHelp:
      'Imprimez en taille réelle, découpez le long des traits et fixez chaque étiquette au début de sa section.',
    copy: 'Copier le plan d’un autre comptage…',
    copyTitle: 'Copier un plan',
    copyFrom: 'Copier depuis',
    copyHelp: 'Il remplace le plan de ce comptage. Aucune saisie ne change.',
    confirmCopy: 'Copier',
    errors: {
      invalidCharacter:
        'Une étiquette n’admet ni /, *, +, ni d’autres lettres que A à Z, sans accents. Mettez le nom complet dans la désignation',
      invalidRange:
        'La dernière section doit reprendre la première avec un numéro plus élevé',
      tagTooLong:
        'Une étiquette admet jusqu’à {{max, number}} caractères pour la zone et la section réunies',
      tooManySections: 'Un plan peut avoir jusqu’à {{max, number}} sections',
      duplicateSection: '{{section}} est déjà dans le plan',
      noPlan: '{{name}} n’a pas de plan',
    },
  },
  checks: {
    uploads: {
      title: 'Envois à vérifier',
      empty: 'Aucun envoi ne semble incomplet.',
      upload: 'Envoi',
      why: 'Motif',
    },
    gaps: {
      title: 'Trous dans la numérotation des sections',
      help: 'Un numéro manquant peut être une gondole que personne n’a comptée.',
      empty: 'Aucun trou.',
      notCounted: 'Sans comptage',
      checked: 'Contrôlé',
      checkedLabel: 'Contrôlé\u00a0: {{section}}',
    },
    unfinished: {
      title: 'Sections non terminées',
      help: 'Envoyez-y un inventoriste, ou ouvrez la section et marquez-la comme vide.',
      empty: 'Toutes les sections prévues sont terminées.',
      noRecounts: 'Aucune section n’est marquée à recompter.',
    },
    unplanned: {
      title: 'Sections hors plan',
      help: 'Le nom est peut-être mal saisi. Ouvrez la section pour la renommer, ou ajoutez-la au plan.',
      empty: 'Toutes les sections comptées sont dans le plan.',
    },
    dropped: {
      title: 'Sections disparues',
      help: 'Un téléphone les avait envoyées, et son envoi suivant ne les contient plus. Demandez si elles ont été supprimées ou renommées volontairement.',
      empty: 'Aucune section n’a disparu.',
      lastSent: 'Dernier envoi',
    },
    unpriced: {
      title: 'Codes sans prix',
      help: 'Ils n’ajoutent rien au montant tant que vous ne leur donnez pas de prix.',
      empty: 'Tous les codes ont un prix.',
      findIn: 'Où le trouver',
    },
    largestQuantities: 'Plus grandes quantités',
    largestQuantitiesHelp: 'Une faute de frappe se voit généralement ici.',
    largestAmounts: 'Montants les plus élevés',
    noPrices: 'Aucune saisie n’a encore de prix.',
    noMaster: 'Chargez un fichier articles pour le vérifier.',
  },
};
