import type { ReactNode } from 'react';

import { formatLocation } from '@shelftally/data/locations/locationKey';

import type { ConflictRow } from '../../../review/conflicts';
import { useChange } from '../../api/queries';
import { ErrorBanner } from '../../components/NoticeBanner';
import { stopRepeatedClick } from '../../components/stopRepeatedClick';
import { useLocalizer } from '../../LocalizerContext';
import { ConflictSideCard } from './ConflictSideCard';
import { DifferenceTable } from './DifferenceTable';

export function ConflictItem({
  conflict,
}: {
  conflict: ConflictRow;
}): ReactNode {
  const { t } = useLocalizer();
  const { mutate, error } = useChange('decisions');
  const { id, sides, status } = conflict;
  const keptSideIds = sides.filter(side => side.isKept).map(side => side.id);
  const keepSides = (sideIds: string[]): void =>
    mutate({ conflictId: id, keptSideIds: sideIds });
  // With two sides, adding the other one is the same as "Add both".
  const canAddOneSide = sides.length > 2 && status === 'decided';

  return (
    <article className="conflict" aria-label={formatLocation(conflict)}>
      <div className="row" onClickCapture={stopRepeatedClick}>
        <div className="grow">
          <h3>{formatLocation(conflict)}</h3>
          {status === 'changed' && (
            <div className="detail warning">
              {t('combinerDevices.conflicts.changed')}
            </div>
          )}
        </div>
        <button
          className="outlined"
          disabled={keptSideIds.length === sides.length}
          onClick={() => keepSides(sides.map(side => side.id))}
        >
          {sides.length === 2
            ? t('combinerDevices.conflicts.addBoth')
            : t('combinerDevices.conflicts.addAll', { total: sides.length })}
        </button>
      </div>
      <ErrorBanner error={error} />
      <div className="sides" onClickCapture={stopRepeatedClick}>
        {sides.map((side, index) => (
          <ConflictSideCard
            key={side.id}
            side={side}
            position={index + 1}
            isOnlyKeptSide={side.isKept && keptSideIds.length === 1}
            onKeep={() => keepSides([side.id])}
            onAdd={
              canAddOneSide && !side.isKept
                ? () => keepSides([...keptSideIds, side.id])
                : undefined
            }
          />
        ))}
      </div>
      <details open={status !== 'decided'}>
        <summary>{t('combinerDevices.conflicts.differences')}</summary>
        <DifferenceTable conflict={conflict} />
      </details>
    </article>
  );
}
