export default {
  title: 'Test du lecteur',
  ready: 'Prêt',
  introTitle: 'Scannez un code-barres',
  intro:
    'Vous verrez exactement ce que le lecteur a envoyé. Rien n’est compté ici.',
  report: {
    good: 'Cette lecture semble correcte',
    likelyFault: 'Problème probable\u00a0: {{fault}}',
    rawLine: 'Ligne brute',
    spaceKey: 'Espace',
    tabKey: 'Tab',
    normalizedCode: 'Code normalisé',
    length: 'Longueur',
    characterCount_one: '{{count, number}} caractère',
    characterCount_other: '{{count, number}} caractères',
    matchedItem: 'Article trouvé',
    noDescription: 'Sans désignation',
    scaleLabel: 'Étiquette de balance',
    notInMaster: 'Absent du fichier articles',
    noMaster: 'Aucun fichier articles chargé',
  },
  pairing: {
    header: 'Jumelage',
    footer:
      'Si rien n’arrive, le lecteur est peut-être en veille, en mode série (SPP) ou connecté à un autre appareil.',
    steps: {
      setMode:
        'Mettez le lecteur en mode clavier (HID) avec le code de configuration de son manuel.',
      pair: 'Jumelez-le dans les réglages Bluetooth du téléphone.',
      scan: 'Revenez ici et scannez un produit.',
    },
  },
  faultsHeader: 'Causes courantes d’une mauvaise lecture',
  faults: {
    missingEnter: 'Pas d’Entrée après le code',
    numLock: 'Num Lock est désactivé',
    keyboardLayout: 'Mauvaise disposition de clavier',
    symbologyPrefix: 'Un préfixe avant le code',
    checkDigit: 'Clé de contrôle fausse ou absente',
    length: 'Longueur hors limites',
  },
  advice: {
    missingEnter:
      'Des caractères arrivent, mais rien n’est compté. Scannez le code du suffixe Entrée (CR) dans le manuel du lecteur.',
    numLock:
      'Le pavé numérique envoie Entrée, mais aucun chiffre. Appuyez sur sa touche Num Lock (Verr Num) et réessayez.',
    keyboardLayout:
      'Les chiffres arrivent sous forme de symboles, comme &é" ou !@#. Réglez le lecteur et le clavier physique du téléphone sur Anglais (États-Unis).',
    symbologyPrefix:
      'Le lecteur ajoute le type de code-barres, comme ]E0 ou A. Désactivez Code ID et AIM ID à l’aide de son manuel.',
    checkDigit:
      'Comparez les chiffres avec l’étiquette, et réglez le lecteur pour qu’il envoie le premier chiffre et la clé de contrôle. Les codes internes d’un magasin n’en ont pas toujours.',
    length:
      'Inventaire accepte les codes de {{minLen, number}} à {{maxLen, number}} caractères. Modifiez la longueur minimale ou maximale dans Réglages.',
  },
};
