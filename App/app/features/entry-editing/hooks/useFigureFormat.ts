import type { FigureFormat } from '@shelftally/data/valuation/parseTypedFigure';

import { selectCatalog } from '@app/features/inventory/selectors';
import { selectSettings } from '@app/features/settings/selectors';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector } from '@app/redux/hooks';

export function useFigureFormat(): FigureFormat {
  const { decimalSeparator } = useLocalizer();
  const { currencyDecimals } = useAppSelector(selectCatalog);
  const { allowDecimalQuantities } = useAppSelector(selectSettings);
  return { decimalSeparator, currencyDecimals, allowDecimalQuantities };
}
