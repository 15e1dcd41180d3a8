import { formatEntryCount } from '@app/format/counts';
import type { Level } from '@app/theme/levels';

import type { SendResult } from './thunks';

interface ResultDescription {
  level: Level;
  title: string;
  message?: string;
}

export function describeSendResult(result: SendResult): ResultDescription {
  switch (result.status) {
    case 'delivered':
      return result.entryCount > 0
        ? {
            level: 'success',
            title: `Sent ${formatEntryCount(result.entryCount)}`,
            message: 'The computer has received the count.',
          }
        : {
            level: 'success',
            title: 'The connection works',
            message: 'Nothing is counted yet, so this was only a test.',
          };
    case 'unreachable':
      return {
        level: 'error',
        title: `Computer not reachable at ${result.address}`,
        message:
          'Check that the computer program is running, that both are on the same Wi-Fi, and that this phone lets Shelftally use the local network.',
      };
    case 'httpError':
      return {
        level: 'error',
        title: `The computer answered with error ${result.statusCode}`,
        message:
          'It did not accept the count. Check the computer program, and the host and port in Settings.',
      };
    case 'permissionDenied':
      return {
        level: 'error',
        title: 'Local network access is off',
        message:
          "Allow it for Shelftally in the phone's settings, then try again.",
      };
    case 'unavailable':
      return {
        level: 'attention',
        title: 'No computer is set',
        message: 'Unlock Shelftally, then set the Wi-Fi host in Settings.',
      };
    case 'failed':
      return {
        level: 'error',
        title: 'Could not send the count',
        message: 'Try again, or export a JSON file instead.',
      };
    case 'cancelled':
      return { level: 'info', title: 'Sending was cancelled' };
  }
}
