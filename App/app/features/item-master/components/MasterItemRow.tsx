import type { ReactElement } from 'react';

import { isNumeric } from '@shelftally/data/codes/digits';
import type { MasterItem } from '@shelftally/data/schema';

import { RecordRow } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';

import { describePriceBasis } from '../describePriceBasis';

interface Props {
  item: MasterItem;
  onPress?: () => void;
}

export function MasterItemRow({ item, onPress }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, formatPrice } = localizer;
  const {
    code,
    description,
    department,
    unitCost,
    onHandQuantity,
    unit,
    pack,
  } = item;
  const details = [
    // A bare department number would read as part of the code beside it.
    department &&
      (isNumeric(department)
        ? t('itemMaster.row.numberedDepartment', { number: department })
        : department),
    onHandQuantity !== undefined &&
      t('itemMaster.row.onHand', { quantity: onHandQuantity }),
    pack && t('itemMaster.row.pack', { size: pack.size }),
  ];
  const priceDetails = [
    unit && describePriceBasis(unit, localizer),
    unitCost !== undefined && t('itemMaster.row.cost', { cost: unitCost }),
  ];
  return (
    <RecordRow
      title={description || code}
      isTitleCode={description === ''}
      code={description === '' ? undefined : code}
      detail={details.filter(Boolean).join(' · ')}
      figure={formatPrice(item.unitPrice ?? null)}
      figureDetail={priceDetails.filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}
