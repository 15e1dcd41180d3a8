import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { AppText, Icon } from '@app/components';
import { useAppSelector } from '@app/redux/hooks';
import { useColors } from '@app/theme/colors';
import { LEVEL_STYLES } from '@app/theme/levels';
import { GROUP_RADIUS, SIDE_MARGIN } from '@app/theme/metrics';

import type { Notice } from '../slice';

// After a tone, the auditor needs time to look up from the shelf.
const VISIBILITY_MS: Record<Notice['level'], number> = {
  info: 2500,
  attention: 6000,
  error: 5000,
};

// The library's own toast cuts its text to one line.
const TOAST_CONFIG: ToastConfig = {
  notice: ({ props, isVisible }) => isVisible && <ToastCard notice={props} />,
};

/** Shows each new notice as a toast. */
export function NoticeToast(): ReactElement {
  const notice = useAppSelector(state => state.notices.latestNotice);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!notice) return;
    Toast.show({
      type: 'notice',
      props: notice,
      visibilityTime: VISIBILITY_MS[notice.level],
    });
    AccessibilityInfo.announceForAccessibility(notice.messages.join('. '));
  }, [notice]);

  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 8} />;
}

function ToastCard({ notice }: { notice: Notice }): ReactElement {
  const colors = useColors();
  const { color, icon } = LEVEL_STYLES[notice.level];
  return (
    <View
      accessible
      role="alert"
      style={[styles.card, { backgroundColor: colors[color] }]}
    >
      <Icon name={icon} color="onAccent" />
      <View style={styles.messages}>
        {notice.messages.map(message => (
          <AppText key={message} variant="headline" color="onAccent">
            {message}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 56,
    marginHorizontal: SIDE_MARGIN,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: GROUP_RADIUS,
    pointerEvents: 'none',
  },
  messages: { flex: 1 },
});
