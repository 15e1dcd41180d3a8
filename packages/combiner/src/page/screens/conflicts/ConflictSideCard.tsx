import type { ReactNode } from 'react';

import { formatLocation } from '@shelftally/data/locations/locationKey';
import { getPricedAmount } from '@shelftally/data/totals/totals';

import type { ConflictSideRow } from '../../../review/conflicts';
import { useLocalizer } from '../../LocalizerContext';

interface Props {
  side: ConflictSideRow;
  position: number;
  isOnlyKeptSide: boolean;
  onKeep: () => void;
  onAdd: (() => void) | undefined;
}

export function ConflictSideCard({
  side,
  position,
  isOnlyKeptSide,
  onKeep,
  onAdd,
}: Props): ReactNode {
  const { t, formatNumber, formatAmount } = useLocalizer();
  const { deviceName, lastCountedAt } = side;
  const title = t('combinerDevices.conflicts.sideTitle', {
    position,
    deviceName,
  });
  return (
    <div
      className={side.isKept ? 'side kept' : 'side'}
      role="group"
      aria-label={title}
    >
      <h4>
        {title}{' '}
        {side.isKept && (
          <span className="success">
            {t('combinerDevices.conflicts.counted')}
          </span>
        )}
      </h4>
      <div className="detail">
        {t('combinerDevices.conflicts.sideDetail', {
          location: formatLocation(side),
          lastCountedAt,
        })}
      </div>
      <dl>
        <dt>{t('combinerPage.entries')}</dt>
        <dd>{formatNumber(side.entryCount)}</dd>
        <dt>{t('common.quantity')}</dt>
        <dd>{formatNumber(side.quantity)}</dd>
        <dt>{t('common.amount')}</dt>
        <dd>{formatAmount(getPricedAmount(side))}</dd>
      </dl>
      <div>
        <button className="outlined" disabled={isOnlyKeptSide} onClick={onKeep}>
          {t('combinerDevices.conflicts.keepOnly')}
        </button>
        {onAdd && (
          <button className="outlined" onClick={onAdd}>
            {t('combinerDevices.conflicts.addToo')}
          </button>
        )}
      </div>
    </div>
  );
}
