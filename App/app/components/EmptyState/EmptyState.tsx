import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIDE_MARGIN } from '@app/theme/metrics';

import { AppText } from '../AppText/AppText';
import { TextButton, type TextButtonProps } from '../TextButton/TextButton';

interface Props {
  message: string;
  action?: TextButtonProps;
}

export function EmptyState({ message, action }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <AppText color="secondaryText" style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 8, padding: SIDE_MARGIN * 2 },
  message: { textAlign: 'center' },
});
