import type { ReactNode } from 'react';

import { describeLocation } from '../../../labels';
import type { EntryRow } from '../../../review/entries';
import { putChange } from '../../api/queries';
import { FormDialog } from '../../components/FormDialog';
import { TextFieldRow } from '../../components/TextFieldRow';
import { useForm } from '../../components/useForm';
import { ValueRow } from '../../components/ValueRow';
import { useLocalizer } from '../../LocalizerContext';

interface Props {
  entry: EntryRow;
  onClose: () => void;
}

export function EntryDialog({ entry, onClose }: Props): ReactNode {
  const { t, decimalSeparator, groupingSeparator, formatText } = useLocalizer();
  const { deviceSectionId, code, createdAt, quantity } = entry;
  const form = useForm(
    { quantity: String(quantity).replace('.', decimalSeparator), reason: '' },
    onClose,
  );
  const request = {
    ...form.values,
    deviceSectionId,
    entry: { code, createdAt, quantity },
    groupingSeparator,
  };
  return (
    <FormDialog
      title={t('combinerReview.adjustments.entryTitle')}
      footer={t('combinerReview.adjustments.reasonHelp')}
      form={form}
      confirmAction={{
        label: t('common.save'),
        sendRequest: () => putChange('entry-adjustments', request),
      }}
      destructiveAction={{
        label: t('combinerReview.adjustments.removeEntry'),
        sendRequest: () =>
          putChange('entry-adjustments', { ...request, quantity: null }),
      }}
    >
      <ValueRow label={formatText(entry.description) || t('common.code')}>
        <span className="code secondary">{code}</span>
      </ValueRow>
      <ValueRow label={formatText(describeLocation(entry))}>
        <span className="secondary">{entry.deviceName}</span>
      </ValueRow>
      <TextFieldRow
        label={t('common.quantity')}
        {...form.getFieldProps('quantity')}
      />
      <TextFieldRow
        label={t('combinerReview.adjustments.reason')}
        {...form.getFieldProps('reason')}
      />
    </FormDialog>
  );
}
