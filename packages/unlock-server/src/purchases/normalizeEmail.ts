import { cleanText } from '@shelftally/data/codes/cleanText';

/** The limit of RFC 5321. */
export const MAX_EMAIL_LENGTH = 254;

// Text copied from a mail client can hold zero-width and direction marks.
const FORMAT_CHARACTERS = /\p{Cf}/gu;

/** Returns the form in which an e-mail is stored and compared. */
export function normalizeEmail(email: string): string {
  return cleanText(email.replace(FORMAT_CHARACTERS, ''))
    .toLowerCase()
    .normalize();
}
