import { createTestStore } from '../../../test/createTestStore';
import {
  dispatchLine,
  failSliceWrites,
  listEntries,
  reopenStore,
} from '../../../test/storeHelpers';
import { deleteInventory } from './thunks';

const CODE = '012345678905';

it.each([
  ['a scan', store => dispatchLine(store, CODE)],
  ['Delete', store => store.dispatch(deleteInventory())],
])(
  'restarts in the new section after a failed write of the settings and %s',
  async (_title, runAction) => {
    const { store, services } = await createTestStore();
    failSliceWrites(services.keyValueStore, 'settings');
    await dispatchLine(store, '/A2/S7');
    await runAction(store);

    const reopenedStore = await reopenStore(services.keyValueStore.values);
    await dispatchLine(reopenedStore, CODE);
    expect(listEntries(reopenedStore).at(-1)).toMatchObject({
      area: 'A2',
      section: 'S7',
    });
  },
);
