import { type ReactElement, useState } from 'react';

import { formatPrice } from '@shelftally/data/format/numbers';
import { getAscWarning } from '@shelftally/data/locations/locationName';
import type { Entry } from '@shelftally/data/schema';

import {
  DestructiveActionRow,
  ModalLayout,
  RecordRow,
  RowGroup,
  TextFieldRow,
  type TextFieldRowProps,
} from '@app/components';
import { describeEntry } from '@app/features/inventory/describeEntry';
import { selectCatalog } from '@app/features/inventory/selectors';
import {
  commitEntryDeletion,
  commitEntryEdit,
} from '@app/features/inventory/thunks';
import { announceNotice } from '@app/features/notices/thunks';
import { selectSettings } from '@app/features/settings/selectors';
import { formatDateTime } from '@app/format/dates';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { type EntryForm, parseEntryForm } from '../parseEntryForm';

const SOURCE_LABELS: Record<Entry['source'], string> = {
  scan: 'Scanned',
  manual: 'Typed by hand',
  previous: 'Added to the previous item',
};

type FieldProps = Omit<TextFieldRowProps, 'label'>;

export function EditEntryScreen({
  navigation,
  route,
}: ScreenProps<'EditEntry'>): ReactElement {
  const { entry } = route.params;
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const { name, isUnknown, unitPrice } = describeEntry(
    entry,
    useAppSelector(selectCatalog),
    useLocalizer(),
  );
  const [form, setForm] = useState<EntryForm>({
    quantity: String(entry.quantity),
    area: entry.area,
    section: entry.section,
  });
  const { changes, errors } = parseEntryForm(form, settings);
  const ascWarning =
    getAscWarning('area', form.area.trim()) ??
    getAscWarning('section', form.section.trim());

  function submitForm(submittedForm: EntryForm): void {
    const submittedChanges = parseEntryForm(submittedForm, settings).changes;
    if (submittedChanges) {
      void dispatch(commitEntryEdit(entry.id, submittedChanges));
      navigation.goBack();
    } else {
      // After an accidental tap on an entry, every scan arrives in this form.
      dispatch(announceNotice({ level: 'error', messages: [] }));
    }
  }

  function getFieldProps(field: keyof EntryForm): FieldProps {
    return {
      value: form[field],
      error: errors[field],
      onChangeText: text => setForm(current => ({ ...current, [field]: text })),
      onSubmit: text => submitForm({ ...form, [field]: text }),
    };
  }

  function deleteEntry(): void {
    void dispatch(commitEntryDeletion(entry.id));
    navigation.goBack();
  }

  return (
    <ModalLayout
      title="Edit"
      onCancel={navigation.goBack}
      confirmAction={{
        label: 'Save',
        isDisabled: !changes,
        onPress: () => submitForm(form),
      }}
    >
      <RowGroup
        footer={`${SOURCE_LABELS[entry.source]} on ${formatDateTime(entry.createdAt)}.`}
      >
        <RecordRow
          title={name ?? 'Item'}
          titleColor={isUnknown ? 'amber' : 'text'}
          code={entry.code}
          figure={unitPrice === null ? undefined : formatPrice(unitPrice)}
          figureDetail={unitPrice === null ? undefined : 'each'}
        />
      </RowGroup>
      <RowGroup footer={changes && ascWarning ? ascWarning : undefined}>
        <TextFieldRow
          autoFocus
          selectTextOnFocus
          label="Quantity"
          keyboardType="number-pad"
          {...getFieldProps('quantity')}
        />
        <TextFieldRow
          selectTextOnFocus
          label="Area"
          autoCapitalize="characters"
          {...getFieldProps('area')}
        />
        <TextFieldRow
          selectTextOnFocus
          label="Section"
          autoCapitalize="characters"
          {...getFieldProps('section')}
        />
      </RowGroup>
      <RowGroup>
        <DestructiveActionRow
          label="Delete entry"
          question="Delete this entry from the count?"
          confirmLabel="Yes, delete"
          onConfirm={deleteEntry}
        />
      </RowGroup>
    </ModalLayout>
  );
}
