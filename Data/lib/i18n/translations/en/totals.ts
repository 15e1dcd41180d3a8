export default {
  title: 'Totals',
  empty: 'Totals appear here once you have counted some items.',
  startCounting: 'Start counting',
  exportCsv: 'Export CSV',
  cancelExport: 'Cancel export',
  grandTotal: 'Grand total',
  labelledFigure: '{{label}} {{figure}}',

  unpricedCount: '{{entryCount, number}} n/a',
  uncostedCount: '{{entryCount, number}} with no cost',
  viewSelector: 'View',
  views: {
    sections: 'Sections',
    departments: 'Departments',
    variance: 'Variance',
  },
  sections: {
    areas_one: 'Area',
    areas_other: 'Areas',
    sections_one: 'Section',
    sections_other: 'Sections',
    entries_one: 'Entry',
    entries_other: 'Entries',
    overallDifference: 'Against the outside count',
    noEntries: 'No entries. Outside count kept for the recount.',
    noPriceTitle: 'n/a means no price',
    noPriceMessage:
      'Import an item master that lists those codes to price them. Nothing needs recounting.',
  },
  departments: { edit: 'Department names and margins' },
  variance: {
    empty: 'Count an item that has a book quantity to see its difference here.',
    noMatch: 'No item in the variance matches "{{query}}".',
    netDifference: 'Net difference',
    summary_one:
      '{{count, number}} item at retail: {{shortage, amount}} short, {{overage, amount}} over',
    summary_other:
      '{{count, number}} items at retail: {{shortage, amount}} short, {{overage, amount}} over',
    counted: 'Counted {{counted, number}}, book {{book, number}}',
    notCounted: 'Not counted, book {{book, number}}',
    omittedUnknown_one:
      'Left out: {{count, number}} entry not in the item master.',
    omittedUnknown_other:
      'Left out: {{count, number}} entries not in the item master.',
    omittedNoBook_one:
      'Left out: {{count, number}} entry with no book quantity.',
    omittedNoBook_other:
      'Left out: {{count, number}} entries with no book quantity.',
    omittedPriceLines_one:
      'Left out: {{count, number}} entry counted by price.',
    omittedPriceLines_other:
      'Left out: {{count, number}} entries counted by price.',
  },
  section: {
    empty: 'No entries in this section. Count it on the Inventory tab.',
    delete: 'Delete section',
    deleteQuestion_one: 'Delete {{count, number}} entry in {{location}}?',
    deleteQuestion_other: 'Delete {{count, number}} entries in {{location}}?',
    deleteQuestionWithReference_one:
      'Delete {{count, number}} entry in {{location}}? The outside count is kept.',
    deleteQuestionWithReference_other:
      'Delete {{count, number}} entries in {{location}}? The outside count is kept.',
    confirmDelete: 'Yes, delete',
    deleted: 'Deleted section {{location}}',
  },
  reference: {
    row: "Outside company's count",
    title: 'Outside count',
    ownCount: 'Your count of {{location}}',
    label: { quantity: 'Outside quantity', amount: 'Outside amount' },
    optional: 'Optional',
    help: "Type the other company's figures for this section to compare them with yours.",
    noPrices:
      'The amount is compared once the item master has prices for this section.',
    notSaved: {
      quantity: 'Outside quantity not saved',
      amount: 'Outside amount not saved',
    },
  },
  figureErrors: {
    wholeQuantity: 'Enter a whole number, such as {{example, number}}',
    decimalQuantity:
      'Enter a quantity with up to three decimals, such as {{example, number}}',
    amount: 'Enter an amount, such as {{example, price}}',
    price: 'Enter a price, such as {{example, price}}',
    ambiguous:
      '{{text}} can be read two ways. Type {{first, price}} or {{second, price}}.',
  },
  comparison: {
    quantity: 'Quantity difference',
    amount: 'Amount difference',
    withRatio: '{{difference}} ({{ratio}})',
    withTinyRatio: '{{difference}} (under {{ratio, percent}})',
    basis_one: '{{counted}} against {{reference}} in {{count, number}} section',
    basis_other:
      '{{counted}} against {{reference}} in {{count, number}} sections',
    incomplete_one: 'Incomplete: {{count, number}} entry with no price',
    incomplete_other: 'Incomplete: {{count, number}} entries with no price',
  },
  rename: {
    title: { area: 'Rename area', section: 'Rename section' },
    newName: 'New name',
    rename: 'Rename',
    merge: 'Merge',
    areaHelp: 'Renames area {{area}} in all of its sections.',
    sectionHelp: 'Renames section {{section}} in area {{area}} only.',
    hasEntries: {
      area_one: 'Area {{name}} already has {{count, number}} entry',
      area_other: 'Area {{name}} already has {{count, number}} entries',
      section_one: 'Section {{name}} already has {{count, number}} entry',
      section_other: 'Section {{name}} already has {{count, number}} entries',
    },
    mergeMessage:
      'Merge moves the entries of {{name}} into it. This cannot be undone.',
    referenceTitle: 'Check the outside count afterwards',
    referenceMessage:
      'Merged sections get the sum of the outside figures that you typed, even if only one has them.',
  },
  unpriced: {
    row: 'Items with no price',
    title: 'No price',
    help: 'Tap an item to give it a price, once for all its entries.',
    empty: 'Every counted item has a price.',
    moreSections_one: '{{location}} and {{count, number}} more section',
    moreSections_other: '{{location}} and {{count, number}} more sections',
    previousItem: 'Scanned after {{description}}',
    nextItem: 'Scanned before {{description}}',
  },
  item: {
    title: 'Item',
    missing: 'The item master no longer has this item.',
    count: 'Count this item',
    sharedCodes:
      'Another item has the same code. Give this one a code of its own and import the item master again.',
    otherCodes: 'Other codes',
    counted: 'Counted',
    book: 'Book',
    difference: 'Difference',
    retailDifference: 'Difference at retail',
    costDifference: 'Difference at cost',
    packOf: 'In the books as {{size, number}} of this item',
    countedIn: 'Counted in',
    notCounted: 'This item has not been counted in any section.',
  },
} as const;
