export default {
  loading: 'Opening your count…',
  shareLog: 'Share the error log',
  shareLogFailed: 'Could not write file',
  storageError: {
    newerVersionTitle: 'Update Shelftally to open this count',
    newerVersion:
      'A newer version of the app saved it. Nothing has been changed.',
    damageTitle: 'Part of the saved data is damaged',
    damage: 'Nothing has been changed.',
    readFailureTitle: 'Could not read the saved count',
    readFailure:
      'Nothing has been changed. Retry, or restart the phone and open Shelftally again.',
    retry: 'Retry',
    skipDamage: 'Continue without the damaged part',
    skipQuestion: 'Everything else is kept. Continue?',
    confirmSkip: 'Continue',
  },
  damage: {
    entries_one:
      '{{count, number}} entry will be missing. Check Totals for the section to count again.',
    entries_other:
      '{{count, number}} entries will be missing. Check Totals for sections to count again.',
    entryPages:
      'Up to {{limit, number}} entries will be missing. Check Totals for sections to count again.',
    inventoryFields:
      'The entries on this phone are kept. Check Totals afterwards.',
    addedItems:
      'Your entries are whole. Some items that you added will need their description and price again.',
    itemMaster:
      'Your count is whole. Import the item master again afterwards, or prices will be missing.',
    licence:
      'Your count is whole. Download your token again afterwards; it costs nothing.',
    pairing:
      'The entries on this phone are whole. You may need to join the crew again, and a deleted count that was not sent yet may be lost. Tell the crew leader.',
    references:
      "Your count is whole. The outside company's figures will need typing again.",
    rejectedScans:
      'Your count is whole. The Not counted list may be incomplete.',
    settings: 'Your count is whole. Settings will return to their defaults.',
    otherData: 'Your count is whole.',
  },
  renderError: {
    title: 'This screen stopped working',
    message_one:
      'Your count of {{count, number}} entry is intact. Scans are not counted until you go back.',
    message_other:
      'Your count of {{count, number}} entries is intact. Scans are not counted until you go back.',
    backToCounting: 'Back to counting',
    exportCsv: 'Export the count as CSV',
    supportDetails: 'For support: {{details}}',
    removeMaster: 'Remove the item master',
    removeMasterHint:
      'If this screen keeps coming back, remove the item master and import it again.',
    removeMasterQuestion: 'Your count is kept. Remove the item master?',
  },
} as const;
