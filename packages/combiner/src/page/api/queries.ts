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

import type { Location } from '@shelftally/data/schema';

import type { Changes } from '../../server/changeRoutes';
import type { Overview, TemplateChanges } from '../../server/createVisitApi';
import type { Views } from '../../server/viewRoutes';
import type { VisitHostChanges, VisitList } from '../../server/visitRoutes';
import { getJson, putJson } from './requests';

const OVERVIEW_KEY = ['overview'];
const VISITS_KEY = ['visits'];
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
        Promise.all(
          [OVERVIEW_KEY, VISITS_KEY].map(queryKey =>
            queryClient.invalidateQueries({ queryKey }),
          ),
        ),
    }),
  });
  return queryClient;
}

/** The data is null while no visit is open. */
export function useOverviewPolling(): UseQueryResult<Overview | null> {
  return useQuery({
    queryKey: OVERVIEW_KEY,
    queryFn: () => getJson<Overview | null>('overview'),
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

export function useView<Name extends keyof Views>(
  name: Name,
  location?: Location,
): UseQueryResult<Views[Name]> {
  return useCountQuery(`views/${name}?${new URLSearchParams(location)}`);
}

export function useVisitList(): UseQueryResult<VisitList> {
  return useQuery({
    queryKey: VISITS_KEY,
    queryFn: () => getJson<VisitList>('visits'),
    staleTime: 0,
  });
}

/** Returns the names of the visits besides the open one, last changed first. */
export function useOtherVisitNames(): string[] {
  const { countName } = useOverview();
  const visits = useVisitList().data?.visits ?? [];
  return visits.map(({ name }) => name).filter(name => name !== countName);
}

type AllChanges = Changes & TemplateChanges & VisitHostChanges;

export function putChange<Name extends keyof AllChanges>(
  name: Name,
  change: AllChanges[Name],
): Promise<void> {
  return putJson(name, change);
}

export function useChange<Name extends keyof AllChanges>(
  name: Name,
): UseMutationResult<void, Error, AllChanges[Name]> {
  return useMutation({ mutationFn: change => putChange(name, change) });
}
