import { screen, waitFor, within } from '@testing-library/react';

import { createRecord } from '../../../../test/factories';
import { pairTestDevice } from '../../../../test/pairTestDevice';
import {
  findGroup,
  findTableRows,
  renderPage,
} from '../../../../test/renderPage';
import { startTestCombiner } from '../../../../test/testCombiner';

let combiner;
let user;
beforeEach(async () => {
  combiner = await startTestCombiner();
  await combiner.sendAcceptedUpload('d1', 10, [
    createRecord('D5@2.49', 1, { section: '01', quantity: 9 }),
  ]);
  await combiner.sendAcceptedUpload('d2', 10, [
    createRecord('D5@2.49', 2, { section: '1', quantity: 10 }),
  ]);
  user = renderPage(combiner, 'conflicts');
});

async function getQuantityOnceDecided() {
  await (await findGroup('Decided')).findByRole('article');
  return (await combiner.getJson('overview')).totals.quantity;
}

it('lists the items that differ', async () => {
  expect(await findTableRows('To decide')).toEqual([
    ['D5@2.49', 'Department 5 at 2.49', '9', '10'],
  ]);
});

it('keeps one count of a section', async () => {
  const side = await screen.findByRole('group', { name: 'Count 2: Phone d2' });
  await user.click(
    within(side).getByRole('button', { name: 'Keep only this count' }),
  );
  expect(await getQuantityOnceDecided()).toBe(10);
});

it('adds both counts of a section', async () => {
  await user.click(await screen.findByRole('button', { name: 'Add both' }));
  expect(await getQuantityOnceDecided()).toBe(19);
});

it('settles two keyed prices of one code', async () => {
  for (const [name, unitPrice] of [
    ['Ana', 15_000],
    ['Ben', 1_500_000],
  ]) {
    const device = await pairTestDevice(combiner, name, name);
    await device.sendAddedItems('i1', 1, [
      { code: '777', description: '', unitPrice },
    ]);
    await device.sendInventory('i1', 10, [
      createRecord('777', 1, { section: name }),
    ]);
  }
  const group = await findGroup('Prices to decide');
  await group.findByText('Ben keyed 150.00');
  await user.click(group.getByRole('button', { name: 'Price…' }));
  await user.type(screen.getByLabelText('Price'), '1.50');
  await user.type(screen.getByLabelText('Reason'), 'Tag{Enter}');
  await waitFor(async () =>
    expect(await combiner.getJson('overview')).toMatchObject({
      blockers: { priceConflictCount: 0 },
      totals: { retailAmount: 30_000_000n },
    }),
  );
});
