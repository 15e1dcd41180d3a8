import type { ReactElement } from 'react';

import { formatAmount } from '@shelftally/data/format/numbers';
import { findMasterItem } from '@shelftally/data/item-master/findMasterItem';
import type { ShelfCheckResult } from '@shelftally/data/shelf-check/handleShelfCheckLine';

import { RecordRow } from '@app/components';
import { selectCatalog } from '@app/features/item-master/selectors';
import { formatTime } from '@app/format/dates';
import { useAppSelector } from '@app/redux/hooks';

import { describeCheckResult } from '../describeCheckResult';

export function ResultRow({
  result,
}: {
  result: ShelfCheckResult;
}): ReactElement {
  const { productCode, shelfCode, match, at } = result;
  const item = findMasterItem(useAppSelector(selectCatalog), productCode);
  const { title, color } = describeCheckResult(result);
  return (
    <RecordRow
      title={`${title}: ${item?.description || productCode}`}
      titleColor={color}
      code={`${productCode} ${match ? '=' : '≠'} ${shelfCode}`}
      figure={item && formatAmount(item.priceCents)}
      figureDetail={formatTime(at)}
    />
  );
}
