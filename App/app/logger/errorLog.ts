import { weakMapMemoize } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { KeyValueStore } from '@app/services/KeyValueStore';
import type { Services } from '@app/services/Services';

import { redactError } from './redactError';

export const MAX_LOG_RECORDS = 100;
export const LOG_KEY = 'log';

const recordsSchema = z.array(
  z.object({ timestamp: z.int(), operation: z.string(), error: z.string() }),
);
export type LogRecord = z.infer<typeof recordsSchema>[number];

/** The latest errors. They stay on the device unless the user shares them. */
export interface ErrorLog {
  /** `operation` is a fixed technical name, such as `export`, and holds no user data. */
  logError(operation: string, error: unknown): void;
  /** Resolves to the records, oldest first. Never rejects. */
  readRecords(): Promise<LogRecord[]>;
}

/** Returns the one log of `services`. It needs no store, so it works before one opens. */
export const getErrorLog = weakMapMemoize(
  ({ keyValueStore }: Services): ErrorLog => {
    let latestRecords = readStoredRecords(keyValueStore).catch(() => []);

    async function appendRecord(
      records: LogRecord[],
      record: LogRecord,
    ): Promise<LogRecord[]> {
      const nextRecords = [...records, record].slice(-MAX_LOG_RECORDS);
      // On a full disk the records stay in memory, and the next error stores them.
      await keyValueStore
        .setMany({ [LOG_KEY]: JSON.stringify(nextRecords) })
        .catch(() => {});
      return nextRecords;
    }

    return {
      logError(operation, error) {
        const record = {
          timestamp: Date.now(),
          operation,
          error: redactError(error),
        };
        latestRecords = latestRecords.then(records =>
          appendRecord(records, record),
        );
      },
      readRecords: () => latestRecords,
    };
  },
);

async function readStoredRecords(
  keyValueStore: KeyValueStore,
): Promise<LogRecord[]> {
  const values = await keyValueStore.getMany([LOG_KEY]);
  return recordsSchema.parse(JSON.parse(values[LOG_KEY] ?? '[]'));
}
