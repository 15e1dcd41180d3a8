import { screen } from '@testing-library/react-native';

import { createItem } from '@shelftally/data/test/factories';

import { renderApp } from '../../../../test/renderApp';
import {
  advanceTime,
  blurScanField,
  openTab,
  pressButton,
  sendKeys,
  sendLines,
} from '../../../../test/screenHelpers';

const MISSING_ENTER = 'Likely problem: No Enter after the code';

beforeEach(async () => {
  await renderApp({ items: [createItem()] });
  await openTab('Settings');
  await pressButton(/^Scanner test/);
});

it('shows the raw line, the normalized code and the matched item', async () => {
  await sendLines('012345678905\t');
  await advanceTime(2000);
  expect(
    screen.getByLabelText('Raw line: 012345678905<Tab>'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Normalized code: 012345678905'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Rolled Oats')).toBeOnTheScreen();
});

it('reports hardware keys that no Enter follows', async () => {
  await sendKeys('012345678905');
  await advanceTime(2000);
  expect(screen.getByText(MISSING_ENTER)).toBeOnTheScreen();
});

it('reports a line that ends in a loss of focus', async () => {
  await sendKeys('012345678905');
  await blurScanField();
  expect(screen.getByText(MISSING_ENTER)).toBeOnTheScreen();
});

it('does not prepend an unterminated line to the next scan', async () => {
  await sendKeys('999');
  await advanceTime(2000);
  await sendLines('012345678905');
  expect(screen.getByText('Rolled Oats')).toBeOnTheScreen();
});

it('applies no timeout to the in-app keypad', async () => {
  await pressButton('Scan');
  await pressButton('4');
  await advanceTime(2000);
  expect(screen.queryByText(MISSING_ENTER)).not.toBeOnTheScreen();
});

it('names Num Lock for an Enter without digits', async () => {
  await sendLines('');
  expect(screen.getByText('Likely problem: Num Lock is off')).toBeOnTheScreen();
});

it('keeps a read whose suffix is two Enter keys', async () => {
  await sendLines('012345678905', '');
  expect(screen.getByText('This read looks good')).toBeOnTheScreen();
});
