import {
  appendFile,
  CachesDirectoryPath,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import type { FileExporter } from '../FileExporter';

export function createNativeFileExporter(): FileExporter {
  return {
    async shareFile({ name, mimeType, chunks }) {
      // The library's Android FileProvider exposes no other private directory.
      // The system evicts the file: a share target can read it after `open`.
      const filePath = `${CachesDirectoryPath}/${name}`;
      // Truncates an earlier file of the same name.
      await writeFile(filePath, '', 'utf8');
      for (const chunk of chunks) {
        await appendFile(filePath, chunk, 'utf8');
      }

      const { success } = await Share.open({
        url: `file://${encodeURI(filePath)}`,
        type: mimeType,
        failOnCancel: false,
      });
      // On Android `success` needs RESULT_OK from the target activity. A target
      // that sets no result is indistinguishable from a dismissed share sheet.
      return success ? 'shared' : 'dismissed';
    },
  };
}
