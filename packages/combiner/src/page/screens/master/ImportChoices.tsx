import type { ReactNode } from 'react';

import {
  type ImportOptions,
  MASTER_FIELDS,
  type OptionName,
} from '@shelftally/data/item-master/import/importOptions';

import type { MasterPreview } from '../../../server/masterRoutes';
import { CheckboxRow } from '../../components/CheckboxRow';
import { RowGroup } from '../../components/RowGroup';
import { useLocalizer } from '../../LocalizerContext';
import { OptionRow } from './OptionRow';

interface Props {
  preview: MasterPreview;
  onChange: (changes: ImportOptions) => void;
}

/** The open question, and then every other option of the import. */
export function ImportChoices({ preview, onChange }: Props): ReactNode {
  const { t } = useLocalizer();
  const { choices, missingChoice } = preview;

  function renderOptionRow(name: OptionName): ReactNode {
    return (
      <OptionRow key={name} name={name} setup={preview} onChange={onChange} />
    );
  }

  function renderOtherRows(names: readonly OptionName[]): ReactNode {
    return names.filter(name => name !== missingChoice).map(renderOptionRow);
  }

  return (
    <>
      {missingChoice && (
        <RowGroup title={t('masterImport.screen.choiceNeeded')}>
          {renderOptionRow(missingChoice)}
        </RowGroup>
      )}
      {preview.fileColumns.length > 0 && (
        <div className="columns">
          <RowGroup
            title={t('masterImport.form.columns')}
            footer={[
              t('masterImport.form.columnsFooter'),
              t('masterImport.form.moreColumnsFooter'),
            ].join(' ')}
          >
            {renderOtherRows(MASTER_FIELDS)}
          </RowGroup>
          <RowGroup
            title={t('masterImport.form.fileFormat')}
            footer={t('masterImport.form.fileFormatFooter')}
          >
            {renderOtherRows(preview.fileOptionNames)}
            <CheckboxRow
              label={t('masterImport.options.hasHeader')}
              isChecked={choices.hasHeader ?? false}
              onChange={hasHeader => onChange({ hasHeader })}
            />
            <CheckboxRow
              label={t('masterImport.options.omitsCheckDigits')}
              isChecked={choices.omitsCheckDigits ?? false}
              onChange={omitsCheckDigits => onChange({ omitsCheckDigits })}
            />
          </RowGroup>
        </div>
      )}
    </>
  );
}
