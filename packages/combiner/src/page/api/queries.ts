import { createContext, use } from 'react';
import {
  keepPreviousData,
  MutationCache,
  QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Changes } from '../../server/changeRoutes';
import type { Overview } from '../../server/createPageServer';
import { getJson, putJson } from './requests';

const OVERVIEW_KEY = ['overview'];
const POLL_INTERVAL_MS = 1000;

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    // The default mode pauses while the laptop is offline; loopback still works.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onSettled: () =>
        queryClient.invalidateQueries({ queryKey: OVERVIEW_KEY }),
    }),
  });
  return queryClient;
}

export function useOverviewPolling(): UseQueryResult<Overview> {
  return useQuery({
    queryKey: OVERVIEW_KEY,
    queryFn: () => getJson<Overview>('overview'),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export const OverviewContext = createContext<Overview | null>(null);

export function useOverview(): Overview {
  const overview = use(OverviewContext);
  if (!overview) throw new Error('useOverview requires an OverviewContext');
  return overview;
}

/** Fetches `path` again whenever the count's revision changes. */
export function useCountQuery<Result>(path: string): UseQueryResult<Result> {
  const { revision } = useOverview();
  return useQuery({
    queryKey: [path, revision],
    queryFn: () => getJson<Result>(path),
    placeholderData: keepPreviousData,
  });
}

export function useChange<Name extends keyof Changes>(
  name: Name,
): UseMutationResult<void, Error, Changes[Name]> {
  return useMutation({ mutationFn: change => putJson(name, change) });
}
