export default {
  notExportable:
    'Für einen Export muss mindestens ein Eintrag gezählt und alles geklärt sein.',
  notReady:
    'Die Dateien und der Bericht stehen bereit, sobald eine Zählung eingegangen und alles geklärt ist.',
  checkBeforeLeaving:
    'Prüfen Sie die Zählung, bevor Sie das Geschäft verlassen.',
  seeWarnings_one: '{{count, number}} Warnung ansehen',
  seeWarnings_other: '{{count, number}} Warnungen ansehen',
  omissions: {
    title: 'Fehlt womöglich in der Summe ({{total, number}})',
    unfinishedPhone:
      'Dieses Handy ist noch nicht fertig und hat womöglich weitere Einträge.',
    accept:
      'Trotzdem exportieren: Ich nehme eine womöglich falsche Summe in Kauf',
  },
  preparing: 'Wird vorbereitet…',
  downloads: {
    workbook: {
      label: 'Excel-Mappe',
      detail: 'Summen, Artikel und Einträge, mit EK-Preisen und Zählkräften',
    },
    detailedCsv: { label: 'CSV, detailliert', detail: 'Eine Zeile je Eintrag' },
    summarizedCsv: { label: 'CSV, summiert', detail: 'Eine Zeile je Artikel' },
    detailedAsc: {
      label: 'ASC, detailliert',
      detail: 'Feste Breite, eine Zeile je Eintrag',
    },
    summarizedAsc: {
      label: 'ASC, summiert',
      detail: 'Feste Breite, eine Zeile je Artikel',
    },
  },
  fillInExport:
    'Systemexport ausfüllen (Square, Shopify, Loyverse und andere)…',
  optionWithSample: '{{option}}: {{sample}}',
  reportDetails: 'Geschäft, Inventurfirma und Stichtag',
  printReport: 'Bericht drucken',
  printReportDetail: 'Zum Unterschreiben oder zum Speichern als PDF',
  downloadStockFile: 'Bestandsdatei herunterladen',
};
