export default {
  title: 'Shelftally Combiner',
  sidebar: {
    label: 'Screens',
    badge: '{{number, number}} to look at',
  },
  screens: {
    phones: 'Phones',
    conflicts: 'Conflicts',
    totals: 'Totals',
    checks: 'Before you leave',
    'item-master': 'Item master',
    export: 'Export',
  },
  errors: {
    notAnswering:
      'The combiner is not answering. Start it again; everything that it received is saved.',
    fileChanged: 'This file has changed or moved. Choose it again.',
    unexpected: 'Something went wrong: {{cause}}',
    screenFailed: 'This screen could not be shown. The count is saved.',
  },
  list: {
    loading: 'Loading…',
    failed: 'This list could not be loaded.',
    range: '{{first, number}}–{{last, number}} of {{total, number}}',
    previous: 'Previous',
    next: 'Next',
  },
  choose: 'Choose…',
  entries: 'Entries',
  phone: 'Phone',
  sections: 'Sections',
  time: 'Time',
  unpricedEntries_one: '{{count, number}} entry n/a',
  unpricedEntries_other: '{{count, number}} entries n/a',
} as const;
