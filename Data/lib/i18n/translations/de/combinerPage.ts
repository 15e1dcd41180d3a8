export default {
  title: 'Shelftally Zentrale',
  sidebar: {
    label: 'Ansichten',
    badge: '{{number, number}} zu prüfen',
    groups: { counting: 'Zählen', review: 'Auswerten', setup: 'Einrichten' },
  },
  screens: {
    board: 'Übersicht',
    phones: 'Handys',
    conflicts: 'Konflikte',
    totals: 'Summen',
    checks: 'Vor dem Abschluss',
    'item-master': 'Artikelstamm',
    export: 'Export',
    verify: 'Kontrolle',
    corrections: 'Korrekturen',
    variance: 'Differenzen',
    plan: 'Zählplan',
    rules: 'Zählregeln',
    departments: 'Warengruppen',
    counts: 'Alle Zählungen',
  },
  errors: {
    notAnswering:
      'Die Zentrale antwortet nicht. Starten Sie sie neu; alles Empfangene ist gespeichert.',
    fileChanged:
      'Diese Datei wurde geändert oder verschoben. Wählen Sie sie erneut.',
    unexpected: 'Ein Fehler ist aufgetreten: {{cause}}',
    tooLong: 'Verwenden Sie höchstens {{max, number}} Zeichen',
    portInUse:
      'Port {{port}} ist belegt. Beenden Sie das Programm, das ihn nutzt, oder wählen Sie mit {{optionName}} einen anderen.',
    screenFailed:
      'Diese Ansicht lässt sich nicht anzeigen. Die Zählung ist gespeichert.',
  },
  list: {
    loading: 'Wird geladen…',
    failed: 'Diese Liste konnte nicht geladen werden.',
    range: '{{first, number}}–{{last, number}} von {{total, number}}',
    previous: 'Zurück',
    next: 'Weiter',
  },
  visits: {
    listTitle: 'Zählungen auf diesem Laptop',
    location: 'Jede Zählung ist ein Ordner in {{directory}}.',
    empty: 'Noch keine Zählungen. Beginnen Sie für jede Inventur eine neue.',
    changedAt: 'Geändert am {{time, dateTime}}',
    open: 'Öffnen',
    isOpen: 'Geöffnet',
    add: 'Neue Zählung…',
    newTitle: 'Neue Zählung',
    create: 'Beginnen',
    name: 'Name',
    nameHelp:
      'Nennen Sie Geschäft und Datum, z.\u00a0B. Hauptstraße 2027-01-15.',
    previous: 'Gleiches Geschäft wie',
    noPrevious: 'Keine Auswahl',
    previousHelp:
      'Eine frühere Zählung des Geschäfts liefert Zählplan, Zählregeln, Warengruppen und Waagenetiketten und dient zum Vergleich.',
    switchHelp:
      'Die Handys senden an die geöffnete Zählung. Öffnen Sie erst eine andere, wenn alle fertig sind.',
    errors: {
      missingName: 'Geben Sie einen Namen für diese Zählung ein',
      invalidName:
        'So kann kein Ordner heißen. Verwenden Sie Buchstaben, Ziffern, Leerzeichen und Bindestriche',
      duplicateName:
        'Dieser Name ist vergeben. Ergänzen Sie Datum oder Uhrzeit',
      notFound: 'Es gibt keine Zählung namens {{name}}.',
    },
  },
  actions: 'Aktionen',
  choose: 'Auswählen…',
  edit: 'Bearbeiten…',
  print: 'Drucken',
  status: 'Status',
  entries: 'Einträge',
  item: 'Artikel',
  phone: 'Handy',
  sections: 'Abschnitte',
  time: 'Zeit',
  unpricedEntries_one: '{{count, number}} Eintrag ohne Preis',
  unpricedEntries_other: '{{count, number}} Einträge ohne Preis',
};
