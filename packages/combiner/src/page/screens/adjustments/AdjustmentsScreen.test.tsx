import { screen } from '@testing-library/react';

import { clickText, renderPage } from '../../../../test/renderPage';
import {
  OATS,
  startCountedVisit,
  UNKNOWN,
  WINE,
} from '../../../../test/testVisit';

let visit;
beforeEach(async () => {
  visit = await startCountedVisit();
  await visit.adjustEntry(OATS.code, '4');
});

it('undoes a logged correction', async () => {
  const user = renderPage(visit, 'corrections');
  await screen.findByText('Quantity 4,011 changed to 4');
  await clickText(user, 'Undo');
  await screen.findByText('Undone');
  expect(await visit.getQuantity()).toBe(4020);
});

it('holds the exports until the leader chooses between a correction and a later edit', async () => {
  await visit.sendUpload('d1', 50, [{ ...OATS, quantity: 40 }, WINE, UNKNOWN]);
  const user = renderPage(visit, 'corrections');
  await screen.findByText('Phone d1 has since changed the quantity to 40.');
  expect((await visit.requestApi('exports/csv/detailed')).status).toBe(400);
  await clickText(user, 'Keep my correction');
  await screen.findByText('Quantity 40 changed to 4');
  expect((await visit.requestApi('exports/csv/detailed')).status).toBe(200);
});
