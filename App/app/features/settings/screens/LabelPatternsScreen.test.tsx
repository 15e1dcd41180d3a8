import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/renderApp';
import {
  getButton,
  getToast,
  openTab,
  pressButton,
  submitText,
  typeText,
} from '../../../../test/screenHelpers';

async function renderLabelPatterns(labelPatterns = []) {
  const { store } = await renderApp({ settings: { labelPatterns } });
  await openTab('Settings');
  await pressButton(/^More rules/);
  await pressButton(/^Scale labels/);
  return () => store.getState().settings.values.labelPatterns;
}

async function pressPreset(name) {
  await fireEvent.press(screen.getByRole('checkbox', { name }));
}

it('adds a preset', async () => {
  const getPatterns = await renderLabelPatterns();
  await pressPreset('United States and Canada, price');
  expect(getPatterns()).toEqual(['2IIIIIXPPPPC']);
});

it('removes a selected preset', async () => {
  const getPatterns = await renderLabelPatterns(['2IIIIIXPPPPC']);
  await pressPreset('United States and Canada, price');
  expect(getPatterns()).toEqual([]);
});

it('explains why an overlapping preset is rejected', async () => {
  await renderLabelPatterns(['20IIIIIIPPPPC']);
  await pressPreset('United Kingdom, price');
  expect(
    screen.getByText(/reads the same labels as 20IIIIIIPPPPC/),
  ).toBeOnTheScreen();
});

it('stores a custom pattern in normalized form', async () => {
  const getPatterns = await renderLabelPatterns();
  await submitText('Pattern', '24 iiiii ppppp c');
  expect(getPatterns()).toEqual(['24IIIIIPPPPPC']);
});

it('shows the error of a malformed pattern', async () => {
  await renderLabelPatterns();
  await submitText('Pattern', '24XXXXXPPPPPC');
  expect(screen.getByText('Mark the item number with I')).toBeOnTheScreen();
});

it('announces a pattern that is typed but not added on Back', async () => {
  await renderLabelPatterns();
  await typeText('Pattern', '24IIIIIPPP');
  await pressButton('Back');
  expect(
    getToast().getByText('Pattern 24IIIIIPPP was not added'),
  ).toBeOnTheScreen();
});

it('removes a custom pattern', async () => {
  const getPatterns = await renderLabelPatterns(['24IIIIIPPPPPC']);
  await pressButton('Remove');
  expect(getPatterns()).toEqual([]);
});

it('excludes Remove from keyboard focus', async () => {
  await renderLabelPatterns(['24IIIIIPPPPPC']);
  expect(getButton('Remove')).toHaveProp('focusable', false);
});
