import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@app/theme/colors';

import { AppText } from '../AppText/AppText';
import { Row } from '../Row/Row';
import { RowChevron } from '../Row/RowChevron';

interface Props {
  label: string;
  detail?: string;
  value?: string;
  labelColor?: ColorName;
  valueColor?: ColorName;
  /** Opens another screen; the row then shows a chevron. */
  onPress?: () => void;
}

export function ValueRow({
  label,
  detail,
  value,
  labelColor,
  valueColor = 'secondaryText',
  onPress,
}: Props): ReactElement {
  return (
    <Row onPress={onPress}>
      <View style={styles.content}>
        <View style={styles.line}>
          <AppText color={labelColor} style={styles.text}>
            {label}
          </AppText>
          {value ? (
            <AppText isFigure color={valueColor} style={styles.text}>
              {value}
            </AppText>
          ) : null}
        </View>
        {detail ? (
          <AppText variant="footnote" color="secondaryText">
            {detail}
          </AppText>
        ) : null}
      </View>
      {onPress && <RowChevron />}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingVertical: 8 },
  // A value that does not fit beside its label moves below it.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  text: { maxWidth: '100%' },
});
