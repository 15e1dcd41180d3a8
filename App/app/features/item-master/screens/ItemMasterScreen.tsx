import type { ReactElement } from 'react';

import { EmptyState, ScreenLayout } from '@app/components';
import { useAppSelector } from '@app/redux/hooks';

import { MasterItemList } from '../components/MasterItemList';
import { selectItemMaster } from '../selectors';

export function ItemMasterScreen({
  onImport,
}: {
  onImport: () => void;
}): ReactElement {
  const { pages, metadata } = useAppSelector(selectItemMaster);

  return (
    <ScreenLayout title="Item Master" hasList={metadata !== null}>
      {metadata ? (
        // The key clears the search when another master is imported.
        <MasterItemList
          key={metadata.importedAt}
          pages={pages}
          metadata={metadata}
        />
      ) : (
        <EmptyState
          message="No item master loaded."
          action={{ label: 'Import item master', onPress: onImport }}
        />
      )}
    </ScreenLayout>
  );
}
