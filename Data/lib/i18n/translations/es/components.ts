export default {
  declineConfirmation: 'No, volver',
  labelledValue: '{{label}}: {{value}}',
  rejectedScan: {
    title: 'No contado: {{text}}',
    advice: 'Las lecturas solo cuentan en Inventario.',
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
