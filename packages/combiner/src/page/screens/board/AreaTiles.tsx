import type { ReactNode } from 'react';

import type { BoardArea, BoardSection } from '../../../review/board';
import { StatusLabel } from '../../components/StatusLabel';
import { useLocalizer } from '../../LocalizerContext';
import { formatRoute, useRoute } from '../../useRoute';

export function AreaTiles({ area, sections }: BoardArea): ReactNode {
  const { t, formatAmount } = useLocalizer();
  const route = useRoute();
  const descriptions = new Set(
    sections.map(({ description }) => description).filter(Boolean),
  );

  function formatFigure({ retailAmount, quantity }: BoardSection): string {
    if (retailAmount !== null) return formatAmount(retailAmount);
    return quantity > 0 ? t('common.unitCount', { count: quantity }) : '';
  }

  return (
    <div className="row board-area" role="group" aria-label={area}>
      <h3>
        {area} <span className="detail">{[...descriptions].join(' · ')}</span>
      </h3>
      <div className="board-tiles">
        {sections.map(tile => (
          <a
            key={tile.section}
            href={formatRoute(route, {
              area: tile.area,
              section: tile.section,
            })}
            data-status={tile.status}
            title={tile.description}
          >
            <strong>{tile.section}</strong> <StatusLabel status={tile.status} />{' '}
            <span>{formatFigure(tile)}</span>{' '}
            {tile.isUnplanned && (
              <span className="warning">
                {t('combinerReview.board.unplanned')}
              </span>
            )}
          </a>
        ))}
      </div>
    </div>
  );
}
