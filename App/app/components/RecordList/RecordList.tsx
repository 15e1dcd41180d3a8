import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';

import { useThemeColors } from '@app/theme/colors';
import { CONTROL_SPACING, GROUP_RADIUS, SIDE_MARGIN } from '@app/theme/metrics';

import { RowDivider } from '../RowDivider/RowDivider';

const ROWS_PER_WINDOW = 50;

// By default FlashList keeps the scroll position, which hides a new first row.
const MAINTAIN_POSITION = { disabled: true };

interface Props<Row> {
  /** Returns the first `limit` rows. The limit grows as the user scrolls. */
  getRows: (limit: number) => readonly Row[];
  getKey: (row: Row) => string;
  renderRow: (row: Row) => ReactElement;
  /** The list returns to its top when this value changes. */
  scrollResetKey?: unknown;
  header?: ReactNode;
  footer?: ReactNode;
  emptyState?: ReactElement;
}

/** An inset group of any length, whose cost depends only on the rows scrolled to. */
export function RecordList<Row>({
  getRows,
  getKey,
  renderRow,
  scrollResetKey,
  header,
  footer,
  emptyState,
}: Props<Row>): ReactElement {
  const colors = useThemeColors();
  const listRef = useRef<FlashListRef<Row>>(null);
  const [rowLimit, setRowLimit] = useState(ROWS_PER_WINDOW);
  const rows = getRows(rowLimit);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
    setRowLimit(ROWS_PER_WINDOW);
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.cell,
            { backgroundColor: colors.surface },
            index === 0 && styles.firstCell,
            index === rows.length - 1 && styles.lastCell,
          ]}
        >
          {renderRow(item)}
          {index > 0 && (
            <View style={styles.divider}>
              <RowDivider />
            </View>
          )}
        </View>
      )}
      onEndReached={() => {
        if (rows.length === rowLimit) setRowLimit(rowLimit * 2);
      }}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      ListEmptyComponent={emptyState}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="always"
      maintainVisibleContentPosition={MAINTAIN_POSITION}
    />
  );
}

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
  header: { paddingTop: CONTROL_SPACING },
  footer: { paddingTop: SIDE_MARGIN },
});
