export default {
  tab: {
    title: 'Import/Export',
    import: 'Import item master',
    importHelp: 'A CSV or Excel file with code, description and price.',
    replaceHelp_one:
      'A new file replaces the {{count, number}} item now loaded.',
    replaceHelp_other:
      'A new file replaces the {{count, number}} items now loaded.',
    exportHelp_one:
      "Shares the count ({{count, number}} entry) as a spreadsheet, a report or a file for the store's system.",
    exportHelp_other:
      "Shares the count ({{count, number}} entries) as a spreadsheet, a report or a file for the store's system.",
  },

  title: 'Export count',
  export: 'Export',
  next: 'Next',
  empty: 'Nothing to export. Count some items first.',
  writing: 'Writing the file…',
  recipients: {
    customer: 'For the customer',
    pos: "For the store's system",
    combiner: "For the crew's computer",
  },
  outputs: {
    csv: { label: 'CSV', detail: 'Plain text, for any spreadsheet' },
    workbook: {
      label: 'Excel workbook',
      detail: 'Totals, items and entries, with costs',
    },
    report: { label: 'Inventory report', detail: 'A PDF to sign' },
    filledExport: {
      label: 'Its own export, filled in',
      detail: 'Square, Shopify, Loyverse and others',
    },
    codeList: {
      label: 'Code and quantity',
      detail: 'Two columns, with a choice of separator',
    },
    asc: { label: 'ASC', detail: 'Fixed width, for inventory software' },
    json: { label: 'JSON', detail: 'For combining several phones' },
  },
  mode: 'Mode',
  modes: {
    detailed: {
      label: 'Detailed',
      detail: 'Every entry, with area and section',
    },
    summarized: { label: 'Summarized', detail: 'One total for each item' },
  },
  exportWorkbookInstead: 'Export the Excel workbook',

  result: {
    shared: 'Exported',
    failed: 'Not exported',
    writeFailed: 'Could not write file',
    truncated:
      '{{fileName}} holds only part of the count. Unlock Shelftally to export all of it.',
    dismissedTitle: 'Check that the file arrived',
    dismissed:
      '{{fileName}} was written, but the phone did not confirm that it was shared.',
    acknowledge: 'OK',
    included: 'Included',
    entriesStay: 'The entries stay on this phone.',
    exportAnother: 'Export another file',
  },

  list: {
    append: '{{list}}, {{item}}',
    truncated_one: '{{list}} and {{count, number}} more',
    truncated_other: '{{list}} and {{count, number}} more',
  },
  asc: {
    values: {
      area: 'area "{{value}}"',
      section: 'section "{{value}}"',
      code: 'code "{{value}}"',
      quantity: 'quantity "{{value}}"',
    },
    invalidValues:
      'An ASC file cannot hold {{values}}. It holds {{nameLength}} characters for an area or section, {{codeLength}} for a code and {{quantityLength}} for a quantity, without accents or other alphabets. Edit the count, or export CSV.',
    entry: '{{quantity, number}} of {{code}} in {{location}}',
    total: '{{quantity, number}} of {{code}}',
    fractions:
      'An ASC file holds only whole quantities, so it cannot hold {{entries}}. Edit the count, or export CSV.',
  },

  delete: {
    exportStatuses: {
      never: 'This count has not been exported or sent in full',
      outdated:
        'The count has changed since it was last exported or sent in full',
      current: 'This count has been exported or sent in full',
    },
    completeExports:
      'A detailed CSV or the Excel workbook holds every entry and price. A summary or a report does not.',
    help: "Deleting cannot be undone. It also clears the Not counted list, the items that you added and the outside company's figures. The item master and settings are kept.",
    currentInventory: 'Current inventory',
    confirmation: 'Type {{word}}',
    confirmationHint: 'to confirm',
    confirm: 'Delete all entries',
    deleted_one: 'Deleted {{count, number}} entry',
    deleted_other: 'Deleted {{count, number}} entries',
  },
} as const;
