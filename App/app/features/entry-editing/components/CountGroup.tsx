import type { ReactElement } from 'react';

import { getAscWarning } from '@shelftally/data/locations/locationName';

import { RowGroup, TextFieldRow } from '@app/components';
import { describeEntry } from '@app/features/inventory/describeEntry';
import { selectSettings } from '@app/features/settings/selectors';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector } from '@app/redux/hooks';

import type { EntryEditor } from '../hooks/useEntryEditor';

interface Props {
  editor: EntryEditor;
  autoFocus: boolean;
}

/** The entry's quantity, area and section. */
export function CountGroup({
  editor: { form, getFieldProps, isValid, preview },
  autoFocus,
}: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, formatText } = localizer;
  const { allowDecimalQuantities } = useAppSelector(selectSettings);
  const { unit } = describeEntry(preview.entry, preview.catalog, localizer);
  const ascWarning =
    getAscWarning('area', form.area.trim()) ??
    getAscWarning('section', form.section.trim());
  return (
    <RowGroup
      footer={isValid && ascWarning ? formatText(ascWarning) : undefined}
    >
      <TextFieldRow
        selectTextOnFocus
        autoFocus={autoFocus}
        label={
          unit ? t('entryEditing.quantityIn', { unit }) : t('common.quantity')
        }
        keyboardType={allowDecimalQuantities ? 'decimal-pad' : 'number-pad'}
        {...getFieldProps('quantity')}
      />
      <TextFieldRow
        selectTextOnFocus
        label={t('common.area')}
        autoCapitalize="characters"
        {...getFieldProps('area')}
      />
      <TextFieldRow
        selectTextOnFocus
        label={t('common.section')}
        autoCapitalize="characters"
        {...getFieldProps('section')}
      />
    </RowGroup>
  );
}
