import { useId, useState } from 'react';

import { useLocalizer } from '@app/i18n/LocalizerContext';

import { useFocusClaim } from '../ScanRouter/useFocusClaim';
import { ScanCapture, type ScanCaptureProps } from './ScanCapture';
import { useScanCaptureHost } from './ScanCaptureHost';

/**
 * A screen's `ScanCapture`, rendered at the root of the app. `TextInput` sets
 * state at every key, and React then visits all its ancestors. Inside the
 * navigators it would have about 200, and a key would cost four times as much.
 *
 * Not for a modal screen, which iOS presents outside the root view.
 */
export function RootScanCapture({
  onFocus,
  onBlur,
  ...captureProps
}: Omit<ScanCaptureProps, 'label'>): null {
  const { t } = useLocalizer();
  // True at first, because of `autoFocus`.
  const [hasFocus, setHasFocus] = useState(true);
  useFocusClaim(hasFocus);

  useScanCaptureHost(
    <ScanCapture
      // Each screen gets a new native input, which is empty and takes the focus.
      key={useId()}
      {...captureProps}
      label={t('inventory.scanField.label')}
      onFocus={() => {
        setHasFocus(true);
        onFocus();
      }}
      onBlur={() => {
        setHasFocus(false);
        onBlur();
      }}
    />,
  );
  return null;
}
