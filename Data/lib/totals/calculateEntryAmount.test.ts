import { createItem } from '../../test/factories';
import { calculateEntryAmount } from './calculateEntryAmount';

it('returns 0, not -0, for quantity 0 at a negative price', () => {
  expect(
    calculateEntryAmount({ quantity: 0 }, createItem({ priceCents: -5 })),
  ).toBe(0);
});
