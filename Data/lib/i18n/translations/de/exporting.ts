export default {
  tab: {
    title: 'Dateien',
    import: 'Artikelstamm importieren',
    importHelp: 'Eine CSV- oder Excel-Datei mit Code, Bezeichnung und Preis.',
    replaceHelp_one:
      'Eine neue Datei ersetzt {{count, number}} geladenen Artikel.',
    replaceHelp_other:
      'Eine neue Datei ersetzt die {{count, number}} geladenen Artikel.',
    exportHelp_one:
      'Teilt die Zählung ({{count, number}} Eintrag) als Tabelle, Bericht oder Datei für die Warenwirtschaft.',
    exportHelp_other:
      'Teilt die Zählung ({{count, number}} Einträge) als Tabelle, Bericht oder Datei für die Warenwirtschaft.',
  },

  title: 'Export',
  export: 'Exportieren',
  next: 'Weiter',
  empty: 'Nichts zu exportieren. Zählen Sie zuerst Artikel.',
  writing: 'Datei wird erstellt…',
  recipients: {
    customer: 'Für den Kunden',
    pos: 'Für die Warenwirtschaft',
    combiner: 'Für den Computer des Teams',
  },
  outputs: {
    csv: { label: 'CSV', detail: 'Text für jede Tabellenkalkulation' },
    workbook: {
      label: 'Excel-Mappe',
      detail: 'Summen, Artikel und Einträge, mit Einkaufspreisen',
    },
    report: { label: 'Inventurbericht', detail: 'Ein PDF zum Unterschreiben' },
    filledExport: {
      label: 'Systemexport, ausgefüllt',
      detail: 'Square, Shopify, Loyverse und andere',
    },
    codeList: {
      label: 'Code und Menge',
      detail: 'Zwei Spalten, Trennzeichen nach Wahl',
    },
    asc: { label: 'ASC', detail: 'Feste Breite, für Inventursoftware' },
    json: { label: 'JSON', detail: 'Zum Zusammenführen mehrerer Handys' },
  },
  mode: 'Umfang',
  modes: {
    detailed: {
      label: 'Detailliert',
      detail: 'Jeder Eintrag, mit Bereich und Abschnitt',
    },
    summarized: { label: 'Summiert', detail: 'Eine Summe je Artikel' },
  },
  exportWorkbookInstead: 'Excel-Mappe exportieren',

  result: {
    shared: 'Exportiert',
    failed: 'Nicht exportiert',
    writeFailed: 'Datei konnte nicht erstellt werden',
    truncated:
      '{{fileName}} enthält nur einen Teil der Zählung. Schalten Sie Shelftally frei, um alles zu exportieren.',
    dismissedTitle: 'Prüfen Sie, ob die Datei angekommen ist',
    dismissed:
      '{{fileName}} wurde erstellt, aber das Handy hat das Teilen nicht bestätigt.',
    acknowledge: 'OK',
    included: 'Enthalten',
    entriesStay: 'Die Einträge bleiben auf diesem Handy.',
    exportAnother: 'Weitere Datei exportieren',
  },

  list: {
    append: '{{list}}, {{item}}',
    truncated_one: '{{list}} und {{count, number}} mehr',
    truncated_other: '{{list}} und {{count, number}} weitere',
  },
  asc: {
    values: {
      area: 'Bereich „{{value}}“',
      section: 'Abschnitt „{{value}}“',
      code: 'Code „{{value}}“',
      quantity: 'Menge „{{value}}“',
    },
    invalidValues:
      'Das passt nicht in eine ASC-Datei: {{values}}. Sie fasst {{nameLength}} Zeichen für Bereich oder Abschnitt, {{codeLength}} für den Code und {{quantityLength}} für die Menge, ohne Umlaute, Akzente und andere Schriften. Bearbeiten Sie die Zählung oder exportieren Sie als CSV.',
    entry: '{{quantity, number}} × {{code}} in {{location}}',
    total: '{{quantity, number}} × {{code}}',
    fractions:
      'Eine ASC-Datei fasst nur ganze Mengen, also nicht {{entries}}. Bearbeiten Sie die Zählung oder exportieren Sie als CSV.',
  },

  delete: {
    exportStatuses: {
      never:
        'Diese Zählung wurde noch nicht vollständig exportiert oder gesendet',
      outdated:
        'Die Zählung hat sich geändert, seit sie vollständig exportiert oder gesendet wurde',
      current: 'Diese Zählung wurde vollständig exportiert oder gesendet',
    },
    completeExports:
      'Eine detaillierte CSV-Datei oder die Excel-Mappe enthält jeden Eintrag und Preis, eine summierte Datei oder ein Bericht nicht.',
    help: 'Das Löschen lässt sich nicht rückgängig machen. Es entfernt auch die Liste „Nicht gezählt“, die von Ihnen ergänzten Artikel und die Fremdzählung. Artikelstamm und Optionen bleiben erhalten.',
    currentInventory: 'Aktuelle Inventur',
    confirmation: '{{word}} eingeben',
    confirmationHint: 'Bestätigung',
    confirm: 'Alle Einträge löschen',
    deleted_one: '{{count, number}} Eintrag gelöscht',
    deleted_other: '{{count, number}} Einträge gelöscht',
  },
};
