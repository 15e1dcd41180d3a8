import type { ReactNode } from 'react';

import type { Location } from '@shelftally/data/schema';

import { describeLocation } from '../../../labels';
import type { SectionDetail } from '../../../review/sectionDetail';
import { useView } from '../../api/queries';
import { BackLink } from '../../components/BackLink';
import { TIME_COLUMN } from '../../components/columns';
import { QueryContent } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { SummaryTiles } from '../../components/SummaryTiles';
import { formatAmountChange } from '../../formatChange';
import { useLocalizer } from '../../LocalizerContext';
import { formatRoute, useRoute } from '../../useRoute';
import { EntryTable } from '../adjustments/EntryTable';
import { DeviceSectionsGroup } from './DeviceSectionsGroup';
import { SectionPrintout } from './SectionPrintout';
import { SectionStatusGroup } from './SectionStatusGroup';

export function SectionScreen({ location }: { location: Location }): ReactNode {
  const { t, formatText } = useLocalizer();
  const route = useRoute();
  const query = useView('section', location);
  if (route.parameters.has('print')) {
    return <SectionPrintout location={location} />;
  }
  return (
    <>
      <BackLink href={formatRoute(route, { area: null, section: null })} />
      <h1>
        {formatText(describeLocation(location))}{' '}
        <small className="secondary">{query.data?.description}</small>
      </h1>
      <QueryContent query={query}>
        {section => (
          <>
            <SectionTiles section={section} />
            <div className="columns">
              <SectionStatusGroup section={section} />
              <DeviceSectionsGroup counts={section.counts} />
            </div>
          </>
        )}
      </QueryContent>
      <RowGroup title={t('combinerPage.entries')}>
        <EntryTable
          name="entries"
          filter={location}
          limit={100}
          emptyText={t('combinerReview.section.noEntries')}
          firstColumn={TIME_COLUMN}
        />
      </RowGroup>
    </>
  );
}

function SectionTiles({ section }: { section: SectionDetail }): ReactNode {
  const localizer = useLocalizer();
  const { t, formatAmount, formatNumber } = localizer;
  return (
    <SummaryTiles
      values={{
        [t('combinerPage.entries')]: formatNumber(section.entryCount),
        [t('common.quantity')]: formatNumber(section.quantity),
        [t('common.amount')]: formatAmount(section.retailAmount),
        ...(section.change && {
          [t('combinerReview.comparison.difference')]: formatAmountChange(
            section.change.difference.retailAmount,
            localizer,
          ),
        }),
      }}
    />
  );
}
