import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { SIDE_MARGIN } from '@app/theme/metrics';

import { AppText } from '../AppText/AppText';

interface Props {
  label: string;
  /** From 0 to 1; omitted when the duration is unknown. */
  progress?: number;
}

export function ProgressRow({ label, progress }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <AppText>{label}</AppText>
      <ProgressBar
        aria-label={label}
        progress={progress}
        indeterminate={progress === undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 10, padding: SIDE_MARGIN },
});
