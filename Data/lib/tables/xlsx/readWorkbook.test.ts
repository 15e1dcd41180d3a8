import { strToU8, zipSync } from 'fflate';

import { createXlsx } from '../../../test/createXlsx';
import { getReadError, readBytes } from '../test/readBytes';

const STYLES = `<styleSheet>
  <numFmts>
    <numFmt numFmtId="164" formatCode="000000000000"/>
    <numFmt numFmtId="165" formatCode="dd\\.mm"/>
    <numFmt numFmtId="166" formatCode="0.00 &quot;DM&quot;;[Red]0.00"/>
    <numFmt numFmtId="167" formatCode="0\\-00000\\-00000\\-0;@"/>
  </numFmts>
  <cellStyleXfs><xf numFmtId="14"/></cellStyleXfs>
  <cellXfs>
    <xf numFmtId="0"/><xf numFmtId="164"/><xf numFmtId="165"/><xf numFmtId="166"/><xf numFmtId="16"/><xf numFmtId="167"/>
  </cellXfs>
</styleSheet>`;
const SHARED_STRINGS = `<sst>
  <si><r><t xml:space="preserve">Salt &amp; </t></r><r><rPr><b/></rPr><t>pepper</t></r></si>
  <si><t>緑茶</t><rPh sb="0" eb="2"><t>リョクチャ</t></rPh></si>
</sst>`;

function readRows(sheetXml) {
  const bytes = createXlsx(
    { Items: sheetXml },
    { 'xl/styles.xml': STYLES, 'xl/sharedStrings.xml': SHARED_STRINGS },
  );
  return readBytes(bytes).sheets[0].rows;
}

describe('a cell', () => {
  it.each([
    [
      'a barcode in scientific notation',
      '<c><v>4.006381333931E+12</v></c>',
      '4006381333931',
    ],
    ['a binary fraction', '<c><v>2.4900000000000002</v></c>', '2.49'],
    ['the residue of a subtraction', '<c><v>-1.1E-16</v></c>', '0'],
    [
      'more digits than a spreadsheet keeps',
      '<c><v>1234567890123450</v></c>',
      '1.23456789012345e+15',
    ],
    [
      'a zero-padding format',
      '<c s="1"><v>12345678905</v></c>',
      '012345678905',
    ],
    ['a custom date format', '<c s="2"><v>45413</v></c>', '2024-05-01'],
    ['a currency format', '<c s="3"><v>2.5</v></c>', '2.5'],
    ['a built-in date format', '<c s="4"><v>45413</v></c>', '2024-05-01'],
    ['a formula', '<c><f>B1*2</f><v>5</v></c>', '5'],
    ['an uncalculated formula', '<c><f>B1*2</f><v/></c>', '=B1*2'],
    [
      'a format that groups padded digits',
      '<c s="5"><v>12345678905</v></c>',
      '012345678905',
    ],
    ['an error', '<c t="e"><v>#N/A</v></c>', '#N/A'],
    ['a boolean', '<c t="b"><v>1</v></c>', 'TRUE'],
    ['rich text', '<c t="s"><v>0</v></c>', 'Salt & pepper'],
    ['a phonetic reading', '<c t="s"><v>1</v></c>', '緑茶'],
    [
      'escaped characters',
      '<c t="str"><v>&#233;&#127861;&#x20BB7;_x0009_</v></c>',
      'é🍵𠮷\t',
    ],
    ['a namespace prefix', '<x:c><x:v>7</x:v></x:c>', '7'],
  ])('with %s is read as text', (_name, cellXml, expectedText) => {
    expect(readRows(`<row>${cellXml}</row>`)[0].cells).toEqual([expectedText]);
  });

  it('with a formula whose result is empty text is empty', () => {
    expect(readRows('<row><c t="str"><f>B1</f><v></v></c></row>')).toEqual([]);
  });

  it('keeps its address after empty rows and cells', () => {
    expect(
      readRows(
        '<row r="2"><c r="A2" s="1"/></row><row r="5"><c r="AB5"><v>7</v></c></row>',
      ),
    ).toEqual([
      { line: 5, cells: [...Array(27).fill(''), '7'], numberIndexes: [27] },
    ]);
  });
});

describe('a workbook', () => {
  it('has no hidden sheet', () => {
    const bytes = createXlsx(
      { Lists: [[1]], Items: [[2]] },
      {
        'xl/workbook.xml':
          '<sheets><sheet name="Lists" state="hidden" r:id="r0"/><sheet name="A &amp; B" r:id="r1"/></sheets>',
      },
    );
    expect(readBytes(bytes).sheets).toMatchObject([
      { name: 'A & B', rows: [{ cells: ['2'] }] },
    ]);
  });

  it.each([
    [
      'is truncated',
      createXlsx({ Items: [[1]] }).slice(0, -40),
      'damaged or incomplete',
    ],
    [
      'has malformed XML',
      createXlsx({ Items: '<row><c></row>' }),
      'damaged or incomplete',
    ],
    [
      'is another kind of archive',
      zipSync({ 'content.xml': strToU8('<a/>') }),
      'Save it as .xlsx or CSV',
    ],
    [
      'has a value in column 16,384',
      createXlsx({ Items: '<row><c r="XFD1"><v>1</v></c></row>' }),
      '1,000 columns',
    ],
  ])('that %s is rejected', (_name, bytes, expectedReason) => {
    expect(getReadError(bytes)).toContain(expectedReason);
  });

  it('is rejected by its declared size, before it is unpacked', () => {
    const bytes = Buffer.from(
      zipSync({ 'xl/workbook.xml': strToU8('<a/>') }, { level: 0 }),
    );
    // The uncompressed size is at offset 24 of a central directory header.
    bytes.writeUInt32LE(101 * 2 ** 20, bytes.indexOf('PK\x01\x02') + 24);
    expect(getReadError(bytes)).toContain(
      'Unpacked, this workbook is larger than the limit of 100 MB',
    );
  });
});
