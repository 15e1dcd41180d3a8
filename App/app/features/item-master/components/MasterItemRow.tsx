import type { ReactElement } from 'react';

import { isNumeric } from '@shelftally/data/codes/digits';
import { formatNumber, formatPrice } from '@shelftally/data/format/numbers';
import type { MasterItem } from '@shelftally/data/schema';

import { RecordRow } from '@app/components';

export function MasterItemRow({ item }: { item: MasterItem }): ReactElement {
  const { code, description, department, unitCost, onHandQuantity } = item;
  const details = [
    // A bare department number would read as part of the code beside it.
    department && (isNumeric(department) ? `Dept. ${department}` : department),
    onHandQuantity !== undefined &&
      `${formatNumber(onHandQuantity)}\u00a0on\u00a0hand`,
  ];
  return (
    <RecordRow
      title={description || code}
      isTitleCode={description === ''}
      code={description === '' ? undefined : code}
      detail={details.filter(Boolean).join(' · ')}
      figure={formatPrice(item.unitPrice ?? null)}
      figureDetail={
        unitCost === undefined ? undefined : `Cost ${formatPrice(unitCost)}`
      }
    />
  );
}
