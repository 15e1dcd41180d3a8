import { type ReactNode, useState } from 'react';

import { formatCount } from '@shelftally/data/format/counts';
import { formatNumber } from '@shelftally/data/format/numbers';

import type { MasterPreview } from '../../../server/masterRoutes';
import { useOverview } from '../../api/queries';
import { EmptyState } from '../../components/EmptyState';
import { FilePickerRow } from '../../components/FilePickerRow';
import { NoticeBanner } from '../../components/NoticeBanner';
import { RowGroup } from '../../components/RowGroup';
import { ValueRow } from '../../components/ValueRow';
import { formatTime } from '../../format';
import { LabelPatternsGroup } from './LabelPatternsGroup';
import { MasterImportForm } from './MasterImportForm';
import { RowIssueGroups } from './RowIssueGroups';

export function MasterScreen(): ReactNode {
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
        <NoticeBanner tone={result.rejectedCount > 0 ? 'warning' : 'success'}>
          {formatCount(result.loadedCount, 'item')} loaded,{' '}
          {formatCount(result.rejectedCount, 'row')} rejected.
        </NoticeBanner>
      )}
      <RowGroup
        title="Loaded master"
        footer="The master gives the count its descriptions, prices and departments. A new one replaces it."
      >
        {master ? (
          <>
            <ValueRow label="File">{master.fileName}</ValueRow>
            <ValueRow label="Items">{formatNumber(master.itemCount)}</ValueRow>
            <ValueRow label="Imported">
              {formatTime(master.importedAt)}
            </ValueRow>
          </>
        ) : (
          <EmptyState>No item master loaded.</EmptyState>
        )}
        <FilePickerRow
          label="Import item master…"
          onPick={files => setFile(files[0])}
        />
      </RowGroup>
      {result && <RowIssueGroups report={result} />}
      <LabelPatternsGroup />
    </>
  );
}
