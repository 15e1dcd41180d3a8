import type { ReactElement } from 'react';

import type { MasterImport } from '@shelftally/data/item-master/import/masterImport';

import { NoticeBanner } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';

import { ImportCounts } from './ImportCounts';
import { RowIssueList } from './RowIssueList';

export function ImportSummary({
  masterImport,
}: {
  masterImport: MasterImport;
}): ReactElement {
  const { t } = useLocalizer();
  const duplicatesKey = masterImport.choices.addsRepeatedStock
    ? 'masterImport.screen.duplicatesAdded'
    : 'masterImport.screen.duplicatesKept';
  const header = (
    <>
      <NoticeBanner
        level="success"
        title={t('masterImport.screen.imported')}
        message={masterImport.duplicateCount > 0 ? t(duplicatesKey) : undefined}
      />
      <ImportCounts
        masterImport={masterImport}
        loadedLabel={t('masterImport.report.loaded')}
      />
    </>
  );
  return <RowIssueList report={masterImport.report} header={header} />;
}
