import { runToCompletion } from '../batchJob';
import { EncodingError, TEXT_ENCODINGS } from './decodeText';
import { MAX_FILE_BYTES } from './limits';
import { listEncodingSamples } from './listEncodingSamples';
import { getReadError, readBytes } from './test/readBytes';

const createBytes = (text, encoding = 'latin1') =>
  Uint8Array.from(Buffer.from(text, encoding));

describe('text', () => {
  it.each([
    ['utf-8', createBytes('Café', 'utf8'), 'Café'],
    ['utf-16le', createBytes('Café', 'utf16le'), 'Café'],
    ['windows-1252', createBytes('Caf\xe9 \x80'), 'Café €'],
    ['shift_jis', createBytes('\x82\xa8\x92\x83'), 'お茶'],
  ])('is decoded from %s', (encoding, bytes, expectedText) => {
    expect(readBytes(bytes, encoding).text).toBe(expectedText);
  });

  it.each(TEXT_ENCODINGS)('has a decoder for %s', encoding => {
    expect(readBytes(createBytes('ab'), encoding).text).not.toBe('');
  });

  it.each(['utf-8', 'utf-16le'])(
    'with the BOM of %s ignores the chosen encoding',
    encoding => {
      expect(
        readBytes(createBytes('\ufeffCafé', encoding), 'windows-1252'),
      ).toMatchObject({ text: 'Café', encoding, hasBom: true });
    },
  );

  it('keeps a character that spans two chunks', () => {
    const text = '茶茶,\n'.repeat(30_000).slice(1);
    expect(readBytes(createBytes(`a${text}`, 'utf8')).text).toBe(`a${text}`);
  });

  it.each([
    ['Windows-1252', createBytes('Caf\xe9,1')],
    ['UTF-16 without a BOM', createBytes('1,Milk', 'utf16le')],
    ['a truncated character', createBytes('Caf\xc3')],
  ])('is not UTF-8 with %s', (_name, bytes) => {
    expect(() => readBytes(bytes)).toThrow(EncodingError);
  });

  it('loses its NUL padding', () => {
    expect(readBytes(createBytes('1,Milk\0\0\0,2')).text).toBe('1,Milk,2');
  });
});

describe('a file', () => {
  it.each([
    ['.xls', '\xd0\xcf\x11\xe0\xa1'],
    ['PDF', '%PDF-1.7'],
  ])('in the %s format is rejected by name', (name, content) => {
    expect(getReadError(createBytes(content))).toContain(name);
  });

  it('over the size limit is rejected', () => {
    expect(getReadError(new Uint8Array(MAX_FILE_BYTES + 1))).toContain(
      '100 MB',
    );
  });
});

describe('listEncodingSamples', () => {
  const listSamples = bytes => runToCompletion(listEncodingSamples(bytes));

  it('decodes the first row that is not ASCII', () => {
    const bytes = createBytes(
      `${'1,Tea,2\n'.repeat(10_000)}2,\xd7\xe0\xe9,3\n3,Jam,1`,
    );
    expect(listSamples(bytes)).toEqual(
      expect.arrayContaining([
        { encoding: 'windows-1251', sample: '2,Чай,3' },
        { encoding: 'windows-1252', sample: '2,×àé,3' },
      ]),
    );
  });

  it.each(['utf-8', 'utf-16le', 'shift_jis'])(
    'omits %s for a row in Windows-1252',
    encoding => {
      expect(
        listSamples(createBytes('1,Caf\xe9,2')).map(sample => sample.encoding),
      ).not.toContain(encoding);
    },
  );

  it('offers UTF-16 for text with a NUL after each letter', () => {
    expect(listSamples(createBytes('1,Tea,2\n2,Jam,3', 'utf16le'))[0]).toEqual({
      encoding: 'utf-16le',
      sample: '1,Tea,2',
    });
  });
});
