import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';

import { createLocalizer } from '@shelftally/data/i18n/localizer';

import {
  selectCatalog,
  selectNewestEntry,
} from '@app/features/inventory/selectors';
import { selectIsPaired } from '@app/features/pairing/selectors';
import { LocalizerContext, useLocalizer } from '@app/i18n/LocalizerContext';
import { useDeviceLocale } from '@app/i18n/useDeviceLocale';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { guessCurrency } from '../thunks';

/** Defaults an empty count to the region's currency, and provides a `Localizer` with its decimals. */
export function CurrencyProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { options } = useLocalizer();
  const { currencyCode } = useDeviceLocale();
  const { currencyDecimals, displayDecimals } = useAppSelector(selectCatalog);
  // A paired device has the combiner's currency, even when that is a guess.
  const isGuessAllowed = useAppSelector(
    state => !selectNewestEntry(state) && !selectIsPaired(state),
  );

  useEffect(() => {
    if (isGuessAllowed) dispatch(guessCurrency(currencyCode));
  }, [currencyCode, dispatch, isGuessAllowed]);

  const localizer = useMemo(
    () => createLocalizer({ ...options, currencyDecimals, displayDecimals }),
    [options, currencyDecimals, displayDecimals],
  );
  return <LocalizerContext value={localizer}>{children}</LocalizerContext>;
}
