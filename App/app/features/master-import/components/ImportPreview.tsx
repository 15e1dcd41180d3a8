import type { ReactElement } from 'react';

import { formatItemCount } from '@shelftally/data/format/counts';
import { formatNumber } from '@shelftally/data/format/numbers';
import type { MasterImport } from '@shelftally/data/item-master/import/parseItemMasterCsv';
import { takePreviewItems } from '@shelftally/data/item-master/import/takePreviewItems';

import { RowGroup, ValueRow } from '@app/components';
import { MasterItemRow } from '@app/features/item-master/components/MasterItemRow';
import { selectItemCount } from '@app/features/item-master/selectors';
import { useAppSelector } from '@app/redux/hooks';

import { countRowIssues } from '../countRowIssues';
import { ImportCounts } from './ImportCounts';

interface Props {
  masterImport: MasterImport;
  onOpenIssues: () => void;
}

export function ImportPreview({
  masterImport,
  onOpenIssues,
}: Props): ReactElement {
  const currentItemCount = useAppSelector(selectItemCount);
  const items = takePreviewItems(masterImport.pages);
  const issueCount = countRowIssues(masterImport);
  return (
    <>
      {(items.length > 0 || issueCount > 0) && (
        <ImportCounts masterImport={masterImport} loadedLabel="To load" />
      )}
      {items.length > 0 && (
        <RowGroup
          header="First rows"
          footer={
            currentItemCount > 0
              ? `Importing replaces the ${formatItemCount(currentItemCount)} now loaded. The count is kept.`
              : 'Check the codes and prices, then tap Import.'
          }
        >
          {items.map(item => (
            <MasterItemRow key={item.code} item={item} />
          ))}
        </RowGroup>
      )}
      {issueCount > 0 && (
        <RowGroup>
          <ValueRow
            label="Rows to check"
            value={formatNumber(issueCount)}
            onPress={onOpenIssues}
          />
        </RowGroup>
      )}
    </>
  );
}
