export default {
  description: "Receive the phones' counts and combine them on a page.",
  options: {
    directory:
      'where this store visit is kept; without it, the page lists your counts',
    counts: 'where the listed counts are kept',
    port: 'port for the phones; 0 selects a free one',
    pagePort: 'port of the page; 0 selects a free one',
    host: 'network address to receive on',
  },
  invalidPort: 'Expected a number from 0 to {{max}}.',
  twoDirectories: 'Give the directory of one count or --counts, not both.',
  startedWithCount:
    'Count:  {{directory}}\nPhones: {{address}}\nPage:   {{pageUrl}}',
  startedWithList:
    'Counts: {{directory}}\nPage:   {{pageUrl}}\nOpen the page to start or continue a count.',
  noNetwork:
    'port {{port}}; the page shows the host once this computer joins a network',
  addressSeparator: ' or ',
} as const;
