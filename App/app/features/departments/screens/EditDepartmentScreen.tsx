import { type ReactElement, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { cleanText } from '@shelftally/data/codes/cleanText';
import {
  createDepartmentForm,
  type DepartmentErrors,
  type DepartmentForm,
  saveDepartment,
} from '@shelftally/data/departments/departmentForm';
import {
  findMasterDepartment,
  removeDepartment,
} from '@shelftally/data/departments/departmentList';
import { isSameName } from '@shelftally/data/locations/locationKey';
import type { Department } from '@shelftally/data/schema';
import { getExamplePrice } from '@shelftally/data/valuation/money';

import {
  ActionRow,
  DestructiveActionRow,
  ModalLayout,
  NoticeBanner,
  RowGroup,
  TextFieldRow,
  type TextFieldRowProps,
} from '@app/components';
import { selectCatalog } from '@app/features/inventory/selectors';
import { countByPrice } from '@app/features/inventory/thunks';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import type { ScreenProps } from '@app/navigation/routes';
import {
  useAppDispatch,
  useAppSelector,
  useFocusedSelector,
} from '@app/redux/hooks';

import { selectDepartmentList } from '../selectors';
import { commitDepartments } from '../thunks';

export function EditDepartmentScreen({
  navigation,
  route,
}: ScreenProps<'EditDepartment'>): ReactElement {
  const { editedNumber } = route.params;
  const localizer = useLocalizer();
  const { t, formatText } = localizer;
  const dispatch = useAppDispatch();
  const catalog = useAppSelector(selectCatalog);
  const departmentList = useFocusedSelector(selectDepartmentList);
  const [initialForm] = useState(() =>
    createDepartmentForm(departmentList, editedNumber, localizer),
  );
  const [form, setForm] = useState(initialForm);
  const [errors, setErrors] = useState<Partial<DepartmentErrors>>({});
  const isSubmittedRef = useRef(false);
  const masterName =
    editedNumber === null
      ? undefined
      : findMasterDepartment(catalog, editedNumber);
  const removal =
    editedNumber === null
      ? null
      : removeDepartment(departmentList, editedNumber);
  const removalError = removal && 'error' in removal ? removal.error : null;

  function submitDepartments(departments: Department[]): void {
    void dispatch(commitDepartments(departments));
    isSubmittedRef.current = true;
  }

  /** Returns false, and shows the errors, when the form is invalid. */
  function saveForm(): boolean {
    const result = saveDepartment(departmentList, editedNumber, form);
    if ('errors' in result) setErrors(result.errors);
    else submitDepartments(result.departments);
    return 'departments' in result;
  }

  function startCounting(): void {
    if (!saveForm()) return;
    void dispatch(countByPrice(Number(form.number)));
    navigation.popTo('Tabs', { screen: 'Inventory' });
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
      title={t('common.department')}
      formState={{ isDirty: !shallowEqual(form, initialForm), isSubmittedRef }}
      onCancel={navigation.goBack}
      confirmAction={{
        label: t('common.save'),
        onPress: () => saveForm() && navigation.goBack(),
      }}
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
          placeholder={t('inventory.screen.required')}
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
      {masterName && !isSameName(masterName, cleanText(form.name)) && (
        <NoticeBanner
          level="attention"
          title={t('departments.form.masterName', { name: masterName })}
          message={t('departments.form.masterNameHelp')}
        />
      )}
      <RowGroup
        footer={t('departments.form.countByPriceHelp', {
          price: getExamplePrice(catalog.currencyDecimals),
        })}
      >
        <ActionRow
          label={t('departments.form.countByPrice')}
          onPress={startCounting}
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
            onConfirm={() => {
              submitDepartments(removal.departments);
              navigation.goBack();
            }}
          />
        </RowGroup>
      )}
    </ModalLayout>
  );
}
