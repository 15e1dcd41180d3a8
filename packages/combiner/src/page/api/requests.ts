import { createMessage } from '@shelftally/data/i18n/message';
import { InputError } from '@shelftally/data/InputError';

import { parseApiJson } from '../../apiJson';
import type { ApiErrorBody } from '../../server/sendApiError';
import { FormError } from '../../visit/FormError';

/** @throws InputError with the server's reason. */
async function sendRequest(
  path: string,
  init?: RequestInit,
): Promise<Response> {
  const response = await fetch(`/api/${path}`, init).catch(() => {
    throw new InputError(createMessage('combinerPage.errors.notAnswering'));
  });
  if (!response.ok) {
    const { reason, fieldErrors } = parseApiJson<ApiErrorBody>(
      await response.text(),
    );
    throw fieldErrors ? new FormError(fieldErrors) : new InputError(reason);
  }
  return response;
}

export async function getJson<Result>(path: string): Promise<Result> {
  const response = await sendRequest(path);
  return parseApiJson(await response.text());
}

export async function putJson(path: string, body: unknown): Promise<void> {
  await sendRequest(path, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
}

export async function postFile<Result>(
  path: string,
  file: File,
): Promise<Result> {
  // A browser cannot read a file that changed after it was chosen.
  const body = await file.arrayBuffer().catch(() => {
    throw new InputError(createMessage('combinerPage.errors.fileChanged'));
  });
  const response = await sendRequest(path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/octet-stream' },
    body,
  });
  return parseApiJson(await response.text());
}

/** Unlike a plain link, this lets the page show why an export was rejected. */
export async function downloadFile(path: string): Promise<void> {
  const response = await sendRequest(path);
  const disposition = response.headers.get('Content-Disposition') ?? '';
  saveFile(
    /filename="(.+)"/.exec(disposition)?.[1] ?? '',
    await response.blob(),
  );
}

export function saveFile(fileName: string, content: Blob): void {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(content);
  link.click();
  URL.revokeObjectURL(link.href);
}
