export default {
  area: {
    changedFirst: 'Der Bereich wurde vorher gewechselt',
    exceedsAsc: 'Bereich {{name}} passt nicht in einen ASC-Export',
    isItemCode:
      'Der Bereich ist jetzt {{name}}. Das ist auch der Code eines Artikels',
    mayBeProduct:
      'Der Bereich ist jetzt {{name}}. Falls das ein Produkt war, korrigieren Sie den Bereich und scannen Sie es erneut.',
    productScanned: 'Ein Produkt wurde in „Bereich“ gescannt',
    required: 'Geben Sie einen Bereich ein',
    tooLong: 'Der Bereich darf höchstens {{maxLength}} Zeichen haben',
  },
  section: {
    changedFirst: 'Der Abschnitt wurde vorher gewechselt',
    exceedsAsc: 'Abschnitt {{name}} passt nicht in einen ASC-Export',
    isItemCode:
      'Der Abschnitt ist jetzt {{name}}. Das ist auch der Code eines Artikels',
    mayBeProduct:
      'Der Abschnitt ist jetzt {{name}}. Falls das ein Produkt war, korrigieren Sie den Abschnitt und scannen Sie es erneut.',
    productScanned: 'Ein Produkt wurde in „Abschnitt“ gescannt',
    required: 'Geben Sie einen Abschnitt ein',
    tooLong: 'Der Abschnitt darf höchstens {{maxLength}} Zeichen haben',
  },
  countedByOther: '{{deviceName}} hat {{location}} bereits gezählt',
  hasEntries: '{{location}} hat bereits Einträge',
  invalidTag:
    'Geben Sie zum Wechseln Bereich und Abschnitt ein, z.\u00a0B. /2/205',
  isNextSection:
    '{{code}} wurde als Artikel gelesen, ist aber auch der Name des nächsten Abschnitts',
  noNextSection:
    'Abschnitt {{name}} hat keine Folgenummer. Geben Sie den nächsten Abschnitt ein.',
  notInPlan: '{{location}} steht nicht im Zählplan',
  notName: '{{text}} ist kein Name. Geben Sie es erneut ein.',
};
