import type { FileExporter } from '@app/services/FileExporter';
import type { FilePicker } from '@app/services/FilePicker';

import sampleMasterText from '../../sample-item-master.csv?raw';
import { getSimulation } from '../simulation';

export const browserFilePicker: FilePicker = {
  pickFile: async () => {
    const file = getSimulation().isSampleMasterOffered
      ? new File([sampleMasterText], 'sample-item-master.csv')
      : await openFileDialog();
    return (
      file && {
        name: file.name,
        byteCount: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      }
    );
  },
};

export const browserFileExporter: FileExporter = {
  shareFile: async ({ name, mimeType, chunks }, signal) => {
    if (signal?.aborted) return 'cancelled';
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new Blob(chunks as BlobPart[], { type: mimeType }),
    );
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
    return 'shared';
  },
};

function openFileDialog(): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}
