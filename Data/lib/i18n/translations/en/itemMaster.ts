export default {
  title: 'Item Master',
  empty: 'No item master loaded.',
  import: 'Import item master',
  listedTwice: 'Listed twice in the item master',
  list: {
    matchCount_one: '{{matchCount, number}} of {{count, number}} item',
    matchCount_other: '{{matchCount, number}} of {{count, number}} items',
    searching: 'Searching…',
    imported: 'Imported {{importedAt, dateTime}}',
    noMatch: 'No item matches "{{query}}".',
    showAll: 'Show all items',
  },
  row: {
    cost: 'Cost {{cost, price}}',
    numberedDepartment: 'Dept. {{number}}',
    onHand: '{{quantity, number}}\u00a0on\u00a0hand',
    pack: 'Pack\u00a0of\u00a0{{size, number}}',
    each: 'each',
    perUnit: 'per {{unit}}',
  },
  search: {
    label: 'Search',
    placeholder: 'Search or scan',
    clear: 'Clear search',
  },
} as const;
