import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import {
  AppText,
  Icon,
  useBottomBarHeight,
  useGuardedPress,
  useSystemKeyboardHeight,
} from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector } from '@app/redux/hooks';
import { useThemeColors } from '@app/theme/colors';
import { LEVEL_STYLES } from '@app/theme/levels';
import {
  CONTROL_SPACING,
  FIXED_LAYOUT_FONT_SCALE,
  GROUP_RADIUS,
  SIDE_MARGIN,
} from '@app/theme/metrics';

import { selectIsToastHidden, selectLatestNotice } from '../selectors';
import type { Notice } from '../slice';

// Levels with a tone last longer: the user looks at the screen only after it.
const VISIBILITY_MS: Record<Notice['level'], number> = {
  info: 2500,
  attention: 6000,
  error: 5000,
};

// React Navigation's value. Its hook works only inside the tab navigator.
const TAB_BAR_HEIGHT = 49;

// The library's own toast truncates its text to one line.
const TOAST_CONFIG: ToastConfig = {
  notice: ({ props, isVisible }) => isVisible && <ToastCard {...props} />,
};

/** Shows each new notice as a toast, above the bottom bars and the keyboard. */
export function NoticeToast(): ReactElement {
  const notice = useAppSelector(selectLatestNotice);
  const isHidden = useAppSelector(selectIsToastHidden);
  const { formatText } = useLocalizer();
  const insets = useSafeAreaInsets();
  const barHeight = useBottomBarHeight();
  // The library's `avoidKeyboard` has no effect on Android.
  const keyboardHeight = useSystemKeyboardHeight();
  const bottom =
    insets.bottom + Math.max(keyboardHeight, TAB_BAR_HEIGHT + barHeight);

  useEffect(() => {
    if (!notice) {
      Toast.hide();
      return;
    }
    // The library passes `props` to JSON.stringify, which throws on an Amount.
    const lines = notice.messages.map(formatText);
    Toast.show({
      type: 'notice',
      props: { level: notice.level, lines },
      visibilityTime: VISIBILITY_MS[notice.level],
    });
    AccessibilityInfo.announceForAccessibility(lines.join('. '));
  }, [formatText, notice]);

  return (
    <View
      testID="toastBounds"
      style={[
        StyleSheet.absoluteFill,
        styles.bounds,
        { bottom },
        isHidden && styles.hidden,
      ]}
    >
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={CONTROL_SPACING}
        avoidKeyboard={false}
      />
    </View>
  );
}

function ToastCard({
  level,
  lines,
}: {
  level: Notice['level'];
  lines: string[];
}): ReactElement {
  const handlePress = useGuardedPress(() => Toast.hide());
  const colors = useThemeColors();
  const { color, icon } = LEVEL_STYLES[level];
  return (
    <Pressable
      role="alert"
      focusable={false}
      onPress={handlePress}
      style={[styles.card, { backgroundColor: colors[color] }]}
    >
      <Icon name={icon} color="onAccent" />
      <View style={styles.messages}>
        {lines.map(line => (
          <AppText
            key={line}
            maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
            variant="headline"
            color="onAccent"
          >
            {line}
          </AppText>
        ))}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bounds: { overflow: 'hidden', pointerEvents: 'box-none' },
  hidden: { display: 'none' },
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
  },
  messages: { flex: 1 },
});
