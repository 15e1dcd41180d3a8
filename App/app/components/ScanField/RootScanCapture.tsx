import { type ReactElement, useState } from 'react';
import { Portal } from 'react-native-paper';

import { LocalizerContext, useLocalizer } from '@app/i18n/LocalizerContext';

import { useFocusClaim } from '../ScanRouter/useFocusClaim';
import { ScanCapture, type ScanCaptureProps } from './ScanCapture';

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
}: ScanCaptureProps): ReactElement {
  const localizer = useLocalizer();
  // True at first, because of `autoFocus`.
  const [hasFocus, setHasFocus] = useState(true);
  useFocusClaim(hasFocus);

  return (
    <Portal>
      {/* A portal's children do not inherit the screen's contexts. */}
      <LocalizerContext value={localizer}>
        <ScanCapture
          {...captureProps}
          onFocus={() => {
            setHasFocus(true);
            onFocus();
          }}
          onBlur={() => {
            setHasFocus(false);
            onBlur();
          }}
        />
      </LocalizerContext>
    </Portal>
  );
}
