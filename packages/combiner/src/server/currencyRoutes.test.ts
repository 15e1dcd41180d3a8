import path from 'node:path';

import { englishLocalizer } from '@shelftally/data/i18n/englishLocalizer';

import { createRecord } from '../../test/factories';
import { startTestCombiner } from '../../test/testCombiner';
import { startCountedVisit } from '../../test/testVisit';

const YEN = { code: 'JPY', isChosen: true };
const DINAR = { code: 'KWD', isChosen: true };

async function getCurrency({ getJson }) {
  return (await getJson('overview')).currency;
}

it('guesses the currency of a new visit', async () => {
  expect(await getCurrency(await startTestCombiner())).toMatchObject({
    isChosen: false,
  });
});

it('rejects a code that is no currency', async () => {
  const { putChange } = await startTestCombiner();
  expect((await putChange('currency', { code: 'YEN' })).status).toBe(400);
});

it.each([
  [DINAR, '0.125', ',0.125,0.375,'],
  [YEN, '199', ',199.00,597.00,'],
])('exports in %j three at %s as %s', async (currency, price, expectedText) => {
  const combiner = await startTestCombiner({ currency });
  await combiner.postMaster(`code,name,price\n4011,Bread,${price}`);
  await combiner.sendAcceptedUpload('d1', 40, [
    createRecord('4011', 1, { quantity: 3 }),
  ]);
  const response = await combiner.requestApi('exports/csv/detailed');
  expect(await response.text()).toContain(expectedText);
});

it('asks whether 1.350 is 1350 in dinars', async () => {
  const { postMaster } = await startTestCombiner({ currency: DINAR });
  const response = await postMaster(
    'code;name;price\n1;Milk;1.350\n2;Oil;18,5\n3;Tea;2,25',
    {},
    'master/preview',
  );
  expect(await response.json()).toMatchObject({
    missingChoice: 'decimalSeparator',
  });
});

it("gives a new visit the chosen currency of the store's previous one", async () => {
  const combiner = await startTestCombiner();
  await combiner.putChange('currency', { code: 'JPY' });
  await combiner.putChange('visits/new', {
    name: 'tuesday',
    previousName: 'monday',
  });
  expect(await combiner.getJson('overview')).toMatchObject({
    countName: 'tuesday',
    currency: YEN,
  });
});

describe('the currency option', () => {
  it('reports how it changes the total of the named visit', async () => {
    const { directory, stop } = await startCountedVisit();
    await stop();
    const { totalChange } = await startTestCombiner({
      directory,
      currency: YEN,
    });
    expect(englishLocalizer.formatText(totalChange)).toBe(
      'In JPY, the total changes from 10,067.50 to 12,073.00',
    );
  });

  it('does not apply to a counted visit that is opened from the list', async () => {
    const { directory, stop } = await startCountedVisit();
    await stop();
    const combiner = await startTestCombiner({
      directory: path.dirname(directory),
      isParentDirectory: true,
      currency: YEN,
    });
    await combiner.putChange('visits/open', { name: 'monday' });
    expect(await getCurrency(combiner)).toMatchObject({ isChosen: false });
    await combiner.putChange('visits/new', {
      name: 'tuesday',
      previousName: '',
    });
    expect(await getCurrency(combiner)).toEqual(YEN);
  });
});
