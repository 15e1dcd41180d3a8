import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';

import { createLocalizer } from '@shelftally/data/i18n/localizer';

import {
  selectCatalog,
  selectNewestEntry,
} from '@app/features/inventory/selectors';
import { LocalizerContext, useLocalizer } from '@app/i18n/LocalizerContext';
import { useDeviceLocale } from '@app/i18n/useDeviceLocale';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { guessCurrency } from '../thunks';

/** Gives each new count the region's currency, and the `Localizer` the count's decimals. */
export function CurrencyProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { options } = useLocalizer();
  const { currencyCode } = useDeviceLocale();
  const { currencyDecimals, displayDecimals } = useAppSelector(selectCatalog);
  const isCountEmpty = useAppSelector(state => !selectNewestEntry(state));

  useEffect(() => {
    if (isCountEmpty) dispatch(guessCurrency(currencyCode));
  }, [currencyCode, dispatch, isCountEmpty]);

  const localizer = useMemo(
    () => createLocalizer({ ...options, currencyDecimals, displayDecimals }),
    [options, currencyDecimals, displayDecimals],
  );
  return <LocalizerContext value={localizer}>{children}</LocalizerContext>;
}
