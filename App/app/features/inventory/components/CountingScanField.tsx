import type { ReactElement } from 'react';

import { getExamplePrice } from '@shelftally/data/valuation/money';

import { ScanField, type ScanInput } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import {
  selectCatalog,
  selectIsQuantityExpected,
  selectPriceDepartmentNumber,
} from '../selectors';
import { rejectInterruptedLine, submitLine } from '../thunks';

/** The scan field that feeds the count. Its placeholder teaches the price line. */
export function CountingScanField({
  scanInput,
}: {
  scanInput: ScanInput;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useLocalizer();
  const { currencyDecimals } = useAppSelector(selectCatalog);
  const isPriceLineExpected = useAppSelector(
    state =>
      selectPriceDepartmentNumber(state) !== null &&
      !selectIsQuantityExpected(state),
  );
  return (
    <ScanField
      scanInput={scanInput}
      placeholder={
        isPriceLineExpected
          ? t('inventory.screen.readyForPrice', {
              example: getExamplePrice(currencyDecimals),
            })
          : t('inventory.screen.ready')
      }
      onLine={line => dispatch(submitLine(line))}
      onInterrupt={text => dispatch(rejectInterruptedLine(text))}
    />
  );
}
