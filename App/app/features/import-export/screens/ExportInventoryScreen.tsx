import { type ReactElement, useState } from 'react';

import type {
  ExportFormat,
  ExportMode,
} from '@shelftally/data/exports/exportOptions';

import {
  EmptyState,
  ModalLayout,
  NoticeBanner,
  ProgressRow,
  RowGroup,
} from '@app/components';
import { selectEntryCount } from '@app/features/inventory/selectors';
import { useJob } from '@app/jobs/useJob';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { ExportOptionGroups } from '../components/ExportOptionGroups';
import { ExportSummary } from '../components/ExportSummary';
import { EMPTY_EXPORT_MESSAGE, type ExportResult } from '../shareExportFile';
import { exportInventory } from '../thunks';

const TITLE = 'Export count';

export function ExportInventoryScreen({
  navigation,
}: ScreenProps<'ExportInventory'>): ReactElement {
  const dispatch = useAppDispatch();
  const entryCount = useAppSelector(selectEntryCount);
  const [format, setFormat] = useState<ExportFormat>('csv');
  const [mode, setMode] = useState<ExportMode>('detailed');
  const { isRunning, progress, result, startJob, resetJob } =
    useJob<ExportResult>();
  const doneAction = { label: 'Done', onPress: navigation.goBack };

  function startExport(): void {
    startJob(options =>
      dispatch(exportInventory({ format, mode, ...options })),
    );
  }

  if (entryCount === 0) {
    return (
      <ModalLayout title={TITLE} confirmAction={doneAction}>
        <EmptyState message={EMPTY_EXPORT_MESSAGE} />
      </ModalLayout>
    );
  }
  if (isRunning) {
    return (
      <ModalLayout title={TITLE} onCancel={navigation.goBack}>
        <RowGroup>
          <ProgressRow label="Writing the file…" progress={progress} />
        </RowGroup>
      </ModalLayout>
    );
  }
  if (result?.status === 'shared' || result?.status === 'dismissed') {
    return (
      <ModalLayout title={TITLE} confirmAction={doneAction}>
        <ExportSummary result={result} onExportAgain={resetJob} />
      </ModalLayout>
    );
  }
  return (
    <ModalLayout
      title={TITLE}
      onCancel={navigation.goBack}
      confirmAction={{ label: 'Export', onPress: startExport }}
    >
      {result?.status === 'failed' && (
        <NoticeBanner
          level="error"
          title="Not exported"
          message={result.message}
        />
      )}
      <ExportOptionGroups
        format={format}
        mode={mode}
        onChangeFormat={setFormat}
        onChangeMode={setMode}
      />
    </ModalLayout>
  );
}
