import { rmSync } from 'node:fs';
import path from 'node:path';
import { fireEvent, screen, waitFor } from '@testing-library/react';

import { createExport, createRecord } from '../../../../test/factories';
import { findGroup, renderPage } from '../../../../test/renderPage';
import { startTestCombiner } from '../../../../test/testCombiner';

const RECORD = createRecord('X', 1, { quantity: 10 });

let combiner;
beforeEach(async () => {
  combiner = await startTestCombiner();
});
afterEach(() => jest.restoreAllMocks());

function findButton(name) {
  return screen.findByRole('button', { name });
}

function createExportFile(fileName, ...exportArguments) {
  return new File([JSON.stringify(createExport(...exportArguments))], fileName);
}

it('counts a new phone once it is named and accepted', async () => {
  await combiner.sendUpload('d1', 10, [RECORD]);
  const user = renderPage(combiner, 'phones');
  await user.type(await screen.findByLabelText('Name'), 'Front');
  await user.click(await findButton('Accept'));
  expect(
    (await screen.findByRole('article', { name: 'Front' })).textContent,
  ).toMatch('1 entry · 1 sectionCounted');
});

it("shows yesterday's entries with their date, and leaves them out", async () => {
  await combiner.sendAcceptedUpload('d1', 10, [
    createRecord('Y', -1440, { area: 'Cooler', quantity: 500 }),
    RECORD,
  ]);
  const user = renderPage(combiner, 'phones');
  const question = await screen.findByRole('article', {
    name: 'Are these earlier entries part of this count?',
  });
  expect(question.textContent).toMatch(
    /Phone d1 · Jan 14, 2027.+500 units.+Cooler\/S1/,
  );
  await user.click(await findButton('Leave out'));
  await screen.findByText('Left out');
  expect(await combiner.getJson('overview')).toMatchObject({
    isExportable: true,
    totals: { quantity: 10 },
  });
});

it('keeps the first night of every phone in one step', async () => {
  for (const area of ['d1', 'd2']) {
    await combiner.sendAcceptedUpload(area, 10, [
      createRecord('Y', -1440, { area }),
      { ...RECORD, area },
    ]);
  }
  const user = renderPage(combiner, 'phones');
  await user.click(await findButton(/keep all earlier entries/));
  expect(await screen.findAllByText('✓ Kept')).toHaveLength(2);
});

it('excludes one phone on a double click', async () => {
  await combiner.sendAcceptedUpload('d1', 10, [RECORD]);
  await combiner.sendAcceptedUpload('d2', 10, [createRecord('Y', 2)]);
  const user = renderPage(combiner, 'phones');
  await user.click(await findButton('Exclude phone Phone d1'));
  await findButton('Include phone Phone d1');
  // The second device has moved under the pointer.
  fireEvent.click(await findButton('Exclude phone Phone d2'), { detail: 2 });
  await user.click(await findButton('Include phone Phone d1'));
  await findButton('Exclude phone Phone d1');
  expect(await combiner.listRows('devices')).toMatchObject([
    { status: 'accepted' },
    { status: 'accepted' },
  ]);
});

it('says of each added file whose it is, whether it counted, and why', async () => {
  await combiner.sendAcceptedUpload('d1', 10, [RECORD]);
  const user = renderPage(combiner, 'phones');
  await user.upload(await screen.findByLabelText('Add JSON files…'), [
    createExportFile('a.json', 'd1', 20, [RECORD]),
    createExportFile('b.json', 'd1', 30, [RECORD]),
    createExportFile(
      'c.json',
      'd1',
      40,
      [{ ...RECORD, quantity: 12 }],
      'summarized',
    ),
    new File(['code,quantity'], 'd.csv'),
  ]);
  for (const [fileName, status] of [
    ['a.json', 'Replaced by a later export of the same count'],
    ['b.json', 'Counted'],
    ['c.json', 'Held back: see Questions'],
  ]) {
    const label = await screen.findByText(
      `${fileName}: 1 entry from Phone d1.`,
    );
    expect(label.nextElementSibling.textContent).toBe(status);
  }
  expect(screen.getByRole('alert').textContent).toMatch(
    /^d.csv was not added.+export JSON on the phone/,
  );
});

it('names a phone whose upload was not saved, until the leader goes on without it', async () => {
  await combiner.sendAcceptedUpload('d1', 10, [RECORD]);
  jest.spyOn(console, 'error').mockImplementation(() => {});
  rmSync(path.join(combiner.directory, 'uploads'), { recursive: true });
  await combiner.sendUpload('d1', 20, [RECORD]);
  const user = renderPage(combiner, 'phones');
  const link = await screen.findByText('A count from Phone d1 was not saved');
  await user.click(
    (await findGroup('Not saved')).getByRole('button', {
      name: 'Go on without it',
    }),
  );
  await waitFor(() => expect(link.isConnected).toBe(false));
});
