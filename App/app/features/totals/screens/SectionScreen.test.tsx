import { screen } from '@testing-library/react-native';

import {
  fireFieldEvent,
  getButton,
  pressButton,
  submitText,
  typeText,
} from '../../../../test/screenHelpers';
import { listEntries } from '../../../../test/storeHelpers';
import { openSection } from '../test/openTotals';

describe('section screen', () => {
  it('lists the entries newest first', async () => {
    await openSection(/A1\/S2/);
    const rows = screen.getAllByRole('button', { name: /999|Rolled Oats/ });
    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveTextContent(/999/);
  });

  it("shows each entry's price and amount", async () => {
    await openSection();
    expect(getButton(/Rolled Oats/)).toHaveTextContent(/2\.50.*10\.00/);
  });

  it('deletes the section only after confirmation', async () => {
    const { store } = await openSection(/A1\/S2/);
    await pressButton('Delete section');
    expect(listEntries(store)).toHaveLength(4);
    await pressButton('Yes, delete');
    expect(listEntries(store)).toHaveLength(2);
  });
});

describe('reference figures', () => {
  async function openReference() {
    await openSection();
    await pressButton(/Outside company/);
  }

  it('saves a grouped quantity when its field loses focus', async () => {
    await openReference();
    await typeText('Outside quantity', '1,010');
    await fireFieldEvent(screen.getByLabelText('Outside quantity'), 'blur');
    expect(screen.getByText('-1,006 (-99.6%)')).toBeOnTheScreen();
  });

  it('shows the difference on Totals, for the section and overall', async () => {
    await openReference();
    await submitText('Outside amount', '12,50');
    await pressButton('Back');
    await pressButton('Back');
    expect(screen.getAllByText('-2.50 (-20%)')).toHaveLength(2);
  });

  it('saves a figure that is still being typed on Back', async () => {
    await openReference();
    await typeText('Outside quantity', '5');
    await pressButton('Back');
    await pressButton('Back');
    expect(screen.getByText('4 against 5 in 1 section')).toBeOnTheScreen();
  });

  it('keeps rejected text in its field, with the reason', async () => {
    await openReference();
    await submitText('Outside amount', '1.234');
    expect(screen.getByLabelText('Outside amount')).toHaveDisplayValue('1.234');
    expect(
      screen.getByText('Enter an amount, such as 1,234.50'),
    ).toBeOnTheScreen();
  });

  it('removes the comparison when its figure is cleared', async () => {
    await openReference();
    await submitText('Outside quantity', '5');
    await submitText('Outside quantity', '');
    expect(screen.queryByText('Quantity difference')).not.toBeOnTheScreen();
  });
});
