import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useThemeColors } from '@app/theme/colors';
import { GROUP_RADIUS, SIDE_MARGIN } from '@app/theme/metrics';

import { RowDivider } from '../RowDivider/RowDivider';

interface Props<Row> {
  row: Row;
  renderRow: (row: Row) => ReactElement;
  isFirst: boolean;
  isLast: boolean;
}

function Cell<Row>({
  row,
  renderRow,
  isFirst,
  isLast,
}: Props<Row>): ReactElement {
  const colors = useThemeColors();
  return (
    <View
      style={[
        styles.cell,
        { backgroundColor: colors.surface },
        isFirst && styles.firstCell,
        isLast && styles.lastCell,
      ]}
    >
      {renderRow(row)}
      {!isFirst && (
        <View style={styles.divider}>
          <RowDivider />
        </View>
      )}
    </View>
  );
}

// The cast restores the type parameter, which `memo` drops.
export const RecordCell = memo(Cell) as typeof Cell;

const styles = StyleSheet.create({
  cell: { marginHorizontal: SIDE_MARGIN, overflow: 'hidden' },
  // Takes no height, because FlashList ignores a size change of 1 point or less
  // and would overlap the cell that gains a divider.
  divider: { position: 'absolute', top: 0, left: 0, right: 0 },
  firstCell: {
    borderTopLeftRadius: GROUP_RADIUS,
    borderTopRightRadius: GROUP_RADIUS,
  },
  lastCell: {
    borderBottomLeftRadius: GROUP_RADIUS,
    borderBottomRightRadius: GROUP_RADIUS,
  },
});
