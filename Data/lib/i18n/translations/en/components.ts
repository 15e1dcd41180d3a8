export default {
  declineConfirmation: 'No, go back',
  labelledValue: '{{label}}: {{value}}',
  rejectedScan: {
    title: 'Not counted: {{text}}',
    advice: 'Scans count only on Inventory.',
  },
  unsavedChanges: {
    question: 'Discard your changes?',
    keepEditing: 'Keep editing',
    discard: 'Discard',
  },
  keypad: {
    show: 'Show keypad',
    hide: 'Hide keypad',
    backspace: 'Backspace',
    enter: 'Enter',
    shift: 'Shift',
    space: 'Space',
  },
} as const;
