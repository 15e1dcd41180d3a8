import { readFile, stat } from 'node:fs/promises';

import { InputError } from '@shelftally/data/InputError';

import { parseUpload, type Upload } from './parseUpload';
import { MAX_UPLOAD_BYTES, UPLOAD_LIMIT_MESSAGE } from './uploadLimit';

export async function readUploadFile(filePath: string): Promise<Upload> {
  const { size } = await stat(filePath);
  if (size > MAX_UPLOAD_BYTES) throw new InputError(UPLOAD_LIMIT_MESSAGE);
  return parseUpload(await readFile(filePath));
}
