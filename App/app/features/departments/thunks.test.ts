import {
  selectAddedItems,
  selectCountedDepartments,
} from '@app/features/inventory/selectors';
import {
  commitAddedItem,
  deleteInventory,
} from '@app/features/inventory/thunks';

import { createTestStore } from '../../../test/createTestStore';
import { reopenStore } from '../../../test/storeHelpers';
import { commitCountedDepartments, commitDepartments } from './thunks';

it('moves the added items of a renamed department', async () => {
  const { store, services } = await createTestStore({
    settings: { departments: [{ number: 5, name: 'Candy' }] },
  });
  for (const department of ['Candy', 'Gifts']) {
    await store.dispatch(
      commitAddedItem({ code: department, description: '', department }),
    );
  }
  await store.dispatch(commitDepartments([{ number: 5, name: 'Sweets' }]));

  const reopenedStore = await reopenStore(services.keyValueStore.values);
  expect(selectAddedItems(reopenedStore.getState())).toMatchObject([
    { department: 'Sweets' },
    { department: 'Gifts' },
  ]);
});

it('clears the counted departments with the inventory', async () => {
  const { store } = await createTestStore();
  await store.dispatch(commitCountedDepartments(['Candy']));
  await store.dispatch(deleteInventory());
  expect(selectCountedDepartments(store.getState())).toEqual([]);
});
