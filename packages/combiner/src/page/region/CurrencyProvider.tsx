import { type ReactNode, use, useMemo } from 'react';

import { createLocalizer } from '@shelftally/data/i18n/localizer';

import { OverviewContext } from '../api/queries';
import { LocalizerContext, useLocalizer } from '../LocalizerContext';

/** Gives the `Localizer` the decimals of the open visit. */
export function CurrencyProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { options } = useLocalizer();
  const { currencyDecimals, displayDecimals } = use(OverviewContext) ?? {};
  const localizer = useMemo(
    () => createLocalizer({ ...options, currencyDecimals, displayDecimals }),
    [options, currencyDecimals, displayDecimals],
  );
  return <LocalizerContext value={localizer}>{children}</LocalizerContext>;
}
