import { type ReactElement, useCallback, useState } from 'react';
import { BackHandler } from 'react-native';
import { useFocusEffect } from '@react-navigation/native';

import { formatItemCount } from '@shelftally/data/format/counts';
import { formatText } from '@shelftally/data/format/numbers';
import { listOnHandDepartments } from '@shelftally/data/reconciliation/onHandItems';
import { describeDepartment } from '@shelftally/data/valuation/describeProduct';

import {
  ChoiceRow,
  EmptyState,
  RecordList,
  RowGroup,
  ScreenLayout,
  TextFieldRow,
} from '@app/components';
import { ActionPair } from '@app/features/departments/components/ActionPair';
import { selectItemMaster } from '@app/features/item-master/selectors';
import { useAppSelector } from '@app/redux/hooks';

interface Props {
  departments: readonly string[];
  onChange: (departments: readonly string[]) => void;
  onClose: () => void;
}

export function DepartmentPicker({
  departments,
  onChange,
  onClose,
}: Props): ReactElement {
  const [query, setQuery] = useState('');
  const searchText = query.trim().toUpperCase();
  const matches = listOnHandDepartments(
    useAppSelector(selectItemMaster),
  ).filter(group =>
    formatText(describeDepartment(group.department))
      .toUpperCase()
      .includes(searchText),
  );

  // The picker is not a route, so Android's Back would otherwise leave the tab.
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onClose();
          return true;
        },
      );
      return () => subscription.remove();
    }, [onClose]),
  );

  function toggleDepartment(department: string): void {
    onChange(
      departments.includes(department)
        ? departments.filter(name => name !== department)
        : [...departments, department],
    );
  }

  function addMatches(): void {
    const names = matches.map(group => group.department);
    onChange([...new Set([...departments, ...names])]);
  }

  const header = (
    <RowGroup footer="Choose the departments that you counted in full. Their uncounted items show as missing.">
      <TextFieldRow
        label="Find department"
        placeholder="Name"
        value={query}
        onChangeText={setQuery}
      />
      <ActionPair
        actions={[
          {
            label: searchText === '' ? 'Select all' : 'Select matches',
            isDisabled: matches.length === 0,
            onPress: addMatches,
          },
          {
            label: 'Select none',
            isDisabled: departments.length === 0,
            onPress: () => onChange([]),
          },
        ]}
      />
    </RowGroup>
  );
  return (
    <ScreenLayout
      hasList
      title="Uncounted items"
      action={{ label: 'Done', isBold: true, onPress: onClose }}
    >
      <RecordList
        getRows={limit => matches.slice(0, limit)}
        getKey={group => JSON.stringify(group.department)}
        renderRow={group => (
          <ChoiceRow
            role="checkbox"
            label={formatText(describeDepartment(group.department))}
            detail={formatItemCount(group.items.length)}
            isSelected={departments.includes(group.department)}
            onPress={() => toggleDepartment(group.department)}
          />
        )}
        header={header}
        emptyState={<EmptyState message="No department has that name." />}
      />
    </ScreenLayout>
  );
}
