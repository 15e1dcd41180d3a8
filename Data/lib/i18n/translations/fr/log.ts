export default {
  title: 'Journal des erreurs',
  share: 'Partager',
  shareFailed: 'Impossible d’écrire le fichier',
  empty: 'Aucune erreur pour l’instant.',
  privacy:
    'Le journal ne contient ni e-mail, ni code article, ni prix. Il ne quitte ce téléphone que si vous le partagez.',
};
