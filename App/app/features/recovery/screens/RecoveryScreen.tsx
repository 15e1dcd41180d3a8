import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { formatEntryCount } from '@shelftally/data/format/counts';

import {
  ActionRow,
  NoticeBanner,
  RowGroup,
  ScreenLayout,
} from '@app/components';
import { ExportResultBanner } from '@app/features/import-export/components/ExportResultBanner';
import type { ExportResult } from '@app/features/import-export/shareExportFile';
import { exportInventory } from '@app/features/import-export/thunks';
import { selectEntryCount } from '@app/features/inventory/selectors';
import { NotSavedBanner } from '@app/features/notices/components/NotSavedBanner';
import { useJob } from '@app/jobs/useJob';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

/** Replaces the navigator after a rendering error. The store is unaffected. */
export function RecoveryScreen({
  error,
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const dispatch = useAppDispatch();
  const entryCount = useAppSelector(selectEntryCount);
  const { isRunning, result, startJob, resetJob } = useJob<ExportResult>();

  function startExport(): void {
    startJob(({ signal }) =>
      dispatch(exportInventory({ format: 'csv', mode: 'detailed', signal })),
    );
  }

  return (
    <ScreenLayout title="Shelftally">
      <NoticeBanner
        level="error"
        title="This screen stopped working"
        message={`Your count of ${formatEntryCount(entryCount)} is intact. Scans are not counted until you go back.`}
      />
      <NotSavedBanner />
      {result && <ExportResultBanner result={result} onDismiss={resetJob} />}
      <RowGroup footer={`For support: ${String(error)}`}>
        <ActionRow
          label="Back to counting"
          onPress={() => resetErrorBoundary()}
        />
        <ActionRow
          label="Export the count as CSV"
          isDisabled={isRunning}
          onPress={startExport}
        />
      </RowGroup>
    </ScreenLayout>
  );
}
