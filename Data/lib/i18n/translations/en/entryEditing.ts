export default {
  title: 'Edit',
  item: 'Item',
  amount: 'Amount {{amount, amount}}',
  quantityIn: 'Quantity ({{unit}})',
  source: {
    scan: 'Scanned on {{createdAt, dateTime}}.',
    manual: 'Typed by hand on {{createdAt, dateTime}}.',
    previous: 'Added to the previous item on {{createdAt, dateTime}}.',
  },
  delete: 'Delete entry',
  deleteQuestion: 'Delete this entry from the count?',
  confirmDelete: 'Yes, delete',
  pricing: {
    add: 'Add a price',
    header: {
      priceLine: 'Counted by price',
      addedItem: 'Not in the item master',
      missingPrice: 'No price in the item master',
      listedTwice: 'Or price the code itself',
    },
    sharedHelp: 'This applies to every entry of the item.',
    candidates: 'Which item is it?',
    candidatesHelp:
      'These items share the code. Choose the one that this entry counted.',
    optional: 'Optional',
    departmentPlaceholder: 'Number or name',
    unknownDepartment:
      "Enter the department's number, or a name from the department list",
    textTooLong: 'Use up to {{max}} characters',
  },
} as const;
