import * as fs from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';

import { createNativeFileExporter } from './createNativeFileExporter';
import { createNativeFilePicker } from './createNativeFilePicker';
import { createNativePdfRenderer } from './createNativePdfRenderer';
import { readFileBytes } from './readFileBytes';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/app caches',
  appendFile: jest.fn(),
  read: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => {
  jest.requireActual('react-native').NativeModules.RNDocumentPicker = {};
  return {
    ...jest.requireActual('@react-native-documents/picker'),
    keepLocalCopy: jest.fn(),
    pick: jest.fn(),
  };
});
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const LARGE_CONTENT = Buffer.alloc(600_000, 'abcdefg');
const files = new Map();

beforeEach(() => {
  jest.resetAllMocks();
  files.clear();
  fs.writeFile.mockImplementation(async (filePath, text, encoding) => {
    files.set(filePath, Buffer.from(text, encoding));
  });
  fs.appendFile.mockImplementation(async (filePath, text, encoding) => {
    const existingBytes = files.get(filePath) ?? Buffer.alloc(0);
    // Yields, so that overlapping appends lose data.
    await Promise.resolve();
    files.set(
      filePath,
      Buffer.concat([existingBytes, Buffer.from(text, encoding)]),
    );
  });
  fs.stat.mockImplementation(async filePath => ({
    size: files.get(filePath).length,
  }));
  fs.read.mockImplementation(async (filePath, length, offset, encoding) =>
    files.get(filePath).toString(encoding, offset, offset + length),
  );
  fs.unlink.mockImplementation(async filePath => files.delete(filePath));
});

describe('createNativeFileExporter', () => {
  const EXPORT_PATH = '/app caches/inventory.csv';

  function shareChunks(chunks, signal) {
    return createNativeFileExporter().shareFile(
      {
        name: 'inventory.csv',
        mimeType: 'text/csv',
        chunks,
      },
      signal,
    );
  }

  beforeEach(() => {
    Share.open.mockResolvedValue({ success: true, message: 'OK' });
  });

  it('writes the chunks in order as UTF-8', async () => {
    await shareChunks(['\uFEFFcode\r\n', 'Café\r\n', '緑茶\r\n']);
    expect(files.get(EXPORT_PATH).toString()).toBe(
      '\uFEFFcode\r\nCafé\r\n緑茶\r\n',
    );
  });

  it('writes binary chunks unchanged', async () => {
    await shareChunks(['PK', Uint8Array.of(0x00, 0xff, 0xe9)]);
    expect(files.get(EXPORT_PATH).toString('hex')).toBe('504b00ffe9');
  });

  it('splits a large chunk over several writes', async () => {
    await shareChunks([new Uint8Array(LARGE_CONTENT)]);
    expect(fs.appendFile).toHaveBeenCalledTimes(3);
    expect(files.get(EXPORT_PATH).equals(LARGE_CONTENT)).toBe(true);
  });

  it('joins small chunks into few writes', async () => {
    const chunks = Array.from({ length: 3000 }, (_, index) =>
      `${index},緑茶\r\n`.repeat(10),
    );
    await shareChunks(chunks);
    expect(fs.appendFile).toHaveBeenCalledTimes(2);
    expect(files.get(EXPORT_PATH).toString()).toBe(chunks.join(''));
  });

  it.each([
    ['the only', ['code']],
    ['the first', [new Uint8Array(LARGE_CONTENT)]],
  ])(
    'stops without sharing when aborted during %s write',
    async (_name, chunks) => {
      const controller = new AbortController();
      fs.appendFile.mockImplementation(async () => controller.abort());
      expect(await shareChunks(chunks, controller.signal)).toBe('cancelled');
      expect(fs.appendFile).toHaveBeenCalledTimes(1);
      expect(Share.open).not.toHaveBeenCalled();
    },
  );

  it('truncates an earlier file of the same name', async () => {
    await shareChunks(['first, longer export']);
    await shareChunks(['second']);
    expect(files.get(EXPORT_PATH).toString()).toBe('second');
  });

  it('shares the file URL with its MIME type', async () => {
    await shareChunks(['code']);
    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///app%20caches/inventory.csv',
      type: 'text/csv',
      failOnCancel: false,
    });
  });

  it('resolves to shared when the target confirms', async () => {
    await expect(shareChunks(['code'])).resolves.toBe('shared');
  });

  it('resolves to dismissed without a confirmation', async () => {
    Share.open.mockResolvedValue({ success: false, dismissedAction: true });
    await expect(shareChunks(['code'])).resolves.toBe('dismissed');
  });

  it('rejects without sharing a partly written file', async () => {
    fs.appendFile.mockRejectedValue(new Error('ENOSPC'));
    await expect(shareChunks(['code'])).rejects.toThrow('ENOSPC');
    expect(Share.open).not.toHaveBeenCalled();
  });

  it('rejects when the share sheet fails', async () => {
    Share.open.mockRejectedValue(new Error('not_available'));
    await expect(shareChunks(['code'])).rejects.toThrow('not_available');
  });
});

