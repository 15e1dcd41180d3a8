import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMMANDS } from '@shelftally/data/counting/handleCommand';

import { AppText, TextButton } from '@app/components';
import { MIN_TOUCH_SIZE, SIDE_MARGIN } from '@app/theme/metrics';

interface Props {
  hasPendingProduct: boolean;
  onCancel: () => void;
}

export function NextScanBar({
  hasPendingProduct,
  onCancel,
}: Props): ReactElement {
  return (
    <View style={styles.bar}>
      <AppText
        isCompact
        adjustsFontSizeToFit
        variant="title"
        style={styles.instruction}
      >
        {hasPendingProduct ? 'Scan the shelf label' : 'Scan a product'}
      </AppText>
      {hasPendingProduct && (
        <TextButton
          label={`Cancel (${COMMANDS.cancelPrompt})`}
          onPress={onCancel}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    height: MIN_TOUCH_SIZE,
    marginLeft: SIDE_MARGIN * 2,
    marginRight: SIDE_MARGIN,
  },
  instruction: { flex: 1 },
});
