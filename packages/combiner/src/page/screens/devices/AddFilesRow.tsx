import type { ReactNode } from 'react';
import { useMutation } from '@tanstack/react-query';

import { formatCount } from '@shelftally/data/format/counts';

import { getErrorMessage } from '../../../errors';
import type { UploadReceipt } from '../../../server/uploadFileRoutes';
import {
  MAX_UPLOAD_BYTES,
  UPLOAD_LIMIT_MESSAGE,
} from '../../../uploads/uploadLimit';
import { postFile } from '../../api/requests';
import { FilePickerRow } from '../../components/FilePickerRow';
import { NoticeBanner } from '../../components/NoticeBanner';

export function AddFilesRow(): ReactNode {
  const { mutate, data, isPending } = useMutation({ mutationFn: addFiles });
  return (
    <>
      <FilePickerRow
        label={isPending ? 'Adding…' : 'Add JSON files…'}
        isMultiple
        onPick={mutate}
      />
      {data && data.addedCount > 0 && (
        <NoticeBanner tone="success">
          Added {formatCount(data.addedCount, 'file')}.
        </NoticeBanner>
      )}
      {data?.errorMessages.map(message => (
        <NoticeBanner key={message} tone="error">
          {message}
        </NoticeBanner>
      ))}
    </>
  );
}

async function addFiles(
  files: File[],
): Promise<{ addedCount: number; errorMessages: string[] }> {
  const errorMessages: string[] = [];
  for (const file of files) {
    await addFile(file).catch((error: unknown) =>
      errorMessages.push(
        `${file.name} was not added. ${getErrorMessage(error)}`,
      ),
    );
  }
  return { addedCount: files.length - errorMessages.length, errorMessages };
}

async function addFile(file: File): Promise<void> {
  if (file.size > MAX_UPLOAD_BYTES) throw new Error(UPLOAD_LIMIT_MESSAGE);
  const { entryCount } = await postFile<UploadReceipt>('uploads', file);
  if (entryCount === 0) throw new Error('It has no entries.');
}
