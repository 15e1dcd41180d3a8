import { screen } from '@testing-library/react';

import { decodeBarcode } from '../../../../test/decodeBarcode';
import {
  clickText,
  findGroup,
  renderPage,
  submitDialog,
} from '../../../../test/renderPage';
import { startTestCombiner } from '../../../../test/testCombiner';
import { startCountedVisit } from '../../../../test/testVisit';

async function addRange(user, area, firstSection, lastSection) {
  await clickText(user, 'Add sections…');
  await submitDialog(user, {
    Area: area,
    'First section': firstSection,
    'Last section': lastSection,
  });
}

it('prints a tag that decodes to the location of each added section', async () => {
  const user = renderPage(await startTestCombiner(), 'plan');
  await addRange(user, 'Back room', '0099', '0101');
  await clickText(user, 'Print 3 section tags…');
  const tags = (await findGroup('Section tags')).getAllByRole('img');
  expect(tags.map(decodeBarcode)).toEqual([
    '/Back room/0099',
    '/Back room/0100',
    '/Back room/0101',
  ]);
});

it('shows why a range is rejected beside its field, and keeps the text', async () => {
  const user = renderPage(await startTestCombiner(), 'plan');
  await addRange(user, 'A1', '9', '2');
  const field = await screen.findByRole('textbox', {
    description: 'The last section must be the first one with a higher number',
  });
  expect(field.value).toBe('2');
});

it("copies the last visit's plan", async () => {
  const visit = await startCountedVisit();
  await visit.addPlanRange('S1', 'S3');
  await visit.putChange('visits/new', { name: 'tuesday' });
  const user = renderPage(visit, 'plan');
  await clickText(user, "Copy another count's plan…");
  await submitDialog(user, {}, 'Copy');
  expect(await screen.findByText('S1 to S3')).toBeTruthy();
});
