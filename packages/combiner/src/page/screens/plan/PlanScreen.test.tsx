import { screen } from '@testing-library/react';
import { BitArray, Code128Reader } from '@zxing/library';

import {
  clickText,
  findGroup,
  renderPage,
  submitDialog,
} from '../../../../test/renderPage';
import { startTestCombiner } from '../../../../test/testCombiner';
import { startCountedVisit } from '../../../../test/testVisit';

const PIXELS_PER_MODULE = 3;

/** Reads one line across the drawn bars, as a laser does. */
function decodeBarcode(svg) {
  const moduleCount = Number(svg.getAttribute('viewBox').split(' ')[2]);
  const row = new BitArray(moduleCount * PIXELS_PER_MODULE);
  const path = svg.querySelector('path').getAttribute('d');
  for (const match of path.matchAll(/M(\d+) 0h(\d+)/g)) {
    const [start, width] = match
      .slice(1)
      .map(text => Number(text) * PIXELS_PER_MODULE);
    row.setRange(start, start + width);
  }
  return new Code128Reader().decodeRow(0, row).getText();
}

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
