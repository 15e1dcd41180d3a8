import { type ReactElement, useState } from 'react';

import {
  getPricingKind,
  suggestDepartments,
} from '@shelftally/data/entry-editing/pricingForm';
import { listMatchingItems } from '@shelftally/data/item-master/listMatchingItems';
import { isMasterLoaded } from '@shelftally/data/item-master/masterIndex';
import { findProduct } from '@shelftally/data/valuation/findProduct';

import { ActionRow, RowGroup, TextFieldRow } from '@app/components';
import { selectCatalog } from '@app/features/inventory/selectors';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector } from '@app/redux/hooks';

import type { EntryEditor } from '../hooks/useEntryEditor';
import { CandidateGroup } from './CandidateGroup';

const MAX_SUGGESTIONS = 4;

interface Props {
  editor: EntryEditor;
  code: string;
  autoFocus: boolean;
}

/** The fields that give a value to what the master does not price. */
export function PricingGroup({
  editor,
  code,
  autoFocus,
}: Props): ReactElement | null {
  const { form, changeForm, getFieldProps } = editor;
  const { t } = useLocalizer();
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
    kind === 'addedItem' ? listMatchingItems(catalog, code) : [];
  const candidateGroup = candidates.length > 0 && (
    <CandidateGroup editor={editor} candidates={candidates} />
  );
  if (candidateGroup && form.chosenCode !== null) return candidateGroup;

  const suggestions = suggestDepartments(catalog, kind, form.department).slice(
    0,
    MAX_SUGGESTIONS,
  );
  return (
    <>
      {candidateGroup}
      <RowGroup
        header={
          candidateGroup
            ? t('entryEditing.pricing.header.listedTwice')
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
          autoFocus={autoFocus && !candidateGroup}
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
