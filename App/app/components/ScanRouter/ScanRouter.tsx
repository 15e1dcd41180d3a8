import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useRef,
  useState,
} from 'react';
import { NavigationContext, useIsFocused } from '@react-navigation/native';

import { HiddenScanInput } from './HiddenScanInput';
import { StrayScanContext } from './StrayScanContext';
import { FocusClaimContext } from './useFocusClaim';
import { type ScanHandler, ScanHandlerContext } from './useScanHandler';

/**
 * Keeps the keyboard focus in a hidden input while no input of the screen claims
 * it. Otherwise a scan is lost, and on Android its Enter presses a control.
 */
export function ScanRouter({ children }: PropsWithChildren): ReactElement {
  const rejectScan = useContext(StrayScanContext);
  const isInNavigator = useContext(NavigationContext) !== undefined;
  const handlerRef = useRef<ScanHandler>(null);
  const [claimCount, setClaimCount] = useState(0);

  const claimFocus = useCallback(() => {
    setClaimCount(count => count + 1);
    return () => setClaimCount(count => count - 1);
  }, []);

  const input = claimCount === 0 && (
    <HiddenScanInput
      onScan={text => (handlerRef.current ?? rejectScan)(text)}
      onInterrupt={rejectScan}
    />
  );
  return (
    <>
      <FocusClaimContext value={claimFocus}>
        <ScanHandlerContext value={handlerRef}>{children}</ScanHandlerContext>
      </FocusClaimContext>
      {isInNavigator ? <ScreenFocusGate>{input}</ScreenFocusGate> : input}
    </>
  );
}

function ScreenFocusGate({ children }: PropsWithChildren): ReactNode {
  return useIsFocused() && children;
}
