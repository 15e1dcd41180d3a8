import {
  checkMasterFileSize,
  decodeMasterFile,
  EncodingError,
  MASTER_ENCODINGS,
} from './decodeMasterFile';

const createBytes = (text, encoding = 'latin1') =>
  Uint8Array.from(Buffer.from(text, encoding));

describe('decodeMasterFile', () => {
  it.each([
    ['utf-8', createBytes('\ufeffCafé', 'utf8'), 'Café'],
    ['utf-16le', createBytes('\ufeffCafé', 'utf16le'), 'Café'],
    ['windows-1252', createBytes('Caf\xe9 \x80'), 'Café €'],
    ['shift_jis', createBytes('\x82\xa8\x92\x83'), 'お茶'],
  ])('decodes %s', (encoding, bytes, expectedText) => {
    expect(decodeMasterFile(bytes, encoding)).toBe(expectedText);
  });

  it.each(MASTER_ENCODINGS)('has a decoder for %s', encoding => {
    expect(decodeMasterFile(createBytes('ab'), encoding)).not.toBe('');
  });

  it.each([
    ['Windows-1252', createBytes('Caf\xe9,1'), 'utf-8'],
    ['UTF-16 with a BOM', createBytes('\ufeff1,Milk', 'utf16le'), 'utf-8'],
    ['UTF-16 without a BOM', createBytes('1,Milk', 'utf16le'), 'utf-8'],
    ['UTF-8 with a BOM', createBytes('\ufeff1,Milk', 'utf8'), 'windows-1252'],
  ])(
    'throws an EncodingError for %s in another encoding',
    (_name, bytes, encoding) => {
      expect(() => decodeMasterFile(bytes, encoding)).toThrow(EncodingError);
    },
  );

  it('removes NUL padding', () => {
    expect(decodeMasterFile(createBytes('1,Milk\0\0\0,2'), 'utf-8')).toBe(
      '1,Milk,2',
    );
  });

  it.each([
    ['xlsx', 'PK\x03\x04\x14'],
    ['xls', '\xd0\xcf\x11\xe0\xa1'],
    ['PDF', '%PDF-1.7'],
  ])('rejects the %s format', (_name, content) => {
    expect(() =>
      decodeMasterFile(createBytes(content), 'windows-1252'),
    ).toThrow('Save it as CSV first');
  });
});

describe('checkMasterFileSize', () => {
  it('accepts exactly 100 MB', () => {
    expect(() => checkMasterFileSize(100 * 2 ** 20)).not.toThrow();
  });

  it('names the limit for a larger file', () => {
    expect(() => checkMasterFileSize(100 * 2 ** 20 + 1)).toThrow('100 MB');
  });
});
