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
import { SendGroup } from '@app/features/crew/components/SendGroup';
import { selectEntryCount } from '@app/features/inventory/selectors';
import { selectItemCount } from '@app/features/item-master/selectors';
import { selectIsUnlocked } from '@app/features/licence/selectors';
import { useStartImport } from '@app/features/master-import/hooks/useStartImport';
import { NotSavedBanner } from '@app/features/notices/components/NotSavedBanner';
import { ToolLinks } from '@app/features/settings/components/ToolLinks';
import { useAppSelector, useFocusedSelector } from '@app/redux/hooks';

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
