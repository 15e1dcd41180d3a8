import type { ReactElement } from 'react';

import { EmptyState, ScreenLayout } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector } from '@app/redux/hooks';

import { MasterItemList } from '../components/MasterItemList';
import { selectItemMaster } from '../selectors';

export function ItemMasterScreen({
  onImport,
}: {
  onImport: () => void;
}): ReactElement {
  const { t } = useLocalizer();
  const { metadata } = useAppSelector(selectItemMaster);

  return (
    <ScreenLayout title={t('itemMaster.title')} hasList={metadata !== null}>
      {metadata ? (
        // The key clears the search when another master is imported.
        <MasterItemList
          key={metadata.importedAt}

          metadata={metadata}
        />
      ) : (
        <EmptyState
          message={t('itemMaster.empty')}
          action={{ label: t('itemMaster.import'), onPress: onImport }}
        />
      )}
    </ScreenLayout>
  );
}
