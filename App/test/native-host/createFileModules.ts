import path from 'node:path/posix';

import { createConstantsModule } from './createCoreModules';
import type { Device } from './createDevice';
import type { EventLoop } from './createEventLoop';

// The space checks that the adapters encode and decode file URLs.
const CACHES_DIRECTORY = '/app caches';

/** The modules of the libraries that store, pick, print and share. */
export function createFileModules(
  device: Device,
  { createAsyncMethod }: EventLoop,
) {
  const { files, storedValues } = device;

  function createFileMethod<Args extends unknown[], Result>(
    method: (...args: Args) => Result,
  ) {
    return createAsyncMethod((...args: Args) => {
      const result = method(...args);
      device.fileCallTimesMs.push(performance.now());
      return result;
    });
  }

  function checkFreeSpace() {
    if (device.isDiskFull) throw new Error('ENOSPC: no space left on device');
  }

  function getChunks(filePath: string) {
    const chunks = files.get(filePath);
    if (!chunks) throw new Error(`ENOENT: no such file ${filePath}`);
    return chunks;
  }

  /** Copies nothing for a file of one chunk, so that a benchmark times only the app. */
  function readFile(filePath: string) {
    const chunks = getChunks(filePath);
    return chunks.length === 1 ? (chunks[0] as Buffer) : Buffer.concat(chunks);
  }

  function writeFile(filePath: string, bytes: Buffer) {
    checkFreeSpace();
    files.set(filePath, [bytes]);
  }

  function getPickedFile() {
    if (device.pickedFile) return device.pickedFile;
    throw Object.assign(new Error('The picker was cancelled'), {
      code: 'OPERATION_CANCELED',
    });
  }

  return {
    RNAsyncStorage: {
      getKeys: createAsyncMethod(() => [...storedValues.keys()]),
      getValues: createAsyncMethod((_database: string, keys: string[]) =>
        keys.map(key => ({ key, value: storedValues.get(key) ?? null })),
      ),
      setValues: createAsyncMethod(
        (_database: string, entries: { key: string; value: string }[]) => {
          checkFreeSpace();
          entries.forEach(({ key, value }) => storedValues.set(key, value));
        },
      ),
      removeValues: createAsyncMethod((_database: string, keys: string[]) =>
        keys.forEach(key => storedValues.delete(key)),
      ),
    },

    ReactNativeFs: {
      ...createConstantsModule({ CachesDirectoryPath: CACHES_DIRECTORY }),
      stat: createFileMethod((filePath: string) => ({
        size: readFile(filePath).length,
      })),
      read: createFileMethod(
        (filePath: string, length: number, offset: number) =>
          readFile(filePath).toString('base64', offset, offset + length),
      ),
      writeFile: createFileMethod((filePath: string, base64: string) =>
        writeFile(filePath, Buffer.from(base64, 'base64')),
      ),
      appendFile: createFileMethod((filePath: string, base64: string) => {
        checkFreeSpace();
        getChunks(filePath).push(Buffer.from(base64, 'base64'));
      }),
      unlink: createFileMethod((pathPrefix: string) => {
        for (const filePath of files.keys()) {
          if (filePath.startsWith(pathPrefix)) files.delete(filePath);
        }
      }),
    },

    RNDocumentPicker: {
      pick: createAsyncMethod(() => {
        const { name, bytes } = getPickedFile();
        return [
          {
            uri: 'content://files/1',
            name,
            size: bytes.length,
            type: 'text/plain',
          },
        ];
      }),
      keepLocalCopy: createAsyncMethod(
        (options: { files: [{ fileName: string }] }) => {
          const filePath = `${CACHES_DIRECTORY}/copy/${options.files[0].fileName}`;
          writeFile(filePath, getPickedFile().bytes);
          return [
            { status: 'success', localUri: `file://${encodeURI(filePath)}` },
          ];
        },
      ),
    },

    // There is no web view, so the file holds the HTML itself.
    HtmlToPdf: {
      convert: createAsyncMethod(({ html }: { html: string }) => {
        const filePath = `${CACHES_DIRECTORY}/printed.pdf`;
        writeFile(filePath, Buffer.from(html));
        return { filePath };
      }),
    },

    RNShare: {
      ...createConstantsModule({}),
      isBase64File: createAsyncMethod(() => false),
      // On iOS the library passes `urls`.
      open: createAsyncMethod(
        (options: { url: string } | { urls: [string] }) => {
          const url = 'urls' in options ? options.urls[0] : options.url;
          const filePath = decodeURIComponent(new URL(url).pathname);
          if (device.isShareDismissed) return { success: false };
          device.sharedFiles.push({
            name: path.basename(filePath),
            bytes: readFile(filePath),
          });
          return { success: true };
        },
      ),
    },
  };
}
