export default {
  blockers: {
    title: 'Le total est incomplet, et les exports attendent votre réponse.',
    failedSave: 'Un comptage envoyé par {{name}} n’a pas été enregistré',
    pendingDeviceCount_one: 'Accepter {{count, number}} téléphone',
    pendingDeviceCount_other: 'Accepter {{count, number}} téléphones',
    openQuestionCount_one: 'Répondre à {{count, number}} question',
    openQuestionCount_other: 'Répondre à {{count, number}} questions',
    undecidedConflictCount_one: 'Arbitrer {{count, number}} conflit',
    undecidedConflictCount_other: 'Arbitrer {{count, number}} conflits',
    priceConflictCount_one: 'Arbitrer {{count, number}} prix',
    priceConflictCount_other: 'Arbitrer {{count, number}} prix',
    adjustmentQuestionCount_one: 'Arbitrer {{count, number}} correction',
    adjustmentQuestionCount_other: 'Arbitrer {{count, number}} corrections',
    damagedFileCount_one: 'Vérifier {{count, number}} fichier endommagé',
    damagedFileCount_other: 'Vérifier {{count, number}} fichiers endommagés',
  },
  pairing: {
    title: 'Rejoindre l’équipe',
    footer:
      'Scannez le code avec chaque téléphone, ou saisissez l’hôte et le PIN sous Fichiers > Rejoindre une équipe. Quiconque a le PIN peut lire le fichier articles.',
    address: 'Hôte à saisir',
    pin: 'PIN',
    codeLabel: 'Code d’accès pour {{host}}',
    print: 'Imprimer le code d’accès…',
    printHelp:
      'La plupart des lecteurs laser lisent le papier, mais pas un écran.',
    printTitle: 'Rejoindre {{countName}}',
    printInstructions:
      'Scannez ce code dans Shelftally, saisissez votre nom et touchez Rejoindre.',
  },
  pairedPhones: {
    title: 'Téléphones de l’équipe',
    footer:
      'Retirer un téléphone change le PIN. Ce qu’il a envoyé reste dans le total tant que vous ne l’excluez pas ci-dessous.',
    empty: 'Aucun téléphone n’a encore rejoint l’équipe.',
    lastHeard: 'Dernier contact\u00a0: {{time, dateTime}}',
    removeLabel: 'Retirer {{name}}',
    removeTitle: 'Retirer {{name}}\u00a0?',
    removeDetail:
      'Il ne pourra plus rien envoyer, ni recevoir les modifications, avant de rejoindre l’équipe avec le nouveau PIN.',
    removeConfirm: 'Retirer le téléphone',
    states: {
      counting: 'En cours',
      unsent: 'En cours, avec des saisies à envoyer',
      finished: '✓ A terminé',
      left: '✓ A terminé et quitté l’équipe',
      removed: 'Retiré',
    },
    unfinished:
      'Ces téléphones n’ont pas terminé et peuvent contenir des saisies absentes du total.',
    unfinishedPhone: '{{name}}, dernier contact\u00a0: {{time, dateTime}}',
  },
  countingRules: {
    title: 'Pour tous les téléphones de l’équipe',
    footer:
      'Un téléphone reçoit ces règles en rejoignant l’équipe, et applique chaque modification en quelques secondes.',
    changeLimits: 'Modifier les limites…',
    limitsTitle: 'Limites',
    sharingTitle: 'Envoyé aux téléphones',
    sharesCosts: 'Envoyer les prix d’achat, les marges et le stock théorique',
    sharingFooter:
      'Laissez cette option désactivée pour un comptage à l’aveugle. Shelftally ne chiffre pas la connexion Wi-Fi avec les téléphones.',
  },
  receive: {
    title: 'Recevoir des comptages',
    footer:
      'Un téléphone peut aussi envoyer sans rejoindre l’équipe. Saisissez l’hôte et le port dans ses Réglages, puis touchez Envoyer par Wi-Fi. Un nouvel envoi ne double jamais un comptage.',
    host: 'Hôte',
    port: 'Port',
    noNetwork: 'Connectez-vous au même Wi-Fi que les téléphones',
    lastConnectionTest: 'Dernier test de connexion',
    connectionTest: '{{deviceId}} · {{receivedAt, dateTime}}',
  },
  addFiles: {
    action: 'Ajouter des fichiers JSON…',
    adding: 'Ajout…',
    added_one:
      '{{fileName}}\u00a0: {{count, number}} saisie du téléphone {{deviceName}}.',
    added_other:
      '{{fileName}}\u00a0: {{count, number}} saisies du téléphone {{deviceName}}.',
    duplicate: '{{fileName}}\u00a0: déjà reçu du téléphone {{deviceName}}.',
    empty:
      '{{fileName}}\u00a0: du téléphone {{deviceName}}, sans saisie à compter.',
    failed: '{{fileName}} n’a pas été ajouté. {{reason}}',
  },
  phones: {
    title: 'Reçus',
    empty:
      'Aucun comptage pour l’instant. Un téléphone s’affiche ici dès son premier envoi.',
    newPhone: 'Nouveau téléphone',
    excludedPhone: 'Téléphone exclu',
    lastUpload: '{{deviceId}} · dernier envoi\u00a0: {{receivedAt, dateTime}}',
    name: 'Nom',
    accept: 'Accepter',
    rename: 'Renommer',
    renameLabel: 'Renommer {{name}}',
    detailed:
      'Du {{startTime, dateTime}} au {{endTime, dateTime}} · {{entries}} · {{sections}}',
    summarized:
      'Du {{startTime, dateTime}} au {{endTime, dateTime}} · {{entries}} · récapitulatif, sans sections',
  },
  status: {
    counted: 'Dans le total',
    partlyCounted: 'En partie dans le total\u00a0: voir Questions',
    heldBack: 'En attente\u00a0: voir Questions',
    leftOut: 'Hors du total, selon votre réponse',
    pending: 'Attend que vous acceptiez le téléphone',
    excluded: 'Exclu par vous',
    replaced: 'Remplacé par un export plus récent du même comptage',
    overlapsDetailed:
      'Hors du total\u00a0: un export détaillé contient le même comptage',
  },
  exclude: {
    device: 'Exclure le téléphone',
    count: 'Exclure le comptage',
    file: 'Exclure',
  },
  excludeLabel: {
    device: 'Exclure le téléphone {{name}}',
    count: 'Exclure le comptage\u00a0: {{name}}',
    file: 'Exclure {{name}}',
  },
  include: {
    device: 'Inclure le téléphone',
    count: 'Inclure le comptage',
    file: 'Inclure',
  },
  includeLabel: {
    device: 'Inclure le téléphone {{name}}',
    count: 'Inclure le comptage\u00a0: {{name}}',
    file: 'Inclure {{name}}',
  },
  questions: {
    title: 'Questions',
    footer:
      'Tant que vous n’avez pas répondu, ces saisies ne sont pas dans le total. Vous pouvez changer une réponse à tout moment.',
    empty: 'Aucune question.',
    keep: 'Garder',
    leaveOut: 'Écarter',
    keepAll: 'Il y a eu une pause\u00a0: garder toutes les saisies antérieures',
    kept: '✓ Dans le total',
    leftOut: 'Hors du total',
    period:
      '{{deviceName}} · du {{startTime, dateTime}} au {{endTime, dateTime}}',
    instant: '{{deviceName}} · {{startTime, dateTime}}',
    figures: '{{entries}} · {{units}} · montant {{amount}}',
    moreSections: '{{names}} et {{remainder, number}} de plus',
    titles: {
      beforeGap:
        'Ces saisies antérieures font-elles partie de ce comptage\u00a0?',
      otherVisit:
        'Un autre comptage contient ces saisies. Font-elles partie de celui-ci\u00a0?',
      cleared: 'Ce téléphone a été vidé. Garder son comptage précédent\u00a0?',
      unordered: 'Ce téléphone a peut-être été vidé. Garder ce comptage\u00a0?',
      newerSummary:
        'Utiliser ce fichier récapitulatif à la place du comptage détaillé du téléphone\u00a0?',
      overlappingSummary: 'Ajouter ce fichier récapitulatif au total\u00a0?',
      lateUpload:
        'Ce n’est peut-être pas le dernier comptage du téléphone. Le garder\u00a0?',
    },
    hints: {
      beforeGap:
        'Plus de 8 heures les séparent des autres. Écartez-les si elles viennent d’une autre visite. Gardez-les si le comptage a été interrompu, ou si l’horloge d’un téléphone était déréglée.',
      otherVisit:
        'Le téléphone les a déjà envoyées à un autre comptage sur cet ordinateur. Écartez-les si elles viennent du magasin précédent.',
      cleared:
        'Écartez-le si c’était une erreur, ou s’il a été refait sous un autre nom.',
      unordered:
        'Ses envois sont arrivés dans un autre ordre que celui de l’horloge du téléphone. Écartez ce comptage s’il a été supprimé parce qu’il était erroné.',
      newerSummary:
        'Il est plus récent et ses quantités diffèrent, mais il n’a pas de sections\u00a0: une section comptée deux fois serait doublée. Mieux vaut renvoyer le comptage détaillé, ce qui règle la question.',
      overlappingSummary:
        'Un autre téléphone a compté certains de ces articles. Le fichier n’a pas de sections\u00a0: une section comptée deux fois serait doublée. Mieux vaut envoyer le comptage détaillé, ce qui règle la question.',
      lateUpload:
        'L’horloge du téléphone a peut-être été reculée\u00a0: un autre envoi, daté plus tôt, semble plus récent. Gardez ce comptage si ses chiffres correspondent aux totaux du téléphone. Sinon, l’autre envoi est compté à sa place.',
    },
  },
  failedSaves: {
    title: 'Non enregistrés',
    footer:
      'Cet ordinateur n’a pas pu enregistrer ces envois\u00a0: leurs dernières saisies manquent au total. Libérez de l’espace disque, puis refaites l’envoi depuis chaque téléphone.',
    sentAt: 'Envoyé le {{exportedAt, dateTime}}',
    dismiss: 'Continuer sans cet envoi',
  },
  damagedFiles: {
    title: 'Fichiers endommagés',
    footer:
      'Ces envois sont illisibles et ne sont donc pas comptés. Refaites l’envoi depuis les téléphones, puis excluez chaque fichier.',
    empty: 'Aucun fichier endommagé.',
    excluded: 'Exclu par vous. {{reason}}',
  },
  warnings: {
    trialLength:
      'Exactement {{limit}} saisies\u00a0: peut-être tronqué par la version d’essai.',
    noSections:
      'Un fichier récapitulatif n’a pas de sections\u00a0: une section comptée deux fois ne peut pas être détectée.',
    lateUpload:
      'Un envoi daté plus tôt est arrivé après celui-ci, et n’est pas utilisé. Si l’horloge du téléphone a été reculée, refaites l’envoi une fois le retard rattrapé.',
  },
  conflicts: {
    undecidedTitle: 'À arbitrer',
    undecidedFooter:
      'Gardez un seul comptage si la section a été recomptée. Additionnez-les si plusieurs personnes se la sont partagée. D’ici là, elle n’est pas dans le total.',
    undecidedEmpty:
      'Aucune section à arbitrer. Une section s’affiche ici quand elle figure dans deux comptages.',
    decidedTitle: 'Arbitrés',
    decidedEmpty: 'Aucune décision pour l’instant.',
    changed: 'Un comptage a changé depuis votre décision. Décidez à nouveau.',
    addBoth: 'Additionner les deux',
    addAll: 'Additionner les {{total, number}}',
    keepOnly: 'Ne garder que ce comptage',
    addToo: 'Ajouter aussi ce comptage',
    sideTitle: 'Comptage {{position}}\u00a0: {{deviceName}}',
    sideColumn: 'Comptage {{position}}',
    sideDetail:
      '{{location}} · dernière saisie\u00a0: {{lastCountedAt, dateTime}}',
    counted: '✓ Dans le total',
    differences: 'Articles qui diffèrent',
    noDifferences: 'Les comptages concordent pour tous les articles.',
  },
  priceConflicts: {
    title: 'Prix à arbitrer',
    footer:
      'Des prix différents ont été tapés sur les téléphones pour ces codes. Saisissez ici le bon prix, ou corrigez le mauvais sur son téléphone.',
    empty: 'Les téléphones concordent pour tous les prix.',
    keyedPrice: '{{deviceName}} a tapé {{price, price}}',
  },
  changes: {
    nameRequired: 'Saisissez un nom pour ce téléphone',
    nameTooLong: 'Un nom peut avoir jusqu’à {{limit}} caractères',
    nameTaken: 'Un autre téléphone s’appelle déjà {{name}}',
    unknownPhone: 'Ce téléphone n’a envoyé aucun comptage',
    sectionChanged: 'Cette section vient de changer. Comparez-la à nouveau.',
    questionChanged: 'Ce comptage vient de changer. Réexaminez-le.',
  },
  invalid: {
    tooLarge: 'Un export ne peut pas dépasser {{limit}}\u00a0Mo.',
    notJson:
      'Ce n’est pas un export JSON de Shelftally\u00a0: le fichier est endommagé ou d’un autre type. Pour en obtenir un, exportez en JSON sur le téléphone.',
    notUtf8:
      'Ce n’est pas un export JSON de Shelftally\u00a0: le texte n’est pas en UTF-8. Pour en obtenir un, exportez en JSON sur le téléphone.',
    field:
      'Ce n’est pas un export JSON de Shelftally\u00a0: {{field}} {{rule}}.',
    wholeFile: 'le fichier',
    otherDevice:
      'Le deviceId n’est pas celui du téléphone qui a rejoint l’équipe.',
  },
  rules: {
    text: 'doit être du texte entre guillemets',
    notEmpty: 'ne doit pas être vide',
    maxLength: 'doit avoir au plus {{limit}} caractères',
    noControlCharacters: 'ne doit pas contenir de caractères de contrôle',
    time: 'doit être un horodatage avec son fuseau, comme 2027-01-15T14:30:00.000Z',
    number: 'doit être un nombre',
    notNegative: 'ne doit pas être négatif',
    maxValue: 'ne doit pas dépasser {{limit}}',
    maxDecimals: 'doit avoir au plus {{limit}} décimales',
    mode: 'doit être "detailed" ou "summarized"',
    list: 'doit être une liste',
    entryFields: 'doit contenir area, section, code, quantity et createdAt',
    exportFields: 'doit contenir deviceId, exportedAt, mode et entries',
  },
  directory: {
    locked:
      'Un autre consolidateur (processus {{ownerPid}}) utilise {{directory}}. Arrêtez-le d’abord. Si aucun n’est lancé, supprimez {{lockPath}}.',
    newerVersion:
      '{{directory}} est au format version {{version}}, et ce consolidateur lit jusqu’à la version {{maxVersion}}. Utilisez un consolidateur plus récent.',
    unreadable: 'Impossible de lire {{filePath}}. {{reason}}\n{{recoveryHint}}',
    damaged: 'Son contenu est endommagé.',
    manifestHint:
      'Restaurez-le depuis une copie, ou supprimez-le pour renommer les téléphones et refaire vos choix. Les envois sont conservés.',
    masterHint: 'Supprimez-le, puis rechargez le fichier articles.',
    droppedHint:
      'Supprimez-le. Il ne contient que des saisies qui ne sont plus comptées.',
  },
};
