export default {
  sectionRange: '{{firstSection}} bis {{lastSection}}',
  nothingCounted: 'Noch nichts gezählt.',
  departmentsHelp:
    'Verwenden Sie die Nummern, die beim Zählen nach Preis auf den Handys eingegeben werden.',
  statuses: {
    notStarted: 'Offen',
    counted: 'Gezählt',
    conflict: 'Konflikt',
    recount: 'Nachzählen',
    verified: 'Geprüft',
    empty: 'Leer',
  },
  board: {
    done: '{{ratio, percent}} erledigt',
    doneSections_one:
      '{{doneCount, number}} von {{count, number}} geplanten Abschnitt',
    doneSections_other:
      '{{doneCount, number}} von {{count, number}} geplanten Abschnitten',
    noPlan:
      'Mit einem Zählplan zeigt die Übersicht auch die Abschnitte, die noch niemand begonnen hat.',
    makePlan: 'Zählplan erstellen',
    filter: 'Abschnitte nach Status anzeigen',
    all: 'Alle',
    noMatch: 'Kein Abschnitt hat diesen Status.',
    unplanned: 'Nicht im Plan',
    start: {
      title: 'Vorbereitung',
      help: 'Jeder Abschnitt erscheint hier als Kachel, sobald er geplant oder gezählt ist.',
      plan: 'Bereiche und Abschnitte anlegen und ihre Schilder drucken',
      master: 'Artikelstamm des Geschäfts laden',
      phones: 'Handys verbinden',
    },
  },
  pace: {
    title: 'Zählkräfte',
    help: 'Das Tempo wird vom ersten bis zum letzten Eintrag eines Handys gemessen.',
    lastSection: 'Letzter Abschnitt',
    lastEntry: 'Letzter Eintrag',
    entriesPerHour: 'Einträge je Stunde',
  },
  comparison: {
    title: 'Vorige Inventur',
    help: 'Wählen Sie eine frühere Zählung dieses Geschäfts, um die Veränderungen zu sehen.',
    compareWith: 'Vergleichen mit',
    sections: 'Veränderung je Abschnitt',
    departments: 'Veränderung je Warengruppe',
    noDepartments: 'Keine der beiden Zählungen hat Warengruppen.',
    previous: 'Vorher',
    current: 'Jetzt',
    difference: 'Veränderung',
  },
  totals: {
    views: {
      section: 'Nach Abschnitt',
      area: 'Nach Bereich',
      department: 'Nach Warengruppe',
    },
    areas: 'Bereiche',
    noAreas: 'Noch keine Bereiche gezählt.',
    findSection: 'Bereich oder Abschnitt suchen',
    noSections: 'Noch keine Abschnitte gezählt.',
    noSectionMatch: 'Kein Abschnitt gefunden.',
    noDepartments:
      'Zählen Sie nach Preis oder laden Sie einen Artikelstamm mit Warengruppen, um diese Summen zu sehen.',
    costHelp:
      'Der Einkaufspreis stammt aus dem Artikelstamm. Fehlt er dort, ergibt er sich aus der Spanne der Warengruppe.',
  },
  section: {
    noEntries: 'Die Summe enthält keine Einträge aus diesem Abschnitt.',
    decideConflict: 'Konflikt klären',
    marks: {
      verified: 'Als geprüft markieren',
      recount: 'Zum Nachzählen markieren',
      empty: 'Als leer markieren',
    },
    removeMark: 'Markierung entfernen',
    markHelp: 'Eine spätere Änderung am Abschnitt entfernt die Markierung.',
    print: 'Kontrollliste drucken…',
    counts: 'Gezählt von',
    countDetail_one: '{{count, number}} Eintrag, um {{time, time}}',
    countDetail_other:
      '{{count, number}} Einträge, der letzte um {{time, time}}',
    rename: 'Umbenennen…',
    renameTitle: '{{section}} umbenennen',
    remove: 'Entfernen…',
    removeTitle: 'Diese Zählung entfernen',
    removeHelp_one:
      '{{count, number}} Eintrag von {{phone}} in {{section}} fällt aus der Summe.',
    removeHelp_other:
      '{{count, number}} Einträge von {{phone}} in {{section}} fallen aus der Summe.',
    sheet: {
      title: 'Kontrollliste: {{section}}',
      printedAt: '{{countName}}, Stand: {{time, dateTime}}',
      found: 'Vorgefunden',
      checkedBy: 'Geprüft von',
      signature: 'Unterschrift',
    },
  },
  verify: {
    search: 'Einträge suchen',
    searchLabel: 'Code oder Bezeichnung',
    searchHint:
      'Scannen Sie einen Code oder geben Sie ihn oder einen Teil der Bezeichnung ein.',
    noMatch: 'Kein Eintrag gefunden.',
    byValue: 'Zu prüfende Abschnitte, nach Wert',
    byDifference: 'Zu prüfende Abschnitte, nach Veränderung seit {{name}}',
    help: 'Öffnen Sie einen Abschnitt, um ihn für das Personal zu drucken und als geprüft zu markieren.',
    nothingToCheck: 'Kein gezählter Abschnitt ist mehr zu prüfen.',
  },
  adjustments: {
    correct: 'Korrigieren…',
    corrected: 'Korrigiert',
    entryTitle: 'Eintrag korrigieren',
    removeEntry: 'Diese Zeile entfernen',
    price: 'Preis…',
    priceTitle: 'Preis für diesen Code',
    priceHelp:
      'Der Preis gilt für jeden Eintrag des Codes, bis ein Artikelstamm einen liefert.',
    reason: 'Grund',
    reasonHelp:
      'Die Korrektur wird mit Grund protokolliert und lässt sich rückgängig machen. Die Zählung auf dem Handy ändert sich nicht.',
    log: 'Alle Korrekturen',
    logHelp: 'Die Excel-Mappe führt die wirksamen Korrekturen auf.',
    empty:
      'Keine Korrekturen. Öffnen Sie dafür einen Abschnitt oder suchen Sie unter „Kontrolle“ einen Eintrag.',
    change: 'Korrektur',
    questionsTitle: 'Seit Ihrer Korrektur geändert',
    questionsHelp:
      'Der Export wartet auf Ihre Antwort. Bis dahin gilt der Stand des Handys.',
    keep: 'Meine Korrektur behalten',
    discard: 'Stand des Handys übernehmen',
    statuses: {
      applied: 'Wirksam',
      inactive: 'Derzeit unwirksam',
      questioned: 'Zu klären',
      replaced: 'Erneut korrigiert',
      undone: 'Zurückgenommen',
    },
    changes: {
      quantityChanged:
        'Menge von {{quantity, number}} auf {{newQuantity, number}} geändert',
      entryRemoved: 'Zeile mit Menge {{quantity, number}} entfernt',
      entryRestored:
        'Zeile auf dem Handy gelöscht, mit Menge {{quantity, number}} behalten',
      priced: 'Preis auf {{price, price}} gesetzt',
      sectionRenamed: 'Abschnitt in {{section}} umbenannt',
      sectionRemoved: 'Zählung eines Handys aus dem Abschnitt entfernt',
    },
    questions: {
      quantityChanged:
        '{{phone}} hat die Menge inzwischen auf {{quantity, number}} geändert.',
      moved: '{{phone}} hat dies inzwischen nach {{section}} verschoben.',
      entryDeleted: '{{phone}} hat diesen Eintrag inzwischen gelöscht.',
      sectionChanged:
        '{{phone}} hat die Einträge dieses Abschnitts inzwischen geändert.',
      entriesAdded:
        '{{phone}} hat inzwischen Einträge unter dem alten Namen ergänzt. Wenn Sie die Korrektur behalten, werden auch sie umbenannt.',
      newLocationCounted:
        'Eine andere Zählung hat jetzt den neuen Namen. Wenn Sie die Korrektur behalten, werden beide addiert.',
    },
    errors: {
      missingReason: 'Geben Sie den Grund für diese Korrektur ein',
      otherCountLeftOut:
        'Eine andere Zählung dieses Abschnitts ist weggelassen. Wählen Sie unter „Konflikte“ zuerst „Auch diese Zählung addieren“. Danach können Sie eine der beiden umbenennen oder entfernen.',
      sameQuantity: 'Der Eintrag hat diese Menge bereits',
      sameName: 'Der Abschnitt heißt bereits so',
      alreadyCounted:
        '{{section}} ist bereits gezählt. Wenn es dasselbe Regal ist, entfernen Sie eine der beiden Zählungen',
      outdated:
        'Dieser Abschnitt hat sich gerade geändert. Prüfen Sie ihn erneut.',
    },
  },
  variance: {
    noBooks:
      'Laden Sie einen Artikelstamm mit Sollbeständen, um Soll und Ist zu vergleichen.',
    items: 'Artikel',
    shortage: 'Fehlbestand',
    overage: 'Mehrbestand',
    net: 'Saldo',
    title: 'Größte Differenzen',
    find: 'Artikel suchen',
    noMatch: 'Kein Artikel gefunden.',
    onHand: 'Sollbestand',
    counted: 'Istbestand',
    difference: 'Differenz',
    omittedEntries_one:
      '{{count, number}} Eintrag ist nicht enthalten: eine Preiszeile, ein unbekannter Code oder ein Artikel ohne Sollbestand.',
    omittedEntries_other:
      '{{count, number}} Einträge sind nicht enthalten: Preiszeilen, unbekannte Codes und Artikel ohne Sollbestand.',
  },
  plan: {
    title: 'Bereiche und Abschnitte',
    help: 'Wer ein Schild scannt, wechselt in dessen Bereich und Abschnitt.',
    empty:
      'Noch kein Zählplan. Legen Sie jeden Bereich mit seinem ersten und letzten Abschnitt an.',
    add: 'Abschnitte hinzufügen…',
    addTitle: 'Abschnitte hinzufügen',
    editTitle: 'Abschnitte bearbeiten',
    firstSection: 'Erster Abschnitt',
    lastSection: 'Letzter Abschnitt',
    rangeHelp:
      '101 bis 112 ergibt zwölf Abschnitte. Für einen einzelnen lassen Sie den letzten Abschnitt leer.',
    remove: 'Aus dem Plan entfernen',
    tags: 'Schilder…',
    printTags_one: '{{count, number}} Abschnittsschild drucken…',
    printTags_other: '{{count, number}} Abschnittsschilder drucken…',
    tagsTitle: 'Abschnittsschilder',
    tagsHelp:
      'In Originalgröße drucken, an den Linien ausschneiden und jedes Schild am Anfang seines Abschnitts anbringen.',
    copy: 'Plan einer anderen Zählung kopieren…',
    copyTitle: 'Zählplan kopieren',
    copyFrom: 'Kopieren aus',
    copyHelp: 'Er ersetzt den Plan dieser Zählung. Kein Eintrag ändert sich.',
    confirmCopy: 'Kopieren',
    errors: {
      invalidCharacter:
        'Ein Schild darf weder /, * oder + noch andere Buchstaben als A bis Z enthalten, also keine Umlaute. Schreiben Sie den vollen Namen in die Bezeichnung',
      invalidRange:
        'Der letzte Abschnitt muss wie der erste lauten, mit höherer Nummer',
      tagTooLong:
        'Ein Schild fasst für Bereich und Abschnitt zusammen höchstens {{max, number}} Zeichen',
      tooManySections:
        'Ein Zählplan darf höchstens {{max, number}} Abschnitte haben',
      duplicateSection: '{{section}} steht bereits im Zählplan',
      noPlan: '{{name}} hat keinen Zählplan',
    },
  },
  checks: {
    uploads: {
      title: 'Zu prüfende Übertragungen',
      empty: 'Keine Übertragung wirkt unvollständig.',
      upload: 'Übertragung',
      why: 'Grund',
    },
    gaps: {
      title: 'Lücken in den Abschnittsnummern',
      help: 'Eine fehlende Nummer kann ein Regal sein, das niemand gezählt hat.',
      empty: 'Keine Lücken.',
      notCounted: 'Nicht gezählt',
      checked: 'Geprüft',
      checkedLabel: 'Geprüft: {{section}}',
    },
    unfinished: {
      title: 'Unerledigte Abschnitte',
      help: 'Schicken Sie eine Zählkraft hin oder öffnen Sie den Abschnitt und markieren Sie ihn als leer.',
      empty: 'Jeder geplante Abschnitt ist erledigt.',
      noRecounts: 'Kein Abschnitt ist zum Nachzählen markiert.',
    },
    unplanned: {
      title: 'Abschnitte außerhalb des Zählplans',
      help: 'Der Name kann vertippt sein. Öffnen Sie den Abschnitt zum Umbenennen oder nehmen Sie ihn in den Zählplan auf.',
      empty: 'Jeder gezählte Abschnitt steht im Zählplan.',
    },
    dropped: {
      title: 'Entfallene Abschnitte',
      help: 'Ein Handy hat sie früher gesendet, in seiner späteren Übertragung fehlen sie. Fragen Sie nach, ob sie absichtlich gelöscht oder umbenannt wurden.',
      empty: 'Kein Abschnitt ist entfallen.',
      lastSent: 'Zuletzt gesendet',
    },
    unpriced: {
      title: 'Codes ohne Preis',
      help: 'Sie gehen erst in den Wert ein, wenn sie einen Preis haben.',
      empty: 'Jeder Code hat einen Preis.',
      findIn: 'Zu finden in',
    },
    largestQuantities: 'Größte Mengen',
    largestQuantitiesHelp: 'Tippfehler fallen meist hier auf.',
    largestAmounts: 'Höchste Werte',
    noPrices: 'Noch kein Eintrag hat einen Preis.',
    noMaster: 'Laden Sie für diese Prüfung einen Artikelstamm.',
  },
};
