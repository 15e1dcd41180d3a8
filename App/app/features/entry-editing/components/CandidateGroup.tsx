import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { createPricingForm } from '@shelftally/data/entry-editing/pricingForm';
import { findUniqueCode } from '@shelftally/data/item-master/findMasterItem';
import type { MasterItem } from '@shelftally/data/schema';
import { createItemProduct } from '@shelftally/data/valuation/findProduct';

import { ChoiceRow, RowGroup } from '@app/components';
import { selectCatalog } from '@app/features/inventory/selectors';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector } from '@app/redux/hooks';

import type { EntryEditor } from '../hooks/useEntryEditor';

const MAX_CANDIDATES = 30;

interface Props {
  editor: EntryEditor;
  /** The items that share the entry's code. */
  candidates: MasterItem[];
}

export function CandidateGroup({
  editor: { form, changeForm },
  candidates,
}: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, formatPrice } = localizer;
  const catalog = useAppSelector(selectCatalog);
  return (
    <RowGroup
      header={t('entryEditing.pricing.candidates')}
      footer={t('entryEditing.pricing.candidatesHelp')}
    >
      {candidates.slice(0, MAX_CANDIDATES).map(item => {
        const product = createItemProduct(catalog, item);
        const chosenCode = findUniqueCode(catalog, item);
        // No code can name an item that shares all of them, so its values are copied.
        const changes =
          chosenCode === undefined
            ? {
                ...createPricingForm(product, catalog, localizer),
                chosenCode: null,
              }
            : { chosenCode };
        return (
          <ChoiceRow
            key={item.code}
            hasCircle
            label={item.description || item.code}
            detail={`${item.code} · ${formatPrice(product.unitPrice)}`}
            isSelected={shallowEqual(form, { ...form, ...changes })}
            onPress={() => changeForm(changes)}
          />
        );
      })}
    </RowGroup>
  );
}
