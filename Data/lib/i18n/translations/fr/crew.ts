export default {
  sendGroup: {
    footer: 'Envoie le comptage à l’ordinateur à l’adresse {{address}}.',
    needsAddress: 'L’envoi nécessite l’adresse de l’ordinateur.',
    needsUnlock:
      'Indisponible pendant l’essai. Touchez Débloquer ci-dessous, puis indiquez l’adresse de l’ordinateur dans Réglages.',
    setAddress: 'Indiquer l’adresse dans Réglages',
  },
  send: {
    title: 'Envoyer par Wi-Fi',
    footer: 'Les saisies restent sur ce téléphone.',
    sending: 'Envoi…',
    testing: 'Test de la connexion…',
    computer: 'Ordinateur',
    notSet: 'Non défini',
    count: 'Comptage',
    sendAnyway: 'Même magasin\u00a0: les envoyer',
  },
  results: {
    sent: {
      title_one: '{{count, number}} saisie envoyée',
      title_other: '{{count, number}} saisies envoyées',
      confirmed: 'L’ordinateur a reçu le comptage.',
      unconfirmed:
        'L’ordinateur n’a pas confirmé l’enregistrement. Vérifiez sur celui-ci avant de supprimer ce comptage.',
    },
    test: {
      title: 'La connexion fonctionne',
      confirmed: 'Rien n’est encore compté\u00a0: ce n’était qu’un test.',
      unconfirmed:
        'Une réponse est arrivée, mais peut-être pas du programme de l’ordinateur. Vérifiez l’hôte et le port dans Réglages.',
    },
    otherVisit: {
      title: 'Non envoyé. Est-ce le comptage du même magasin\u00a0?',
      message:
        'Ce téléphone a déjà envoyé des saisies à un autre comptage sur un ordinateur. Si elles viennent d’un autre magasin, supprimez-les d’abord, sinon elles s’ajouteront à celui-ci.',
    },
    unreachable: {
      title: 'Ordinateur injoignable à l’adresse {{address}}',
      message:
        'Vérifiez que le programme de l’ordinateur est lancé et que ce téléphone est sur le même Wi-Fi. Si ce Wi-Fi n’a pas Internet, désactivez les données mobiles. Sur iPhone, autorisez aussi Shelftally dans Réglages > Confidentialité et sécurité > Réseau local.',
    },
    httpError: {
      title: 'L’ordinateur a répondu par l’erreur {{statusCode}}',
      message:
        'Il n’a pas accepté le comptage. Vérifiez le programme de l’ordinateur, ainsi que l’hôte et le port dans Réglages.',
    },
    pairingRequired: {
      title: 'Non envoyé. Ce téléphone avait rejoint ce comptage.',
      message:
        'Rejoignez à nouveau l’équipe\u00a0: le téléphone enverra tout seul.',
    },
    permissionDenied: {
      title: 'L’accès au réseau local est désactivé',
      message:
        'Autorisez-le pour Shelftally dans les réglages du téléphone, puis réessayez.',
    },
    unavailable: {
      title: 'Aucun ordinateur n’est défini',
      message:
        'Débloquez Shelftally, puis indiquez l’hôte Wi-Fi dans Réglages.',
    },
    failed: {
      title: 'Impossible d’envoyer le comptage',
      message: 'Réessayez, ou exportez plutôt un fichier JSON.',
    },
    cancelled: 'L’envoi a été annulé',
  },
  join: {
    title: 'Rejoindre une équipe',
    summary:
      'Reçoit le fichier articles et les règles de l’ordinateur du chef d’équipe, et envoie le comptage automatiquement.',
    confirm: 'Rejoindre',
    needsUnlock: 'L’essai ne permet pas de rejoindre une équipe',
    unlock: 'Débloquer',
    incompleteCode:
      'Le code d’accès n’a pas été lu en entier. Scannez-le à nouveau.',
    name: 'Votre nom',
    host: 'Hôte',
    pin: 'PIN',
    fieldsFooter:
      'Scannez le code d’accès sous Téléphones, sur l’ordinateur du chef d’équipe, ou saisissez l’hôte et le PIN affichés à côté.',
    invalidPin: 'Saisissez les {{length}} chiffres affichés par l’ordinateur',
    heldCount: {
      header: 'Le comptage de ce téléphone',
      lastEntry: 'Dernière saisie\u00a0: {{time, dateTime}}',
      keep: 'Les ajouter au comptage de l’équipe',
      delete: 'Les supprimer d’abord',
      footer:
        'N’ajoutez ces saisies que si elles viennent de ce magasin et de cette visite.',
      sentFooter:
        'Ces saisies ont déjà été envoyées à un ordinateur. Ne les ajoutez que si elles viennent de ce magasin et de cette visite.',
      unanswered:
        'Indiquez d’abord si les saisies de ce téléphone font partie du comptage de l’équipe',
    },
    replaced: {
      header: 'Rejoindre remplace',
      master: 'Votre fichier articles',
      masterDetail:
        '{{fileName}}, si l’ordinateur en a un. Vous pourrez le réimporter après avoir quitté l’équipe.',
      rules: 'Vos règles de comptage',
      rulesDetail:
        'Avec les étiquettes de balance, les rayons et la devise. Les vôtres reviennent à votre départ.',
      crew: 'Votre équipe actuelle',
      crewWithUnsent: '{{visitName}}, qui n’a pas tout reçu',
    },
    joining: 'Connexion…',
    joined: 'Vous avez rejoint {{visitName}}',
    joinedDetail:
      'Comptez comme d’habitude. Ce téléphone envoie désormais tout seul.',
    setupPending:
      'Le fichier articles et les règles ne sont pas encore arrivés. Le téléphone continue d’essayer.',
  },
  membership: {
    title: 'Équipe',
    notJoined: 'Ce téléphone n’est dans aucune équipe.',
    visit: 'Comptage',
    status: 'État',
    statusFooter:
      'Le téléphone envoie à chaque changement de section et après une pause. Hors de portée, il continue de compter et envoie plus tard.',
    finish: 'J’ai terminé',
    finishFooter:
      'Signale au chef d’équipe que votre comptage est complet. Compter à nouveau annule ce signal.',
    leave: 'Quitter l’équipe',
    leaveQuestion: 'Quitter {{visitName}}\u00a0?',
    leaveConfirm: 'Quitter',
    leaveAnyway: 'Quitter sans prévenir l’ordinateur',
    leaveUnsent: 'Quitter sans envoyer le reste',
    leaveFooter:
      'Ce que vous avez envoyé reste dans le total du magasin, et vos saisies restent sur ce téléphone. Le fichier articles de l’équipe est retiré.',
  },
  status: {
    sent: 'Envoyé',
    finished: 'Envoyé et terminé',
    entriesWaiting_one: '{{count, number}} saisie en attente',
    entriesWaiting_other: '{{count, number}} saisies en attente',
    changesWaiting: 'Modifications en attente',
    removed: 'Retiré de l’équipe',
  },
  deletion: {
    header: 'Le total du comptage {{visitName}}',
    keep: 'Garder ces saisies dans le total',
    keepDetail: 'C’est un vrai comptage.',
    discard: 'Les retirer du total',
    discardDetail: 'C’était une erreur ou un test.',
    footer:
      'Choisissez avant de supprimer. L’ordinateur du chef d’équipe applique ce choix dès qu’il est à portée.',
  },
  failures: {
    unreachable: {
      title: 'Ordinateur injoignable',
      message:
        'Vérifiez que ce téléphone est sur le même Wi-Fi que l’ordinateur, et que le programme est lancé. Si ce Wi-Fi n’a pas Internet, désactivez les données mobiles.',
    },
    otherVisit: {
      title: 'Un autre comptage est ouvert sur l’ordinateur',
      message:
        'Demandez au chef d’équipe d’ouvrir le comptage que vous avez rejoint, ou quittez cette équipe.',
    },
    removed: {
      title: 'Ce téléphone a été retiré de l’équipe',
      message:
        'Ses saisies sont toujours là. Scannez le code d’accès pour rejoindre à nouveau l’équipe.',
    },
    wrongPin: {
      title: 'Le PIN est incorrect',
      message:
        'Utilisez le PIN ou le code d’accès que l’ordinateur affiche actuellement.',
    },
    rateLimited: {
      title: 'Trop de PIN incorrects',
      message: 'Attendez une minute, puis réessayez.',
    },
    nameTaken: {
      title: 'Un autre téléphone porte ce nom',
      message: 'Ajoutez une initiale ou un chiffre au vôtre.',
    },
    unexpectedResponse: {
      title: 'L’ordinateur a refusé la demande',
      message:
        'Vérifiez l’hôte, et que le programme de l’ordinateur est à jour et dispose d’espace disque.',
    },
    permissionDenied: {
      title: 'L’accès au réseau local est désactivé',
      message:
        'Autorisez-le pour Shelftally dans les réglages du téléphone, puis réessayez.',
    },
    notSaved: {
      title: 'Impossible d’enregistrer sur ce téléphone',
      message: 'Libérez de l’espace, puis réessayez.',
    },
  },
};
