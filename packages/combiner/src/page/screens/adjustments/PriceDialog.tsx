import type { ReactNode } from 'react';

import type { AddedItem } from '@shelftally/data/schema';
import { describeDepartment } from '@shelftally/data/valuation/describeProduct';

import { putChange, useView } from '../../api/queries';
import { FormDialog } from '../../components/FormDialog';
import { SelectRow } from '../../components/SelectRow';
import { TextFieldRow } from '../../components/TextFieldRow';
import { useForm } from '../../components/useForm';
import { ValueRow } from '../../components/ValueRow';
import { useLocalizer } from '../../LocalizerContext';

interface Props {
  /** A master item keeps its description and department, and needs only a price. */
  item: { code: string; isInMaster: boolean; addedItem?: AddedItem };
  onClose: () => void;
}

export function PriceDialog({
  item: { code, isInMaster, addedItem },
  onClose,
}: Props): ReactNode {
  const { t, decimalSeparator, formatText } = useLocalizer();
  const departmentNames = useView('departments').data?.names ?? [];
  const { description = '', department = '' } = addedItem ?? {};
  const form = useForm(
    { price: '', description, department, reason: '' },
    onClose,
  );
  return (
    <FormDialog
      title={t('combinerReview.adjustments.priceTitle')}
      footer={t('combinerReview.adjustments.priceHelp')}
      form={form}
      confirmAction={{
        label: t('common.save'),
        sendRequest: () =>
          putChange('price-adjustments', {
            ...form.values,
            code,
            decimalSeparator,
          }),
      }}
    >
      <ValueRow label={t('common.code')}>
        <span className="code secondary">{code}</span>
      </ValueRow>
      <TextFieldRow
        label={t('common.price')}
        {...form.getFieldProps('price')}
      />
      {!isInMaster && (
        <>
          <TextFieldRow
            label={t('common.description')}
            {...form.getFieldProps('description')}
          />
          <SelectRow
            label={t('common.department')}
            options={[...new Set(['', ...departmentNames, department])].map(
              name => ({
                value: name,
                label: formatText(describeDepartment(name)),
              }),
            )}
            {...form.getFieldProps('department')}
          />
        </>
      )}
      <TextFieldRow
        label={t('combinerReview.adjustments.reason')}
        {...form.getFieldProps('reason')}
      />
    </FormDialog>
  );
}
