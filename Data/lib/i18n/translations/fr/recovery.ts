export default {
  loading: 'Ouverture de votre comptage…',
  shareLog: 'Partager le journal des erreurs',
  shareLogFailed: 'Impossible d’écrire le fichier',
  storageError: {
    newerVersionTitle: 'Mettez Shelftally à jour pour ouvrir ce comptage',
    newerVersion:
      'Une version plus récente de l’app l’a enregistré. Rien n’a été modifié.',
    damageTitle: 'Une partie des données enregistrées est endommagée',
    damage: 'Rien n’a été modifié.',
    readFailureTitle: 'Impossible de lire le comptage enregistré',
    readFailure:
      'Rien n’a été modifié. Réessayez, ou redémarrez le téléphone et rouvrez Shelftally.',
    retry: 'Réessayer',
    skipDamage: 'Continuer sans la partie endommagée',
    skipQuestion: 'Tout le reste est conservé. Continuer\u00a0?',
    confirmSkip: 'Continuer',
  },
  damage: {
    entries_one:
      'Il manquera {{count, number}} saisie. Cherchez dans Totaux la section à recompter.',
    entries_other:
      'Il manquera {{count, number}} saisies. Cherchez dans Totaux les sections à recompter.',
    entryPages:
      'Il manquera jusqu’à {{limit, number}} saisies. Cherchez dans Totaux les sections à recompter.',
    inventoryFields:
      'Les saisies de ce téléphone sont conservées. Vérifiez ensuite Totaux.',
    addedItems:
      'Vos saisies sont intactes. Il faudra redonner une désignation et un prix à certains articles ajoutés.',
    itemMaster:
      'Votre comptage est intact. Réimportez ensuite le fichier articles, sinon des prix manqueront.',
    licence:
      'Votre comptage est intact. Retéléchargez ensuite votre jeton\u00a0; c’est gratuit.',
    pairing:
      'Les saisies de ce téléphone sont intactes. Il faudra peut-être rejoindre à nouveau l’équipe, et un comptage supprimé mais pas encore envoyé peut être perdu. Prévenez le chef d’équipe.',
    references:
      'Votre comptage est intact. Il faudra ressaisir les chiffres du prestataire.',
    rejectedScans:
      'Votre comptage est intact. La liste «\u00a0Non comptés\u00a0» peut être incomplète.',
    settings:
      'Votre comptage est intact. Les réglages reprendront leurs valeurs par défaut.',
    otherData: 'Votre comptage est intact.',
  },
  renderError: {
    title: 'Cet écran ne fonctionne plus',
    message_one:
      'Votre comptage de {{count, number}} saisie est intact. Les scans ne sont pas comptés avant votre retour au comptage.',
    message_other:
      'Votre comptage de {{count, number}} saisies est intact. Les scans ne sont pas comptés avant votre retour au comptage.',
    backToCounting: 'Retour au comptage',
    exportCsv: 'Exporter le comptage en CSV',
    supportDetails: 'Pour l’assistance\u00a0: {{details}}',
    removeMaster: 'Retirer le fichier articles',
    removeMasterHint:
      'Si cet écran revient sans cesse, retirez le fichier articles et réimportez-le.',
    removeMasterQuestion:
      'Votre comptage est conservé. Retirer le fichier articles\u00a0?',
  },
};
