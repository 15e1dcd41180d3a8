export default {
  declineConfirmation: 'Nein, zurück',
  labelledValue: '{{label}}: {{value}}',
  rejectedScan: {
    title: 'Nicht gezählt: {{text}}',
    advice: 'Scans zählen nur unter „Inventur“.',
  },
  unsavedChanges: {
    question: 'Änderungen verwerfen?',
    keepEditing: 'Weiter bearbeiten',
    discard: 'Verwerfen',
  },
  keypad: {
    show: 'Tastenfeld einblenden',
    hide: 'Tastenfeld ausblenden',
    backspace: 'Rücktaste',
    enter: 'Enter',
    shift: 'Umschalttaste',
    space: 'Leertaste',
  },
};
