import { screen } from '@testing-library/react-native';

import { LANGUAGES } from '@shelftally/data/i18n/languages';
import { createEntry, createItem } from '@shelftally/data/test/factories';
import {
  addPseudoLanguage,
  PSEUDO_LANGUAGE_NAME,
  translateToPseudo,
} from '@shelftally/data/test/pseudoLanguage';

import { selectCurrency } from '@app/features/settings/selectors';

import { launchApp, renderApp, restartApp } from '../../../test/renderApp';
import {
  openTab,
  pressButton,
  pressRadio,
  sendLines,
  typeText,
} from '../../../test/screenHelpers';
import { createLocaleProvider } from './test/createLocaleProvider';

addPseudoLanguage();

const ITEM = createItem({ unitPrice: 24_900 });
const COUNT = { entries: [createEntry()], items: [ITEM] };

function renderAppIn(tag, dataset = {}) {
  return renderApp({
    ...dataset,
    services: { localeProvider: createLocaleProvider(tag) },
  });
}

async function openSetting(name) {
  await openTab('Settings');
  await pressButton(name);
}

describe('the language', () => {
  it('follows the device, and no other one is loaded', async () => {
    const loadEnglish = jest.spyOn(LANGUAGES.en, 'load');
    await renderAppIn('el-GR');
    expect(
      screen.getByLabelText(translateToPseudo('Settings')),
    ).toBeOnTheScreen();
    expect(loadEnglish).not.toHaveBeenCalled();
  });

  it('can be chosen, and the choice applies when the store does not open', async () => {
    const { services } = await renderApp();
    await openSetting(/^Language/);
    await pressRadio(PSEUDO_LANGUAGE_NAME);
    expect(
      screen.getByRole('radio', {
        name: translateToPseudo('Same as the phone'),
      }),
    ).not.toBeChecked();

    await services.keyValueStore.setMany({ 'inventory/manifest': '{' });
    await screen.unmount();
    await launchApp({ ...services });
    expect(
      screen.getByText(translateToPseudo('Share the error log')),
    ).toBeOnTheScreen();
  });

  it('stays, with an error, when the choice cannot be stored', async () => {
    const { services } = await renderApp();
    await openSetting(/^Language/);
    services.keyValueStore.faults.write = true;
    await pressRadio(PSEUDO_LANGUAGE_NAME);
    expect(
      screen.getByText(/The language could not be saved/),
    ).toBeOnTheScreen();
  });

  it('of the report can differ from that of the app', async () => {
    const { services } = await renderApp(COUNT);
    await openTab('Import/Export');
    await pressButton('Export');
    await pressRadio('Inventory report');
    await pressButton('Next');
    await pressRadio(PSEUDO_LANGUAGE_NAME);
    await pressButton('Export');
    const [{ html }] = services.pdfRenderer.renderPdf.mock.lastCall;
    expect(html).toContain('<html lang="el">');
    expect(html).toContain(translateToPseudo('Total at retail'));
  });
});

describe('the currency', () => {
  it("is shown with the region's separators", async () => {
    await renderAppIn('en-DE', {
      items: [createItem({ unitPrice: 12_345_000 })],
    });
    await sendLines(ITEM.code);
    expect(screen.getAllByText(/1\.234,50/)).not.toHaveLength(0);
  });

  it('stays with the count when the device changes its region', async () => {
    const { services } = await renderAppIn('en-KW');
    await sendLines('//5', '0.125*100');
    await restartApp(services);
    await openTab('Totals');
    expect(screen.getAllByText('12.500')).not.toHaveLength(0);
  });

  it('is not guessed for a count that was stored without one', async () => {
    const { store } = await renderAppIn('en-JP', COUNT);
    expect(selectCurrency(store.getState())).toBeNull();
  });

  it('can be chosen after its effect on the total is shown', async () => {
    const { store } = await renderApp(COUNT);
    await openSetting(/^Currency/);
    await typeText('Search', 'yen');
    await pressRadio('JPY');
    expect(
      screen.getByText('In JPY, the total changes from 2.49 to 2.00'),
    ).toBeOnTheScreen();
    expect(selectCurrency(store.getState())).toBeNull();

    await pressButton('Save');
    expect(selectCurrency(store.getState())).toEqual({
      code: 'JPY',
      isChosen: true,
    });
  });
});
