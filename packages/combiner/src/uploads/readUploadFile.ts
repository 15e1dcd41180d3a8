import { readFile, stat } from 'node:fs/promises';

import { checkUploadSize } from './uploadLimit';

export async function readUploadFile(filePath: string): Promise<Buffer> {
  checkUploadSize((await stat(filePath)).size);
  return readFile(filePath);
}
