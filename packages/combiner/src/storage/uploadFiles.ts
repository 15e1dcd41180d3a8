import { randomUUID } from 'node:crypto';
import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import dayjs from 'dayjs';

import { getErrorMessage } from '../errors';
import type { Upload } from '../uploads/parseUpload';
import { readUploadFile } from '../uploads/readUploadFile';
import { writeFileDurably } from './writeFileDurably';

const SUBDIRECTORY_NAME = 'uploads';

// Files that start with a dot are metadata, such as the `._*` files of macOS.
const UPLOAD_FILE_NAME = /^[^.].*\.json$/i;

export interface DamagedFile {
  fileName: string;
  reason: string;
}

export interface UploadFiles {
  uploads: readonly Upload[];
  damagedFiles: readonly DamagedFile[];
}

/** Reads the stored uploads, or creates their subdirectory. */
export async function openUploadFiles(directory: string): Promise<UploadFiles> {
  const uploadDirectory = path.join(directory, SUBDIRECTORY_NAME);
  await mkdir(uploadDirectory, { recursive: true });
  const uploads: Upload[] = [];
  const damagedFiles: DamagedFile[] = [];
  for (const fileName of await readdir(uploadDirectory)) {
    if (!UPLOAD_FILE_NAME.test(fileName)) continue;
    try {
      const upload = await readUploadFile(path.join(uploadDirectory, fileName));
      if (upload.entries.length > 0) uploads.push(upload);
    } catch (error) {
      damagedFiles.push({ fileName, reason: getErrorMessage(error) });
    }
  }
  return { uploads, damagedFiles };
}

/** Stores the bytes under a new name, which contains no uploaded text. */
export function writeUploadFile(
  directory: string,
  bytes: Uint8Array,
): Promise<void> {
  const fileName = `${dayjs().format('YYYYMMDD_HHmmss')}_${randomUUID()}.json`;
  const filePath = path.join(directory, SUBDIRECTORY_NAME, fileName);
  return writeFileDurably(filePath, bytes);
}
