import { type ReactElement, useState } from 'react';

import {
  createDepartmentForm,
  type DepartmentErrors,
  type DepartmentForm,
  saveDepartment,
} from '@shelftally/data/departments/departmentForm';
import { removeDepartment } from '@shelftally/data/departments/departmentList';
import type { Department } from '@shelftally/data/schema';

import {
  DestructiveActionRow,
  ModalLayout,
  NoticeBanner,
  RowGroup,
  TextFieldRow,
  type TextFieldRowProps,
} from '@app/components';
import { updateSettings } from '@app/features/settings/thunks';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppDispatch, useFocusedSelector } from '@app/redux/hooks';

import { selectDepartmentList } from '../selectors';

export function EditDepartmentScreen({
  navigation,
  route,
}: ScreenProps<'EditDepartment'>): ReactElement {
  const { editedNumber } = route.params;
  const localizer = useLocalizer();
  const { t, formatText } = localizer;
  const dispatch = useAppDispatch();
  const list = useFocusedSelector(selectDepartmentList);
  const [initialForm] = useState(() =>
    createDepartmentForm(list, editedNumber, localizer),
  );
  const [form, setForm] = useState(initialForm);
  const [errors, setErrors] = useState<Partial<DepartmentErrors>>({});
  const removal =
    editedNumber === null ? null : removeDepartment(list, editedNumber);
  const removalError = removal && 'error' in removal ? removal.error : null;

  function commitDepartments(departments: Department[]): void {
    dispatch(updateSettings({ departments }));
    navigation.goBack();
  }

  function saveForm(): void {
    const result = saveDepartment(list, editedNumber, form);
    if ('errors' in result) setErrors(result.errors);
    else commitDepartments(result.departments);
  }

  function getFieldProps(
    field: keyof DepartmentForm,
  ): Omit<TextFieldRowProps, 'label'> {
    const error = errors[field];
    return {
      value: form[field],
      error: error && formatText(error),
      onChangeText: text => {
        setForm(current => ({ ...current, [field]: text }));
        setErrors(current => ({ ...current, [field]: null }));
      },
    };
  }

  return (
    <ModalLayout
      title={
        editedNumber === null
          ? t('departments.form.newTitle')
          : t('common.department')
      }
      onCancel={navigation.goBack}
      confirmAction={{ label: t('common.save'), onPress: saveForm }}
    >
      <RowGroup footer={t('departments.form.marginHelp')}>
        <TextFieldRow
          selectTextOnFocus
          label={t('departments.form.number')}
          keyboardType="number-pad"
          editable={!removalError}
          {...getFieldProps('number')}
        />
        <TextFieldRow
          autoFocus={initialForm.name === ''}
          label={t('departments.form.name')}
          autoCapitalize="words"
          {...getFieldProps('name')}
        />
        <TextFieldRow
          selectTextOnFocus
          label={t('departments.form.margin')}
          placeholder={t('departments.form.optional')}
          keyboardType="decimal-pad"
          {...getFieldProps('margin')}
        />
      </RowGroup>
      {removalError && (
        <NoticeBanner level="info" title={formatText(removalError)} />
      )}
      {removal && 'departments' in removal && (
        <RowGroup>
          <DestructiveActionRow
            label={t('departments.form.remove')}
            question={t('departments.form.removeQuestion', {
              name: initialForm.name,
            })}
            confirmLabel={t('departments.form.confirmRemove')}
            onConfirm={() => commitDepartments(removal.departments)}
          />
        </RowGroup>
      )}
    </ModalLayout>
  );
}
