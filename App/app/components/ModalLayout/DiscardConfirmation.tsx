import { type ReactElement, type RefObject, useState } from 'react';
import { View } from 'react-native';
import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';

import { useLocalizer } from '@app/i18n/LocalizerContext';

import { ActionPair } from '../ActionRow/ActionPair';
import { RowGroup } from '../RowGroup/RowGroup';
import { ValueRow } from '../ValueRow/ValueRow';

/**
 * While mounted, intercepts the screen's removal until `isSubmittedRef` is set.
 * It asks inline, because an alert would receive a scanner's keys.
 */
export function DiscardConfirmation({
  isSubmittedRef,
}: {
  isSubmittedRef: RefObject<boolean>;
}): ReactElement | null {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(true, ({ data: { action } }) => {
    if (isSubmittedRef.current) navigation.dispatch(action);
    else setPendingAction(action);
  });

  if (!pendingAction) return null;
  return (
    <View aria-live="polite">
      <RowGroup>
        <ValueRow label={t('components.unsavedChanges.question')} />
        <ActionPair
          actions={[
            {
              label: t('components.unsavedChanges.keepEditing'),
              onPress: () => setPendingAction(null),
            },
            {
              label: t('components.unsavedChanges.discard'),
              isDestructive: true,
              onPress: () => navigation.dispatch(pendingAction),
            },
          ]}
        />
      </RowGroup>
    </View>
  );
}
