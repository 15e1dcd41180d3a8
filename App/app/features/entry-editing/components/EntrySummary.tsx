import type { ReactElement } from 'react';

import type { Entry } from '@shelftally/data/schema';
import type { Catalog } from '@shelftally/data/valuation/catalog';
import { valueEntry } from '@shelftally/data/valuation/valueEntry';

import { RecordRow, RowGroup } from '@app/components';
import { describeEntry } from '@app/features/inventory/describeEntry';
import { describePriceBasis } from '@app/features/item-master/describePriceBasis';
import { useLocalizer } from '@app/i18n/LocalizerContext';

export function EntrySummary({
  entry,
  catalog,
}: {
  entry: Entry;
  catalog: Catalog;
}): ReactElement {
  const localizer = useLocalizer();
  const { t, formatPrice } = localizer;
  const { name, isUnknown, unit, unitPrice } = describeEntry(
    entry,
    catalog,
    localizer,
  );
  const { retailAmount } = valueEntry(catalog, entry);
  const priceProps = retailAmount !== null && {
    detail: t('entryEditing.amount', { amount: retailAmount }),
    figure: formatPrice(unitPrice),
    figureDetail: describePriceBasis(unit, localizer),
  };
  return (
    <RowGroup
      footer={t(`entryEditing.source.${entry.source}`, {
        createdAt: entry.createdAt,
      })}
    >
      <RecordRow
        title={name ?? t('entryEditing.item')}
        titleColor={isUnknown ? 'amber' : 'text'}
        code={entry.code}
        {...priceProps}
      />
    </RowGroup>
  );
}
