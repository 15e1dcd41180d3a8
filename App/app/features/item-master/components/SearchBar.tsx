import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon, TextField } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useThemeColors } from '@app/theme/colors';
import {
  CONTROL_SPACING,
  FIXED_LAYOUT_FONT_SCALE,
  GROUP_RADIUS,
  MIN_TOUCH_SIZE,
  SIDE_MARGIN,
} from '@app/theme/metrics';

import type { ItemSearch } from '../hooks/useItemSearch';

/** A scan replaces the query, whether or not the field has the focus. */
export function SearchBar({ search }: { search: ItemSearch }): ReactElement {
  const { t } = useLocalizer();
  const colors = useThemeColors();
  return (
    <View style={[styles.bar, { backgroundColor: colors.surface }]}>
      <Icon name="magnify" color="secondaryText" />
      <TextField
        selectTextOnFocus
        label={t('itemMaster.search.label')}
        placeholder={t('itemMaster.search.placeholder')}
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
        value={search.text}
        onChangeText={search.changeText}
        onScan={search.replaceQuery}
        style={styles.field}
      />
      {search.text !== '' && (
        <Pressable
          role="button"
          aria-label={t('itemMaster.search.clear')}
          onPress={() => search.changeText('')}
          style={({ pressed }) => [
            styles.clearButton,
            pressed && { backgroundColor: colors.pressedSurface },
          ]}
        >
          <Icon name="close-circle" color="secondaryText" />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SIDE_MARGIN,
    marginBottom: CONTROL_SPACING,
    paddingLeft: 12,
    borderRadius: GROUP_RADIUS,
    overflow: 'hidden',
  },
  field: { flex: 1, minWidth: 0, marginLeft: CONTROL_SPACING },
  clearButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
  },
});
