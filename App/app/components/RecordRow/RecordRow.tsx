import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@app/theme/colors';

import { AppText } from '../AppText/AppText';
import { Row } from '../Row/Row';
import { RowChevron } from '../Row/RowChevron';

interface Props {
  title: string;
  titleColor?: ColorName;
  /** Sets the title in monospace. */
  isTitleCode?: boolean;
  /** Shown in monospace before `detail`. */
  code?: string;
  detail?: string;
  figure?: string;
  figureColor?: ColorName;
  figureDetail?: string;
  onPress?: () => void;
}

/** A list row: a title over its detail, and a figure over its detail. */
export function RecordRow({
  title,
  titleColor,
  isTitleCode,
  code,
  detail,
  figure,
  figureColor,
  figureDetail,
  onPress,
}: Props): ReactElement {
  return (
    <Row onPress={onPress}>
      <View style={styles.description}>
        <AppText
          variant="recordTitle"
          color={titleColor}
          isCode={isTitleCode}
          numberOfLines={2}
        >
          {title}
        </AppText>
        <View style={styles.details}>
          {code ? (
            <AppText
              isCode
              variant="detail"
              color="secondaryText"
              style={styles.detail}
            >
              {code}
            </AppText>
          ) : null}
          {detail ? (
            <AppText
              variant="detail"
              color="secondaryText"
              style={styles.detail}
            >
              {detail}
            </AppText>
          ) : null}
        </View>
      </View>
      <View style={styles.figures}>
        {figure ? (
          <AppText isFigure variant="headline" color={figureColor}>
            {figure}
          </AppText>
        ) : null}
        {figureDetail ? (
          <AppText isFigure variant="detail" color="secondaryText">
            {figureDetail}
          </AppText>
        ) : null}
      </View>
      {onPress && <RowChevron />}
    </Row>
  );
}

const styles = StyleSheet.create({
  description: { flex: 1, gap: 2, paddingVertical: 8 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
  detail: { maxWidth: '100%' },
  figures: {
    alignItems: 'flex-end',
    gap: 2,
    maxWidth: '55%',
    paddingVertical: 8,
  },
});
