import type { ReactNode } from 'react';

import { describeLocation } from '../../../labels';
import type { AdjustmentLogRow } from '../../../review/adjustmentRows';
import { useLocalizer } from '../../LocalizerContext';

/** The change, over what it applies to. */
export function AdjustmentSummary({
  row,
}: {
  row: AdjustmentLogRow;
}): ReactNode {
  const { formatText } = useLocalizer();
  const subject = [
    row.description,
    row.code,
    row.deviceName && describeLocation(row),
    row.deviceName,
  ];
  return (
    <>
      <div>{formatText(row.change)}</div>
      <div className="detail">
        {subject.filter(Boolean).map(formatText).join(' · ')}
      </div>
    </>
  );
}
