import type { ReactElement } from 'react';

import {
  type ImportChoices,
  MASTER_FIELDS,
} from '@shelftally/data/item-master/import/importOptions';

import { RowGroup, SwitchRow, ValueRow } from '@app/components';

import { describeImportOption, type OptionName } from '../describeImportOption';
import type { ImportFlow } from '../hooks/useImportFlow';

interface Props {
  flow: ImportFlow;
  choices: ImportChoices;
  onOpenOption: (name: OptionName) => void;
}

export function ImportOptionGroups({
  flow,
  choices,
  onOpenOption,
}: Props): ReactElement {
  const { options, changeOptions } = flow;

  function renderOptionRow(name: OptionName): ReactElement {
    const option = describeImportOption(name, flow);
    const selectedChoice = option.choices.find(choice => choice.isSelected);
    return (
      <ValueRow
        key={name}
        label={option.label}
        value={selectedChoice?.label ?? 'Choose'}
        valueColor={selectedChoice ? 'secondaryText' : 'red'}
        onPress={() => onOpenOption(name)}
      />
    );
  }

  return (
    <>
      <RowGroup
        header="Columns"
        footer='Department, cost and on hand add the department and variance views to Totals. "Code if empty" is for items with no barcode.'
      >
        {MASTER_FIELDS.map(renderOptionRow)}
      </RowGroup>
      <RowGroup
        header="File format"
        footer="Some store systems leave out the last digit of each barcode, the check digit."
      >
        {renderOptionRow('decimalSeparator')}
        {renderOptionRow('encoding')}
        <SwitchRow
          label="File has column names"
          isOn={options.hasHeader ?? choices.hasHeader}
          onChange={hasHeader => changeOptions({ hasHeader })}
        />
        <SwitchRow
          label="Codes have no check digit"
          isOn={options.omitsCheckDigits ?? choices.omitsCheckDigits}
          onChange={omitsCheckDigits => changeOptions({ omitsCheckDigits })}
        />
      </RowGroup>
    </>
  );
}
