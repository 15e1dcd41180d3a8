import { unlink } from '@dr.pogodin/react-native-fs';
import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';

import type { FilePicker, PickedFile } from '../FilePicker';
import { readFileBytes } from './readFileBytes';

// A provider's display name can be null or contain a path separator.
const LOCAL_COPY_NAME = 'import.csv';

export function createNativeFilePicker(): FilePicker {
  return {
    async pickFile() {
      try {
        // Providers disagree on the MIME type of CSV, so none is filtered out.
        const [response] = await pick({ type: types.allFiles });
        return createPickedFile(response);
      } catch (error) {
        if (
          isErrorWithCode(error) &&
          error.code === errorCodes.OPERATION_CANCELED
        ) {
          return null;
        }
        throw error;
      }
    },
  };
}

function createPickedFile(response: DocumentPickerResponse): PickedFile {
  let bytesPromise: Promise<Uint8Array> | undefined;
  return {
    name: response.name ?? LOCAL_COPY_NAME,
    byteCount: response.size,
    // On iOS `keepLocalCopy` moves the picked file, so it succeeds only once.
    readBytes: () => (bytesPromise ??= readLocalCopy(response)),
  };
}

async function readLocalCopy({
  uri,
  size,
}: DocumentPickerResponse): Promise<Uint8Array> {
  const [localCopy] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (localCopy.status === 'error') {
    // On Android `keepLocalCopy` reports an empty file as a failed copy.
    if (size === 0) return new Uint8Array();
    throw new Error(`Could not copy ${uri}: ${localCopy.copyError}`);
  }

  const filePath = decodeURIComponent(
    localCopy.localUri.replace('file://', ''),
  );
  try {
    return await readFileBytes(filePath);
  } finally {
    // Each copy has its own directory. If `unlink` fails, the system evicts it.
    const directoryPath = filePath.slice(0, filePath.lastIndexOf('/'));
    await unlink(directoryPath).catch(() => undefined);
  }
}
