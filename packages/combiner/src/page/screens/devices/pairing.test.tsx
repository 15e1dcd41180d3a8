import { screen, within } from '@testing-library/react';

import { parsePairingCode } from '@shelftally/data/pairing/pairingCode';

import { decodeBarcode } from '../../../../test/decodeBarcode';
import { createRecord } from '../../../../test/factories';
import { pairTestDevice } from '../../../../test/pairTestDevice';
import {
  clickText,
  findGroup,
  renderPage,
  submitDialog,
} from '../../../../test/renderPage';
import { startTestCombiner } from '../../../../test/testCombiner';

let combiner;
beforeEach(async () => {
  combiner = await startTestCombiner();
});

it('prints a code that decodes to the host, port and PIN', async () => {
  await clickText(renderPage(combiner, 'phones'), 'Print the join code…');
  const barcode = (await findGroup('Join monday')).getByRole('img');
  expect(parsePairingCode(decodeBarcode(barcode))).toEqual({
    host: '127.0.0.1',
    port: combiner.uploadAddress.port,
    pin: (await combiner.getJson('overview')).pin,
  });
});

it('removes a paired device after a confirmation', async () => {
  const device = await pairTestDevice(combiner);
  const user = renderPage(combiner, 'phones');
  await user.click(await screen.findByLabelText('Remove Ana'));
  await submitDialog(user, {}, 'Remove phone');
  await screen.findByText('Removed');
  expect((await device.sendRequest('GET', 'setup')).status).toBe(401);
});

it('names only the unfinished devices under Before you leave', async () => {
  const ana = await pairTestDevice(combiner, 'p1', 'Ana');
  const ben = await pairTestDevice(combiner, 'p2', 'Ben');
  await pairTestDevice(combiner, 'p3', 'Cy');
  await ana.sendRequest('POST', 'status', { progress: 'finished' });
  await ben.sendRequest('DELETE', 'pairing');
  renderPage(combiner, 'checks');
  const banner = within(await screen.findByText(/have not finished/));
  expect(banner.getAllByRole('link').map(link => link.textContent)).toEqual([
    expect.stringMatching(/^Cy, last heard /),
  ]);
});

it("corrects a device's keyed price, and keeps its description", async () => {
  const device = await pairTestDevice(combiner);
  await device.sendAddedItems('i1', 1, [
    { code: '777', description: 'Lighter', unitPrice: 1_990_000 },
  ]);
  await device.sendInventory('i1', 10, [createRecord('777', 1)]);
  const user = renderPage(combiner, 'board?area=A1&section=S1');
  await clickText(user, 'Price…');
  await submitDialog(user, { Price: '1.99', Reason: 'Mis-keyed' });
  await screen.findAllByText('1.99');
  expect(await combiner.listRows('matching-entries?search=777')).toMatchObject([
    { description: 'Lighter', unitPrice: 19_900 },
  ]);
  expect(await combiner.listRows('warnings')).toEqual([]);
});
