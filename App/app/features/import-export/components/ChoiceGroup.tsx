import type { ReactElement } from 'react';

import { ChoiceRow, RowGroup } from '@app/components';

interface Props<Value> {
  header: string;
  footer?: string;
  choices: { value: Value; label: string; detail?: string }[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

export function ChoiceGroup<Value extends string | null>({
  header,
  footer,
  choices,
  selectedValue,
  onSelect,
}: Props<Value>): ReactElement {
  const isOpen = !choices.some(choice => choice.value === selectedValue);
  return (
    <RowGroup header={header} footer={footer}>
      {choices.map(({ value, label, detail }) => (
        <ChoiceRow
          key={String(value)}
          label={label}
          detail={detail}
          hasCircle={isOpen}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </RowGroup>
  );
}
