import type { ReactElement } from 'react';

import {
  LOCATION_FIELD_LABELS,
  type LocationField,
} from '@shelftally/data/locations/locationName';

import type { ScanInput } from '@app/components';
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
  return (
    <FieldCardRow>
      {FIELDS.map(field => (
        <TextFieldCard
          key={field}
          label={LOCATION_FIELD_LABELS[field]}
          value={location[field]}
          placeholder="Required"
          isHighlighted={location[field] === ''}
          onCommit={text => dispatch(submitLocationName(field, text))}
          onDone={scanInput.focusScanField}
        />
      ))}
    </FieldCardRow>
  );
}
