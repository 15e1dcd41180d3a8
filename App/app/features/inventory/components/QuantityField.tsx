import { type ReactElement, useSyncExternalStore } from 'react';

import type { ScanInput } from '@app/components';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { selectIsQuantityExpected } from '../selectors';
import { submitLine } from '../thunks';
import { TextFieldCard } from './TextFieldCard';

/** Shows the scan field's line while a quantity is expected, and can be typed into. */
export function QuantityField({
  scanInput,
}: {
  scanInput: ScanInput;
}): ReactElement {
  const { lineBuffer, focusScanField } = scanInput;
  const dispatch = useAppDispatch();
  const isExpected = useAppSelector(selectIsQuantityExpected);
  const lineText = useSyncExternalStore(lineBuffer.subscribe, () =>
    isExpected ? lineBuffer.getLine() : '',
  );
  return (
    <TextFieldCard
      label="Quantity"
      value={lineText}
      placeholder={isExpected ? '?' : '–'}
      isHighlighted={isExpected}
      keyboardType="number-pad"
      onCommit={text => dispatch(submitLine({ text, origin: 'quantityField' }))}
      onDone={focusScanField}
    />
  );
}
