import { type ReactElement, useState } from 'react';

import {
  describeQuantityRule,
  parseQuantity,
} from '@shelftally/data/counting/quantity';
import { validateLocationName } from '@shelftally/data/locations/locationName';
import type { Entry } from '@shelftally/data/schema';

import {
  DestructiveActionRow,
  ModalLayout,
  RecordRow,
  RowGroup,
  TextFieldRow,
} from '@app/components';
import { selectCatalog } from '@app/features/item-master/selectors';
import { selectSettings } from '@app/features/settings/selectors';
import { formatDateTime } from '@app/format/dates';
import { formatAmount } from '@app/format/numbers';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { describeEntry } from '../describeEntry';
import { commitEntryDeletion, commitEntryEdit } from '../thunks';

const SOURCE_LABELS: Record<Entry['source'], string> = {
  scan: 'Scanned',
  manual: 'Typed by hand',
  previous: 'Added to the previous item',
};

export function EditEntryScreen({
  navigation,
  route,
}: ScreenProps<'EditEntry'>): ReactElement {
  const { entry } = route.params;
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const { name, isUnknown, priceCents } = describeEntry(
    entry,
    useAppSelector(selectCatalog),
  );
  const [quantityText, setQuantityText] = useState(String(entry.quantity));
  const [area, setArea] = useState(entry.area);
  const [section, setSection] = useState(entry.section);

  const quantity = parseQuantity(quantityText, settings);
  const areaError = validateLocationName('area', area);
  const sectionError = validateLocationName('section', section);
  const isValid = quantity !== null && !areaError && !sectionError;

  function saveEntry(): void {
    if (!isValid) return;
    void dispatch(commitEntryEdit(entry.id, { quantity, area, section }));
    navigation.goBack();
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
        isDisabled: !isValid,
        onPress: saveEntry,
      }}
    >
      <RowGroup
        footer={`${SOURCE_LABELS[entry.source]} on ${formatDateTime(entry.createdAt)}.`}
      >
        <RecordRow
          title={name ?? 'Item'}
          titleColor={isUnknown ? 'amber' : 'text'}
          code={entry.code}
          figure={priceCents === null ? undefined : formatAmount(priceCents)}
          figureDetail={priceCents === null ? undefined : 'each'}
        />
      </RowGroup>
      <RowGroup>
        <TextFieldRow
          autoFocus
          selectTextOnFocus
          label="Quantity"
          keyboardType="number-pad"
          value={quantityText}
          error={quantity === null ? describeQuantityRule(settings) : null}
          onChangeText={setQuantityText}
          onSubmit={saveEntry}
        />
        <TextFieldRow
          selectTextOnFocus
          label="Area"
          autoCapitalize="characters"
          value={area}
          error={areaError}
          onChangeText={setArea}
        />
        <TextFieldRow
          selectTextOnFocus
          label="Section"
          autoCapitalize="characters"
          value={section}
          error={sectionError}
          onChangeText={setSection}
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
