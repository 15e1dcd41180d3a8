import type { ReactElement } from 'react';

import { formatPrice } from '@shelftally/data/format/numbers';
import type { ShelfCheckResult } from '@shelftally/data/shelf-check/handleShelfCheckLine';
import { findProduct } from '@shelftally/data/valuation/findProduct';

import { RecordRow } from '@app/components';
import { selectCatalog } from '@app/features/inventory/selectors';
import { formatTime } from '@app/format/dates';
import { useAppSelector } from '@app/redux/hooks';

import { describeCheckResult } from '../describeCheckResult';

export function ResultRow({
  result,
}: {
  result: ShelfCheckResult;
}): ReactElement {
  const { productCode, shelfCode, match, at } = result;
  const { item, unitPrice } = findProduct(
    useAppSelector(selectCatalog),
    productCode,
  );
  const { title, color } = describeCheckResult(result);
  return (
    <RecordRow
      title={`${title}: ${item?.description || productCode}`}
      titleColor={color}
      code={`${productCode} ${match ? '=' : '≠'} ${shelfCode}`}
      figure={item && formatPrice(unitPrice)}
      figureDetail={formatTime(at)}
    />
  );
}
