import { strToU8, zipSync } from 'fflate';

/**
 * Builds a workbook. Each sheet is the XML inside `sheetData`, or rows of
 * strings and numbers. `otherParts` adds or replaces parts, by path.
 */
export function createXlsx(sheetsByName, otherParts = {}) {
  const sheets = Object.entries(sheetsByName);
  const mapSheets = formatSheet => sheets.map(formatSheet).join('');
  const parts = {
    'xl/workbook.xml': `<workbook><sheets>${mapSheets(([name], index) => `<sheet name="${name}" r:id="r${index}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>
      <Relationship Id="strings" Type="/sharedStrings" Target="sharedStrings.xml"/>
      <Relationship Id="styles" Type="/styles" Target="/xl/styles.xml"/>
      ${mapSheets((_, index) => `<Relationship Id="r${index}" Target="sheet${index}.xml"/>`)}
    </Relationships>`,
  };
  sheets.forEach(([, rows], index) => {
    const xml = typeof rows === 'string' ? rows : rows.map(formatRow).join('');
    parts[`xl/sheet${index}.xml`] =
      `<worksheet><sheetData>${xml}</sheetData></worksheet>`;
  });
  return zipSync(
    Object.fromEntries(
      Object.entries({ ...parts, ...otherParts }).map(([path, xml]) => [
        path,
        strToU8(xml),
      ]),
    ),
  );
}

function formatRow(values) {
  const cells = values.map(value =>
    typeof value === 'number'
      ? `<c><v>${value}</v></c>`
      : `<c t="inlineStr"><is><t>${value}</t></is></c>`,
  );
  return `<row>${cells.join('')}</row>`;
}
