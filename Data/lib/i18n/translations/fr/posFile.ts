export default {
  title: 'Fichier de stock',
  rowCount_one: '{{count, number}} ligne',
  rowCount_other: '{{count, number}} lignes',
  chooseFile: 'Choisir le fichier exporté',
  chooseAnotherFile: 'Choisir un autre fichier',
  fileHelp:
    'Exportez la liste des articles ou le stock depuis le logiciel du magasin, en CSV ou Excel. Prenez un export récent\u00a0: ses autres colonnes seront réimportées avec les quantités.',
  preparing: 'Rapprochement du comptage…',
  labels: {
    system: 'Logiciel',
    file: 'Fichier',
    sheet: 'Feuille',
    encoding: 'Encodage',
    codeColumn: 'Colonne du code',
    quantityColumn: 'Colonne de quantité',
    storeColumn: 'Colonne du magasin',
    location: 'Emplacement',
    store: 'Magasin',
    currentPrices: 'Prix',
    separator: 'Séparateur',
    decimalSeparator: 'Décimales',
  },
  questions: {
    encoding: 'Lequel se lit correctement\u00a0?',
    sheet: 'Quelle feuille contient le stock que vous avez compté\u00a0?',
    codeColumn: 'Quelle colonne contient le code de l’article\u00a0?',
    quantityColumn: 'Quelle colonne reçoit la quantité\u00a0?',
    storeColumn:
      'Ce fichier couvre peut-être plusieurs magasins. Quelle colonne indique le magasin\u00a0?',
    location: 'Quel emplacement avez-vous compté\u00a0?',
    store: 'Quel magasin avez-vous compté\u00a0?',
    currentPrices:
      'Ce fichier fixerait aussi des prix différents de ceux du fichier articles. Lequel a les prix du jour\u00a0?',
    separator: 'Qu’est-ce qui sépare les deux colonnes\u00a0?',
    decimalSeparator:
      'Comment le logiciel du magasin écrit-il les décimales\u00a0?',
  },
  convertedSheet: '{{sheet}}, au format CSV',
  unnamedColumn: 'Colonne {{number}}',
  noStoreColumn: 'Aucune\u00a0: le fichier concerne un seul magasin',
  allLocations: 'Tous\u00a0: ce ne sont pas des magasins distincts',
  currentPrices: {
    file: 'Ce fichier, avec {{code}} à {{text}}',
    master: 'Le fichier articles, avec {{code}} à {{price, price}}',
  },
  separators: {
    comma: 'Virgule',
    semicolon: 'Point-virgule',
    tab: 'Tabulation',
    pipe: 'Barre verticale',
  },
  decimalSeparators: {
    point: 'Point\u00a0: 12.5',
    comma: 'Virgule\u00a0: 12,5',
  },
  review: {
    warningTitle: 'Chaque quantité remplace tout le stock de l’article',
    warning:
      'N’importez ce fichier que si vous avez compté ces articles partout, réserve comprise. Lignes mises à zéro\u00a0:\u00a0{{zeroedCount, number}}. Articles comptés omis\u00a0:\u00a0{{omittedCount, number}}.',
    noRowsTitle: 'Rien à écrire',
    noRows:
      'Aucun article compté n’a de ligne. Vérifiez que les codes sont les mêmes.',
    rows: 'Lignes du fichier',
    zeroHelp:
      'Les articles non comptés ne sont mis à zéro que dans les rayons comptés en entier. Les autres gardent leur stock.',
    showAll: 'Tout afficher ({{total, number}})',
  },
  lists: {
    zeroedLines: {
      title: 'Mis à zéro ({{total, number}})',
      footer:
        'Non comptés dans un rayon compté en entier, comptés à 0, ou colis comptés par leurs unités.',
    },
    unmatchedLines: {
      title: 'Comptés, mais sans ligne ({{total, number}})',
      footer:
        'Ils sont omis. Saisissez-les à la main dans le logiciel du magasin.',
    },
    ambiguousLines: {
      title: 'Comptés, mais avec un code partagé ({{total, number}})',
      footer:
        'Le code correspond à plusieurs lignes ou articles\u00a0: ils sont donc omis. Saisissez-les à la main dans le logiciel du magasin.',
    },
    fractionalLines: {
      title: 'Comptés, mais avec des décimales ({{total, number}})',
      footer:
        'Le logiciel du magasin n’accepte que des quantités entières\u00a0: ils sont donc omis. Saisissez-les à la main dans ce logiciel.',
    },
    orphanedLines: {
      title: 'Comptés, mais sans la première variante ({{total, number}})',
      footer:
        'Une variante exige la ligne de la première variante de l’article, absente du fichier\u00a0: ils sont donc omis. Si vous avez compté leur rayon en entier, indiquez-le ci-dessus. Sinon, saisissez-les à la main dans le logiciel du magasin.',
    },
  },
  priceLines: {
    title: 'Les lignes par prix ne sont pas dans le fichier',
    matched:
      'Une ligne par prix ne désigne aucun article\u00a0; rien n’est donc mis à zéro dans\u00a0: {{departments}}.',
    unmatched:
      'Rien n’est mis à zéro, car ces rayons ont des lignes par prix et sont absents du fichier articles\u00a0: {{departments}}. Donnez-leur les noms du fichier articles dans la liste des rayons.',
  },
  errors: {
    malformedRow:
      'La ligne {{line}} a un guillemet isolé ou plus de cellules que l’en-tête\u00a0: sa quantité pourrait tomber dans la mauvaise colonne. Réexportez le fichier ou corrigez cette ligne.',
    noMaster:
      'Ce fichier utilise les codes du fichier articles. Importez-en d’abord un, ou exportez un CSV récapitulatif.',
    noTable:
      'Ce fichier n’a pas de tableau avec un code et une quantité. Choisissez la liste des articles ou le stock exporté par le logiciel du magasin.',
    oldPrices:
      'Ce fichier rétablirait d’anciens prix. Exportez-le de nouveau depuis le logiciel du magasin, puis choisissez le nouveau fichier.',
    shopifyAvailable:
      'Ce fichier Shopify fixe la quantité disponible\u00a0: les articles vendus mais encore en rayon seraient remis en vente. Exportez le stock avec tous les états.',
    shopifyProducts:
      'C’est l’export des produits de Shopify, et en importer une partie peut supprimer des variantes. Choisissez le fichier de Produits > Stock > Exporter.',
    trial:
      'L’essai n’exporte que les {{limit, number}} premières saisies, ce qui sous-évaluerait le stock du magasin. Débloquez Shelftally pour créer ce fichier.',
    unreadable: 'Impossible de lire le fichier. Choisissez-le à nouveau.',
  },
};
