import fc from 'fast-check';
import { strToU8, unzipSync, Zip, ZipPassThrough, zipSync } from 'fflate';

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

/** Of the uncompressed size, in a central directory header. */
const SIZE_OFFSET = 24;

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

  it('can hold the markup of a cell as text', () => {
    const text = '<c r="B1"><v>7</v></c>';
    expect(
      readRows(`<row><c t="str"><v><![CDATA[${text}]]></v></c></row>`)[0].cells,
    ).toEqual([text]);
  });

  it('is the same on the fast path as from the XML parser', () => {
    const cellArbitrary = fc.constantFrom(
      '><v>2.4900000000000002</v></c>',
      ' s="1" t="n"><v>12345678905</v></c>',
      ' t="n" s="2"><v>45413</v></c>',
      ' t="s"><v>1</v></c>',
      ' t="b"><v>0</v></c>',
      ' t="str"><v>A &amp; B</v></c>',
      ' t="inlineStr"><is><t xml:space="preserve"> 茶_x0009_</t></is></c>',
      '><f>B1</f><v>5</v></c>',
      '><v></v></c>',
      ' s="3"/>',
    );
    fc.assert(
      fc.property(
        fc.array(fc.array(cellArbitrary, { maxLength: 4 }), { minLength: 1 }),
        rows => {
          // 600 rows span several chunks.
          const xml = Array.from({ length: 600 }, (_, index) => {
            const line = index * 2 + 1;
            const cells = rows[index % rows.length].map(
              (cell, columnIndex) =>
                `<c r="${['A', 'C', 'D', 'AA'][columnIndex]}${line}"${cell}`,
            );
            return `<row r="${line}" ht="15"${cells.length > 0 ? `>${cells.join('')}</row>` : '/>'}`;
          }).join('');
          expect(readRows(xml)).toEqual(readRows(`<!-- -->${xml}`));
        },
      ),
      { numRuns: 15 },
    );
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

  it('can have data that contains the signature of a ZIP header', () => {
    const chunks = [];
    const archive = new Zip((_error, chunk) => chunks.push(chunk));
    const parts = unzipSync(createXlsx({ Items: [['PK\x07\x08']] }));
    for (const [path, bytes] of Object.entries(parts)) {
      const file = new ZipPassThrough(path);
      archive.add(file);
      file.push(bytes, true);
    }
    archive.end();
    expect(
      readBytes(new Uint8Array(Buffer.concat(chunks))).sheets[0].rows[0].cells,
    ).toEqual(['PK\x07\x08']);
  });

  it.each([10, 10_000])(
    'is rejected when a part does not have its declared %d bytes',
    size => {
      const bytes = Buffer.from(createXlsx({ Items: [[1]] }));
      bytes.writeUInt32LE(size, bytes.indexOf('PK\x01\x02') + SIZE_OFFSET);
      expect(getReadError(bytes)).toContain('damaged or incomplete');
    },
  );

  it('is rejected by its declared size, before it is unpacked', () => {
    const bytes = Buffer.from(
      zipSync({ 'xl/workbook.xml': strToU8('<a/>') }, { level: 0 }),
    );
    bytes.writeUInt32LE(
      101 * 2 ** 20,
      bytes.indexOf('PK\x01\x02') + SIZE_OFFSET,
    );
    expect(getReadError(bytes)).toContain(
      'Unpacked, this workbook is larger than the limit of 100 MB',
    );
  });
});
