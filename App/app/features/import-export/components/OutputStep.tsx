import { Fragment, type ReactElement } from 'react';

import {
  EXPORT_FORMATS,
  EXPORT_MODES,
} from '@shelftally/data/exports/exportOptions';

import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { useExportJob } from '../hooks/useExportJob';
import { selectExportChoices } from '../selectors';
import {
  type ExportChoices,
  type ExportOutput,
  mergeExportChoices,
} from '../slice';
import { exportInventory } from '../thunks';
import { ChoiceGroup } from './ChoiceGroup';
import { ExportStep } from './ExportStep';

const OUTPUT_GROUPS = [
  { recipient: 'customer', outputs: ['csv', 'workbook', 'report'] },
  { recipient: 'pos', outputs: ['filledExport', 'codeList', 'asc'] },
  { recipient: 'combiner', outputs: ['json'] },
] as const;

interface Props {
  /** Opens the second step of an output that has one. */
  onNext: () => void;
}

export function OutputStep({ onNext }: Props): ReactElement {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const { output, mode } = useAppSelector(selectExportChoices);
  const job = useExportJob();
  const format = EXPORT_FORMATS.find(name => name === output);

  function changeChoices(changes: Partial<ExportChoices>): void {
    dispatch(mergeExportChoices(changes));
    job.resetJob();
  }

  const confirmAction = format
    ? {
        label: t('exporting.export'),
        onPress: () =>
          job.startExport(options =>
            exportInventory({ format, mode, ...options }),
          ),
      }
    : { label: t('exporting.next'), onPress: onNext };

  return (
    <ExportStep
      title={t('exporting.title')}
      job={job}
      confirmAction={confirmAction}
    >
      {OUTPUT_GROUPS.map(({ recipient, outputs }) => (
        <Fragment key={recipient}>
          <ChoiceGroup<ExportOutput>
            header={t(`exporting.recipients.${recipient}`)}
            choices={outputs.map(value => ({
              value,
              label: t(`exporting.outputs.${value}.label`),
              detail: t(`exporting.outputs.${value}.detail`),
            }))}
            selectedValue={output}
            onSelect={value => changeChoices({ output: value })}
          />
          {outputs.some(value => value === format) && (
            <ChoiceGroup
              header={t('exporting.mode')}
              choices={EXPORT_MODES.map(value => ({
                value,
                label: t(`exporting.modes.${value}.label`),
                detail: t(`exporting.modes.${value}.detail`),
              }))}
              selectedValue={mode}
              onSelect={value => changeChoices({ mode: value })}
            />
          )}
        </Fragment>
      ))}
    </ExportStep>
  );
}
