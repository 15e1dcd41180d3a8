import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';

import { labelPatternListSchema } from '@shelftally/data/codes/labelPattern';
import { validateLabelCurrency } from '@shelftally/data/currency/currencyRules';
import { InputError } from '@shelftally/data/InputError';

import type { CountStore } from '../storage/CountStore';
import { defineChange } from './defineChange';
import { RULE_CHANGES } from './ruleChanges';
import { UPLOAD_CHANGES } from './uploadChanges';
import { VISIT_CHANGES } from './visitChanges';

const CHANGES = {
  ...UPLOAD_CHANGES,
  ...VISIT_CHANGES,
  ...RULE_CHANGES,
  'label-patterns': defineChange(
    labelPatternListSchema,
    ({ manifest }, labelPatterns) => {
      const error = validateLabelCurrency(
        manifest.visit.currency,
        labelPatterns.filter(
          pattern => !manifest.labelPatterns.includes(pattern),
        ),
      );
      if (error) throw new InputError(error);
      return { ...manifest, labelPatterns };
    },
  ),
};

/** The body of each `PUT /api/NAME`. */
export type Changes = {
  [Name in keyof typeof CHANGES]: z.input<(typeof CHANGES)[Name]['schema']>;
};

export function addChangeRoutes(
  server: FastifyInstance,
  store: CountStore,
): void {
  for (const [name, { applyChange }] of Object.entries(CHANGES)) {
    server.put(`/api/${name}`, async request => {
      await store.updateManifest(state => applyChange(state, request.body));
      return {};
    });
  }
}
