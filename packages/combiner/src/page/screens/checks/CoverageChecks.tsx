import type { ReactNode } from 'react';

import { formatLocation } from '@shelftally/data/locations/locationKey';

import { describeSectionRange } from '../../../labels';
import { useChange, useOverview } from '../../api/queries';
import {
  AMOUNT_COLUMN,
  AREA_COLUMN,
  DESCRIPTION_COLUMN,
  QUANTITY_COLUMN,
  SECTION_COLUMN,
  SECTION_COUNT_COLUMN,
  STATUS_COLUMN,
} from '../../components/columns';
import { ErrorBanner } from '../../components/NoticeBanner';
import { PagedTable } from '../../components/PagedTable';
import { RowGroup } from '../../components/RowGroup';
import { useLocalizer } from '../../LocalizerContext';

/** The signs that a part of the store is missing from the total. */
export function CoverageChecks(): ReactNode {
  const { t } = useLocalizer();
  const { hasPlan } = useOverview();
  return (
    <>
      <RowGroup
        title={t('combinerReview.checks.unfinished.title')}
        footer={
          hasPlan ? t('combinerReview.checks.unfinished.help') : undefined
        }
      >
        <PagedTable
          name="unfinished-sections"
          limit={10}
          emptyText={t(
            hasPlan
              ? 'combinerReview.checks.unfinished.empty'
              : 'combinerReview.checks.unfinished.noRecounts',
          )}
          columns={[SECTION_COLUMN, DESCRIPTION_COLUMN, STATUS_COLUMN]}
        />
      </RowGroup>
      {hasPlan ? (
        <RowGroup
          title={t('combinerReview.checks.unplanned.title')}
          footer={t('combinerReview.checks.unplanned.help')}
        >
          <PagedTable
            name="unplanned-sections"
            limit={10}
            emptyText={t('combinerReview.checks.unplanned.empty')}
            columns={[SECTION_COLUMN, QUANTITY_COLUMN, AMOUNT_COLUMN]}
          />
        </RowGroup>
      ) : (
        <GapsGroup />
      )}
    </>
  );
}

function GapsGroup(): ReactNode {
  const { t, formatText } = useLocalizer();
  const { mutate, error } = useChange('checked-gaps');
  return (
    <RowGroup
      title={t('combinerReview.checks.gaps.title')}
      footer={t('combinerReview.checks.gaps.help')}
    >
      <PagedTable
        name="gaps"
        limit={10}
        emptyText={t('combinerReview.checks.gaps.empty')}
        columns={[
          AREA_COLUMN,
          {
            header: t('combinerReview.checks.gaps.notCounted'),
            renderCell: gap => formatText(describeSectionRange(gap)),
          },
          SECTION_COUNT_COLUMN,
          {
            header: t('combinerReview.checks.gaps.checked'),
            kind: 'number',
            renderCell: gap => (
              <input
                type="checkbox"
                aria-label={t('combinerReview.checks.gaps.checkedLabel', {
                  section: formatLocation({
                    area: gap.area,
                    section: gap.firstSection,
                  }),
                })}
                checked={gap.isChecked}
                onChange={event =>
                  mutate({ ...gap, isChecked: event.target.checked })
                }
              />
            ),
          },
        ]}
      />
      <ErrorBanner error={error} />
    </RowGroup>
  );
}
