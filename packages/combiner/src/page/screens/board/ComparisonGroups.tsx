import type { ReactNode } from 'react';

import { useChange, useOtherVisitNames, useOverview } from '../../api/queries';
import { CHANGE_COLUMNS } from '../../components/changeColumns';
import {
  DEPARTMENT_COLUMN,
  SECTION_COLUMN,
  STATUS_COLUMN,
} from '../../components/columns';
import { ErrorBanner } from '../../components/NoticeBanner';
import { PagedTable } from '../../components/PagedTable';
import { RowGroup } from '../../components/RowGroup';
import { useLocalizer } from '../../LocalizerContext';
import { VisitSelectRow } from '../visits/VisitSelectRow';

export function ComparisonGroups(): ReactNode {
  const { t } = useLocalizer();
  const { previousVisitName } = useOverview();
  const otherNames = useOtherVisitNames();
  const { mutate, error, isPending, variables } = useChange('previous-visit');
  if (!previousVisitName && otherNames.length === 0) return null;
  return (
    <>
      <RowGroup
        title={t('combinerReview.comparison.title')}
        footer={t('combinerReview.comparison.help')}
      >
        <VisitSelectRow
          label={t('combinerReview.comparison.compareWith')}
          names={['', ...otherNames]}
          value={isPending ? variables.name : (previousVisitName ?? '')}
          onChange={name => mutate({ name })}
        />
        <ErrorBanner error={error} />
      </RowGroup>
      {previousVisitName && (
        <>
          <RowGroup title={t('combinerReview.comparison.sections')}>
            <PagedTable
              name="section-changes"
              limit={10}
              emptyText={t('combinerReview.nothingCounted')}
              columns={[SECTION_COLUMN, STATUS_COLUMN, ...CHANGE_COLUMNS]}
            />
          </RowGroup>
          <RowGroup title={t('combinerReview.comparison.departments')}>
            <PagedTable
              name="department-changes"
              limit={10}
              emptyText={t('combinerReview.comparison.noDepartments')}
              columns={[DEPARTMENT_COLUMN, ...CHANGE_COLUMNS]}
            />
          </RowGroup>
        </>
      )}
    </>
  );
}
