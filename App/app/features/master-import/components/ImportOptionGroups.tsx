import type { ReactElement } from 'react';

import { describeImportOption } from '@shelftally/data/item-master/import/describeImportOption';
import {
  type ImportOptions,
  MASTER_FIELDS,
  type MasterField,
  type OptionName,
} from '@shelftally/data/item-master/import/importOptions';
import type { ImportSetup } from '@shelftally/data/item-master/import/masterImport';

import { RowGroup, SwitchRow, ValueRow } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';

const SECONDARY_FIELDS: MasterField[] = [
  'unit',
  'fallbackCode',
  'baseItem',
  'packSize',
];

interface Props {
  setup: ImportSetup;
  onChange: (changes: ImportOptions) => void;
  onOpenOption: (name: OptionName) => void;
}

export function ImportOptionGroups({
  setup,
  onChange,
  onOpenOption,
}: Props): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;

  function renderOptionRow(name: OptionName): ReactElement {
    const { label, selectedChoice } = describeImportOption(
      name,
      setup,
      localizer,
    );
    return (
      <ValueRow
        key={name}
        label={label}
        value={selectedChoice?.label ?? t('masterImport.screen.choose')}
        valueColor={selectedChoice ? 'secondaryText' : 'red'}
        onPress={() => onOpenOption(name)}
      />
    );
  }

  // `ImportPreview` has the switch for cents, beside the prices that it changes.
  const fileOptionNames = setup.fileOptionNames.filter(
    name => name !== 'hasCentPrices',
  );
  return (
    <>
      <RowGroup
        header={t('masterImport.form.columns')}
        footer={t('masterImport.form.columnsFooter')}
      >
        {MASTER_FIELDS.filter(field => !SECONDARY_FIELDS.includes(field)).map(
          renderOptionRow,
        )}
      </RowGroup>
      <RowGroup footer={t('masterImport.form.moreColumnsFooter')}>
        {SECONDARY_FIELDS.map(renderOptionRow)}
      </RowGroup>
      <RowGroup
        header={t('masterImport.form.fileFormat')}
        footer={t('masterImport.form.fileFormatFooter')}
      >
        {fileOptionNames.map(renderOptionRow)}
        <SwitchRow
          label={t('masterImport.options.hasHeader')}
          isOn={setup.choices.hasHeader ?? false}
          onChange={hasHeader => onChange({ hasHeader })}
        />
        <SwitchRow
          label={t('masterImport.options.omitsCheckDigits')}
          isOn={setup.choices.omitsCheckDigits ?? false}
          onChange={omitsCheckDigits => onChange({ omitsCheckDigits })}
        />
      </RowGroup>
    </>
  );
}
