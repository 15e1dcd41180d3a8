import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components';
import { SIDE_MARGIN } from '@app/theme/metrics';

import type { ComparisonDescription } from '../describeDifferences';

interface Props {
  description: ComparisonDescription;
  variant?: 'detail' | 'footnote';
  isBasisVisible?: boolean;
}

export function DifferenceLine({
  description: { label, value, color, basis, warning },
  variant = 'footnote',
  isBasisVisible,
}: Props): ReactElement {
  return (
    <>
      <View style={styles.line}>
        <AppText variant={variant}>{label}</AppText>
        <AppText isFigure variant={variant} color={color} style={styles.value}>
          {value}
        </AppText>
      </View>
      {isBasisVisible && (
        <AppText variant="detail" color="secondaryText">
          {basis}
        </AppText>
      )}
      {warning ? (
        <AppText variant="detail" color="amber">
          {warning}
        </AppText>
      ) : null}
    </>
  );
}

/** A `DifferenceLine` as a row of a group. */
export function DifferenceRow(props: Props): ReactElement {
  return (
    <View accessible style={styles.row}>
      <DifferenceLine {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  value: { flexGrow: 1, flexShrink: 1, fontWeight: '600', textAlign: 'right' },
  row: { gap: 2, paddingHorizontal: SIDE_MARGIN, paddingVertical: 8 },
});
