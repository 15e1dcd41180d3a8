export default {
  language: {
    title: 'Sprache',
    sameAsPhone: 'Wie das Handy',
    sameAsBrowser: 'Wie der Browser',
    notSaved:
      'Die Sprache konnte nicht gespeichert werden. Geben Sie Speicherplatz frei und versuchen Sie es erneut.',
    footer:
      'Zahlen und Datum richten sich nach der Region des Handys. Die Übersetzungen sind maschinell erstellt.',
  },
  reportLanguage: {
    title: 'Sprache für Bericht und Excel',
    sameAsApp: 'Wie die App',
    sameAsPage: 'Wie diese Seite',
  },
  currency: {
    title: 'Währung',
    notSet: 'Nicht festgelegt',
    notConfirmed: 'Nicht bestätigt',
    choose: 'Währung wählen…',
    footer:
      'Die Währung bestimmt, wie viele Nachkommastellen ein Preis hat. Es wird nichts umgerechnet.',
    search: 'Suchen',
    searchPlaceholder: 'Name oder Code',
    noMatch: 'Keine Währung hat diesen Namen oder Code.',
    checkingTotal: 'Summe wird geprüft…',
    totalStays: 'In {{code}} bleibt die Summe gleich',
    totalChanges:
      'In {{code}} ändert sich die Summe von {{oldTotal, price}} auf {{newTotal, price}}',
    confirmForLabels:
      'Bestätigen Sie zuerst die Währung. Sie bestimmt, wie der Preis im Etikett gelesen wird.',
  },
};
