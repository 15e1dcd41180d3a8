import type { ReactElement } from 'react';

import {
  ActionRow,
  EmptyState,
  RecordList,
  RowGroup,
  ScreenLayout,
} from '@app/components';
import { selectPriceDepartmentNumber } from '@app/features/inventory/selectors';
import { NotSavedBanner } from '@app/features/notices/components/NotSavedBanner';
import { selectSettings } from '@app/features/settings/selectors';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import type { ScreenProps } from '@app/navigation/routes';
import {
  useAppDispatch,
  useAppSelector,
  useFocusedSelector,
} from '@app/redux/hooks';

import { DepartmentRow } from '../components/DepartmentRow';
import {
  selectDepartmentRows,
  selectDepartmentsWithMaster,
} from '../selectors';
import { commitDepartments } from '../thunks';

export function DepartmentsScreen({
  navigation,
}: ScreenProps<'Departments'>): ReactElement {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const rows = useFocusedSelector(selectDepartmentRows);
  const { departments } = useAppSelector(selectSettings);
  const priceDepartmentNumber = useAppSelector(selectPriceDepartmentNumber);
  const departmentsWithMaster = useFocusedSelector(selectDepartmentsWithMaster);
  const missingCount = departmentsWithMaster.length - departments.length;

  const header = (
    <>
      <NotSavedBanner />
      <RowGroup footer={t('departments.list.help')}>
        <ActionRow
          label={t('departments.list.add')}
          onPress={() =>
            navigation.navigate('EditDepartment', { editedNumber: null })
          }
        />
        {missingCount > 0 && (
          <ActionRow
            label={t('departments.list.addFromMaster', { count: missingCount })}
            onPress={() =>
              void dispatch(commitDepartments(departmentsWithMaster))
            }
          />
        )}
      </RowGroup>
    </>
  );
  return (
    <ScreenLayout
      hasList
      title={t('departments.list.title')}
      onBack={navigation.goBack}
    >
      <RecordList
        getRows={limit => rows.slice(0, limit)}
        getKey={({ number }) => String(number)}
        renderRow={department => (
          <DepartmentRow
            department={department}
            isBeingCounted={department.number === priceDepartmentNumber}
          />
        )}
        header={header}
        emptyState={<EmptyState message={t('departments.list.empty')} />}
      />
    </ScreenLayout>
  );
}
