import { type ReactNode, useState } from 'react';

import type { Board, BoardSection, SectionStatus } from '../../../review/board';
import { EmptyState } from '../../components/EmptyState';
import { RowGroup } from '../../components/RowGroup';
import { StatusLabel } from '../../components/StatusLabel';
import { useLocalizer } from '../../LocalizerContext';
import { AreaTiles } from './AreaTiles';

const STATUSES: SectionStatus[] = [
  'notStarted',
  'counted',
  'conflict',
  'recount',
  'verified',
  'empty',
];

export function SectionBoard({ board }: { board: Board }): ReactNode {
  const { t, formatNumber } = useLocalizer();
  const [statusFilter, setStatusFilter] = useState<SectionStatus | null>(null);
  const allSections = board.areas.flatMap(({ sections }) => sections);
  const areas = board.areas
    .map(area => ({
      ...area,
      sections: filterSections(area.sections, statusFilter),
    }))
    .filter(({ sections }) => sections.length > 0);
  return (
    <RowGroup title={t('combinerPage.sections')}>
      <ProgressRow board={board} />
      <div
        className="row filters"
        role="group"
        aria-label={t('combinerReview.board.filter')}
      >
        {[null, ...STATUSES].map(status => (
          <button
            key={status}
            aria-pressed={status === statusFilter}
            onClick={() => setStatusFilter(status)}
          >
            {status ? (
              <StatusLabel status={status} />
            ) : (
              t('combinerReview.board.all')
            )}{' '}
            <strong>
              {formatNumber(filterSections(allSections, status).length)}
            </strong>
          </button>
        ))}
      </div>
      {areas.map(area => (
        <AreaTiles key={area.area} {...area} />
      ))}
      {areas.length === 0 && (
        <EmptyState>{t('combinerReview.board.noMatch')}</EmptyState>
      )}
    </RowGroup>
  );
}

function filterSections(
  sections: BoardSection[],
  status: SectionStatus | null,
): BoardSection[] {
  return status
    ? sections.filter(section => section.status === status)
    : sections;
}

function ProgressRow({
  board: { doneCount, plannedCount },
}: {
  board: Board;
}): ReactNode {
  const { t } = useLocalizer();
  if (plannedCount === 0) {
    return (
      <div className="row">
        <span className="grow secondary">
          {t('combinerReview.board.noPlan')}
        </span>
        <a href="#plan">{t('combinerReview.board.makePlan')}</a>
      </div>
    );
  }
  // Rounded down, so that 100% means every section.
  const ratio = Math.floor((doneCount * 100) / plannedCount) / 100;
  return (
    <label className="row">
      <strong>{t('combinerReview.board.done', { ratio })}</strong>
      <progress className="grow" value={doneCount} max={plannedCount} />
      <span className="secondary">
        {t('combinerReview.board.doneSections', {
          doneCount,
          count: plannedCount,
        })}
      </span>
    </label>
  );
}
