export default {
  list: {
    title: 'Departments',
    add: 'Add department',
    addFromMaster_one: 'Add {{count, number}} department from the item master',
    addFromMaster_other:
      'Add {{count, number}} departments from the item master',
    help: 'To count by price, tap a department, or key its number on Inventory, as in //5.',
    empty: 'No departments yet. Add the ones that you count by price.',
    margin: '{{ratio, percent}} margin',
    counting: 'Counting',
  },
  form: {
    number: 'Number',
    name: 'Name',
    margin: 'Margin in %',
    optional: 'Optional',
    marginHelp:
      'Where the cost is unknown, it is the selling price less this margin.',
    masterName: 'The item master calls this department "{{name}}"',
    masterNameHelp:
      'Under another name, its price lines get a total of their own, and its margin does not apply to the scanned items.',
    countByPrice: 'Count by price',
    countByPriceHelp:
      'Saves the department and opens Inventory, where you key {{price, price}}*24 for 24 at that price.',
    remove: 'Remove department',
    removeQuestion: 'Remove {{name}} from the list?',
    confirmRemove: 'Yes, remove',
  },
  errors: {
    invalidNumber: 'Enter a whole number from 0 to {{max}}',
    duplicateNumber: '{{name}} already has this number',
    numberInUse: 'This department has entries, so it keeps its number',
    missingName: 'Enter a name',
    nameTooLong: 'A name can have up to {{max}} characters',
    duplicateName: 'Department {{number}} already has this name',
    invalidMargin: 'Enter a percentage from 0 to 100, with up to two decimals',
  },
  counted: {
    title: 'Counted in full',
    help: 'Choose the departments that you counted in full. Their uncounted items are taken as missing.',
    find: 'Find department',
    selectAll: 'Select all',
    selectMatches: 'Select matches',
    selectNone: 'Select none',
    noMatch: 'No department has that name.',
    hasPriceLines: 'Counted by price, so no item is taken as missing',
    row: 'Uncounted items',
    notIncluded: 'Not included',
    include: 'Include uncounted items',
  },
} as const;
