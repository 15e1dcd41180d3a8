export default {
  deleteInventory: 'Supprimer l’inventaire',
  fields: {
    minQty: 'Quantité minimale',
    maxQty: 'Quantité maximale',
    minLen: 'Longueur minimale',
    maxLen: 'Longueur maximale',
    wifiHost: 'Hôte Wi-Fi',
    wifiPort: 'Port Wi-Fi',
  },
  switches: {
    allowDecimalQuantities: 'Quantités décimales',
    defaultQtyOne: 'Quantité 1 par défaut',
    expandUpcE: 'Convertir UPC-E en UPC-A',
    playSavedTone: 'Son à l’enregistrement',
    validateMaster: 'Valider avec le fichier articles',
  },
  rejectedField: {
    notSaved: 'Non enregistré\u00a0: {{label}}',
    withSavedValue: '{{reason}}. La valeur reste {{value}}.',
    withoutHost: '{{reason}}. Aucun hôte n’est défini.',
  },
  quantities: {
    header: 'Quantités',
    defaultFooter:
      'Avec cette option, chaque scan compte aussitôt une unité, sans demander de quantité.',
    defaultOutOfRange: '1 est hors des limites de quantité',
    defaultOutOfRangeDetail: 'Chaque scan demandera sa quantité.',
    limitsFooter:
      'Une quantité hors de ces limites est refusée, et zéro exige un minimum de 0.',
  },
  codes: {
    header: 'Codes articles',
    validationFooter:
      'Avec cette option, un article absent du fichier articles doit être scanné une seconde fois.',
    noMaster: 'Aucun fichier articles chargé',
    noMasterDetail:
      'Chaque article demande un second scan tant que vous n’en avez pas importé un.',
    lengthFooter:
      'Un code plus court ou plus long est refusé\u00a0; les codes QR peuvent demander jusqu’à {{maxLength, number}} caractères.',
    expansionFooter:
      'Avec cette option, un code à 8 chiffres commençant par 0 ou 1 est enregistré sous sa forme à 12 chiffres.',
  },
  savedToneFooter:
    'Sans cette option, un scan enregistré fait seulement vibrer\u00a0; les autres sons restent actifs.',
  moreRules: {
    title: 'Autres règles',
    summary: 'Quantités décimales, rayons et étiquettes de balance.',
    decimalsFooter:
      'Avec cette option, une quantité peut avoir jusqu’à trois décimales, comme {{example, number}}\u00a0kg.',
    noDepartments: 'Aucun',
    departmentsFooter:
      'Les rayons donnent un nom et une marge à ce que vous comptez par prix.',
    labelsFooter:
      'Les étiquettes de boucherie, de charcuterie et de fromage sont valorisées d’après le prix ou le poids de leur code-barres.',
    labelsOff: 'Non',
    patternCount_one: '{{count, number}} format',
    patternCount_other: '{{count, number}} formats',
  },
  wifi: {
    header: 'Ordinateur',
    footer:
      'Saisissez ou collez l’adresse affichée par le programme de l’ordinateur\u00a0; un port vide vaut {{port}}.',
    trialFooter:
      'Débloquez Shelftally pour définir un hôte et envoyer par Wi-Fi.',
    hostPlaceholder: 'Nom ou adresse IP',
    trialPlaceholder: 'Licence requise',
    errors: {
      scheme: 'L’envoi par Wi-Fi ne fonctionne qu’avec les adresses http://',
      credentials: 'Omettez le nom d’utilisateur et le mot de passe',
      path: 'Omettez tout ce qui suit l’hôte et le port',
      host: 'Saisissez un nom d’hôte ou une adresse IP, par exemple 192.168.1.20',
      port: '{{port}} n’est pas un port valide',
    },
  },
  help: {
    header: 'Aide',
    keypadHelp: 'Aide du pavé numérique',
  },
  labelPatterns: {
    title: 'Étiquettes de balance',
    introTitle: 'Choisissez les formats d’étiquette du magasin',
    intro:
      'Sans format, une étiquette de balance est un article inconnu. Avec un format, elle retrouve l’article qui a son code, avec des zéros à la place du prix ou du poids.',
    presetsHeader: 'Formats prédéfinis',
    presetsFooter:
      'Chaque magasin peut régler ses balances autrement\u00a0; essayez une vraie étiquette dans Test du lecteur.',
    presets: {
      northAmericaPrice: 'États-Unis et Canada, prix',
      denmarkPrice: 'Danemark, prix',
      denmarkWeight: 'Danemark, poids',
      finlandNorwayWeight: 'Finlande et Norvège, poids',
      germanyPrice: 'Allemagne, prix',
      germanyWeight: 'Allemagne, poids',
      swedenPrice: 'Suède, prix',
      unitedKingdomPrice: 'Royaume-Uni, prix',
    },
    custom: {
      header: 'Formats personnalisés',
      footer:
        'Écrivez un caractère pour chaque chiffre sous le code-barres de l’étiquette.',
      inUse: 'Utilisé',
      pattern: 'Format',
      placeholder: 'Ex.\u00a0: 24IIIIIPPPPPC',
      add: 'Ajouter le format',
      notAdded: 'Le format {{pattern}} n’a pas été ajouté',
    },
    legend: {
      header: 'Légende',
      digit: 'Un chiffre que toutes les étiquettes ont ici',
      item: 'Numéro d’article',
      price: 'Prix\u00a0: 0749 vaut {{example, price}}',
      weight: 'Poids en millièmes\u00a0: 01250 vaut {{example, number}}',
      ignored: 'Ignoré',
      checkDigit: 'Clé de contrôle, toujours à la fin',
    },
    errors: {
      characters: 'N’utilisez que des chiffres et les lettres I, P, W, X et C',
      length:
        'Un format a un caractère par chiffre du code-barres, de 8 à 20 en tout',
      prefix:
        'Commencez par les premiers chiffres communs à toutes les étiquettes, par exemple 2',
      item: 'Marquez le numéro d’article avec I',
      value:
        'Marquez soit le prix avec P, soit le poids avec W, en une seule suite de 9 au plus',
      checkDigit: 'C ne peut être que le dernier caractère',
      overlap:
        '{{pattern}} lit les mêmes étiquettes que {{earlierPattern}}. N’en gardez qu’un.',
    },
  },
  about: {
    title: 'À propos',
    icon: 'Icône de Shelftally',
    version: 'Version {{version}}',
    privacy: 'Confidentialité',
    noCollection: 'Aucune donnée utilisateur n’est collectée',
    noCollectionDetail: 'Ni compte, ni publicité, ni mesure d’audience.',
    localCount: 'Votre comptage reste sur ce téléphone',
    localCountDetail:
      'Il n’en sort que si vous partagez un export, l’envoyez par Wi-Fi à l’hôte que vous avez défini ou rejoignez une équipe.',
    unlockRequest: 'Le déblocage fait une seule requête',
    unlockRequestDetail:
      'Elle envoie l’e-mail d’achat et l’ID de l’appareil, pour que le serveur de déblocage associe l’achat à ce téléphone. L’app ne conserve jamais l’e-mail.',
  },
};
