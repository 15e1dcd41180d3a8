import { type ReactElement, type ReactNode, type Ref, useContext } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  type ScrollViewInstance,
  StyleSheet,
  View,
} from 'react-native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type Edge, SafeAreaView } from 'react-native-safe-area-context';

import { useThemeColors } from '@app/theme/colors';
import { CONTROL_SPACING } from '@app/theme/metrics';

import { KeypadHost } from '../Keypad/KeypadHost';
import { ScanRouter } from '../ScanRouter/ScanRouter';

const TAB_EDGES: Edge[] = ['top', 'left', 'right'];
const ALL_EDGES: Edge[] = [...TAB_EDGES, 'bottom'];

export interface ScreenBodyProps {
  /** Set when the children scroll by themselves, as a `RecordList` does. */
  hasList?: boolean;
  children: ReactNode;
}

interface Props extends ScreenBodyProps {
  header: ReactNode;
  scrollViewRef?: Ref<ScrollViewInstance>;
}

/** The safe area, keyboard handling, scan routing and in-app keypad of every screen. */
export function ScreenFrame({
  header,
  scrollViewRef,
  hasList,
  children,
}: Props): ReactElement {
  const colors = useThemeColors();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  // Android draws edge to edge and needs the padding. On iOS the scroll views
  // adjust their own insets.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={[styles.fill, { backgroundColor: colors.page }]}
    >
      <SafeAreaView edges={isTab ? TAB_EDGES : ALL_EDGES} style={styles.fill}>
        <ScanRouter>
          <KeypadHost>
            {header}
            {hasList ? (
              <View style={styles.fill}>{children}</View>
            ) : (
              <ScrollView
                ref={scrollViewRef}
                automaticallyAdjustKeyboardInsets
                keyboardShouldPersistTaps="always"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
          </KeypadHost>
        </ScanRouter>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingTop: CONTROL_SPACING },
});
