import type { Location } from '../schema';
import { isSameName } from './locationKey';
import type { LocationField } from './locationName';

/** An area, or one section of it. */
export interface LocationScope {
  area: string;
  section?: string;
}

export function isInScope(location: Location, scope: LocationScope): boolean {
  return (
    isSameName(location.area, scope.area) &&
    (scope.section === undefined || isSameName(location.section, scope.section))
  );
}

export function getScopeField(scope: LocationScope): LocationField {
  return scope.section === undefined ? 'area' : 'section';
}

export function getScopeName(scope: LocationScope): string {
  return scope.section ?? scope.area;
}
