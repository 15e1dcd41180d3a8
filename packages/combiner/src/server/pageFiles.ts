import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { FastifyInstance } from 'fastify';

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css; charset=utf-8',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.svg': 'image/svg+xml',
};

/** The built page: each file's content by its name. */
export type PageFiles = ReadonlyMap<string, Buffer>;

export async function readPageFiles(directory: string): Promise<PageFiles> {
  const pageFiles = new Map<string, Buffer>();
  for (const fileName of await readdir(directory)) {
    pageFiles.set(fileName, await readFile(path.join(directory, fileName)));
  }
  return pageFiles;
}

export function addPageFileRoutes(
  server: FastifyInstance,
  pageFiles: PageFiles,
): void {
  for (const [fileName, content] of pageFiles) {
    const contentType = CONTENT_TYPES[path.extname(fileName)];
    server.get(
      fileName === 'index.html' ? '/' : `/${fileName}`,
      (_request, reply) =>
        reply.type(contentType ?? 'application/octet-stream').send(content),
    );
  }
}
