import type { ReactNode } from 'react';
import { useMutation } from '@tanstack/react-query';

import type { DisplayText } from '@shelftally/data/i18n/message';

import type { AddedFile } from '../../../server/uploadFileRoutes';
import { checkUploadSize } from '../../../uploads/uploadLimit';
import { postFile } from '../../api/requests';
import { FilePickerRow } from '../../components/FilePickerRow';
import { NoticeBanner } from '../../components/NoticeBanner';
import { describeError } from '../../describeError';
import { useLocalizer } from '../../LocalizerContext';
import { AddedFileBanner } from './AddedFileBanner';

type FileResult = { fileName: string } & (
  { file: AddedFile } | { reason: DisplayText }
);

export function AddFilesRow(): ReactNode {
  const { t } = useLocalizer();
  const { mutate, data, isPending } = useMutation({ mutationFn: addFiles });
  return (
    <>
      <FilePickerRow
        label={
          isPending
            ? t('combinerDevices.addFiles.adding')
            : t('combinerDevices.addFiles.action')
        }
        isMultiple
        onPick={mutate}
      />
      {data?.map((result, index) =>
        'file' in result ? (
          <AddedFileBanner key={index} {...result} />
        ) : (
          <NoticeBanner key={index} tone="error">
            {t('combinerDevices.addFiles.failed', result)}
          </NoticeBanner>
        ),
      )}
    </>
  );
}

async function addFiles(files: File[]): Promise<FileResult[]> {
  const results: FileResult[] = [];
  for (const file of files) {
    try {
      checkUploadSize(file.size);
      results.push({
        fileName: file.name,
        file: await postFile<AddedFile>('uploads', file),
      });
    } catch (error) {
      results.push({ fileName: file.name, reason: describeError(error) });
    }
  }
  return results;
}
