import { type ReactElement, useState } from 'react';

import {
  EXPORT_FORMATS,
  EXPORT_MODES,
} from '@shelftally/data/exports/exportOptions';
import { formatEntryCount } from '@shelftally/data/format/counts';

import {
  ActionRow,
  EmptyState,
  ModalLayout,
  ProgressRow,
  RowGroup,
  ValueRow,
} from '@app/components';
import { selectEntryCount } from '@app/features/inventory/selectors';
import { useJob } from '@app/jobs/useJob';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { ExportOptionGroup } from '../components/ExportOptionGroup';
import { ExportResultBanner } from '../components/ExportResultBanner';
import { EMPTY_EXPORT_MESSAGE, type ExportResult } from '../shareExportFile';
import { type ExportChoices, exportInventory } from '../thunks';

const TITLE = 'Export count';
const DEFAULT_CHOICES: ExportChoices = { format: 'csv', mode: 'detailed' };

export function ExportInventoryScreen({
  navigation,
}: ScreenProps<'ExportInventory'>): ReactElement {
  const dispatch = useAppDispatch();
  const entryCount = useAppSelector(selectEntryCount);
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const { isRunning, progress, result, startJob, resetJob } =
    useJob<ExportResult>();
  const doneAction = { label: 'Done', onPress: navigation.goBack };

  function changeChoices(changes: Partial<ExportChoices>): void {
    setChoices({ ...choices, ...changes });
    resetJob();
  }

  function startExport(): void {
    startJob(options => dispatch(exportInventory({ ...choices, ...options })));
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
        <ExportResultBanner result={result} />
        <RowGroup footer="The entries stay on this phone.">
          <ValueRow
            label="Included"
            value={formatEntryCount(result.entryCount)}
          />
          <ActionRow label="Export another file" onPress={resetJob} />
        </RowGroup>
      </ModalLayout>
    );
  }
  return (
    <ModalLayout
      title={TITLE}
      onCancel={navigation.goBack}
      confirmAction={{ label: 'Export', onPress: startExport }}
    >
      {result && <ExportResultBanner result={result} />}
      <ExportOptionGroup
        header="Format"
        options={EXPORT_FORMATS}
        selectedOption={choices.format}
        onSelect={format => changeChoices({ format })}
      />
      <ExportOptionGroup
        header="Mode"
        options={EXPORT_MODES}
        selectedOption={choices.mode}
        onSelect={mode => changeChoices({ mode })}
      />
    </ModalLayout>
  );
}
