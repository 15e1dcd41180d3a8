export default {
  declineConfirmation: 'Não, voltar',
  labelledValue: '{{label}}: {{value}}',
  rejectedScan: {
    title: 'Não contado: {{text}}',
    advice: 'As leituras só contam em Inventário.',
  },
  unsavedChanges: {
    question: 'Descartar as alterações?',
    keepEditing: 'Continuar editando',
    discard: 'Descartar',
  },
  keypad: {
    show: 'Mostrar teclado',
    hide: 'Ocultar teclado',
    backspace: 'Apagar',
    enter: 'Enter',
    shift: 'Shift',
    space: 'Espaço',
  },
};
