import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { AppText, RowDivider, TextButton } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector } from '@app/redux/hooks';
import { useThemeColors } from '@app/theme/colors';
import { CONTROL_SPACING, GROUP_RADIUS, SIDE_MARGIN } from '@app/theme/metrics';

import { selectRejectedScans } from '../selectors';
import { RejectedScanRow } from './RejectedScanRow';

/** The newest rejected scan. The others are one tap away, which leaves room for the entries. */
export function RejectedScansSummary(): ReactElement | null {
  const colors = useThemeColors();

  const navigation = useNavigation();
  const { t } = useLocalizer();
  const scans = useAppSelector(selectRejectedScans);
  const [newestScan] = scans;
  if (!newestScan) return null;
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.red },
      ]}
    >
      <View style={styles.header}>
        <AppText
          isCompact
          role="heading"
          variant="headline"
          color="red"
          style={styles.title}
        >
          {t('inventory.notCounted.title')}
        </AppText>
        {scans.length > 1 && (
          <TextButton
            label={t('inventory.notCounted.all', { rowCount: scans.length })}
            onPress={() => navigation.navigate('RejectedScans')}
          />
        )}
      </View>
      <RowDivider />
      <RejectedScanRow scan={newestScan} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SIDE_MARGIN,
    marginBottom: CONTROL_SPACING,
    borderRadius: GROUP_RADIUS,
    borderWidth: 1,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 36,
    paddingLeft: SIDE_MARGIN,
    paddingRight: 8,
  },
  title: { flex: 1 },
});
