export default {
  title: 'Fehlerprotokoll',
  share: 'Teilen',
  shareFailed: 'Datei konnte nicht erstellt werden',
  empty: 'Bisher keine Fehler.',
  privacy:
    'Das Protokoll enthält keine E-Mail-Adressen, Artikelcodes oder Preise. Es verlässt dieses Handy nur, wenn Sie es teilen.',
};
