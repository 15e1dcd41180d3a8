import type { Services } from '@app/services/Services';

import { getErrorLog } from './errorLog';

/** Opens the share sheet on the log as a text file. Logs a failure, and resolves to false. */
export async function shareErrorLog(services: Services): Promise<boolean> {
  const errorLog = getErrorLog(services);
  try {
    const records = await errorLog.readRecords();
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
    return true;
  } catch (error) {
    errorLog.logError('share log', error);
    return false;
  }
}
