import type { ReactNode } from 'react';

import {
  REPORT_TEXT_FIELDS,
  type ReportSettings,
} from '@shelftally/data/reports/reportSettings';

import { putChange } from '../../api/queries';
import { FormDialog } from '../../components/FormDialog';
import { TextFieldRow } from '../../components/TextFieldRow';
import { useForm } from '../../components/useForm';
import { useLocalizer } from '../../LocalizerContext';

interface Props {
  settings: ReportSettings;
  onClose: () => void;
}

export function ReportDetailsDialog({ settings, onClose }: Props): ReactNode {
  const { t } = useLocalizer();
  const { storeName, companyName, valuationDate } = settings;
  const form = useForm({ storeName, companyName, valuationDate }, onClose);
  return (
    <FormDialog
      title={t('combinerExport.reportDetails')}
      footer={t('report.settings.dateFooter')}
      form={form}
      confirmAction={{
        label: t('common.save'),
        sendRequest: () =>
          putChange('report-settings', { ...settings, ...form.values }),
      }}
    >
      {REPORT_TEXT_FIELDS.map(name => (
        <TextFieldRow
          key={name}
          label={t(`report.details.${name}`)}
          {...form.getFieldProps(name)}
        />
      ))}
    </FormDialog>
  );
}
