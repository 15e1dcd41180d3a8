import path from 'node:path';
import { cleanup, screen, within } from '@testing-library/react';

import { LANGUAGES } from '@shelftally/data/i18n/languages';
import {
  addPseudoLanguage,
  findUntranslatedTexts,
  PSEUDO_LANGUAGE_NAME,
  translateToPseudo,
} from '@shelftally/data/test/pseudoLanguage';

import { createRecord } from '../../../test/factories';
import {
  clickText,
  renderPage,
  waitForQueries,
} from '../../../test/renderPage';
import { startTestCombiner } from '../../../test/testCombiner';
import { startCountedVisit } from '../../../test/testVisit';
import { SCREEN_GROUPS } from '../screens/screens';

addPseudoLanguage();

afterEach(() => {
  localStorage.clear();
  jest.restoreAllMocks();
});

function setBrowserLanguage(tag) {
  jest.spyOn(navigator, 'language', 'get').mockReturnValue(tag);
  jest.spyOn(navigator, 'languages', 'get').mockReturnValue([tag]);
}

it("follows the browser's language and region, and loads no other language", async () => {
  setBrowserLanguage('el-GR');
  const loadEnglish = jest.spyOn(LANGUAGES.en, 'load');
  renderPage(await startCountedVisit(), 'totals');
  expect(await screen.findAllByText('10.067,50')).not.toHaveLength(0);
  expect(document.documentElement.lang).toBe('el');
  expect(loadEnglish).not.toHaveBeenCalled();
});

it('remembers a chosen language', async () => {
  const combiner = await startTestCombiner();
  const user = renderPage(combiner, 'totals');
  const heading = { level: 1, name: translateToPseudo('Totals') };
  await screen.findAllByRole('navigation');
  await user.selectOptions(
    screen.getByLabelText('Language'),
    PSEUDO_LANGUAGE_NAME,
  );
  await screen.findByRole('heading', heading);
  cleanup();
  renderPage(combiner, 'totals');
  expect(await screen.findByRole('heading', heading)).toBeTruthy();
});

it('shows what a currency does to the total before it is saved', async () => {
  const user = renderPage(await startCountedVisit(), 'item-master');
  await clickText(user, 'Choose the currency…');
  const dialog = within(screen.getByRole('dialog'));
  await user.selectOptions(dialog.getByRole('combobox'), 'JPY · Japanese yen');
  await dialog.findByText(
    'In JPY, the total changes from 10,067.50 to 12,073.00',
  );
  await clickText(user, 'Save');
  await screen.findByText('JPY');
  await clickText(user, 'Totals');
  expect(await screen.findAllByText('12,073')).not.toHaveLength(0);
});

/** Starts a visit whose own texts have no Latin word, with a conflict if `hasConflict`. */
async function startGreekVisit(hasConflict) {
  const combiner = await startTestCombiner();
  await combiner.postMaster(
    'code,description,price,cost,department,on hand\n4011,Βρώμη,2.50,1.00,Τρόφιμα,5',
  );
  await combiner.putChange('plan-ranges', {
    area: 'A1',
    firstSection: 'S1',
    lastSection: 'S5',
    description: '',
  });
  const records = [
    createRecord('4011', 1),
    createRecord('999', 2, { section: 'S3' }),
  ];
  for (const deviceId of hasConflict ? ['1', '2'] : ['1']) {
    await combiner.sendUpload(
      deviceId,
      40,
      records.map(record => ({ ...record, quantity: Number(deviceId) })),
    );
    await combiner.putChange('devices', { deviceId, name: `Άννα ${deviceId}` });
  }
  await combiner.putChange('price-adjustments', {
    code: '999',
    description: '',
    price: '1.00',
    department: '',
    reason: 'Τιμή',
  });
  return combiner;
}

function listPageTexts() {
  return [...document.querySelectorAll('title, body *')].flatMap(element => [
    ...[...element.childNodes]
      .filter(node => node.nodeType === Node.TEXT_NODE)
      .map(node => node.data),
    ...['alt', 'aria-label', 'placeholder', 'title'].map(
      name => element.getAttribute(name) ?? '',
    ),
  ]);
}

it.each([
  ['an empty visit', () => startTestCombiner()],
  ['a finished visit', () => startGreekVisit(false)],
  ['a visit with a conflict', () => startGreekVisit(true)],
])(
  'shows no English in a pseudo-language, on every screen of %s',
  async (_name, startVisit) => {
    setBrowserLanguage('el-GR');
    const combiner = await startVisit();
    const routes = SCREEN_GROUPS.flatMap(({ screens }) => screens).map(
      ({ name }) => name,
    );
    const texts = [];
    for (const route of [...routes, 'board?area=A1&section=S1']) {
      renderPage(combiner, route);
      await screen.findAllByRole('navigation');
      await waitForQueries();
      texts.push(...listPageTexts());
      cleanup();
    }
    // The visit's name and path, the master's file name, and the currency code.
    const allowedPattern = new RegExp(
      `${path.dirname(combiner.directory)}|monday|items.csv|^[A-Z]{3}$`,
      'g',
    );
    expect(texts).toContain(translateToPseudo('Choose the currency…'));
    expect(findUntranslatedTexts(texts, allowedPattern)).toEqual([]);
  },
);
