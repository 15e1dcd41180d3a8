import type { ReactNode } from 'react';

import type {
  AddedFile,
  AddedFileStatus,
} from '../../../server/uploadFileRoutes';
import { useCountQuery } from '../../api/queries';
import { NoticeBanner } from '../../components/NoticeBanner';
import { useLocalizer } from '../../LocalizerContext';

interface Props {
  fileName: string;
  file: AddedFile;
}

/** Says whose an added file is, whether it is counted, and why. */
export function AddedFileBanner({ fileName, file }: Props): ReactNode {
  const { t } = useLocalizer();
  const { uploadId, deviceId, entryCount, isDuplicate } = file;
  const { data } = useCountQuery<AddedFileStatus>(
    `upload-status?${new URLSearchParams({ uploadId, deviceId })}`,
  );
  if (!data) return null;

  const names = { fileName, deviceName: data.deviceName };
  if (entryCount === 0) {
    return (
      <NoticeBanner tone="warning">
        {t('combinerDevices.addFiles.empty', names)}
      </NoticeBanner>
    );
  }
  return (
    <NoticeBanner tone={data.status === 'counted' ? 'success' : 'warning'}>
      <span>
        {isDuplicate
          ? t('combinerDevices.addFiles.duplicate', names)
          : t('combinerDevices.addFiles.added', {
              ...names,
              count: entryCount,
            })}
      </span>{' '}
      <strong>{t(`combinerDevices.status.${data.status}`)}</strong>
    </NoticeBanner>
  );
}
