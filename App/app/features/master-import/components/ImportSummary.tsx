import type { ReactElement } from 'react';

import type { MasterImport } from '@shelftally/data/item-master/import/parseItemMasterCsv';

import { NoticeBanner } from '@app/components';

import { ImportCounts } from './ImportCounts';
import { RowIssueList } from './RowIssueList';

export function ImportSummary({
  masterImport,
}: {
  masterImport: MasterImport;
}): ReactElement {
  const header = (
    <>
      <NoticeBanner
        level="success"
        title="Item master imported"
        message={
          masterImport.duplicateCount > 0
            ? 'Where a code was listed more than once, its last row was kept.'
            : undefined
        }
      />
      <ImportCounts masterImport={masterImport} loadedLabel="Loaded" />
    </>
  );
  return <RowIssueList report={masterImport} header={header} />;
}
