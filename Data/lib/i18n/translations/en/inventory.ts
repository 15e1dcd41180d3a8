export default {
  screen: {
    emptyList: 'No items counted yet. Set an area and section, then scan.',
    previousItem: 'Previous item',
    ready: 'Ready',
    readyForPrice: 'Price, or {{example, price}}*24',
    required: 'Required',
  },
  scanField: {
    label: 'Scan field',
    resume: 'Tap to resume scanning',
    scan: 'Scan',
  },
  panel: {
    empty: 'The last item counted shows here',
    newestEntry: 'Newest entry: {{quantity}} of {{name}}',
    runningTotal_one:
      'Running total: {{count, number}} unit, amount {{amount}}',
    runningTotal_other:
      'Running total: {{count, number}} units, amount {{amount}}',
    sectionUnits: 'Units in this section',
  },
  entry: {
    quantityWithUnit: '{{quantity, number}} {{unit}}',
    unitPrice: 'at {{price, price}}',
  },
  priceDepartment: {
    named: 'By price: {{name}} ({{number}})',
    numbered: 'By price: Department {{number}}',
    stop: 'Stop',
  },
  prompts: {
    confirmation: {
      title: 'Scan again to confirm',
      noMaster: 'No item master is loaded',
      notInMaster: 'Not in the item master',
    },
    newCount: {
      title: 'Is this a new count?',
      exportedEntries_one: '{{count, number}} entry exported',
      exportedEntries_other: '{{count, number}} entries exported',
      no: 'No (-)',
      yes: 'Yes',
    },
    quantity: {
      title: 'Enter the quantity',
      titleWithUnit: 'Enter the quantity in {{unit}}',
      hint: 'Then press Enter',
    },
    quantityOrCode: {
      title: 'Quantity or item?',
      item: 'Item (*)',
      quantity: 'Quantity (+)',
    },
  },
  removedEntry: {
    title: 'Entry removed',
    message: '{{quantity, number}} × {{name}}. Key ++ to restore it.',
    restore: 'Restore',
  },
  notCounted: {
    title: 'Not counted',
    all: 'All {{rowCount, number}}',
    dismissAll: 'Dismiss all',
    dismissRow: 'Dismiss {{name}}',
    dismissed_one: '{{count, number}} row dismissed',
    dismissed_other: '{{count, number}} rows dismissed',
    empty: 'No refused scans. A scan that is not counted shows here.',
    keyedAfter: '{{text}}, keyed after {{name}}',
  },
  notices: {
    automaticOneReplaced:
      '{{quantity, number}} replaces the 1 that the scan counted',
    cancelled: 'Cancelled. {{text}} was not counted.',
    confirmedAgain_one:
      '{{count, number}} of {{code}} is counted, at two scans each. Key + and the number of the other units, as in +4.',
    confirmedAgain_other:
      '{{count, number}} of {{code}} are counted, at two scans each. Key + and the number of the other units, as in +4.',
    quantityExpectedHint:
      'Key the quantity as one number. Before a price line, cancel the prompt or turn off Previous item.',
    previousItemOff: 'Previous item is off',
    quantityChanged:
      'Quantity changed from {{oldQuantity, number}} to {{quantity, number}}',
    strayQuantityHint:
      'Key *{{text}} to change the last entry, or turn on Previous item to add to it.',
    unlistedDepartment:
      'Department {{number}} is not in your list of departments',
  },
  errors: {
    alreadyPriced: 'The newest entry already has a price',
    answerFirst: 'First answer for {{digits}}: + for a quantity, * for an item',
    invalidDepartment: 'Key only the number of the department, as in //5',
    noAmendableEntry: 'Scan an item first. To change an earlier entry, tap it.',
    noPrompt: 'There is no prompt to cancel',
    noRemovedEntry: 'There is no removed entry to restore',
    promptIsOpen: 'Answer the prompt first, or cancel it with the minus key',
  },
  rejections: {
    codesDoNotMatch: 'Codes do not match',
    interrupted: 'The scan was interrupted',
    joinedPriceLine: 'Enter is missing before the price line',
    lengthNotAllowed: 'Item length not allowed',
    missingEnter:
      'A key was pressed without Enter before the scan. Scan it again.',
    newCountUnanswered: 'First answer whether this is a new count',
    noEnterSuffix:
      'The scanner sent no Enter after the code. See Scanner test in Settings.',
    noLastItem: 'No previous item. Scan the item first.',
    noLocation: 'Set an area and section first',
    noPriceDepartment: 'To count by price, first key the department, as in //5',
    noQuantity: 'No quantity was entered',
    notConfirmed: 'It was not scanned a second time',
    otherScreen: 'Scans count only on Inventory',
    quantityExpected: 'A quantity is expected, not a price line',
    quantityOrCodeUnanswered: '“Quantity or item?” was not answered',
    scanningPaused: 'Scanning was paused. Tap the scan field to resume.',
    strayQuantity: 'No item is waiting for a quantity',
    unlikelyCode:
      'No item has this code. To count it anyway, tap Scan and type it.',
  },
  quantityErrors: {
    barcode: '{{rule}}. That was a barcode.',
    fraction:
      '{{rule}}. A fraction needs decimal quantities, which are off in Settings.',
    grouping:
      '{{rule}}. The separator is unclear: leave it out of a whole number, or end a fraction with an extra 0.',
    malformed: '{{rule}}. That was not a number.',
    tooManyDecimals: '{{rule}}. It can have up to {{decimals}} decimals.',
  },
  priceErrors: {
    malformed: 'That was not a price. Key it as in {{example, price}}.',
    noSeparator:
      'The price needs its decimal separator, as in {{example, price}}',
    tooManyDecimals:
      'The price has too many decimals. Key it as in {{example, price}}.',
    unconfirmedCurrency:
      'To key prices without decimals, confirm the currency in Settings',
  },
} as const;
