import type { ReactElement } from 'react';

import { findMasterItem } from '@shelftally/data/item-master/findMasterItem';
import { formatLocation } from '@shelftally/data/locations/locationKey';
import type { RejectedScan } from '@shelftally/data/schema';

import { RecordRow } from '@app/components';
import { formatTime } from '@app/format/dates';
import { useAppSelector } from '@app/redux/hooks';

import { selectCatalog } from '../selectors';

export function RejectedScanRow({
  scan,
}: {
  scan: RejectedScan;
}): ReactElement {
  const description = findMasterItem(
    useAppSelector(selectCatalog),
    scan.text,
  )?.description;
  const hasLocation = scan.area !== '' && scan.section !== '';
  return (
    <RecordRow
      title={description || scan.text}
      isTitleCode={!description}
      code={description ? scan.text : undefined}
      detail={
        hasLocation ? `${formatLocation(scan)} · ${scan.reason}` : scan.reason
      }
      figureDetail={formatTime(scan.createdAt)}
    />
  );
}
