import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';

import { CONTROL_SPACING, SIDE_MARGIN } from '@app/theme/metrics';

import { RecordCell } from './RecordCell';

const ROWS_PER_WINDOW = 50;

/** In points beyond the viewport. A new first row moves every row that is drawn. */
const DRAW_DISTANCE = 100;

// By default FlashList keeps the scroll position, which hides a new first row.
const MAINTAIN_POSITION = { disabled: true };

export interface RecordListHandle {
  scrollToTop: () => void;
}

interface Props<Row> {
  ref?: Ref<RecordListHandle>;
  /** Returns the first `limit` rows. The limit grows as the user scrolls. */
  getRows: (limit: number) => readonly Row[];
  getKey: (row: Row) => string;
  /** With a stable function, a row that only moves is not rendered again. */
  renderRow: (row: Row) => ReactElement;
  /** The list returns to its top when this value changes. */
  scrollResetKey?: unknown;
  header?: ReactNode;
  /** `RecordCell`s that begin the group, and render independently of the list. */
  leadingCells?: ReactElement;
  footer?: ReactNode;
  emptyState?: ReactElement;
  onScroll?: (offset: number) => void;
}

/** An inset group of any length, whose cost depends only on the rows scrolled to. */
export function RecordList<Row>({
  ref,
  getRows,
  getKey,
  renderRow,
  scrollResetKey,
  header,
  leadingCells,
  footer,
  emptyState,
  onScroll,
}: Props<Row>): ReactElement {
  const listRef = useRef<FlashListRef<Row>>(null);
  const [rowLimit, setRowLimit] = useState(ROWS_PER_WINDOW);
  const rows = getRows(rowLimit);
  const headerView = useMemo(
    () => (
      <View style={styles.header}>
        {header}
        {leadingCells}
      </View>
    ),
    [header, leadingCells],
  );
  const footerView = useMemo(
    () => <View style={styles.footer}>{footer}</View>,
    [footer],
  );

  const scrollToTop = useCallback(() => {
    listRef.current?.scrollToTop({ animated: false });
    setRowLimit(ROWS_PER_WINDOW);
  }, []);
  useImperativeHandle(ref, () => ({ scrollToTop }));
  useEffect(scrollToTop, [scrollToTop, scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <RecordCell
          row={item}
          renderRow={renderRow}
          isFirst={index === 0 && !leadingCells}
          isLast={index === rows.length - 1}
        />
      )}
      onEndReached={() => {
        if (rows.length === rowLimit) setRowLimit(rowLimit * 2);
      }}
      onScroll={({ nativeEvent }) => onScroll?.(nativeEvent.contentOffset.y)}
      ListHeaderComponent={headerView}
      ListFooterComponent={footerView}
      ListEmptyComponent={emptyState}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="always"
      maintainVisibleContentPosition={MAINTAIN_POSITION}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: CONTROL_SPACING },
  footer: { paddingTop: SIDE_MARGIN },
});
