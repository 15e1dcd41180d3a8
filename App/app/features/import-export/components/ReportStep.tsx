import type { ReactElement } from 'react';

import {
  listLanguageChoices,
  translateLocalizer,
} from '@shelftally/data/i18n/languages';
import { REPORT_TEXT_FIELDS } from '@shelftally/data/reports/reportSettings';

import { ActionRow, RowGroup, TextFieldRow } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';

import { useExportJob } from '../hooks/useExportJob';
import { useReportForm } from '../hooks/useReportForm';
import type { ExportResult } from '../shareExportFile';
import { exportReport, exportWorkbook } from '../thunks';
import { ChoiceGroup } from './ChoiceGroup';
import { ExportStep } from './ExportStep';
import { PrintOptions } from './PrintOptions';

interface Props {
  output: 'report' | 'workbook';
  onBack: () => void;
}

/** Asks for the details that head the report and the workbook. */
export function ReportStep({ output, onBack }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, formatText } = localizer;
  const form = useReportForm();
  const job = useExportJob();

  function startExport(chosenOutput: Props['output']): void {
    if (!form.validateForm()) return;
    const exportFile =
      chosenOutput === 'report' ? exportReport : exportWorkbook;
    job.startExport(options => async dispatch => {
      const reportLocalizer = await translateLocalizer(
        localizer,
        form.values.language,
      );
      return dispatch(exportFile(reportLocalizer, options));
    });
  }

  return (
    <ExportStep
      title={t(`exporting.outputs.${output}.label`)}
      job={job}
      confirmAction={{
        label: t('exporting.export'),
        onPress: () => startExport(output),
      }}
      onBack={onBack}
    >
      {isListTooLong(job.result) && (
        <RowGroup>
          <ActionRow
            label={t('exporting.exportWorkbookInstead')}
            onPress={() => startExport('workbook')}
          />
        </RowGroup>
      )}
      <RowGroup footer={t('report.settings.dateFooter')}>
        {REPORT_TEXT_FIELDS.map(name => {
          const error = form.getError(name);
          return (
            <TextFieldRow
              key={name}
              label={t(`report.details.${name}`)}
              placeholder={
                name === 'valuationDate'
                  ? t('report.settings.datePattern')
                  : t('report.settings.optional')
              }
              autoCapitalize="words"
              value={form.values[name]}
              error={error && formatText(error)}
              onChangeText={text => form.changeValue(name, text)}
            />
          );
        })}
      </RowGroup>
      {output === 'report' && <PrintOptions form={form} />}
      <ChoiceGroup
        header={t('region.reportLanguage.title')}
        choices={listLanguageChoices(t('region.reportLanguage.sameAsApp'))}
        selectedValue={form.values.language}
        onSelect={value => form.changeValue('language', value)}
      />
    </ExportStep>
  );
}

function isListTooLong(result: ExportResult | undefined): boolean {
  return (
    result?.status === 'failed' &&
    typeof result.message === 'object' &&
    result.message.code === 'report.tooManyLines'
  );
}
