import { type ReactElement, useState } from 'react';

import type { MasterMetadata } from '@shelftally/data/schema';

import { ScreenLayout } from '@app/components';
import { ExportResultBanner } from '@app/features/import-export/components/ExportResultBanner';
import type { ExportResult } from '@app/features/import-export/shareExportFile';
import { selectItemMaster } from '@app/features/item-master/selectors';
import { useJob } from '@app/jobs/useJob';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { DepartmentPicker } from '../components/DepartmentPicker';
import { DepartmentsView } from '../components/DepartmentsView';
import { SectionsView } from '../components/SectionsView';
import { UncountedItemsRow } from '../components/UncountedItemsRow';
import { VarianceView } from '../components/VarianceView';
import { ViewSelector } from '../components/ViewSelector';
import { exportDepartmentReport, exportVarianceReport } from '../exportReports';

type ViewName = 'Sections' | 'Departments' | 'Variance';

export function TotalsScreen(): ReactElement {
  const { metadata } = useAppSelector(selectItemMaster);
  // The key resets the chosen view and departments, which a new master may lack.
  return <TotalsViews key={metadata?.importedAt} metadata={metadata} />;
}

function TotalsViews({
  metadata,
}: {
  metadata: MasterMetadata | null;
}): ReactElement {
  const dispatch = useAppDispatch();
  const [viewName, setViewName] = useState<ViewName>('Sections');
  const [departments, setDepartments] = useState<readonly string[]>([]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { isRunning, result, startJob, resetJob } = useJob<ExportResult>();
  const viewNames = listViewNames(metadata);

  function changeView(name: ViewName): void {
    setViewName(name);
    resetJob();
  }

  function changeDepartments(names: readonly string[]): void {
    setDepartments(names);
    resetJob();
  }

  function exportView(): void {
    startJob(({ signal }) =>
      dispatch(
        viewName === 'Variance'
          ? exportVarianceReport(departments, signal)
          : exportDepartmentReport(signal),
      ),
    );
  }

  if (isPickerOpen) {
    return (
      <DepartmentPicker
        departments={departments}
        onChange={changeDepartments}
        onClose={() => setIsPickerOpen(false)}
      />
    );
  }

  const exportAction = isRunning
    ? { label: 'Cancel export', onPress: resetJob }
    : { label: 'Export CSV', onPress: exportView };
  return (
    <ScreenLayout
      hasList
      title="Totals"
      action={viewName === 'Sections' ? undefined : exportAction}
    >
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
      {viewName === 'Sections' && <SectionsView />}
      {viewName === 'Departments' && <DepartmentsView />}
      {viewName === 'Variance' && (
        <VarianceView
          departments={departments}
          scopeControl={
            <UncountedItemsRow
              departments={departments}
              onChange={changeDepartments}
              onOpenPicker={() => setIsPickerOpen(true)}
            />
          }
        />
      )}
    </ScreenLayout>
  );
}

function listViewNames(metadata: MasterMetadata | null): ViewName[] {
  const viewNames: ViewName[] = ['Sections'];
  if (metadata?.hasDepartments) viewNames.push('Departments');
  if (metadata?.hasOnHandQuantities) viewNames.push('Variance');
  return viewNames;
}
