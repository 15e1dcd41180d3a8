import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@app/theme/colors';

import { AppText } from '../AppText/AppText';

interface Props {
  label: string;
  detail?: string;
  isDetailCode?: boolean;
  color?: ColorName;
}

export function RowLabel({
  label,
  detail,
  isDetailCode,
  color,
}: Props): ReactElement {
  return (
    <View style={styles.label}>
      <AppText color={color}>{label}</AppText>
      {detail ? (
        <AppText variant="footnote" isCode={isDetailCode} color="secondaryText">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexShrink: 1, paddingVertical: 8 },
});
