import type { ReactElement, ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';

import {
  ActionRow,
  ModalLayout,
  ProgressRow,
  RowGroup,
  ValueRow,
} from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';

import type { ExportJob } from '../hooks/useExportJob';
import { ExportResultBanner } from './ExportResultBanner';

interface Props {
  title: string;
  job: ExportJob;
  confirmAction: { label: string; isDisabled?: boolean; onPress: () => void };
  /** Returns to the choice of output. The first step has none, and Cancel closes it. */
  onBack?: () => void;
  /** Replaces the number of entries in the result. */
  includedText?: string;
  children: ReactNode;
}

/** A step of the Export modal: its form, then the job's progress, then the result. */
export function ExportStep({
  title,
  job: { isRunning, progress, result, resetJob },
  confirmAction,
  onBack,
  includedText,
  children,
}: Props): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();

  if (isRunning) {
    return (
      <ModalLayout title={title} onCancel={navigation.goBack}>
        <RowGroup>
          <ProgressRow label={t('exporting.writing')} progress={progress} />
        </RowGroup>
      </ModalLayout>
    );
  }
  if (result?.status === 'shared' || result?.status === 'dismissed') {
    return (
      <ModalLayout
        title={title}
        confirmAction={{ label: t('common.done'), onPress: navigation.goBack }}
      >
        <ExportResultBanner result={result} />
        <RowGroup footer={t('exporting.result.entriesStay')}>
          <ValueRow
            label={t('exporting.result.included')}
            value={
              includedText ??
              t('common.entryCount', { count: result.entryCount })
            }
          />
          <ActionRow
            label={t('exporting.result.exportAnother')}
            onPress={onBack ?? resetJob}
          />
        </RowGroup>
      </ModalLayout>
    );
  }
  return (
    <ModalLayout
      title={title}
      onCancel={onBack ?? navigation.goBack}
      confirmAction={confirmAction}
    >
      {result && <ExportResultBanner result={result} />}
      {children}
    </ModalLayout>
  );
}
