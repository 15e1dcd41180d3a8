export default {
  title: 'Tastenhilfe',
  intro: {
    title: 'Eintippen, dann Enter drücken',
    message:
      'Das geht unter „Inventur“: auf einem Ziffernblock mit Num Lock oder auf dem Tastenfeld, das „Scan“ öffnet.',
  },
  quantities: {
    header: 'Mengen',
    footer:
      'Es gilt Punkt vor Strich. Eine kurze Subtraktion wie 24-3 geht auch, eine lange wie 500-120 wird aber als Code gelesen.',
    number: 'Die Menge, wenn sie abgefragt wird oder „Voriger Artikel“ an ist',
    expression: '12 Reihen zu 8 und 3 dazu: 99',
    fraction: 'Gewicht oder Anbruch, wenn Dezimalmengen an sind',
    add: 'Weiterer Eintrag mit Menge 5 für den letzten Artikel',
  },
  corrections: {
    header: 'Korrekturen',
    footer:
      'Nach einem abgelehnten Code, einer Bearbeitung oder einem Wechsel von Bereich oder Abschnitt sind diese Tasten gesperrt, bis der nächste Artikel gezählt ist.',
    setQuantity: 'Ändert die Menge des neuesten Eintrags auf 24',
    setPrice: 'Gibt dem unbekannten Artikel des neuesten Eintrags diesen Preis',
    remove: 'Entfernt den neuesten Eintrag',
    restore: 'Holt den eben entfernten Eintrag zurück',
  },
  prices: {
    header: 'Nach Preis zählen',
    footer:
      'Barcodes zählen weiter als Artikel. Die Warengruppen benennen Sie unter „Optionen“.',
    start: 'Beginnt das Zählen nach Preis in Warengruppe 5',
    line: '24 Einheiten zu diesem Preis. Die Menge darf eine Rechnung sein',
    priceAlone: 'Dieser Preis, die Menge wird abgefragt',
    stop: 'Beendet das Zählen nach Preis',
  },
  sections: {
    header: 'Abschnitte',
    footer:
      'Scannen Sie ein Regalschild mit einem Barcode wie /A1/S1, um in dessen Abschnitt zu wechseln.',
    next: 'Nächster Abschnitt: von S9 zu S10, von 0104 zu 0105',
    goTo: 'Wechselt zu Bereich 2, Abschnitt 205',
  },
  prompts: {
    header: 'Abfragen',
    footer:
      '„Menge oder Artikel?“ erscheint, wenn eine Zahl wie 4011 eine Menge oder eine PLU-Nummer sein kann.',
    cancel:
      'Bricht die offene Abfrage ab oder verwirft in der Regalprüfung das eben gescannte Produkt',
    answerQuantity: 'Beantwortet „Menge oder Artikel?“ mit Menge',
    answerItem: 'Beantwortet „Menge oder Artikel?“ mit Artikel',
  },
};
