export default {
  loading: 'Zählung wird geöffnet…',
  shareLog: 'Fehlerprotokoll teilen',
  shareLogFailed: 'Datei konnte nicht erstellt werden',
  storageError: {
    newerVersionTitle:
      'Aktualisieren Sie Shelftally, um diese Zählung zu öffnen',
    newerVersion:
      'Eine neuere Version der App hat sie gespeichert. Nichts wurde geändert.',
    damageTitle: 'Ein Teil der gespeicherten Daten ist beschädigt',
    damage: 'Nichts wurde geändert.',
    readFailureTitle: 'Die gespeicherte Zählung ist nicht lesbar',
    readFailure:
      'Nichts wurde geändert. Versuchen Sie es erneut oder starten Sie das Handy neu und öffnen Sie Shelftally wieder.',
    retry: 'Erneut versuchen',
    skipDamage: 'Ohne den beschädigten Teil fortfahren',
    skipQuestion: 'Alles andere bleibt erhalten. Fortfahren?',
    confirmSkip: 'Fortfahren',
  },
  damage: {
    entries_one:
      '{{count, number}} Eintrag wird fehlen. Prüfen Sie unter „Summen“, welcher Abschnitt nachzuzählen ist.',
    entries_other:
      '{{count, number}} Einträge werden fehlen. Prüfen Sie unter „Summen“, welche Abschnitte nachzuzählen sind.',
    entryPages:
      'Bis zu {{limit, number}} Einträge werden fehlen. Prüfen Sie unter „Summen“, welche Abschnitte nachzuzählen sind.',
    inventoryFields:
      'Die Einträge auf diesem Handy bleiben erhalten. Prüfen Sie danach „Summen“.',
    addedItems:
      'Ihre Einträge sind vollständig. Für einige von Ihnen ergänzte Artikel müssen Sie Bezeichnung und Preis neu eingeben.',
    itemMaster:
      'Ihre Zählung ist vollständig. Importieren Sie danach den Artikelstamm erneut, sonst fehlen die Preise.',
    licence:
      'Ihre Zählung ist vollständig. Laden Sie danach Ihr Token erneut; das kostet nichts.',
    pairing:
      'Die Einträge auf diesem Handy sind vollständig. Womöglich müssen Sie dem Team erneut beitreten, und eine gelöschte, noch nicht gesendete Zählung kann verloren sein. Informieren Sie die Teamleitung.',
    references:
      'Ihre Zählung ist vollständig. Die Fremdzählung müssen Sie neu eingeben.',
    rejectedScans:
      'Ihre Zählung ist vollständig. Die Liste „Nicht gezählt“ kann Lücken haben.',
    settings:
      'Ihre Zählung ist vollständig. Die Optionen werden zurückgesetzt.',
    otherData: 'Ihre Zählung ist vollständig.',
  },
  renderError: {
    title: 'Diese Ansicht funktioniert nicht mehr',
    message_one:
      'Ihre Zählung mit {{count, number}} Eintrag ist unversehrt. Scans zählen erst wieder, wenn Sie zurückgehen.',
    message_other:
      'Ihre Zählung mit {{count, number}} Einträgen ist unversehrt. Scans zählen erst wieder, wenn Sie zurückgehen.',
    backToCounting: 'Zurück zum Zählen',
    exportCsv: 'Zählung als CSV exportieren',
    supportDetails: 'Für den Support: {{details}}',
    removeMaster: 'Artikelstamm entfernen',
    removeMasterHint:
      'Erscheint diese Meldung immer wieder, entfernen Sie den Artikelstamm und importieren Sie ihn erneut.',
    removeMasterQuestion:
      'Ihre Zählung bleibt erhalten. Artikelstamm entfernen?',
  },
};
