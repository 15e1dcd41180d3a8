import { type ReactNode, useState } from 'react';

import { getRangeKey } from '@shelftally/data/plan/editPlan';
import {
  countPlanSections,
  type Plan,
  type PlanRange,
} from '@shelftally/data/plan/plan';
import { countRangeSections } from '@shelftally/data/plan/sectionRange';

import { describeSectionRange } from '../../../labels';
import { useOtherVisitNames, useView } from '../../api/queries';
import {
  AREA_COLUMN,
  createActionsColumn,
  DESCRIPTION_COLUMN,
} from '../../components/columns';
import { DataTable } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { useLocalizer } from '../../LocalizerContext';
import { formatRoute, useRoute } from '../../useRoute';
import { CopyPlanDialog } from './CopyPlanDialog';
import { RangeDialog } from './RangeDialog';
import { TagsPrintout } from './TagsPrintout';

const EMPTY_RANGE: PlanRange = {
  area: '',
  firstSection: '',
  lastSection: '',
  description: '',
};

export function PlanScreen(): ReactNode {
  const query = useView('plan');
  // The parameter is the key of one range, or empty for all.
  const tagsKey = useRoute().parameters.get('tags');
  return (
    <QueryContent query={query}>
      {plan =>
        tagsKey === null ? (
          <PlanGroup plan={plan} />
        ) : (
          <TagsPrintout
            plan={plan.filter(
              range => !tagsKey || getRangeKey(range) === tagsKey,
            )}
          />
        )
      }
    </QueryContent>
  );
}

function PlanGroup({ plan }: { plan: Plan }): ReactNode {
  const { t, formatText } = useLocalizer();
  const route = useRoute();
  const otherNames = useOtherVisitNames();
  const [editedRange, setEditedRange] = useState<PlanRange | null>(null);
  const [isCopying, setIsCopying] = useState(false);
  return (
    <RowGroup
      title={t('combinerReview.plan.title')}
      footer={t('combinerReview.plan.help')}
    >
      {plan.length === 0 ? (
        <EmptyState>{t('combinerReview.plan.empty')}</EmptyState>
      ) : (
        <DataTable<PlanRange>
          rows={plan}
          columns={[
            AREA_COLUMN,
            {
              header: t('combinerPage.sections'),
              renderCell: range => (
                <>
                  {formatText(describeSectionRange(range))}{' '}
                  <div className="detail">
                    {t('common.sectionCount', {
                      count: countRangeSections(range),
                    })}
                  </div>
                </>
              ),
            },
            DESCRIPTION_COLUMN,
            createActionsColumn(range => (
              <>
                <a href={formatRoute(route, { tags: getRangeKey(range) })}>
                  {t('combinerReview.plan.tags')}
                </a>
                <button onClick={() => setEditedRange(range)}>
                  {t('combinerPage.edit')}
                </button>
              </>
            )),
          ]}
        />
      )}
      <button
        className="row action"
        onClick={() => setEditedRange(EMPTY_RANGE)}
      >
        {t('combinerReview.plan.add')}
      </button>
      {otherNames.length > 0 && (
        <button className="row action" onClick={() => setIsCopying(true)}>
          {t('combinerReview.plan.copy')}
        </button>
      )}
      {plan.length > 0 && (
        <a className="row action" href={formatRoute(route, { tags: '' })}>
          {t('combinerReview.plan.printTags', {
            count: countPlanSections(plan),
          })}
        </a>
      )}
      {editedRange && (
        <RangeDialog range={editedRange} onClose={() => setEditedRange(null)} />
      )}
      {isCopying && (
        <CopyPlanDialog
          visitNames={otherNames}
          onClose={() => setIsCopying(false)}
        />
      )}
    </RowGroup>
  );
}
