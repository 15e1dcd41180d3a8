export default {
  area: {
    changedFirst: 'Der Bereich wurde vorher gewechselt',
    exceedsAsc: 'Bereich {{name}} passt nicht in einen ASC-Export',
    isItemCode:
      'Der Bereich ist jetzt {{name}}. Das ist auch der Code eines Artikels',
    productScanned: 'Ein Produkt wurde in „Bereich“ gescannt',
    required: 'Geben Sie einen Bereich ein',
    tooLong: 'Der Bereich darf höchstens {{maxLength}} Zeichen haben',
  },
  section: {
    changedFirst: 'Der Abschnitt wurde vorher gewechselt',
    exceedsAsc: 'Abschnitt {{name}} passt nicht in einen ASC-Export',
    isItemCode:
      'Der Abschnitt ist jetzt {{name}}. Das ist auch der Code eines Artikels',
    productScanned: 'Ein Produkt wurde in „Abschnitt“ gescannt',
    required: 'Geben Sie einen Abschnitt ein',
    tooLong: 'Der Abschnitt darf höchstens {{maxLength}} Zeichen haben',
  },
  countedByOther: '{{deviceName}} hat {{location}} bereits gezählt',
  hasEntries: '{{location}} hat bereits Einträge',
  invalidTag:
    'Geben Sie zum Wechseln Bereich und Abschnitt ein, z.\u00a0B. /2/205',
  noNextSection:
    'Abschnitt {{name}} hat keine Folgenummer. Geben Sie den nächsten Abschnitt ein.',
  notInPlan: '{{location}} steht nicht im Zählplan',
};
