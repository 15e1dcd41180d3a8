export default {
  title: 'Inventory report',
  details: {
    storeName: 'Store',
    companyName: 'Counting company',
    valuationDate: 'Valuation date',
    countingPeriod: 'Counted',
  },
  timeRange: '{{start, dateTime}} to {{end, dateTime}}',
  totalAtRetail: 'Total at retail',
  totalAtCost: 'Total at cost',
  total: 'Total',
  roundingDifference: 'Rounding difference',
  pageNumber: 'Page {{pageNumber, number}} of {{pageCount, number}}',
  trialNotice:
    'Trial: this is not the whole count. It covers only the first {{includedCount, number}} of {{entryCount, number}} entries.',
  tooManyLines:
    'The full list would have {{lineCount, number}} lines, and the report holds {{limit, number}}. The Excel workbook holds them all.',

  columns: {
    amountAtCost: 'Value at cost',
    amountAtRetail: 'Value at retail',
    book: 'Book quantity',
    change: 'Correction',
    costDifference: 'Difference at cost',
    counted: 'Counted quantity',
    countedBy: 'Counted by',
    difference: 'Difference',
    entries: 'Entries',
    items: 'Items',
    lineNumber: 'No.',
    locations: 'Counted in',
    reason: 'Reason',
    retailDifference: 'Difference at retail',
    time: 'Time',
    uncostedEntries: 'Entries with no cost',
    unitCost: 'Unit cost',
    unitPrice: 'Unit price',
    unpricedEntries: 'Entries with no price',
  },

  summary: {
    continued: 'The totals continue on the next page.',
    noValue: 'Counted with no value',
    noPrice: 'No price, so not in the total at retail',
    noCost: 'No cost, so not in the total at cost',
    counterName: 'Counted by (name)',
    storeRepresentativeName: 'For the store (name)',
    signature: 'Signature',
    signatureDate: 'Date',
  },

  list: {
    pageTotal: 'Total of this page',
    lineTotal: 'Total of all pages',
    closingLine: 'The list ends with line {{lineNumber}}.',
  },

  /** A sheet's name has at most 28 characters, and none of : \ / ? * [ ] */
  sheets: {
    summary: 'Summary',
    departments: 'Departments',
    areas: 'Areas',
    sections: 'Sections',
    items: 'Items',
    entries: 'Entries',
    variance: 'Variance',
    noPrice: 'No price',
    adjustments: 'Corrections',
  },

  settings: {
    datePattern: 'YYYY-MM-DD',
    optional: 'Optional',
    dateFooter:
      'Type a date like 2027-12-31, or leave it empty for the day of the last entry. The store and the date belong to this count only.',
    invalidDate: 'Type the date as year-month-day, like 2027-12-31',
    nameTooLong: 'Use at most {{limit, number}} characters',
    list: 'Full list of items',
    listBases: {
      none: 'No list',
      cost: 'List at cost',
      retail: 'List at retail',
    },
    listFooter:
      'One numbered line for each item, up to {{limit, number}} lines. For more, use the Excel workbook.',
    paper: 'Paper',
    paperSizes: { a4: 'A4', letter: 'Letter' },
  },
} as const;
