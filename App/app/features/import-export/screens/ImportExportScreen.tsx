import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { TRIAL_ENTRY_LIMIT } from '@shelftally/data/licence/trialLimit';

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
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector, useFocusedSelector } from '@app/redux/hooks';

export function ImportExportScreen(): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const startImport = useStartImport();
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const itemCount = useAppSelector(selectItemCount);
  const entryCount = useFocusedSelector(selectEntryCount);
  return (
    <ScreenLayout title={t('exporting.tab.title')}>
      <NotSavedBanner />
      {!isUnlocked && (
        <NoticeBanner
          level="attention"
          title={t('common.trialNotice', { limit: TRIAL_ENTRY_LIMIT })}
        />
      )}
      <RowGroup
        footer={
          itemCount > 0
            ? t('exporting.tab.replaceHelp', { count: itemCount })
            : t('exporting.tab.importHelp')
        }
      >
        <ActionRow label={t('exporting.tab.import')} onPress={startImport} />
      </RowGroup>
      <RowGroup footer={t('exporting.tab.exportHelp', { count: entryCount })}>
        <ActionRow
          label={t('exporting.export')}
          onPress={() => navigation.navigate('ExportInventory')}
        />
      </RowGroup>
      <SendGroup />
      <ToolLinks />
    </ScreenLayout>
  );
}
