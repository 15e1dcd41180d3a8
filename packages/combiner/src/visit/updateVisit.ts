import type { CountState } from '../storage/CountStore';
import type { Manifest } from '../storage/manifestFile';
import type { Visit } from './visitSchema';

export function updateVisit(
  { manifest }: CountState,
  fields: Partial<Visit>,
): Manifest {
  return { ...manifest, visit: { ...manifest.visit, ...fields } };
}
