const INVISIBLE_CHARACTERS = /[\p{Cc}\p{Cf}\s]/gu;
const KEY_NAMES: Record<string, string> = { ' ': 'Space', '\t': 'Tab' };

/** Replaces each invisible character with its key name or hex code, as in `<Tab>` or `<1D>`. */
export function escapeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, character => {
    const hexCode = character.charCodeAt(0).toString(16).toUpperCase();
    return `<${KEY_NAMES[character] ?? hexCode.padStart(2, '0')}>`;
  });
}
