import { type ReactElement, useRef } from 'react';

import {
  LOCATION_FIELD_LABELS,
  type LocationField,
} from '@shelftally/data/locations/locationName';

import type { ScanInput, TextFieldHandle } from '@app/components';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { selectCurrentLocation } from '../selectors';
import { submitLocationName } from '../thunks';
import { FieldCardRow } from './FieldCardRow';
import { TextFieldCard } from './TextFieldCard';

const FIELDS: LocationField[] = ['area', 'section'];

export function LocationFields({
  scanInput,
}: {
  scanInput: ScanInput;
}): ReactElement {
  const dispatch = useAppDispatch();
  const location = useAppSelector(selectCurrentLocation);
  const sectionFieldRef = useRef<TextFieldHandle>(null);

  function focusNextField(field: LocationField): void {
    if (field === 'area' && location.section === '') {
      sectionFieldRef.current?.focus();
    } else {
      scanInput.focusScanField();
    }
  }

  return (
    <FieldCardRow>
      {FIELDS.map(field => (
        <TextFieldCard
          key={field}
          ref={field === 'section' ? sectionFieldRef : undefined}
          label={LOCATION_FIELD_LABELS[field]}
          value={location[field]}
          placeholder="Required"
          isHighlighted={location[field] === ''}
          onCommit={text => dispatch(submitLocationName(field, text))}
          onDone={() => focusNextField(field)}
        />
      ))}
    </FieldCardRow>
  );
}
