import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  useContext,
  useLayoutEffect,
  useState,
} from 'react';

const HostContext = createContext<
  Dispatch<SetStateAction<ReactElement | null>>
>(() => {});

/**
 * Renders the focused screen's scan input beside `children`. Paper's `Portal`
 * would add eight ancestors, which React visits at every key.
 */
export function ScanCaptureHost({ children }: PropsWithChildren): ReactElement {
  const [hostedElement, setHostedElement] = useState<ReactElement | null>(null);
  return (
    <>
      <HostContext value={setHostedElement}>{children}</HostContext>
      {hostedElement}
    </>
  );
}

/** Renders `element` in the `ScanCaptureHost`, where it has none of the caller's contexts. */
export function useScanCaptureHost(element: ReactElement): void {
  const setHostedElement = useContext(HostContext);
  useLayoutEffect(() => {
    setHostedElement(element);
    return () =>
      setHostedElement(hostedElement =>
        hostedElement === element ? null : hostedElement,
      );
  }, [element, setHostedElement]);
}
