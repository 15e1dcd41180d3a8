import { z } from 'zod';

import { settingsSchema } from '../schema';

export const NUMBER_RULE_NAMES = [
  'minQty',
  'maxQty',
  'minLen',
  'maxLen',
] as const;

export const SWITCH_RULE_NAMES = [
  'defaultQtyOne',
  'validateMaster',
  'expandUpcE',
  'allowDecimalQuantities',
] as const;

// zod cannot pick from a refined schema, so both schemas below validate through `settingsSchema`.
const settingFieldsSchema = z.object(settingsSchema.shape);

const RULE_MASK = {
  minQty: true,
  maxQty: true,
  minLen: true,
  maxLen: true,
  defaultQtyOne: true,
  validateMaster: true,
  expandUpcE: true,
  allowDecimalQuantities: true,
} as const;

const ruleFieldsSchema = settingFieldsSchema.pick(RULE_MASK);
const visitFieldsSchema = settingFieldsSchema.pick({
  ...RULE_MASK,
  labelPatterns: true,
  departments: true,
  currency: true,
});

/** The settings that the leader chooses for the whole crew. */
export const countingRulesSchema = settingsSchema.transform(settings =>
  ruleFieldsSchema.parse(settings),
);
export type CountingRules = z.infer<typeof countingRulesSchema>;

/** Every setting that a paired device takes from its visit. Parsing drops the others. */
export const visitSettingsSchema = settingsSchema.transform(settings =>
  visitFieldsSchema.parse(settings),
);
export type VisitSettings = z.infer<typeof visitSettingsSchema>;
