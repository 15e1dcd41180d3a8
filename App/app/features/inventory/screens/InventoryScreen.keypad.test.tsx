import { fireEvent, screen } from '@testing-library/react-native';

import { formatPairingCode } from '@shelftally/data/pairing/pairingCode';

import { renderApp } from '../../../../test/renderApp';
import {
  pressButton,
  sendLines,
  typeText,
} from '../../../../test/screenHelpers';
import { listEntries } from '../../../../test/storeHelpers';

const CODE = '012345678905';

async function pressKeys(...labels) {
  for (const label of labels) await pressButton(label);
}

describe('in-app keypad', () => {
  it('saves a typed code with the source manual', async () => {
    const { store } = await renderApp();
    await pressKeys('Scan', '4', '9', 'Backspace', '2', 'Enter');
    expect(listEntries(store)).toMatchObject([
      { code: '42', source: 'manual' },
    ]);
  });

  it('discards the typed keys when it is hidden', async () => {
    const { store } = await renderApp();
    await pressKeys('Scan', '4', 'Hide keypad');
    await sendLines(CODE);
    expect(listEntries(store)).toMatchObject([{ code: CODE, source: 'scan' }]);
  });

  it.each(['Enter', 'Hide keypad'])(
    'stores no pairing code that %s ends',
    async label => {
      const code = formatPairingCode({
        host: '127.0.0.1',
        port: 8450,
        pin: '004217',
      });
      const { store } = await renderApp();
      await fireEvent(screen.getByLabelText('Quantity'), 'focus');
      await typeText('Quantity', code);
      await pressKeys('Show keypad', label);
      expect(JSON.stringify(store.getState())).not.toContain(code);
    },
  );

  it('replaces the area with letters and digits', async () => {
    const { store } = await renderApp();
    await fireEvent(screen.getByLabelText('Area'), 'focus');
    await pressKeys('Show keypad', 'ABC', 'B', '123', '2', 'Enter');
    expect(store.getState().settings.values.currentArea).toBe('B2');
  });
});
