import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useThemeColors } from '@app/theme/colors';
import { GROUP_RADIUS, ROW_MIN_HEIGHT, SIDE_MARGIN } from '@app/theme/metrics';

interface Props {
  symbol: string;
  meaning: string;
  /** Makes room for a key sequence, so that the meanings of a group align. */
  isWide?: boolean;
}

/** A key sequence, pattern letter or step number beside its explanation. */
export function LegendRow({ symbol, meaning, isWide }: Props): ReactElement {
  const { t } = useLocalizer();
  const colors = useThemeColors();
  return (
    <View
      accessible
      aria-label={t('components.labelledValue', {
        label: symbol,
        value: meaning,
      })}
      style={styles.row}
    >
      <View
        style={[
          styles.symbol,
          isWide && styles.wideSymbol,
          { backgroundColor: colors.pressedSurface },
        ]}
      >
        <AppText isCode isCompact variant="headline">
          {symbol}
        </AppText>
      </View>
      <AppText variant="recordTitle" style={styles.meaning}>
        {meaning}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: ROW_MIN_HEIGHT,
    paddingHorizontal: SIDE_MARGIN,
    paddingVertical: 8,
  },
  symbol: {
    alignItems: 'center',
    minWidth: 32,
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: GROUP_RADIUS,
  },
  wideSymbol: { minWidth: 88 },
  meaning: { flex: 1 },
});
