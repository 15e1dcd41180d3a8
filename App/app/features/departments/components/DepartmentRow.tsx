import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import type { Department } from '@shelftally/data/schema';

import { RecordRow } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';

export function DepartmentRow({
  department: { number, name, marginBasisPoints },
}: {
  department: Department;
}): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  return (
    <RecordRow
      title={name || t('common.numberedDepartment', { number })}
      code={`//${number}`}
      detail={
        marginBasisPoints === undefined
          ? undefined
          : t('departments.list.margin', { ratio: marginBasisPoints / 10_000 })
      }
      onPress={() =>
        navigation.navigate('EditDepartment', { editedNumber: number })
      }
    />
  );
}