describe('createNativeFilePicker', () => {
  const WINDOWS_1252_BYTES = [0x43, 0x61, 0x66, 0xe9];
  const COPY_DIRECTORY = '/app caches/4f1c';

  function pickFile(response = {}) {
    pick.mockResolvedValue([
      { uri: 'content://files/7', name: 'master.csv', size: 4, ...response },
    ]);
    return createNativeFilePicker().pickFile();
  }

  function failNextCopy(copyError) {
    keepLocalCopy.mockResolvedValueOnce([{ status: 'error', copyError }]);
  }

  beforeEach(() => {
    keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
      const filePath = `${COPY_DIRECTORY}/${fileName}`;
      files.set(filePath, Buffer.from(WINDOWS_1252_BYTES));
      return [{ status: 'success', localUri: `file://${encodeURI(filePath)}` }];
    });
  });

  it('allows every file type', async () => {
    await pickFile();
    expect(pick).toHaveBeenCalledWith({ type: types.allFiles });
  });

  it('reports the name and size before copying the file', async () => {
    expect(await pickFile()).toMatchObject({
      name: 'master.csv',
      byteCount: 4,
    });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  it('accepts a file without metadata', async () => {
    expect(await pickFile({ name: null, size: null })).toMatchObject({
      name: 'import.csv',
      byteCount: null,
    });
  });

  it('resolves to null when the user cancels', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    await expect(createNativeFilePicker().pickFile()).resolves.toBeNull();
  });

  it('rejects with any other picker error', async () => {
    const error = { code: 'UNABLE_TO_OPEN_FILE_TYPE' };
    pick.mockRejectedValue(error);
    await expect(createNativeFilePicker().pickFile()).rejects.toBe(error);
  });

  it('reads bytes that are not UTF-8 unchanged', async () => {
    const file = await pickFile();
    expect([...(await file.readBytes())]).toEqual(WINDOWS_1252_BYTES);
  });

  it('reads the bytes again after the picked file has moved', async () => {
    const file = await pickFile();
    await file.readBytes();
    failNextCopy('The file does not exist');
    expect([...(await file.readBytes())]).toEqual(WINDOWS_1252_BYTES);
  });

  it('reads an empty file as zero bytes', async () => {
    const file = await pickFile({ size: 0 });
    failNextCopy('No data was copied to the destination file');
    await expect(file.readBytes()).resolves.toHaveLength(0);
  });

  it('rejects when the copy resolves with an error status', async () => {
    const file = await pickFile();
    failNextCopy('Permission denied');
    await expect(file.readBytes()).rejects.toThrow('Permission denied');
  });

  it('removes the local copy after a read', async () => {
    const file = await pickFile();
    await file.readBytes();
    expect(fs.unlink).toHaveBeenCalledWith(COPY_DIRECTORY);
  });

  it('removes the local copy after a failed read', async () => {
    const file = await pickFile();
    fs.read.mockRejectedValue(new Error('EIO'));
    await expect(file.readBytes()).rejects.toThrow('EIO');
    expect(fs.unlink).toHaveBeenCalledWith(COPY_DIRECTORY);
  });

  it('returns the bytes when the local copy cannot be removed', async () => {
    const file = await pickFile();
    fs.unlink.mockRejectedValue(new Error('File does not exist'));
    expect([...(await file.readBytes())]).toEqual(WINDOWS_1252_BYTES);
  });
});

describe('readFileBytes', () => {
  it('joins the chunks of a large file', async () => {
    files.set('/large.csv', LARGE_CONTENT);
    expect(LARGE_CONTENT.equals(await readFileBytes('/large.csv'))).toBe(true);
    expect(fs.read).toHaveBeenCalledTimes(5);
  });

  it('rejects a file that is shorter than its reported size', async () => {
    files.set('/short.csv', Buffer.from('abc'));
    fs.stat.mockResolvedValue({ size: 9 });
    await expect(readFileBytes('/short.csv')).rejects.toThrow('offset 3');
  });
});

describe('createNativePdfRenderer', () => {
  function renderPdf(paperSize) {
    return createNativePdfRenderer().renderPdf({ html: '<p>1</p>', paperSize });
  }

  beforeEach(() => {
    generatePDF.mockImplementation(async () => {
      files.set('/tmp/report.pdf', Buffer.from('%PDF'));
      return { filePath: '/tmp/report.pdf' };
    });
  });

  it.each([
    ['a4', 595, 842],
    ['letter', 612, 792],
  ])(
    'prints on white %s paper without margins',
    async (paperSize, width, height) => {
      await renderPdf(paperSize);
      expect(generatePDF.mock.lastCall[0]).toMatchObject({
        html: '<p>1</p>',
        width,
        height,
        padding: 0,
        bgColor: '#FFFFFF',
      });
    },
  );

  it('returns the bytes and removes the temporary file', async () => {
    expect(Buffer.from(await renderPdf('a4')).toString()).toBe('%PDF');
    expect(files.size).toBe(0);
  });
});
