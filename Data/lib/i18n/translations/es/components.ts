export default {
  declineConfirmation: 'No, volver',
  labelledValue: '{{label}}: {{value}}',
  rejectedScan: {
    title: 'No contado: {{text}}',
    advice: 'Las lecturas solo cuentan en Inventario.',
  },
  unsavedChanges: {
    question: '¿Descartar los cambios?',
    keepEditing: 'Seguir editando',
    discard: 'Descartar',
  },
  keypad: {
    show: 'Mostrar teclado',
    hide: 'Ocultar teclado',
    backspace: 'Retroceso',
    enter: 'Enter',
    shift: 'Mayús',
    space: 'Espacio',
  },
};
