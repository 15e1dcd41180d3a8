import { createEntry } from '../../test/factories';
import { DEFAULT_SETTINGS } from '../schema';
import { createEntryForm, parseEntryForm } from './entryForm';

const RULES = {
  ...DEFAULT_SETTINGS,
  maxQty: 50,
  decimalSeparator: ',',
  groupingSeparator: '.',
};

function parseChanges(quantity, changes, rules = RULES) {
  const entry = createEntry({ quantity });
  return parseEntryForm(
    { ...createEntryForm(entry, ','), ...changes },
    entry,
    rules,
  );
}

it.each([80, 0, 1.125])(
  'keeps a quantity of %s that the rules no longer allow',
  quantity => {
    expect(parseChanges(quantity, { section: 'S2' })).toEqual({
      values: { quantity, area: 'A1', section: 'S2' },
      errors: { quantity: null, area: null, section: null },
    });
  },
);

it('applies the rules to a changed quantity', () => {
  expect(parseChanges(80, { quantity: '79' }).errors.quantity).not.toBeNull();
});

it('parses a fraction when decimal quantities are allowed', () => {
  const rules = { ...RULES, allowDecimalQuantities: true };
  expect(parseChanges(1, { quantity: '4,2' }, rules).values.quantity).toBe(4.2);
});
