import type { ReactElement } from 'react';

import { describeImportOption } from '@shelftally/data/item-master/import/describeImportOption';
import type {
  ImportOptions,
  OptionName,
} from '@shelftally/data/item-master/import/importOptions';
import type { ImportSetup } from '@shelftally/data/item-master/import/masterImport';

import { ChoiceRow, RowGroup } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';

interface Props {
  name: OptionName;
  setup: ImportSetup;
  /** `changes` is empty for the choice that is already selected. */
  onChoose: (changes: ImportOptions) => void;
}

export function OptionChoices({ name, setup, onChoose }: Props): ReactElement {
  const { choices } = describeImportOption(name, setup, useLocalizer());
  const isOpen = !choices.some(choice => choice.isSelected);
  return (
    <RowGroup>
      {choices.map(({ changes, ...rowProps }, index) => (
        <ChoiceRow
          key={index}
          {...rowProps}
          hasCircle={isOpen}
          onPress={() => onChoose(rowProps.isSelected ? {} : changes)}
        />
      ))}
    </RowGroup>
  );
}
