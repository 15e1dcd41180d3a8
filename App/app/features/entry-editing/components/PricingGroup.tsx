import { type ReactElement, useState } from 'react';

import {
  createPricingForm,
  getPricingKind,
  suggestDepartments,
} from '@shelftally/data/entry-editing/pricingForm';
import { listMatchingItems } from '@shelftally/data/item-master/listMatchingItems';
import { isMasterLoaded } from '@shelftally/data/item-master/masterIndex';
import {
  createItemProduct,
  findProduct,
} from '@shelftally/data/valuation/findProduct';

import { ActionRow, RowGroup, TextFieldRow } from '@app/components';
import { selectCatalog } from '@app/features/inventory/selectors';
import { MasterItemRow } from '@app/features/item-master/components/MasterItemRow';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector } from '@app/redux/hooks';

import type { EntryEditor } from '../hooks/useEntryEditor';

const MAX_SUGGESTIONS = 4;
const MAX_CANDIDATES = 20;

interface Props {
  editor: EntryEditor;
  code: string;
  autoFocus: boolean;
}

/** The fields that give a value to what the master does not price. */
export function PricingGroup({
  editor: { form, changeForm, getFieldProps },
  code,
  autoFocus,
}: Props): ReactElement | null {
  const localizer = useLocalizer();
  const { t } = localizer;
  const catalog = useAppSelector(selectCatalog);
  // With no master every item is unknown, and most such counts need no prices.
  const [isOpen, setIsOpen] = useState(
    autoFocus ||
      isMasterLoaded(catalog) ||
      findProduct(catalog, code).source !== 'unknown',
  );
  const kind = getPricingKind(catalog, code);
  if (kind === null) return null;
  if (!isOpen) {
    return (
      <RowGroup>
        <ActionRow
          label={t('entryEditing.pricing.add')}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
    );
  }

  const candidates =
    kind === 'addedItem'
      ? listMatchingItems(catalog, code).slice(0, MAX_CANDIDATES)
      : [];
  const suggestions = suggestDepartments(catalog, kind, form.department).slice(
    0,
    MAX_SUGGESTIONS,
  );
  return (
    <>
      {candidates.length > 0 && (
        <RowGroup
          header={t('itemMaster.listedTwice')}
          footer={t('entryEditing.pricing.candidatesHelp')}
        >
          {candidates.map(item => (
            <MasterItemRow
              key={item.code}
              item={item}
              onPress={() =>
                changeForm(
                  createPricingForm(
                    createItemProduct(catalog, item),
                    catalog,
                    localizer,
                  ),
                )
              }
            />
          ))}
        </RowGroup>
      )}
      <RowGroup
        header={
          candidates.length > 0
            ? undefined
            : t(`entryEditing.pricing.header.${kind}`)
        }
        footer={
          kind === 'priceLine'
            ? undefined
            : t('entryEditing.pricing.sharedHelp')
        }
      >
        {kind === 'addedItem' && (
          <TextFieldRow
            label={t('common.description')}
            placeholder={t('entryEditing.pricing.optional')}
            autoCapitalize="sentences"
            {...getFieldProps('description')}
          />
        )}
        <TextFieldRow
          selectTextOnFocus
          autoFocus={autoFocus && candidates.length === 0}
          label={t('common.price')}
          placeholder={t('common.notAvailable')}
          keyboardType="decimal-pad"
          {...getFieldProps('price')}
        />
        {kind !== 'missingPrice' && (
          <TextFieldRow
            selectTextOnFocus
            label={t('common.department')}
            placeholder={t('entryEditing.pricing.departmentPlaceholder')}
            autoCapitalize="words"
            {...getFieldProps('department')}
          />
        )}
        {suggestions.map(department => (
          <ActionRow
            key={department}
            label={department}
            onPress={() => changeForm({ department })}
          />
        ))}
      </RowGroup>
    </>
  );
}
