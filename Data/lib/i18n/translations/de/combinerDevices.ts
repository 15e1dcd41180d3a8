export default {
  blockers: {
    title:
      'Die Summe ist unvollständig. Vor dem Export ist noch etwas zu klären.',
    failedSave: 'Eine Zählung von {{name}} wurde nicht gespeichert',
    pendingDeviceCount_one: '{{count, number}} Handy zulassen',
    pendingDeviceCount_other: '{{count, number}} Handys zulassen',
    openQuestionCount_one: '{{count, number}} Frage beantworten',
    openQuestionCount_other: '{{count, number}} Fragen beantworten',
    undecidedConflictCount_one: '{{count, number}} Konflikt klären',
    undecidedConflictCount_other: '{{count, number}} Konflikte klären',
    priceConflictCount_one: '{{count, number}} Preis klären',
    priceConflictCount_other: '{{count, number}} Preise klären',
    adjustmentQuestionCount_one: '{{count, number}} Korrektur klären',
    adjustmentQuestionCount_other: '{{count, number}} Korrekturen klären',
    damagedFileCount_one: '{{count, number}} beschädigte Datei prüfen',
    damagedFileCount_other: '{{count, number}} beschädigte Dateien prüfen',
  },

  pairing: {
    title: 'Dem Team beitreten',
    footer:
      'Scannen Sie den Code mit jedem Handy oder geben Sie Host und PIN unter Dateien > Team beitreten ein. Wer die PIN kennt, kann den Artikelstamm lesen.',
    address: 'Host',
    pin: 'PIN',
    codeLabel: 'Beitrittscode für {{host}}',
    print: 'Beitrittscode drucken…',
    printHelp:
      'Die meisten Laserscanner lesen von Papier, aber nicht vom Bildschirm.',
    printTitle: 'Beitreten: {{countName}}',
    printInstructions:
      'Scannen Sie diesen Code in Shelftally, geben Sie Ihren Namen ein und tippen Sie auf „Beitreten“.',
  },

  pairedPhones: {
    title: 'Handys im Team',
    footer:
      'Wenn Sie ein Handy entfernen, ändert sich die PIN. Was es gesendet hat, bleibt in der Summe, bis Sie es unten ausschließen.',
    empty: 'Noch kein Handy ist beigetreten.',
    lastHeard: 'Letzter Kontakt: {{time, dateTime}}',
    removeLabel: '{{name}} entfernen',
    removeTitle: '{{name}} entfernen?',
    removeDetail:
      'Es kann erst wieder senden und Änderungen empfangen, wenn es mit der neuen PIN beitritt.',
    removeConfirm: 'Handy entfernen',
    states: {
      counting: 'Zählt',
      unsent: 'Zählt, hat noch Einträge zu senden',
      finished: '✓ Fertig',
      left: '✓ Fertig und ausgetreten',
      removed: 'Entfernt',
    },
    unfinished:
      'Diese Handys sind noch nicht fertig und haben womöglich Einträge, die in der Summe fehlen.',
    unfinishedPhone: '{{name}}, letzter Kontakt: {{time, dateTime}}',
  },

  countingRules: {
    title: 'Für jedes Handy im Team',
    footer:
      'Ein Handy übernimmt diese Regeln beim Beitritt und jede Änderung binnen Sekunden.',
    changeLimits: 'Grenzwerte ändern…',
    limitsTitle: 'Grenzwerte',
    sharingTitle: 'Daten für die Handys',
    sharesCosts: 'EK-Preise, Spannen und Sollbestände senden',
    sharingFooter:
      'Lassen Sie dies für eine Blindzählung ausgeschaltet. Shelftally verschlüsselt die WLAN-Verbindung zu den Handys nicht.',
  },

  receive: {
    title: 'Zählungen empfangen',
    footer:
      'Ein Handy kann auch ohne Beitritt senden. Geben Sie dort unter „Optionen“ Host und Port ein und tippen Sie dann auf „Per WLAN senden“. Erneutes Senden verdoppelt keine Zählung.',
    host: 'Host',
    port: 'Port',
    noNetwork: 'Verbinden Sie sich mit dem WLAN der Handys',
    lastConnectionTest: 'Letzter Verbindungstest',
    connectionTest: '{{deviceId}} · {{receivedAt, dateTime}}',
  },

  addFiles: {
    action: 'JSON-Dateien hinzufügen…',
    adding: 'Wird hinzugefügt…',
    added_one: '{{fileName}}: {{count, number}} Eintrag von {{deviceName}}.',
    added_other: '{{fileName}}: {{count, number}} Einträge von {{deviceName}}.',
    duplicate: '{{fileName}}: bereits von {{deviceName}} empfangen.',
    empty: '{{fileName}}: von {{deviceName}}, ohne zählbare Einträge.',
    failed: '{{fileName}} wurde nicht hinzugefügt. {{reason}}',
  },

  phones: {
    title: 'Empfangen',
    empty: 'Noch keine Zählungen. Ein Handy erscheint hier, sobald es sendet.',
    newPhone: 'Neues Handy',
    excludedPhone: 'Ausgeschlossenes Handy',
    lastUpload: '{{deviceId}} · letzte Übertragung: {{receivedAt, dateTime}}',
    name: 'Name',
    accept: 'Zulassen',
    rename: 'Umbenennen',
    renameLabel: '{{name}} umbenennen',
    detailed:
      '{{startTime, dateTime}} bis {{endTime, dateTime}} · {{entries}} · {{sections}}',
    summarized:
      '{{startTime, dateTime}} bis {{endTime, dateTime}} · {{entries}} · summiert, ohne Abschnitte',
  },

  status: {
    counted: 'Gezählt',
    partlyCounted: 'Teilweise gezählt: siehe „Fragen“',
    heldBack: 'Zurückgestellt: siehe „Fragen“',
    leftOut: 'Nach Ihrer Antwort weggelassen',
    pending: 'Wartet, bis Sie das Handy zulassen',
    excluded: 'Von Ihnen ausgeschlossen',
    replaced: 'Durch einen späteren Export derselben Zählung ersetzt',
    overlapsDetailed:
      'Weggelassen: Ein detaillierter Export enthält dieselbe Zählung',
  },

  exclude: {
    device: 'Handy ausschließen',
    count: 'Zählung ausschließen',
    file: 'Ausschließen',
  },
  excludeLabel: {
    device: 'Handy ausschließen: {{name}}',
    count: 'Zählung ausschließen: {{name}}',
    file: '{{name}} ausschließen',
  },
  include: {
    device: 'Handy einbeziehen',
    count: 'Zählung einbeziehen',
    file: 'Einbeziehen',
  },
  includeLabel: {
    device: 'Handy einbeziehen: {{name}}',
    count: 'Zählung einbeziehen: {{name}}',
    file: '{{name}} einbeziehen',
  },

  questions: {
    title: 'Fragen',
    footer:
      'Bis Sie antworten, fehlen diese Einträge in der Summe. Sie können jede Antwort jederzeit ändern.',
    empty: 'Keine Fragen.',
    keep: 'Behalten',
    leaveOut: 'Weglassen',
    keepAll: 'Es war eine Zählpause: alle früheren Einträge behalten',
    kept: '✓ Behalten',
    leftOut: 'Weggelassen',
    period:
      '{{deviceName}} · {{startTime, dateTime}} bis {{endTime, dateTime}}',
    instant: '{{deviceName}} · {{startTime, dateTime}}',
    figures: '{{entries}} · {{units}} · Wert {{amount}}',
    moreSections: '{{names}} und {{remainder, number}} mehr',
    titles: {
      beforeGap: 'Gehören diese früheren Einträge zu dieser Zählung?',
      otherVisit:
        'Diese Einträge stehen schon in einer anderen Zählung. Gehören sie zu dieser?',
      cleared: 'Dieses Handy wurde geleert. Seine frühere Zählung behalten?',
      unordered:
        'Dieses Handy wurde womöglich geleert. Diese Zählung behalten?',
      newerSummary:
        'Diese summierte Datei statt der detaillierten Zählung des Handys verwenden?',
      overlappingSummary: 'Diese summierte Datei in die Summe aufnehmen?',
      lateUpload:
        'Dies ist womöglich nicht die neueste Zählung des Handys. Behalten?',
    },
    hints: {
      beforeGap:
        'Zwischen ihnen und den übrigen liegen mehr als 8 Stunden. Lassen Sie sie weg, wenn sie von einer anderen Inventur stammen. Behalten Sie sie, wenn es eine Zählpause war oder die Uhr eines Handys falsch ging.',
      otherVisit:
        'Das Handy hat sie schon an eine andere Zählung auf diesem Computer gesendet. Lassen Sie sie weg, wenn sie aus dem vorigen Geschäft stammen.',
      cleared:
        'Lassen Sie sie weg, wenn sie ein Versehen war oder unter anderem Namen wiederholt wurde.',
      unordered:
        'Die Übertragungen kamen in anderer Reihenfolge an, als die Uhr des Handys angibt. Lassen Sie diese Zählung weg, wenn sie als fehlerhaft gelöscht wurde.',
      newerSummary:
        'Sie ist neuer und hat andere Mengen, aber keine Abschnitte: Ein zweimal gezählter Abschnitt ginge doppelt ein. Senden Sie besser die detaillierte Zählung erneut, dann entfällt die Frage.',
      overlappingSummary:
        'Ein anderes Handy hat teils dieselben Artikel gezählt. Die Datei hat keine Abschnitte: Ein zweimal gezählter Abschnitt ginge doppelt ein. Senden Sie besser die detaillierte Zählung, dann entfällt die Frage.',
      lateUpload:
        'Die Uhr des Handys wurde womöglich zurückgestellt: Eine andere Übertragung mit früherer Uhrzeit wirkt neuer. Behalten Sie diese Zählung, wenn ihre Zahlen mit den Summen auf dem Handy übereinstimmen. Andernfalls wird die andere Übertragung gezählt.',
    },
  },

  failedSaves: {
    title: 'Nicht gespeichert',
    footer:
      'Dieser Computer konnte diese Übertragungen nicht speichern, daher fehlen ihre neuesten Einträge in der Summe. Geben Sie Speicherplatz frei und lassen Sie jedes Handy erneut senden.',
    sentAt: 'Gesendet am {{exportedAt, dateTime}}',
    dismiss: 'Ohne sie fortfahren',
  },

  damagedFiles: {
    title: 'Beschädigte Dateien',
    footer:
      'Diese Übertragungen sind nicht lesbar und zählen daher nicht. Lassen Sie die Handys erneut senden und schließen Sie dann jede Datei aus.',
    empty: 'Keine beschädigten Dateien.',
    excluded: 'Von Ihnen ausgeschlossen. {{reason}}',
  },

  warnings: {
    trialLength:
      'Genau {{limit}} Einträge: womöglich von der Testversion gekürzt.',
    noSections:
      'Eine summierte Datei hat keine Abschnitte, daher fällt ein zweimal gezählter Abschnitt nicht auf.',
    lateUpload:
      'Nach dieser Übertragung kam eine mit früherer Uhrzeit an, die nicht verwendet wird. Wurde die Uhr des Handys zurückgestellt, lassen Sie es erneut senden, sobald sie aufgeholt hat.',
  },

  conflicts: {
    undecidedTitle: 'Zu klären',
    undecidedFooter:
      'Behalten Sie eine Zählung, wenn der Abschnitt nachgezählt wurde. Addieren Sie, wenn sich mehrere den Abschnitt geteilt haben. Bis Sie entscheiden, fehlt er in der Summe.',
    undecidedEmpty:
      'Nichts zu klären. Ein Abschnitt erscheint hier, wenn er in zwei Zählungen vorkommt.',
    decidedTitle: 'Geklärt',
    decidedEmpty: 'Noch keine Entscheidungen.',
    changed:
      'Eine Zählung hat sich seit Ihrer Entscheidung geändert. Entscheiden Sie erneut.',
    addBoth: 'Beide addieren',
    addAll: 'Alle {{total, number}} addieren',
    keepOnly: 'Nur diese Zählung behalten',
    addToo: 'Auch diese Zählung addieren',
    sideTitle: 'Zählung {{position}}: {{deviceName}}',
    sideColumn: 'Zählung {{position}}',
    sideDetail: '{{location}} · letzter Eintrag: {{lastCountedAt, dateTime}}',
    counted: '✓ Gezählt',
    differences: 'Abweichende Artikel',
    noDifferences: 'Die Zählungen stimmen bei jedem Artikel überein.',
  },

  priceConflicts: {
    title: 'Zu klärende Preise',
    footer:
      'Für diese Codes wurden auf den Handys verschiedene Preise eingegeben. Geben Sie hier den richtigen ein oder korrigieren Sie den falschen auf dem Handy.',
    empty: 'Alle Preise der Handys stimmen überein.',
    keyedPrice: '{{deviceName}} hat {{price, price}} eingegeben',
  },

  changes: {
    nameRequired: 'Geben Sie einen Namen für dieses Handy ein',
    nameTooLong: 'Ein Name darf höchstens {{limit}} Zeichen haben',
    nameTaken: 'Ein anderes Handy heißt bereits {{name}}',
    unknownPhone: 'Dieses Handy hat keine Zählung gesendet',
    sectionChanged:
      'Dieser Abschnitt hat sich gerade geändert. Vergleichen Sie ihn erneut.',
    questionChanged:
      'Diese Zählung hat sich gerade geändert. Prüfen Sie sie erneut.',
  },

  invalid: {
    tooLarge: 'Ein Export darf höchstens {{limit}} MB groß sein.',
    notJson:
      'Kein JSON-Export von Shelftally: Die Datei ist beschädigt oder von anderer Art. Exportieren Sie auf dem Handy als JSON.',
    notUtf8:
      'Kein JSON-Export von Shelftally: Die Datei ist kein UTF-8-Text. Exportieren Sie auf dem Handy als JSON.',
    field: 'Kein JSON-Export von Shelftally: {{field}} {{rule}}.',
    wholeFile: 'Die Datei',
    otherDevice: 'Die deviceId gehört nicht zum beigetretenen Handy.',
  },
  rules: {
    text: 'muss ein Text in Anführungszeichen sein',
    notEmpty: 'darf nicht leer sein',
    maxLength: 'darf höchstens {{limit}} Zeichen haben',
    noControlCharacters: 'darf keine Steuerzeichen enthalten',
    time: 'muss eine Zeit mit Zeitzone sein, z.\u00a0B. 2027-01-15T14:30:00.000Z',
    number: 'muss eine Zahl sein',
    notNegative: 'darf nicht negativ sein',
    maxValue: 'darf höchstens {{limit}} sein',
    maxDecimals: 'darf höchstens {{limit}} Nachkommastellen haben',
    mode: 'muss "detailed" oder "summarized" sein',
    list: 'muss eine Liste sein',
    entryFields: 'muss area, section, code, quantity und createdAt enthalten',
    exportFields: 'muss deviceId, exportedAt, mode und entries enthalten',
  },

  directory: {
    locked:
      'Eine andere Zentrale (Prozess {{ownerPid}}) hat {{directory}} geöffnet. Beenden Sie sie zuerst. Läuft keine, löschen Sie {{lockPath}}.',
    newerVersion:
      '{{directory}} hat die Formatversion {{version}}, diese Zentrale liest nur bis Version {{maxVersion}}. Verwenden Sie eine neuere Zentrale.',
    unreadable: '{{filePath}} ist nicht lesbar. {{reason}}\n{{recoveryHint}}',
    damaged: 'Der Inhalt ist beschädigt.',
    manifestHint:
      'Stellen Sie die Datei aus einer Kopie wieder her. Oder löschen Sie sie, um die Handys neu zu benennen und neu zu entscheiden. Die Übertragungen bleiben erhalten.',
    masterHint: 'Löschen Sie die Datei und laden Sie den Artikelstamm erneut.',
    droppedHint:
      'Löschen Sie die Datei. Sie enthält nur Einträge, die nicht mehr zählen.',
  },
};
