import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import {
  createEntryForm,
  type EntryForm,
  parseEntryForm,
} from '@shelftally/data/entry-editing/entryForm';
import {
  createPricingForm,
  type ParsedPricingForm,
  parsePricingForm,
  type PricingForm,
} from '@shelftally/data/entry-editing/pricingForm';
import type { Entry } from '@shelftally/data/schema';
import {
  type Catalog,
  createPreviewCatalog,
} from '@shelftally/data/valuation/catalog';
import { findProduct } from '@shelftally/data/valuation/findProduct';

import type { TextFieldRowProps } from '@app/components';
import { selectCatalog } from '@app/features/inventory/selectors';
import {
  commitAddedItem,
  commitEntryEdit,
} from '@app/features/inventory/thunks';
import { selectSettings } from '@app/features/settings/selectors';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { useFigureFormat } from './useFigureFormat';

type TextForm = EntryForm & PricingForm;

interface Form extends TextForm {
  /** For a code that is listed twice, a code that only the chosen item has. */
  chosenCode: string | null;
}

export interface EntryEditor {
  form: Form;
  changeForm: (changes: Partial<Form>) => void;
  getFieldProps: (field: keyof TextForm) => Omit<TextFieldRowProps, 'label'>;
  /** The entry and the catalog as they are after `saveForm`. */
  preview: { entry: Entry; catalog: Catalog };
  isDirty: boolean;
  isValid: boolean;
  saveForm: () => void;
}

export function useEntryEditor(entry: Entry): EntryEditor {
  const localizer = useLocalizer();
  const { decimalSeparator, groupingSeparator, formatText } = localizer;
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const catalog = useAppSelector(selectCatalog);
  const figureFormat = useFigureFormat();
  const [initialForm] = useState<Form>(() => ({
    ...createEntryForm(entry, decimalSeparator),
    ...createPricingForm(findProduct(catalog, entry.code), catalog, localizer),
    chosenCode: null,
  }));
  const [form, setForm] = useState(initialForm);

  function hasChanges(...fields: (keyof Form)[]): boolean {
    return fields.some(field => form[field] !== initialForm[field]);
  }

  const parsedEntry = parseEntryForm(form, entry, {
    ...settings,
    decimalSeparator,
    groupingSeparator,
  });
  const pricing: ParsedPricingForm =
    form.chosenCode === null && hasChanges('description', 'price', 'department')
      ? parsePricingForm(form, entry.code, catalog, figureFormat)
      : { code: form.chosenCode ?? entry.code, addedItem: null, errors: {} };
  const { code, addedItem } = pricing;
  const changes = { ...parsedEntry.values, code };
  const errors = { ...parsedEntry.errors, ...pricing.errors };

  function changeForm(formChanges: Partial<Form>): void {
    setForm(current => ({ ...current, ...formChanges }));
  }

  function saveForm(): void {
    if (code !== entry.code || hasChanges('quantity', 'area', 'section')) {
      void dispatch(commitEntryEdit(entry, changes));
    }
    if (addedItem) void dispatch(commitAddedItem(addedItem));
  }

  return {
    form,
    changeForm,
    getFieldProps: field => {
      const error = errors[field];
      return {
        value: form[field],
        error: error && formatText(error),
        onChangeText: text => changeForm({ [field]: text }),
      };
    },
    preview: {
      entry: { ...entry, ...changes },
      catalog: addedItem ? createPreviewCatalog(catalog, addedItem) : catalog,
    },
    isDirty: !shallowEqual(form, initialForm),
    isValid: !Object.values(errors).some(Boolean),
    saveForm,
  };
}
