import type { ReadFault } from '@shelftally/data/scanner-test/diagnoseRead';
import type { Settings } from '@shelftally/data/schema';

interface FaultDescription {
  title: string;
  advice: string;
}

export function describeReadFault(
  fault: ReadFault,
  { minLen, maxLen }: Settings,
): FaultDescription {
  switch (fault) {
    case 'missingEnter':
      return {
        title: 'No Enter after the code',
        advice:
          "Characters arrive, but nothing is counted. Scan the Enter (CR) suffix barcode in the scanner's manual.",
      };
    case 'keyboardLayout':
      return {
        title: 'Wrong keyboard layout',
        advice:
          'Digits arrive as symbols, such as &é" or !@#. Set both the scanner and the phone\'s hardware keyboard to English (US).',
      };
    case 'symbologyPrefix':
      return {
        title: 'A prefix before the code',
        advice:
          "The scanner adds the barcode type, such as ]E0 or A. Turn off Code ID and AIM ID with the scanner's manual.",
      };
    case 'checkDigit':
      return {
        title: 'Wrong or missing check digit',
        advice:
          "Compare the digits with the label, and set the scanner to send the first digit and the check digit. A store's own codes may have none.",
      };
    case 'length':
      return {
        title: 'Length outside the limits',
        advice: `Inventory accepts codes of ${minLen} to ${maxLen} characters. Change the minimum or maximum length in Settings.`,
      };
  }
}
