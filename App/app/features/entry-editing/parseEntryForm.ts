import {
  describeQuantityRule,
  parseQuantity,
} from '@shelftally/data/counting/quantity';
import { validateLocationName } from '@shelftally/data/locations/locationName';
import type { Entry, Settings } from '@shelftally/data/schema';

type EntryField = 'quantity' | 'area' | 'section';

export type EntryForm = Record<EntryField, string>;

interface ParsedEntryForm {
  /** Null when any field has an error. */
  changes: Pick<Entry, EntryField> | null;
  errors: Record<EntryField, string | null>;
}

/** Applies the counting rules to the texts of the Edit screen. */
export function parseEntryForm(
  form: EntryForm,
  settings: Settings,
): ParsedEntryForm {
  const quantity = parseQuantity(form.quantity, settings);
  const errors = {
    quantity: quantity === null ? describeQuantityRule(settings) : null,
    area: validateLocationName('area', form.area),
    section: validateLocationName('section', form.section),
  };
  const isValid = quantity !== null && !errors.area && !errors.section;
  return { changes: isValid ? { ...form, quantity } : null, errors };
}
