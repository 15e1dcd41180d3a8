import type { ReactElement } from 'react';

import type { MasterImport } from '@shelftally/data/item-master/import/masterImport';

import { SummaryTile, SummaryTileGroup } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';

interface Props {
  masterImport: MasterImport;
  loadedLabel: string;
}

export function ImportCounts({
  masterImport: { loadedCount, report, duplicateCount },
  loadedLabel,
}: Props): ReactElement {
  const { t, formatNumber } = useLocalizer();
  return (
    <SummaryTileGroup>
      <SummaryTile label={loadedLabel} value={formatNumber(loadedCount)} />
      <SummaryTile
        label={t('masterImport.report.rejected')}
        value={formatNumber(report.rejected.count)}
        valueColor={report.rejected.count > 0 ? 'red' : 'text'}
      />
      <SummaryTile
        label={t('masterImport.report.duplicates')}
        value={formatNumber(duplicateCount)}
        valueColor={duplicateCount > 0 ? 'amber' : 'text'}
      />
    </SummaryTileGroup>
  );
}
