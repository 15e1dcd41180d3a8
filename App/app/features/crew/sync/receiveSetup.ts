import { buildCodeIndex } from '@shelftally/data/item-master/masterIndex';
import { freezePages } from '@shelftally/data/pages';
import type { VisitSettings } from '@shelftally/data/pairing/countingRules';
import { CrewError } from '@shelftally/data/pairing/CrewError';
import type { VisitSetup } from '@shelftally/data/pairing/pairingApi';
import {
  EMPTY_ITEM_MASTER,
  type ItemMaster,
  type MasterItem,
} from '@shelftally/data/schema';

import { selectItemMaster } from '@app/features/item-master/selectors';
import { replaceItemMaster } from '@app/features/item-master/slice';
import { mergeMembership } from '@app/features/pairing/slice';
import { applyCurrency } from '@app/features/region/thunks';
import { selectSettings } from '@app/features/settings/selectors';
import { mergeSettings } from '@app/features/settings/slice';
import { runInBatches } from '@app/jobs/runInBatches';
import { isMasterItem } from '@app/redux/persistence/rowPredicates';
import type { AppThunk } from '@app/redux/store';
import type { CrewSession } from '@app/services/CrewClient';

import { requireCommit } from './crewTask';

// More would share weak Wi-Fi until each request timed out.
const MAX_PARALLEL_REQUESTS = 4;

/**
 * Changes nothing until the whole master has arrived. `setupVersion` is stored
 * last, so the next sync repeats a setup that was interrupted.
 */
export function receiveSetup(
  session: CrewSession,
  onProgress?: (progress: number) => void,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { version, settings, plan, master } = await session.fetchSetup();
    // An imported master has no `receivedVersion`, so it stays while the visit has none.
    if (
      master?.version !== selectItemMaster(getState()).metadata?.receivedVersion
    ) {
      dispatch(
        replaceItemMaster(
          master
            ? await fetchMaster(session, master, onProgress)
            : EMPTY_ITEM_MASTER,
        ),
      );
    }
    await dispatch(applyVisitSettings(settings));
    await dispatch(requireCommit('itemMaster'));
    dispatch(mergeMembership({ setupVersion: version, plan }));
    await dispatch(requireCommit('pairing'));
  };
}

async function fetchMaster(
  session: CrewSession,
  { version, metadata, pageCount }: NonNullable<VisitSetup['master']>,
  onProgress?: (progress: number) => void,
): Promise<ItemMaster> {
  async function fetchPage(pageIndex: number): Promise<MasterItem[]> {
    const rows = await session.fetchMasterPage(version, pageIndex);
    if (!rows.every(isMasterItem)) throw new CrewError('unexpectedResponse');
    return rows as MasterItem[];
  }
  const pages: MasterItem[][] = [];
  while (pages.length < pageCount) {
    const requests = Array.from(
      { length: Math.min(MAX_PARALLEL_REQUESTS, pageCount - pages.length) },
      (_, offset) => fetchPage(pages.length + offset),
    );
    pages.push(...(await Promise.all(requests)));
    onProgress?.(pages.length / pageCount);
  }
  const frozenPages = freezePages(pages);
  // Otherwise the next scan would build the index in one block.
  await runInBatches(buildCodeIndex(frozenPages));
  return {
    pages: frozenPages,
    metadata: { ...metadata, receivedVersion: version },
  };
}

export function applyVisitSettings(
  settings: VisitSettings,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const currentSettings: Record<string, unknown> = selectSettings(getState());
    // An equal list keeps its reference, or the master's index and every total would be rebuilt.
    const changes: Partial<VisitSettings> = Object.fromEntries(
      Object.entries(settings).filter(
        ([name, value]) =>
          JSON.stringify(value) !== JSON.stringify(currentSettings[name]),
      ),
    );
    // This comes first, since it compares the total before and after the change.
    if (changes.currency) await dispatch(applyCurrency(changes.currency));
    dispatch(mergeSettings(changes));
    await dispatch(requireCommit('settings'));
  };
}
