import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { EMPTY_ITEM_MASTER } from '@shelftally/data/schema';

import {
  ActionRow,
  DestructiveActionRow,
  NoticeBanner,
  RowGroup,
  ScreenLayout,
} from '@app/components';
import { ExportResultBanner } from '@app/features/import-export/components/ExportResultBanner';
import type { ExportResult } from '@app/features/import-export/shareExportFile';
import { exportInventory } from '@app/features/import-export/thunks';
import { selectEntryCount } from '@app/features/inventory/selectors';
import { selectItemCount } from '@app/features/item-master/selectors';
import { replaceItemMaster } from '@app/features/item-master/slice';
import { commitSlices } from '@app/features/notices/commitSlices';
import { NotSavedBanner } from '@app/features/notices/components/NotSavedBanner';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useJob } from '@app/jobs/useJob';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { ShareLogGroup } from '../components/ShareLogGroup';

/** Replaces the navigator after a rendering error. The store is unaffected. */
export function RecoveryScreen({
  error,
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const entryCount = useAppSelector(selectEntryCount);
  const hasMaster = useAppSelector(selectItemCount) > 0;
  const { isRunning, result, startJob, resetJob } = useJob<ExportResult>();

  function startExport(): void {
    startJob(({ signal }) =>
      dispatch(exportInventory({ format: 'csv', mode: 'detailed', signal })),
    );
  }

  function removeMaster(): void {
    dispatch(replaceItemMaster(EMPTY_ITEM_MASTER));
    void dispatch(commitSlices('itemMaster'));
    resetErrorBoundary();
  }

  return (
    <ScreenLayout title={t('common.appName')}>
      <NoticeBanner
        level="error"
        title={t('recovery.renderError.title')}
        message={t('recovery.renderError.message', { count: entryCount })}
      />
      <NotSavedBanner />
      {result && <ExportResultBanner result={result} onDismiss={resetJob} />}
      <RowGroup>
        <ActionRow
          label={t('recovery.renderError.backToCounting')}
          onPress={() => resetErrorBoundary()}
        />
        <ActionRow
          label={t('recovery.renderError.exportCsv')}
          isDisabled={isRunning}
          onPress={startExport}
        />
      </RowGroup>
      {hasMaster && (
        <RowGroup footer={t('recovery.renderError.removeMasterHint')}>
          <DestructiveActionRow
            label={t('recovery.renderError.removeMaster')}
            question={t('recovery.renderError.removeMasterQuestion')}
            confirmLabel={t('common.remove')}
            onConfirm={removeMaster}
          />
        </RowGroup>
      )}
      <ShareLogGroup
        footer={t('recovery.renderError.supportDetails', {
          details: String(error),
        })}
      />
    </ScreenLayout>
  );
}
