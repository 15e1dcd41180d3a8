import type { Services } from '@app/services/Services';

import { getErrorLog } from './errorLog';

/** Opens the share sheet on the log as a text file. Rejects when the write fails. */
export async function shareErrorLog(services: Services): Promise<void> {
  const records = await getErrorLog(services).readRecords();
  await services.fileExporter.shareFile({
    name: 'shelftally_log.txt',
    mimeType: 'text/plain',
    chunks: [
      `Shelftally ${services.deviceInfoProvider.getAppVersion()}\n`,
      ...records.map(
        ({ timestamp, operation, error }) =>
          `${new Date(timestamp).toISOString()} ${operation}: ${error}\n`,
      ),
    ],
  });
}
