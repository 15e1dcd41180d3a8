import { z } from 'zod';

import {
  countingRulesSchema,
  NUMBER_RULE_NAMES,
  SWITCH_RULE_NAMES,
} from '@shelftally/data/pairing/countingRules';
import { parseSettingText } from '@shelftally/data/settings/parseSettingText';

import { updateVisit } from '../visit/updateVisit';
import { defineChange } from './defineChange';

/** The leader's choices of how the paired devices count. */
export const RULE_CHANGES = {
  'rule-switches': defineChange(
    z.object({ name: z.enum(SWITCH_RULE_NAMES), isOn: z.boolean() }),
    (state, { name, isOn }) =>
      updateVisit(state, {
        rules: { ...state.manifest.visit.rules, [name]: isOn },
      }),
  ),
  'rule-limits': defineChange(
    z.record(z.enum(NUMBER_RULE_NAMES), z.string()),
    (state, texts) => {
      const rules = { ...state.manifest.visit.rules };
      for (const name of NUMBER_RULE_NAMES) {
        const result = parseSettingText(name, texts[name]);
        if ('changes' in result) Object.assign(rules, result.changes);
      }
      return updateVisit(state, { rules: countingRulesSchema.parse(rules) });
    },
  ),
  'cost-sharing': defineChange(
    z.object({ sharesCosts: z.boolean() }),
    updateVisit,
  ),
};
