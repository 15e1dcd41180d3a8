import { z } from 'zod';

import { currencySchema } from '@shelftally/data/currency/currency';
import { countingRulesSchema } from '@shelftally/data/pairing/countingRules';
import { planSchema } from '@shelftally/data/plan/plan';
import { sectionRangeSchema } from '@shelftally/data/plan/sectionRange';
import { reportSettingsSchema } from '@shelftally/data/reports/reportSettings';
import { departmentSchema, locationSchema } from '@shelftally/data/schema';

import { recountSchema } from '../combining/recounts';
import { otherVisitCountSchema } from '../combining/segmentQuestions';
import { adjustmentSchema } from './adjustmentSchema';

export const sectionMarkSchema = locationSchema.extend({
  status: z.enum(['verified', 'recount', 'empty']),
  /** The mark holds only while the section's entries have this digest. */
  digest: z.string(),
});

/** `retailAmount` is an `Amount` in decimal digits, since JSON has no bigint. */
const storedTotalsSchema = z.object({
  quantity: z.number(),
  retailAmount: z.string().regex(/^-?\d+$/),
});
export type StoredTotals = z.infer<typeof storedTotalsSchema>;

/** A copy of another visit's totals, so that this directory is complete by itself. */
const previousVisitSchema = z.object({
  name: z.string(),
  sections: z.array(storedTotalsSchema.extend(locationSchema.shape)),
  departments: z.array(
    storedTotalsSchema.extend({
      department: z.union([z.string(), z.number(), z.null()]),
    }),
  ),
});
export type PreviousVisit = z.infer<typeof previousVisitSchema>;

/** What the leader sets up for one visit. Every field has a default. */
export const visitSchema = z.object({
  /** Null in a directory that was counted without one. */
  currency: currencySchema.nullable().default(null),
  plan: planSchema.default([]),
  departments: z.array(departmentSchema).default([]),
  /** The master's departments whose uncounted items are taken as missing. */
  countedDepartments: z.array(z.string()).default([]),
  checkedGaps: z.array(sectionRangeSchema).default([]),
  sectionMarks: z.array(sectionMarkSchema).default([]),
  /** These outlast their marks, which end with the first new entry. */
  recounts: z.array(recountSchema).default([]),
  /** Oldest first. */
  adjustments: z.array(adjustmentSchema).default([]),
  rules: countingRulesSchema.prefault({}),
  /** Whether paired devices receive costs, margins and on-hand quantities. */
  sharesCosts: z.boolean().default(false),
  report: reportSettingsSchema.prefault({}),
  previousVisit: previousVisitSchema.nullable().default(null),
  /** The names that devices had in earlier visits. A name does not accept its device. */
  rememberedDevices: z
    .array(z.object({ deviceId: z.string(), name: z.string() }))
    .default([]),
  /** The counts that earlier visits held when this one began. */
  otherVisitCounts: z.array(otherVisitCountSchema).default([]),
});
export type Visit = z.infer<typeof visitSchema>;
