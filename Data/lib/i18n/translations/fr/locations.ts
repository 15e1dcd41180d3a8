export default {
  area: {
    changedFirst: 'La zone a changé entre-temps',
    exceedsAsc: 'La zone {{name}} ne tiendra pas dans un export ASC',
    isItemCode:
      'La zone est maintenant {{name}}, qui est aussi le code d’un article',
    mayBeProduct:
      'La zone est maintenant {{name}}. Si c’était un produit, corrigez la zone et scannez-le à nouveau.',
    productScanned: 'Un produit a été scanné dans Zone',
    required: 'La zone est obligatoire',
    tooLong: 'La zone peut avoir jusqu’à {{maxLength}} caractères',
  },
  section: {
    changedFirst: 'La section a changé entre-temps',
    exceedsAsc: 'La section {{name}} ne tiendra pas dans un export ASC',
    isItemCode:
      'La section est maintenant {{name}}, qui est aussi le code d’un article',
    mayBeProduct:
      'La section est maintenant {{name}}. Si c’était un produit, corrigez la section et scannez-le à nouveau.',
    productScanned: 'Un produit a été scanné dans Section',
    required: 'La section est obligatoire',
    tooLong: 'La section peut avoir jusqu’à {{maxLength}} caractères',
  },
  countedByOther: '{{deviceName}} a déjà compté {{location}}',
  hasEntries: '{{location}} a déjà des saisies',
  invalidTag:
    'Pour aller à une section, tapez la zone et la section, par exemple /2/205',
  isNextSection:
    '{{code}} a été pris pour un article, mais c’est aussi le nom de la section suivante',
  noNextSection:
    'La section {{name}} n’a pas de numéro suivant. Tapez la section suivante.',
  notInPlan: '{{location}} n’est pas dans le plan',
  notName: '{{text}} n’est pas un nom. Tapez-le à nouveau.',
};
