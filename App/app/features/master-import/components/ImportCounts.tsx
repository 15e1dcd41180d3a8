import type { ReactElement } from 'react';

import { formatNumber } from '@shelftally/data/format/numbers';
import type { MasterImport } from '@shelftally/data/item-master/import/parseItemMasterCsv';

import { SummaryTile, SummaryTileGroup } from '@app/components';

interface Props {
  masterImport: MasterImport;
  loadedLabel: string;
}

export function ImportCounts({
  masterImport: { loadedCount, rejectedCount, duplicateCount },
  loadedLabel,
}: Props): ReactElement {
  return (
    <SummaryTileGroup>
      <SummaryTile label={loadedLabel} value={formatNumber(loadedCount)} />
      <SummaryTile
        label="Rejected"
        value={formatNumber(rejectedCount)}
        valueColor={rejectedCount > 0 ? 'red' : 'text'}
      />
      <SummaryTile
        label="Duplicates"
        value={formatNumber(duplicateCount)}
        valueColor={duplicateCount > 0 ? 'amber' : 'text'}
      />
    </SummaryTileGroup>
  );
}
