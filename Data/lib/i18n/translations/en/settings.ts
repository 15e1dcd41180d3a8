export default {
  deleteInventory: 'Delete inventory',
  fields: {
    minQty: 'Minimum quantity',
    maxQty: 'Maximum quantity',
    minLen: 'Minimum length',
    maxLen: 'Maximum length',
    wifiHost: 'Wi-Fi host',
    wifiPort: 'Wi-Fi port',
  },
  switches: {
    allowDecimalQuantities: 'Decimal quantities',
    defaultQtyOne: 'Default quantity of 1',
    expandUpcE: 'Expand UPC-E to UPC-A',
    playSavedTone: 'Sound when saved',
    validateMaster: 'Validate against item master',
  },
  rejectedField: {
    notSaved: '{{label}} not saved',
    withSavedValue: '{{reason}}. Still using {{value}}.',
    withoutHost: '{{reason}}. No host is set.',
  },
  quantities: {
    header: 'Quantities',
    defaultFooter:
      'When on, each scan counts one unit at once, without asking for a quantity.',
    defaultOutOfRange: '1 is outside the quantity limits',
    defaultOutOfRangeDetail: 'Each scan will ask for its quantity.',
    limitsFooter:
      'A quantity outside these limits is refused, and zero needs a minimum of 0.',
  },
  codes: {
    header: 'Item codes',
    validationFooter:
      'When on, an item that is not in the item master must be scanned a second time.',
    noMaster: 'No item master is loaded',
    noMasterDetail: 'Every item needs a second scan until you import one.',
    lengthFooter:
      'A shorter or longer code is refused; QR codes may need up to {{maxLength, number}} characters.',
    expansionFooter:
      'When on, an 8-digit code that starts with 0 or 1 is saved in its 12-digit form.',
  },
  savedToneFooter:
    'When off, a saved scan only vibrates, and the other sounds still play.',
  moreRules: {
    title: 'More rules',
    summary: 'Decimal quantities, departments and scale labels.',
    decimalsFooter:
      'When on, a quantity can have up to three decimals, as in {{example, number}} lb.',
    noDepartments: 'None',
    departmentsFooter:
      'Departments give a name and a margin to what you count by price.',
    labelsFooter:
      'Meat, deli and cheese labels are valued from the price or weight in their barcode.',
    labelsOff: 'Off',
    patternCount_one: '{{count, number}} pattern',
    patternCount_other: '{{count, number}} patterns',
  },
  wifi: {
    header: 'Computer',
    footer:
      'Type or paste the address that the computer program shows; a blank port means {{port}}.',
    trialFooter: 'Unlock Shelftally to set a host and send over Wi-Fi.',
    hostPlaceholder: 'Name or IP address',
    trialPlaceholder: 'Not in the trial',
    errors: {
      scheme: 'Wi-Fi send works with http:// addresses only',
      credentials: 'Leave out the user name and password',
      path: 'Leave out everything after the host and port',
      host: 'Enter a host name or an IP address, such as 192.168.1.20',
      port: '{{port}} is not a valid port',
    },
  },
  help: {
    header: 'Help',
    keypadHelp: 'Keypad help',
  },
  labelPatterns: {
    title: 'Scale labels',
    introTitle: "Choose the store's label patterns",
    intro:
      'Without one, a scale label is an unknown item. With one, it finds the master item that has its code with zeros for the price or weight.',
    presetsHeader: 'Presets',
    presetsFooter:
      'Stores can set their scales differently, so try a real label in the scanner test.',
    presets: {
      northAmericaPrice: 'United States and Canada, price',
      denmarkPrice: 'Denmark, price',
      denmarkWeight: 'Denmark, weight',
      finlandNorwayWeight: 'Finland and Norway, weight',
      germanyPrice: 'Germany, price',
      germanyWeight: 'Germany, weight',
      swedenPrice: 'Sweden, price',
      unitedKingdomPrice: 'United Kingdom, price',
    },
    custom: {
      header: 'Custom patterns',
      footer: "Write one character for each digit under the label's barcode.",
      inUse: 'In use',
      pattern: 'Pattern',
      placeholder: 'Such as 24IIIIIPPPPPC',
      add: 'Add pattern',
      notAdded: 'Pattern {{pattern}} was not added',
    },
    legend: {
      header: 'Legend',
      digit: 'A digit that every label has here',
      item: 'Item number',
      price: 'Price: 0749 is {{example, price}}',
      weight: 'Weight in thousandths: 01250 is {{example, number}}',
      ignored: 'Ignored',
      checkDigit: 'Check digit, always last',
    },
    errors: {
      characters: 'Use only digits and the letters I, P, W, X and C',
      length:
        'A pattern has one character for each digit of the barcode, 8 to 20 in all',
      prefix: 'Start with the digits that every label starts with, such as 2',
      item: 'Mark the item number with I',
      value:
        'Mark either the price with P or the weight with W, in one run of up to 9',
      checkDigit: 'C can only be the last character',
      overlap:
        '{{pattern}} reads the same labels as {{earlierPattern}}. Keep only one of them.',
    },
  },
  about: {
    title: 'About',
    icon: 'Shelftally icon',
    version: 'Version {{version}}',
    privacy: 'Privacy',
    noCollection: 'No user data is collected',
    noCollectionDetail: 'There are no accounts, adverts or analytics.',
    localCount: 'Your count stays on this phone',
    localCountDetail:
      'It leaves only when you share an export, send it over Wi-Fi to the host that you set, or join a crew.',
    unlockRequest: 'Unlocking makes one request',
    unlockRequestDetail:
      'It sends the purchase e-mail and the device ID, so that the unlock server can tie the purchase to this phone. The app never stores the e-mail.',
  },
} as const;
