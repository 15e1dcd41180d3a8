import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { Provider } from 'react-redux';

import { getErrorLog } from '@app/logger/errorLog';
import type { DamagedValue } from '@app/redux/persistence/storageErrors';
import type { AppStore } from '@app/redux/store';
import type { Services } from '@app/services/Services';
import { useServices } from '@app/services/ServicesContext';

import { LoadingScreen } from '../screens/LoadingScreen';
import { StorageErrorScreen } from '../screens/StorageErrorScreen';

type GateState =
  | { status: 'loading' }
  | { status: 'ready'; store: AppStore }
  | { status: 'failed'; error: unknown; skippedValues: DamagedValue[] };

interface Props {
  openStore: (
    services: Services,
    skippedValues: DamagedValue[],
  ) => Promise<AppStore>;
  children: ReactNode;
}

/** Renders its children only once the saved state has been read in full. */
export function StoreGate({ openStore, children }: Props): ReactElement {
  const services = useServices();
  const [state, setState] = useState<GateState>({ status: 'loading' });

  const loadStore = useCallback(
    async (skippedValues: DamagedValue[]) => {
      setState({ status: 'loading' });
      try {
        setState({
          status: 'ready',
          store: await openStore(services, skippedValues),
        });
      } catch (error) {
        getErrorLog(services).logError('open storage', error);
        setState({ status: 'failed', error, skippedValues });
      }
    },
    [openStore, services],
  );

  useEffect(() => {
    void loadStore([]);
  }, [loadStore]);

  switch (state.status) {
    case 'loading':
      return <LoadingScreen />;
    case 'failed':
      return (
        <StorageErrorScreen
          error={state.error}
          onRetry={() => loadStore(state.skippedValues)}
          onSkipDamage={damagedValues =>
            loadStore([...state.skippedValues, ...damagedValues])
          }
        />
      );
    case 'ready':
      return <Provider store={state.store}>{children}</Provider>;
  }
}
