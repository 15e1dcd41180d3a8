import type { ReactElement } from 'react';

import { ChoiceRow, RowGroup } from '@app/components';

import { describeImportOption, type OptionName } from '../describeImportOption';
import type { ImportFlow } from '../hooks/useImportFlow';

interface Props {
  name: OptionName;
  flow: ImportFlow;
  hasHeader?: boolean;
  onChoose?: () => void;
}

export function OptionChoices({
  name,
  flow,
  hasHeader,
  onChoose,
}: Props): ReactElement {
  const { label, choices } = describeImportOption(name, flow);
  return (
    <RowGroup header={hasHeader ? label : undefined}>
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
