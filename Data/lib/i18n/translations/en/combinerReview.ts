export default {
  sectionRange: '{{firstSection}} to {{lastSection}}',
  nothingCounted: 'Nothing counted yet.',
  departmentsHelp:
    'Use the numbers that the phones key when they count by price.',
  statuses: {
    notStarted: 'Not started',
    counted: 'Counted',
    conflict: 'In conflict',
    recount: 'To recount',
    verified: 'Verified',
    empty: 'Empty',
  },
  board: {
    done: '{{ratio, percent}} done',
    doneSections_one:
      '{{doneCount, number}} of {{count, number}} planned section',
    doneSections_other:
      '{{doneCount, number}} of {{count, number}} planned sections',
    noPlan:
      'With a plan, the board also shows the sections that nobody has started.',
    makePlan: 'Make a plan',
    filter: 'Show sections by status',
    all: 'All',
    noMatch: 'No section has this status.',
    unplanned: 'Not in the plan',
    start: {
      title: 'Get ready',
      help: 'Each section appears here as a tile once it is planned or counted.',
      plan: 'List the areas and sections, and print their tags',
      master: "Load the store's item master",
      phones: 'Connect the phones',
    },
  },
  pace: {
    title: 'Counters',
    help: "The pace is measured between a phone's first and last entry.",
    lastSection: 'Last section',
    lastEntry: 'Last entry',
    entriesPerHour: 'Entries an hour',
  },
  comparison: {
    title: 'Previous visit',
    help: 'Choose an earlier count of this store to see what changed.',
    compareWith: 'Compare with',
    sections: 'Change by section',
    departments: 'Change by department',
    noDepartments: 'Neither count has departments.',
    previous: 'Before',
    current: 'Now',
    difference: 'Change',
  },
  totals: {
    views: {
      section: 'By section',
      area: 'By area',
      department: 'By department',
    },
    areas: 'Areas',
    noAreas: 'No areas counted yet.',
    findSection: 'Find an area or section',
    noSections: 'No sections counted yet.',
    noSectionMatch: 'No section matches.',
    noDepartments:
      'Count by price, or load an item master with a department column, to see these totals.',
    costHelp:
      "The cost comes from the item master or, where that has none, from the department's margin.",
  },
  section: {
    noEntries: 'The total has no entries in this section.',
    decideConflict: 'Decide the conflict',
    marks: {
      verified: 'Mark as verified',
      recount: 'Mark to recount',
      empty: 'Mark as empty',
    },
    removeMark: 'Remove the mark',
    markHelp: 'A later change to the section removes its mark.',
    print: 'Print for checking…',
    counts: 'Counted by',
    countDetail_one: '{{count, number}} entry, at {{time, time}}',
    countDetail_other: '{{count, number}} entries, the last at {{time, time}}',
    rename: 'Rename…',
    renameTitle: 'Rename {{section}}',
    remove: 'Remove…',
    removeTitle: 'Remove this count',
    removeHelp_one:
      'The {{count, number}} entry that {{phone}} counted in {{section}} leaves the total.',
    removeHelp_other:
      'The {{count, number}} entries that {{phone}} counted in {{section}} leave the total.',
    sheet: {
      title: 'Section check: {{section}}',
      printedAt: '{{countName}}, as of {{time, dateTime}}',
      found: 'Found',
      checkedBy: 'Checked by',
      signature: 'Signature',
    },
  },
  verify: {
    search: 'Find entries',
    searchLabel: 'Code or description',
    searchHint: 'Type or scan a code, or type a part of a description.',
    noMatch: 'No entry matches.',
    byValue: 'Sections to check, by value',
    byDifference: 'Sections to check, by change since {{name}}',
    help: 'Open a section to print it for the staff and mark it as verified.',
    nothingToCheck: 'No counted section is left to check.',
  },
  adjustments: {
    correct: 'Correct…',
    corrected: 'Corrected',
    entryTitle: 'Correct entry',
    removeEntry: 'Remove this line',
    price: 'Price…',
    priceTitle: 'Price this code',
    priceHelp:
      'The price applies to every entry of the code, until an item master gives it one.',
    reason: 'Reason',
    reasonHelp:
      "The correction is logged with its reason, and can be undone. The phone's own count does not change.",
    log: 'All corrections',
    logHelp: 'The workbook lists the applied corrections.',
    empty:
      'No corrections. Open a section, or find an entry under Verify, to make one.',
    change: 'Correction',
    questionsTitle: 'Changed since you corrected it',
    questionsHelp:
      "Exports wait for your answer. Until then the phone's version counts.",
    keep: 'Keep my correction',
    discard: "Use the phone's version",
    statuses: {
      applied: 'Applied',
      inactive: 'No effect now',
      questioned: 'Needs an answer',
      replaced: 'Corrected again',
      undone: 'Undone',
    },
    changes: {
      quantityChanged:
        'Quantity {{quantity, number}} changed to {{newQuantity, number}}',
      entryRemoved: 'Line with quantity {{quantity, number}} removed',
      entryRestored:
        'Line deleted on the phone, kept with quantity {{quantity, number}}',
      priced: 'Priced at {{price, price}}',
      sectionRenamed: 'Section renamed to {{section}}',
      sectionRemoved: "One phone's count of the section removed",
    },
    questions: {
      quantityChanged:
        '{{phone}} has since changed the quantity to {{quantity, number}}.',
      moved: '{{phone}} has since moved it to {{section}}.',
      entryDeleted: '{{phone}} has since deleted this entry.',
      sectionChanged:
        '{{phone}} has since changed the entries of this section.',
      entriesAdded:
        '{{phone}} has since added entries under the old name. Keeping the correction renames them too.',
      newLocationCounted:
        'Another count now has the new name. Keeping the correction adds both.',
    },
    errors: {
      missingReason: 'Enter the reason for this correction',
      otherCountLeftOut:
        'Another count of this section is left out. First choose Add this count too under Conflicts, then rename or remove either count.',
      sameQuantity: 'The entry already has this quantity',
      sameName: 'The section already has this name',
      alreadyCounted:
        '{{section}} is already counted. If this is the same shelf, remove one of the two counts',
      outdated: 'This section has just changed. Look at it again.',
    },
  },
  variance: {
    noBooks:
      'Load an item master with an on-hand column to compare the count with the books.',
    items: 'Items',
    shortage: 'Short',
    overage: 'Over',
    net: 'Net',
    title: 'Largest differences',
    find: 'Find an item',
    noMatch: 'No item matches.',
    onHand: 'On the books',
    counted: 'Counted',
    difference: 'Difference',
    omittedEntries_one:
      '{{count, number}} entry is left out: a price line, an unknown code or an item with no book quantity.',
    omittedEntries_other:
      '{{count, number}} entries are left out: price lines, unknown codes and items with no book quantity.',
  },
  plan: {
    title: 'Areas and sections',
    help: 'Scanning a tag moves a phone to that area and section.',
    empty: 'No plan yet. Add each area with its first and last section.',
    add: 'Add sections…',
    addTitle: 'Add sections',
    editTitle: 'Edit sections',
    firstSection: 'First section',
    lastSection: 'Last section',
    rangeHelp:
      '101 to 112 makes twelve sections. For a single one, leave the last section blank.',
    remove: 'Remove from the plan',
    tags: 'Tags…',
    printTags_one: 'Print {{count, number}} section tag…',
    printTags_other: 'Print {{count, number}} section tags…',
    tagsTitle: 'Section tags',
    tagsHelp:
      'Print at actual size, cut along the lines, and fix each tag where its section starts.',
    copy: "Copy another count's plan…",
    copyTitle: 'Copy a plan',
    copyFrom: 'Copy from',
    copyHelp: 'It replaces the plan of this count. No entry changes.',
    confirmCopy: 'Copy',
    errors: {
      invalidCharacter:
        'A tag cannot hold /, *, + or letters other than A to Z. Put the full name in the description',
      invalidRange:
        'The last section must be the first one with a higher number',
      tagTooLong:
        'A tag holds up to {{max, number}} characters for the area and the section together',
      tooManySections: 'A plan can have up to {{max, number}} sections',
      duplicateSection: '{{section}} is already in the plan',
      noPlan: '{{name}} has no plan',
    },
  },
  checks: {
    uploads: {
      title: 'Uploads to check',
      empty: 'No upload looks incomplete.',
      upload: 'Upload',
      why: 'Why',
    },
    gaps: {
      title: 'Gaps in the section numbers',
      help: 'A missing number may be a shelf that nobody counted.',
      empty: 'No gaps.',
      notCounted: 'Not counted',
      checked: 'Checked',
      checkedLabel: 'Checked: {{section}}',
    },
    unfinished: {
      title: 'Sections not finished',
      help: 'Send a counter there, or open the section and mark it as empty.',
      empty: 'Every planned section is finished.',
      noRecounts: 'No section is marked to recount.',
    },
    unplanned: {
      title: 'Sections not in the plan',
      help: 'The name may be mistyped. Open the section to rename it, or add it to the plan.',
      empty: 'Every counted section is in the plan.',
    },
    dropped: {
      title: 'Dropped sections',
      help: 'A phone sent these earlier, and its later upload no longer has them. Ask whether they were deleted or renamed on purpose.',
      empty: 'No sections were dropped.',
      lastSent: 'Last sent',
    },
    unpriced: {
      title: 'Codes with no price',
      help: 'These add nothing to the amount until you price them.',
      empty: 'Every code has a price.',
      findIn: 'Find one in',
    },
    largestQuantities: 'Largest quantities',
    largestQuantitiesHelp: 'A slip on the keypad usually shows here.',
    largestAmounts: 'Largest amounts',
    noPrices: 'No entry has a price yet.',
    noMaster: 'Load an item master to check this.',
  },
} as const;
