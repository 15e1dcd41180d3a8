import {
  appendFile,
  CachesDirectoryPath,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { toBase64 } from '@exodus/bytes/base64.js';
import Share from 'react-native-share';

import type { FileExporter } from '../FileExporter';

const WRITE_CHUNK_BYTES = 256 * 1024;

export function createNativeFileExporter(): FileExporter {
  return {
    async shareFile({ name, mimeType, chunks }, signal) {
      // The library's Android FileProvider exposes no other private directory.
      // The system evicts the file: a share target can read it after `open`.
      const filePath = `${CachesDirectoryPath}/${name}`;
      // Truncates an earlier file of the same name.
      await writeFile(filePath, '', 'base64');
      for (const base64 of encodeChunks(chunks)) {
        if (signal?.aborted) break;
        await appendFile(filePath, base64, 'base64');
      }
      if (signal?.aborted) return 'cancelled';

      const { success } = await Share.open({
        url: `file://${encodeURI(filePath)}`,
        type: mimeType,
        failOnCancel: false,
      });
      // On Android `success` needs RESULT_OK from the target activity. A target
      // that sets no result is indistinguishable from a dismissed share sheet.
      return success ? 'shared' : 'dismissed';
    },
  };
}

/** The library encodes text with the `buffer` polyfill, which is 20 times slower on Hermes. */
function* encodeChunks(
  chunks: readonly (string | Uint8Array)[],
): Generator<string> {
  const encoder = new TextEncoder();
  // Each write opens the file on a native thread, so small chunks share one.
  const buffer = new Uint8Array(WRITE_CHUNK_BYTES);
  let byteCount = 0;
  for (const chunk of chunks) {
    let bytes = typeof chunk === 'string' ? encoder.encode(chunk) : chunk;
    while (byteCount + bytes.length >= buffer.length) {
      const freeByteCount = buffer.length - byteCount;
      buffer.set(bytes.subarray(0, freeByteCount), byteCount);
      yield toBase64(buffer);
      bytes = bytes.subarray(freeByteCount);
      byteCount = 0;
    }
    buffer.set(bytes, byteCount);
    byteCount += bytes.length;
  }
  if (byteCount > 0) yield toBase64(buffer.subarray(0, byteCount));
}
