import { weakMapMemoize } from 'reselect';
import { z } from 'zod';

import type { Location } from '../schema';
import { getSectionKey } from './sectionKey';
import {
  countRangeSections,
  listRangeSections,
  type SectionRange,
  sectionRangeSchema,
} from './sectionRange';

export const MAX_PLAN_SECTIONS = 10_000;

export const planRangeSchema = sectionRangeSchema.extend({
  description: z.string(),
});
export type PlanRange = z.infer<typeof planRangeSchema>;

/** The sections that a visit should count. An empty list means that there is no plan. */
export const planSchema = z
  .array(planRangeSchema)
  .refine(ranges => countPlanSections(ranges) <= MAX_PLAN_SECTIONS);
export type Plan = z.infer<typeof planSchema>;

export interface PlannedSection extends Location {
  description: string;
}

export function countPlanSections(ranges: SectionRange[]): number {
  return ranges.reduce((sum, range) => sum + countRangeSections(range), 0);
}

/** Returns the sections in the plan's order, keyed by `getSectionKey`. */
export const indexPlan = weakMapMemoize(
  (plan: Plan): ReadonlyMap<string, PlannedSection> => {
    const sections = plan.flatMap(range =>
      listRangeSections(range).map(section => ({
        area: range.area,
        section,
        description: range.description,
      })),
    );
    return new Map(sections.map(section => [getSectionKey(section), section]));
  },
);

/** Returns the plan's form of `location`, or undefined when the plan lacks it. */
export function findPlannedSection(
  plan: Plan,
  location: Location,
): PlannedSection | undefined {
  return indexPlan(plan).get(getSectionKey(location));
}
