const CONTROL_CHARACTERS = /\p{Cc}/gu;

/** Removes control characters and surrounding white space. */
export function cleanText(text: string): string {
  return text.replace(CONTROL_CHARACTERS, '').trim();
}
