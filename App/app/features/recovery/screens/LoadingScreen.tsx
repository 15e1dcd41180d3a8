import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useThemeColors } from '@app/theme/colors';

export function LoadingScreen(): ReactElement {
  const { t } = useLocalizer();
  const colors = useThemeColors();
  return (
    <View style={[styles.screen, { backgroundColor: colors.page }]}>
      <ActivityIndicator color={colors.secondaryText} />
      <AppText color="secondaryText">{t('recovery.loading')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 12 },
});
