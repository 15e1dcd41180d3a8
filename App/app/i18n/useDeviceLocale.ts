import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { DeviceLocale } from '@app/services/LocaleProvider';
import { useServices } from '@app/services/ServicesContext';

/** Rereads the locale on each `AppState` change, since the counting rules always use the current one. */
export function useDeviceLocale(): DeviceLocale {
  const { localeProvider } = useServices();
  const [locale, setLocale] = useState(() => localeProvider.getLocale());
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      setLocale(localeProvider.getLocale()),
    );
    return () => subscription.remove();
  }, [localeProvider]);
  return locale;
}
