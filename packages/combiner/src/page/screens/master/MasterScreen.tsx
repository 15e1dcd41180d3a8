import { type ReactNode, useState } from 'react';

import type { MasterPreview } from '../../../server/masterRoutes';
import { useOverview } from '../../api/queries';
import { EmptyState } from '../../components/EmptyState';
import { FilePickerRow } from '../../components/FilePickerRow';
import { NoticeBanner } from '../../components/NoticeBanner';
import { RowGroup } from '../../components/RowGroup';
import { ValueRow } from '../../components/ValueRow';
import { useLocalizer } from '../../LocalizerContext';
import { CurrencyGroup } from '../../region/CurrencyGroup';
import { LabelPatternsGroup } from './LabelPatternsGroup';
import { MasterImportForm } from './MasterImportForm';
import { RowIssueGroups } from './RowIssueGroups';

export function MasterScreen(): ReactNode {
  const { t, formatNumber, formatDateTime } = useLocalizer();
  const { master } = useOverview();
  const [file, setFile] = useState<File>();
  const [result, setResult] = useState<MasterPreview>();

  if (file) {
    return (
      <MasterImportForm
        file={file}
        onClose={importResult => {
          setResult(importResult);
          setFile(undefined);
        }}
      />
    );
  }
  return (
    <>
      {result && (
        <NoticeBanner
          tone={result.report.rejected.count > 0 ? 'warning' : 'success'}
        >
          {t('combinerMaster.itemsLoaded', { count: result.loadedCount })}{' '}
          {t('combinerMaster.rowsRejected', {
            count: result.report.rejected.count,
          })}
        </NoticeBanner>
      )}
      <RowGroup
        title={t('combinerMaster.loadedMaster')}
        footer={t('combinerMaster.loadedMasterFooter')}
      >
        {master ? (
          <>
            <ValueRow label={t('combinerMaster.file')}>
              {master.fileName}
            </ValueRow>
            <ValueRow label={t('combinerMaster.items')}>
              {formatNumber(master.itemCount)}
            </ValueRow>
            <ValueRow label={t('combinerMaster.imported')}>
              {formatDateTime(master.importedAt)}
            </ValueRow>
          </>
        ) : (
          <EmptyState>{t('combinerMaster.empty')}</EmptyState>
        )}
        <FilePickerRow
          label={t('combinerMaster.importMaster')}
          onPick={files => setFile(files[0])}
        />
      </RowGroup>
      {result && <RowIssueGroups report={result.report} />}
      <CurrencyGroup />
      <LabelPatternsGroup />
    </>
  );
}
