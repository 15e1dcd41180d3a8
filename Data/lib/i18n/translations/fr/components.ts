export default {
  declineConfirmation: 'Non, revenir',
  labelledValue: '{{label}}\u00a0: {{value}}',
  rejectedScan: {
    title: 'Non compté\u00a0: {{text}}',
    advice: 'Les scans ne comptent que dans Inventaire.',
  },
  unsavedChanges: {
    question: 'Abandonner les modifications\u00a0?',
    keepEditing: 'Continuer la saisie',
    discard: 'Abandonner',
  },
  keypad: {
    show: 'Afficher le clavier',
    hide: 'Masquer le clavier',
    backspace: 'Retour arrière',
    enter: 'Entrée',
    shift: 'Maj',
    space: 'Espace',
  },
};
