import { type ReactElement, useState } from 'react';

import { describeDepartment } from '@shelftally/data/valuation/describeProduct';

import {
  ActionPair,
  ChoiceRow,
  EmptyState,
  ModalLayout,
  RecordList,
  RowGroup,
  TextFieldRow,
} from '@app/components';
import { selectCountedDepartments } from '@app/features/inventory/selectors';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import type { ScreenProps } from '@app/navigation/routes';
import {
  useAppDispatch,
  useAppSelector,
  useFocusedSelector,
} from '@app/redux/hooks';

import { selectMasterDepartmentRows } from '../selectors';
import { commitCountedDepartments } from '../thunks';

export function CountedDepartmentsScreen({
  navigation,
}: ScreenProps<'CountedDepartments'>): ReactElement {
  const { t, formatText } = useLocalizer();
  const dispatch = useAppDispatch();
  const countedNames = useAppSelector(selectCountedDepartments);
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim().toUpperCase();
  const matches = useFocusedSelector(selectMasterDepartmentRows)
    .map(row => ({
      ...row,
      label: formatText(describeDepartment(row.department)),
    }))
    .filter(({ label }) => label.toUpperCase().includes(query));

  function saveNames(names: string[]): void {
    void dispatch(commitCountedDepartments([...new Set(names)]));
  }

  function toggleDepartment(department: string): void {
    saveNames(
      countedNames.includes(department)
        ? countedNames.filter(name => name !== department)
        : [...countedNames, department],
    );
  }

  const header = (
    <RowGroup footer={t('departments.counted.help')}>
      <TextFieldRow
        label={t('departments.counted.find')}
        placeholder={t('departments.form.name')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <ActionPair
        actions={[
          {
            label:
              query === ''
                ? t('departments.counted.selectAll')
                : t('departments.counted.selectMatches'),
            isDisabled: matches.length === 0,
            onPress: () =>
              saveNames([
                ...countedNames,
                ...matches.map(row => row.department),
              ]),
          },
          {
            label: t('departments.counted.selectNone'),
            isDisabled: countedNames.length === 0,
            onPress: () => saveNames([]),
          },
        ]}
      />
    </RowGroup>
  );
  return (
    <ModalLayout
      hasList
      title={t('departments.counted.title')}
      confirmAction={{ label: t('common.done'), onPress: navigation.goBack }}
    >
      <RecordList
        getRows={limit => matches.slice(0, limit)}
        getKey={row => JSON.stringify(row.department)}
        renderRow={({ department, label, itemCount, hasPriceLines }) => (
          <ChoiceRow
            role="checkbox"
            label={label}
            detail={
              hasPriceLines
                ? t('departments.counted.hasPriceLines')
                : t('common.itemCount', { count: itemCount })
            }
            isSelected={countedNames.includes(department)}
            onPress={() => toggleDepartment(department)}
          />
        )}
        header={header}
        emptyState={<EmptyState message={t('departments.counted.noMatch')} />}
      />
    </ModalLayout>
  );
}
