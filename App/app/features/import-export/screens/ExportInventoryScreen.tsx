import { type ReactElement, useState } from 'react';

import { EmptyState, ModalLayout } from '@app/components';
import { selectEntryCount } from '@app/features/inventory/selectors';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppSelector } from '@app/redux/hooks';

import { FilledExportStep } from '../components/FilledExportStep';
import { OutputStep } from '../components/OutputStep';
import { PosReviewStep } from '../components/PosReviewStep';
import { ReportStep } from '../components/ReportStep';
import { selectExportChoices } from '../selectors';

export function ExportInventoryScreen({
  navigation,
}: ScreenProps<'ExportInventory'>): ReactElement {
  const { t } = useLocalizer();
  const entryCount = useAppSelector(selectEntryCount);
  const { output } = useAppSelector(selectExportChoices);
  const [isSecondStep, setIsSecondStep] = useState(false);
  const showOutputs = (): void => setIsSecondStep(false);

  if (entryCount === 0) {
    return (
      <ModalLayout
        title={t('exporting.title')}
        confirmAction={{ label: t('common.done'), onPress: navigation.goBack }}
      >
        <EmptyState message={t('exporting.empty')} />
      </ModalLayout>
    );
  }
  if (!isSecondStep) return <OutputStep onNext={() => setIsSecondStep(true)} />;
  if (output === 'report' || output === 'workbook') {
    return <ReportStep output={output} onBack={showOutputs} />;
  }
  return output === 'filledExport' ? (
    <FilledExportStep onBack={showOutputs} />
  ) : (
    <PosReviewStep file={null} onBack={showOutputs} />
  );
}
