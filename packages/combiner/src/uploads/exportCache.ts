// A parsed export in columns, which a start reads in a third of the time of the
// export itself. A cache file that is missing, damaged or stale is ignored.

import { createHash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { constants, gunzipSync, gzip } from 'node:zlib';

import type { JsonExportHeader } from '@shelftally/data/exports/formatJsonExport';
import type { CountRecord, Location } from '@shelftally/data/schema';

import type { JsonExport } from './parseUpload';

/** Change it when `CachedExport` changes, or what `parseExport` returns for a file. */
const CACHE_VERSION = '1';

interface CachedExport extends JsonExportHeader {
  sourceDigest: string;
  runs: RecordRun[];
}

/** Consecutive records of one location. */
interface RecordRun extends Location {
  codes: string[];
  quantities: number[];
  /** Each `createdAt` minus that of the export's previous record. */
  timeDeltas: number[];
}

/** The export must be the result of parsing `sourceBytes`. */
export async function writeExportCache(
  cachePath: string,
  sourceBytes: Buffer,
  { deviceId, exportedAt, mode, entries }: JsonExport,
): Promise<void> {
  const cachedExport: CachedExport = {
    sourceDigest: digestSource(sourceBytes),
    deviceId,
    exportedAt,
    mode,
    runs: encodeRuns(entries),
  };
  const bytes = await promisify(gzip)(JSON.stringify(cachedExport), {
    level: constants.Z_BEST_SPEED,
  });
  await mkdir(path.dirname(cachePath), { recursive: true });
  await writeFile(cachePath, bytes);
}

/** Resolves to `parseExport(sourceBytes)`, or to undefined when the file does not hold that. */
export async function readExportCache(
  cachePath: string,
  sourceBytes: Buffer,
): Promise<JsonExport | undefined> {
  try {
    // The checksum of gzip reveals a damaged file.
    const text = gunzipSync(await readFile(cachePath)).toString();
    const { sourceDigest, runs, ...header }: CachedExport = JSON.parse(text);
    return sourceDigest === digestSource(sourceBytes)
      ? { ...header, entries: decodeRuns(runs) }
      : undefined;
  } catch {
    return undefined;
  }
}

function digestSource(sourceBytes: Buffer): string {
  return createHash('sha256')
    .update(CACHE_VERSION)
    .update(sourceBytes)
    .digest('hex');
}

function encodeRuns(records: readonly CountRecord[]): RecordRun[] {
  const runs: RecordRun[] = [];
  let previousTime = 0;
  for (const { area, section, code, quantity, createdAt } of records) {
    let run = runs.at(-1);
    if (run?.area !== area || run.section !== section) {
      run = { area, section, codes: [], quantities: [], timeDeltas: [] };
      runs.push(run);
    }
    run.codes.push(code);
    run.quantities.push(quantity);
    run.timeDeltas.push(createdAt - previousTime);
    previousTime = createdAt;
  }
  return runs;
}

function decodeRuns(runs: RecordRun[]): CountRecord[] {
  const records: CountRecord[] = [];
  let createdAt = 0;
  for (const { area, section, codes, quantities, timeDeltas } of runs) {
    codes.forEach((code, index) => {
      const quantity = quantities[index] ?? 0;
      createdAt += timeDeltas[index] ?? 0;
      records.push({ area, section, code, quantity, createdAt });
    });
  }
  return records;
}
