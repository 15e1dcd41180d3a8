export default {
  title: 'Error log',
  share: 'Share',
  shareFailed: 'Could not write file',
  empty: 'No errors so far.',
  privacy:
    'The log holds no e-mail, item code or price. It leaves this phone only when you share it.',
} as const;
