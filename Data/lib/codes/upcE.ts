const UPC_E_PATTERN = /^[01]\d{7}$/;

export function isUpcE(code: string): boolean {
  return UPC_E_PATTERN.test(code);
}

/** Returns the 12-digit UPC-A of a code for which `isUpcE` is true. */
export function expandUpcE(upcE: string): string {
  const numberSystem = upcE.charAt(0);
  const checkDigit = upcE.charAt(7);
  return numberSystem + restoreSuppressedZeros(upcE.slice(1, 7)) + checkDigit;
}

/** The last of the six digits encodes the position of the suppressed zeros. */
function restoreSuppressedZeros(digits: string): string {
  const lastDigit = digits.charAt(5);
  switch (lastDigit) {
    case '0':
    case '1':
    case '2':
      return `${digits.slice(0, 2)}${lastDigit}0000${digits.slice(2, 5)}`;
    case '3':
      return `${digits.slice(0, 3)}00000${digits.slice(3, 5)}`;
    case '4':
      return `${digits.slice(0, 4)}00000${digits.slice(4, 5)}`;
    default:
      return `${digits.slice(0, 5)}0000${lastDigit}`;
  }
}

/** Returns each UPC-E that expands to a 12-digit code; most codes have none. */
export function listUpcEForms(upcA: string): string[] {
  if (upcA.charAt(0) > '1') return [];
  const forms: string[] = [];
  if (upcA.charAt(3) <= '2' && upcA.startsWith('0000', 4)) {
    forms.push(upcA.slice(0, 3) + upcA.slice(8, 11) + upcA.charAt(3));
  }
  if (upcA.startsWith('00000', 4)) {
    forms.push(`${upcA.slice(0, 4)}${upcA.slice(9, 11)}3`);
  }
  if (upcA.startsWith('00000', 5)) {
    forms.push(`${upcA.slice(0, 5)}${upcA.charAt(10)}4`);
  }
  if (upcA.charAt(10) >= '5' && upcA.startsWith('0000', 6)) {
    forms.push(upcA.slice(0, 6) + upcA.charAt(10));
  }
  return forms.map(digits => digits + upcA.charAt(11));
}
