import type { ReactElement } from 'react';

import { formatCount } from '@shelftally/data/format/counts';

import { SwitchRow, ValueRow } from '@app/components';
import { selectItemMaster } from '@app/features/item-master/selectors';
import { useAppSelector } from '@app/redux/hooks';

interface Props {
  departments: readonly string[];
  onChange: (departments: readonly string[]) => void;
  onOpenPicker: () => void;
}

export function UncountedItemsRow({
  departments,
  onChange,
  onOpenPicker,
}: Props): ReactElement {
  const { metadata } = useAppSelector(selectItemMaster);
  if (!metadata?.hasDepartments) {
    // Every item is then in the department with the empty name.
    return (
      <SwitchRow
        label="Include uncounted items"
        isOn={departments.length > 0}
        onChange={isOn => onChange(isOn ? [''] : [])}
      />
    );
  }
  return (
    <ValueRow
      label="Uncounted items"
      value={
        departments.length === 0
          ? 'Not included'
          : formatCount(departments.length, 'department', 'departments')
      }
      onPress={onOpenPicker}
    />
  );
}
