import { z } from 'zod';

import {
  departmentFormSchema,
  saveDepartment,
} from '@shelftally/data/departments/departmentForm';
import {
  addMasterDepartments,
  removeDepartment,
} from '@shelftally/data/departments/departmentList';
import { InputError } from '@shelftally/data/InputError';
import { removePlanRange, savePlanRange } from '@shelftally/data/plan/editPlan';
import { planRangeSchema } from '@shelftally/data/plan/plan';
import { reportSettingsSchema } from '@shelftally/data/reports/reportSettings';

import {
  adjustmentAnswerSchema,
  answerAdjustmentQuestion,
  undoAdjustment,
} from '../adjustments/adjustmentLog';
import {
  createEntryAdjustment,
  createPriceAdjustment,
  createSectionAdjustment,
  entryRequestSchema,
  priceRequestSchema,
  sectionRequestSchema,
} from '../adjustments/createAdjustment';
import { getDepartmentList } from '../review/departments';
import { getReview, type Review } from '../review/review';
import type { Adjustment } from '../visit/adjustmentSchema';
import { FormError } from '../visit/FormError';
import {
  gapChangeSchema,
  markChangeSchema,
  markGap,
  markSection,
} from '../visit/marks';
import { updateVisit } from '../visit/updateVisit';
import type { Visit } from '../visit/visitSchema';
import { currencyChoiceSchema } from './currencyRoutes';
import { type ChangeDefinition, defineChange } from './defineChange';

/** Defines a change to the fields of `manifest.visit` that `getFields` returns. */
function defineVisitChange<Schema extends z.ZodType>(
  schema: Schema,
  getFields: (review: Review, change: z.output<Schema>) => Partial<Visit>,
): ChangeDefinition<Schema> {
  return defineChange(schema, (state, change) =>
    updateVisit(state, getFields(getReview(state), change)),
  );
}

function defineAdjustmentChange<Schema extends z.ZodType>(
  schema: Schema,
  createAdjustment: (review: Review, request: z.output<Schema>) => Adjustment,
): ChangeDefinition<Schema> {
  return defineVisitChange(schema, (review, request) => ({
    adjustments: [
      ...review.visit.adjustments,
      createAdjustment(review, request),
    ],
  }));
}

export const VISIT_CHANGES = {
  'plan-ranges': defineVisitChange(
    planRangeSchema.extend({ editedKey: z.string().nullable().default(null) }),
    ({ visit }, { editedKey, ...form }) => {
      const result = savePlanRange(visit.plan, editedKey, form);
      if ('errors' in result) throw new FormError(result.errors);
      return result;
    },
  ),
  'plan-range-removals': defineVisitChange(
    z.object({ key: z.string() }),
    ({ visit }, { key }) => ({
      plan: removePlanRange(visit.plan, key),
    }),
  ),
  'section-marks': defineVisitChange(markChangeSchema, markSection),
  'checked-gaps': defineVisitChange(gapChangeSchema, markGap),

  departments: defineVisitChange(
    departmentFormSchema.extend({
      editedNumber: z.int().nullable().default(null),
    }),
    (review, { editedNumber, ...form }) => {
      const result = saveDepartment(
        getDepartmentList(review),
        editedNumber,
        form,
      );
      if ('errors' in result) throw new FormError(result.errors);
      return result;
    },
  ),
  'department-removals': defineVisitChange(
    z.object({ number: z.int() }),
    (review, { number }) => {
      const result = removeDepartment(getDepartmentList(review), number);
      if ('error' in result) throw new InputError(result.error);
      return result;
    },
  ),
  'master-departments': defineVisitChange(z.object({}), review => ({
    departments: addMasterDepartments(
      getDepartmentList(review),
      review.catalog.master,
    ),
  })),
  'counted-departments': defineVisitChange(
    z.array(z.string()),
    (_review, countedDepartments) => ({ countedDepartments }),
  ),

  currency: defineVisitChange(currencyChoiceSchema, (_review, currency) => ({
    currency,
  })),
  'report-settings': defineVisitChange(
    reportSettingsSchema,
    (_review, report) => ({ report }),
  ),

  'entry-adjustments': defineAdjustmentChange(
    entryRequestSchema,
    createEntryAdjustment,
  ),
  'section-adjustments': defineAdjustmentChange(
    sectionRequestSchema,
    createSectionAdjustment,
  ),
  'price-adjustments': defineAdjustmentChange(
    priceRequestSchema,
    createPriceAdjustment,
  ),
  'undone-adjustments': defineVisitChange(
    z.object({ id: z.string() }),
    (review, { id }) => ({
      adjustments: undoAdjustment(review, id),
    }),
  ),
  'adjustment-answers': defineVisitChange(
    adjustmentAnswerSchema,
    (review, answer) => ({
      adjustments: answerAdjustmentQuestion(review, answer),
    }),
  ),
};
