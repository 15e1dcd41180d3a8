import { formatEntryCount } from '@shelftally/data/format/counts';

import type { NoticeBannerProps } from '@app/components';

import type { SendResult } from './thunks';

export function describeSendResult(result: SendResult): NoticeBannerProps {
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
          'Check that the computer program is running, and that this phone is on the same Wi-Fi. On an iPhone, also allow Shelftally in Settings > Privacy & Security > Local Network.',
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
