import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import type { Department } from '@shelftally/data/schema';

import { RecordRow } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';

export function DepartmentRow({
  department: { number, name, marginBasisPoints },
  isBeingCounted,
}: {
  department: Department;
  isBeingCounted: boolean;
}): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  return (
    <RecordRow
      title={
        name === '' || name === String(number)
          ? t('common.numberedDepartment', { number })
          : name
      }
      code={`//${number}`}
      detail={
        marginBasisPoints === undefined
          ? undefined
          : t('departments.list.margin', { ratio: marginBasisPoints / 10_000 })
      }
      figure={isBeingCounted ? t('departments.list.counting') : undefined}
      figureColor="green"
      onPress={() =>
        navigation.navigate('EditDepartment', { editedNumber: number })
      }
    />
  );
}
