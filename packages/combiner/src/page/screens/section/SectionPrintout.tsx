import type { ReactNode } from 'react';

import type { Location } from '@shelftally/data/schema';

import { describeLocation } from '../../../labels';
import type { EntryRow } from '../../../review/entries';
import { useOverview, useView } from '../../api/queries';
import {
  CODE_COLUMN,
  DESCRIPTION_COLUMN,
  PRICE_COLUMN,
  QUANTITY_COLUMN,
} from '../../components/columns';
import { DataTable } from '../../components/DataTable';
import { Printout } from '../../components/Printout';
import { QueryContent } from '../../components/QueryContent';
import { SummaryTiles } from '../../components/SummaryTiles';
import { useLocalizer } from '../../LocalizerContext';
import { formatRoute, useRoute } from '../../useRoute';

/** A section's entries, with a blank column for the store's staff to fill in. */
export function SectionPrintout({
  location,
}: {
  location: Location;
}): ReactNode {
  const { t, formatAmount, formatNumber } = useLocalizer();
  const { countName } = useOverview();
  const query = useView('section-sheet', location);
  const backHref = formatRoute(useRoute(), { print: null });
  const title = t('combinerReview.section.sheet.title', {
    section: describeLocation(location),
  });
  return (
    <QueryContent query={query}>
      {sheet => (
        <Printout title={title} backHref={backHref}>
          <h1>
            {title} <small>{sheet.description}</small>
          </h1>
          <p>
            {t('combinerReview.section.sheet.printedAt', {
              countName,
              time: sheet.createdAt,
            })}
          </p>
          <SummaryTiles
            values={{
              [t('combinerReview.section.counts')]: sheet.counts
                .map(count => count.deviceName)
                .join(', '),
              [t('combinerPage.entries')]: formatNumber(sheet.entryCount),
              [t('common.quantity')]: formatNumber(sheet.quantity),
              [t('common.amount')]: formatAmount(sheet.retailAmount),
            }}
          />
          <DataTable<EntryRow>
            rows={sheet.entries}
            columns={[
              CODE_COLUMN,
              DESCRIPTION_COLUMN,
              PRICE_COLUMN,
              QUANTITY_COLUMN,
              {
                header: t('combinerReview.section.sheet.found'),
                kind: 'number',
                renderCell: () => <span className="blank-field" />,
              },
            ]}
          />
          <div className="signature-lines">
            <span>{t('combinerReview.section.sheet.checkedBy')}</span>
            <span>{t('combinerReview.section.sheet.signature')}</span>
          </div>
        </Printout>
      )}
    </QueryContent>
  );
}
