import type { ReactNode } from 'react';

import type { SectionStatus } from '../../../review/board';
import type { SectionDetail } from '../../../review/sectionDetail';
import type { Changes } from '../../../server/changeRoutes';
import { useChange } from '../../api/queries';
import { ErrorBanner } from '../../components/NoticeBanner';
import { RowGroup } from '../../components/RowGroup';
import { StatusLabel } from '../../components/StatusLabel';
import { stopRepeatedClick } from '../../components/stopRepeatedClick';
import { useLocalizer } from '../../LocalizerContext';
import { formatRoute, useRoute } from '../../useRoute';

type Mark = Changes['section-marks']['status'];

/** The marks that each status offers. Null removes the mark. */
const OFFERED_MARKS: Record<SectionStatus, Mark[]> = {
  notStarted: ['empty'],
  counted: ['verified', 'recount'],
  conflict: [],
  recount: ['verified', null],
  verified: [null],
  empty: [null],
};

export function SectionStatusGroup({
  section: detail,
}: {
  section: SectionDetail;
}): ReactNode {
  const { t } = useLocalizer();
  const route = useRoute();
  const { mutate, error } = useChange('section-marks');
  const { area, section, digest, status } = detail;
  return (
    <RowGroup
      title={t('combinerPage.status')}
      footer={t('combinerReview.section.markHelp')}
    >
      <div className="row">
        <span className="grow">
          <StatusLabel status={status} />
        </span>
        {detail.isUnplanned && (
          <span className="warning">{t('combinerReview.board.unplanned')}</span>
        )}
        {status === 'conflict' && (
          <a href="#conflicts">{t('combinerReview.section.decideConflict')}</a>
        )}
        {detail.entryCount > 0 && (
          <a href={formatRoute(route, { print: '' })}>
            {t('combinerReview.section.print')}
          </a>
        )}
      </div>
      {status !== 'conflict' && (
        <div className="row">
          {OFFERED_MARKS[status].map(mark => (
            <button
              key={mark}
              className="outlined"
              onClickCapture={stopRepeatedClick}
              onClick={() => mutate({ area, section, digest, status: mark })}
            >
              {mark
                ? t(`combinerReview.section.marks.${mark}`)
                : t('combinerReview.section.removeMark')}
            </button>
          ))}
        </div>
      )}
      <ErrorBanner error={error} />
    </RowGroup>
  );
}
