import type { ReactElement } from 'react';

import { ChoiceRow, RowGroup } from '@app/components';

import { describeImportOption, type OptionName } from '../describeImportOption';
import type { ImportFlow } from '../hooks/useImportFlow';

interface Props {
  name: OptionName;
  flow: ImportFlow;
  onChoose?: () => void;
}

export function OptionChoices({ name, flow, onChoose }: Props): ReactElement {
  const { choices } = describeImportOption(name, flow);
  return (
    <RowGroup>
      {choices.map(({ changes, ...rowProps }, index) => (
        <ChoiceRow
          key={index}
          {...rowProps}
          onPress={() => {
            flow.changeOptions(changes);
            onChoose?.();
          }}
        />
      ))}
    </RowGroup>
  );
}
