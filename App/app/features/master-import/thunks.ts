import {
  createItemMaster,
  type MasterImport,
} from '@shelftally/data/item-master/import/masterImport';
import { buildCodeIndex } from '@shelftally/data/item-master/masterIndex';

import { questionExportedCount } from '@app/features/inventory/thunks';
import { selectItemMaster } from '@app/features/item-master/selectors';
import { replaceItemMaster } from '@app/features/item-master/slice';
import { runInBatches } from '@app/jobs/runInBatches';
import type { AppThunk } from '@app/redux/store';

import { rememberColumnLayout } from './slice';

/** Resolves to true once the new master is stored, or restores the old one. */
export function commitMasterImport(
  masterImport: MasterImport,
  fileName: string,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services, waitForCommit }) => {
    await runInBatches(buildCodeIndex(masterImport.pages));
    const previousMaster = selectItemMaster(getState());
    dispatch(
      replaceItemMaster(createItemMaster(masterImport, fileName, Date.now())),
    );
    if (await waitForCommit('itemMaster')) {
      if (masterImport.layout) {
        dispatch(rememberColumnLayout(masterImport.layout));
      }
      await dispatch(questionExportedCount());
      return true;
    }

    dispatch(replaceItemMaster(previousMaster));
    // Otherwise the storage engine's retry would store the new master.
    await waitForCommit('itemMaster');
    services.scanFeedback.playFeedback('error');
    return false;
  };
}
