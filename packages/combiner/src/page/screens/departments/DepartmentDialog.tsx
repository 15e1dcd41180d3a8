import type { ReactNode } from 'react';

import { createDepartmentForm } from '@shelftally/data/departments/departmentForm';

import type { DepartmentRow } from '../../../review/departments';
import { putChange } from '../../api/queries';
import { FormDialog } from '../../components/FormDialog';
import { TextFieldRow } from '../../components/TextFieldRow';
import { useForm } from '../../components/useForm';
import { useLocalizer } from '../../LocalizerContext';

interface Props {
  rows: DepartmentRow[];
  /** Null for a new department. */
  editedNumber: number | null;
  onClose: () => void;
}

export function DepartmentDialog({
  rows,
  editedNumber,
  onClose,
}: Props): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  // `rows` already includes the numbers that only price lines use.
  const form = useForm(
    createDepartmentForm(
      { departments: rows, usedNumbers: new Set() },
      editedNumber,
      localizer,
    ),
    onClose,
  );
  const removableRow = rows.find(
    row => row.number === editedNumber && !row.hasPriceLines,
  );
  return (
    <FormDialog
      title={
        editedNumber === null
          ? t('departments.list.add')
          : t('common.numberedDepartment', { number: editedNumber })
      }
      footer={t('departments.form.marginHelp')}
      form={form}
      confirmAction={{
        label: t('common.save'),
        sendRequest: () =>
          putChange('departments', { ...form.values, editedNumber }),
      }}
      destructiveAction={
        removableRow && {
          label: t('departments.form.remove'),
          sendRequest: () =>
            putChange('department-removals', { number: removableRow.number }),
        }
      }
    >
      <TextFieldRow
        label={t('departments.form.name')}
        {...form.getFieldProps('name')}
      />
      <TextFieldRow
        label={t('departments.form.number')}
        {...form.getFieldProps('number')}
      />
      <TextFieldRow
        label={t('departments.form.margin')}
        {...form.getFieldProps('margin')}
      />
    </FormDialog>
  );
}
