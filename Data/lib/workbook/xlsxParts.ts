// The parts of an Office Open XML (ECMA-376) workbook, other than its sheets.

import { escapeMarkup } from '../reports/escapeMarkup';
import { PRICE_DECIMALS } from '../valuation/money';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;
const MIME_PREFIX =
  'application/vnd.openxmlformats-officedocument.spreadsheetml';

export const MAIN_NAMESPACE = `${SCHEMAS}/spreadsheetml/2006/main`;
export const XML_DECLARATION =
  '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';

export const SHARED_STRINGS_PATH = 'xl/sharedStrings.xml';

/** Indexes into the `cellXfs` of `formatStyles`. A cell with no style has index 0. */
export const STYLE_INDEXES = {
  textHeader: 1,
  figureHeader: 2,
  text: 3,
  amount: 4,
  price: 5,
  time: 6,
};

// Built-in format 49 is Text. Excel requires both fills.
function formatStyles(currencyDecimals: number): string {
  const fraction = '0'.repeat(currencyDecimals);
  const amountFormat = fraction ? `#,##0.${fraction}` : '#,##0';
  // `#,##0.####` would show a whole number with a trailing point.
  const priceFormat = fraction
    ? `#,##0.${fraction.padEnd(PRICE_DECIMALS, '#')}`
    : 'General';
  return `<styleSheet xmlns="${MAIN_NAMESPACE}">
  <numFmts count="3">
    <numFmt numFmtId="164" formatCode="${amountFormat}"/>
    <numFmt numFmtId="165" formatCode="${priceFormat}"/>
    <numFmt numFmtId="166" formatCode="yyyy-mm-dd hh:mm:ss"/>
  </numFmts>
  <fonts count="2">
    <font><sz val="11"/><name val="Calibri"/></font>
    <font><b/><sz val="11"/><name val="Calibri"/></font>
  </fonts>
  <fills count="2">
    <fill><patternFill patternType="none"/></fill>
    <fill><patternFill patternType="gray125"/></fill>
  </fills>
  <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
  <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
  <cellXfs count="7">
    <xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
    <xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1"/>
    <xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1" applyAlignment="1"><alignment horizontal="right"/></xf>
    <xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
    <xf numFmtId="164" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
    <xf numFmtId="165" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
    <xf numFmtId="166" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
  </cellXfs>
  <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;
}

export function getSheetPath(sheetIndex: number): string {
  return `xl/worksheets/sheet${sheetIndex + 1}.xml`;
}

/** Returns each part's XML by its path in the archive. */
export function createWorkbookParts(
  sheetNames: string[],
  currencyDecimals: number,
): Record<string, string> {
  const childParts = [
    ...sheetNames.map((_, index) => ({
      type: 'worksheet',
      path: getSheetPath(index),
    })),
    { type: 'styles', path: 'xl/styles.xml' },
    { type: 'sharedStrings', path: SHARED_STRINGS_PATH },
  ];
  const overrides = [
    { type: 'sheet.main', path: 'xl/workbook.xml' },
    ...childParts,
  ].map(
    ({ type, path }) =>
      `<Override PartName="/${path}" ContentType="${MIME_PREFIX}.${type}+xml"/>`,
  );
  const sheets = sheetNames.map(
    (name, index) =>
      `<sheet name="${escapeMarkup(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      <Default Extension="xml" ContentType="application/xml"/>
      ${overrides.join('')}
    </Types>`,
    '_rels/.rels': formatRelationships('', [
      { type: 'officeDocument', path: 'xl/workbook.xml' },
    ]),
    'xl/workbook.xml': `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIPS}">
      <bookViews><workbookView/></bookViews>
      <sheets>${sheets.join('')}</sheets>
    </workbook>`,
    'xl/_rels/workbook.xml.rels': formatRelationships('xl/', childParts),
    'xl/styles.xml': formatStyles(currencyDecimals),
  };
}

function formatRelationships(
  baseDirectory: string,
  parts: { type: string; path: string }[],
): string {
  const relationships = parts.map(
    ({ type, path }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIPS}/${type}" Target="${path.slice(baseDirectory.length)}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${relationships.join('')}</Relationships>`;
}
