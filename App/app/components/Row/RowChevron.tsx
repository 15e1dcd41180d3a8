import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../Icon/Icon';

export const RowChevron = memo(function RowChevron(): ReactElement {
  return (
    <View style={styles.chevron}>
      <Icon name="chevron-right" color="secondaryText" size={20} />
    </View>
  );
});

const styles = StyleSheet.create({
  // The glyph has empty space on both sides.
  chevron: { marginLeft: -4, marginRight: -6 },
});
