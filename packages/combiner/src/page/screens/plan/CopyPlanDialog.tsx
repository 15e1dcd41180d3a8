import type { ReactNode } from 'react';

import { putChange } from '../../api/queries';
import { FormDialog } from '../../components/FormDialog';
import { useForm } from '../../components/useForm';
import { useLocalizer } from '../../LocalizerContext';
import { VisitSelectRow } from '../visits/VisitSelectRow';

interface Props {
  /** Last changed first. */
  visitNames: string[];
  onClose: () => void;
}

export function CopyPlanDialog({ visitNames, onClose }: Props): ReactNode {
  const { t } = useLocalizer();
  const form = useForm({ name: visitNames[0] ?? '' }, onClose);
  return (
    <FormDialog
      title={t('combinerReview.plan.copyTitle')}
      footer={t('combinerReview.plan.copyHelp')}
      form={form}
      confirmAction={{
        label: t('combinerReview.plan.confirmCopy'),
        sendRequest: () => putChange('copied-plan', form.values),
      }}
    >
      <VisitSelectRow
        label={t('combinerReview.plan.copyFrom')}
        names={visitNames}
        {...form.getFieldProps('name')}
      />
    </FormDialog>
  );
}
