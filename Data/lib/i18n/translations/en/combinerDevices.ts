export default {
  blockers: {
    title: 'The total is incomplete, and exports wait for you.',
    failedSave: 'A count from {{name}} was not saved',
    pendingDeviceCount_one: 'Accept {{count, number}} phone',
    pendingDeviceCount_other: 'Accept {{count, number}} phones',
    openQuestionCount_one: 'Answer {{count, number}} question',
    openQuestionCount_other: 'Answer {{count, number}} questions',
    undecidedConflictCount_one: 'Decide {{count, number}} conflict',
    undecidedConflictCount_other: 'Decide {{count, number}} conflicts',
    priceConflictCount_one: 'Decide {{count, number}} price',
    priceConflictCount_other: 'Decide {{count, number}} prices',
    adjustmentQuestionCount_one: 'Decide {{count, number}} correction',
    adjustmentQuestionCount_other: 'Decide {{count, number}} corrections',
    damagedFileCount_one: 'Check {{count, number}} damaged file',
    damagedFileCount_other: 'Check {{count, number}} damaged files',
  },

  pairing: {
    title: 'Join the crew',
    footer:
      'Scan the code with each phone, or type the host and PIN under Import/Export > Join a crew. Anyone who has the PIN can read the item master.',
    address: 'Host to type',
    pin: 'PIN',
    codeLabel: 'Join code for {{host}}',
    print: 'Print the join code…',
    printHelp: 'Most laser scanners read paper, but not a screen.',
    printTitle: 'Join {{countName}}',
    printInstructions:
      'Scan this code in Shelftally, enter your name, and tap Join.',
  },

  pairedPhones: {
    title: 'Joined phones',
    footer:
      'Removing a phone changes the PIN. What it has sent stays in the total until you exclude it below.',
    empty: 'No phone has joined yet.',
    lastHeard: 'Last heard {{time, dateTime}}',
    removeLabel: 'Remove {{name}}',
    removeTitle: 'Remove {{name}}?',
    removeDetail:
      'It can no longer send, or receive changes, until it joins with the new PIN.',
    removeConfirm: 'Remove phone',
    states: {
      counting: 'Counting',
      unsent: 'Counting, with entries to send',
      finished: '✓ Finished',
      left: '✓ Finished and left',
      removed: 'Removed',
    },
    unfinished:
      'These phones have not finished, and may hold entries that are not in the total.',
    unfinishedPhone: '{{name}}, last heard {{time, dateTime}}',
  },

  countingRules: {
    title: 'For every joined phone',
    footer:
      'A phone takes these rules when it joins, and follows each change within seconds.',
    changeLimits: 'Change the limits…',
    limitsTitle: 'Limits',
    sharingTitle: 'Sent to the phones',
    sharesCosts: 'Send costs, margins and book quantities',
    sharingFooter:
      'Leave this off for a blind count. The Wi-Fi connection to the phones is not encrypted by Shelftally.',
  },

  receive: {
    title: 'Receive counts',
    footer:
      'A phone can also send without joining. Enter the host and port in its Settings, then tap Send over Wi-Fi. Sending again never doubles a count.',
    host: 'Host',
    port: 'Port',
    noNetwork: 'Join the same Wi-Fi as the phones',
    lastConnectionTest: 'Last connection test',
    connectionTest: '{{deviceId}} · {{receivedAt, dateTime}}',
  },

  addFiles: {
    action: 'Add JSON files…',
    adding: 'Adding…',
    added_one: '{{fileName}}: {{count, number}} entry from {{deviceName}}.',
    added_other: '{{fileName}}: {{count, number}} entries from {{deviceName}}.',
    duplicate: '{{fileName}}: already received from {{deviceName}}.',
    empty: '{{fileName}}: from {{deviceName}}, with no entries to count.',
    failed: '{{fileName}} was not added. {{reason}}',
  },

  phones: {
    title: 'Received',
    empty: 'No counts yet. A phone appears here as soon as it sends.',
    newPhone: 'New phone',
    excludedPhone: 'Excluded phone',
    lastUpload: '{{deviceId}} · last upload {{receivedAt, dateTime}}',
    name: 'Name',
    accept: 'Accept',
    rename: 'Rename',
    renameLabel: 'Rename {{name}}',
    detailed:
      '{{startTime, dateTime}} to {{endTime, dateTime}} · {{entries}} · {{sections}}',
    summarized:
      '{{startTime, dateTime}} to {{endTime, dateTime}} · {{entries}} · summarized, no sections',
  },

  status: {
    counted: 'Counted',
    partlyCounted: 'Partly counted: see Questions',
    heldBack: 'Held back: see Questions',
    leftOut: 'Left out by your answer',
    pending: 'Waiting for you to accept the phone',
    excluded: 'Excluded by you',
    replaced: 'Replaced by a later export of the same count',
    overlapsDetailed: 'Left out: a detailed export holds the same count',
  },

  exclude: { device: 'Exclude phone', count: 'Exclude count', file: 'Exclude' },
  excludeLabel: {
    device: 'Exclude phone {{name}}',
    count: 'Exclude count of {{name}}',
    file: 'Exclude {{name}}',
  },
  include: { device: 'Include phone', count: 'Include count', file: 'Include' },
  includeLabel: {
    device: 'Include phone {{name}}',
    count: 'Include count of {{name}}',
    file: 'Include {{name}}',
  },

  questions: {
    title: 'Questions',
    footer:
      'Until you answer, these entries are not in the total. You can change an answer at any time.',
    empty: 'No questions.',
    keep: 'Keep',
    leaveOut: 'Leave out',
    keepAll: 'The count paused: keep all earlier entries',
    kept: '✓ Kept',
    leftOut: 'Left out',
    period: '{{deviceName}} · {{startTime, dateTime}} to {{endTime, dateTime}}',
    instant: '{{deviceName}} · {{startTime, dateTime}}',
    figures: '{{entries}} · {{units}} · amount {{amount}}',
    moreSections: '{{names}} and {{remainder, number}} more',
    titles: {
      beforeGap: 'Are these earlier entries part of this count?',
      otherVisit: 'Another count has these entries. Are they part of this one?',
      cleared: 'This phone was cleared. Keep its earlier count?',
      unordered: 'This phone may have been cleared. Keep this count?',
      newerSummary:
        "Use this summarized file in place of the phone's detailed count?",
      overlappingSummary: 'Add this summarized file to the total?',
      lateUpload: "This may not be the phone's newest count. Keep it?",
    },
    hints: {
      beforeGap:
        "More than 8 hours separate them from the rest. Leave them out if they are from another visit. Keep them if the count paused, or a phone's clock was wrong.",
      otherVisit:
        'The phone already sent them to another count on this computer. Leave them out if they are from the last store.',
      cleared:
        'Leave it out if it was a mistake, or was counted again under another name.',
      unordered:
        "Its uploads arrived in another order than the phone's clock gives. Leave this count out if it was deleted as a mistake.",
      newerSummary:
        'It is newer and its quantities differ, but it has no sections, so one that was counted twice would be doubled. It is better to send the detailed count again, which settles this.',
      overlappingSummary:
        'Another phone counted some of the same items. The file has no sections, so one that was counted twice would be doubled. It is better to send the detailed count, which settles this.',
      lateUpload:
        "The phone's clock may have been set back: another upload with an earlier time looks newer. Keep this count if its figures match the phone's Totals. If you leave it out, the other upload is counted instead.",
    },
  },

  failedSaves: {
    title: 'Not saved',
    footer:
      'This computer could not write these uploads, so the total lacks their newest entries. Free some disk space, then have each phone send again.',
    sentAt: 'Sent {{exportedAt, dateTime}}',
    dismiss: 'Go on without it',
  },

  damagedFiles: {
    title: 'Damaged files',
    footer:
      'These uploads cannot be read, so they are not counted. Have the phones send again, then exclude each file.',
    empty: 'No damaged files.',
    excluded: 'Excluded by you. {{reason}}',
  },

  warnings: {
    trialLength: 'Exactly {{limit}} entries: possibly cut by the trial.',
    noSections:
      'A summarized file has no sections, so a section counted twice cannot be found.',

    lateUpload:
      "An upload with an earlier time arrived after this one, and is not used. If the phone's clock was set back, have it send again once the clock has caught up.",
  },

  conflicts: {
    undecidedTitle: 'To decide',
    undecidedFooter:
      'Keep one count when a section was recounted. Add them when people shared the section. Until you decide, it is not in the total.',
    undecidedEmpty:
      'No section to decide. One appears here when two counts hold it.',
    decidedTitle: 'Decided',
    decidedEmpty: 'No decisions yet.',
    changed: 'A count changed after your decision. Decide again.',
    addBoth: 'Add both',
    addAll: 'Add all {{total, number}}',
    keepOnly: 'Keep only this count',
    addToo: 'Add this count too',
    sideTitle: 'Count {{position}}: {{deviceName}}',
    sideColumn: 'Count {{position}}',
    sideDetail: '{{location}} · last entry {{lastCountedAt, dateTime}}',
    counted: '✓ Counted',
    differences: 'Items that differ',
    noDifferences: 'The counts agree on every item.',
  },

  priceConflicts: {
    title: 'Prices to decide',
    footer:
      'The phones keyed different prices for these codes. Enter the right price here, or correct the wrong one on its phone.',
    empty: 'The phones agree on every price.',
    keyedPrice: '{{deviceName}} keyed {{price, price}}',
  },

  changes: {
    nameRequired: 'Enter a name for this phone',
    nameTooLong: 'A name can have up to {{limit}} characters',
    nameTaken: 'Another phone is already named {{name}}',
    unknownPhone: 'This phone has not sent a count',
    sectionChanged: 'This section has just changed. Compare it again.',
    questionChanged: 'This count has just changed. Look at it again.',
  },

  invalid: {
    tooLarge: 'An export can be at most {{limit}} MB.',
    notJson:
      'Not a Shelftally JSON export: it is damaged or another kind of file. To get one, export JSON on the phone.',
    notUtf8:
      'Not a Shelftally JSON export: it is not UTF-8 text. To get one, export JSON on the phone.',
    field: 'Not a Shelftally JSON export: {{field}} {{rule}}.',
    wholeFile: 'the file',
    otherDevice: 'The deviceId is not that of the joined phone.',
  },
  /** Each is the `rule` of `invalid.field`, whose `field` is a JSON path. */
  rules: {
    text: 'must be text in quotes',
    notEmpty: 'must not be empty',
    maxLength: 'must have at most {{limit}} characters',
    noControlCharacters: 'must not contain control characters',
    time: 'must be a time with its zone, such as 2027-01-15T14:30:00.000Z',
    number: 'must be a number',
    notNegative: 'must not be negative',
    maxValue: 'must be at most {{limit}}',
    maxDecimals: 'must have at most {{limit}} decimals',
    mode: 'must be "detailed" or "summarized"',
    list: 'must be a list',
    entryFields: 'must have area, section, code, quantity and createdAt',
    exportFields: 'must have deviceId, exportedAt, mode and entries',
  },

  directory: {
    locked:
      'Another combiner (process {{ownerPid}}) has {{directory}} open. Stop it first. If none is running, delete {{lockPath}}.',
    newerVersion:
      '{{directory}} has format version {{version}}, and this combiner reads up to version {{maxVersion}}. Open it with a newer combiner.',
    unreadable: 'Cannot read {{filePath}}. {{reason}}\n{{recoveryHint}}',
    damaged: 'Its content is damaged.',
    manifestHint:
      'Restore it from a copy, or delete it to name the phones and make your choices again. The uploads are kept.',
    masterHint: 'Delete it, then load the item master again.',
    droppedHint: 'Delete it. It lists only entries that are no longer counted.',
  },
} as const;
