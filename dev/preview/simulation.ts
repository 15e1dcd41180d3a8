import { useSyncExternalStore } from 'react';

/** The conditions that the panel sets and the stand-ins read. */
interface Simulation {
  isOffline: boolean;
  isOutOfRange: boolean;
  isSampleMasterOffered: boolean;
}

/** Each `?phone=N` has its own storage and device ID. */
export const DEVICE_NUMBER = Number(
  new URLSearchParams(location.search).get('phone') ?? 1,
);

const listeners = new Set<() => void>();
let simulation: Simulation = {
  isOffline: false,
  isOutOfRange: false,
  isSampleMasterOffered: false,
};

export function getSimulation(): Simulation {
  return simulation;
}

export function updateSimulation(changes: Partial<Simulation>): void {
  simulation = { ...simulation, ...changes };
  listeners.forEach(listener => listener());
}

function subscribeToSimulation(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useSimulation(): Simulation {
  return useSyncExternalStore(subscribeToSimulation, getSimulation);
}
