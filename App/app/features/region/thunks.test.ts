import { englishLocalizer } from '@shelftally/data/i18n/englishLocalizer';
import { createEntry, createItem } from '@shelftally/data/test/factories';

import {
  selectExportStatus,
  selectRevision,
} from '@app/features/inventory/selectors';
import { recordExportedRevision } from '@app/features/inventory/thunks';
import { parsePickedFile } from '@app/features/master-import/parsePickedFile';
import { selectLatestNotice } from '@app/features/notices/selectors';
import { selectCurrency } from '@app/features/settings/selectors';
import { addLabelPattern } from '@app/features/settings/thunks';

import { createTestStore } from '../../../test/createTestStore';
import { createPickedFile } from '../../../test/fakes/createPickedFile';
import {
  dispatchLine,
  listEntries,
  reopenStore,
} from '../../../test/storeHelpers';
import { applyCurrency, guessCurrency } from './thunks';

const YEN = { code: 'JPY', isChosen: true };
const GUESSED_YEN = { code: 'JPY', isChosen: false };
const GUESSED_DINAR = { code: 'KWD', isChosen: false };

async function createCurrencyStore(currency, ...lines) {
  const { store } = await createTestStore({ settings: { currency } });
  for (const line of lines) await dispatchLine(store, line);
  return store;
}

function listNoticeTexts(store) {
  return (
    selectLatestNotice(store.getState())?.messages.map(
      englishLocalizer.formatText,
    ) ?? []
  );
}

it.each([
  [GUESSED_YEN, { code: 'EUR', isChosen: false }],
  [YEN, YEN],
])('a guess of EUR turns %j into %j', async (currency, expectedCurrency) => {
  const store = await createCurrencyStore(currency);
  store.dispatch(guessCurrency('EUR'));
  expect(selectCurrency(store.getState())).toEqual(expectedCurrency);
});

describe('applyCurrency', () => {
  async function applyToExportedCount(currency) {
    const app = await createTestStore({
      entries: [createEntry()],
      items: [createItem()],
    });
    const { dispatch, getState } = app.store;
    dispatch(recordExportedRevision(selectRevision(getState())));
    await dispatch(applyCurrency(currency));
    return app;
  }

  it('stores the currency', async () => {
    const { services } = await applyToExportedCount(YEN);
    const store = await reopenStore(services.keyValueStore.values);
    expect(selectCurrency(store.getState())).toEqual(YEN);
  });

  it('announces a changed total, and marks the export as outdated', async () => {
    const { store } = await applyToExportedCount(YEN);
    expect(listNoticeTexts(store)).toEqual([
      'In JPY, the total changes from 2.50 to 3.00',
    ]);
    expect(selectExportStatus(store.getState())).toBe('outdated');
  });

  it('announces nothing when the total stays', async () => {
    const { store } = await applyToExportedCount({
      code: 'EUR',
      isChosen: true,
    });
    expect(listNoticeTexts(store)).toEqual([]);
    expect(selectExportStatus(store.getState())).toBe('current');
  });
});

describe('a price line', () => {
  it.each([
    [YEN, '249*24', 'D5@249.00'],
    [GUESSED_YEN, '2.49*24', 'D5@2.49'],
    [GUESSED_DINAR, '0.125*24', 'D5@0.125'],
  ])('in %j counts %s as %s', async (currency, line, code) => {
    const store = await createCurrencyStore(currency, '//5', line);
    expect(listEntries(store)).toMatchObject([{ code, quantity: 24 }]);
  });

  it('needs its separator until a guess of yen is confirmed', async () => {
    const store = await createCurrencyStore(GUESSED_YEN, '//5', '249*24');
    expect(listEntries(store)).toEqual([]);
    expect(listNoticeTexts(store).join()).toContain(
      'confirm the currency in Settings',
    );
  });

  it('is rejected without the Enter before it, under a guess of dinars too', async () => {
    const store = await createCurrencyStore(
      GUESSED_DINAR,
      '//5',
      '2.49*1',
      '*241.99*6',
    );
    expect(selectLatestNotice(store.getState()).messages).toEqual([
      { code: 'inventory.rejections.joinedPriceLine' },
    ]);
  });
});

it('asks whether 1.350 is 1350 under a guess of dinars', async () => {
  const store = await createCurrencyStore(GUESSED_DINAR);
  const file = createPickedFile(
    'code;name;price\n1;Milk;1.350\n2;Oil;18,5\n3;Tea;2,25',
  );
  const { masterImport } = await store.dispatch(parsePickedFile(file));
  expect(masterImport.missingChoice).toBe('decimalSeparator');
});

it('rejects a pattern of priced labels until a guess of yen is confirmed', async () => {
  const store = await createCurrencyStore(GUESSED_YEN);
  expect(store.dispatch(addLabelPattern('2iiipppp'))).toEqual({
    code: 'region.currency.confirmForLabels',
  });
  await store.dispatch(applyCurrency(YEN));
  expect(store.dispatch(addLabelPattern('2iiipppp'))).toBeNull();
});
