import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import dayjs from 'dayjs';

import type { DisplayText } from '@shelftally/data/i18n/message';

import { getErrorReason } from '../errors';
import { parseExport, parseUpload } from '../uploads/parseUpload';
import { readUploadFile } from '../uploads/readUploadFile';
import type { ReceivedUpload, UploadHeader } from '../uploads/receivedUpload';
import { writeFileDurably } from './writeFileDurably';

// Files that start with a dot are metadata, such as the `._*` files of macOS.
const UPLOAD_FILE_NAME = /^[^.].*\.json$/i;

export interface DamagedFile {
  fileName: string;
  reason: DisplayText;
}

function getUploadPath(directory: string, fileName = ''): string {
  return path.join(directory, 'uploads', fileName);
}

/** Creates the subdirectory if necessary. */
export async function listUploadFileNames(
  directory: string,
): Promise<string[]> {
  await mkdir(getUploadPath(directory), { recursive: true });
  const fileNames = await readdir(getUploadPath(directory));
  return fileNames.filter(fileName => UPLOAD_FILE_NAME.test(fileName)).sort();
}

/** Reads a directory's uploads. A read that fails returns undefined, and adds to `damagedFiles`. */
export class UploadReader {
  readonly damagedFiles: DamagedFile[] = [];
  readonly #directory: string;

  constructor(directory: string) {
    this.#directory = directory;
  }

  readIndexedUpload(header: UploadHeader): Promise<ReceivedUpload | undefined> {
    const { id, fileName, source, receivedAt, inventoryId } = header;
    return this.#readFile(fileName, async filePath => ({
      ...parseExport(await readUploadFile(filePath)),
      id,
      fileName,
      source,
      receivedAt,
      inventoryId,
    }));
  }

  readUnindexedUpload(fileName: string): Promise<ReceivedUpload | undefined> {
    return this.#readFile(fileName, async filePath => ({
      ...parseUpload(await readUploadFile(filePath)),
      fileName,
      source: 'file',
      receivedAt: (await stat(filePath)).mtime.getTime(),
    }));
  }

  async #readFile(
    fileName: string,
    readUpload: (filePath: string) => Promise<ReceivedUpload>,
  ): Promise<ReceivedUpload | undefined> {
    try {
      return await readUpload(getUploadPath(this.#directory, fileName));
    } catch (error) {
      this.damagedFiles.push({ fileName, reason: getErrorReason(error) });
      return undefined;
    }
  }
}

/** The name contains no uploaded text. */
export function createUploadFileName(): string {
  return `${dayjs().format('YYYYMMDD_HHmmss')}_${randomUUID()}.json`;
}

export function writeUploadFile(
  directory: string,
  fileName: string,
  bytes: Uint8Array,
): Promise<void> {
  return writeFileDurably(getUploadPath(directory, fileName), bytes);
}

/** Never rejects: a file that remains is indexed by the next start, and changes no total. */
export async function removeUploadFiles(
  directory: string,
  fileNames: string[],
): Promise<void> {
  await Promise.allSettled(
    fileNames.map(fileName => rm(getUploadPath(directory, fileName))),
  );
}
