import { type ReactElement, useState } from 'react';

import { ScreenLayout } from '@app/components';
import { ExportResultBanner } from '@app/features/import-export/components/ExportResultBanner';
import type { ExportResult } from '@app/features/import-export/shareExportFile';
import { NotSavedBanner } from '@app/features/notices/components/NotSavedBanner';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useJob } from '@app/jobs/useJob';
import { useAppDispatch, useFocusedSelector } from '@app/redux/hooks';

import { DepartmentsView } from '../components/DepartmentsView';
import { SectionsView } from '../components/SectionsView';
import { VarianceView } from '../components/VarianceView';
import { ViewSelector } from '../components/ViewSelector';
import { exportDepartmentReport, exportVarianceReport } from '../exportReports';
import { selectViewNames, type ViewName } from '../selectors';

export function TotalsScreen(): ReactElement {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const viewNames = useFocusedSelector(selectViewNames);
  const [chosenName, setChosenName] = useState<ViewName>('sections');
  const { isRunning, result, startJob, resetJob } = useJob<ExportResult>();
  // A new master, or Delete, can remove the chosen view.
  const viewName = viewNames.includes(chosenName) ? chosenName : 'sections';

  function changeView(name: ViewName): void {
    setChosenName(name);
    resetJob();
  }

  function exportView(): void {
    const exportReport =
      viewName === 'variance' ? exportVarianceReport : exportDepartmentReport;
    startJob(({ signal }) => dispatch(exportReport(signal)));
  }

  const exportAction = isRunning
    ? { label: t('totals.cancelExport'), onPress: resetJob }
    : { label: t('totals.exportCsv'), onPress: exportView };
  return (
    <ScreenLayout
      hasList
      title={t('totals.title')}
      action={viewName === 'sections' ? undefined : exportAction}
    >
      <NotSavedBanner />
      {viewNames.length > 1 && (
        <ViewSelector
          viewNames={viewNames}
          selectedName={viewName}
          onSelect={changeView}
        />
      )}
      {result && !isRunning && (
        <ExportResultBanner result={result} onDismiss={resetJob} />
      )}
      {viewName === 'sections' && <SectionsView />}
      {viewName === 'departments' && <DepartmentsView />}
      {viewName === 'variance' && <VarianceView />}
    </ScreenLayout>
  );
}
