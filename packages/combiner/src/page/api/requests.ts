import { parseApiJson } from '../../apiJson';

/** @throws Error with a message for the user. */
async function sendRequest(
  path: string,
  init?: RequestInit,
): Promise<Response> {
  const response = await fetch(`/api/${path}`, init).catch(() => {
    throw new Error(
      'The combiner is not answering. Start it again; everything that it received is saved.',
    );
  });
  if (!response.ok) {
    const { message }: { message: string } = await response.json();
    throw new Error(message);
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
    throw new Error('This file has changed or moved. Choose it again.');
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
  const link = document.createElement('a');
  link.download = /filename="(.+)"/.exec(disposition)?.[1] ?? '';
  link.href = URL.createObjectURL(await response.blob());
  link.click();
  URL.revokeObjectURL(link.href);
}
