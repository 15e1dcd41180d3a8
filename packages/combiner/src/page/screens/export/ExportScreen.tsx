import { type ReactNode, useState } from 'react';

import { useOverview } from '../../api/queries';
import { BlockersBanner } from '../../components/BlockersBanner';
import { FilePickerRow } from '../../components/FilePickerRow';
import { NoticeBanner } from '../../components/NoticeBanner';
import { RowGroup } from '../../components/RowGroup';
import { useLocalizer } from '../../LocalizerContext';
import { DownloadRow } from './DownloadRow';
import { ExportActionRow } from './ExportActionRow';
import { OmissionsGuard } from './OmissionsGuard';
import { PosReview } from './PosReview';
import { ReportGroup } from './ReportGroup';

export function ExportScreen(): ReactNode {
  const { t } = useLocalizer();
  const { warningCount } = useOverview();
  const [posRequest, setPosRequest] = useState<{ file: File | null }>();
  return (
    <>
      <BlockersBanner />
      {warningCount > 0 && (
        <NoticeBanner tone="warning">
          {t('combinerExport.checkBeforeLeaving')}
          <a href="#checks">
            {t('combinerExport.seeWarnings', { count: warningCount })}
          </a>
        </NoticeBanner>
      )}
      <OmissionsGuard>
        {posRequest ? (
          <PosReview
            file={posRequest.file}
            onClose={() => setPosRequest(undefined)}
          />
        ) : (
          <OutputGroups onReviewPosFile={file => setPosRequest({ file })} />
        )}
      </OmissionsGuard>
    </>
  );
}

function OutputGroups({
  onReviewPosFile,
}: {
  onReviewPosFile: (file: File | null) => void;
}): ReactNode {
  const { t } = useLocalizer();
  const { isExportable } = useOverview();
  return (
    <>
      <RowGroup
        title={t('exporting.recipients.customer')}
        footer={isExportable ? undefined : t('combinerExport.notReady')}
      >
        <DownloadRow name="workbook" />
        <DownloadRow name="detailedCsv" />
        <DownloadRow name="summarizedCsv" />
      </RowGroup>
      <RowGroup
        title={t('exporting.recipients.pos')}
        footer={t('posFile.fileHelp')}
      >
        {isExportable && (
          <FilePickerRow
            label={t('combinerExport.fillInExport')}
            onPick={([file]) => file && onReviewPosFile(file)}
          />
        )}
        <ExportActionRow
          label={t('exporting.outputs.codeList.label')}
          detail={t('exporting.outputs.codeList.detail')}
          onClick={() => onReviewPosFile(null)}
        />
        <DownloadRow name="detailedAsc" />
        <DownloadRow name="summarizedAsc" />
      </RowGroup>
      <ReportGroup />
    </>
  );
}
