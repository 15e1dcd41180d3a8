import { screen } from '@testing-library/react-native';

import { createItem } from '@shelftally/data/test/factories';

import { renderApp } from '../../../../test/renderApp';
import {
  blurScanField,
  openTab,
  pressButton,
  sendKeys,
  sendLines,
} from '../../../../test/screenHelpers';
import { listEntries } from '../../../../test/storeHelpers';

const CODE = '012345678905';
const OTHER_CODE = '012345678912';

async function renderShelfCheck(dataset) {
  const app = await renderApp(dataset);
  await openTab('Settings');
  await pressButton(/^Shelf Check/);
  return app;
}

async function reopenShelfCheck() {
  await pressButton('Back');
  await pressButton(/^Shelf Check/);
}

describe('ShelfCheckScreen', () => {
  it.each([
    ['Match', '#1B7A36', CODE],
    ['Mismatch', '#C9281C', OTHER_CODE],
  ])(
    'shows %s on the background %s',
    async (name, backgroundColor, shelfCode) => {
      await renderShelfCheck();
      await sendLines(CODE, shelfCode);
      expect(screen.getByRole('status', { name })).toHaveStyle({
        backgroundColor,
      });
    },
  );

  it('shows the description and price of both codes', async () => {
    await renderShelfCheck({
      items: [
        createItem(),
        createItem({
          code: OTHER_CODE,
          description: 'Bran',
          unitPrice: 37_900,
        }),
      ],
    });
    await sendLines(CODE, OTHER_CODE);
    expect(
      screen.getByLabelText(`Product: Rolled Oats, ${CODE}, 2.50`),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText(`Shelf label: Bran, ${OTHER_CODE}, 3.79`),
    ).toBeOnTheScreen();
  });

  it('replaces the previous result with a request for the shelf label', async () => {
    await renderShelfCheck();
    await sendLines(CODE, CODE, OTHER_CODE);
    expect(screen.getByText('Scan the shelf label')).toBeOnTheScreen();
    expect(screen.queryByText('Match')).not.toBeOnTheScreen();
  });

  it('discards the pending product on Cancel', async () => {
    await renderShelfCheck();
    await sendLines(OTHER_CODE);
    await pressButton('Cancel (-)');
    await sendLines(CODE, CODE);
    expect(screen.getByText('Match')).toBeOnTheScreen();
  });

  it('discards the pending product when the screen closes', async () => {
    await renderShelfCheck();
    await sendLines(CODE);
    await reopenShelfCheck();
    expect(screen.getByText('Scan a product')).toBeOnTheScreen();
  });

  it('lists the results again after the screen reopens', async () => {
    await renderShelfCheck({ items: [createItem()] });
    await sendLines(CODE, OTHER_CODE);
    await reopenShelfCheck();
    expect(screen.getByText('Mismatch: Rolled Oats')).toBeOnTheScreen();
  });

  it('announces an interrupted scan', async () => {
    await renderShelfCheck();
    await sendKeys('01234');
    await blurScanField();
    expect(screen.getByText('The scan was interrupted')).toBeOnTheScreen();
  });

  it('adds no entry to the inventory', async () => {
    const { store } = await renderShelfCheck();
    await sendLines(CODE, CODE);
    expect(listEntries(store)).toEqual([]);
  });

  it('holds the wake lock only while it is open', async () => {
    const { services } = await renderShelfCheck();
    expect(services.wakeLock.holderCount).toBe(1);
    await pressButton('Back');
    expect(services.wakeLock.holderCount).toBe(0);
  });
});
