import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIDE_MARGIN } from '@app/theme/metrics';

import { AppText } from '../AppText/AppText';

export function GroupHeader({ title }: { title: string }): ReactElement {
  return (
    <AppText
      role="heading"
      variant="groupHeader"
      color="secondaryText"
      style={styles.header}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: SIDE_MARGIN * 2, marginBottom: 8 },
});
