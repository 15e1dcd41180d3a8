import type { ReactNode } from 'react';

import { formatNumber } from '@shelftally/data/format/numbers';

import type { ConflictSideRow } from '../../../review/conflicts';
import { formatTime, formatTotalsAmount } from '../../format';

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
  const title = `Count ${position}: ${side.deviceName}`;
  return (
    <div
      className={side.isKept ? 'side kept' : 'side'}
      role="group"
      aria-label={title}
    >
      <h4>
        {title} {side.isKept && <span className="success">✓ Counted</span>}
      </h4>
      <div className="detail">Last entry {formatTime(side.lastCountedAt)}</div>
      <dl>
        <dt>Entries</dt>
        <dd>{formatNumber(side.entryCount)}</dd>
        <dt>Quantity</dt>
        <dd>{formatNumber(side.quantity)}</dd>
        <dt>Amount</dt>
        <dd>{formatTotalsAmount(side)}</dd>
      </dl>
      <div>
        <button className="outlined" disabled={isOnlyKeptSide} onClick={onKeep}>
          Keep only this count
        </button>
        {onAdd && (
          <button className="outlined" onClick={onAdd}>
            Add this count too
          </button>
        )}
      </div>
    </div>
  );
}
