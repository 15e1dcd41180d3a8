import { cleanText } from '../codes/cleanText';
import {
  groupByLocation,
  type LocationGroup,
} from '../locations/groupByLocation';
import { getLocationKey, isSameName } from '../locations/locationKey';
import { resolveLocation } from '../locations/locationName';
import {
  getScopeField,
  getScopeName,
  isInScope,
  type LocationScope,
} from '../locations/locationScope';
import { countRows, type Pages } from '../pages';
import type { Location } from '../schema';

interface RenamePlan {
  /** The scope after the rename, in the letter case of its existing entries. */
  target: LocationScope;
  /** The entries already in `target`, which the renamed entries join. */
  mergedEntryCount: number;
  /** The sections of `target` whose names differ only in letter case from those in `scope`. */
  caseVariantSections: Location[];
}

/** Describes the effect of renaming `scope` to `text`, and changes nothing. */
export function planRename(
  pages: Pages<Location>,
  scope: LocationScope,
  text: string,
): RenamePlan {
  const field = getScopeField(scope);
  const name = cleanText(text);
  // `resolveLocation` would undo a change of letter case.
  if (isSameName(name, getScopeName(scope))) {
    return {
      target: { ...scope, [field]: name },
      mergedEntryCount: 0,
      caseVariantSections: [],
    };
  }

  const location = resolveLocation(pages, {
    area: scope.area,
    section: '',
    [field]: name,
  });
  const target = { ...scope, [field]: location[field] };
  const targetGroups = findScopeGroups(pages, target);
  return {
    target,
    mergedEntryCount: countRows(targetGroups.map(group => group.rows)),
    caseVariantSections:
      field === 'area'
        ? listCaseVariantSections(
            findScopeGroups(pages, scope).map(({ section }) => ({
              area: target.area,
              section,
            })),
            targetGroups,
          )
        : [],
  };
}

function findScopeGroups(
  pages: Pages<Location>,
  scope: LocationScope,
): LocationGroup<Location>[] {
  return pages.flatMap(page =>
    [...groupByLocation(page).values()].filter(group =>
      isInScope(group, scope),
    ),
  );
}

function listCaseVariantSections(
  movedLocations: Location[],
  targetLocations: Location[],
): Location[] {
  const targetsByKey = new Map(
    targetLocations.map(location => [getLocationKey(location), location]),
  );
  const caseVariants = movedLocations.flatMap(location => {
    const target = targetsByKey.get(getLocationKey(location));
    return target && target.section !== location.section ? [target] : [];
  });
  return Array.from(new Set(caseVariants), ({ area, section }) => ({
    area,
    section,
  }));
}
