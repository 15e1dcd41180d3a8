import { read, stat } from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';

const READ_CHUNK_BYTES = 128 * 1024;

/**
 * Reads in chunks, because `readFile` holds the whole file as base64 in
 * Android's heap, and decoding that would block the JavaScript thread.
 */
export async function readFileBytes(filePath: string): Promise<Uint8Array> {
  // On Android `read` rejects at the end of the file, so `size` ends the loop.
  const { size } = await stat(filePath);
  const bytes = new Uint8Array(size);
  let offset = 0;
  while (offset < size) {
    const chunk = fromBase64(
      await read(filePath, READ_CHUNK_BYTES, offset, 'base64'),
    );
    if (chunk.length === 0) {
      throw new Error(`File ended at offset ${offset}; expected ${size} bytes`);
    }
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
