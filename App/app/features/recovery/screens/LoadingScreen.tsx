import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText, ScreenFrame } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useThemeColors } from '@app/theme/colors';

export function LoadingScreen(): ReactElement {
  const { t } = useLocalizer();
  const colors = useThemeColors();
  return (
    <ScreenFrame hasList header={null}>
      <View style={styles.content}>
        <ActivityIndicator color={colors.secondaryText} />
        <AppText color="secondaryText">{t('recovery.loading')}</AppText>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 12 },
});
