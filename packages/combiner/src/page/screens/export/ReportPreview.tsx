import { type ReactNode, useRef, useState } from 'react';

import type { PaperSize } from '@shelftally/data/reports/reportSettings';

import { useCountQuery, useOverview } from '../../api/queries';
import { ErrorBanner } from '../../components/NoticeBanner';
import { useLocalizer } from '../../LocalizerContext';
import { ExportActionRow } from './ExportActionRow';
import { useLocaleQuery } from './useLocaleQuery';

export function ReportPreview({
  paperSize,
}: {
  paperSize: PaperSize;
}): ReactNode {
  const { t } = useLocalizer();
  const { revision } = useOverview();
  const query = `paperSize=${paperSize}&${useLocaleQuery()}`;
  const { error, isFetching } = useCountQuery(`report/check?${query}`);
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [loadedUrl, setLoadedUrl] = useState('');
  // The revision makes the frame load again when the count changes.
  const url = `/api/report?${query}&${new URLSearchParams({ revision })}`;
  const isReady = !isFetching && loadedUrl === url;

  if (error) return <ErrorBanner error={error} />;
  return (
    <>
      <ExportActionRow
        label={t('combinerExport.printReport')}
        detail={
          isReady
            ? t('combinerExport.printReportDetail')
            : t('combinerExport.preparing')
        }
        isDisabled={!isReady}
        onClick={() => frameRef.current?.contentWindow?.print()}
      />
      <iframe
        // A new element, because a changed `src` adds to the browser's history.
        key={url}
        ref={frameRef}
        className="report-frame"
        title={t('report.title')}
        src={url}
        onLoad={() => setLoadedUrl(url)}
      />
    </>
  );
}
