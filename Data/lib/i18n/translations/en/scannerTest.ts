export default {
  title: 'Scanner test',
  ready: 'Ready',
  introTitle: 'Scan any barcode',
  intro: 'You will see exactly what the scanner sent. Nothing is counted here.',
  report: {
    good: 'This read looks good',
    likelyFault: 'Likely problem: {{fault}}',
    rawLine: 'Raw line',
    spaceKey: 'Space',
    tabKey: 'Tab',
    normalizedCode: 'Normalized code',
    length: 'Length',
    characterCount_one: '{{count, number}} character',
    characterCount_other: '{{count, number}} characters',
    matchedItem: 'Matched item',
    noDescription: 'No description',
    scaleLabel: 'Scale label',
    notInMaster: 'Not in the item master',
    noMaster: 'No item master is loaded',
  },
  pairing: {
    header: 'Pairing',
    footer:
      'If nothing arrives, the scanner may be asleep, in serial (SPP) mode or connected to another device.',
    steps: {
      setMode:
        'Put the scanner in keyboard (HID) mode, with the setup barcode in its manual.',
      pair: "Pair it in the phone's Bluetooth settings.",
      scan: 'Come back here and scan any product.',
    },
  },
  faultsHeader: 'Usual causes of a bad read',
  faults: {
    missingEnter: 'No Enter after the code',
    numLock: 'Num Lock is off',
    keyboardLayout: 'Wrong keyboard layout',
    symbologyPrefix: 'A prefix before the code',
    checkDigit: 'Wrong or missing check digit',
    length: 'Length outside the limits',
  },
  advice: {
    missingEnter:
      "Characters arrive, but nothing is counted. Scan the Enter (CR) suffix barcode in the scanner's manual.",
    numLock:
      'The ten-key pad sends Enter, but no digits. Press its Num Lock key and try again.',
    keyboardLayout:
      'Digits arrive as symbols, such as &é" or !@#. Set both the scanner and the phone\'s hardware keyboard to English (US).',
    symbologyPrefix:
      "The scanner adds the barcode type, such as ]E0 or A. Turn off Code ID and AIM ID with the scanner's manual.",
    checkDigit:
      "Compare the digits with the label, and set the scanner to send the first digit and the check digit. A store's own codes may have none.",
    length:
      'Inventory accepts codes of {{minLen, number}} to {{maxLen, number}} characters. Change the minimum or maximum length in Settings.',
  },
} as const;
