import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import {
  formatEntryCount,
  formatItemCount,
} from '@shelftally/data/format/counts';
import { TRIAL_NOTICE } from '@shelftally/data/licence/trialLimit';

import {
  ActionRow,
  NoticeBanner,
  RowGroup,
  ScreenLayout,
} from '@app/components';
import { selectEntryCount } from '@app/features/inventory/selectors';
import { useStartImport } from '@app/features/item-master/hooks/useStartImport';
import { selectItemCount } from '@app/features/item-master/selectors';
import { selectIsUnlocked } from '@app/features/licence/selectors';
import { ToolLinks } from '@app/features/settings/components/ToolLinks';
import { NotSavedBanner } from '@app/features/storage/components/NotSavedBanner';
import { useAppSelector, useFocusedSelector } from '@app/redux/hooks';

import { SendGroup } from '../components/SendGroup';

export function ImportExportScreen(): ReactElement {
  const navigation = useNavigation();
  const startImport = useStartImport();
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const itemCount = useAppSelector(selectItemCount);
  const entryCount = useFocusedSelector(selectEntryCount);
  return (
    <ScreenLayout title="Import/Export">
      <NotSavedBanner />
      {!isUnlocked && <NoticeBanner level="attention" title={TRIAL_NOTICE} />}
      <RowGroup
        footer={
          itemCount > 0
            ? `A new file replaces the ${formatItemCount(itemCount)} now loaded.`
            : 'A CSV file with code, description and price.'
        }
      >
        <ActionRow label="Import item master" onPress={startImport} />
      </RowGroup>
      <RowGroup
        footer={`Shares the count (${formatEntryCount(entryCount)}) as a CSV, JSON or ASC file.`}
      >
        <ActionRow
          label="Export"
          onPress={() => navigation.navigate('ExportInventory')}
        />
      </RowGroup>
      <SendGroup />
      <ToolLinks />
    </ScreenLayout>
  );
}
