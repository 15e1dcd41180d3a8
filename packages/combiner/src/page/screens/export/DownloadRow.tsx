import type { ReactNode } from 'react';
import { useMutation } from '@tanstack/react-query';

import { downloadFile } from '../../api/requests';
import { ErrorBanner } from '../../components/NoticeBanner';
import { useLocalizer } from '../../LocalizerContext';
import { ExportActionRow } from './ExportActionRow';
import { useLocaleQuery } from './useLocaleQuery';

const DOWNLOAD_PATHS = {
  workbook: 'workbook',
  detailedCsv: 'csv/detailed',
  summarizedCsv: 'csv/summarized',
  detailedAsc: 'asc/detailed',
  summarizedAsc: 'asc/summarized',
};

export function DownloadRow({
  name,
}: {
  name: keyof typeof DOWNLOAD_PATHS;
}): ReactNode {
  const { t } = useLocalizer();
  const localeQuery = useLocaleQuery();
  const { mutate, error, isPending } = useMutation({
    mutationFn: () =>
      downloadFile(`exports/${DOWNLOAD_PATHS[name]}?${localeQuery}`),
  });
  return (
    <>
      <ExportActionRow
        label={t(`combinerExport.downloads.${name}.label`)}
        detail={
          isPending
            ? t('combinerExport.preparing')
            : t(`combinerExport.downloads.${name}.detail`)
        }
        isDisabled={isPending}
        onClick={() => mutate()}
      />
      <ErrorBanner error={error} />
    </>
  );
}
