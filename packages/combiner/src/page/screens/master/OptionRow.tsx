import type { ReactNode } from 'react';

import { describeImportOption } from '@shelftally/data/item-master/import/describeImportOption';
import type {
  ImportOptions,
  OptionName,
} from '@shelftally/data/item-master/import/importOptions';
import type { ImportSetup } from '@shelftally/data/item-master/import/masterImport';

import { SelectRow } from '../../components/SelectRow';
import { useLocalizer } from '../../LocalizerContext';

interface Props {
  name: OptionName;
  setup: ImportSetup;
  onChange: (changes: ImportOptions) => void;
}

export function OptionRow({ name, setup, onChange }: Props): ReactNode {
  const localizer = useLocalizer();
  const option = describeImportOption(name, setup, localizer);
  return (
    <SelectRow
      label={option.label}
      value={option.selectedChoice?.changes ?? null}
      options={option.choices.map(({ label, detail, changes }) => ({
        value: changes,
        label: detail
          ? localizer.t('combinerMaster.detailedChoice', { label, detail })
          : label,
      }))}
      onChange={onChange}
    />
  );
}
