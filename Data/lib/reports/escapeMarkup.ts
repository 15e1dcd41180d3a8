const MARKUP_CHARACTERS = /[&<>"]/g;

/** Escapes text for HTML or XML content, or for an attribute in double quotes. */
export function escapeMarkup(text: string): string {
  return text.replace(
    MARKUP_CHARACTERS,
    character => `&#${character.charCodeAt(0)};`,
  );
}
