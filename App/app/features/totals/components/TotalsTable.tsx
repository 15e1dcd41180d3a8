import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, BottomBar, Row, RowChevron } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useThemeColors } from '@app/theme/colors';
import { MEAN_CHARACTER_WIDTH, SIDE_MARGIN } from '@app/theme/metrics';

import type { TotalsDescription } from '../describeTotals';

/** The width that a chevron and its gap take from a row. */
const CHEVRON_INSET = 18;
const COLUMN_GAP = 14;
const MIN_TITLE_WIDTH = 88;

export type ColumnTexts = readonly [string, string];

interface TotalsRowContent extends TotalsDescription {
  title: string;
}

interface TableProps {
  columnLabels: ColumnTexts;
  /** Set when the table's rows are pressable, to align with their columns. */
  hasChevronInset?: boolean;
}

export function TotalsHeader({
  title,
  columnLabels,
  hasChevronInset,
}: TableProps & { title: string }): ReactElement {
  const textProps = {
    isCompact: true,
    adjustsFontSizeToFit: true,
    variant: 'groupHeader',
    color: 'secondaryText',
  } as const;
  return (
    <View aria-hidden style={[styles.header, hasChevronInset && styles.inset]}>
      <AppText {...textProps} style={styles.title}>
        {title}
      </AppText>
      {columnLabels.map((label, index) => (
        <AppText
          key={index}
          {...textProps}
          style={[styles.figures, index > 0 && styles.lastColumn]}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
}

interface RowProps extends TotalsRowContent {
  columnLabels: ColumnTexts;
  isGrandTotal?: boolean;
  onPress?: () => void;
  children?: ReactNode;
}

/**
 * A row of a table with two columns of figures, where a `RecordRow` has one.
 * Very long figures move to their own line rather than being truncated.
 */
export function TotalsRow({
  title,
  detail,
  figures,
  columnLabels,
  isGrandTotal,
  onPress,
  children,
}: RowProps): ReactElement {
  const { t } = useLocalizer();
  const textProps = {
    isCompact: isGrandTotal,
    variant: isGrandTotal ? 'headline' : 'recordTitle',
  } as const;
  return (
    <Row onPress={onPress}>
      <View accessible={!onPress} style={styles.content}>
        <View style={styles.line}>
          <AppText
            {...textProps}
            style={[
              styles.title,
              !isGrandTotal && { flexBasis: getTitleBasis(title) },
            ]}
          >
            {title}
          </AppText>
          <View style={[styles.line, styles.figures]}>
            {columnLabels.map((label, index) => (
              <AppText
                key={index}
                isFigure
                {...textProps}
                aria-label={t('totals.labelledFigure', {
                  label,
                  figure: figures[index] ?? '',
                })}
                style={index > 0 && styles.lastColumn}
              >
                {figures[index]}
              </AppText>
            ))}
          </View>
        </View>
        <AppText
          isCompact={isGrandTotal}
          numberOfLines={3}
          variant="detail"
          color="secondaryText"
        >
          {detail}
        </AppText>
        {children}
      </View>
      {onPress && <RowChevron />}
    </Row>
  );
}

/** Returns the least width in which `title` wraps without breaking a word. */
function getTitleBasis(title: string): number {
  return Math.max(
    MIN_TITLE_WIDTH,
    ...title.split(' ').map(word => word.length * MEAN_CHARACTER_WIDTH),
  );
}

/** Stays under the list, however long the list is. */
export function GrandTotalBar({
  hasChevronInset,
  ...rowProps
}: TableProps & TotalsRowContent): ReactElement {
  const colors = useThemeColors();
  return (
    <BottomBar
      role="summary"
      aria-label={rowProps.title}
      style={[styles.bar, { backgroundColor: colors.surface }]}
    >
      <View style={hasChevronInset && styles.inset}>
        <TotalsRow isGrandTotal {...rowProps} />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: 2, paddingVertical: 8 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: COLUMN_GAP,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  figures: { flexShrink: 1 },
  lastColumn: { minWidth: 84, textAlign: 'right' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: COLUMN_GAP,
    marginHorizontal: SIDE_MARGIN * 2,
    marginBottom: 8,
  },
  inset: { paddingRight: CHEVRON_INSET },
  bar: { paddingRight: SIDE_MARGIN },
});
