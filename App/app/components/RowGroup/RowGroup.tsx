import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useThemeColors } from '@app/theme/colors';
import { GROUP_RADIUS, GROUP_SPACING, SIDE_MARGIN } from '@app/theme/metrics';

import { AppText } from '../AppText/AppText';
import { RowDivider } from '../RowDivider/RowDivider';
import { GroupHeader } from './GroupHeader';

interface Props {
  header?: string;
  footer?: string;
  children: ReactNode;
}

/** An inset group of rows, with a divider between its direct children. */
export function RowGroup({ header, footer, children }: Props): ReactElement {
  const colors = useThemeColors();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {header ? <GroupHeader title={header} /> : null}
      <View style={[styles.rows, { backgroundColor: colors.surface }]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <RowDivider />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer ? (
        <AppText variant="footnote" color="secondaryText" style={styles.footer}>
          {footer}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { marginBottom: GROUP_SPACING },
  rows: {
    marginHorizontal: SIDE_MARGIN,
    borderRadius: GROUP_RADIUS,
    overflow: 'hidden',
  },
  footer: { marginHorizontal: SIDE_MARGIN * 2, marginTop: 8 },
});
