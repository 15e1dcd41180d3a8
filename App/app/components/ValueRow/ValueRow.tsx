import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@app/theme/colors';

import { AppText } from '../AppText/AppText';
import { Row } from '../Row/Row';
import { RowChevron } from '../Row/RowChevron';
import { RowLabel } from '../Row/RowLabel';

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
      <RowLabel label={label} detail={detail} color={labelColor} />
      {value ? (
        <AppText isFigure color={valueColor} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {onPress && <RowChevron />}
    </Row>
  );
}

const styles = StyleSheet.create({
  value: {
    flexShrink: 0,
    maxWidth: '60%',
    paddingVertical: 8,
    textAlign: 'right',
  },
});
