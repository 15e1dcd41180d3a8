export function createPickedFile(text, encoding = 'utf8') {
  const bytes = new Uint8Array(Buffer.from(text, encoding));
  return {
    name: 'store.csv',
    byteCount: bytes.length,
    readBytes: jest.fn(async () => bytes),
  };
}
