import { DEFAULT_SETTINGS, settingsSchema } from './schema';

it('defaults to one scan per unit, with no expansion, validation or label pattern', () => {
  expect(DEFAULT_SETTINGS).toMatchObject({
    minQty: 1,
    maxQty: 9999,
    minLen: 1,
    maxLen: 20,
    defaultQtyOne: true,
    expandUpcE: false,
    validateMaster: false,
    labelPatterns: [],
  });
});

it.each([
  { minQty: 0 },
  { maxQty: 9_999_999 },
  { minQty: 5, maxQty: 5 },
  { minLen: 64, maxLen: 64 },
])('accepts the settings %j', settings => {
  expect(settingsSchema.safeParse(settings).success).toBe(true);
});

it.each([
  { minQty: -1 },
  { maxQty: 10_000_000 },
  { maxQty: 1.5 },
  { minQty: 6, maxQty: 5 },
  { minLen: 0 },
  { maxLen: 65 },
  { minLen: 21 },
  { wifiPort: 65_536 },
])('rejects the settings %j', settings => {
  expect(settingsSchema.safeParse(settings).success).toBe(false);
});
