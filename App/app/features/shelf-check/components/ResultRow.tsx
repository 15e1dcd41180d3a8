import type { ReactElement } from 'react';

import type { ShelfCheckResult } from '@shelftally/data/shelf-check/handleShelfCheckLine';
import { findProduct } from '@shelftally/data/valuation/findProduct';

import { RecordRow } from '@app/components';
import { selectCatalog } from '@app/features/inventory/selectors';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector } from '@app/redux/hooks';

import { describeCheckResult } from '../describeCheckResult';

export function ResultRow({
  result,
}: {
  result: ShelfCheckResult;
}): ReactElement {
  const { t, formatPrice, formatTime } = useLocalizer();
  const { productCode, shelfCode, match, at } = result;
  const { item, unitPrice } = findProduct(
    useAppSelector(selectCatalog),
    productCode,
  );
  const { title, color } = describeCheckResult(result);
  return (
    <RecordRow
      title={t('components.labelledValue', {
        label: title,
        value: item?.description || productCode,
      })}
      titleColor={color}
      code={`${productCode} ${match ? '=' : '≠'} ${shelfCode}`}
      figure={item && formatPrice(unitPrice)}
      figureDetail={formatTime(at)}
    />
  );
}
