import { act, fireEvent, screen } from '@testing-library/react-native';

import { COMMANDS } from '@shelftally/data/counting/handleCommand';

import { createPickedFile } from '../../../../test/fakes/createPickedFile';
import { renderApp } from '../../../../test/renderApp';
import {
  fireFieldEvent,
  getToast,
  openTab,
  pressButton,
  setSwitch,
  submitText,
  typeText,
} from '../../../../test/screenHelpers';

async function renderSettings(dataset) {
  const { services, store } = await renderApp(dataset);
  await openTab('Settings');
  return { services, getSettings: () => store.getState().settings.values };
}

describe('counting settings', () => {
  it.each([
    ['Default quantity of 1', 'defaultQtyOne', false],
    ['Expand UPC-E to UPC-A', 'expandUpcE', true],
    ['Validate against item master', 'validateMaster', true],
    ['Sound when saved', 'playSavedTone', false],
  ])('saves the switch "%s" as %s', async (label, name, isOn) => {
    const { getSettings } = await renderSettings();
    await setSwitch(label, isOn);
    expect(getSettings()[name]).toBe(isOn);
  });

  it.each(['submitEditing', 'blur'])(
    'saves a field only on %s',
    async eventName => {
      const { getSettings } = await renderSettings();
      await typeText('Maximum quantity', '50');
      expect(getSettings().maxQty).toBe(9999);
      await fireFieldEvent(
        screen.getByLabelText('Maximum quantity'),
        eventName,
      );
      expect(getSettings().maxQty).toBe(50);
    },
  );

  it('keeps rejected text, and names the value in force', async () => {
    await renderSettings();
    await submitText('Maximum length', '65');
    expect(screen.getByLabelText('Maximum length')).toHaveDisplayValue('65');
    expect(
      screen.getByText('Enter a whole number from 1 to 64. Still using 20.'),
    ).toBeOnTheScreen();
  });

  it('announces and discards text that is rejected on leaving the tab', async () => {
    await renderSettings();
    const field = screen.getByLabelText('Maximum length');
    await typeText('Maximum length', '65');
    // The mocked input emits no blur event by itself.
    await fireFieldEvent(field, 'blur');
    await openTab('Totals');
    expect(getToast().getByText('Maximum length not saved')).toBeOnTheScreen();
    await openTab('Settings');
    expect(screen.getByLabelText('Maximum length')).toHaveDisplayValue('20');
  });

  it('saves a rejected minimum once the maximum is raised', async () => {
    const { getSettings } = await renderSettings();
    await submitText('Minimum length', '25');
    await submitText('Maximum length', '30');
    expect(getSettings()).toMatchObject({ minLen: 25, maxLen: 30 });
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('saves a rejected maximum once the minimum is lowered', async () => {
    const { getSettings } = await renderSettings({ settings: { minQty: 10 } });
    await submitText('Maximum quantity', '5');
    await submitText('Minimum quantity', '0');
    expect(getSettings()).toMatchObject({ minQty: 0, maxQty: 5 });
  });

  it('warns when validation is on without a master', async () => {
    await renderSettings({ settings: { validateMaster: true } });
    expect(screen.getByText('No item master is loaded')).toBeOnTheScreen();
  });

  it('imports a picked file from the missing-master warning', async () => {
    const { services } = await renderSettings({
      settings: { validateMaster: true },
    });
    services.filePicker.pickFile.mockResolvedValue(
      createPickedFile('4011,Bananas,0.59\n'),
    );
    await pressButton(/^No item master is loaded/);
    expect(screen.getByText('Bananas')).toBeOnTheScreen();
  });

  it('warns when the limits exclude the default quantity', async () => {
    await renderSettings({ settings: { minQty: 2 } });
    expect(
      screen.getByText('1 is outside the quantity limits'),
    ).toBeOnTheScreen();
  });

  it('shows a failed write', async () => {
    const { services } = await renderSettings();
    services.keyValueStore.faults.write = true;
    await setSwitch('Expand UPC-E to UPC-A', true);
    expect(screen.getByText(/storage may be full/)).toBeOnTheScreen();
  });
});

describe('more rules', () => {
  it('saves the decimal quantities switch', async () => {
    const { getSettings } = await renderSettings();
    await pressButton(/^More rules/);
    await setSwitch('Decimal quantities', true);
    expect(getSettings().allowDecimalQuantities).toBe(true);
  });

  it('opens the departments', async () => {
    await renderSettings({
      settings: { departments: [{ number: 5, name: 'Candy' }] },
    });
    await pressButton(/^More rules/);
    await pressButton(/^Departments/);
    expect(screen.getByText(/Candy/)).toBeOnTheScreen();
  });
});

describe('Wi-Fi settings', () => {
  it('disables the fields in trial', async () => {
    await renderSettings();
    expect(screen.getByLabelText('Wi-Fi host')).toBeDisabled();
    expect(screen.getByLabelText('Wi-Fi port')).toBeDisabled();
  });

  it('replaces the text of both fields with a pasted address', async () => {
    await renderSettings({ isUnlocked: true });
    await submitText('Wi-Fi port', '0');
    await submitText('Wi-Fi host', 'http://127.0.0.1:9000');
    expect(screen.getByLabelText('Wi-Fi host')).toHaveDisplayValue('127.0.0.1');
    expect(screen.getByLabelText('Wi-Fi port')).toHaveDisplayValue('9000');
  });

  it.each(['https://127.0.0.1', '127.0.0.1:70000'])(
    'keeps the saved host after %s',
    async text => {
      await renderSettings({
        isUnlocked: true,
        settings: { wifiHost: 'localhost' },
      });
      await submitText('Wi-Fi host', text);
      expect(screen.getByText(/Still using localhost\.$/)).toBeOnTheScreen();
    },
  );
});

describe('help', () => {
  it('lists every keypad command', async () => {
    await renderSettings();
    await pressButton(/^Keypad help/);
    for (const keys of Object.values(COMMANDS)) {
      expect(screen.getByText(keys)).toBeOnTheScreen();
    }
  });

  it('shows the app version on About', async () => {
    await renderSettings();
    await pressButton(/^About/);
    expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
  });
});

it('toggles a switch when its label is pressed', async () => {
  const { getSettings } = await renderSettings();
  await fireEvent.press(
    screen.getByText('Expand UPC-E to UPC-A', { includeHiddenElements: true }),
  );
  expect(getSettings().expandUpcE).toBe(true);
});

it('offers no keypad for the Wi-Fi host in the trial', async () => {
  await renderSettings();
  // fireEvent sends no focus event to a field that is not editable.
  await act(() => screen.getByLabelText('Wi-Fi host').props.onFocus());
  expect(screen.queryByText('Show keypad')).not.toBeOnTheScreen();
});
