import type { ReactNode } from 'react';

import { getRangeKey } from '@shelftally/data/plan/editPlan';
import type { PlanRange } from '@shelftally/data/plan/plan';

import { putChange } from '../../api/queries';
import { FormDialog } from '../../components/FormDialog';
import { TextFieldRow } from '../../components/TextFieldRow';
import { useForm } from '../../components/useForm';
import { useLocalizer } from '../../LocalizerContext';

interface Props {
  /** A range with no area is a new one. */
  range: PlanRange;
  onClose: () => void;
}

export function RangeDialog({ range, onClose }: Props): ReactNode {
  const { t } = useLocalizer();
  const form = useForm(range, onClose);
  const editedKey = range.area ? getRangeKey(range) : null;
  return (
    <FormDialog
      title={t(
        editedKey
          ? 'combinerReview.plan.editTitle'
          : 'combinerReview.plan.addTitle',
      )}
      footer={t('combinerReview.plan.rangeHelp')}
      form={form}
      confirmAction={{
        label: t('common.save'),
        sendRequest: () =>
          putChange('plan-ranges', { ...form.values, editedKey }),
      }}
      destructiveAction={
        editedKey
          ? {
              label: t('combinerReview.plan.remove'),
              sendRequest: () =>
                putChange('plan-range-removals', { key: editedKey }),
            }
          : undefined
      }
    >
      <TextFieldRow label={t('common.area')} {...form.getFieldProps('area')} />
      <TextFieldRow
        label={t('combinerReview.plan.firstSection')}
        {...form.getFieldProps('firstSection')}
      />
      <TextFieldRow
        label={t('combinerReview.plan.lastSection')}
        {...form.getFieldProps('lastSection')}
      />
      <TextFieldRow
        label={t('common.description')}
        {...form.getFieldProps('description')}
      />
    </FormDialog>
  );
}
