import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { formatNumber } from '@shelftally/data/format/numbers';
import { countRows, takeLastRows } from '@shelftally/data/pages';

import { AppText, RowDivider, TextButton } from '@app/components';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { useThemeColors } from '@app/theme/colors';
import { CONTROL_SPACING, GROUP_RADIUS, SIDE_MARGIN } from '@app/theme/metrics';

import { selectRejectedScanPages } from '../selectors';
import { dismissRejectedScans } from '../thunks';
import { RejectedScanRow } from './RejectedScanRow';

const VISIBLE_SCAN_COUNT = 2;

/** The latest rejected scans, shown until the user dismisses them. */
export function RejectedScansSummary(): ReactElement | null {
  const colors = useThemeColors();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const pages = useAppSelector(selectRejectedScanPages);
  const scanCount = countRows(pages);
  if (scanCount === 0) return null;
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
          Not counted
        </AppText>
        {scanCount > VISIBLE_SCAN_COUNT && (
          <TextButton
            label={`All ${formatNumber(scanCount)}`}
            onPress={() => navigation.navigate('RejectedScans')}
          />
        )}
        <TextButton
          isDestructive
          label="Dismiss"
          onPress={() => dispatch(dismissRejectedScans())}
        />
      </View>
      {takeLastRows(pages, VISIBLE_SCAN_COUNT).map(scan => (
        <Fragment key={scan.id}>
          <RowDivider />
          <RejectedScanRow scan={scan} />
        </Fragment>
      ))}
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
    paddingLeft: SIDE_MARGIN,
    paddingRight: 8,
  },
  title: { flex: 1 },
});
