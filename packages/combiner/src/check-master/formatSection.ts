import { cleanText } from '@shelftally/data/codes/cleanText';

/** Aligns the rows under a title. Returns an empty string for no rows. */
export function formatSection(title: string, rows: string[][]): string {
  const widths = (rows[0] ?? []).map((_, index) =>
    Math.max(...rows.map(row => row[index]?.length ?? 0)),
  );
  // cleanText keeps a file's escape sequences from reaching the terminal.
  const lines = rows.map(row =>
    row
      .map((cell, index) => `  ${cleanText(cell).padEnd(widths[index] ?? 0)}`)
      .join('')
      .trimEnd(),
  );
  return lines.length > 0 ? [title, ...lines].join('\n') : '';
}

export function joinSections(sections: string[]): string {
  return sections.filter(section => section !== '').join('\n\n');
}
