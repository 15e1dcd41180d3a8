import { useSyncExternalStore } from 'react';

export interface Route {
  screenName: string;
  parameters: URLSearchParams;
}

function subscribeToHash(onChange: () => void): () => void {
  window.addEventListener('hashchange', onChange);
  return () => window.removeEventListener('hashchange', onChange);
}

/** Reads a fragment such as `#totals?area=A1&section=S1`. */
export function useRoute(): Route {
  const hash = useSyncExternalStore(subscribeToHash, () => location.hash);
  const [screenName = '', query] = hash.slice(1).split('?');
  return { screenName, parameters: new URLSearchParams(query) };
}

/** Returns the link to `route` with `changes` to its parameters. Null removes one. */
export function formatRoute(
  { screenName, parameters }: Route,
  changes: Record<string, string | null>,
): string {
  const nextParameters = new URLSearchParams(parameters);
  for (const [name, value] of Object.entries(changes)) {
    if (value === null) nextParameters.delete(name);
    else nextParameters.set(name, value);
  }
  return `#${screenName}?${nextParameters}`;
}
