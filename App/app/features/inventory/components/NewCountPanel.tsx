import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { COMMANDS } from '@shelftally/data/counting/handleCommand';

import { useLocalizer } from '@app/i18n/LocalizerContext';
import {
  useAppDispatch,
  useAppSelector,
  useFocusedSelector,
} from '@app/redux/hooks';

import { selectEntryCount, selectFullExportTime } from '../selectors';
import { submitCommand } from '../thunks';
import { PromptFrame } from './PromptFrame';

/** "Is this a new count?" It stays open until the count is deleted or continued. */
export function NewCountPanel(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { t, formatDateTime } = useLocalizer();
  const count = useFocusedSelector(selectEntryCount);
  const time = useAppSelector(selectFullExportTime);
  return (
    <PromptFrame
      color="amber"
      title={t('inventory.prompts.newCount.title')}
      subject={t('inventory.prompts.newCount.exportedEntries', { count })}
      hint={time === null ? undefined : formatDateTime(time)}
      buttons={[
        {
          label: t('inventory.prompts.newCount.yes'),
          onPress: () => navigation.navigate('DeleteInventory'),
        },
        {
          label: t('inventory.prompts.newCount.no'),
          onPress: () => dispatch(submitCommand(COMMANDS.cancelPrompt)),
        },
      ]}
    />
  );
}
