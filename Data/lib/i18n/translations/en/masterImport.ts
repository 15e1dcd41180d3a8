export default {
  file: {
    damagedWorkbook:
      'This workbook is damaged or incomplete. Save or download it again.',
    legacyWorkbook:
      'This is an older Excel workbook (.xls), or it has a password. Save it as .xlsx without a password, or as CSV.',
    lineTooLong:
      'This file has a line of more than {{limit, number}} characters. Save it as CSV first.',
    noItems: 'This file has no items.',
    noLoadableRow:
      'No row can be loaded. Check the columns and the rejected rows.',
    oneColumn:
      'This file has only one column. Separate the columns with commas, semicolons, tabs or pipes.',
    otherArchive:
      'This file is a ZIP archive or a spreadsheet of another kind. Save it as .xlsx or CSV first.',
    pdf: 'This file is a PDF. Save it as CSV first.',
    secondTable:
      'Line {{line}} starts a second table with other columns. Give all rows the same columns.',
    tooLarge: 'This file is larger than the limit of {{limit, number}} MB.',
    tooLargeUnpacked:
      'Unpacked, this workbook is larger than the limit of {{limit, number}} MB. Save it as CSV first.',
    tooManyColumns:
      'This file has more than the limit of {{limit, number}} columns.',
    tooManyRows: 'This file has more than the limit of {{limit, number}} rows.',
    unclosedQuote:
      'Line {{line}} opens a quote (") that is not closed, so the rows after it cannot be read. Remove or close that quote.',
    wrongEncoding:
      'This file is not {{encoding}} text. Choose the encoding it was saved with.',
  },
  encodings: {
    'utf-8': 'UTF-8',
    'windows-1252': 'Western (Windows-1252)',
    'utf-16le': 'UTF-16',
    'utf-16be': 'UTF-16 big-endian',
    macintosh: 'Western (Mac Roman)',
    'windows-1250': 'Central European (Windows-1250)',
    'windows-1251': 'Cyrillic (Windows-1251)',
    'windows-1253': 'Greek (Windows-1253)',
    'windows-1254': 'Turkish (Windows-1254)',
    'windows-1255': 'Hebrew (Windows-1255)',
    'windows-1256': 'Arabic (Windows-1256)',
    'windows-1257': 'Baltic (Windows-1257)',
    'windows-1258': 'Vietnamese (Windows-1258)',
    'windows-874': 'Thai (Windows-874)',
    shift_jis: 'Japanese (Shift_JIS)',
    gb18030: 'Simplified Chinese (GB18030)',
    big5: 'Traditional Chinese (Big5)',
    'euc-kr': 'Korean (EUC-KR)',
  },
  questions: {
    baseItem:
      'Item {{code}} would count as {{size, number}} of {{baseCode}}, but the prices do not show that it is a pack. Choose the column of the item that a pack contains, or None if these are not packs.',
    centCosts:
      'The cost "{{text}}" on line {{line}} can be a whole price or a price in cents. Which is it?',
    centPrices:
      '"{{text}}" on line {{line}} can be a whole price or a price in cents. Which is it?',
    code: 'Which column holds the barcode or item number?',
    cost: 'Which column holds the cost?',
    decimalSeparator:
      '"{{text}}" on line {{line}} can be read as thousands or as decimals. Choose the decimal separator.',
    notCents:
      'These prices cannot be cents: they have decimals, or the currency has none.',
    onHand: 'Which column holds the stock on hand in this store?',
    packSize: 'Which column holds the number of items in a pack?',
    price: 'Which column holds the selling price?',
    packStock:
      'Pack {{code}} has {{quantity, number}} on hand, and its base item has {{baseQuantity, number}}. That may be the same stock, listed twice. Add up the stock of packs and base items?',
    quantitySeparator:
      'The quantity "{{text}}" on line {{line}} can be read as thousands or as decimals. Choose the decimal separator of the quantities.',
    repeatedStock:
      'Code {{code}} is listed more than once, with {{earlierQuantity, number}} and {{quantity, number}} on hand. Add up the stock of repeated codes?',
    sheet: 'Several sheets hold data. Which of them list the items?',
    sheetPrices:
      'Code {{code}} is {{earlierPrice, price}} on {{earlierSheetName}} and {{price, price}} on {{sheetName}}. Choose the sheet with the current prices, or correct the file.',
    splitPrice:
      '"{{text}}" on line {{line}} can be one price or two columns. If it is one price, save the file with semicolons between the columns. Otherwise choose the point as the decimal separator.',
  },
  optionNames: {
    addsPackStock: 'Pack stock',
    addsRepeatedStock: 'Repeated stock',
    baseItem: 'Base item',
    code: 'Code',
    cost: 'Cost',
    decimalSeparator: 'Decimal separator',
    department: 'Department',
    description: 'Description',
    encoding: 'Encoding',
    fallbackCode: 'Second code',
    hasCentCosts: 'Costs',
    hasCentPrices: 'Prices',
    onHand: 'On hand',
    packSize: 'Pack size',
    price: 'Price',
    quantitySeparator: 'Quantities',
    sheetIndexes: 'Sheet',
    unit: 'Unit',
  },
  options: {
    addPackStockDetail: 'The packs are in stock besides the single items',
    addStock: 'Add up',
    addStockDetail: 'Each row is a lot or a location',
    allSheets: 'All sheets',
    cents: 'These are cents',
    comma: 'Comma (1.234,50)',
    fieldColumn: '{{field}}: {{column}}',
    hasHeader: 'File has column names',
    lastStock: 'Keep the last row',
    lastStockDetail: 'A later row replaces an earlier one',
    noColumn: 'None',
    noPrice: 'No price',
    noPriceDetail: 'For a stock export or a list of costs',
    numberedColumn: 'Column {{number}}',
    omitsCheckDigits: 'Codes have no check digit',
    point: 'Point (1,234.50)',
    sameStock: 'Count it once',
    sameStockDetail: 'The stock of the base item includes its packs',
    wholePrices: 'These are whole prices',
  },
  rows: {
    circularPack:
      'The base item {{code}} is part of a loop of packs, so this item counts as itself',
    destroyedCode:
      'A spreadsheet has destroyed the digits of code {{code}}. Export again with the codes as text',
    emptyCode: 'The code is empty',
    emptyPrice: 'The price is empty',
    invalidPackSize:
      'The pack size for base item {{code}} is missing or not above zero, so this item counts as itself',
    invalidPrice: 'The price "{{text}}" is not a number',
    longCode: 'The code is longer than {{limit, number}} characters',
    notCents: 'The price "{{text}}" is not a whole number of cents',
    notDecimalComma: `The price "{{text}}" does not fit the file's decimal comma`,
    notDecimalPoint: `The price "{{text}}" does not fit the file's decimal point`,
    repeatedPackStock:
      'The on-hand quantity repeats that of base item {{code}}, so it is counted once',
    replacedPrice:
      'Code {{code}} is listed again, so its price is {{price, price}} and not {{earlierPrice, price}}',
    sharedCode:
      'Code {{code}} also belongs to another item, so a scan of it cannot tell them apart',
    strayQuote: 'A stray quote (") has shifted the columns',
    tooFewColumns:
      'Only {{actual, number}} of the expected {{expected, number}} columns',
    tooManyCodes: 'The item has more than {{limit, number}} codes',
    tooManyColumns:
      'Too many columns: a value may contain a separator without quotes',
    unknownBaseItem:
      'The base item {{code}} is not loaded, or not unique, so this item counts as itself',
    unchosenCost:
      'The cost "{{text}}" is not in the chosen column, so the item has none',
    unchosenOnHand:
      'The on-hand quantity "{{text}}" is not in the chosen column, so the item has none',
    unreadableCost: 'The cost "{{text}}" cannot be read, so the item has none',
    unreadableOnHand:
      'The on-hand quantity "{{text}}" cannot be read, so the item has none',
  },
  skippedRows: {
    component:
      'Another part of the item above, which therefore counts as itself',
    continuation: 'More details of the item above',
    repeatedHeader: 'Repeated header',
    title: 'Title row',
    total: 'Total row',
    unknownHeader: 'Read as column names',
  },
  report: {
    duplicates: 'Duplicates',
    firstRows: 'First rows',
    line: 'Line {{line}}',
    loaded: 'Loaded',
    rejected: 'Rejected',
    sheetReason: '{{sheetName}}: {{reason}}',
    toLoad: 'To load',
  },
  issueGroups: {
    ignored: 'Ignored values',
    rejected: 'Rejected rows',
    skipped: 'Skipped rows',
  },
  issueKinds: { ignored: 'Loaded', rejected: 'Rejected', skipped: 'Skipped' },
  form: {
    centsFooter:
      'All prices are whole numbers. Some store systems write 2.49 as 249.',
    columns: 'Columns',
    columnsFooter:
      'Department, cost and on hand add the department and variance views to Totals.',
    moreColumnsFooter:
      'A second code, such as the SKU, also finds the item. A pack counts as its base items against the books.',
    fileFormat: 'File format',
    fileFormatFooter:
      'Some store systems leave out the last digit of each barcode, the check digit.',
    import: 'Import',
    rememberedColumns: 'Columns as you chose them last time',
  },
  screen: {
    checkFirstRows: 'Check the codes and prices, then tap Import.',
    choiceNeeded: 'Your choice is needed',
    choose: 'Choose',
    chooseAnotherFile: 'Choose another file',
    duplicatesKept:
      'Where a code was listed more than once, its last row was kept.',
    duplicatesAdded:
      'Where a code was listed more than once, its last row was kept and its stock was added up.',
    imported: 'Item master imported',
    notImported: 'Not imported',
    reading: 'Reading {{fileName}}…',
    replacesItems_one:
      'Importing replaces the {{count, number}} item now loaded. The count is kept.',
    replacesItems_other:
      'Importing replaces the {{count, number}} items now loaded. The count is kept.',
    rowsToCheck: 'Rows to check',
    saveFailed:
      'Could not save the new item master, so nothing was changed. Free some space on the phone, then import again.',
    saving: 'Saving the items…',
    title: 'Item master',
    unlistedRows_one: 'And {{count, number}} more',
    unlistedRows_other: 'And {{count, number}} more',
    unreadableFile:
      'Could not read the file. Save a copy on this phone, then choose it again.',
  },
} as const;
