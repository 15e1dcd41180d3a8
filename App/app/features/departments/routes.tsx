import { MODAL_OPTIONS, Stack } from '@app/navigation/stack';

import { CountedDepartmentsScreen } from './screens/CountedDepartmentsScreen';
import { DepartmentsScreen } from './screens/DepartmentsScreen';
import { EditDepartmentScreen } from './screens/EditDepartmentScreen';

export type DepartmentsRoutes = {
  CountedDepartments: undefined;
  Departments: undefined;
  /** `editedNumber` is null for a new department. */
  EditDepartment: { editedNumber: number | null };
};

export const DEPARTMENTS_SCREENS = (
  <>
    <Stack.Screen
      name="CountedDepartments"
      component={CountedDepartmentsScreen}
      options={MODAL_OPTIONS}
    />
    <Stack.Screen name="Departments" component={DepartmentsScreen} />
    <Stack.Screen
      name="EditDepartment"
      component={EditDepartmentScreen}
      options={MODAL_OPTIONS}
    />
  </>
);
