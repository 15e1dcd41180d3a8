import type { ReactElement } from 'react';

import { isNumeric } from '@shelftally/data/codes/digits';
import { formatAmount, formatNumber } from '@shelftally/data/format/numbers';
import type { MatchedItem } from '@shelftally/data/item-master/catalog';

import { RecordRow } from '@app/components';

export function MasterItemRow({ item }: { item: MatchedItem }): ReactElement {
  const { code, description, department, costCents, onHandQuantity } = item;
  const details = [
    // A bare department number would read as part of the code beside it.
    department && (isNumeric(department) ? `Dept. ${department}` : department),
    onHandQuantity !== undefined &&
      `${formatNumber(onHandQuantity)}\u00a0on\u00a0hand`,
    item.label && 'Priced from the label',
  ];
  return (
    <RecordRow
      title={description || code}
      isTitleCode={description === ''}
      code={description === '' ? undefined : code}
      detail={details.filter(Boolean).join(' · ')}
      figure={formatAmount(item.priceCents)}
      figureDetail={
        costCents === undefined ? undefined : `Cost ${formatAmount(costCents)}`
      }
    />
  );
}
