export default {
  title: 'Stock file',
  rowCount_one: '{{count, number}} row',
  rowCount_other: '{{count, number}} rows',
  chooseFile: 'Choose the exported file',
  chooseAnotherFile: 'Choose another file',
  fileHelp:
    "Export the item list or the inventory from the store's system, as CSV or Excel. Use a fresh export: its other columns go back in with the quantities.",
  preparing: 'Matching the count…',

  labels: {
    system: 'System',
    file: 'File',
    sheet: 'Sheet',
    encoding: 'Encoding',
    codeColumn: 'Code column',
    quantityColumn: 'Quantity column',
    storeColumn: 'Store column',
    location: 'Location',
    store: 'Store',
    currentPrices: 'Prices',
    separator: 'Separator',
    decimalSeparator: 'Decimals',
  },
  questions: {
    encoding: 'Which of these reads correctly?',
    sheet: 'Which sheet has the stock that you counted?',
    codeColumn: "Which column has the item's code?",
    quantityColumn: 'Which column takes the quantity?',
    storeColumn:
      'This file may list several stores. Which column names the store?',
    location: 'Which location did you count?',
    store: 'Which store did you count?',
    currentPrices:
      "This file would also set prices that differ from the item master's. Which has today's prices?",
    separator: 'What separates the two columns?',
    decimalSeparator: "How does the store's system write decimals?",
  },
  convertedSheet: '{{sheet}}, written as CSV',
  unnamedColumn: 'Column {{number}}',
  noStoreColumn: 'None: the file is of one store',
  allLocations: 'All: these are not separate stores',
  currentPrices: {
    file: 'This file, with {{code}} at {{text}}',
    master: 'The item master, with {{code}} at {{price, price}}',
  },
  separators: {
    comma: 'Comma',
    semicolon: 'Semicolon',
    tab: 'Tab',
    pipe: 'Vertical bar',
  },
  decimalSeparators: { point: 'Point: 12.5', comma: 'Comma: 12,5' },

  review: {
    warningTitle: "Each quantity replaces the item's whole stock",
    warning:
      'Import this file only if you counted these items everywhere, the back room included. Rows set to zero:\u00a0{{zeroedCount, number}}. Counted items left out:\u00a0{{omittedCount, number}}.',
    noRowsTitle: 'Nothing to write',
    noRows: 'No counted item has a row. Check that the codes are the same.',
    rows: 'Rows in the file',
    zeroHelp:
      'Uncounted items are set to zero only in the departments that you counted in full. The others keep their stock.',
    showAll: 'Show all {{total, number}}',
  },
  lists: {
    zeroedLines: {
      title: 'Set to zero ({{total, number}})',
      footer:
        'Not counted in a department that you counted in full, counted as 0, or a pack that is counted as its single units.',
    },
    unmatchedLines: {
      title: 'Counted, but with no row ({{total, number}})',
      footer: "These are left out. Enter them in the store's system by hand.",
    },
    ambiguousLines: {
      title: 'Counted, but with a shared code ({{total, number}})',
      footer:
        "The code fits several rows or items, so these are left out. Enter them in the store's system by hand.",
    },
    fractionalLines: {
      title: 'Counted, but not a whole number ({{total, number}})',
      footer:
        "The store's system takes only whole quantities, so these are left out. Enter them there by hand.",
    },
    orphanedLines: {
      title: 'Counted, but without the first variant ({{total, number}})',
      footer:
        "A variant needs the row of the item's first variant, which is not in the file, so these are left out. If you counted their department in full, say so above. Otherwise enter them in the store's system by hand.",
    },
  },
  priceLines: {
    title: 'Price lines are not in the file',
    matched:
      'A price line names no item, so nothing is set to zero in: {{departments}}.',
    unmatched:
      "Nothing is set to zero, because these departments have price lines and are not in the item master: {{departments}}. Give them the item master's names in the list of departments.",
  },

  errors: {
    malformedRow:
      'Line {{line}} has a stray quote or more cells than the header, so its quantity could land in the wrong column. Export the file again, or correct that line.',
    noMaster:
      "This file uses the item master's codes. Import an item master first, or export a summarized CSV.",
    noTable:
      "This file has no table with a code and a quantity. Choose the item list or the inventory that the store's system exported.",
    oldPrices:
      "This file would bring back old prices. Export it again from the store's system, and choose the new file.",
    shopifyAvailable:
      'This Shopify file sets the available quantity, so goods that are sold but still on the shelf would be offered again. Export the inventory with "All states".',
    shopifyProducts:
      "This is Shopify's product export, and importing part of it can delete variants. Choose the file from Products > Inventory > Export.",
    trial:
      "The trial exports only the first {{limit, number}} entries, which would set the store's stock too low. Unlock Shelftally to write this file.",
    unreadable: 'Could not read the file. Choose it again.',
  },
} as const;
