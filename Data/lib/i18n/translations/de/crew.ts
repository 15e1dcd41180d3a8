export default {
  sendGroup: {
    footer: 'Sendet die Zählung an den Computer unter {{address}}.',
    needsAddress: 'Zum Senden fehlt die Adresse des Computers.',
    needsUnlock:
      'Nicht in der Testversion. Tippen Sie unten auf „Freischalten“ und geben Sie dann unter „Optionen“ die Adresse des Computers ein.',
    setAddress: 'Adresse in „Optionen“ eingeben',
  },

  send: {
    title: 'Per WLAN senden',
    footer: 'Die Einträge bleiben auf diesem Handy.',
    sending: 'Wird gesendet…',
    testing: 'Verbindung wird getestet…',
    computer: 'Computer',
    notSet: 'Nicht festgelegt',
    count: 'Zählung',
    sendAnyway: 'Gleiches Geschäft: senden',
  },

  results: {
    sent: {
      title_one: '{{count, number}} Eintrag gesendet',
      title_other: '{{count, number}} Einträge gesendet',
      confirmed: 'Der Computer hat die Zählung empfangen.',
      unconfirmed:
        'Der Computer hat das Speichern nicht bestätigt. Sehen Sie dort nach, bevor Sie diese Zählung löschen.',
    },
    test: {
      title: 'Die Verbindung funktioniert',
      confirmed: 'Es ist noch nichts gezählt, daher war dies nur ein Test.',
      unconfirmed:
        'Es kam eine Antwort, aber womöglich nicht vom Computerprogramm. Prüfen Sie Host und Port unter „Optionen“.',
    },
    otherVisit: {
      title: 'Nicht gesendet. Ist es dasselbe Geschäft?',
      message:
        'Dieses Handy hat schon Einträge an eine andere Zählung auf einem Computer gesendet. Stammen sie aus einem anderen Geschäft, löschen Sie sie zuerst, sonst zählen sie hier mit.',
    },
    unreachable: {
      title: 'Computer unter {{address}} nicht erreichbar',
      message:
        'Prüfen Sie, ob das Computerprogramm läuft und dieses Handy im selben WLAN ist. Hat das WLAN kein Internet, schalten Sie die mobilen Daten aus. Erlauben Sie Shelftally auf einem iPhone außerdem unter Einstellungen > Datenschutz & Sicherheit > Lokales Netzwerk.',
    },
    httpError: {
      title: 'Der Computer meldet Fehler {{statusCode}}',
      message:
        'Er hat die Zählung nicht angenommen. Prüfen Sie das Computerprogramm sowie Host und Port unter „Optionen“.',
    },
    pairingRequired: {
      title: 'Nicht gesendet. Dieses Handy war im Team dieser Zählung.',
      message:
        'Treten Sie dem Team erneut bei, dann sendet das Handy von selbst.',
    },
    permissionDenied: {
      title: 'Kein Zugriff auf das lokale Netzwerk',
      message:
        'Erlauben Sie ihn für Shelftally in den Einstellungen des Handys und versuchen Sie es erneut.',
    },
    unavailable: {
      title: 'Kein Computer festgelegt',
      message:
        'Schalten Sie Shelftally frei und geben Sie dann unter „Optionen“ den WLAN-Host ein.',
    },
    failed: {
      title: 'Die Zählung konnte nicht gesendet werden',
      message: 'Versuchen Sie es erneut oder exportieren Sie eine JSON-Datei.',
    },
    cancelled: 'Senden abgebrochen',
  },

  join: {
    title: 'Team beitreten',
    summary:
      'Übernimmt Artikelstamm und Regeln vom Computer der Teamleitung und sendet die Zählung von selbst.',
    confirm: 'Beitreten',
    needsUnlock: 'In der Testversion können Sie keinem Team beitreten',
    unlock: 'Freischalten',
    incompleteCode:
      'Der Beitrittscode wurde nicht ganz gelesen. Scannen Sie ihn erneut.',
    name: 'Ihr Name',
    host: 'Host',
    pin: 'PIN',
    fieldsFooter:
      'Scannen Sie den Beitrittscode unter „Handys“ auf dem Computer der Teamleitung oder geben Sie Host und PIN ein, die daneben stehen.',
    invalidPin: 'Geben Sie die {{length}} Ziffern ein, die der Computer zeigt',
    heldCount: {
      header: 'Zählung auf diesem Handy',
      lastEntry: 'Letzter Eintrag: {{time, dateTime}}',
      keep: 'In die Teamzählung übernehmen',
      delete: 'Vorher löschen',
      footer:
        'Übernehmen Sie die Einträge nur, wenn sie aus diesem Geschäft und dieser Inventur stammen.',
      sentFooter:
        'Die Einträge wurden schon an einen Computer gesendet. Übernehmen Sie sie nur, wenn sie aus diesem Geschäft und dieser Inventur stammen.',
      unanswered:
        'Wählen Sie zuerst, ob die Einträge dieses Handys zur Teamzählung gehören',
    },
    replaced: {
      header: 'Beim Beitritt wird ersetzt',
      master: 'Ihr Artikelstamm',
      masterDetail:
        '{{fileName}}, falls der Computer einen hat. Nach dem Verlassen können Sie Ihren erneut importieren.',
      rules: 'Ihre Zählregeln',
      rulesDetail:
        'Samt Waagenetiketten, Warengruppen und Währung. Nach dem Verlassen gelten wieder Ihre.',
      crew: 'Ihr bisheriges Team',
      crewWithUnsent: '{{visitName}}, hat noch nicht alles empfangen',
    },
    joining: 'Beitritt läuft…',
    joined: 'Sie sind im Team von {{visitName}}',
    joinedDetail:
      'Zählen Sie wie gewohnt. Dieses Handy sendet jetzt von selbst.',
    setupPending:
      'Artikelstamm und Regeln sind noch nicht angekommen. Das Handy versucht es weiter.',
  },

  membership: {
    title: 'Team',
    notJoined: 'Dieses Handy ist in keinem Team.',
    visit: 'Zählung',
    status: 'Status',
    statusFooter:
      'Das Handy sendet bei jedem Abschnittswechsel und nach einer Pause. Außer Reichweite zählt es weiter und sendet später.',

    finish: 'Ich bin fertig',
    finishFooter:
      'Meldet der Teamleitung, dass Ihre Zählung vollständig ist. Weiterzählen hebt die Meldung auf.',
    leave: 'Team verlassen',
    leaveQuestion: '{{visitName}} verlassen?',
    leaveConfirm: 'Verlassen',
    leaveAnyway: 'Ohne Abmeldung verlassen',
    leaveUnsent: 'Verlassen, ohne den Rest zu senden',
    leaveFooter:
      'Gesendetes bleibt in der Summe des Geschäfts, und Ihre Einträge bleiben auf diesem Handy. Der Artikelstamm des Teams wird entfernt.',
  },

  status: {
    sent: 'Gesendet',
    finished: 'Gesendet und fertig',
    entriesWaiting_one: '{{count, number}} Eintrag wartet',
    entriesWaiting_other: '{{count, number}} Einträge warten',
    changesWaiting: 'Änderungen warten',
    removed: 'Aus dem Team entfernt',
  },

  deletion: {
    header: 'Summe von {{visitName}}',
    keep: 'In der Summe lassen',
    keepDetail: 'Es ist eine echte Zählung.',
    discard: 'Aus der Summe nehmen',
    discardDetail: 'Es war ein Versehen oder ein Test.',
    footer:
      'Entscheiden Sie vor dem Löschen. Der Computer der Teamleitung übernimmt es, sobald er erreichbar ist.',
  },

  failures: {
    unreachable: {
      title: 'Computer nicht erreichbar',
      message:
        'Prüfen Sie, ob dieses Handy im selben WLAN wie der Computer ist und dessen Programm läuft. Hat das WLAN kein Internet, schalten Sie die mobilen Daten aus.',
    },
    otherVisit: {
      title: 'Am Computer ist eine andere Zählung geöffnet',
      message:
        'Bitten Sie die Teamleitung, die Zählung zu öffnen, der Sie beigetreten sind, oder verlassen Sie dieses Team.',
    },
    removed: {
      title: 'Dieses Handy wurde aus dem Team entfernt',
      message:
        'Seine Einträge sind noch da. Scannen Sie den Beitrittscode, um erneut beizutreten.',
    },
    wrongPin: {
      title: 'Die PIN ist falsch',
      message:
        'Verwenden Sie die PIN oder den Beitrittscode, den der Computer jetzt zeigt.',
    },
    rateLimited: {
      title: 'Zu viele falsche PINs',
      message: 'Warten Sie eine Minute und versuchen Sie es erneut.',
    },
    nameTaken: {
      title: 'Ein anderes Handy hat diesen Namen',
      message: 'Ergänzen Sie Ihren um einen Buchstaben oder eine Zahl.',
    },
    unexpectedResponse: {
      title: 'Der Computer hat dies nicht angenommen',
      message:
        'Prüfen Sie den Host und ob das Computerprogramm aktuell ist und genug Speicherplatz hat.',
    },
    permissionDenied: {
      title: 'Kein Zugriff auf das lokale Netzwerk',
      message:
        'Erlauben Sie ihn für Shelftally in den Einstellungen des Handys und versuchen Sie es erneut.',
    },
    notSaved: {
      title: 'Speichern auf diesem Handy fehlgeschlagen',
      message: 'Geben Sie Speicherplatz frei und versuchen Sie es erneut.',
    },
  },
};
