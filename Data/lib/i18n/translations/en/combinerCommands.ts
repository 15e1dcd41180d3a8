export default {
  help: {
    description: "Combine the phones' JSON exports and print the result.",
    files: 'the JSON exports, in any order',
    format: 'the output format',
    mode: 'one row per entry, or per code; required for csv and asc',
    onConflict: 'add all counts of a section, or keep the one counted last',
    onGap: 'keep or omit the entries that precede a gap of over 8 hours',
    onCleared: 'keep or omit the earlier counts of a phone that was cleared',
    onNewerSummary:
      "keep a phone's newer summarized file in place of its detailed one, or omit it",
    onSummary:
      'keep or omit a summarized file that shares items with another phone',
    onClockChange:
      "after a phone's clock was set back, keep its file with the latest time, or omit it and use the other",
    master: 'the item master, for descriptions and prices',
    labelPattern: 'a scale-label pattern; can be repeated',
    masterGroup: 'Reading the item master:',
  },

  modeRequired:
    '--format {{format}} needs --mode detailed or --mode summarized.',
  fileNote: '{{fileName}}: {{note}}',
  entryRange_one: '{{count, number}} entry of {{startTime, dateTime}}',
  entryRange_other:
    '{{count, number}} entries from {{startTime, dateTime}} to {{endTime, dateTime}}',
  notes: {
    replaced: 'Replaced by a later export of the same count.',
    overlapsDetailed: 'Left out: a detailed export holds the same count.',
    omitted: 'Left out: {{entries}}.',
    omittedSection: 'Left out of {{location}}: {{entries}}.',
  },

  openQuestions:
    'The files do not show whether these entries belong in the total:\n{{lines}}',
  questionLine: '  {{fileName}} ({{deviceId}}): {{entries}}\n    {{question}}',
  questions: {
    beforeGap:
      'A gap of over 8 hours follows, so this may be another visit. Use --on-gap keep or --on-gap omit.',
    cleared:
      'This phone was cleared. Keep its earlier count? Use --on-cleared keep or --on-cleared omit.',
    unordered:
      "This phone's clock was set back between two counts, so the earlier one is not known. Use --on-cleared keep, or name only the files that belong in the total.",
    lateUpload:
      "This phone's clock was set back, so its file with an earlier time may be the newer one. Keep this file? Use --on-clock-change keep or --on-clock-change omit.",
    newerSummary:
      "This summary is newer than the phone's detailed export, and differs. Use --on-newer-summary keep or --on-newer-summary omit.",
    overlappingSummary:
      'This summary shares items with another phone, and has no sections to show a recount. Use --on-summary keep or --on-summary omit.',
  },
  conflicts:
    'These sections are in more than one count:\n{{lines}}\nUse --on-conflict add to add the counts, or --on-conflict latest to keep the one counted last.',

  workerFailure:
    'The combiner stopped on the error above. Start it again: your choices and every count that it confirmed are saved.',
} as const;
