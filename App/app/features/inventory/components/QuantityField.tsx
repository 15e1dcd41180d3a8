import type { ReactElement } from 'react';

import {
  type ScanInput,
  StrayScanContext,
  useDisplayedLine,
} from '@app/components';
import { selectSettings } from '@app/features/settings/selectors';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { selectIsQuantityExpected } from '../selectors';
import { rejectQuantityFieldScan, submitLine } from '../thunks';
import { TextFieldCard } from './TextFieldCard';

/** Shows the scan field's line while a quantity is expected, and can be typed into. */
export function QuantityField({
  scanInput,
}: {
  scanInput: ScanInput;
}): ReactElement {
  const { lineBuffer, focusScanField } = scanInput;
  const dispatch = useAppDispatch();
  const { t } = useLocalizer();
  const allowsDecimals = useAppSelector(
    state => selectSettings(state).allowDecimalQuantities,
  );
  const isExpected = useAppSelector(selectIsQuantityExpected);
  const lineText = useDisplayedLine(lineBuffer, isExpected);

  function rejectScan(text: string): void {
    void dispatch(rejectQuantityFieldScan(text));
    focusScanField();
  }

  return (
    <StrayScanContext value={rejectScan}>
      <TextFieldCard
        label={t('common.quantity')}
        value={lineText}
        placeholder={isExpected ? '?' : '–'}
        isHighlighted={isExpected}
        keyboardType={allowsDecimals ? 'decimal-pad' : 'number-pad'}
        onFinish={(text, trigger) => {
          if (text !== null) {
            void dispatch(submitLine({ text, origin: 'quantityField' }));
          }
          if (trigger !== 'blur') focusScanField();
        }}
      />
    </StrayScanContext>
  );
}
