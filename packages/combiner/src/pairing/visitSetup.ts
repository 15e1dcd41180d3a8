import { weakMapMemoize } from 'reselect';

import type { Page } from '@shelftally/data/pages';
import type {
  CountedSections,
  VisitSetup,
} from '@shelftally/data/pairing/pairingApi';
import { getSectionKey } from '@shelftally/data/plan/sectionKey';
import type { MasterItem } from '@shelftally/data/schema';

import { groupRows } from '../collections';
import { listUndecidedConflicts } from '../combining/combineUploads';
import { hashJson } from '../hashJson';
import { getDeviceName, type Review } from '../review/review';
import type { CountState } from '../storage/CountStore';

// Everything that a paired device can read is built in this file. JSON omits an undefined field.

export const getVisitSetup = weakMapMemoize((state: CountState): VisitSetup => {
  const { visit, labelPatterns } = state.manifest;
  const departments = visit.sharesCosts
    ? visit.departments
    : visit.departments.map(({ number, name }) => ({ number, name }));
  const setup = {
    settings: {
      ...visit.rules,
      labelPatterns,
      departments,
      currency: visit.currency,
    },
    plan: visit.plan,
    master: getMasterHeader(state),
  };
  return { version: hashJson(setup), ...setup };
});

function getMasterHeader({
  manifest,
  master,
}: CountState): VisitSetup['master'] {
  if (!master.metadata) return null;
  const metadata = manifest.visit.sharesCosts
    ? master.metadata
    : { ...master.metadata, hasCosts: false, hasOnHandQuantities: false };
  const { importedAt, hasCosts, hasOnHandQuantities } = metadata;
  return {
    version: hashJson([
      manifest.visitId,
      importedAt,
      hasCosts,
      hasOnHandQuantities,
    ]),
    metadata,
    pageCount: master.pages.length,
  };
}

/** Returns undefined when `version` is outdated, so that a device never mixes two masters. */
export function findMasterPage(
  state: CountState,
  version: string,
  pageIndex: number,
): Page<MasterItem> | undefined {
  if (getVisitSetup(state).master?.version !== version) return undefined;
  const page = state.master.pages[pageIndex];
  return state.manifest.visit.sharesCosts
    ? page
    : page?.map(item => ({
        ...item,
        unitCost: undefined,
        onHandQuantity: undefined,
      }));
}

export const listCountedSections = weakMapMemoize(
  (review: Review): CountedSections => {
    const deviceSections = [
      ...review.count.deviceSections,
      ...listUndecidedConflicts(review.count).flatMap(({ sides }) => sides),
    ];
    return Array.from(
      groupRows(
        deviceSections.filter(({ section }) => section !== ''),
        ({ deviceId }) => deviceId,
      ),
      ([deviceId, sections]) => ({
        deviceName: getDeviceName(review, deviceId),
        sectionKeys: sections.map(getSectionKey),
      }),
    );
  },
);
