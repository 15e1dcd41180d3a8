export default {
  file: {
    damagedWorkbook:
      'This workbook is damaged or incomplete. Save or download it again.',
    legacyWorkbook:
      'This is an older Excel workbook (.xls), or it has a password. Save it as .xlsx without a password, or as CSV.',
    lineTooLong:
      'This file has a line of more than {{limit, number}} characters. Save it as CSV first.',
    otherArchive:
      'This file is a ZIP archive or a spreadsheet of another kind. Save it as .xlsx or CSV first.',
    pdf: 'This file is a PDF. Save it as CSV first.',
    tooLarge: 'This file is larger than the limit of {{limit, number}} MB.',
    tooLargeUnpacked:
      'Unpacked, this workbook is larger than the limit of {{limit, number}} MB. Save it as CSV first.',
    tooManyColumns:
      'This file has more than the limit of {{limit, number}} columns.',
    unclosedQuote:
      'Line {{line}} opens a quote (") that is not closed, so the rows after it cannot be read. Remove or close that quote.',
    wrongEncoding:
      'This file is not {{encoding}} text. Choose the encoding it was saved with.',
  },
  encodings: {
    'utf-8': 'UTF-8',
    'windows-1252': 'Western (Windows-1252)',
    'utf-16le': 'UTF-16',
    'utf-16be': 'UTF-16 big-endian',
    macintosh: 'Western (Mac Roman)',
    'windows-1250': 'Central European (Windows-1250)',
    'windows-1251': 'Cyrillic (Windows-1251)',
    'windows-1253': 'Greek (Windows-1253)',
    'windows-1254': 'Turkish (Windows-1254)',
    'windows-1255': 'Hebrew (Windows-1255)',
    'windows-1256': 'Arabic (Windows-1256)',
    'windows-1257': 'Baltic (Windows-1257)',
    'windows-1258': 'Vietnamese (Windows-1258)',
    'windows-874': 'Thai (Windows-874)',
    shift_jis: 'Japanese (Shift_JIS)',
    gb18030: 'Simplified Chinese (GB18030)',
    big5: 'Traditional Chinese (Big5)',
    'euc-kr': 'Korean (EUC-KR)',
  },
} as const;
