import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@app/components';
import { selectIsPaired } from '@app/features/pairing/selectors';
import { useAppSelector } from '@app/redux/hooks';
import { SIDE_MARGIN } from '@app/theme/metrics';

import { useSyncStatus } from '../hooks/useSyncStatus';

/** Inventory's line about sending. An unpaired device has none. */
export function SyncStatusLine(): ReactElement | null {
  return useAppSelector(selectIsPaired) ? <PairedStatusLine /> : null;
}

function PairedStatusLine(): ReactElement {
  const { text, icon, color } = useSyncStatus();
  return (
    <View style={styles.line}>
      <Icon name={icon} color={color} size={16} />
      <AppText
        isCompact
        isFigure
        variant="footnote"
        color={color}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginHorizontal: SIDE_MARGIN,
    paddingHorizontal: 12,
  },
  text: { flex: 1 },
});
