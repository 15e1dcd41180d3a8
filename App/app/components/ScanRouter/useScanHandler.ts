import {
  createContext,
  type RefObject,
  useContext,
  useLayoutEffect,
} from 'react';

export type ScanHandler = (text: string) => void;

export const ScanHandlerContext =
  createContext<RefObject<ScanHandler | null> | null>(null);

/** Receives the scans that the enclosing `ScanRouter` would reject. */
export function useScanHandler(onScan: ScanHandler | undefined): void {
  const handlerRef = useContext(ScanHandlerContext);
  useLayoutEffect(() => {
    if (!handlerRef || !onScan) return undefined;
    handlerRef.current = onScan;
    return () => {
      handlerRef.current = null;
    };
  }, [handlerRef, onScan]);
}
