import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useThemeColors } from '@app/theme/colors';
import { GROUP_RADIUS, SIDE_MARGIN } from '@app/theme/metrics';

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
      testID="recordCell"
      style={[
        styles.cell,
        { backgroundColor: colors.surface },
        isFirst && styles.firstCell,
        isLast && styles.lastCell,
      ]}
    >
      {renderRow(row)}
      <View
        style={[
          styles.divider,
          !isFirst && { backgroundColor: colors.separator },
        ]}
      />
    </View>
  );
}

// The cast restores the type parameter, which `memo` drops.
export const RecordCell = memo(Cell) as typeof Cell;

const styles = StyleSheet.create({
  cell: { marginHorizontal: SIDE_MARGIN, overflow: 'hidden' },
  divider: {
    position: 'absolute',
    top: 0,
    left: SIDE_MARGIN,
    right: 0,
    height: StyleSheet.hairlineWidth,
  },
  firstCell: {
    borderTopLeftRadius: GROUP_RADIUS,
    borderTopRightRadius: GROUP_RADIUS,
  },
  lastCell: {
    borderBottomLeftRadius: GROUP_RADIUS,
    borderBottomRightRadius: GROUP_RADIUS,
  },
});
