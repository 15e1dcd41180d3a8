export default {
  file: {
    damagedWorkbook:
      'Ce classeur est endommagé ou incomplet. Enregistrez-le ou téléchargez-le à nouveau.',
    legacyWorkbook:
      'Ce classeur Excel est ancien (.xls) ou protégé par un mot de passe. Enregistrez-le en .xlsx sans mot de passe, ou en CSV.',
    lineTooLong:
      'Ce fichier a une ligne de plus de {{limit, number}} caractères. Enregistrez-le d’abord en CSV.',
    noItems: 'Ce fichier ne contient aucun article.',
    noLoadableRow:
      'Aucune ligne ne peut être chargée. Vérifiez les colonnes et les lignes rejetées.',
    oneColumn:
      'Ce fichier n’a qu’une colonne. Séparez les colonnes par des virgules, des points-virgules, des tabulations ou des barres verticales.',
    otherArchive:
      'Ce fichier est une archive ZIP ou un classeur d’un autre type. Enregistrez-le d’abord en .xlsx ou en CSV.',
    pdf: 'Ce fichier est un PDF. Enregistrez-le d’abord en CSV.',
    secondTable:
      'La ligne {{line}} commence un second tableau avec d’autres colonnes. Donnez les mêmes colonnes à toutes les lignes.',
    tooLarge: 'Ce fichier dépasse la limite de {{limit, number}}\u00a0Mo.',
    tooLargeUnpacked:
      'Décompressé, ce classeur dépasse la limite de {{limit, number}}\u00a0Mo. Enregistrez-le d’abord en CSV.',
    tooManyColumns:
      'Ce fichier dépasse la limite de {{limit, number}} colonnes.',
    tooManyRows:
      'Ce fichier dépasse le nombre maximal de lignes ({{limit, number}}).',
    unclosedQuote:
      'La ligne {{line}} ouvre un guillemet (") sans le fermer\u00a0: les lignes suivantes sont illisibles. Retirez ou fermez ce guillemet.',
    wrongEncoding:
      'L’encodage de ce fichier n’est pas {{encoding}}. Choisissez celui avec lequel il a été enregistré.',
  },
  encodings: {
    'utf-8': 'UTF-8',
    'windows-1252': 'Occidental (Windows-1252)',
    'utf-16le': 'UTF-16',
    'utf-16be': 'UTF-16 big-endian',
    macintosh: 'Occidental (Mac Roman)',
    'windows-1250': 'Europe centrale (Windows-1250)',
    'windows-1251': 'Cyrillique (Windows-1251)',
    'windows-1253': 'Grec (Windows-1253)',
    'windows-1254': 'Turc (Windows-1254)',
    'windows-1255': 'Hébreu (Windows-1255)',
    'windows-1256': 'Arabe (Windows-1256)',
    'windows-1257': 'Balte (Windows-1257)',
    'windows-1258': 'Vietnamien (Windows-1258)',
    'windows-874': 'Thaï (Windows-874)',
    shift_jis: 'Japonais (Shift_JIS)',
    gb18030: 'Chinois simplifié (GB18030)',
    big5: 'Chinois traditionnel (Big5)',
    'euc-kr': 'Coréen (EUC-KR)',
  },
  questions: {
    baseItem:
      'L’article {{code}} compterait pour {{size, number}} × {{baseCode}}, mais les prix n’indiquent pas que c’est un colis. Choisissez la colonne de l’article contenu dans un colis, ou Aucune si ce ne sont pas des colis.',
    centCosts:
      'Le prix d’achat «\u00a0{{text}}\u00a0», à la ligne {{line}}, peut être un prix entier ou un prix en centimes. Lequel est-ce\u00a0?',
    centPrices:
      '«\u00a0{{text}}\u00a0», à la ligne {{line}}, peut être un prix entier ou un prix en centimes. Lequel est-ce\u00a0?',
    code: 'Quelle colonne contient le code-barres ou le numéro d’article\u00a0?',
    cost: 'Quelle colonne contient le prix d’achat\u00a0?',
    decimalSeparator:
      '«\u00a0{{text}}\u00a0», à la ligne {{line}}, peut se lire en milliers ou en décimales. Choisissez le séparateur décimal.',
    notCents:
      'Ces prix ne peuvent pas être en centimes\u00a0: ils ont des décimales, ou la devise n’en a pas.',
    onHand: 'Quelle colonne contient le stock de ce magasin\u00a0?',
    packSize: 'Quelle colonne contient le nombre d’articles par colis\u00a0?',
    price: 'Quelle colonne contient le prix de vente\u00a0?',
    packStock:
      'Le colis {{code}} a un stock de {{quantity, number}}, et son article de base de {{baseQuantity, number}}. C’est peut-être le même stock, indiqué deux fois. Additionner le stock des colis et des articles de base\u00a0?',
    quantitySeparator:
      'La quantité «\u00a0{{text}}\u00a0», à la ligne {{line}}, peut se lire en milliers ou en décimales. Choisissez le séparateur décimal des quantités.',
    repeatedStock:
      'Le code {{code}} figure plusieurs fois, avec {{earlierQuantity, number}} et {{quantity, number}} en stock. Additionner le stock des codes répétés\u00a0?',
    sheet:
      'Plusieurs feuilles contiennent des données. Lesquelles listent les articles\u00a0?',
    sheetPrices:
      'Le code {{code}} est à {{earlierPrice, price}} dans {{earlierSheetName}} et à {{price, price}} dans {{sheetName}}. Choisissez la feuille des prix actuels, ou corrigez le fichier.',
    splitPrice:
      '«\u00a0{{text}}\u00a0», à la ligne {{line}}, peut être un prix ou deux colonnes. Si c’est un prix, enregistrez le fichier avec des points-virgules entre les colonnes. Sinon, choisissez le point comme séparateur décimal.',
  },
  optionNames: {
    addsPackStock: 'Stock des colis',
    addsRepeatedStock: 'Stock répété',
    baseItem: 'Article de base',
    code: 'Code',
    cost: 'Prix d’achat',
    decimalSeparator: 'Séparateur décimal',
    department: 'Rayon',
    description: 'Désignation',
    encoding: 'Encodage',
    fallbackCode: 'Second code',
    hasCentCosts: 'Prix d’achat',
    hasCentPrices: 'Prix',
    onHand: 'Stock',
    packSize: 'Unités par colis',
    price: 'Prix',
    quantitySeparator: 'Quantités',
    sheetIndexes: 'Feuille',
    unit: 'Unité',
  },
  options: {
    addPackStockDetail: 'Les colis sont en stock en plus des unités',
    addStock: 'Additionner',
    addStockDetail: 'Chaque ligne est un lot ou un emplacement',
    allSheets: 'Toutes les feuilles',
    cents: 'Ce sont des centimes',
    comma: 'Virgule (1.234,50)',
    fieldColumn: '{{field}}\u00a0: {{column}}',
    hasHeader: 'Avec noms de colonnes',
    lastStock: 'Garder la dernière ligne',
    lastStockDetail: 'Chaque ligne remplace la précédente',
    noColumn: 'Aucune',
    noPrice: 'Sans prix',
    noPriceDetail: 'Pour un export de stock ou une liste de prix d’achat',
    numberedColumn: 'Colonne {{number}}',
    omitsCheckDigits: 'Codes sans clé de contrôle',
    point: 'Point (1,234.50)',
    sameStock: 'Compter une fois',
    sameStockDetail: 'Le stock de l’article de base comprend ses colis',
    wholePrices: 'Ce sont des prix entiers',
  },
  rows: {
    circularPack:
      'L’article de base {{code}} fait partie d’une boucle de colis\u00a0: cet article est donc compté tel quel',
    destroyedCode:
      'Un tableur a détruit les chiffres du code {{code}}. Réexportez avec les codes au format texte',
    emptyCode: 'Le code est vide',
    emptyPrice: 'Le prix est vide',
    invalidPackSize:
      'Le nombre d’unités par colis de l’article de base {{code}} manque ou n’est pas supérieur à zéro\u00a0: cet article est donc compté tel quel',
    invalidPrice: 'Le prix «\u00a0{{text}}\u00a0» n’est pas un nombre',
    longCode: 'Le code dépasse {{limit, number}} caractères',
    notCents:
      'Le prix «\u00a0{{text}}\u00a0» n’est pas un nombre entier de centimes',
    notDecimalComma:
      'Le prix «\u00a0{{text}}\u00a0» ne suit pas la virgule décimale du fichier',
    notDecimalPoint:
      'Le prix «\u00a0{{text}}\u00a0» ne suit pas le point décimal du fichier',
    repeatedPackStock:
      'Le stock répète celui de l’article de base {{code}}\u00a0: il n’est donc compté qu’une fois',
    replacedPrice:
      'Le code {{code}} est répété\u00a0: son prix est donc {{price, price}} et non {{earlierPrice, price}}',
    sharedCode:
      'Le code {{code}} appartient aussi à un autre article\u00a0: un scan ne peut pas les distinguer',
    strayQuote: 'Un guillemet isolé (") a décalé les colonnes',
    tooFewColumns:
      'Seulement {{actual, number}} des {{expected, number}} colonnes attendues',
    tooManyCodes: 'L’article a plus de {{limit, number}} codes',
    tooManyColumns:
      'Trop de colonnes\u00a0: une valeur contient peut-être un séparateur sans guillemets',
    unknownBaseItem:
      'L’article de base {{code}} n’est pas chargé ou n’est pas unique\u00a0: cet article est donc compté tel quel',
    unchosenCost:
      'Le prix d’achat «\u00a0{{text}}\u00a0» n’est pas dans la colonne choisie\u00a0: l’article n’en a donc pas',
    unchosenOnHand:
      'Le stock «\u00a0{{text}}\u00a0» n’est pas dans la colonne choisie\u00a0: l’article n’a donc pas de stock théorique',
    unreadableCost:
      'Le prix d’achat «\u00a0{{text}}\u00a0» est illisible\u00a0: l’article n’en a donc pas',
    unreadableOnHand:
      'Le stock «\u00a0{{text}}\u00a0» est illisible\u00a0: l’article n’a donc pas de stock théorique',
  },
  skippedRows: {
    component:
      'Autre composant de l’article ci-dessus, qui est donc compté tel quel',
    continuation: 'Suite de l’article ci-dessus',
    repeatedHeader: 'En-tête répété',
    title: 'Ligne de titre',
    total: 'Ligne de total',
    unknownHeader: 'Lue comme noms de colonnes',
  },
  report: {
    duplicates: 'Doublons',
    firstRows: 'Premières lignes',
    line: 'Ligne {{line}}',
    loaded: 'Chargés',
    rejected: 'Rejetés',
    sheetReason: '{{sheetName}}\u00a0: {{reason}}',
    toLoad: 'À charger',
  },
  issueGroups: {
    ignored: 'Valeurs ignorées',
    rejected: 'Lignes rejetées',
    skipped: 'Lignes omises',
  },
  issueKinds: {
    ignored: 'Chargée',
    rejected: 'Rejetée',
    skipped: 'Omise',
  },
  form: {
    centsFooter:
      'Tous les prix sont des nombres entiers. Certains logiciels de magasin écrivent 249 pour 2,49.',
    columns: 'Colonnes',
    columnsFooter:
      'Le rayon, le prix d’achat et le stock ajoutent les vues Rayons et Écarts à Totaux.',
    moreColumnsFooter:
      'Un second code, comme le SKU, retrouve aussi l’article. Face au stock théorique, un colis compte pour ses articles de base.',
    fileFormat: 'Format du fichier',
    fileFormatFooter:
      'Certains logiciels de magasin omettent le dernier chiffre de chaque code-barres, la clé de contrôle.',
    import: 'Importer',
    rememberedColumns: 'Colonnes choisies la dernière fois',
  },
  screen: {
    checkFirstRows: 'Vérifiez les codes et les prix, puis touchez Importer.',
    choiceNeeded: 'Un choix est nécessaire',
    choose: 'Choisir',
    chooseAnotherFile: 'Choisir un autre fichier',
    duplicatesKept: 'Pour chaque code répété, la dernière ligne a été gardée.',
    duplicatesAdded:
      'Pour chaque code répété, la dernière ligne a été gardée et le stock additionné.',
    imported: 'Fichier articles importé',
    notImported: 'Non importé',
    reading: 'Lecture du fichier {{fileName}}…',
    replacesItems_one:
      'L’import remplace {{count, number}} article chargé. Le comptage est conservé.',
    replacesItems_other:
      'L’import remplace les {{count, number}} articles chargés. Le comptage est conservé.',
    rowsToCheck: 'Lignes à vérifier',
    saveFailed:
      'Impossible d’enregistrer le nouveau fichier articles\u00a0: rien n’a été modifié. Libérez de l’espace sur le téléphone, puis réimportez-le.',
    saving: 'Enregistrement des articles…',
    title: 'Fichier articles',
    unlistedRows_one: 'Et {{count, number}} autre',
    unlistedRows_other: 'Et {{count, number}} autres',
    unreadableFile:
      'Impossible de lire le fichier. Enregistrez-en une copie sur ce téléphone, puis choisissez-le à nouveau.',
  },
};
