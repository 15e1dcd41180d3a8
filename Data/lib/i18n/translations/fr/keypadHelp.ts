export default {
  title: 'Aide du pavé numérique',
  intro: {
    title: 'Tapez les touches, puis Entrée',
    message:
      'Elles fonctionnent dans Inventaire, sur un pavé numérique avec Num Lock activé ou sur le clavier du bouton Scanner.',
  },
  quantities: {
    header: 'Quantités',
    footer:
      'La multiplication est prioritaire. Une soustraction courte comme 24-3 fonctionne aussi, mais une longue comme 500-120 est lue comme un code.',
    number:
      'La quantité, si elle est demandée ou si «\u00a0Article précédent\u00a0» est activé',
    expression: '12 rangées de 8 plus 3, soit 99',
    fraction:
      'Un poids ou une fraction d’unité, si les quantités décimales sont activées',
    add: 'Ajoute une saisie de 5 pour le dernier article',
  },
  corrections: {
    header: 'Corrections',
    footer:
      'Après un code refusé, une modification ou un changement de zone ou de section, ces touches sont refusées jusqu’au prochain article compté.',
    setQuantity: 'Passe à 24 la quantité de la dernière saisie',
    setPrice: 'Donne ce prix à l’article inconnu de la dernière saisie',
    remove: 'Retire la dernière saisie',
    restore: 'Rétablit la saisie qui vient d’être retirée',
  },
  prices: {
    header: 'Comptage par prix',
    footer:
      'Les codes-barres comptent toujours comme des articles. Nommez les rayons dans Réglages.',
    start: 'Démarre le comptage par prix dans le rayon 5',
    line: '24 unités à ce prix. La quantité peut être un calcul',
    priceAlone: 'Prend ce prix et demande la quantité',
    stop: 'Arrête le comptage par prix',
  },
  sections: {
    header: 'Sections',
    footer:
      'Scanner une étiquette dont le code est de la forme /A1/S1 mène à sa section.',
    next: 'Section suivante\u00a0: de S9 à S10, de 0104 à 0105',
    goTo: 'Va à la zone 2, section 205',
  },
  prompts: {
    header: 'Questions',
    footer:
      '«\u00a0Quantité ou article\u00a0?\u00a0» s’affiche quand un nombre comme 4011 peut être une quantité ou un code de fruits et légumes.',
    cancel:
      'Annule la question en cours, ou le produit tout juste scanné dans Contrôle étiquettes',
    answerQuantity:
      'Répond «\u00a0quantité\u00a0» à «\u00a0Quantité ou article\u00a0?\u00a0»',
    answerItem:
      'Répond «\u00a0article\u00a0» à «\u00a0Quantité ou article\u00a0?\u00a0»',
  },
};
