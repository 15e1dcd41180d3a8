import type { ReactElement } from 'react';

import {
  getPaperSize,
  LIST_BASES,
  PAPER_SIZES,
} from '@shelftally/data/reports/reportSettings';

import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useServices } from '@app/services/ServicesContext';

import type { ReportForm } from '../hooks/useReportForm';
import { MAX_DEVICE_LIST_LINES } from '../thunks';
import { ChoiceGroup } from './ChoiceGroup';

export function PrintOptions({ form }: { form: ReportForm }): ReactElement {
  const { t } = useLocalizer();
  const { regionTag } = useServices().localeProvider.getLocale();
  return (
    <>
      <ChoiceGroup
        header={t('report.settings.list')}
        footer={t('report.settings.listFooter', {
          limit: MAX_DEVICE_LIST_LINES,
        })}
        choices={LIST_BASES.map(value => ({
          value,
          label: t(`report.settings.listBases.${value}`),
        }))}
        selectedValue={form.values.listBasis}
        onSelect={value => form.changeValue('listBasis', value)}
      />
      <ChoiceGroup
        header={t('report.settings.paper')}
        choices={PAPER_SIZES.map(value => ({
          value,
          label: t(`report.settings.paperSizes.${value}`),
        }))}
        selectedValue={getPaperSize(form.values, regionTag)}
        onSelect={value => form.changeValue('paperSize', value)}
      />
    </>
  );
}
