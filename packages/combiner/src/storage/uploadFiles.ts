import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import dayjs from 'dayjs';

import type { DisplayText } from '@shelftally/data/i18n/message';

import { getErrorReason } from '../errors';
import { readExportCache, writeExportCache } from '../uploads/exportCache';
import { parseExport, parseUpload, type Upload } from '../uploads/parseUpload';
import { readUploadFile } from '../uploads/readUploadFile';
import {
  getArrival,
  type ReceivedUpload,
  type UploadHeader,
} from '../uploads/receivedUpload';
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

function getCachePath(directory: string, fileName: string): string {
  return path.join(directory, 'cache', `${fileName}.gz`);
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
    const { id, fileName } = header;
    return this.#readFile(fileName, async filePath => {
      const bytes = await readUploadFile(filePath);
      const cachePath = getCachePath(this.#directory, fileName);
      const jsonExport =
        (await readExportCache(cachePath, bytes)) ?? parseExport(bytes);
      return { ...jsonExport, id, ...getArrival(header) };
    });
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

/** Keeps a cache file for each latest upload. Never rejects: a start only takes longer without one. */
export async function updateUploadCache(
  directory: string,
  added: { upload: Upload; bytes: Buffer; fileName: string },
  latestNames: string[],
  previousNames: string[],
): Promise<void> {
  const { upload, bytes, fileName } = added;
  await Promise.allSettled([
    latestNames.includes(fileName) &&
      writeExportCache(getCachePath(directory, fileName), bytes, upload),
    ...previousNames
      .filter(name => !latestNames.includes(name))
      .map(name => rm(getCachePath(directory, name))),
  ]);
}
