import {
  describeQuantityError,
  parseQuantity,
  type QuantityRules,
} from '../counting/quantity';
import type { Message } from '../i18n/message';
import { validateLocationName } from '../locations/locationName';
import type { Entry } from '../schema';

type EntryField = 'quantity' | 'area' | 'section';

export type EntryForm = Record<EntryField, string>;

interface ParsedEntryForm {
  /** The quantity is the entry's own while its field has an error. */
  values: Pick<Entry, EntryField>;
  errors: Record<EntryField, Message | null>;
}

export function createEntryForm(
  { quantity, area, section }: Entry,
  decimalSeparator: string,
): EntryForm {
  return {
    quantity: String(quantity).replace('.', decimalSeparator),
    area,
    section,
  };
}

/** Applies the counting rules. An unchanged quantity passes, since the rules may be newer than it. */
export function parseEntryForm(
  form: EntryForm,
  entry: Entry,
  rules: QuantityRules & { decimalSeparator: string },
): ParsedEntryForm {
  const isQuantityUnchanged =
    form.quantity === createEntryForm(entry, rules.decimalSeparator).quantity;
  const result = isQuantityUnchanged
    ? entry
    : parseQuantity(form.quantity, rules);
  const { area, section } = form;
  return {
    values: {
      quantity: 'error' in result ? entry.quantity : result.quantity,
      area,
      section,
    },
    errors: {
      quantity: 'error' in result ? describeQuantityError(result.error) : null,
      area: validateLocationName('area', area),
      section: validateLocationName('section', section),
    },
  };
}
