export default {
  title: 'Contrôle étiquettes',
  ready: 'Prêt',
  awaitingLabel: 'Puis l’étiquette',
  match: 'Conforme',
  mismatch: 'Non conforme',
  product: 'Produit',
  shelfLabel: 'Étiquette de gondole',
  notScanned: 'En attente du scan',
  cancel: 'Annuler ({{keys}})',
  scanProduct: 'Scan produit',
  scanLabel: 'Scan étiquette',
  recentResults: 'Résultats récents',
  empty:
    'Scannez un produit, puis son étiquette de gondole. Les {{limit, number}} derniers résultats restent ici jusqu’à la fermeture de l’app. Rien n’est compté.',
  notices: {
    cancelled: 'Annulé. Scannez un produit.',
    nothingToCancel: 'Aucun scan à annuler',
    notCode: 'Ce n’est pas un code-barres',
    interrupted: 'Le scan a été interrompu',
    scanAgain: 'Scannez à nouveau',
  },
};
