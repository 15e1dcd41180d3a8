import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { SwitchRow, ValueRow } from '@app/components';
import { selectItemMaster } from '@app/features/item-master/selectors';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { selectCountedDepartmentCount } from '../selectors';
import { commitCountedDepartments } from '../thunks';

/** Shows and changes the departments whose uncounted items are missing. */
export function CountedDepartmentsRow(): ReactElement {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { metadata } = useAppSelector(selectItemMaster);
  const departmentCount = useAppSelector(selectCountedDepartmentCount);

  if (!metadata?.hasDepartments) {
    // Every item is then in the department with the empty name.
    return (
      <SwitchRow
        label={t('departments.counted.include')}
        isOn={departmentCount > 0}
        onChange={isOn =>
          void dispatch(commitCountedDepartments(isOn ? [''] : []))
        }
      />
    );
  }
  return (
    <ValueRow
      label={t('departments.counted.row')}
      value={
        departmentCount === 0
          ? t('departments.counted.notIncluded')
          : t('common.departmentCount', { count: departmentCount })
      }
      onPress={() => navigation.navigate('CountedDepartments')}
    />
  );
}
