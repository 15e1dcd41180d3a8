import type { Localizer } from '../i18n/localizer';

const INVISIBLE_CHARACTERS = /[\p{Cc}\p{Cf}\s]/gu;

/** Replaces each invisible character with its key name or hex code, as in `<Tab>` or `<1D>`. */
export function escapeInvisibleCharacters(
  text: string,
  { t }: Localizer,
): string {
  const keyNames: Record<string, string> = {
    ' ': t('scannerTest.report.spaceKey'),
    '\t': t('scannerTest.report.tabKey'),
  };
  return text.replace(INVISIBLE_CHARACTERS, character => {
    const hexCode = character.charCodeAt(0).toString(16).toUpperCase();
    return `<${keyNames[character] ?? hexCode.padStart(2, '0')}>`;
  });
}
